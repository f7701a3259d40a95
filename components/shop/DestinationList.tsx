import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { DestinationRow } from './DestinationRow';
import { GUTTER } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Destination } from '../../types/models';
import { Text } from '../ui';

/** A destination, or the heading of the destinations below it. */
export type DestinationListItem =
  string | { destination: Destination; subtitle?: string | undefined };

interface DestinationListProps {
  items: DestinationListItem[];
  /** The list returns to its top when this changes. */
  query: string;
  header?: ReactElement;
  onSelect(destination: Destination): void;
  onRefresh(): Promise<unknown>;
}

export function DestinationList({
  items,
  query,
  header,
  onSelect,
  onRefresh,
}: DestinationListProps): ReactElement {
  const listRef = useRef<FlashListRef<DestinationListItem>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  // A link or a notification can start the app with this screen hidden beneath another one.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={hasBeenFocused ? items : []}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.destination.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="subheading" role="heading" className="pb-1 pt-5">
            {item}
          </Text>
        ) : (
          <DestinationRow {...item} onSelect={onSelect} />
        )
      }
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 40 }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshProps}
    />
  );
}
