import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceRow } from './BalanceRow';
import { useFormat } from '../../hooks/useFormat';
import { useShownPaymentRecord } from '../../hooks/usePaymentRecord';
import { useWallet } from '../../hooks/useWallet';
import type { Deposit } from '../../types/models';
import { getPaymentOutcome, getPaymentPhase } from '../../utils/paymentRecords';
import { describeStatus } from '../../utils/statusText';
import { PhaseIllustration } from '../payments/PhaseIllustration';
import { StatusHeading } from '../payments/StatusHeading';
import { UnpaidActions } from '../payments/UnpaidActions';
import { Button, Screen, Skeleton } from '../ui';

interface DepositProgressProps {
  deposit: Deposit;
  banner: ReactNode;
}

export function DepositProgress({ deposit, banner }: DepositProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const walletQuery = useWallet();
  useShownPaymentRecord(deposit);

  function renderBalance(): ReactNode {
    // The cached balance does not include the deposit.
    if (walletQuery.isFetching) return <Skeleton heights={[78]} />;
    return walletQuery.isSuccess && <BalanceRow wallet={walletQuery.data} />;
  }

  const footer =
    getPaymentOutcome(deposit) === 'charged' ? (
      <Button
        label={t('common.done')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Wallet' }))}
      />
    ) : (
      <UnpaidActions record={deposit} />
    );
  return (
    <Screen title={t('wallet.addFunds')} footer={footer}>
      {banner}
      <View className="grow justify-center gap-5">
        <PhaseIllustration phase={getPaymentPhase(deposit)} />
        <StatusHeading {...describeStatus(deposit, t, format)} />
        {deposit.status === 'completed' && renderBalance()}
      </View>
    </Screen>
  );
}
