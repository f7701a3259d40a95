import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FailureView } from './FailureView';
import { createI18n } from '../../locales';
import { getDeviceLocale } from '../../store/preferences';

/** In the phone's language, because the chosen one is in the storage that could not be read. */
export function StartFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const [i18n] = useState(() => createI18n(getDeviceLocale()));
  return (
    <I18nextProvider i18n={i18n}>
      <FailureView kind="start" onRetry={onRetry} />
    </I18nextProvider>
  );
}
