import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { shadows } from '../../constants/theme';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  isEmphasized?: boolean;
  className?: string;
  testID?: string;
}

export function Card({
  onPress,
  isEmphasized = false,
  className = '',
  ...props
}: CardProps): ReactElement {
  const borderClass = isEmphasized ? 'border-brand-fill' : 'border-divider';
  const viewProps = {
    ...props,
    className: `rounded-card border bg-surface p-4 ${borderClass} ${className}`,
    style: { boxShadow: shadows.card },
  };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}
