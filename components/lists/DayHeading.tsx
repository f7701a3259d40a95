import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui';

interface DayHeadingProps {
  items: readonly { createdAt: string }[];
  index: number;
  className: string;
}

/** Names the day above its first item in a list that is sorted by `createdAt`. */
export function DayHeading({ items, index, className }: DayHeadingProps): ReactElement | null {
  const { formatDay } = useFormat();
  const item = items[index];
  const previousItem = items[index - 1];
  if (!item || (previousItem && dayjs(item.createdAt).isSame(previousItem.createdAt, 'day'))) {
    return null;
  }
  return (
    <Text variant="subheading" role="heading" className={className}>
      {formatDay(item.createdAt)}
    </Text>
  );
}
