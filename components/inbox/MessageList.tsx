import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MessageRow } from './MessageRow';
import type { Inbox } from '../../hooks/useNotifications';
import { useOpenMessage } from '../../hooks/useOpenMessage';
import { DayHeading } from '../lists/DayHeading';
import { OfflineBanner, PagedList } from '../ui';

export function MessageList({ query }: { query: UseInfiniteQueryResult<Inbox> }): ReactElement {
  const openMessage = useOpenMessage();
  const notifications = query.data?.notifications ?? [];
  return (
    <PagedList
      query={query}
      items={notifications}
      header={<OfflineBanner query={query} />}
      renderItem={(notification, index) => (
        <>
          <DayHeading items={notifications} index={index} className="pb-2 pt-3" />
          <MessageRow notification={notification} onPress={() => openMessage(notification)} />
        </>
      )}
    />
  );
}
