import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconIllustration } from '../ui';

export function NoSearchResults({ onClear }: { onClear(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="search-outline" />}
      title={t('shop.search.emptyTitle')}
      message={t('shop.search.emptyMessage')}
    >
      <Button label={t('shop.search.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
