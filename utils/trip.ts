import type { TFunction } from 'i18next';

import type { Esim, Plan, TripQuote, TripQuotes, TripSegment } from '../types/models';

export const MAX_SEGMENT_COUNT = 20;
export const MAX_SEGMENT_DAYS = 365;
export const DEFAULT_SEGMENT_DAYS = 7;

export const DAILY_USAGE_MB = { light: 200, regular: 600, heavy: 2000 } as const;

export type UsageLevel = keyof typeof DAILY_USAGE_MB;

export interface TripOption {
  kind: 'singleEsim' | 'perCountry';
  quote: TripQuote;
  /** How much less it costs than the other option; 0 unless it is the cheaper of two. */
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

/** Returns the options cheapest first. For one country, both quotes are the same plan. */
export function listTripOptions({ singleEsimQuote, perCountryQuote }: TripQuotes): TripOption[] {
  const options: Omit<TripOption, 'savingMinor'>[] = [];
  if (singleEsimQuote) options.push({ kind: 'singleEsim', quote: singleEsimQuote });
  if (perCountryQuote && (perCountryQuote.plans.length > 1 || !singleEsimQuote)) {
    options.push({ kind: 'perCountry', quote: perCountryQuote });
  }
  const highestTotalMinor = Math.max(...options.map(({ quote }) => quote.totalMinor));
  return options
    .map((option) => ({ ...option, savingMinor: highestTotalMinor - option.quote.totalMinor }))
    .sort((left, right) => right.savingMinor - left.savingMinor);
}

/**
 * Returns, for each of `plans`, the id of the eSIM that holds it, or null if it is not bought.
 * A plan that started before `plannedAt` belongs to an earlier trip. Each purchase counts once.
 */
export function findPurchases(
  plans: readonly Plan[],
  esims: readonly Esim[],
  plannedAt: number,
): (string | null)[] {
  const unmatchedPurchases = esims
    .filter(({ state }) => state !== 'failed')
    .flatMap((esim) => esim.plans)
    .filter(({ startsAt }) => startsAt === null || Date.parse(startsAt) >= plannedAt);
  return plans.map((plan) => {
    const index = unmatchedPurchases.findIndex(({ planId }) => planId === plan.id);
    const [purchase] = index < 0 ? [] : unmatchedPurchases.splice(index, 1);
    return purchase?.esimId ?? null;
  });
}
