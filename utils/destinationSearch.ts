import { foldText } from './foldText';
import type { Destination, Locale } from '../types/models';

/** Shorter queries occur inside too many names to be useful. */
const MIN_SUBSTRING_LENGTH = 3;

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/**
 * Each text field holds folded terms as `| term one | term two |`, so that an exact, a prefix and
 * a word-prefix match are each one substring test.
 */
interface IndexEntry {
  destination: Destination;
  code: string;
  localName: string;
  allTerms: string;
}

export interface SearchIndex {
  /** Popular destinations first; this order breaks ties between matches of equal rank. */
  entries: IndexEntry[];
  regions: Destination[];
}

export interface SearchResult {
  /** Best match first. */
  matches: Destination[];
  /** Other regions, each with the best matching country that it covers. */
  coveringRegions: { region: Destination; country: Destination }[];
}

function joinTerms(terms: string[]): string {
  return `| ${terms.map(foldText).join(' | ')} |`;
}

/** "Türkei" is also typed as "Tuerkei", and "St. Lucia" as "Saint Lucia". */
function listAlternativeSpellings({ de, en }: Destination['name']): string[] {
  return [
    de.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut] ?? umlaut),
    en.replace(/\bSt\b\.?/, 'Saint').replace('&', 'and'),
  ];
}

export function comparePopularity(left: Destination, right: Destination): number {
  const unranked = Number.MAX_SAFE_INTEGER;
  return (left.popularityRank ?? unranked) - (right.popularityRank ?? unranked);
}

/** Equally popular destinations keep the order that they have in `destinations`. */
export function buildSearchIndex(
  destinations: readonly Destination[],
  locale: Locale,
): SearchIndex {
  const entries = [...destinations].sort(comparePopularity).map((destination) => {
    const { id, name, aliases } = destination;
    return {
      destination,
      code: foldText(id),
      localName: joinTerms([name[locale]]),
      allTerms: joinTerms([...Object.values(name), ...listAlternativeSpellings(name), ...aliases]),
    };
  });
  return { entries, regions: destinations.filter(({ kind }) => kind === 'region') };
}

/** Returns the tests that an entry can pass, strongest first. */
function createMatchers(query: string): ((entry: IndexEntry) => boolean)[] {
  const wholeTerm = `| ${query} |`;
  const termPrefix = `| ${query}`;
  const wordPrefix = ` ${query}`;
  return [
    ({ localName }) => localName === wholeTerm,
    ({ allTerms }) => allTerms.includes(wholeTerm),
    ({ localName }) => localName.startsWith(termPrefix),
    ({ code }) => code === query,
    ({ localName }) => localName.includes(wordPrefix),
    ({ allTerms }) => allTerms.includes(termPrefix),
    ({ allTerms }) => allTerms.includes(wordPrefix),
  ];
}

function rankMatches(entries: IndexEntry[], query: string): Destination[] {
  const matchers = createMatchers(query);
  const rankedMatches = entries
    .map((entry) => ({ entry, rank: matchers.findIndex((isMatch) => isMatch(entry)) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ entry }) => entry.destination);
  if (rankedMatches.length > 0 || query.length < MIN_SUBSTRING_LENGTH) return rankedMatches;
  return entries
    .filter(({ allTerms }) => allTerms.includes(query))
    .map((entry) => entry.destination);
}

/** Matches the starts of words in every language. Only if none matches, it looks inside words. */
export function searchDestinations(index: SearchIndex, typedQuery: string): SearchResult {
  const query = foldText(typedQuery.replaceAll('|', ' '));
  const matches = query === '' ? [] : rankMatches(index.entries, query);
  const coveringRegions = index.regions.flatMap((region) => {
    const country = matches.find(({ id }) => region.countryCodes.includes(id));
    return country && !matches.includes(region) ? [{ region, country }] : [];
  });
  coveringRegions.sort(
    (left, right) => matches.indexOf(left.country) - matches.indexOf(right.country),
  );
  return { matches, coveringRegions };
}
