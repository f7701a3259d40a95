import type { ColorName } from '../../constants/theme';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'highlight';

/** Pairs with a contrast ratio of at least 4.5. */
export const TONES: Record<Tone, { backgroundClass: string; color: ColorName }> = {
  neutral: { backgroundClass: 'bg-surface-muted', color: 'content' },
  brand: { backgroundClass: 'bg-brand-tint', color: 'brand' },
  success: { backgroundClass: 'bg-success-tint', color: 'success' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger-strong' },
  highlight: { backgroundClass: 'bg-highlight', color: 'action' },
};
