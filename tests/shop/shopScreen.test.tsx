import { screen } from '@testing-library/react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import { renderApp } from '../support/renderApp';
import { mockDestinations } from '../support/shopFactories';
import { enterText, pressControl } from '../support/userActions';

const SEARCH_LABEL = 'Search a country or region';

beforeEach(mockDestinations);

test('a search shows the match with its lowest price and hides the other countries', async () => {
  await renderApp();

  await enterText(SEARCH_LABEL, 'Jap');

  expect(screen.getByRole('button', { name: 'Japan' })).toHaveTextContent(/From €4\.50/);
  expect(screen.queryByText('Austria')).toBeNull();
});

test('a search names the region that covers the country', async () => {
  await renderApp();

  await enterText(SEARCH_LABEL, 'italya');

  expect(screen.getByRole('button', { name: 'Europe' })).toHaveTextContent(/Includes Italy/);
});

test('a search without a match leads back to all destinations', async () => {
  await renderApp();
  await enterText(SEARCH_LABEL, 'atlantis');

  await pressControl('Show all destinations');

  expect(screen.getByText('Austria')).toBeOnTheScreen();
});

test('the Regions tab lists regions in place of countries', async () => {
  await renderApp();

  await pressControl('Regions', 'tab');

  expect(screen.getByRole('button', { name: 'Europe' })).toHaveTextContent(/3 countries/);
  expect(screen.queryByText('Austria')).toBeNull();
});

test('a popular cover opens its destination', async () => {
  await renderApp();

  await pressControl('Japan');

  expect(screen.getByTestId('plan-JP-1GB-7D')).toBeOnTheScreen();
});

test('the help sheet leads to the compatibility check', async () => {
  await renderApp();
  await pressControl('How it works');

  await pressControl('Check my phone');

  expect(screen.getByText('Is your phone carrier-unlocked?')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  apiMock.onGet('/destinations').reply(500);
  await renderApp();
  mockDestinations();

  await pressControl('Try again');

  expect(screen.getByText('Austria')).toBeOnTheScreen();
});

test('after an offline restart, the cached destinations show with the banner', async () => {
  const { restartApp } = await renderApp();
  disconnectApi();

  await restartApp();

  expect(screen.getByText('Austria')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — updated/)).toBeOnTheScreen();
});
