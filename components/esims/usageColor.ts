import type { ColorName } from '../../constants/theme';
import type { Esim } from '../../types/models';
import { getUsage } from '../../utils/esimSummary';

const WARNING_FRACTION = 0.9;

export function getUsageColor(esim: Esim): ColorName {
  if (esim.state === 'expired') return 'outline';
  if (esim.state === 'depleted') return 'danger';
  return getUsage(esim).usedFraction >= WARNING_FRACTION ? 'warning-fill' : 'brand-fill';
}
