import type { TFunction } from 'i18next';

import { isDelivered, isRefundPending, type EsimGroup } from './esimState';
import { describePlan, getCurrentPlan, getUsage } from './esimSummary';
import { getDaysLeft } from './esimTimeline';
import type { Formatter } from './format';
import type { Esim } from '../types/models';

/** A figure and the words that follow it, such as "1.8 GB" and "used of 5 GB". */
export interface Measurement {
  value: string;
  caption: string;
}

/** "2 in use, 1 waiting". */
export function describeGroups(groups: Record<EsimGroup, Esim[]>, t: TFunction): string {
  const parts = (['inUse', 'waiting'] as const)
    .filter((group) => groups[group].length > 0)
    .map((group) => t(`esims.${group}Count`, { number: groups[group].length }));
  return parts.join(', ') || t('esims.subtitle');
}

/** The line below the title: it names what the title leaves out. */
export function describeEsim(esim: Esim, t: TFunction, format: Formatter): string {
  const { name, kind, countryCount } = esim.destination;
  const { terms } = getCurrentPlan(esim);
  const parts = [
    esim.label !== null && name[format.locale],
    kind === 'region' && t('common.countries', { count: countryCount }),
    terms.type === 'unlimited' && t('common.unlimited'),
  ];
  return parts.filter(Boolean).join(' · ') || describePlan(terms, t, format);
}

export function describeUsage(esim: Esim, t: TFunction, { formatData }: Formatter): Measurement {
  const { isDaily, usedMB, limitMB } = getUsage(esim);
  const limit = formatData(limitMB);
  if (!isDaily) return { value: formatData(usedMB), caption: t('esims.usage.ofTotal', { limit }) };
  if (esim.state === 'active') {
    return { value: formatData(usedMB), caption: t('esims.usage.ofToday', { limit }) };
  }
  if (esim.state === 'expired') {
    return { value: formatData(getCurrentPlan(esim).usedMB), caption: t('esims.usage.inTotal') };
  }
  return { value: limit, caption: t('esims.usage.perDay') };
}

export function describeDataLeft(esim: Esim, t: TFunction, format: Formatter): Measurement {
  const { isDaily, remainingMB } = getUsage(esim);
  const value = format.formatData(remainingMB);
  if (!isDaily) {
    const caption = t(esim.state === 'expired' ? 'esims.detail.unused' : 'esims.detail.left');
    return { value, caption };
  }
  if (esim.state === 'active') return { value, caption: t('esims.detail.leftAtFullSpeed') };
  return { value: t('common.unlimited'), caption: t('esims.detail.data') };
}

export function describeDaysLeft(esim: Esim, t: TFunction, format: Formatter): Measurement {
  const value = t('common.days', { count: getDaysLeft(esim) });
  if (esim.expiresAt === null) return { value, caption: t('esims.detail.fromFirstConnection') };
  const date = format.formatDate(esim.expiresAt);
  return {
    value,
    caption: t(esim.state === 'expired' ? 'esims.ended' : 'esims.detail.until', { date }),
  };
}

/** "24 days left", the full validity before the first connection, or the date of expiry. */
export function describeValidity(esim: Esim, t: TFunction, format: Formatter): string {
  const count = getDaysLeft(esim);
  if (esim.expiresAt === null) return t('common.days', { count });
  if (esim.state !== 'expired') return t('esims.daysLeft', { count });
  return t('esims.ended', { date: format.formatDate(esim.expiresAt) });
}

function findStatusHint(esim: Esim, t: TFunction): string | null {
  if (isRefundPending(esim)) return t('esims.status.refundPending');
  if (esim.isThrottled) return t('esims.status.throttled');
  if (esim.state === 'active' || esim.state === 'expired') return null;
  return t(`esims.status.${esim.state}`);
}

export function describeLastRefresh(esim: Esim, t: TFunction, format: Formatter): string {
  return t('esims.updated', { time: format.formatTimestamp(esim.lastSyncedAt) });
}

/** "Reduced speed until reset · Updated 09:12". */
export function describeStatus(esim: Esim, t: TFunction, format: Formatter): string {
  const lastRefresh = isDelivered(esim) && describeLastRefresh(esim, t, format);
  return [findStatusHint(esim, t), lastRefresh].filter(Boolean).join(' · ');
}
