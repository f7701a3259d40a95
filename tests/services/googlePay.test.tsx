import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { describeOnPlatform } from '../support/platform';

// The entry point that Metro resolves.
jest.mock('@google/react-native-make-payment', () =>
  jest.requireActual('@google/react-native-make-payment/src'),
);

const SETTINGS = {
  environment: 'TEST',
  gateway: 'example',
  gatewayMerchantId: 'merchant-1',
  countryCode: 'DE',
};
const nativeModule = { isReadyToPay: jest.fn(), loadPaymentData: jest.fn() };

/** Loads the real library, which binds its native modules on first import. */
function loadGooglePay() {
  const { createGooglePay } = jest.requireActual<typeof import('../../services/googlePay')>(
    '../../services/googlePay',
  );
  return createGooglePay(SETTINGS);
}

describeOnPlatform('ios', () => {
  test('loads without the native module and is unavailable', async () => {
    expect(await loadGooglePay().isAvailable()).toBe(false);
  });
});

describeOnPlatform('android', () => {
  beforeEach(() => {
    NativeModules.MakePaymentModule = nativeModule;
    NativeModules.GooglePayButtonConstantsModule = {
      loadConstants: () => ({ Themes: { Dark: 1 }, Types: { Pay: 6 } }),
    };
    nativeModule.loadPaymentData.mockResolvedValue({
      paymentMethodData: { tokenizationData: { token: 'gateway-token' } },
    });
  });

  test.each([true, false])('availability follows a readiness of %s', async (isReady) => {
    nativeModule.isReadyToPay.mockResolvedValue(isReady);
    expect(await loadGooglePay().isAvailable()).toBe(isReady);
  });

  test('is unavailable without Google Play services', async () => {
    nativeModule.isReadyToPay.mockRejectedValue(new Error('API_NOT_CONNECTED'));
    expect(await loadGooglePay().isAvailable()).toBe(false);
  });

  test('returns the gateway token', async () => {
    expect(await loadGooglePay().requestToken(450, 'EUR')).toBe('gateway-token');
  });

  test('returns null on cancellation', async () => {
    nativeModule.loadPaymentData.mockResolvedValue(null);
    expect(await loadGooglePay().requestToken(450, 'EUR')).toBeNull();
  });

  test('rejects a response without a token', async () => {
    nativeModule.loadPaymentData.mockResolvedValue({ paymentMethodData: {} });
    await expect(loadGooglePay().requestToken(450, 'EUR')).rejects.toThrow('no tokenizationData');
  });

  test.each([
    [450, 'EUR', '4.50'],
    [1999, 'EUR', '19.99'],
    [450, 'JPY', '450'],
  ])('requests %d minor units of %s as %s', async (amountMinor, currencyCode, totalPrice) => {
    await loadGooglePay().requestToken(amountMinor, currencyCode);
    expect(nativeModule.loadPaymentData.mock.lastCall[0].transactionInfo).toEqual({
      totalPriceStatus: 'FINAL',
      totalPrice,
      currencyCode,
      countryCode: 'DE',
    });
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with disabled=%s the button reports %d presses', (disabled, pressCount) => {
    const { Button } = loadGooglePay();
    const onPress = jest.fn();
    render(<Button onPress={onPress} disabled={disabled} />);
    fireEvent.press(screen.UNSAFE_getAllByProps({ radius: 26 }).at(-1)!);
    expect(onPress).toHaveBeenCalledTimes(pressCount);
  });
});
