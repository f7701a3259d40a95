import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';

interface OfflineBannerProps {
  query: { data: unknown; dataUpdatedAt: number; isError: boolean };
}

/** Tells the age of the query's data while it cannot be refreshed. */
export function OfflineBanner({ query }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isOffline = useIsOffline();
  if (query.data === undefined || !(isOffline || query.isError)) return null;
  const text = t('common.offlineBanner', { time: formatTimestamp(query.dataUpdatedAt) });
  return <Notice tone="warning" icon="cloud-offline-outline" text={text} />;
}
