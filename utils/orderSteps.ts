import { getPaymentPhase, type PaymentPhase } from './paymentRecords';
import type { Order } from '../types/models';

export type StepState = 'waiting' | 'active' | 'done' | 'failed';

export type StepStates = readonly [paid: StepState, provisioning: StepState, ready: StepState];

const STATES_BY_PHASE: Record<PaymentPhase, StepStates> = {
  authenticating: ['active', 'waiting', 'waiting'],
  confirming: ['active', 'waiting', 'waiting'],
  provisioning: ['done', 'active', 'waiting'],
  completed: ['done', 'done', 'done'],
  declined: ['failed', 'waiting', 'waiting'],
  expired: ['failed', 'waiting', 'waiting'],
  refunding: ['done', 'failed', 'waiting'],
  refunded: ['done', 'failed', 'waiting'],
};

/** Returns null for an order that was refunded on request, since none of its steps failed. */
export function getStepStates(order: Order): StepStates | null {
  const isCancelled = order.failureCode === 'user_refund' || order.failureCode === 'staff_refund';
  return isCancelled ? null : STATES_BY_PHASE[getPaymentPhase(order)];
}
