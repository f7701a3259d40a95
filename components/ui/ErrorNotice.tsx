import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getErrorMessage } from '../../utils/errorMessage';

/** Shows a failed write in the user's language, and nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="danger" icon="alert-circle-outline" text={getErrorMessage(error, t)} />;
}
