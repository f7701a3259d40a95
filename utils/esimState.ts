import type { Esim } from '../types/models';

export type EsimGroup = 'inUse' | 'waiting' | 'past';

const GROUPS_BY_STATE: Record<Esim['state'], EsimGroup> = {
  active: 'inUse',
  depleted: 'inUse',
  provisioning: 'waiting',
  ready: 'waiting',
  installed: 'waiting',
  expired: 'past',
  failed: 'past',
};

/** Each group keeps the order of `esims`, except that used-up eSIMs follow those with data. */
export function groupEsims(esims: readonly Esim[]): Record<EsimGroup, Esim[]> {
  const groups: Record<EsimGroup, Esim[]> = { inUse: [], waiting: [], past: [] };
  for (const esim of esims) groups[GROUPS_BY_STATE[esim.state]].push(esim);
  groups.inUse.sort((a, b) => Number(a.state === 'depleted') - Number(b.state === 'depleted'));
  return groups;
}

/** False while the eSIM is provisioning, and once it is cancelled. */
export function isDelivered(esim: Esim): boolean {
  return esim.state !== 'provisioning' && esim.state !== 'failed';
}

/** A ready eSIM loses `canShare` only while the provider cancels it for a refund. */
export function isRefundPending(esim: Esim): boolean {
  return esim.state === 'ready' && !esim.canShare;
}
