import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DestinationList, type DestinationListItem } from './DestinationList';
import { NoSearchResults } from './NoSearchResults';
import { SearchField } from './SearchField';
import { ShopHighlights } from './ShopHighlights';
import { useDestinationCatalog } from '../../hooks/useDestinationCatalog';
import { useFormat } from '../../hooks/useFormat';
import type { Destination, Locale } from '../../types/models';
import { searchDestinations, type SearchResult } from '../../utils/destinationSearch';

interface DestinationBrowserProps {
  destinations: Destination[];
  banner: ReactNode;
  onRefresh(): Promise<unknown>;
}

function listSearchItems(
  { matches, coveringRegions }: SearchResult,
  locale: Locale,
  t: TFunction,
): DestinationListItem[] {
  const matchItems = matches.map((destination) => ({
    destination,
    subtitle:
      destination.kind === 'region'
        ? t('common.countries', { count: destination.countryCodes.length })
        : undefined,
  }));
  if (coveringRegions.length === 0) return matchItems;
  const regionItems = coveringRegions.map(({ region, country }) => ({
    destination: region,
    subtitle: t('shop.search.includes', { country: country.name[locale] }),
  }));
  return [...matchItems, t('shop.search.coveringRegions'), ...regionItems];
}

export function DestinationBrowser({
  destinations,
  banner,
  onRefresh,
}: DestinationBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigation = useNavigation();
  const catalog = useDestinationCatalog(destinations);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<Destination['kind']>('country');
  const openDestination = useCallback(
    ({ id }: Destination) => {
      Keyboard.dismiss();
      navigation.navigate('Destination', { destinationId: id });
    },
    [navigation],
  );

  const isSearching = query.trim() !== '';
  const listedCountries = kind === 'country' ? catalog.countries : [];
  const items = isSearching
    ? listSearchItems(searchDestinations(catalog.searchIndex, query), locale, t)
    : listedCountries.map((destination) => ({ destination }));

  return (
    <>
      <SearchField label={t('shop.search.label')} query={query} onChange={setQuery} />
      <DestinationList
        items={items}
        query={query}
        onSelect={openDestination}
        onRefresh={onRefresh}
        header={
          <View className="gap-3 pt-1.5">
            {banner}
            {!isSearching && (
              <ShopHighlights
                catalog={catalog}
                kind={kind}
                onKindChange={setKind}
                onSelect={openDestination}
              />
            )}
            {isSearching && items.length === 0 && <NoSearchResults onClear={() => setQuery('')} />}
          </View>
        }
      />
    </>
  );
}
