import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountDeleted, signedIn } from './session';
import type { PaymentKind } from '../types/payments';

/** A client key whose outcome the user has not seen yet. */
export interface PendingPayment {
  kind: PaymentKind;
  /** Null for a deposit. There is at most one key for each plan, and one for deposits. */
  planId: string | null;
  clientKey: string;
  userId: string | null;
  /** Epoch milliseconds of the latest Pay tap. */
  attemptedAt: number;
}

const initialState: { payments: PendingPayment[] } = { payments: [] };

/** Signing out keeps the keys, because a 401 can interrupt a payment. */
export const pendingPaymentsSlice = createSlice({
  name: 'pendingPayments',
  initialState,
  reducers: {
    paymentAttempted(state, { payload }: PayloadAction<PendingPayment>) {
      state.payments = state.payments.filter(({ planId }) => planId !== payload.planId);
      state.payments.push(payload);
    },
    clientKeyReleased(state, { payload }: PayloadAction<string>) {
      state.payments = state.payments.filter(({ clientKey }) => clientKey !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.payments = state.payments.filter(({ userId }) => userId === payload.userId);
      })
      .addCase(accountDeleted, () => initialState),
  selectors: {
    selectPendingPayments: (state) => state.payments,
    selectPendingPayment: (state, planId: string | null) =>
      state.payments.find((payment) => payment.planId === planId),
  },
});

export const { paymentAttempted, clientKeyReleased } = pendingPaymentsSlice.actions;
export const { selectPendingPayments, selectPendingPayment } = pendingPaymentsSlice.selectors;
