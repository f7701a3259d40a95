import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { generateEmail, type ServerDriver } from './ServerDriver';

interface AuthFixtures {
  page: Page;
  server: ServerDriver;
  t: TFunction;
}

/** Submits the open Sign in screen and returns the emailed code. */
export async function requestSignInCode({ page, server, t }: AuthFixtures, email: string) {
  const knownEmailCount = (await server.getEmails(email)).length;
  await page.getByRole('textbox', { name: t('auth.signIn.email'), exact: true }).fill(email);
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
  return server.waitForSignInCode(email, knownEmailCount);
}

/** Completes the open Sign in screen and the code screen, and returns the email address. */
export async function completeSignIn(fixtures: AuthFixtures, email = generateEmail()) {
  const code = await requestSignInCode(fixtures, email);
  const codeField = fixtures.page.getByRole('textbox', { name: fixtures.t('auth.verify.code') });
  await codeField.fill(code);
  await codeField.waitFor({ state: 'detached' });
  return email;
}
