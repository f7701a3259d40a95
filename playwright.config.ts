import { defineConfig } from '@playwright/test';
import which from 'which';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: 'en', viewport: LARGE_PHONE } },
    { name: 'en-390', testDir: 'e2e/screens', use: { locale: 'en', viewport: LARGE_PHONE } },
    { name: 'de-320', testDir: 'e2e/screens', use: { locale: 'de', viewport: SMALL_PHONE } },
    { name: 'tr-320', testDir: 'e2e/screens', use: { locale: 'tr', viewport: SMALL_PHONE } },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      workers: 1,
      timeout: 180_000,
      use: {
        locale: 'en',
        viewport: LARGE_PHONE,
        // A phone sends no CORS preflight, which would add a round trip to each request.
        launchOptions: { executablePath, args: ['--disable-web-security'] },
      },
    },
  ],
});
