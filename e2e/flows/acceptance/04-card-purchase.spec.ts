import type { EsimList } from '../../../types/models';
import { openCheckout, payByCard } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';
import { readQrCode } from '../../support/qrCode';

test('check 4: a card purchase delivers a QR code on screen and by email', async ({
  app,
  page,
  server,
  t,
}) => {
  await server.setProviderMode('ok', 2);
  const account = await openCheckout({ app, server });

  await payByCard({ page, t });

  await expect(page.getByRole('img', { name: 'Paid: done' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ready: done' })).toBeVisible();
  await expect(page.getByTestId('qr-code')).toBeVisible();
  const [esim] = (await server.get<EsimList>('/esims', account)).items;
  expect(await readQrCode(page)).toBe(esim!.qrPayload);
  await expect
    .poll(async () => (await server.getEmails(account.user.email))[0]?.text)
    .toContain(esim!.activationCode);
  await app.getButton('Back').click();
  await app.openTab('My eSIMs');
  await expect(app.getText('Not started')).toBeVisible();
});
