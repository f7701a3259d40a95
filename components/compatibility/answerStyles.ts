import type { IconName, Tone } from '../ui';

/** How each value of `esimCapable` and `unlocked` is shown. */
export const ANSWER_STYLES = {
  yes: { icon: 'checkmark', tone: 'success' },
  no: { icon: 'close', tone: 'danger' },
  unknown: { icon: 'help', tone: 'warning' },
  unsure: { icon: 'help', tone: 'warning' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;
