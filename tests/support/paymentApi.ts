import { apiMock } from './apiMock';
import { buildPage } from './factories';
import { buildDeposit, buildOrder } from './paymentFactories';
import type { PaymentRecord } from '../../types/payments';

const CHANGES_BY_TOKEN: Record<string, object> = {
  tok_decline: { status: 'failed', failureCode: 'payment_declined' },
  tok_timeout: { status: 'pending' },
  tok_3ds: { status: 'pending', nextActionUrl: 'https://bank.example/challenge' },
};

/** Answers the order and deposit routes with one record for each client key. */
export function mockPaymentApi() {
  const records = new Map<string, PaymentRecord>();
  const paymentApi = {
    records,
    /** Which half of the next POST the network drops. */
    nextLoss: null as 'request' | 'response' | null,
    updateRecords(changes: object) {
      records.forEach((record, key) => records.set(key, { ...record, ...changes }));
    },
  };

  function createRecord(body: Record<string, never>): [number, object] {
    const key = body.clientOrderKey ?? body.clientDepositKey!;
    const original = records.get(key);
    if (original && original.method !== body.method) return [422, { code: 'client_key_reused' }];
    if (original) return [409, original];
    const build = body.clientOrderKey ? buildOrder : buildDeposit;
    const changes = CHANGES_BY_TOKEN[body.paymentToken!];
    records.set(key, build({ ...body, id: `record-${records.size + 1}`, ...changes }));
    return [201, records.get(key)!];
  }

  for (const path of ['/orders', '/wallet/deposits']) {
    apiMock.onPost(path).reply(async ({ data }) => {
      const loss = paymentApi.nextLoss;
      paymentApi.nextLoss = null;
      const response = loss === 'request' ? null : createRecord(JSON.parse(data));
      if (loss || !response) throw new Error('Network Error');
      return response;
    });
    apiMock.onGet(path).reply(({ params }) => {
      const record = records.get(params.clientOrderKey ?? params.clientDepositKey);
      return [200, buildPage(record ? [record] : [])];
    });
  }
  apiMock
    .onGet(/^\/orders\/record-\d+$/)
    .reply(({ url }) => [200, [...records.values()].find(({ id }) => url?.endsWith(id))]);
  return paymentApi;
}
