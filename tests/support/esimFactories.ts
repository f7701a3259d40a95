import { apiMock } from './apiMock';
import { buildEsim, buildEsimPlan, buildPage, buildPlanTerms } from './factories';
import type { Esim, EsimPlan } from '../../types/models';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function getRelativeTime(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function mockEsims(...esims: Esim[]) {
  apiMock.onGet('/esims').reply(200, buildPage(esims));
}

/** A 1 GB, 7-day eSIM that has just connected. */
export function buildActiveEsim(overrides: Partial<Esim> = {}, plan: Partial<EsimPlan> = {}) {
  const [startsAt, endsAt] = [getRelativeTime(0), getRelativeTime(7 * DAY_MS)];
  return buildEsim({
    state: 'active',
    firstConnectedAt: startsAt,
    expiresAt: endsAt,
    canShare: false,
    plans: [buildEsimPlan({ usedMB: 400, startsAt, endsAt, ...plan })],
    ...overrides,
  });
}

/** An unlimited eSIM past its daily 2 GB, one hour before the reset. */
export function buildThrottledEsim() {
  const terms = buildPlanTerms({
    type: 'unlimited',
    dataMB: null,
    fullSpeedMBPerDay: 2000,
    throttledKbps: 512,
  });
  return buildActiveEsim(
    { usedTodayMB: 2150, isThrottled: true, resetsAt: getRelativeTime(HOUR_MS) },
    { dataMB: null, usedMB: 5000, terms },
  );
}

export function buildUndeliveredEsim(state: 'provisioning' | 'failed') {
  return buildEsim({
    state,
    iccid: null,
    smdpAddress: null,
    activationCode: null,
    qrPayload: null,
    canShare: false,
    canTopUp: false,
    ...(state === 'failed' && { currentPlanId: null }),
  });
}
