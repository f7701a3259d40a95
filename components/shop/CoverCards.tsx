import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LowestPrice } from './LowestPrice';
import { useFormat } from '../../hooks/useFormat';
import type { Destination } from '../../types/models';
import { DestinationCover } from '../destination/DestinationCover';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Text, Touchable } from '../ui';

interface CoverCardProps {
  destination: Destination;
  widthClass: string;
  onSelect(destination: Destination): void;
}

interface CoverCardsProps {
  destinations: Destination[];
  onSelect(destination: Destination): void;
}

function CoverCard({ destination, widthClass, onSelect }: CoverCardProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const isCountry = destination.kind === 'country';
  return (
    <Touchable onPress={() => onSelect(destination)} className={widthClass}>
      <DestinationCover
        destinationId={destination.id}
        style={{ aspectRatio: 1.05, borderRadius: 16 }}
      >
        {isCountry && (
          <View className="m-2.5">
            <DestinationFlag destinationId={destination.id} size={28} />
          </View>
        )}
      </DestinationCover>
      <Text weight="semibold" className="mt-2">
        {destination.name[locale]}
      </Text>
      {!isCountry && (
        <Text variant="detail" color="muted">
          {t('common.countries', { count: destination.countryCodes.length })}
        </Text>
      )}
      <LowestPrice destination={destination} />
    </Touchable>
  );
}

export const CoverCarousel = memo(function CoverCarousel({
  destinations,
  onSelect,
}: CoverCardsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="gap-3 px-gutter"
    >
      {destinations.map((destination) => (
        <CoverCard
          key={destination.id}
          destination={destination}
          widthClass="w-[154px]"
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
});

export function CoverGrid({ destinations, onSelect }: CoverCardsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-4">
      {destinations.map((destination) => (
        <CoverCard
          key={destination.id}
          destination={destination}
          widthClass="w-[48%]"
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
