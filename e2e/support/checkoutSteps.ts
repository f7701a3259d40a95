import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';
import type { ServerDriver } from './ServerDriver';
import { testCards } from '../../dev/testCards';

interface CheckoutFixtures {
  page: Page;
  t: TFunction;
}

type TestCard = keyof typeof testCards;

/** Japan, 1 GB for 7 days, at 4.50. */
export const CHECKOUT_PATH = '/checkout/JP/JP-1GB-7D';

/** Returns a function that lists the amounts captured since this call. */
export async function watchCharges(server: ServerDriver) {
  const listCharges = async () =>
    (await server.get<{ items: { amountMinor: number }[] }>('/dev/charges')).items;
  const knownCount = (await listCharges()).length;
  return async () => {
    const charges = await listCharges();
    return charges.slice(0, charges.length - knownCount).map((charge) => charge.amountMinor);
  };
}

/** Lets the next POST to `url` reach the server, and resolves to its route without answering it. */
export function withholdNextResponse(page: Page, url: string) {
  return new Promise<Route>((resolve) => {
    let isWithheld = false;
    void page.route(url, async (route) => {
      if (isWithheld || route.request().method() !== 'POST') return route.fallback();
      isWithheld = true;
      await route.fetch();
      resolve(route);
    });
  });
}

/** Signs in a new account and opens Checkout for it. */
export async function openCheckout(
  { app, server }: { app: AppDriver; server: ServerDriver },
  options: Parameters<AppDriver['launch']>[1] & { balanceMinor?: number; path?: string } = {},
) {
  const account = await server.signIn();
  if (options.balanceMinor) await server.depositFunds(account, options.balanceMinor);
  await app.launch(options.path ?? CHECKOUT_PATH, { ...options, account });
  return account;
}

/** The Pay button of Checkout or Add funds, whatever the price. */
export function getPayButton({ page, t }: CheckoutFixtures) {
  const name = new RegExp(`^${t('checkout.pay', { price: '.*\\d.*' })}$`);
  return page.getByRole('button', { name }).first();
}

export function getOption({ page }: Pick<CheckoutFixtures, 'page'>, title: string) {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) });
}

/** Fills the open card sheet. */
export async function fillCard({ page, t }: CheckoutFixtures, card: TestCard = 'approve') {
  await page.getByLabel(t('checkout.card.number.label')).fill(testCards[card].number);
  await page.getByLabel(t('checkout.card.expiry.label')).fill('1234');
  await page.getByLabel(t('checkout.card.cvc.label')).fill('123');
}

/** Selects the card method and enters a test card, without paying. */
export async function enterCard(fixtures: CheckoutFixtures, card?: TestCard) {
  const { page, t } = fixtures;
  await getOption(fixtures, t('checkout.methods.card')).click();
  await fillCard(fixtures, card);
  await page.getByRole('button', { name: t('checkout.card.use') }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Pays on the open Checkout or Add funds screen. */
export async function payByCard(fixtures: CheckoutFixtures, card?: TestCard) {
  await enterCard(fixtures, card);
  await getPayButton(fixtures).click();
}

export async function payFromWallet(fixtures: CheckoutFixtures) {
  await getOption(fixtures, fixtures.t('checkout.methods.wallet')).click();
  await getPayButton(fixtures).click();
}
