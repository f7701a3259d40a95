import { useMemo } from 'react';

import { useDestinations } from './useCatalog';
import { useFormat } from './useFormat';
import type { Destination } from '../types/models';
import { buildDestinationCatalog, type DestinationCatalog } from '../utils/destinationCatalog';

/** Sorts and indexes once for each catalog version and language, not for each keystroke. */
export function useDestinationCatalog(destinations: Destination[]): DestinationCatalog {
  const { locale } = useFormat();
  return useMemo(() => buildDestinationCatalog(destinations, locale), [destinations, locale]);
}

/** Returns a lookup of names in the user's language. An id that is not on sale is its own name. */
export function useDestinationNames(): (destinationId: string) => string {
  const { locale } = useFormat();
  const { data: destinations } = useDestinations();
  const namesById = useMemo(
    () => new Map(destinations?.map(({ id, name }) => [id, name])),
    [destinations],
  );
  return (destinationId) => namesById.get(destinationId)?.[locale] ?? destinationId;
}
