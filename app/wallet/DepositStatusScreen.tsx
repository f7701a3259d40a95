import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner, QueryScreen } from '../../components/ui';
import { DepositProgress } from '../../components/wallet/DepositProgress';
import { useDeposit } from '../../hooks/useWallet';
import type { ScreenProps } from '../../types/navigation';

export function DepositStatusScreen({ route }: ScreenProps<'DepositStatus'>): ReactElement {
  const { t } = useTranslation();
  const query = useDeposit(route.params.clientDepositKey);
  return (
    <QueryScreen title={t('wallet.addFunds')} query={query} skeletonHeights={[160, 64]}>
      {(deposit) => <DepositProgress deposit={deposit} banner={<OfflineBanner query={query} />} />}
    </QueryScreen>
  );
}
