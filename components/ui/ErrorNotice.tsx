import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getErrorCode } from '../../services/api/ApiError';

/** Shows a failed write in the user's language, and nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const text = t([`errors.${getErrorCode(error)}`, 'errors.unknown']);
  return <Notice tone="danger" icon="alert-circle-outline" text={text} />;
}
