import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MessageRow } from './MessageRow';
import { useFormat } from '../../hooks/useFormat';
import type { Inbox } from '../../hooks/useNotifications';
import { useOpenMessage } from '../../hooks/useOpenMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Button, OfflineBanner, Text } from '../ui';

export function MessageList({ query }: { query: UseInfiniteQueryResult<Inbox> }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const openMessage = useOpenMessage();
  const refreshProps = usePullToRefresh(query.refetch);
  const notifications = query.data?.notifications ?? [];

  function loadOlderMessages(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      {...refreshProps}
      data={notifications}
      contentContainerClassName="px-gutter pb-10 pt-1"
      ListHeaderComponent={<OfflineBanner query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="link"
            label={t('inbox.loadOlder')}
            isLoading={query.isFetchingNextPage}
            onPress={loadOlderMessages}
          />
        ) : null
      }
      // After a failure only the button retries, or each render would send a request.
      onEndReached={query.isError ? undefined : loadOlderMessages}
      renderItem={({ item, index }) => {
        const day = formatDay(item.createdAt);
        const previousItem = notifications[index - 1];
        const isFirstOfDay = !previousItem || formatDay(previousItem.createdAt) !== day;
        return (
          <View>
            {isFirstOfDay && (
              <Text variant="subheading" role="heading" className="pb-2 pt-3">
                {day}
              </Text>
            )}
            <MessageRow notification={item} onPress={() => openMessage(item)} />
          </View>
        );
      }}
    />
  );
}
