import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinationCatalog } from '../../hooks/useDestinationCatalog';
import type { Destination } from '../../types/models';
import { searchDestinations } from '../../utils/destinationSearch';
import { DestinationList } from '../shop/DestinationList';
import { NoSearchResults } from '../shop/NoSearchResults';
import { SearchField } from '../shop/SearchField';

interface CountryPickerProps {
  destinations: Destination[];
  onSelect(country: Destination): void;
  onRefresh(): Promise<unknown>;
}

export function CountryPicker({ destinations, ...listProps }: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useDestinationCatalog(destinations);
  const [query, setQuery] = useState('');
  const countries =
    query.trim() === ''
      ? catalog.countries
      : searchDestinations(catalog.searchIndex, query).matches.filter(
          ({ kind }) => kind === 'country',
        );

  return (
    <>
      <SearchField label={t('trips.picker.search')} query={query} onChange={setQuery} />
      <DestinationList
        items={countries.map((destination) => ({ destination }))}
        query={query}
        header={
          countries.length === 0 ? <NoSearchResults onClear={() => setQuery('')} /> : undefined
        }
        {...listProps}
      />
    </>
  );
}
