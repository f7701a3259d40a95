import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureView } from './FailureView';
import { useQueryReset } from '../../hooks/useQueryReset';
import { Button } from '../ui';

interface ErrorBoundaryProps {
  /** Adds a Back button. */
  onBack?: (() => void) | undefined;
  children: ReactNode;
}

interface RenderFailureProps extends Pick<ErrorBoundaryProps, 'onBack'> {
  onReset(): void;
}

function RenderFailure({ onBack, onReset }: RenderFailureProps): ReactElement {
  const { t } = useTranslation();
  const queryReset = useQueryReset();
  return (
    <FailureView
      kind="render"
      isRetrying={queryReset.isPending}
      onRetry={() => queryReset.mutate(undefined, { onSettled: onReset })}
    >
      {onBack && <Button variant="secondary" label={t('common.back')} onPress={onBack} />}
    </FailureView>
  );
}

/** Without a boundary, a render error closes a release build. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return <RenderFailure onBack={onBack} onReset={() => this.setState({ hasError: false })} />;
  }
}
