import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  muted: { backgroundClass: 'bg-surface-muted', color: 'content' },
  surface: { backgroundClass: 'bg-surface', color: 'content' },
  plain: { backgroundClass: 'bg-transparent', color: 'brand-fill' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Icon name={icon} size={21} color={disabled ? 'outline' : color} />
    </Touchable>
  );
}
