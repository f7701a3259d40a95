import type { Esim } from '../types/models';

export type TopUpStart = 'immediate' | 'queued' | 'behindUnlimited';

/** When a plan that is added to `esim` now will start. */
export function getTopUpStart({ plans }: Esim): TopUpStart {
  const plansAhead = plans.filter((plan) => plan.state !== 'finished');
  if (plansAhead.length === 0) return 'immediate';
  return plansAhead.some((plan) => plan.terms.type === 'unlimited') ? 'behindUnlimited' : 'queued';
}
