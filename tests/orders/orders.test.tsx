import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { apiMock, disconnectApi } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { buildOrder, buildReceipt } from '../support/paymentFactories';
import { renderApp } from '../support/renderApp';
import { pressControl, scrollToListEnd } from '../support/userActions';

const renderOrders = () => renderApp({ path: 'orders', isSignedIn: true });
const renderReceipt = () => renderApp({ path: 'orders/order-1/receipt', isSignedIn: true });

beforeEach(() => {
  apiMock.onGet('/orders/order-1/receipt').reply(200, buildReceipt());
});

test('a new account has no orders', async () => {
  await renderOrders();

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('the orders of every page are grouped by day', async () => {
  const olderOrder = buildOrder({ id: 'order-3', createdAt: dayjs().subtract(1, 'day').toJSON() });
  apiMock
    .onGet('/orders')
    .reply(({ params }) => [
      200,
      params.cursor
        ? buildPage([buildOrder({ id: 'order-2' }), olderOrder])
        : buildPage([buildOrder()], 'page-2'),
    ]);

  await renderOrders();
  await scrollToListEnd();

  const headings = screen.getAllByText(/^(Today|Yesterday)$/);
  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('orders are shown offline after a restart', async () => {
  apiMock.onGet('/orders').reply(200, buildPage([buildOrder()]));
  const { restartApp } = await renderOrders();
  disconnectApi();

  await restartApp();

  expect(screen.getByText(/^Offline — updated/)).toBeOnTheScreen();
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('a listed order opens its status offline without an earlier visit', async () => {
  apiMock.onGet('/orders').reply(200, buildPage([buildOrder({ status: 'provisioning' })]));
  const { restartApp } = await renderOrders();
  disconnectApi();

  await restartApp('orders/order-1');

  expect(screen.getByText('Preparing your Japan eSIM')).toBeOnTheScreen();
});

test('an order without a receipt opens its status', async () => {
  const order = buildOrder({
    status: 'failed',
    failureCode: 'payment_declined',
    hasReceipt: false,
  });
  apiMock.onGet('/orders').reply(200, buildPage([order]));
  apiMock.onGet('/orders/order-1').reply(200, order);
  await renderOrders();

  await pressControl(/^Japan/);

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
});

test.each([
  'eSIM · 1 GB · 7 days',
  'Tax included (20%)',
  '€0.75',
  'Card · Visa •••• 4242',
  '8 January 2027',
  /Tax ID: XX123/,
])('the receipt shows %s', async (text) => {
  await renderReceipt();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a refunded receipt is marked', async () => {
  const receipt = buildReceipt({ refundedAt: '2027-01-09T10:00:00Z' });
  apiMock.onGet('/orders/order-1/receipt').reply(200, receipt);

  await renderReceipt();

  expect(screen.getByText('Refunded on 9 January 2027')).toBeOnTheScreen();
});

test('Share PDF names the file after the receipt', async () => {
  const { services } = await renderReceipt();

  await pressControl('Share PDF');

  expect(services.sharing.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('traveller@example.com'),
    'Landfall-2027-000001.pdf',
  );
});

test('a PDF that cannot be created is reported', async () => {
  const { services } = await renderReceipt();
  jest.mocked(services.sharing.sharePdf).mockRejectedValue(new Error('Printing failed'));

  await pressControl('Share PDF');

  expect(screen.getByText(/couldn’t create the PDF/)).toBeOnTheScreen();
});
