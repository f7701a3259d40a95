import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useFormat } from '../../hooks/useFormat';
import type { Plan } from '../../types/models';
import { describePlan } from '../../utils/esimSummary';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Badge, ListRow, Text } from '../ui';

interface QuotedPlanRowProps {
  plan: Plan;
  /** The country or region that the plan is quoted for. */
  coveredId: string;
  isBought: boolean;
  onPress(): void;
}

export function QuotedPlanRow({
  plan,
  coveredId,
  isBought,
  onPress,
}: QuotedPlanRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getName = useDestinationNames();
  const { destinationId } = plan;
  const destination = getName(destinationId);

  return (
    <ListRow
      title={
        coveredId === destinationId
          ? destination
          : t('trips.quotes.planFor', { country: getName(coveredId), destination })
      }
      subtitle={describePlan(plan, t, format)}
      leading={<DestinationFlag destinationId={coveredId} size={36} />}
      trailing={
        isBought ? (
          <Badge tone="success" label={t('trips.quotes.bought')} />
        ) : (
          <Text weight="semibold">{format.formatMoney(plan.priceMinor, plan.currency)}</Text>
        )
      }
      hasDivider={false}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
