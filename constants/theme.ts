/** Design tokens. `tailwind.config.ts` exposes each one as a NativeWind class. */
export const colors = {
  brand: '#274b46',
  'brand-fill': '#376a63',
  'brand-light': '#4e8f7d',
  'brand-tint': '#f1f7f5',
  action: '#191313',
  highlight: '#fdd744',
  content: '#1f2937',
  muted: '#666d7a',
  inverse: '#ffffff',
  surface: '#ffffff',
  'surface-muted': '#f3f4f6',
  track: '#e3e8e8',
  divider: '#e5e7eb',
  outline: '#8b919c',
  warning: '#7a4b00',
  'warning-fill': '#d97706',
  'warning-tint': '#fef6d3',
  danger: '#dc2626',
  'danger-strong': '#b91c1c',
  'danger-tint': '#fef2f2',
  success: '#047857',
  'success-tint': '#dff5e8',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;

export const shadows = {
  card: '0px 1px 4px rgba(25, 19, 19, 0.06)',
  raised: '0px 3px 8px rgba(25, 19, 19, 0.25)',
  bar: '0px -2px 8px rgba(25, 19, 19, 0.08)',
} as const;

export const GUTTER = 24;
