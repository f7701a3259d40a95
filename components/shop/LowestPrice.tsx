import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { Destination } from '../../types/models';
import { Text } from '../ui';

export function LowestPrice({ destination }: { destination: Destination }): ReactElement {
  const { formatMoney } = useFormat();
  return (
    <Text variant="detail" color="muted">
      <Trans
        i18nKey="shop.fromPrice"
        values={{ price: formatMoney(destination.minPriceMinor, destination.currency) }}
        components={{ price: <Text variant="detail" weight="semibold" /> }}
      />
    </Text>
  );
}
