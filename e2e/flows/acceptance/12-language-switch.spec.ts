import type { Page } from '@playwright/test';

import { createI18n } from '../../../locales';
import type { Deposit, Esim } from '../../../types/models';
import type { RootStackParamList, TabParamList } from '../../../types/navigation';
import { findEnglishTexts } from '../../support/englishText';
import { expect, test } from '../../support/fixtures';
import { generateEmail } from '../../support/ServerDriver';
import { buildTripState } from '../../support/tripState';

type ScreenName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

const { t: german } = createI18n('de');

/** Opens a link in the running app, which `app.restart` would reload. */
async function openLink(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** The paths and a German text of the loaded screens. A new screen fails to compile until it is listed. */
function listScreens(esim: Esim, deposit: Deposit) {
  type UnlinkedScreen = 'TripCountryPicker' | 'TripQuotes' | 'SignIn' | 'VerifyCode';
  return {
    Shop: ['/', 'Beliebt'],
    Wallet: ['/wallet', german('wallet.kinds.deposit')],
    Esims: ['/esims', german('esims.states.ready')],
    Inbox: ['/inbox', german('inbox.messages.esimReady.title')],
    Profile: ['/profile', 'Bestellungen'],
    Destination: ['/destinations/IT', 'Datenpakete'],
    Checkout: ['/checkout/IT/IT-1GB-7D', german('checkout.methods.card')],
    OrderStatus: [`/orders/${esim.orderId}`, german('install.codes.activationCode')],
    EsimDetail: [`/esims/${esim.id}`, german('esims.plans.title')],
    EsimInstall: [`/esims/${esim.id}/install`, german('install.title')],
    InstallHelp: ['/install-help', german('install.help.beforeDeparture')],
    ArrivalChecklist: ['/arrival', german('install.checklist.troubleTitle')],
    Compatibility: ['/compatibility', german('compatibility.question')],
    Orders: ['/orders', german('orders.badges.completed')],
    Receipt: [`/orders/${esim.orderId}/receipt`, german('orders.receipt.number')],
    AddFunds: ['/wallet/add-funds', german('checkout.methods.card')],
    DepositStatus: [`/wallet/deposits/${deposit.clientDepositKey}`, german('wallet.added.message')],
    Referral: ['/referral', german('referral.yourCode')],
    Support: ['/support', 'Nachricht senden'],
    DeleteAccount: ['/settings/delete-account', 'Das ist endgültig'],
    TripPlanner: ['/trip', 'Italien'],
    Settings: ['/settings', 'Daten werden knapp'],
  } satisfies Record<Exclude<ScreenName, UnlinkedScreen>, [path: string, text: string]>;
}

test('check 12: after a switch to German in Settings, every screen is German without a restart', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  async function expectGermanScreen(name: string, germanText: string) {
    await expect(app.getText(germanText).first(), name).toBeVisible();
    expect.soft(await findEnglishTexts(page), `English on ${name}`).toEqual([]);
  }

  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'IT-1GB-7D');
  await server.depositFunds(account, 2000);
  const deposits = await server.get<{ items: Deposit[] }>('/wallet/deposits', account);
  await app.launch('/', { account, state: buildTripState({ IT: 3, AT: 3 }) });
  await app.openTab('Profile');
  await app.getText('Settings').click();
  expect(await findEnglishTexts(page)).toContain('Language');
  let reloadCount = 0;
  page.on('load', () => (reloadCount += 1));

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expectGermanScreen('Settings', 'Einstellungen');
  for (const [name, [path, text]] of Object.entries(listScreens(esim, deposits.items[0]!))) {
    await openLink(page, path);
    await expectGermanScreen(name, text);
  }

  await app.getText('Abmelden').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Abmelden', exact: true }).click();
  await app.getText('Anmelden').click();
  await expectGermanScreen('SignIn', 'Code senden');
  await page.getByLabel('E-Mail').fill(generateEmail());
  await app.getButton('Code senden').click();
  await expectGermanScreen('VerifyCode', 'Code bestätigen');

  await openLink(page, '/trip');
  await app.getButton('Land hinzufügen').click();
  await expectGermanScreen('TripCountryPicker', 'Ägypten');
  await app.getText('Ägypten').click();
  await app.getButton('Tarife vergleichen').click();
  await expectGermanScreen('TripQuotes', 'Gesamt');

  expect(reloadCount).toBe(0);
});
