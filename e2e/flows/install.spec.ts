import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { buyInstalledEsim } from '../support/esimScenarios';
import { expect, test } from '../support/fixtures';
import { readQrCode } from '../support/qrCode';

/** Shares the PDF from the open install screen, and returns a new page that displays it. */
async function shareDocument(app: AppDriver, page: Page) {
  await app.getButton('Share install details').click();
  await expect(page.getByRole('dialog')).toContainText('The code works once.');
  await app.getButton('Share QR code and codes').click();
  const share = await page.waitForFunction(() => devShares.find(({ type }) => type === 'pdf'));
  const { html } = (await share.jsonValue()) as { html: string };
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

test('the shared document has the QR code, the codes and the note', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/esims/${esim.id}/install`, { account });

  const documentPage = await shareDocument(app, page);

  expect(await readQrCode(documentPage)).toBe(esim.qrPayload);
  await expect(documentPage.getByText(esim.smdpAddress!, { exact: true })).toBeVisible();
  await expect(documentPage.getByText(esim.activationCode!, { exact: true })).toBeVisible();
  await expect(documentPage.getByText('The code works once.')).toBeVisible();
});

test('a label stays text in the shared document', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D', { label: '<b>&"' });
  await app.launch(`/esims/${esim.id}/install`, { account });

  const documentPage = await shareDocument(app, page);

  await expect(documentPage.getByText('<b>&" · 1 GB · 7 days')).toBeVisible();
});

test('an installed eSIM cannot be shared', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await buyInstalledEsim(server, account);

  await app.launch(`/esims/${esim.id}/install`, { account });

  await expect(page.getByTestId('qr-code')).toBeVisible();
  await expect(app.getButton('Share install details')).toBeHidden();
});

test('the arrival checklist shows the APN after an offline restart', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch('/', { account });
  await page.waitForFunction((id) => localStorage['persist:cache.esims']?.includes(id), esim.id);

  await app.goOffline();
  await app.restart(`/arrival?esimId=${esim.id}`);

  await expect(app.getText(esim.plans[0]!.terms.apn!)).toBeVisible();
});
