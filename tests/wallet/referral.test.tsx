import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { apiMock } from '../support/apiMock';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const SUMMARY = {
  code: 'K7QF49XW',
  pendingCount: 2,
  confirmedCount: 3,
  commissionMinor: 740,
  currency: 'EUR',
};

function renderReferral() {
  apiMock.onGet('/referrals').reply(200, SUMMARY);
  return renderApp({ path: 'referral', isSignedIn: true });
}

test('the counts and the commission are shown', async () => {
  await renderReferral();

  const [pending, confirmed] = screen.getAllByTestId('referral-count');
  expect(pending).toHaveTextContent('2Pending');
  expect(confirmed).toHaveTextContent('3Confirmed');
  expect(screen.getByText('€7.40')).toBeOnTheScreen();
});

test('Copy copies the code alone', async () => {
  await renderReferral();

  await pressControl('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7QF49XW');
});

test('Share sends a link that carries the code', async () => {
  const { services } = await renderReferral();

  await pressControl('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('landfall://sign-in?referralCode=K7QF49XW'),
  );
});
