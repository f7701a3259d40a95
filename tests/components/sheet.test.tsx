import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function openSignOutSheet() {
  await renderApp({ path: 'settings', isSignedIn: true });
  await pressControl(/^Sign out/);
}

test('screen readers reach only the open sheet', async () => {
  await openSignOutSheet();

  expect(screen.getAllByRole('heading')).toHaveLength(1);
  expect(screen.queryByLabelText('Bottom sheet backdrop')).toBeNull();
});

test('screen readers reach the screen again after the sheet closes', async () => {
  await openSignOutSheet();

  await pressControl('Cancel');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a sheet that closes before its first layout is removed', async () => {
  await openSignOutSheet();

  await pressControl('Cancel');

  expect(screen.queryByText('Cancel', { includeHiddenElements: true })).toBeNull();
});

test('Android back closes the sheet and not the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSignOutSheet();

  act(() => void addListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  await advanceTime(600);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
