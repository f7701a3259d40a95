import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconIllustration } from '../ui';

export function NoPlansOnSale({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="globe-outline" />}
      title={t('shop.empty.title')}
      message={t('shop.empty.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
