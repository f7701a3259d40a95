import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopUpButton } from './TopUpButton';
import type { Esim } from '../../../types/models';
import { Button } from '../../ui';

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
  if (esim.state !== 'ready') return <TopUpButton esim={esim} />;
  return (
    <>
      <Button
        label={t('install.title')}
        onPress={() => navigation.navigate('EsimInstall', { esimId: esim.id })}
      />
      <TopUpButton esim={esim} variant="secondary" />
    </>
  );
}
