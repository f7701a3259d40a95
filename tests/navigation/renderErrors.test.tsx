import { screen } from '@testing-library/react-native';

import { apiMock, connectApi } from '../support/apiMock';
import { buildEsim, buildPage, buildPlan } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const FAILURE_TITLE = 'This screen stopped working';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => jest.mocked(console.error).mockRestore());

function renderBrokenDestination() {
  apiMock.onGet('/destinations/JP/plans').reply(200, buildPage([{ ...buildPlan(), networks: 0 }]));
  return renderApp({ path: 'destinations/JP' });
}

test('Back leaves a screen that failed to render', async () => {
  await renderBrokenDestination();
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Shop' })).toBeOnTheScreen();
});

test('Try again replaces the cached data that broke a screen', async () => {
  await renderBrokenDestination();
  connectApi();

  await pressControl('Try again');

  expect(screen.getByTestId('plan-JP-1GB-7D')).toBeOnTheScreen();
});

test('My eSIMs stays reachable when another tab fails to render', async () => {
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim()]));
  apiMock.onGet('/destinations').reply(200, buildPage([{ id: 'JP' }]));
  await renderApp({ isSignedIn: true });
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

  await pressControl('My eSIMs', 'tab');

  expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
});

test('an error outside any screen offers a retry', async () => {
  apiMock.onGet('/esims').reply(200, buildPage([{ canTopUp: true }]));
  await renderApp({ isSignedIn: true });
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  connectApi();

  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Shop' })).toBeOnTheScreen();
});
