import type { TFunction } from 'i18next';

import { getErrorCode } from '../services/api/ApiError';

/** The message of a failed request in the user's language. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const messages: Partial<Record<string, string>> = t('errors', { returnObjects: true });
  return messages[getErrorCode(error)] ?? t('errors.unknown');
}
