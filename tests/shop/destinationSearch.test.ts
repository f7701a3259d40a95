import type { Locale } from '../../types/models';
import { buildDestinationCatalog } from '../../utils/destinationCatalog';
import { searchDestinations } from '../../utils/destinationSearch';
import { DESTINATIONS } from '../support/shopFactories';

function searchCatalog(query: string, locale: Locale = 'en') {
  return searchDestinations(buildDestinationCatalog(DESTINATIONS, locale).searchIndex, query);
}

function findIds(query: string, locale?: Locale) {
  return searchCatalog(query, locale).matches.map(({ id }) => id);
}

test.each([
  ['italya', 'IT'],
  ['İTALYA', 'IT'],
  ['ıtalya', 'IT'],
  ['misir', 'EG'],
  ['MISIR', 'EG'],
  ['osterreich', 'AT'],
  ['Oesterreich', 'AT'],
  ['O\u0308sterreich', 'AT'],
  [' JAP ', 'JP'],
  ['turkey', 'TR'],
  ['usa', 'US'],
  ['U.S.A.', 'US'],
  ['etats unis', 'US'],
  ['united  states', 'US'],
  ['states', 'US'],
  ['Deutschland', 'DE'],
  ["cote d'ivoire", 'CI'],
  ['ivoire', 'CI'],
  ['saint lucia', 'LC'],
  ['jp', 'JP'],
])('%j finds only %s', (query, expectedId) => {
  expect(findIds(query)).toEqual([expectedId]);
});

test.each(['atlantis', '', '...', '|', '(.*', '\\'])('%j finds nothing', (query) => {
  expect(searchCatalog(query)).toEqual({ matches: [], coveringRegions: [] });
});

test('a name in the user’s language ranks above a name in another language', () => {
  expect([findIds('de', 'en')[0], findIds('de', 'de')[0]]).toEqual(['DK', 'DE']);
});

test('the more popular of two equal matches comes first', () => {
  expect(findIds('ja')).toEqual(['JP', 'JM']);
});

test('a country also finds the regions that cover it', () => {
  expect(searchCatalog('italy').coveringRegions).toMatchObject([
    { region: { id: 'europe' }, country: { id: 'IT' } },
  ]);
});

test('a region that matches by name is not repeated as a covering region', () => {
  const { matches, coveringRegions } = searchCatalog('av', 'tr');

  expect(matches.map(({ id }) => id)).toEqual(['europe', 'AT']);
  expect(coveringRegions).toEqual([]);
});

test('countries are sorted by the rules of the user’s language', () => {
  const names = buildDestinationCatalog(DESTINATIONS, 'de').countries.map(({ name }) => name.de);

  expect(names.slice(0, 4)).toEqual(['Ägypten', 'Côte d’Ivoire', 'Dänemark', 'Deutschland']);
});
