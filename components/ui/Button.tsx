import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors } from '../../constants/theme';

const VARIANTS = {
  primary: { backgroundClass: 'bg-action', color: 'inverse' },
  secondary: { backgroundClass: 'bg-surface-muted', color: 'action' },
  highlight: { backgroundClass: 'bg-highlight', color: 'action' },
  danger: { backgroundClass: 'bg-danger', color: 'inverse' },
  link: { backgroundClass: 'bg-transparent', color: 'brand' },
} as const;

const DISABLED_VARIANT = { backgroundClass: 'bg-divider', color: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  disabled = false,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const { color } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  const { backgroundClass } = disabled && variant !== 'link' ? DISABLED_VARIANT : VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-4' : 'min-h-[54px] px-6';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${sizeClass} ${backgroundClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'subheading'}
        weight={isCompact ? 'medium' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
