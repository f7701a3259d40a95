import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, IconIllustration } from '../ui';
import { ScreenBody } from '../ui/ScreenBody';

interface FailureViewProps {
  kind: 'start' | 'render';
  isRetrying?: boolean;
  onRetry(): void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Fills the screen. It needs neither the runtime nor a navigator, since either may have failed. */
export function FailureView({
  kind,
  isRetrying = false,
  onRetry,
  children,
}: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScreenBody>
        <EmptyState
          illustration={<IconIllustration icon="alert-circle-outline" tone="warning" />}
          title={t(`common.appFailure.${kind}.title`)}
          message={t(`common.appFailure.${kind}.message`)}
        >
          <Button label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
          {children}
        </EmptyState>
      </ScreenBody>
    </View>
  );
}
