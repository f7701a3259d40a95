import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RefundOutcome } from '../../../utils/refundOutcome';
import { Button, IconIllustration, Text, type IconName } from '../../ui';
import type { Tone } from '../../ui/tones';

const ILLUSTRATIONS: Record<RefundOutcome, { icon: IconName; tone: Tone }> = {
  refundedToWallet: { icon: 'checkmark-circle-outline', tone: 'success' },
  refundedToCard: { icon: 'checkmark-circle-outline', tone: 'success' },
  inProgress: { icon: 'hourglass-outline', tone: 'brand' },
  awaitingProvider: { icon: 'hourglass-outline', tone: 'brand' },
  needsReview: { icon: 'mail-outline', tone: 'brand' },
  notAllowed: { icon: 'alert-circle-outline', tone: 'warning' },
};

interface RefundResultProps {
  outcome: RefundOutcome;
  onDone(): void;
  onContactSupport(): void;
}

export function RefundResult({
  outcome,
  onDone,
  onContactSupport,
}: RefundResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center gap-3 py-2">
        <IconIllustration {...ILLUSTRATIONS[outcome]} />
        <Text role="alert" className="text-center">
          {t(`esims.refund.outcomes.${outcome}.message`)}
        </Text>
      </View>
      <Button label={t('common.done')} onPress={onDone} />
      {outcome === 'notAllowed' && (
        <Button variant="secondary" label={t('common.contactSupport')} onPress={onContactSupport} />
      )}
    </>
  );
}
