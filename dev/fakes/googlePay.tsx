import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { colors } from '../../constants/theme';
import type { GooglePayButtonProps, GooglePayGateway } from '../../services/types';
import { readSetting } from '../settings';
import { testCards } from '../testCards';

const tokensByOutcome: Record<string, string | null> = {
  approve: testCards.approve.token,
  decline: testCards.decline.token,
  cancel: null,
};

function FakeGooglePayButton({ onPress, disabled }: GooglePayButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Google Pay"
      disabled={disabled}
      onPress={onPress}
      className="h-[54px] flex-row items-center justify-center gap-1.5 rounded-full bg-action active:opacity-80"
      style={disabled && { opacity: 0.4 }}
    >
      <Ionicons name="logo-google" size={20} color={colors.inverse} />
      <Text className="font-onest-medium text-heading text-inverse">Pay</Text>
    </Pressable>
  );
}

export const fakeGooglePay: GooglePayGateway = {
  isAvailable: async () => Platform.OS === 'android' || readSetting('googlePay') !== null,
  requestToken: async () => tokensByOutcome[readSetting('googlePay') ?? 'approve'] ?? null,
  Button: FakeGooglePayButton,
};
