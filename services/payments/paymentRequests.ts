import { HttpStatusCode, type AxiosInstance } from 'axios';

import { PaymentError } from './PaymentError';
import type { PaymentKind, PaymentRecord, Purchase } from '../../types/payments';
import { ApiError } from '../api/ApiError';

const ENDPOINTS = {
  order: { path: '/orders', keyField: 'clientOrderKey' },
  deposit: { path: '/wallet/deposits', keyField: 'clientDepositKey' },
} as const;

export interface Submission {
  record: PaymentRecord;
  /** True if the record comes from an earlier Pay tap. */
  isRepeated: boolean;
}

/** Returns the record under `clientKey`, or null if no request with it has reached the server. */
export async function findPayment<Result extends PaymentRecord = PaymentRecord>(
  api: AxiosInstance,
  kind: PaymentKind,
  clientKey: string,
): Promise<Result | null> {
  const { path, keyField } = ENDPOINTS[kind];
  const { data } = await api.get<{ items: Result[] }>(path, { params: { [keyField]: clientKey } });
  return data.items[0] ?? null;
}

/** Creates the record under `clientKey`, or returns the one that already has that key. */
export async function postPayment(
  api: AxiosInstance,
  { kind, fields }: Purchase,
  clientKey: string,
  paymentToken: string | null,
): Promise<Submission> {
  const { path, keyField } = ENDPOINTS[kind];
  try {
    const response = await api.post<PaymentRecord>(
      path,
      { ...fields, [keyField]: clientKey, paymentToken },
      {
        validateStatus: (code) =>
          code === HttpStatusCode.Created || code === HttpStatusCode.Conflict,
      },
    );
    return { record: response.data, isRepeated: response.status === HttpStatusCode.Conflict };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.status === null || error.status >= HttpStatusCode.InternalServerError) {
      throw new PaymentError('unconfirmed', { cause: error });
    }
    // The key belongs to a request with another method, amount or eSIM.
    const record = error.code === 'client_key_reused' && (await findPayment(api, kind, clientKey));
    if (!record) throw error;
    return { record, isRepeated: true };
  }
}
