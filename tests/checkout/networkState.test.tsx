import { act, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { changeAppState } from '../support/appState';
import { renderCheckout } from '../support/checkoutSteps';

test('an offline event in the background leaves Pay enabled in the foreground', async () => {
  await renderCheckout();
  await changeAppState('background');
  act(() => jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: false }));
  expect(screen.getByRole('button', { name: 'Pay €4.50' })).toBeDisabled();

  await changeAppState('active');

  expect(screen.getByRole('button', { name: 'Pay €4.50' })).toBeEnabled();
});
