import { countryAdded, durationChanged, tripSlice } from '../../store/trip';
import { listTripOptions, listTripPurchases } from '../../utils/trip';
import { buildEsim, buildEsimPlan, buildPlan } from '../support/factories';
import { buildTrip, buildTripQuote, buildTripQuotes } from '../support/shopFactories';

const PLANNED_AT = Date.parse('2027-03-01T00:00:00Z');

describe('listTripOptions', () => {
  test.each([
    [
      900,
      [
        ['singleEsim', 200],
        ['perCountry', 0],
      ],
    ],
    [
      1500,
      [
        ['perCountry', 400],
        ['singleEsim', 0],
      ],
    ],
    [
      1100,
      [
        ['singleEsim', 0],
        ['perCountry', 0],
      ],
    ],
  ])('orders a single eSIM for %i against 1100 per country', (priceMinor, expected) => {
    const quotes = buildTripQuotes({ singleEsimQuote: buildTripQuote({ europe: priceMinor }) });

    expect(listTripOptions(quotes, []).map(({ kind, savingMinor }) => [kind, savingMinor])).toEqual(
      expected,
    );
  });

  test('lists the plan for a single country once', () => {
    const quote = buildTripQuote({ IT: 500 });

    expect(
      listTripOptions(buildTripQuotes({ singleEsimQuote: quote, perCountryQuote: quote }), []),
    ).toHaveLength(1);
  });

  test('prefers a partly bought option when less of it is left to pay', () => {
    const [firstOption] = listTripOptions(buildTripQuotes(), [
      buildEsimPlan({ planId: 'IT-1GB-7D' }),
    ]);

    expect(firstOption).toMatchObject({
      kind: 'perCountry',
      remainingMinor: 600,
      savingMinor: 300,
    });
  });

  test('counts one purchase once when two countries need the same plan', () => {
    const perCountryQuote = { plans: [buildPlan(), buildPlan()], totalMinor: 900 };

    const [option] = listTripOptions(buildTripQuotes({ singleEsimQuote: null, perCountryQuote }), [
      buildEsimPlan(),
    ]);

    expect(option?.esimIds).toEqual(['esim-1', null]);
  });
});

describe('listTripPurchases', () => {
  test.each([
    ['has not started', null, 1],
    ['started during the trip', '2027-03-05T00:00:00Z', 1],
    ['started before the trip was planned', '2027-02-01T00:00:00Z', 0],
  ])('with a plan that %s', (_, startsAt, expectedCount) => {
    const esim = buildEsim({ plans: [buildEsimPlan({ startsAt })] });

    expect(listTripPurchases([esim], PLANNED_AT)).toHaveLength(expectedCount);
  });

  test('ignores a refunded eSIM', () => {
    expect(listTripPurchases([buildEsim({ state: 'failed' })], PLANNED_AT)).toEqual([]);
  });
});

describe('the stored trip', () => {
  test.each([
    ['allows a return visit', ['IT', 'AT'], 3],
    ['ignores a country added twice in a row', ['AT', 'IT'], 2],
    ['stops at 20 countries', Array(20).fill('AT'), 20],
  ])('%s', (_, countryCodes, expectedCount) => {
    const trip = tripSlice.reducer(
      buildTrip(countryCodes),
      countryAdded({ countryCode: 'IT', addedAt: 0 }),
    );

    expect(trip.segments).toHaveLength(expectedCount);
  });

  test('limits a stay to 365 days', () => {
    const trip = tripSlice.reducer(buildTrip(), durationChanged({ index: 0, durationDays: 999 }));

    expect(trip.segments[0]?.durationDays).toBe(365);
  });
});
