import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import {
  buildCompatibilityState,
  CHECKOUT_PATH,
  enterCard,
  payByCard,
  pressPay,
  renderCheckout,
} from '../support/checkoutSteps';
import { mockEsims } from '../support/esimFactories';
import {
  buildDestination,
  buildDestinationSummary,
  buildEsim,
  buildEsimPlan,
  buildPage,
  buildPlan,
  buildPlanTerms,
} from '../support/factories';
import { mockPaymentApi } from '../support/paymentApi';
import { buildWallet } from '../support/paymentFactories';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

const TOP_UP_PATH = `${CHECKOUT_PATH}?esimId=esim-1`;
const TOP_UP_OPTION = { name: /^Top up existing eSIM/ };

beforeEach(() => void mockPaymentApi());

test('the summary shows the plan and when it starts', async () => {
  await renderCheckout();

  expect(screen.getByText('Japan · 1 GB')).toBeOnTheScreen();
  expect(screen.getByText('Starts when you connect abroad')).toBeOnTheScreen();
});

test('the destination’s install notice is shown', async () => {
  const installNotice = { en: 'Install before arrival', de: '', es: '', fr: '', tr: '' };
  apiMock.onGet('/destinations').reply(200, buildPage([buildDestination({ installNotice })]));

  await renderCheckout();

  expect(screen.getByText('Install before arrival')).toBeOnTheScreen();
});

test('a withdrawn plan cannot be paid', async () => {
  await renderCheckout({ path: 'checkout/JP/withdrawn' });

  expect(screen.getByText('This plan is no longer on sale')).toBeOnTheScreen();
});

test('a guest’s Pay opens Sign in', async () => {
  await renderCheckout({ isSignedIn: false });

  await pressPay();

  expect(screen.getByLabelText(/^Email/)).toBeOnTheScreen();
});

test('Pay is disabled offline', async () => {
  const { restartApp } = await renderCheckout();
  disconnectApi();

  await restartApp();

  expect(screen.getByRole('button', { name: 'Pay €4.50' })).toBeDisabled();
});

test('a short wallet is disabled and names the shortfall', async () => {
  apiMock.onGet('/wallet').reply(200, buildWallet(300));

  await renderCheckout();

  expect(screen.getByRole('radio', { name: /€3\.00 · €1\.50 short/ })).toBeDisabled();
});

test('Google Pay is offered on Android only', async () => {
  await renderCheckout();

  const options = screen.queryAllByRole('radio', { name: 'Google Pay' });
  expect(options).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('an invalid card shows each field’s error', async () => {
  await renderCheckout();
  await pressControl(/^Card/, 'radio');
  await enterText('Card number', '4242 4242 4242 4241');

  await pressControl('Use this card');

  expect(screen.getAllByText(/^(Check the card|Enter a future date|Enter the 3)/)).toHaveLength(3);
});

describe('the compatibility warning', () => {
  test.each(['unknown', 'not_compatible'])(
    'holds the payment for the result %s',
    async (result) => {
      await renderCheckout({ state: buildCompatibilityState(result) });

      await payByCard();

      expect(screen.getByRole('checkbox')).not.toBeChecked();
      expect(screen.getAllByRole('button', { name: 'Pay €4.50' }).at(-1)).toBeDisabled();
      expect(getRequestBodies('post', '/orders')).toEqual([]);
    },
  );

  test('lets the payment continue once acknowledged', async () => {
    await renderCheckout({ state: buildCompatibilityState('not_compatible') });
    await payByCard();

    await pressControl(/^I understand/, 'checkbox');
    await pressPay();

    expect(getRequestBodies('post', '/orders')).toHaveLength(1);
  });
});

describe('For someone else', () => {
  beforeEach(async () => {
    await renderCheckout({ state: buildCompatibilityState('not_compatible') });
    await enterCard();
    await pressControl(/^For someone else/, 'radio');
  });

  test('skips the warning and sends the trimmed label', async () => {
    await enterText('Who is it for?', ' Ayşe ');

    await pressPay();

    expect(getRequestBodies('post', '/orders')).toMatchObject([{ label: 'Ayşe', esimId: null }]);
  });

  test('needs a label', async () => {
    await enterText('Who is it for?', '  ');

    await pressPay();

    expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
    expect(getRequestBodies('post', '/orders')).toEqual([]);
  });
});

describe('a top-up', () => {
  test('sends the selected eSIM', async () => {
    mockEsims(buildEsim());
    await renderCheckout();

    await pressControl(TOP_UP_OPTION.name, 'radio');
    await payByCard();

    expect(getRequestBodies('post', '/orders')).toMatchObject([{ esimId: 'esim-1' }]);
  });

  test.each([
    ['cannot be topped up', { canTopUp: false }],
    ['is for another destination', { destination: buildDestinationSummary({ id: 'IT' }) }],
  ])('is not offered for an eSIM that %s', async (_, overrides) => {
    mockEsims(buildEsim(overrides));

    await renderCheckout();

    expect(screen.queryByRole('radio', TOP_UP_OPTION)).toBeNull();
  });

  test('is not offered for a plan that is not compatible', async () => {
    mockEsims(buildEsim());
    const plans = [buildPlan({ topUpCompatible: false })];
    apiMock.onGet('/destinations/JP/plans').reply(200, buildPage(plans));

    await renderCheckout();

    expect(screen.queryByRole('radio', TOP_UP_OPTION)).toBeNull();
  });

  test('of an expired eSIM does not turn into a new eSIM', async () => {
    mockEsims(buildEsim({ state: 'expired', canTopUp: false }));

    await renderCheckout({ path: TOP_UP_PATH });

    expect(screen.getByRole('button', { name: 'Pay €4.50' })).toBeDisabled();
  });

  test.each([
    ['Starts when the plan before it is used up or ends', buildEsimPlan()],
    ['Starts right after you pay', buildEsimPlan({ state: 'finished' })],
    [
      /doesn’t restore today’s full speed/,
      buildEsimPlan({ terms: buildPlanTerms({ type: 'unlimited' }) }),
    ],
  ])('replaces the start note with "%s"', async (note, plan) => {
    mockEsims(buildEsim({ plans: [plan] }));

    await renderCheckout({ path: TOP_UP_PATH });

    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(screen.queryByText('Starts when you connect abroad')).toBeNull();
  });
});
