import type { TFunction } from 'i18next';

import type { Formatter } from './format';
import type { Esim, EsimPlan, Locale, PlanTerms } from '../types/models';

export const MAX_LABEL_LENGTH = 40;

export interface EsimUsage {
  /** True for an unlimited plan, whose amounts refer to today's full-speed allowance. */
  isDaily: boolean;
  usedMB: number;
  limitMB: number;
  remainingMB: number;
  /** From 0 to 1. */
  usedFraction: number;
}

export function getEsimTitle(esim: Esim, locale: Locale): string {
  return esim.label ?? esim.destination.name[locale];
}

/** A failed eSIM has no `currentPlanId`; its first plan tells what was bought. */
export function getCurrentPlan(esim: Esim): EsimPlan {
  return esim.plans.find((plan) => plan.id === esim.currentPlanId) ?? esim.plans[0]!;
}

export function getUsage(esim: Esim): EsimUsage {
  const plan = getCurrentPlan(esim);
  const isDaily = plan.dataMB === null;
  const limitMB = plan.dataMB ?? plan.terms.fullSpeedMBPerDay ?? 0;
  const usedMB = Math.min(isDaily ? esim.usedTodayMB : plan.usedMB, limitMB);
  return {
    isDaily,
    usedMB,
    limitMB,
    remainingMB: limitMB - usedMB,
    usedFraction: limitMB > 0 ? usedMB / limitMB : 0,
  };
}

/** "3.2 GB left" or "Unlimited". */
export function describeRemainingData(esim: Esim, t: TFunction, format: Formatter): string {
  const { isDaily, remainingMB } = getUsage(esim);
  if (isDaily) return t('common.unlimited');
  return t('esims.remaining', { amount: format.formatData(remainingMB) });
}

/** "5 GB · 30 days". */
export function describePlan(terms: PlanTerms, t: TFunction, format: Formatter): string {
  return `${format.formatAllowance(terms)} · ${t('common.days', { count: terms.validityDays })}`;
}

/** "2 GB a day at full speed, then 512 kbit/s", or null for a data package. */
export function describeDailyAllowance(
  { fullSpeedMBPerDay, throttledKbps }: PlanTerms,
  t: TFunction,
  format: Formatter,
): string | null {
  if (fullSpeedMBPerDay === null || throttledKbps === null) return null;
  return t('shop.plan.dailyAllowance', {
    data: format.formatData(fullSpeedMBPerDay),
    speed: format.formatSpeed(throttledKbps),
  });
}
