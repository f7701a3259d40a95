import { expect, test } from '../support/fixtures';

test('onboarding', async ({ app, t, captureScreen }) => {
  await app.launch('/', { isFirstRun: true });
  await expect(app.getText(t('onboarding.welcome.title'))).toBeVisible();
  await captureScreen('onboarding-welcome');
  await app.getButton(t('common.continue')).click();
  await expect(app.getText(t('onboarding.offer.title'))).toBeVisible();
  await captureScreen('onboarding-check-offer');
});

const CHECKS = [
  { name: 'compatible', model: 'iPhone 15', family: 'iphone', esimCapable: 'yes', answer: 'yes' },
  { name: 'locked', model: 'Google Pixel 8', family: 'pixel', esimCapable: 'yes', answer: 'no' },
  { name: 'no-esim', model: 'iPhone 8', family: 'iphone', esimCapable: 'no', answer: 'yes' },
  {
    name: 'unknown',
    model: 'Samsung SM-S911B',
    family: 'samsung',
    esimCapable: 'unknown',
    answer: 'unsure',
  },
] as const;

for (const { name, answer, ...device } of CHECKS) {
  test(`compatibility: ${name}`, async ({ app, page, t, captureScreen }) => {
    const settings = { device: JSON.stringify(device) };
    await app.launch('/compatibility', { isCompatible: name === 'locked', settings });
    await expect(app.getText(device.model)).toBeVisible();
    await captureScreen(`compatibility-${name}-question`);
    await page
      .getByRole('radio', { name: t(`compatibility.answers.${answer}`), exact: true })
      .click();
    await app.getButton(t('compatibility.showResult')).click();
    await expect(app.getButton(t('common.done'))).toBeVisible();
    await captureScreen(`compatibility-${name}-result`);
  });
}
