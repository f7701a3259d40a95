import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shadows } from '../../constants/theme';
import { useUnreadCount } from '../../hooks/useNotifications';
import type { TabParamList } from '../../types/navigation';
import { Icon, Text, Touchable, type IconName } from '../ui';

type TabName = keyof TabParamList;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, IconName> = {
  Shop: 'globe-outline',
  Wallet: 'wallet-outline',
  Esims: 'cellular',
  Inbox: 'mail-outline',
  Profile: 'person-outline',
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common.unreadTab', { label, count: badgeCount }) : label}
      onPress={onPress}
      className={`items-center pb-2 pt-3 ${name === 'Esims' ? 'px-1' : 'flex-1'}`}
    >
      <View className="h-7 w-14 items-center justify-end">
        {name === 'Esims' ? (
          <View
            className="absolute bottom-0.5 h-14 w-14 items-center justify-center rounded-full bg-action"
            style={{ boxShadow: shadows.raised }}
          >
            <Icon name={TAB_ICONS[name]} size={24} color="inverse" />
          </View>
        ) : (
          <Icon name={TAB_ICONS[name]} size={24} color={color} />
        )}
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-8 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
            <Text variant="caption" weight="medium" color="inverse" allowFontScaling={false}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        className="mt-1"
      >
        {label}
      </Text>
      <View
        className={`mt-1 h-0.5 w-9 rounded-full ${isSelected ? 'bg-brand' : 'bg-transparent'}`}
      />
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-sheet bg-surface px-1"
      style={{ paddingBottom: insets.bottom, boxShadow: shadows.bar }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          badgeCount={route.name === 'Inbox' ? unreadCount : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}
