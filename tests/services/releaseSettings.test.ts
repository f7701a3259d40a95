import { readFileSync } from 'node:fs';

import { readReleaseSettings } from '../../services/releaseSettings';

beforeEach(() => {
  for (const [, name, value] of readFileSync('.env.example', 'utf8').matchAll(/^(\w+)=(.*)$/gm)) {
    process.env[name!] = value;
  }
});

test('accepts .env.example', () => {
  expect(readReleaseSettings().apiUrl).toBe('https://api.example.com');
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com', 'an https URL'],
  ['EXPO_PUBLIC_API_URL', 'api.example.com', 'an https URL'],
  ['EXPO_PUBLIC_PROCESSOR_URL', 'http://payments.example.com', 'an https URL'],
  ['EXPO_PUBLIC_PROCESSOR_PUBLISHABLE_KEY', '', 'set'],
  ['EXPO_PUBLIC_GOOGLE_PAY_ENVIRONMENT', 'production', 'TEST or PRODUCTION'],
])('refuses %s="%s"', (name, value, expectedFormat) => {
  process.env[name] = value;
  expect(readReleaseSettings).toThrow(`${name} must be ${expectedFormat}`);
});
