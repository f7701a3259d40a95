import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { testCards } from '../../dev/testCards';

interface CheckoutFixtures {
  page: Page;
  t: TFunction;
}

type TestCard = keyof typeof testCards;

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
