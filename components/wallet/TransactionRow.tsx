import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { WalletTransaction } from '../../types/models';
import { IconCircle, ListRow, Text, type IconName } from '../ui';

const ICONS: Record<WalletTransaction['kind'], IconName> = {
  deposit: 'arrow-down',
  purchase: 'bag-outline',
  refund: 'arrow-undo-outline',
  commission: 'gift-outline',
};

interface TransactionRowProps {
  transaction: WalletTransaction;
  currency: string;
}

export function TransactionRow({ transaction, currency }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { kind, amountMinor, orderId, destination, plan } = transaction;
  const isCredit = amountMinor >= 0;
  // Only a transaction of the user's own order has a plan.
  const allowance = plan && format.formatAllowance(plan).replace(' ', '\u00a0');
  const planName = destination && allowance && `${destination.name[format.locale]} ${allowance}`;

  function getTitle(): string {
    if (kind === 'commission' && !isCredit) return t('wallet.commissionReversed');
    const kindName = t(`wallet.kinds.${kind}`);
    if (!planName) return kindName;
    return kind === 'purchase' ? planName : `${kindName} · ${planName}`;
  }

  return (
    <ListRow
      leading={<IconCircle name={ICONS[kind]} />}
      title={getTitle()}
      subtitle={format.formatDay(transaction.createdAt)}
      trailing={
        <Text weight="semibold" color={isCredit ? 'success' : 'content'}>
          {`${isCredit ? '+' : '−'}${format.formatMoney(Math.abs(amountMinor), currency)}`}
        </Text>
      }
      hasChevron={false}
      onPress={planName && orderId ? () => navigation.navigate('Receipt', { orderId }) : undefined}
    />
  );
}
