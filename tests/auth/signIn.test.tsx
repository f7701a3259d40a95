import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock } from '../support/apiMock';
import { buildToken, buildUser } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

const REFERRAL_LABEL = 'Referral code (optional)';
const CODE_LABEL = '6-digit code';
const REFERRAL_PATH = 'sign-in?referralCode=K7QF49XW';

async function submitEmail(email = 'ali@example.com') {
  await enterText('Email', email);
  await pressControl('Send code');
}

async function renderCodeEntry(path = 'sign-in') {
  const app = await renderApp({ path });
  await submitEmail();
  return app;
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  apiMock.onPost('/auth/code').reply(204);
  apiMock.onPost('/auth/verify').reply(200, { token: buildToken(), user: buildUser() });
});

describe('the email form', () => {
  test('sends the trimmed values with the language', async () => {
    await renderApp({ path: 'sign-in' });
    await enterText(REFERRAL_LABEL, ' k7qf49xw ');

    await submitEmail('Ali@Example.com ');

    expect(getRequestBodies('post', '/auth/code')).toEqual([
      { email: 'Ali@Example.com', referralCode: 'K7QF49XW', locale: 'en' },
    ]);
  });

  test('refuses a malformed address without a request', async () => {
    await renderApp({ path: 'sign-in' });

    await submitEmail('ali@example');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/code')).toEqual([]);
  });

  test('keeps the address when the referral code is unknown', async () => {
    apiMock.onPost('/auth/code').reply(422, { code: 'unknown_referral_code' });

    await renderCodeEntry(REFERRAL_PATH);

    expect(screen.getByText(/We don’t know this referral code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ali@example.com');
  });

  test.each([
    ['30', '1 minute'],
    ['1500', '25 minutes'],
    ['7000', '2 hours'],
  ])('names a Retry-After of %s seconds as %s', async (seconds, expectedWait) => {
    apiMock.onPost('/auth/code').reply(429, { code: 'rate_limited' }, { 'retry-after': seconds });

    await renderCodeEntry();

    expect(screen.getByText(`Too many attempts. Try again in ${expectedWait}.`)).toBeOnTheScreen();
  });
});

describe('a referral link', () => {
  test('still fills in the code after a restart', async () => {
    const { restartApp } = await renderApp({ path: REFERRAL_PATH });

    await restartApp('sign-in');

    expect(screen.getByLabelText(REFERRAL_LABEL)).toHaveDisplayValue('K7QF49XW');
  });

  test('fills in the code while the form is open', async () => {
    await renderApp({ path: 'sign-in' });

    const listeners = jest
      .mocked(Linking.addEventListener)
      .mock.calls.map(([, listener]) => listener);
    await act(async () =>
      listeners.forEach((listener) => listener({ url: `landfall://${REFERRAL_PATH}` })),
    );

    expect(screen.getByLabelText(REFERRAL_LABEL)).toHaveDisplayValue('K7QF49XW');
  });
});

describe('code entry', () => {
  test('submits a code pasted with a space', async () => {
    await renderCodeEntry();

    await enterText(CODE_LABEL, '123 456');

    expect(getRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'ali@example.com', code: '123456' },
    ]);
  });

  test('replaces typed digits with a pasted code', async () => {
    await renderCodeEntry();
    await enterText(CODE_LABEL, '99');

    await enterText(CODE_LABEL, '99123 456');

    expect(getRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '123456' }]);
  });

  test('offers one-time-code autofill', async () => {
    await renderCodeEntry();

    expect(screen.getByLabelText(CODE_LABEL)).toHaveProp('autoComplete', 'one-time-code');
  });

  test('returns to the screen that asked for sign-in', async () => {
    await renderApp({ path: 'profile' });
    await pressControl('Sign in');
    await submitEmail();

    await enterText(CODE_LABEL, '123456');

    expect(screen.getByText('traveller@example.com')).toBeOnTheScreen();
  });

  test('clears a wrong code and says why', async () => {
    apiMock.onPost('/auth/verify').reply(422, { code: 'invalid_code' });
    await renderCodeEntry();

    await enterText(CODE_LABEL, '123456');

    expect(screen.getByText(/This code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  test('keeps the code for a retry after a network failure', async () => {
    apiMock.onPost('/auth/verify').networkError();
    await renderCodeEntry();
    await enterText(CODE_LABEL, '123456');

    await pressControl('Confirm code');

    expect(getRequestBodies('post', '/auth/verify')).toMatchObject([
      { code: '123456' },
      { code: '123456' },
    ]);
  });

  test('disables resending at first', async () => {
    await renderCodeEntry();

    expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  });

  test('repeats the referral code when it resends', async () => {
    await renderCodeEntry(REFERRAL_PATH);
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(getRequestBodies('post', '/auth/code')[1]).toMatchObject({ referralCode: 'K7QF49XW' });
  });

  test('allows resending at once when the code has expired', async () => {
    apiMock.onPost('/auth/verify').reply(422, { code: 'code_expired' });
    await renderCodeEntry();

    await enterText(CODE_LABEL, '123456');

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
