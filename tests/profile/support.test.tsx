import { screen } from '@testing-library/react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import { mockEsims } from '../support/esimFactories';
import { buildEsim } from '../support/factories';
import { buildOrder } from '../support/paymentFactories';
import { renderApp } from '../support/renderApp';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

const DISCARD_QUESTION = 'Discard your message?';

function renderSupport(query = '') {
  return renderApp({ path: `support${query}`, isSignedIn: true });
}

beforeEach(() => {
  apiMock.onGet('/orders/order-1').reply(200, buildOrder());
  mockEsims(buildEsim({ label: 'Tokyo trip' }));
  apiMock.onPost('/support').reply(201, {});
});

test.each([
  ['esimId', 'esim-1', 'My eSIM: Tokyo trip'],
  ['orderId', 'order-1', 'My order: Japan'],
])('opened with %s, the request names and references it', async (name, id, subject) => {
  await renderSupport(`?${name}=${id}`);
  await enterText('Message', ' No signal\n');

  await pressControl('Send message');

  expect(getRequestBodies('post', '/support')).toEqual([
    { subject, message: 'No signal', [name]: id },
  ]);
});

test.each([
  ['blank', '  ', 'Tell us how we can help.'],
  ['too long', 'x'.repeat(4001), 'Use at most 4000 characters.'],
])('a message that is %s is refused', async (_, message, expectedError) => {
  await renderSupport('?esimId=esim-1');
  await enterText('Message', message);

  await pressControl('Send message');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/support')).toEqual([]);
});

test('a failed request keeps the text', async () => {
  apiMock.onPost('/support').networkError();
  await renderSupport('?esimId=esim-1');
  await enterText('Message', 'No signal');

  await pressControl('Send message');

  expect(screen.getByText(/We couldn’t reach Landfall/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('No signal');
});

test('leaving with typed text asks first', async () => {
  await renderSupport();
  await enterText('Message', 'No signal');

  await pressControl('Back');

  expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
});

test('discarding the text leaves the screen', async () => {
  await renderSupport();
  await enterText('Message', 'No signal');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.getByText('Where to next?')).toBeOnTheScreen();
});

test('a prefilled subject alone does not prevent leaving', async () => {
  await renderSupport('?esimId=esim-1');

  await pressControl('Back');

  expect(screen.getByText('Where to next?')).toBeOnTheScreen();
});

test('a sent message does not prevent leaving', async () => {
  await renderSupport('?esimId=esim-1');
  await enterText('Message', 'No signal');
  await pressControl('Send message');

  await pressControl('Done');

  expect(screen.getByText('Where to next?')).toBeOnTheScreen();
});

test('a guest can read the address offline without an earlier visit', async () => {
  const { restartApp } = await renderApp();
  disconnectApi();

  await restartApp('support');

  expect(screen.getByText('support@example.com')).toBeOnTheScreen();
});
