import type { CompatibilityResult } from '../store/compatibility';

export function evaluateCompatibility(
  esimCapable: CompatibilityResult['esimCapable'],
  unlocked: CompatibilityResult['unlocked'],
): CompatibilityResult['result'] {
  if (esimCapable === 'no' || unlocked === 'no') return 'not_compatible';
  return esimCapable === 'yes' && unlocked === 'yes' ? 'compatible' : 'unknown';
}
