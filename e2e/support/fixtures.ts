import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { AppDriver } from './AppDriver';
import { startDevServer } from './devServer';
import { startPreviewServer } from './previewServer';
import { ServerDriver } from './ServerDriver';
import { createI18n } from '../../locales';
import type { Locale } from '../../types/models';

interface TestFixtures {
  app: AppDriver;
  server: ServerDriver;
  /** Translates into the project's language. */
  t: TFunction;
  /** Saves `screenshots/<project>/<name>.png` and fails on a serious accessibility violation. */
  captureScreen(name: string): Promise<void>;
}

interface WorkerFixtures {
  apiUrl: string;
  appUrl: string;
}

export { expect };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  // One server for each worker, because its clock and provider mode are global.
  apiUrl: [
    async ({}, use) => {
      const server = await startDevServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  appUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ apiUrl }, use) => {
    const server = new ServerDriver(apiUrl);
    await server.setProviderMode('ok');
    await use(server);
  },
  app: async ({ page, appUrl, server, locale }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(new AppDriver(page, { app: appUrl, api: server.url }, locale as Locale));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors).toEqual([]);
  },
  t: async ({ locale }, use) => {
    await use(createI18n(locale as Locale).t);
  },
  captureScreen: async ({ page }, use, { project }) => {
    await use(async (name) => {
      await page.mouse.move(0, 0);
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
    });
  },
});
