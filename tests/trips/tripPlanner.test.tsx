import { screen } from '@testing-library/react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import { buildEsim, buildEsimPlan, buildPage } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { buildTrip, buildTripQuotes, mockDestinations } from '../support/shopFactories';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

function renderPlanner(trip = buildTrip(), isSignedIn = false) {
  return renderApp({ path: 'trip', state: { trip }, isSignedIn });
}

beforeEach(() => {
  mockDestinations();
  apiMock.onPost('/trip-quotes').reply(200, buildTripQuotes());
});

test('the chosen countries, days and usage are quoted', async () => {
  await renderPlanner(buildTrip(['IT']));
  await pressControl('Add a country');
  await enterText('Search a country', 'osterreich');
  await pressControl('Austria');
  await pressControl('Italy: one day more');
  await enterText('Austria: number of days', '12');
  await pressControl('Heavy', 'radio');

  await pressControl('Compare plans');

  expect(getRequestBodies('post', '/trip-quotes')).toEqual([
    {
      segments: [
        { countryCode: 'IT', durationDays: 4 },
        { countryCode: 'AT', durationDays: 12 },
      ],
      dailyUsageMB: 2000,
    },
  ]);
});

test('an emptied day field keeps the last number', async () => {
  await renderPlanner(buildTrip(['IT']));

  await enterText('Italy: number of days', '');

  expect(screen.getByText('3 days')).toBeOnTheScreen();
});

test('a removed country stays removed after a restart', async () => {
  const { restartApp } = await renderPlanner();
  await pressControl('Remove Italy');

  await restartApp();

  expect(screen.getAllByText(/^(Italy|Austria)$/).map(({ props }) => props.children)).toEqual([
    'Austria',
  ]);
});

test('a trip of 20 countries states the limit in place of the add button', async () => {
  await renderPlanner(buildTrip(Array(20).fill('IT')));

  expect(screen.getByText('A trip can have up to 20 countries.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a country' })).toBeNull();
});

test('the trip is cleared after a confirmation', async () => {
  await renderPlanner();
  await pressControl('Clear trip');

  await pressControl('Clear trip');

  expect(screen.getByText('Where are you going?')).toBeOnTheScreen();
});

test('both quotes show their totals, and the cheaper one is marked', async () => {
  await renderPlanner();

  await pressControl('Compare plans');

  expect(screen.getByTestId('trip-option-singleEsim')).toHaveTextContent(
    /Cheaper by €2\.00.*Total€9\.00/,
  );
  expect(screen.getByTestId('trip-option-perCountry')).toHaveTextContent(
    /^(?!.*Cheaper).*Total€11\.00/,
  );
});

test('a plan that the user holds is marked as bought', async () => {
  const esim = buildEsim({ plans: [buildEsimPlan({ planId: 'IT-1GB-7D' })] });
  apiMock.onGet('/esims').reply(200, buildPage([esim]));
  await renderPlanner(buildTrip(), true);

  await pressControl('Compare plans');

  expect(screen.getByRole('button', { name: 'Bought' })).toHaveTextContent(/Italy/);
});

test('uncovered countries are named', async () => {
  const quotes = buildTripQuotes({
    singleEsimQuote: null,
    perCountryQuote: null,
    uncoveredCountryCodes: ['IT', 'AT'],
  });
  apiMock.onPost('/trip-quotes').reply(200, quotes);
  await renderPlanner();

  await pressControl('Compare plans');

  expect(screen.getByText('No plan covers Italy, Austria')).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  beforeEach(async () => {
    const { restartApp } = await renderPlanner();
    await pressControl('Compare plans');
    disconnectApi();
    await restartApp();
  });

  test('the last quotes are readable', async () => {
    await pressControl('Compare plans');

    expect(screen.getByText('Cheaper by €2.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline — updated/)).toBeOnTheScreen();
  });

  test('a changed trip does not show the quotes of the old one', async () => {
    await pressControl('Italy: one day more');

    await pressControl('Compare plans');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
