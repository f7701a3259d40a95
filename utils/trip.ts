import type { TFunction } from 'i18next';

import type { Esim, EsimPlan, TripQuote, TripQuotes, TripSegment } from '../types/models';

export const MAX_SEGMENT_COUNT = 20;
export const MAX_SEGMENT_DAYS = 365;
export const DEFAULT_SEGMENT_DAYS = 7;

export const DAILY_USAGE_MB = { light: 200, regular: 600, heavy: 2000 } as const;

export type UsageLevel = keyof typeof DAILY_USAGE_MB;

export interface TripOption {
  kind: 'singleEsim' | 'perCountry';
  quote: TripQuote;
  /** For each plan of `quote`, the id of the eSIM that holds it, or null if it is not bought. */
  esimIds: (string | null)[];
  /** The price of the plans that are not bought yet. */
  remainingMinor: number;
  /** How much less is left to pay than for the other option; 0 unless it is the cheaper of two. */
  savingMinor: number;
}

export function clampDays(days: number): number {
  return Math.min(Math.max(days, 1), MAX_SEGMENT_DAYS);
}

export function sumDays(segments: readonly TripSegment[]): number {
  return segments.reduce((total, { durationDays }) => total + durationDays, 0);
}

/** The distinct countries in the order of their first visits, like the plans of `perCountryQuote`. */
export function listCountryCodes(segments: readonly TripSegment[]): string[] {
  return [...new Set(segments.map(({ countryCode }) => countryCode))];
}

/** "3 countries · 14 days". */
export function describeTrip(segments: readonly TripSegment[], t: TFunction): string {
  const countries = t('common.countries', { count: listCountryCodes(segments).length });
  return `${countries} · ${t('common.days', { count: sumDays(segments) })}`;
}

/** A plan that started before `plannedAt` belongs to an earlier trip. */
export function listTripPurchases(esims: readonly Esim[], plannedAt: number): EsimPlan[] {
  return esims
    .filter(({ state }) => state !== 'failed')
    .flatMap((esim) => esim.plans)
    .filter(({ startsAt }) => startsAt === null || Date.parse(startsAt) >= plannedAt);
}

/** Each purchase counts once, because two countries can need the same regional plan. */
function matchPurchases(
  quote: TripQuote,
  purchases: readonly EsimPlan[],
): Pick<TripOption, 'quote' | 'esimIds' | 'remainingMinor'> {
  const unmatchedPurchases = [...purchases];
  const esimIds = quote.plans.map((plan) => {
    const index = unmatchedPurchases.findIndex(({ planId }) => planId === plan.id);
    const [purchase] = index < 0 ? [] : unmatchedPurchases.splice(index, 1);
    return purchase?.esimId ?? null;
  });
  const remainingMinor = quote.plans
    .filter((_, index) => esimIds[index] === null)
    .reduce((total, { priceMinor }) => total + priceMinor, 0);
  return { quote, esimIds, remainingMinor };
}

/**
 * Returns the options with the least left to pay first, so that a partly bought option is not
 * passed over for one that only looks cheaper. For one country, both quotes are the same plan.
 */
export function listTripOptions(
  { singleEsimQuote, perCountryQuote }: TripQuotes,
  purchases: readonly EsimPlan[],
): TripOption[] {
  const options: Omit<TripOption, 'savingMinor'>[] = [];
  if (singleEsimQuote)
    options.push({ kind: 'singleEsim', ...matchPurchases(singleEsimQuote, purchases) });
  if (perCountryQuote && (perCountryQuote.plans.length > 1 || !singleEsimQuote)) {
    options.push({ kind: 'perCountry', ...matchPurchases(perCountryQuote, purchases) });
  }
  const highestMinor = Math.max(...options.map(({ remainingMinor }) => remainingMinor));
  return options
    .map((option) => ({ ...option, savingMinor: highestMinor - option.remainingMinor }))
    .sort((left, right) => left.remainingMinor - right.remainingMinor);
}
