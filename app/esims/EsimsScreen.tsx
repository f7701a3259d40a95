import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EsimList } from '../../components/esims/EsimList';
import { NoEsims } from '../../components/esims/NoEsims';
import { IconButton, OfflineBanner, QueryState, TabScreen } from '../../components/ui';
import { useLiveEsims } from '../../hooks/useEsims';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsSignedIn } from '../../hooks/useSession';
import { groupEsims } from '../../utils/esimState';
import { describeGroups } from '../../utils/esimText';

export function EsimsScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useLiveEsims();
  const refreshProps = usePullToRefresh(query.refetch);
  const title = t('common.tabs.Esims');

  if (!isSignedIn) {
    return (
      <TabScreen title={title} subtitle={t('esims.subtitle')}>
        <NoEsims />
      </TabScreen>
    );
  }

  if (!query.data?.length) {
    return (
      <TabScreen title={title} subtitle={t('esims.subtitle')} onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <QueryState query={query} skeletonHeights={[152, 152, 152]}>
          {() => <NoEsims />}
        </QueryState>
      </TabScreen>
    );
  }

  const groups = groupEsims(query.data);
  return (
    <TabScreen
      title={title}
      subtitle={describeGroups(groups, t)}
      action={
        <IconButton
          icon="refresh"
          label={t('esims.refresh')}
          disabled={refreshProps.refreshing}
          onPress={refreshProps.onRefresh}
        />
      }
      isScrollable={false}
    >
      <EsimList groups={groups} header={<OfflineBanner query={query} />} {...refreshProps} />
    </TabScreen>
  );
}
