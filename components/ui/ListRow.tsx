import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | undefined;
  /** Usually an `IconCircle` or a flag. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button. */
  onPress?: (() => void) | undefined;
  hasChevron?: boolean;
  hasDivider?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = true,
  hasDivider = true,
  testID,
}: ListRowProps): ReactElement {
  const dividerClass = hasDivider ? 'border-b border-surface-muted' : '';
  const className = `min-h-12 flex-row items-center gap-3 py-3 ${dividerClass}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View className={className} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} className={className} testID={testID}>
      {content}
      {hasChevron && <Icon name="chevron-forward" size={18} color="outline" />}
    </Touchable>
  );
}
