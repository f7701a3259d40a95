import { renderApp } from './renderApp';
import { enterText, pressControl } from './userActions';
import { testCards } from '../../dev/testCards';

export const CHECKOUT_PATH = 'checkout/JP/JP-1GB-7D';

export function buildCompatibilityState(result = 'compatible') {
  return { compatibility: { latestCheck: { result } } };
}

/** Signed in, on a compatible phone. */
export function renderCheckout(options: Parameters<typeof renderApp>[0] = {}) {
  const state = buildCompatibilityState();
  return renderApp({ path: CHECKOUT_PATH, isSignedIn: true, state, ...options });
}

export async function fillCard(number: string = testCards.approve.number) {
  await enterText('Card number', number);
  await enterText('Expiry date', '1234');
  await enterText('Security code', '123');
}

export async function enterCard(card: keyof typeof testCards = 'approve') {
  await pressControl(/^Card/, 'radio');
  await fillCard(testCards[card].number);
  await pressControl('Use this card');
}

export function pressPay() {
  return pressControl(/^Pay €/);
}

export async function payByCard(card?: keyof typeof testCards) {
  await enterCard(card);
  await pressPay();
}
