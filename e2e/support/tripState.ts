import type { UsageLevel } from '../../utils/trip';

/** The persisted state of a trip with `daysByCountry`, for `app.launch`. */
export function buildTripState(
  daysByCountry: Record<string, number>,
  usageLevel: UsageLevel = 'regular',
) {
  const segments = Object.entries(daysByCountry).map(([countryCode, durationDays]) => ({
    countryCode,
    durationDays,
  }));
  return { trip: { segments, usageLevel, plannedAt: 0, savedQuotes: null } };
}
