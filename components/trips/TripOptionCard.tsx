import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useEsims } from '../../hooks/useEsims';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import type { Plan } from '../../types/models';
import { describePlan } from '../../utils/esimSummary';
import { findPurchases, listCountryCodes, type TripOption } from '../../utils/trip';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Badge, Card, DashedRule, ListRow, Text } from '../ui';

interface QuotedPlanRowProps {
  plan: Plan;
  /** The country or region that the plan is quoted for. */
  coveredId: string;
  /** The eSIM that holds the plan, once it is bought. */
  esimId: string | null;
}

function QuotedPlanRow({ plan, coveredId, esimId }: QuotedPlanRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const getName = useDestinationNames();
  const { destinationId } = plan;
  const destination = getName(destinationId);

  function openPlan(): void {
    if (esimId) navigation.navigate('EsimDetail', { esimId });
    else navigation.navigate('Checkout', { destinationId, planId: plan.id });
  }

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
        esimId ? (
          <Badge tone="success" label={t('trips.quotes.bought')} />
        ) : (
          <Text weight="semibold">{format.formatMoney(plan.priceMinor, plan.currency)}</Text>
        )
      }
      hasDivider={false}
      onPress={openPlan}
    />
  );
}

export function TripOptionCard({
  option,
  currency,
}: {
  option: TripOption;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { segments, plannedAt } = useAppSelector((state) => state.trip);
  const { data: esims = [] } = useEsims();
  const { kind, quote, savingMinor } = option;
  const esimIds = findPurchases(quote.plans, esims, plannedAt);
  const countryCodes = kind === 'perCountry' ? listCountryCodes(segments) : [];

  return (
    <Card isEmphasized={savingMinor > 0} testID={`trip-option-${kind}`} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="subheading" role="heading">
          {t(`trips.quotes.${kind}.title`)}
        </Text>
        {savingMinor > 0 && (
          <Badge
            tone="highlight"
            label={t('trips.quotes.cheaper', { amount: formatMoney(savingMinor, currency) })}
          />
        )}
      </View>
      <Text variant="detail" color="muted">
        {t(`trips.quotes.${kind}.description`)}
      </Text>
      <View>
        {quote.plans.map((plan, index) => (
          <QuotedPlanRow
            key={index}
            plan={plan}
            coveredId={countryCodes[index] ?? plan.destinationId}
            esimId={esimIds[index] ?? null}
          />
        ))}
      </View>
      <DashedRule />
      <View className="flex-row items-center justify-between pt-2">
        <Text color="muted">{t('trips.quotes.total')}</Text>
        <Text variant="heading">{formatMoney(quote.totalMinor, currency)}</Text>
      </View>
    </Card>
  );
}
