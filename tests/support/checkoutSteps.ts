import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';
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

/** Presses the last match, which is the one in the open sheet if there is one. */
export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  // The requests of a press and the renders after them settle in turns.
  for (let step = 0; step < 3; step += 1) await advanceTime(30);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function fillCard(number: string = testCards.approve.number) {
  await typeText('Card number', number);
  await typeText('Expiry date', '1234');
  await typeText('Security code', '123');
}

export async function enterCard(card: keyof typeof testCards = 'approve') {
  await pressControl('radio', /^Card/);
  await fillCard(testCards[card].number);
  await pressControl('button', 'Use this card');
}

export function pressPay() {
  return pressControl('button', /^Pay €/);
}

export async function payByCard(card?: keyof typeof testCards) {
  await enterCard(card);
  await pressPay();
}
