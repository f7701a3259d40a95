import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '../../constants/theme';

const WEIGHT_CLASSES = {
  regular: 'font-onest',
  medium: 'font-onest-medium',
  semibold: 'font-onest-semibold',
};

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'semibold', color: 'action' },
  title: { sizeClass: 'text-title', weight: 'semibold', color: 'action' },
  headline: { sizeClass: 'text-headline', weight: 'semibold', color: 'action' },
  heading: { sizeClass: 'text-heading', weight: 'semibold', color: 'action' },
  subheading: { sizeClass: 'text-subheading', weight: 'semibold', color: 'content' },
  body: { sizeClass: 'text-body', weight: 'regular', color: 'content' },
  detail: { sizeClass: 'text-detail', weight: 'regular', color: 'content' },
  caption: { sizeClass: 'text-caption', weight: 'regular', color: 'muted' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
}

/** `variant`, `weight` and `color` set the type; `className` is for layout only. */
export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = VARIANTS[variant].color,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
