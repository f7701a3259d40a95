import type { TFunction } from 'i18next';

import { ApiError, getErrorCode } from '../services/api/ApiError';
import { PaymentError } from '../services/payments/PaymentError';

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

/** The message of a failed Pay tap, or null if the user cancelled it. */
export function getPaymentErrorMessage(error: Error, t: TFunction): string | null {
  if (!(error instanceof PaymentError)) return getErrorMessage(error, t);
  return error.code === 'cancelled' ? null : t(`checkout.errors.${error.code}`);
}
