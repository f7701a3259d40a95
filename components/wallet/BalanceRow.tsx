import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { WalletSummary } from '../../hooks/useWallet';
import { Card, IconCircle, Text } from '../ui';

export function BalanceRow({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card className="flex-row items-center gap-3">
      <IconCircle name="wallet-outline" tone="brand" />
      <Text color="muted" className="flex-1">
        {t('wallet.balance')}
      </Text>
      <Text variant="heading">{formatMoney(wallet.balanceMinor, wallet.currency)}</Text>
    </Card>
  );
}
