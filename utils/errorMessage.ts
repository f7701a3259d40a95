import type { TFunction } from 'i18next';

import { ApiError, getErrorCode } from '../services/api/ApiError';

function getRetryMessage(retryAfterSeconds: number, t: TFunction): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return minutes > 60
    ? t('common.retryInHours', { hours: Math.ceil(minutes / 60) })
    : t('common.retryInMinutes', { count: minutes });
}

/** The message of a failed request in the user's language. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ApiError && error.retryAfterSeconds !== null) {
    return getRetryMessage(error.retryAfterSeconds, t);
  }
  const messages: Partial<Record<string, string>> = t('errors', { returnObjects: true });
  return messages[getErrorCode(error)] ?? t('errors.unknown');
}
