import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { apiMock } from '../support/apiMock';
import { buildEsim, buildPage, buildPlan } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { buildUnlimitedPlan, mockDestinations, mockPlans } from '../support/shopFactories';
import { pressControl } from '../support/userActions';

const BEST_PLAN = buildPlan({
  id: 'JP-20GB-30D',
  dataMB: 20_000,
  validityDays: 30,
  priceMinor: 2400,
  pricePerGBMinor: 120,
  isBestValue: true,
});
const BASIC_PLAN = buildPlan({ topUpCompatible: false, allowsHotspot: false, has5G: false });

function renderTopUp(esim = buildEsim()) {
  apiMock.onGet('/esims').reply(200, buildPage([esim]));
  return renderApp({ path: `destinations/JP?esimId=${esim.id}`, isSignedIn: true });
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.style;
}

beforeEach(() => {
  mockDestinations();
  mockPlans('JP', [BASIC_PLAN, BEST_PLAN, buildUnlimitedPlan()]);
});

test.each([
  '20 GB',
  '€24.00',
  '30 days',
  '€1.20 / GB',
  'NTT docomo, SoftBank',
  '5G',
  'Hotspot',
  'Best value',
])('a package card shows %j', async (text) => {
  await renderApp({ path: 'destinations/JP' });

  expect(screen.getByTestId('plan-JP-20GB-30D')).toHaveTextContent(text, { exact: false });
});

test('a card does not claim what its plan lacks', async () => {
  await renderApp({ path: 'destinations/JP' });

  expect(screen.getByTestId('plan-JP-1GB-7D')).toHaveTextContent(/No hotspot/);
  expect(screen.getByTestId('plan-JP-1GB-7D')).not.toHaveTextContent(/5G|Best value/);
});

test('an unlimited card states the daily allowance and the speed after it', async () => {
  await renderApp({ path: 'destinations/JP' });

  await pressControl('Unlimited', 'tab');

  expect(screen.getByText('2 GB a day at full speed, then 512 kbit/s')).toBeOnTheScreen();
});

test('a destination with only unlimited plans shows them at once', async () => {
  mockPlans('JP', [buildUnlimitedPlan()]);

  await renderApp({ path: 'destinations/JP' });

  expect(screen.getByTestId('plan-JP-UNL-7D')).toBeOnTheScreen();
});

test('a region lists its countries', async () => {
  mockPlans('europe', [buildPlan()]);

  await renderApp({ path: 'destinations/europe' });

  expect(screen.getAllByText(/^(Austria|Germany|Italy|Denmark)$/)).toHaveLength(3);
});

test('the install notice is shown before the purchase', async () => {
  mockPlans('TR', [buildPlan()]);

  await renderApp({ path: 'destinations/TR' });

  expect(screen.getByText('Install before you arrive.')).toBeOnTheScreen();
});

test('a top-up offers only compatible plans', async () => {
  await renderTopUp();

  expect(screen.getAllByTestId(/^plan-/).map(({ props }) => props.testID)).toEqual([
    'plan-JP-20GB-30D',
  ]);
});

test('an eSIM that cannot be topped up leads to the plans for a new one', async () => {
  await renderTopUp(buildEsim({ state: 'expired', canTopUp: false }));

  await pressControl('See all plans');

  expect(screen.getByTestId('plan-JP-1GB-7D')).toBeOnTheScreen();
});

test('the status bar turns dark when the sheet scrolls under it', async () => {
  await renderApp({ path: 'destinations/JP' });
  const styleOverCover = getStatusBarStyle();

  fireEvent.scroll(screen.getByTestId('cover-scroll-view'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect([styleOverCover, getStatusBarStyle()]).toEqual(['light', 'dark']);
});
