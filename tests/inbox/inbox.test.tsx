import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { RefreshControl } from 'react-native';

import { OrderStatusScreen } from '../../app/checkout/OrderStatusScreen';
import { apiMock, disconnectApi } from '../support/apiMock';
import {
  buildInboxPage,
  buildNotification,
  LOW_DATA,
  mockInbox,
  REFUND,
} from '../support/inboxFactories';
import { renderApp } from '../support/renderApp';
import { pressControl, scrollToListEnd } from '../support/userActions';

function openInbox() {
  return renderApp({ path: 'inbox', isSignedIn: true });
}

test('asks a guest to sign in', async () => {
  await renderApp({ path: 'inbox' });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an empty inbox leads to the Shop', async () => {
  await openInbox();
  await pressControl('Shop');
  expect(screen.getByRole('tab', { name: 'Shop' })).toBeSelected();
});

test('groups messages by day', async () => {
  const yesterday = dayjs().subtract(1, 'day').toISOString();
  mockInbox(
    buildNotification(),
    buildNotification({ id: 'message-2' }),
    buildNotification({ id: 'message-3', createdAt: yesterday }),
  );
  await openInbox();
  const headings = screen.getAllByRole('heading').map((heading) => heading.children[0]);
  expect(headings).toEqual(['Inbox', 'Today', 'Yesterday']);
});

test('marks only unread messages as unread', async () => {
  mockInbox(buildNotification(LOW_DATA), buildNotification({ id: 'message-2', read: true }));
  await openInbox();
  expect(screen.getByRole('button', { name: /^Unread/ })).toHaveTextContent(/Data is running low/);
});

test('the tab shows the unread count', async () => {
  mockInbox(buildNotification(), buildNotification({ id: 'message-2' }));
  await renderApp({ isSignedIn: true });
  expect(screen.getByRole('tab', { name: 'Inbox, unread: 2' })).toBeVisible();
});

test('opening a message marks it as read', async () => {
  mockInbox(buildNotification());
  await openInbox();
  await pressControl(/Your eSIM is ready/);
  expect(apiMock.history.patch).toContainEqual(
    expect.objectContaining({ url: '/notifications/message-1', data: '{"read":true}' }),
  );
});

test('a refund opens its order', async () => {
  mockInbox(buildNotification(REFUND));
  await openInbox();
  await pressControl(/refunded/);
  expect(screen.UNSAFE_getByType(OrderStatusScreen).props.route.params).toEqual({
    orderId: 'order-1',
  });
});

test('marks all messages as read', async () => {
  mockInbox(buildNotification());
  apiMock.onPost('/notifications/read-all').reply(() => {
    mockInbox(buildNotification({ read: true }));
    return [204];
  });
  await openInbox();
  await pressControl('Mark all as read');
  expect(screen.getByText('You’re all caught up')).toBeVisible();
});

test('reports a failure to mark all as read', async () => {
  mockInbox(buildNotification());
  apiMock.onPost('/notifications/read-all').reply(500);
  await openInbox();
  await pressControl('Mark all as read');
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const firstPage = buildInboxPage([buildNotification()], 'cursor-1');
  const secondPage = buildInboxPage([buildNotification({ id: 'message-2', ...LOW_DATA })]);
  apiMock
    .onGet('/notifications')
    .reply(({ params }) => [200, params.cursor === 'cursor-1' ? secondPage : firstPage]);
  await openInbox();

  await scrollToListEnd();

  expect(await screen.findByText('Data is running low')).toBeVisible();
});

test('pull to refresh shows a new message', async () => {
  mockInbox(buildNotification());
  await openInbox();
  mockInbox(buildNotification({ id: 'message-2', ...LOW_DATA }), buildNotification());
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('Data is running low')).toBeVisible();
});

test('recovers from a failed load', async () => {
  apiMock.onGet('/notifications').reply(500);
  await openInbox();
  mockInbox(buildNotification());
  await pressControl('Try again');
  expect(screen.getByText('Your eSIM is ready')).toBeVisible();
});

test('shows cached messages after an offline restart', async () => {
  mockInbox(buildNotification());
  const { restartApp } = await openInbox();
  disconnectApi();
  await restartApp();
  expect(screen.getByText('Your eSIM is ready')).toBeVisible();
  expect(screen.getByText(/^Offline — updated/)).toBeVisible();
});
