import dayjs from 'dayjs';

import { getCurrentPlan } from './esimSummary';
import type { Esim, EsimPlan } from '../types/models';

/** Validity counts 24-hour periods, whatever the daylight saving time of the phone's zone. */
const MS_PER_DAY = 86_400_000;

function hasPassed(timestamp: string | null, nowMs: number): timestamp is string {
  return timestamp !== null && !dayjs(timestamp).isAfter(nowMs);
}

export function findQueuedPlan(esim: Esim): EsimPlan | undefined {
  return esim.plans.find((plan) => plan.state === 'queued');
}

function finishCurrentPlan(esim: Esim, endedAt: string): Esim {
  const plans = esim.plans.map((plan): EsimPlan =>
    plan.id === esim.currentPlanId ? { ...plan, state: 'finished' } : plan,
  );
  const finishedEsim = { ...esim, plans, usedTodayMB: 0, isThrottled: false, resetsAt: null };
  const nextPlan = findQueuedPlan(esim);
  if (!nextPlan) return { ...finishedEsim, state: 'expired', canTopUp: false };

  const validityMs = nextPlan.terms.validityDays * MS_PER_DAY;
  const endsAt = dayjs(endedAt).add(validityMs, 'ms').toISOString();
  return {
    ...finishedEsim,
    state: 'active',
    currentPlanId: nextPlan.id,
    expiresAt: endsAt,
    plans: plans.map((plan) =>
      plan === nextPlan ? { ...plan, state: 'active', startsAt: endedAt, endsAt } : plan,
    ),
  };
}

function finishEndedPlans(esim: Esim, nowMs: number): Esim {
  if (esim.state === 'expired' || !hasPassed(esim.expiresAt, nowMs)) return esim;
  return finishEndedPlans(finishCurrentPlan(esim, esim.expiresAt), nowMs);
}

/**
 * Returns what the server would report at `timeMs` if no usage had arrived since `serverTime`.
 * This keeps a cached eSIM true offline. A `timeMs` before `serverTime` changes nothing.
 */
export function projectEsim(esim: Esim, timeMs: number): Esim {
  const nowMs = Math.max(timeMs, dayjs(esim.serverTime).valueOf());
  return {
    ...finishEndedPlans(esim, nowMs),
    ...(hasPassed(esim.resetsAt, nowMs) && { usedTodayMB: 0, isThrottled: false, resetsAt: null }),
    ...(hasPassed(esim.forecastDepletionAt, nowMs) && { forecastDepletionAt: null }),
    ...(hasPassed(esim.refundableUntil, nowMs) && {
      refundableUntil: null,
      refundAmountMinor: null,
    }),
    serverTime: dayjs(nowMs).toISOString(),
  };
}

/** The days left at `serverTime`, rounded up; the full validity before the first connection. */
export function getDaysLeft(esim: Esim): number {
  const { validityDays } = getCurrentPlan(esim).terms;
  if (esim.expiresAt === null) return validityDays;
  const dayCount = Math.ceil(dayjs(esim.expiresAt).diff(esim.serverTime) / MS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), validityDays);
}
