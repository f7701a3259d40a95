import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionList } from '../../components/esims/detail/ActionList';
import { MainActions } from '../../components/esims/detail/MainActions';
import { UsageOverview } from '../../components/esims/detail/UsageOverview';
import { UndeliveredState } from '../../components/esims/UndeliveredState';
import { OfflineBanner, QueryState, Screen } from '../../components/ui';
import { useEsim } from '../../hooks/useEsims';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../types/navigation';
import { isDelivered } from '../../utils/esimState';
import { getEsimTitle } from '../../utils/esimSummary';

export function EsimDetailScreen({ route }: ScreenProps<'EsimDetail'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const query = useEsim(route.params.esimId);
  return (
    <Screen
      title={query.data ? getEsimTitle(query.data, locale) : t('esims.detail.title')}
      footer={query.data && <MainActions esim={query.data} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner query={query} />
      <QueryState query={query} skeletonHeights={[220, 60, 180, 60]}>
        {(esim) => (
          <>
            {isDelivered(esim) ? <UsageOverview esim={esim} /> : <UndeliveredState esim={esim} />}
            {/* A notification can replace the eSIM; its predecessor's sheets must not act on it. */}
            <ActionList key={esim.id} esim={esim} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
