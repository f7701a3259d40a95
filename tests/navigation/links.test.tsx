import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PAYMENT_RETURN_URL } from '../../constants/links';
import { apiMock } from '../support/apiMock';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

async function openLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
  await advanceTime(600);
}

test.each(['payment-return', 'no/such/screen', 'esims/esim-1'])(
  'a guest who starts the app with the link "%s" sees the Shop',
  async (path) => {
    await renderApp({ path });

    expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
  },
);

test('the return from the bank leaves the current screen open', async () => {
  await renderApp({ path: 'settings' });

  await openLink(`${PAYMENT_RETURN_URL}?status=approved`);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('parameters of a link do not replace the typed support message', async () => {
  apiMock.onPost('/support').reply(201);
  await renderApp({ path: 'support?subject=Linked&message=Linked', isSignedIn: true });
  await enterText('Subject', 'No signal');
  await enterText('Message', 'Since landing.');

  await pressControl(/^Send/);

  expect(getRequestBodies('post', '/support')).toEqual([
    { subject: 'No signal', message: 'Since landing.' },
  ]);
});

test('a sheet does not cover the screen that a link opens', async () => {
  await renderApp({ path: 'settings', isSignedIn: true });
  await pressControl(/^Sign out/);

  await openLink('landfall://install-help');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
