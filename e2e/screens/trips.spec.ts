import type { TripQuotes } from '../../types/models';
import { DAILY_USAGE_MB } from '../../utils/trip';
import { expect, test } from '../support/fixtures';
import { buildTripState } from '../support/tripState';

const state = buildTripState({ IT: 4, CH: 3, BA: 7 });

test('trip planner', async ({ app, page, t, captureScreen }) => {
  await app.launch('/trip');
  await expect(app.getText(t('trips.planner.emptyTitle'))).toBeVisible();
  await captureScreen('trip-empty');

  await app.getButton(t('trips.planner.addCountry')).click();
  await expect(app.getButton(/^Afg/)).toBeVisible();
  await captureScreen('trip-country-picker');

  await app.launch('/trip', { state });
  await expect(page.getByRole('button', { name: /Bosn/ }).first()).toBeVisible();
  await captureScreen('trip-route');

  await app.getButton(t('trips.planner.clear')).click();
  await expect(app.getButton(t('common.cancel'))).toBeInViewport();
  await captureScreen('trip-clear');
});

test('trip quotes', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  const request = { segments: state.trip.segments, dailyUsageMB: DAILY_USAGE_MB.regular };
  const { perCountryQuote } = await server.post<TripQuotes>('/trip-quotes', request);
  await server.buyEsim(account, perCountryQuote!.plans[0]!.id);
  await app.launch('/trip', { state, account });
  await app.getButton(t('trips.planner.submit')).click();
  await expect(app.getText(t('trips.quotes.bought'))).toBeVisible();
  await captureScreen('trip-quotes');

  await app.goOffline();
  await expect(app.getText(new RegExp(t('common.offlineBanner', { time: '' })))).toBeVisible();
  await captureScreen('trip-quotes-offline');
});

test('trip quotes that are incomplete', async ({ app, t, captureScreen }) => {
  await app.launch('/trip', { state: buildTripState({ JP: 7, US: 5 }, 'heavy') });
  await app.getButton(t('trips.planner.submit')).click();
  await expect(app.getText(t('trips.quotes.noSingleEsim'))).toBeVisible();
  await captureScreen('trip-quotes-per-country');

  await app.launch('/trip', { state: buildTripState({ JP: 45, US: 5 }) });
  await app.getButton(t('trips.planner.submit')).click();
  await expect(app.getButton(t('trips.quotes.edit'))).toBeVisible();
  await captureScreen('trip-quotes-uncovered');
});

test('trip quotes without data', async ({ app, page, t, captureScreen }) => {
  async function openQuotes() {
    await app.launch('/trip', { state });
    await app.getButton(t('trips.planner.submit')).click();
  }
  await app.breakRoute('/trip-quotes', 'timeout');
  await openQuotes();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('trip-quotes-loading');

  await app.breakRoute('/trip-quotes', 'error');
  await openQuotes();
  await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
  await captureScreen('trip-quotes-error');
});
