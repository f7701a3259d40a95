import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionCardProps {
  title: string;
  subtitle?: string | undefined;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
  role?: keyof typeof INDICATOR_ICONS;
  disabled?: boolean;
}

/** A radio button or a checkbox in the form of a card. */
export function OptionCard({
  title,
  subtitle,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  disabled = false,
}: OptionCardProps): ReactElement {
  const colorClass = isSelected ? 'border-brand-fill bg-brand-tint' : 'border-divider bg-surface';
  const indicator = INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected'];
  const unselectedColor = disabled ? 'divider' : 'outline';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border px-4 py-2.5 ${colorClass}`}
    >
      {icon && <Icon name={icon} size={22} color={disabled ? 'outline' : 'content'} />}
      <View className="flex-1">
        <Text weight="medium" color={disabled ? 'muted' : 'content'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <Icon name={indicator} size={24} color={isSelected ? 'brand-fill' : unselectedColor} />
    </Touchable>
  );
}
