import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Plan } from '../../types/models';
import { describeDailyAllowance } from '../../utils/esimSummary';
import { Badge, Card, Icon, Text, type IconName } from '../ui';

interface PlanFactProps {
  icon: IconName;
  text: string;
  children?: ReactNode;
}

function PlanFact({ icon, text, children }: PlanFactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color="muted" />
      <Text variant="detail" color="muted" className="shrink">
        {text}
      </Text>
      {children}
    </View>
  );
}

export function PlanCard({ plan, onPress }: { plan: Plan; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatAllowance, formatMoney } = format;
  const isNarrow = useIsNarrowScreen();
  const { currency, pricePerGBMinor } = plan;
  const dailyAllowance = describeDailyAllowance(plan, t, format);
  const unitPrice =
    pricePerGBMinor === null
      ? t('shop.plan.pricePerDay', {
          price: formatMoney(Math.round(plan.priceMinor / plan.validityDays), currency),
        })
      : t('shop.plan.pricePerGB', { price: formatMoney(pricePerGBMinor, currency) });

  return (
    <Card
      onPress={onPress}
      isEmphasized={plan.isBestValue}
      testID={`plan-${plan.id}`}
      className="gap-1.5"
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text variant="heading">{formatAllowance(plan)}</Text>
          {plan.isBestValue && <Badge tone="highlight" label={t('shop.plan.bestValue')} />}
        </View>
        <Text variant="heading">{formatMoney(plan.priceMinor, currency)}</Text>
      </View>
      <View className="flex-row items-start gap-2">
        <View
          className={`flex-1 gap-x-3 gap-y-1.5 ${isNarrow ? 'flex-col' : 'flex-row flex-wrap'}`}
        >
          <PlanFact icon="calendar-outline" text={t('common.days', { count: plan.validityDays })} />
          <PlanFact
            icon={plan.allowsHotspot ? 'wifi-outline' : 'ban-outline'}
            text={t(plan.allowsHotspot ? 'shop.plan.hotspot' : 'shop.plan.noHotspot')}
          />
        </View>
        <Text variant="detail" color="muted">
          {unitPrice}
        </Text>
      </View>
      {dailyAllowance !== null && <PlanFact icon="speedometer-outline" text={dailyAllowance} />}
      <PlanFact icon="cellular-outline" text={plan.networks.join(', ')}>
        {plan.has5G && <Badge tone="success" label="5G" />}
      </PlanFact>
    </Card>
  );
}
