import { memo, type ReactElement } from 'react';

import { LowestPrice } from './LowestPrice';
import { useFormat } from '../../hooks/useFormat';
import type { Destination } from '../../types/models';
import { DestinationFlag } from '../destination/DestinationFlag';
import { ListRow } from '../ui';

interface DestinationRowProps {
  destination: Destination;
  subtitle?: string | undefined;
  onSelect(destination: Destination): void;
}

/** Memoized, so that a keystroke renders only the rows that change. */
export const DestinationRow = memo(function DestinationRow({
  destination,
  subtitle,
  onSelect,
}: DestinationRowProps): ReactElement {
  const { locale } = useFormat();
  return (
    <ListRow
      title={destination.name[locale]}
      subtitle={subtitle}
      leading={<DestinationFlag destinationId={destination.id} size={40} />}
      trailing={<LowestPrice destination={destination} />}
      onPress={() => onSelect(destination)}
    />
  );
});
