import { getDaysLeft, projectEsim } from '../../utils/esimTimeline';
import {
  buildActiveEsim,
  buildThrottledEsim,
  DAY_MS,
  getRelativeTime,
  HOUR_MS,
} from '../support/esimFactories';
import { buildEsim, buildEsimPlan, buildPlanTerms } from '../support/factories';

function buildEsimWithTopUp() {
  const esim = buildActiveEsim();
  const terms = buildPlanTerms({ validityDays: 3 });
  return {
    ...esim,
    plans: [...esim.plans, buildEsimPlan({ id: 'top-up', state: 'queued', terms })],
  };
}

test.each([
  [0, 7],
  [DAY_MS - 1, 7],
  [DAY_MS, 6],
  [7 * DAY_MS - 1, 1],
  [7 * DAY_MS, 0],
  [30 * DAY_MS, 0],
])('%i ms after the first connection, %i days are left', (elapsedMs, expectedDays) => {
  expect(getDaysLeft(projectEsim(buildActiveEsim(), Date.now() + elapsedMs))).toBe(expectedDays);
});

test('days left does not exceed the validity', () => {
  expect(getDaysLeft(buildActiveEsim({ serverTime: getRelativeTime(-HOUR_MS) }))).toBe(7);
});

test('a clock that is set back adds no days', () => {
  const esim = buildActiveEsim({ serverTime: getRelativeTime(3 * DAY_MS) });
  expect(getDaysLeft(projectEsim(esim, Date.now()))).toBe(4);
});

test('an eSIM keeps its full validity until it connects', () => {
  expect(getDaysLeft(projectEsim(buildEsim(), Date.now() + 30 * DAY_MS))).toBe(7);
});

test('an eSIM expires when its last plan ends', () => {
  expect(projectEsim(buildActiveEsim(), Date.now() + 7 * DAY_MS)).toMatchObject({
    state: 'expired',
    canTopUp: false,
    plans: [{ state: 'finished' }],
  });
});

test('a queued plan starts when the plan before it ends', () => {
  expect(projectEsim(buildEsimWithTopUp(), Date.now() + 8 * DAY_MS)).toMatchObject({
    state: 'active',
    currentPlanId: 'top-up',
    expiresAt: getRelativeTime(10 * DAY_MS),
    plans: [{ state: 'finished' }, { state: 'active' }],
  });
});

test('an eSIM expires after its queued plan', () => {
  expect(projectEsim(buildEsimWithTopUp(), Date.now() + 10 * DAY_MS).state).toBe('expired');
});

test.each([
  [HOUR_MS - 1, { isThrottled: true, usedTodayMB: 2150 }],
  [HOUR_MS, { isThrottled: false, usedTodayMB: 0 }],
])('after %i ms a throttled eSIM has %j', (elapsedMs, expectedFields) => {
  expect(projectEsim(buildThrottledEsim(), Date.now() + elapsedMs)).toMatchObject(expectedFields);
});

test('a forecast is dropped once its date has passed', () => {
  const esim = buildActiveEsim({ forecastDepletionAt: getRelativeTime(DAY_MS) });
  expect(projectEsim(esim, Date.now() + 2 * DAY_MS).forecastDepletionAt).toBeNull();
});

test('the refund offer ends with the refund period', () => {
  const esim = buildEsim({ refundableUntil: getRelativeTime(DAY_MS), refundAmountMinor: 450 });
  expect(projectEsim(esim, Date.now() + 2 * DAY_MS).refundableUntil).toBeNull();
});
