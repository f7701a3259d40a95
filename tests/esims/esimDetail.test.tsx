import { act, screen } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/push';
import type { Esim } from '../../types/models';
import { apiMock } from '../support/apiMock';
import {
  buildActiveEsim,
  buildThrottledEsim,
  DAY_MS,
  getRelativeTime,
  mockEsims,
} from '../support/esimFactories';
import { buildEsim, buildEsimPlan } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { enterText, pressControl, settleScreen } from '../support/userActions';

function openDetail(esim: Esim) {
  mockEsims(esim);
  return renderApp({ path: 'esims/esim-1', isSignedIn: true });
}

test('shows the data and the days that are left', async () => {
  await openDetail(buildActiveEsim());
  expect(screen.getByText('600 MB')).toBeVisible();
  expect(screen.getByText('7 days')).toBeVisible();
});

test('a throttled eSIM names its speed and the time of the reset', async () => {
  await openDetail(buildThrottledEsim());
  expect(screen.getByText(/up to 512 kbit\/s\. Full speed returns at \d\d:\d\d/)).toBeVisible();
});

test('the forecast mentions a top-up that is already queued', async () => {
  const esim = buildActiveEsim({ forecastDepletionAt: getRelativeTime(2 * DAY_MS) });
  const topUp = buildEsimPlan({ id: 'top-up', state: 'queued' });
  await openDetail({ ...esim, plans: [...esim.plans, topUp] });
  expect(screen.getByText('Then your top-up takes over')).toBeVisible();
});

test('an expired eSIM offers a new plan instead of a top-up', async () => {
  await openDetail(buildActiveEsim({ expiresAt: getRelativeTime(-DAY_MS) }));
  expect(screen.getByRole('button', { name: 'Buy a new plan' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
});

test('an eSIM of another account is not found', async () => {
  await openDetail(buildEsim({ id: 'esim-2' }));
  expect(screen.getByText('We can’t find this')).toBeVisible();
});

describe('rename', () => {
  async function submitName(name: string) {
    await openDetail(buildEsim());
    await pressControl('Rename');
    await enterText('Name', name);
    await pressControl('Save');
  }

  test('refuses a name over 40 characters', async () => {
    await submitName('a'.repeat(41));
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(apiMock.history.patch.map(({ url }) => url)).not.toContain('/esims/esim-1');
  });

  test('a failed save can be retried with the typed name', async () => {
    apiMock.onPatch('/esims/esim-1').networkError();
    await submitName('Tokyo trip');
    apiMock.onPatch('/esims/esim-1').reply(({ data }) => [200, buildEsim(JSON.parse(data))]);

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Tokyo trip' })).toBeOnTheScreen();
  });
});

describe('refund', () => {
  const REFUND_PATH = '/orders/order-1/refund';

  async function confirmRefund() {
    const refundableUntil = getRelativeTime(DAY_MS);
    await openDetail(buildEsim({ refundableUntil, refundAmountMinor: 450 }));
    await pressControl(/Get a refund/);
    await pressControl('Refund €4.50');
  }

  test('is not offered unless the server allows it', async () => {
    await openDetail(buildEsim());
    expect(screen.queryByText('Get a refund')).toBeNull();
  });

  test('is not offered again while the provider cancels the eSIM', async () => {
    const refundableUntil = getRelativeTime(DAY_MS);
    await openDetail(buildEsim({ refundableUntil, canShare: false, canTopUp: false }));
    expect(screen.getByText(/We’re cancelling this eSIM/)).toBeVisible();
    expect(screen.queryByText('Get a refund')).toBeNull();
  });

  test.each([
    [200, { status: 'refunded', method: 'wallet' }, /back in your wallet/],
    [200, { status: 'refunded', method: 'card' }, /Your bank may take a few days/],
    [200, { status: 'failed', method: 'card' }, /as soon as the money is back/],
    [422, { code: 'provider_unavailable' }, /We keep trying/],
    [422, { code: 'refund_needs_review' }, /needs a quick review/],
    [422, { code: 'refund_not_allowed' }, /refund period has ended/],
  ])('explains the response %i %j', async (status, body, expectedText) => {
    apiMock.onPost(REFUND_PATH).reply(status, body);
    await confirmRefund();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('cannot be confirmed once a notification has opened another eSIM', async () => {
    const push = createFakePush();
    const refundable = { refundableUntil: getRelativeTime(DAY_MS), refundAmountMinor: 450 };
    mockEsims(
      buildEsim(refundable),
      buildEsim({ ...refundable, id: 'esim-2', orderId: 'order-2' }),
    );
    await renderApp({ path: 'esims/esim-1', isSignedIn: true, services: { push } });
    await pressControl(/Get a refund/);

    act(() => push.injectOpen({ id: 'message-1', kind: 'esim_ready', targetId: 'esim-2' }));
    await settleScreen();

    expect(screen.queryByRole('button', { name: 'Refund €4.50' })).toBeNull();
  });

  test('can be retried after a lost response', async () => {
    apiMock.onPost(REFUND_PATH).networkError();
    await confirmRefund();
    apiMock.onPost(REFUND_PATH).reply(200, { status: 'refunded', method: 'card' });

    await pressControl('Try again');

    expect(screen.getByText('Refunded')).toBeOnTheScreen();
  });
});
