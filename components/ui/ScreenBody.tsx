import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: (() => Promise<unknown>) | undefined;
  /** False for a child that scrolls itself and sets its own gutter, such as a virtualized list. */
  isScrollable?: boolean;
}

export function ScreenBody({
  children,
  onRefresh,
  isScrollable = true,
}: ScreenBodyProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollProps = useFocusedInputScroll();
  if (!isScrollable) return <View className="flex-1">{children}</View>;
  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={16}
      className="flex-1"
      contentContainerClassName="grow gap-3 px-gutter pb-10 pt-1"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={onRefresh && <RefreshControl tintColor={colors.brand} {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}
