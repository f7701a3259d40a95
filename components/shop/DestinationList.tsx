import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { DestinationRow } from './DestinationRow';
import { GUTTER } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Destination } from '../../types/models';
import { Text } from '../ui';

/** The default, 21, would render every country. */
const RENDERED_VIEWPORT_COUNT = 7;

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
  const listRef = useRef<FlatList<DestinationListItem>>(null);
  const refreshProps = usePullToRefresh(onRefresh);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.destination.id)}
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
      windowSize={RENDERED_VIEWPORT_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshProps}
    />
  );
}
