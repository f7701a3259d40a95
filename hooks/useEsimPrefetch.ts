import { useQueries } from '@tanstack/react-query';

import { getPlansQueryOptions, useDestinations } from './useCatalog';
import { useEsims } from './useEsims';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Esim } from '../types/models';

const PROVISIONING_POLL_INTERVAL_MS = 5_000;

function getPollInterval(esims: Esim[] = []): number | false {
  return esims.some(({ state }) => state === 'provisioning') && PROVISIONING_POLL_INTERVAL_MS;
}

/** Keeps install details, and the catalog data that a top-up needs, in the offline cache. */
export function useEsimPrefetch(): void {
  const { publicApi } = useRuntime();
  const { data: esims = [] } = useEsims({
    refetchInterval: (query) => getPollInterval(query.state.data),
  });
  const destinationIds = new Set(
    esims.filter((esim) => esim.canTopUp).map((esim) => esim.destination.id),
  );
  useDestinations();
  useQueries({ queries: [...destinationIds].map((id) => getPlansQueryOptions(publicApi, id)) });
}
