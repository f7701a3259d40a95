import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverCarousel, CoverGrid } from './CoverCards';
import type { Destination } from '../../types/models';
import type { DestinationCatalog } from '../../utils/destinationCatalog';
import { TripPlannerCard } from '../trips/TripPlannerCard';
import { ChipTabs, Text } from '../ui';

const KINDS = ['country', 'region'] as const;

interface ShopHighlightsProps {
  catalog: DestinationCatalog;
  kind: Destination['kind'];
  onKindChange(kind: Destination['kind']): void;
  onSelect(destination: Destination): void;
}

function Heading({ text }: { text: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" className="pt-1">
      {text}
    </Text>
  );
}

/** What the Shop shows above its rows while nothing is searched. */
export function ShopHighlights({
  catalog,
  kind,
  onKindChange,
  onSelect,
}: ShopHighlightsProps): ReactElement {
  const { t } = useTranslation();
  const options = KINDS.map((value) => ({ value, label: t(`shop.kinds.${value}`) }));
  return (
    <View className="gap-3">
      {catalog.regions.length > 0 && (
        <ChipTabs options={options} value={kind} onChange={onKindChange} />
      )}
      {kind === 'country' ? (
        <>
          {catalog.popular.length > 0 && (
            <>
              <Heading text={t('shop.popular')} />
              <CoverCarousel destinations={catalog.popular} onSelect={onSelect} />
            </>
          )}
          <TripPlannerCard />
          <Heading text={t('shop.allCountries')} />
        </>
      ) : (
        <>
          <Heading text={t('shop.allRegions')} />
          <CoverGrid destinations={catalog.regions} onSelect={onSelect} />
          <TripPlannerCard />
        </>
      )}
    </View>
  );
}
