import { getErrorCode, type ApiErrorCode } from '../services/api/ApiError';
import type { Order } from '../types/models';

export type RefundOutcome =
  | 'refundedToWallet'
  | 'refundedToCard'
  | 'inProgress'
  | 'awaitingProvider'
  | 'needsReview'
  | 'notAllowed';

/** The 422 responses that settle the request, so that a retry would change nothing. */
const OUTCOMES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, RefundOutcome>> = {
  provider_unavailable: 'awaitingProvider',
  refund_needs_review: 'needsReview',
  refund_not_allowed: 'notAllowed',
};

export function getOrderOutcome(order: Order): RefundOutcome {
  if (order.status !== 'refunded') return 'inProgress';
  return order.method === 'wallet' ? 'refundedToWallet' : 'refundedToCard';
}

export function findErrorOutcome(error: unknown): RefundOutcome | undefined {
  return OUTCOMES_BY_ERROR_CODE[getErrorCode(error)];
}
