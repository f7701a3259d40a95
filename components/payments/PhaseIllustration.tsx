import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaymentPhase } from '../../utils/paymentRecords';
import { IconIllustration, type IconName, type Tone } from '../ui';

const ILLUSTRATIONS: Record<PaymentPhase, { icon: IconName; tone: Tone }> = {
  authenticating: { icon: 'shield-checkmark-outline', tone: 'brand' },
  confirming: { icon: 'hourglass-outline', tone: 'brand' },
  provisioning: { icon: 'hardware-chip-outline', tone: 'brand' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'card-outline', tone: 'danger' },
  expired: { icon: 'time-outline', tone: 'warning' },
  refunding: { icon: 'arrow-undo-outline', tone: 'warning' },
  refunded: { icon: 'arrow-undo-outline', tone: 'brand' },
};

export function PhaseIllustration({ phase }: { phase: PaymentPhase }): ReactElement {
  return (
    <View className="items-center pt-3">
      <IconIllustration {...ILLUSTRATIONS[phase]} />
    </View>
  );
}
