import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Props for a `RefreshControl` or a list. The spinner follows pulls only, not polling. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
