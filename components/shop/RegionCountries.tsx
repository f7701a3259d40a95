import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useFormat } from '../../hooks/useFormat';
import { sortByName } from '../../utils/destinationCatalog';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Button, Text } from '../ui';

/** One scrolling line of countries, which expands to show all of them at once. */
export function RegionCountries({ countryCodes }: { countryCodes: string[] }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const getName = useDestinationNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const chips = sortByName(countryCodes, getName, locale).map((code) => (
    <View
      key={code}
      className="max-w-full flex-row items-center gap-2 rounded-full bg-surface-muted py-1.5 pl-1.5 pr-3"
    >
      <DestinationFlag destinationId={code} size={22} />
      <Text variant="detail" className="shrink">
        {getName(code)}
      </Text>
    </View>
  ));

  return (
    <View className="-mt-2 pb-1">
      <View className="flex-row items-center">
        <Text variant="subheading" role="heading" className="flex-1">
          {t('common.countries', { count: countryCodes.length })}
        </Text>
        <Button
          variant="link"
          className="-mr-4"
          label={t(
            isExpanded
              ? 'shop.destination.showFewerCountries'
              : 'shop.destination.showAllCountries',
          )}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded ? (
        <View className="flex-row flex-wrap gap-2">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          className="-mx-gutter"
          contentContainerClassName="gap-2 px-gutter"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
