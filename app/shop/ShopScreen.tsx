import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationBrowser } from '../../components/shop/DestinationBrowser';
import { HelpSheet } from '../../components/shop/HelpSheet';
import { NoPlansOnSale } from '../../components/shop/NoPlansOnSale';
import { IconButton, OfflineBanner, QueryState, TabScreen } from '../../components/ui';
import { useDestinations } from '../../hooks/useCatalog';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDestinations();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const count = query.data?.length ?? 0;

  return (
    <>
      <TabScreen
        title={t('shop.title')}
        subtitle={count > 0 ? t('shop.subtitle', { count }) : t('shop.tagline')}
        action={
          <IconButton
            icon="help-circle-outline"
            label={t('shop.help.title')}
            onPress={() => setIsHelpOpen(true)}
          />
        }
        isScrollable={count === 0}
      >
        <QueryState query={query} skeletonHeights={[54, 44, 190, 64, 64, 64]}>
          {(destinations) =>
            count === 0 ? (
              <NoPlansOnSale onRetry={query.refetch} />
            ) : (
              <DestinationBrowser
                destinations={destinations}
                banner={<OfflineBanner query={query} />}
                onRefresh={query.refetch}
              />
            )
          }
        </QueryState>
      </TabScreen>
      <HelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
