import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import {
  buildActiveEsim,
  buildThrottledEsim,
  buildUndeliveredEsim,
  DAY_MS,
  getRelativeTime,
  HOUR_MS,
  mockEsims,
} from '../support/esimFactories';
import { buildEsim, buildPage } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { countRequests, pressControl } from '../support/userActions';

const POLL_INTERVAL_MS = 30_000;

function openList() {
  return renderApp({ path: 'esims', isSignedIn: true });
}

test('a guest sees the empty state with a way to sign in', async () => {
  await renderApp({ path: 'esims' });
  expect(screen.getByText('No eSIMs yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Bought one already? Sign in' })).toBeVisible();
});

test.each([
  ['provisioning', () => buildUndeliveredEsim('provisioning'), /Preparing.*within a minute/],
  ['ready', buildEsim, /Not started.*0 GB.*used of 1 GB.*7 days.*Ready to install/],
  ['installed', () => buildEsim({ state: 'installed' }), /Not started.*7 days.*Installed/],
  ['active', buildActiveEsim, /Active.*400 MB.*used of 1 GB.*7 days left.*Updated \d\d:\d\d/],
  ['throttled', buildThrottledEsim, /2 GB.*of 2 GB today.*Reduced speed until reset/],
  ['depleted', () => buildActiveEsim({ state: 'depleted' }, { usedMB: 1020 }), /Used up1 GB/],
  [
    'expired',
    () => buildActiveEsim({ state: 'expired', expiresAt: getRelativeTime(-DAY_MS) }),
    /Expired.*Ended \d+/,
  ],
  ['failed', () => buildUndeliveredEsim('failed'), /Cancelled.*your refund/],
])('shows the card of an eSIM that is %s', async (_state, build, expectedText) => {
  mockEsims(build());
  await openList();
  expect(screen.getByTestId('esim-card')).toHaveTextContent(expectedText);
});

test('lists eSIMs in use first, then waiting ones, then past ones', async () => {
  mockEsims(
    { ...buildUndeliveredEsim('failed'), id: 'a', label: 'Trip A' },
    buildEsim({ id: 'b', label: 'Trip B' }),
    buildActiveEsim({ id: 'c', label: 'Trip C' }),
  );
  await openList();
  const texts = screen.getAllByText(/^Trip |^Past eSIMs$/).map((text) => text.children[0]);
  expect(texts).toEqual(['Trip C', 'Trip B', 'Past eSIMs', 'Trip A']);
});

test('reads every page', async () => {
  apiMock
    .onGet('/esims')
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([buildEsim({ id: 'older' })]) : buildPage([buildEsim()], 'next'),
    ]);
  await openList();
  expect(screen.getAllByTestId('esim-card')).toHaveLength(2);
});

test('pull to refresh shows new usage', async () => {
  mockEsims(buildActiveEsim());
  await openList();
  mockEsims(buildActiveEsim({}, { usedMB: 700 }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);

  expect(screen.getByText('700 MB')).toBeVisible();
});

test('polling shows new usage', async () => {
  mockEsims(buildActiveEsim());
  await openList();
  mockEsims(buildActiveEsim({}, { usedMB: 700 }));

  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(screen.getByText('700 MB')).toBeVisible();
});

test('polling stops on another tab', async () => {
  mockEsims(buildActiveEsim());
  await openList();
  fireEvent.press(screen.getByRole('tab', { name: 'Wallet' }));
  await advanceTime(100);
  const requestCount = countRequests('/esims');

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(countRequests('/esims')).toBe(requestCount);
});

test('a failed first load offers a retry', async () => {
  apiMock.onGet('/esims').reply(500);
  await openList();
  mockEsims(buildEsim());

  await pressControl('Try again');

  expect(screen.getByTestId('esim-card')).toBeVisible();
});

describe('offline', () => {
  test('days left keeps counting down on screen', async () => {
    mockEsims(buildActiveEsim());
    await openList();
    disconnectApi();

    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('5 days left')).toBeVisible();
  });

  test('days left corrects a wrong device clock after a restart', async () => {
    mockEsims(buildActiveEsim());
    jest.setSystemTime(Date.now() + 100 * DAY_MS);
    const { restartApp } = await openList();
    disconnectApi();

    jest.setSystemTime(Date.now() + DAY_MS + HOUR_MS);
    await restartApp();

    expect(screen.getByText('6 days left')).toBeVisible();
  });

  test('reduced speed ends at the reset', async () => {
    mockEsims(buildThrottledEsim());
    await openList();
    disconnectApi();

    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByTestId('esim-card')).toHaveTextContent(/0 GB.*of 2 GB today/);
    expect(screen.queryByText(/Reduced speed/)).toBeNull();
  });

  test('the card and its QR code outlast a failed refresh and 30 days', async () => {
    mockEsims(buildEsim());
    const { restartApp } = await openList();
    apiMock.onGet('/esims').reply(500);
    await pressControl('Refresh');
    disconnectApi();

    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await restartApp();

    expect(screen.getByText(/^Offline — updated/)).toBeVisible();
    await pressControl(/Japan/);
    await pressControl('QR code and install');
    expect(screen.getByTestId('qr-code')).toBeOnTheScreen();
  });
});
