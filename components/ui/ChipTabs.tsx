import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** Spreads the chips over the row, with less padding on a narrow screen. */
  isFullWidth?: boolean;
}

/** A row of pill filters, of which at most one is selected. */
export function ChipTabs<Value extends string | number>({
  options,
  value,
  onChange,
  isFullWidth = false,
}: ChipTabsProps<Value>): ReactElement {
  const widthClass = isFullWidth ? 'grow items-center px-3' : 'px-5';
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorClass = isSelected ? 'border-content bg-content' : 'border-divider bg-surface';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 justify-center rounded-full border ${widthClass} ${colorClass}`}
          >
            <Text weight="medium" color={isSelected ? 'inverse' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
