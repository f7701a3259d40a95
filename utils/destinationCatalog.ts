import { buildSearchIndex, comparePopularity, type SearchIndex } from './destinationSearch';
import type { Destination, Locale } from '../types/models';

/** The destinations as the screens list them in one language. */
export interface DestinationCatalog {
  countries: Destination[];
  regions: Destination[];
  popular: Destination[];
  searchIndex: SearchIndex;
}

export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  locale: Locale,
): Item[] {
  const collator = new Intl.Collator(locale);
  return [...items].sort((left, right) => collator.compare(getName(left), getName(right)));
}

export function buildDestinationCatalog(
  destinations: readonly Destination[],
  locale: Locale,
): DestinationCatalog {
  const sorted = sortByName(destinations, ({ name }) => name[locale], locale);
  return {
    countries: sorted.filter(({ kind }) => kind === 'country'),
    regions: sorted.filter(({ kind }) => kind === 'region'),
    popular: sorted.filter(({ popularityRank }) => popularityRank !== null).sort(comparePopularity),
    searchIndex: buildSearchIndex(sorted, locale),
  };
}
