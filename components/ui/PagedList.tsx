import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { GUTTER } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  header: ReactElement;
  empty?: ReactElement;
}

/** A virtualized list that loads the query's next page near its end, with pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const loadNextPage = () => void query.fetchNextPage();

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (query.isFetchingNextPage) return <Skeleton heights={[56]} />;
    return <Button variant="link" label={t('common.showMore')} onPress={loadNextPage} />;
  }

  return (
    <FlatList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 40 }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={renderFooter()}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && loadNextPage()
      }
    />
  );
}
