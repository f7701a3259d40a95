import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuotedPlanRow } from './QuotedPlanRow';
import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import type { Plan } from '../../types/models';
import { listCountryCodes, type TripOption } from '../../utils/trip';
import { Badge, Button, Card, DashedRule, Text } from '../ui';

interface TripOptionCardProps {
  option: TripOption;
  currency: string;
  isRecommended: boolean;
}

export function TripOptionCard({
  option,
  currency,
  isRecommended,
}: TripOptionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const getName = useDestinationNames();
  const segments = useAppSelector((state) => state.trip.segments);
  const { kind, quote, esimIds, remainingMinor, savingMinor } = option;
  const countryCodes = kind === 'perCountry' ? listCountryCodes(segments) : [];
  const nextPlan = quote.plans.find((_, index) => esimIds[index] === null);
  const isPartlyBought = remainingMinor > 0 && remainingMinor < quote.totalMinor;

  function openPlan({ id, destinationId }: Plan, esimId: string | null): void {
    if (esimId) navigation.navigate('EsimDetail', { esimId });
    else navigation.navigate('Checkout', { destinationId, planId: id });
  }

  return (
    <Card isEmphasized={isRecommended} testID={`trip-option-${kind}`} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="subheading" role="heading">
          {t(`trips.quotes.${kind}.title`)}
        </Text>
        {nextPlan && savingMinor > 0 && (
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
            isBought={esimIds[index] !== null}
            onPress={() => openPlan(plan, esimIds[index] ?? null)}
          />
        ))}
      </View>
      <DashedRule />
      <View className="flex-row items-center justify-between pt-2">
        <Text color="muted">{t('trips.quotes.total')}</Text>
        <Text variant={isPartlyBought ? 'body' : 'heading'}>
          {formatMoney(quote.totalMinor, currency)}
        </Text>
      </View>
      {isPartlyBought && (
        <View className="flex-row items-center justify-between">
          <Text color="muted">{t('trips.quotes.remaining')}</Text>
          <Text variant="heading">{formatMoney(remainingMinor, currency)}</Text>
        </View>
      )}
      {nextPlan && (
        <Button
          isCompact
          variant={isRecommended ? 'primary' : 'secondary'}
          className="mt-2"
          label={t('trips.quotes.buy', { destination: getName(nextPlan.destinationId) })}
          onPress={() => openPlan(nextPlan, null)}
        />
      )}
    </Card>
  );
}
