import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getGradient } from '../destination/artwork';
import { DestinationCover } from '../destination/DestinationCover';
import { IconButton, Text } from '../ui';

/** Heights below the top safe area. */
const MAX_COVER_HEIGHT = 220;
const HEADER_HEIGHT = 60;
const SHEET_OVERLAP = 24;

/** Leaves room for the plans on a short screen. */
const MAX_COVER_FRACTION = 0.26;

interface CoverScreenProps {
  destinationId: string;
  title: string;
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

/** A cover under a white sheet. When the sheet reaches the back button, the header turns opaque. */
export function CoverScreen({
  destinationId,
  title,
  onRefresh,
  children,
}: CoverScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [overscrollColor] = getGradient(destinationId);
  const coverHeight = Math.min(MAX_COVER_HEIGHT, useWindowDimensions().height * MAX_COVER_FRACTION);
  const collapseOffset = coverHeight - SHEET_OVERLAP - HEADER_HEIGHT;

  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style={isCollapsed ? 'dark' : 'light'} />}
      <View
        className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-gutter"
        style={[
          { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top },
          isCollapsed && { backgroundColor: colors.surface, boxShadow: shadows.card },
        ]}
      >
        <IconButton
          icon="arrow-back"
          variant={isCollapsed ? 'muted' : 'surface'}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {isCollapsed && (
          <Text variant="subheading" numberOfLines={1} className="mr-[52px] flex-1 text-center">
            {title}
          </Text>
        )}
      </View>
      <View
        className="absolute inset-x-0 top-0 h-1/2"
        style={{ backgroundColor: overscrollColor }}
      />
      <ScrollView
        testID="cover-scroll-view"
        className="flex-1"
        contentContainerClassName="grow"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        refreshControl={
          <RefreshControl
            tintColor={colors.inverse}
            progressViewOffset={insets.top}
            {...refreshProps}
          />
        }
      >
        <DestinationCover
          destinationId={destinationId}
          outlinePlacement="right"
          style={{ height: insets.top + coverHeight }}
        />
        <View
          className="grow gap-3 rounded-t-sheet bg-surface px-gutter pt-5"
          style={{ marginTop: -SHEET_OVERLAP, paddingBottom: insets.bottom + 24 }}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
