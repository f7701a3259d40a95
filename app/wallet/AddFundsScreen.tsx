import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/ui';
import { AddFundsForm } from '../../components/wallet/AddFundsForm';
import { useStoreInfo } from '../../hooks/useCatalog';

export function AddFundsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStoreInfo();
  return (
    <QueryScreen title={t('wallet.addFunds')} query={query} skeletonHeights={[78, 64, 44, 64]}>
      {(storeInfo) => <AddFundsForm storeInfo={storeInfo} />}
    </QueryScreen>
  );
}
