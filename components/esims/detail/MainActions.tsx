import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopUpButton } from './TopUpButton';
import type { Esim } from '../../../types/models';
import { Button } from '../../ui';

const NEXT_STEPS = {
  ready: { label: 'install.title', screen: 'EsimInstall' },
  installed: { label: 'install.checklist.title', screen: 'ArrivalChecklist' },
} as const;

/** The footer of the detail screen: the next step in each state. */
export function MainActions({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (esim.state === 'provisioning') {
    return (
      <Button
        label={t('esims.actions.order')}
        onPress={() => navigation.navigate('OrderStatus', { orderId: esim.orderId })}
      />
    );
  }
  if (!esim.canTopUp) {
    return (
      <Button
        label={t('esims.actions.buyAgain')}
        onPress={() => navigation.navigate('Destination', { destinationId: esim.destination.id })}
      />
    );
  }
  if (esim.state !== 'ready' && esim.state !== 'installed') return <TopUpButton esim={esim} />;

  const { label, screen } = NEXT_STEPS[esim.state];
  return (
    <>
      <Button label={t(label)} onPress={() => navigation.navigate(screen, { esimId: esim.id })} />
      <TopUpButton esim={esim} variant="secondary" />
    </>
  );
}
