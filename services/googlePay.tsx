import {
  GOOGLE_PAY_PMI,
  GooglePayButton,
  GooglePayButtonConstants,
  type GooglePayPaymentData,
  type GooglePayPaymentMethod,
  PaymentRequest,
} from '@google/react-native-make-payment';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { GooglePaySettings } from './releaseSettings';
import type { GooglePayButtonProps, GooglePayGateway } from './types';
import { getCurrencyDigits } from '../utils/format';

/** The library pads its button by this many points on each side. */
const BUTTON_MARGIN = 8;
const BUTTON_RADIUS = 26;

function getPaymentMethods({
  gateway,
  gatewayMerchantId,
}: GooglePaySettings): GooglePayPaymentMethod[] {
  return [
    {
      type: 'CARD',
      parameters: {
        allowedAuthMethods: ['PAN_ONLY', 'CRYPTOGRAM_3DS'],
        allowedCardNetworks: ['AMEX', 'MASTERCARD', 'VISA'],
      },
      tokenizationSpecification: {
        type: 'PAYMENT_GATEWAY',
        parameters: { gateway, gatewayMerchantId },
      },
    },
  ];
}

export function createGooglePay(settings: GooglePaySettings): GooglePayGateway {
  const allowedPaymentMethods = getPaymentMethods(settings);

  function createRequest(amountMinor: number, currency: string): PaymentRequest {
    const digitCount = getCurrencyDigits(currency);
    const value = (amountMinor / 10 ** digitCount).toFixed(digitCount);
    const data = {
      apiVersion: 2,
      apiVersionMinor: 0,
      allowedPaymentMethods,
      merchantInfo: { merchantName: 'Landfall' },
      transactionInfo: {
        totalPriceStatus: 'FINAL',
        totalPrice: value,
        currencyCode: currency,
        countryCode: settings.countryCode,
      },
    };
    return new PaymentRequest([{ supportedMethods: GOOGLE_PAY_PMI, data }], {
      total: { amount: { currency, value } },
    });
  }

  function Button({ onPress, disabled }: GooglePayButtonProps): ReactElement | null {
    // The constants come from the native module, which exists on Android only.
    if (!GooglePayButtonConstants) return null;
    return (
      <View style={{ margin: -BUTTON_MARGIN }}>
        <GooglePayButton
          allowedPaymentMethods={allowedPaymentMethods}
          theme={GooglePayButtonConstants.Themes.Dark}
          type={GooglePayButtonConstants.Types.Pay}
          radius={BUTTON_RADIUS}
          style={null}
          onPress={onPress}
          disabled={disabled}
        />
      </View>
    );
  }

  return {
    Button,

    async isAvailable() {
      if (Platform.OS !== 'android') return false;
      // The check ignores the amount. It rejects on a phone without Google Play services.
      return createRequest(0, 'EUR')
        .canMakePayment()
        .catch(() => false);
    },

    async requestToken(amountMinor, currency) {
      // The native module resolves `null` on cancellation, which the library's type omits.
      const response: GooglePayPaymentData | null = await createRequest(
        amountMinor,
        currency,
      ).show();
      if (response === null) return null;
      const token = response.paymentMethodData.tokenizationData?.token;
      if (!token) throw new Error('The Google Pay response has no tokenizationData.token.');
      return token;
    },
  };
}
