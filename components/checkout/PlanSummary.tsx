import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { Price } from '../../services/payments/paymentTokens';
import type { DestinationSummary, PlanTerms } from '../../types/models';
import { describeDailyAllowance } from '../../utils/esimSummary';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Card, DashedRule, Text } from '../ui';

interface PlanSummaryProps {
  destination: Pick<DestinationSummary, 'id' | 'name'>;
  plan: PlanTerms;
  price: Price;
  priceLabel: string;
}

export function PlanSummary({
  destination,
  plan,
  price,
  priceLabel,
}: PlanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const networks =
    plan.networks.length > 3
      ? t('checkout.networkCount', { count: plan.networks.length })
      : plan.networks.join(', ');
  const details = [t('common.days', { count: plan.validityDays }), networks].filter(Boolean);
  const dailyAllowance = describeDailyAllowance(plan, t, format);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <DestinationFlag destinationId={destination.id} size={42} />
        <View className="flex-1">
          <Text variant="subheading">
            {destination.name[format.locale]} · {format.formatAllowance(plan)}
          </Text>
          <Text variant="detail" color="muted">
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      {dailyAllowance !== null && (
        <Text variant="detail" color="muted">
          {dailyAllowance}
        </Text>
      )}
      <DashedRule />
      <View className="flex-row items-center gap-3">
        <Text color="muted" className="flex-1">
          {priceLabel}
        </Text>
        <Text variant="heading">{format.formatMoney(price.amountMinor, price.currency)}</Text>
      </View>
    </Card>
  );
}
