import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout } from '../../hooks/useCheckout';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useAppSelector } from '../../hooks/useStore';
import { selectCompatibilityResult } from '../../store/compatibility';
import { Button, OptionCard, Sheet, Text } from '../ui';

interface CompatibilityWarningProps {
  warning: Checkout['warning'];
  payLabel: string;
}

/** Asks for an acknowledgement before a payment from a phone that is not known to be compatible. */
export function CompatibilityWarning({
  warning,
  payLabel,
}: CompatibilityWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const result = useAppSelector(selectCompatibilityResult);
  const [isChecked, setIsChecked] = useState(false);
  if (result === 'compatible') return null;

  function openCheck(): void {
    warning.close();
    navigation.navigate('Compatibility');
  }

  return (
    <Sheet
      isOpen={warning.isOpen}
      onClose={warning.close}
      title={t(`checkout.warning.${result}.title`)}
    >
      <Text color="muted">{t(`checkout.warning.${result}.message`)}</Text>
      <OptionCard
        role="checkbox"
        title={t('checkout.warning.acknowledge')}
        isSelected={isChecked}
        onPress={() => setIsChecked(!isChecked)}
      />
      <Button label={payLabel} disabled={!isChecked || isOffline} onPress={warning.acknowledge} />
      <Button variant="link" label={t('checkout.warning.runCheck')} onPress={openCheck} />
    </Sheet>
  );
}
