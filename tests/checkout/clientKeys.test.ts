import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  findPendingRecords,
  submitPayment,
  UNUSED_KEY_LIFETIME_MS,
} from '../../services/payments/clientKeys';
import type { Runtime } from '../../services/runtime';
import { clientKeyReleased, selectPendingPayments } from '../../store/pendingPayments';
import { accountDeleted } from '../../store/session';
import type { Purchase } from '../../types/payments';
import { apiMock } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { mockPaymentApi } from '../support/paymentApi';
import { launchSignedInRuntime, restartRuntime, settlePromise } from '../support/runtime';
import { getRequestBodies } from '../support/userActions';

const ORDER = {
  kind: 'order',
  fields: { planId: 'JP-1GB-7D', expectedAmountMinor: 450, method: 'card' },
} as const;
const DEPOSIT = { kind: 'deposit', fields: { amountMinor: 2000, method: 'card' } } as const;

let runtime: Runtime;
let paymentApi: ReturnType<typeof mockPaymentApi>;

beforeEach(async () => {
  paymentApi = mockPaymentApi();
  runtime = await launchSignedInRuntime();
});

function changePurchase(purchase: Purchase, fields: object) {
  return { ...purchase, fields: { ...purchase.fields, ...fields } } as Purchase;
}

function listStoredKeys() {
  return selectPendingPayments(runtime.store.getState()).map((payment) => payment.clientKey);
}

describe.each([
  { purchase: ORDER, path: '/orders' },
  { purchase: DEPOSIT, path: '/wallet/deposits' },
])('$purchase.kind', ({ purchase, path }) => {
  const pay = (token = 'tok_approve', fields = {}) =>
    settlePromise(submitPayment(runtime, changePurchase(purchase, fields), async () => token));
  const listPostedKeys = () =>
    getRequestBodies('post', path).map((body) => body.clientOrderKey ?? body.clientDepositKey);

  async function payWithLoss(loss: 'request' | 'response', token?: string) {
    paymentApi.nextLoss = loss;
    await expect(pay(token)).rejects.toMatchObject({ code: 'unconfirmed' });
  }

  test('the request waits until storage has the key', async () => {
    let finishWrite = () => {};
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));

    const submission = pay();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(listPostedKeys()).toEqual([]);

    finishWrite();
    await submission;
    expect(AsyncStorage.setItem).toHaveBeenLastCalledWith(
      'persist:pendingPayments',
      expect.stringContaining(listPostedKeys()[0]),
    );
  });

  test('a retry after a lost request posts the same key', async () => {
    await payWithLoss('request');

    await pay();

    const [firstKey] = listPostedKeys();
    expect(listPostedKeys()).toEqual([firstKey, firstKey]);
  });

  test('a retry after a lost response returns the first record', async () => {
    await payWithLoss('response');

    expect(await pay()).toMatchObject({ record: { id: 'record-1' }, isRepeated: true });
  });

  test('a retry with another method after a lost response posts nothing', async () => {
    await payWithLoss('response');

    await pay('tok_approve', { method: 'google_pay' });

    expect(listPostedKeys()).toHaveLength(1);
  });

  test('a retry after a restart posts the same key', async () => {
    await payWithLoss('request');
    runtime = await restartRuntime(runtime);

    await pay();

    expect(new Set(listPostedKeys()).size).toBe(1);
  });

  test.each(['card', 'google_pay'])(
    'a retry by %s returns a first request that arrives after the lookup',
    async (method) => {
      await payWithLoss('response');
      const staleLookup = jest.spyOn(runtime.api, 'get');
      staleLookup.mockResolvedValueOnce({ data: buildPage([]) });

      const submission = await pay('tok_approve', { method });

      expect(submission).toMatchObject({ record: { id: 'record-1' }, isRepeated: true });
    },
  );

  test('a retry posts nothing if the lookup fails', async () => {
    await payWithLoss('response');
    apiMock.onGet(path).reply(500);

    await expect(pay()).rejects.toMatchObject({ status: 500 });

    expect(listPostedKeys()).toHaveLength(1);
  });

  test('a retry of a pending payment posts the same key with a new token', async () => {
    await pay('tok_timeout');

    await pay('tok_approve');

    const [firstBody, secondBody] = getRequestBodies('post', path);
    expect(secondBody).toEqual({ ...firstBody, paymentToken: 'tok_approve' });
  });

  test('another method cannot start a second payment while the first is pending', async () => {
    await pay('tok_3ds');

    const { record } = await pay('tok_approve', { method: 'google_pay' });

    expect(record).toMatchObject({ id: 'record-1', status: 'pending' });
  });

  test('a decline whose response was lost is followed by a new key', async () => {
    await payWithLoss('response', 'tok_decline');

    const { record } = await pay();

    expect(record).toMatchObject({ id: 'record-2', status: 'completed' });
  });

  test('concurrent calls create one record', async () => {
    await Promise.all([pay(), pay()]);

    expect(paymentApi.records.size).toBe(1);
  });

  test('concurrent calls after a decline share the new key', async () => {
    await pay('tok_decline');

    await Promise.all([pay(), pay()]);

    expect(paymentApi.records.size).toBe(2);
  });

  test('a key that is released during a retry is still the one posted', async () => {
    await pay('tok_timeout');

    const retry = pay();
    runtime.store.dispatch(clientKeyReleased(listPostedKeys()[0]));
    await retry;

    expect(paymentApi.records.size).toBe(1);
  });

  test('a 5xx leaves the payment unconfirmed', async () => {
    apiMock.onPost(path).reply(502);

    await expect(pay()).rejects.toMatchObject({ code: 'unconfirmed' });
  });

  test('the key outlives a 401 and the same user signing in again', async () => {
    apiMock.onPost(path).reply(401, { code: 'unauthorized' });
    await expect(pay()).rejects.toMatchObject({ status: 401 });
    runtime = await restartRuntime(runtime);

    await settlePromise(runtime.session.begin('token-a', 'user-a'));

    expect(listStoredKeys()).toEqual(listPostedKeys());
  });

  test('the lookup at start finds the record without posting', async () => {
    await payWithLoss('response');
    runtime = await restartRuntime(runtime);

    const records = await findPendingRecords(runtime);

    expect(records).toMatchObject([{ id: 'record-1' }]);
    expect(listPostedKeys()).toHaveLength(1);
  });
});

describe('stored keys', () => {
  async function payWithLoss(purchase: Purchase, loss: 'request' | 'response') {
    paymentApi.nextLoss = loss;
    await settlePromise(
      submitPayment(runtime, purchase, async () => 'tok_approve').catch(() => {}),
    );
  }

  test('another plan and a deposit each get their own key', async () => {
    await payWithLoss(ORDER, 'response');
    await payWithLoss(changePurchase(ORDER, { planId: 'IT-1GB-7D' }), 'response');
    await payWithLoss(DEPOSIT, 'response');

    expect(new Set(listStoredKeys()).size).toBe(3);
  });

  test('another amount is a retry of the unconfirmed deposit', async () => {
    await payWithLoss(DEPOSIT, 'response');

    await payWithLoss(changePurchase(DEPOSIT, { amountMinor: 5000 }), 'response');

    expect(paymentApi.records.size).toBe(1);
  });

  test('another user signing in erases the keys from storage', async () => {
    await payWithLoss(ORDER, 'response');
    await settlePromise(runtime.session.end());

    await settlePromise(runtime.session.begin('token-b', 'user-b'));

    expect(await AsyncStorage.getItem('persist:pendingPayments')).not.toContain('JP-1GB-7D');
  });

  test('deleting the account erases the keys', async () => {
    await payWithLoss(ORDER, 'request');

    runtime.store.dispatch(accountDeleted());

    expect(listStoredKeys()).toEqual([]);
  });

  test('a payment is not posted for a user who signed in during tokenization', async () => {
    async function requestToken() {
      await runtime.session.end();
      await runtime.session.begin('token-b', 'user-b');
      return 'tok_approve';
    }

    const submission = settlePromise(submitPayment(runtime, ORDER, requestToken));

    await expect(submission).rejects.toMatchObject({ code: 'cancelled' });
    expect(getRequestBodies('post', '/orders')).toEqual([]);
  });

  test.each([
    { loss: 'request', ageMs: 60_000, keyCount: 1 },
    { loss: 'request', ageMs: UNUSED_KEY_LIFETIME_MS + 1, keyCount: 0 },
    { loss: 'response', ageMs: UNUSED_KEY_LIFETIME_MS + 1, keyCount: 1 },
  ] as const)('a lookup $ageMs ms after a lost $loss leaves $keyCount keys', async (row) => {
    await payWithLoss(ORDER, row.loss);
    jest.setSystemTime(Date.now() + row.ageMs);

    await findPendingRecords(runtime);

    expect(listStoredKeys()).toHaveLength(row.keyCount);
  });
});
