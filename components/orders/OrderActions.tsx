import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Esim, Order } from '../../types/models';
import { getPaymentOutcome } from '../../utils/paymentRecords';
import { InstallButton } from '../esims/InstallButton';
import { ShareInstallButton } from '../esims/ShareInstallButton';
import { UnpaidActions } from '../payments/UnpaidActions';
import { Button } from '../ui';

interface OrderActionsProps {
  order: Order;
  esim: Esim | undefined;
  isForSomeoneElse: boolean;
}

/** The footer of Order status. */
export function OrderActions({ order, esim, isForSomeoneElse }: OrderActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, esimId } = order;

  if (getPaymentOutcome(order) !== 'charged') return <UnpaidActions record={order} />;
  if (status === 'failed' || status === 'refunded') {
    return (
      <Button
        label={t('orders.backToShop')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shop' }))}
      />
    );
  }
  if (status !== 'completed' || esimId === null) {
    return (
      <Button
        variant="secondary"
        label={t('orders.goToEsims')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Esims' }))}
      />
    );
  }
  if (order.isTopUp) {
    return (
      <Button
        label={t('orders.viewEsim')}
        onPress={() => navigation.dispatch(StackActions.popTo('EsimDetail', { esimId }))}
      />
    );
  }
  return (
    <>
      {esim && isForSomeoneElse && <ShareInstallButton esim={esim} variant="primary" />}
      {esim && !isForSomeoneElse && <InstallButton esim={esim} />}
      <Button
        variant="secondary"
        label={t('orders.installHelp')}
        onPress={() => navigation.navigate('InstallHelp', { esimId })}
      />
    </>
  );
}
