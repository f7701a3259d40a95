import { act, screen } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/push';
import { apiMock } from '../support/apiMock';
import { buildEsim, buildPage } from '../support/factories';
import { buildNotification, mockInbox } from '../support/inboxFactories';
import { advanceTime, renderApp } from '../support/renderApp';

const MESSAGE = { id: 'message-1', kind: 'esim_ready', targetId: 'esim-1' } as const;

async function launchWithPush(push = createFakePush(), isSignedIn = true) {
  const esim = buildEsim({ label: 'Tokyo trip' });
  apiMock.onGet('/esims').reply(200, buildPage([esim]));
  apiMock.onGet('/esims/esim-1').reply(200, esim);
  return { push, ...(await renderApp({ isSignedIn, services: { push } })) };
}

test.each([true, false])('with isSignedIn=%s, registration matches', async (isSignedIn) => {
  const { push } = await launchWithPush(createFakePush(), isSignedIn);
  expect(push.isRegistered).toBe(isSignedIn);
});

test('unregisters when the session ends', async () => {
  const { push } = await launchWithPush();
  apiMock.onGet('/notifications').reply(401);
  push.injectMessage(MESSAGE);
  await advanceTime(100);
  expect(push.isRegistered).toBe(false);
});

test('a message refreshes the unread count', async () => {
  const { push } = await launchWithPush();
  mockInbox(buildNotification());
  push.injectMessage(MESSAGE);
  expect(await screen.findByRole('tab', { name: 'Inbox, unread: 1' })).toBeVisible();
});

test('a tap opens the eSIM', async () => {
  const { push } = await launchWithPush();
  act(() => push.injectOpen(MESSAGE));
  expect(await screen.findByRole('heading', { name: 'Tokyo trip' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the eSIM', async () => {
  const push = createFakePush();
  push.injectOpen(MESSAGE);
  await launchWithPush(push);
  expect(await screen.findByRole('heading', { name: 'Tokyo trip' })).toBeOnTheScreen();
});

test('does not ask for permission before a purchase', async () => {
  const { push } = await launchWithPush();
  expect(push.permissionRequestCount).toBe(0);
});

test('asks for permission once, after the first eSIM is ready', async () => {
  const { push, restartApp } = await launchWithPush();
  mockInbox(buildNotification());
  push.injectMessage(MESSAGE);
  await advanceTime(100);
  expect(push.permissionRequestCount).toBe(1);
  await restartApp();
  expect(push.permissionRequestCount).toBe(1);
});
