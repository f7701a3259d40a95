import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';
import { Skeleton } from './Skeleton';
import { useIsOffline } from '../../hooks/useConnectivity';
import { getErrorCode } from '../../services/api/ApiError';

const FAILURE_ICONS = {
  offline: 'cloud-offline-outline',
  notFound: 'search-outline',
  error: 'alert-circle-outline',
} as const;

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch(): unknown };
  skeletonHeights: readonly number[];
  children(data: Data): ReactNode;
}

function getFailureKind(error: Error | null): keyof typeof FAILURE_ICONS {
  const code = error ? getErrorCode(error) : 'offline';
  if (code === 'offline') return 'offline';
  return code === 'not_found' ? 'notFound' : 'error';
}

/** Renders data whenever there is any, cached data included; otherwise a skeleton or a retry. */
export function QueryState<Data>({
  query,
  skeletonHeights,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.error && !isOffline) return <Skeleton heights={skeletonHeights} />;

  const kind = getFailureKind(query.error);
  return (
    <EmptyState
      illustration={<IconIllustration icon={FAILURE_ICONS[kind]} tone="warning" />}
      title={t(`common.queryFailure.${kind}.title`)}
      message={t(`common.queryFailure.${kind}.message`)}
    >
      <Button label={t('common.retry')} isLoading={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
