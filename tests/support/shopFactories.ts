import { apiMock } from './apiMock';
import { buildDestination, buildPage, buildPlan } from './factories';
import type { Destination, Plan, TripQuote, TripQuotes } from '../../types/models';

/** `names` holds the English, German, Spanish, French and Turkish name. */
function buildCountry(id: string, names: string, overrides: Partial<Destination> = {}) {
  const [en = '', de = '', es = '', fr = '', tr = ''] = names.split('; ');
  const name = { en, de, es, fr, tr };
  return buildDestination({ id, name, countryCodes: [id], popularityRank: null, ...overrides });
}

export const DESTINATIONS = [
  buildCountry('AT', 'Austria; Österreich; Austria; Autriche; Avusturya'),
  buildCountry('CI', 'Côte d’Ivoire; Côte d’Ivoire; Côte d’Ivoire; Côte d’Ivoire; Côte d’Ivoire'),
  buildCountry('DE', 'Germany; Deutschland; Alemania; Allemagne; Almanya'),
  buildCountry('DK', 'Denmark; Dänemark; Dinamarca; Danemark; Danimarka'),
  buildCountry('EG', 'Egypt; Ägypten; Egipto; Égypte; Mısır'),
  buildCountry('IT', 'Italy; Italien; Italia; Italie; İtalya', { minPriceMinor: 500 }),
  buildCountry('JM', 'Jamaica; Jamaika; Jamaica; Jamaïque; Jamaika'),
  buildDestination(),
  buildCountry('LC', 'St. Lucia; St. Lucia; Santa Lucía; Sainte-Lucie; St. Lucia'),
  buildCountry('TR', 'Türkiye; Türkei; Turquía; Turquie; Türkiye', {
    aliases: ['turkey'],
    installNotice: { en: 'Install before you arrive.', de: 'de', es: 'es', fr: 'fr', tr: 'tr' },
  }),
  buildCountry(
    'US',
    'United States; Vereinigte Staaten; Estados Unidos; États-Unis; Amerika Birleşik Devletleri',
    { aliases: ['usa'] },
  ),
  buildCountry('europe', 'Europe; Europa; Europa; Europe; Avrupa', {
    kind: 'region',
    countryCodes: ['AT', 'DE', 'IT'],
    minPriceMinor: 900,
  }),
];

export function buildUnlimitedPlan(overrides: Partial<Plan> = {}) {
  return buildPlan({
    id: 'JP-UNL-7D',
    type: 'unlimited',
    dataMB: null,
    pricePerGBMinor: null,
    fullSpeedMBPerDay: 2000,
    throttledKbps: 512,
    priceMinor: 2100,
    ...overrides,
  });
}

/** A quote with one 1 GB plan for each entry of `pricesByDestinationId`. */
export function buildTripQuote(pricesByDestinationId: Record<string, number>): TripQuote {
  const plans = Object.entries(pricesByDestinationId).map(([destinationId, priceMinor]) =>
    buildPlan({ id: `${destinationId}-1GB-7D`, destinationId, priceMinor }),
  );
  return { plans, totalMinor: plans.reduce((total, plan) => total + plan.priceMinor, 0) };
}

export function buildTripQuotes(overrides: Partial<TripQuotes> = {}): TripQuotes {
  return {
    singleEsimQuote: buildTripQuote({ europe: 900 }),
    perCountryQuote: buildTripQuote({ IT: 500, AT: 600 }),
    uncoveredCountryCodes: [],
    currency: 'EUR',
    ...overrides,
  };
}

export function buildTrip(countryCodes = ['IT', 'AT']) {
  const segments = countryCodes.map((countryCode) => ({ countryCode, durationDays: 3 }));
  return { segments, usageLevel: 'regular' as const, plannedAt: 0, savedQuotes: null };
}

export function mockDestinations() {
  apiMock.onGet('/destinations').reply(200, buildPage(DESTINATIONS));
}

export function mockPlans(destinationId: string, plans: Plan[]) {
  apiMock.onGet(`/destinations/${destinationId}/plans`).reply(200, buildPage(plans));
}
