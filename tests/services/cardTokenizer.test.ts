import { inspect } from 'node:util';

import { createCardTokenizer } from '../../services/cardTokenizer';
import { apiMock } from '../support/apiMock';

const CARD = { number: '4242424242424242', expiryMonth: 12, expiryYear: 2030, cvc: '123' };
const TOKEN = { token: 'tok_1', brand: 'visa', last4: '4242' };

function tokenizeCard() {
  const settings = { url: 'https://payments.example.com', publishableKey: 'pk_1' };
  return createCardTokenizer(settings).tokenizeCard(CARD);
}

test('returns the token of an accepted card', async () => {
  apiMock.onPost('/tokens').reply(201, TOKEN);
  expect(await tokenizeCard()).toEqual(TOKEN);
});

test('sends the card to the processor with the publishable key', async () => {
  apiMock.onPost('/tokens').reply(201, TOKEN);
  await tokenizeCard();
  expect(apiMock.history.post).toMatchObject([
    {
      baseURL: 'https://payments.example.com',
      headers: { Authorization: 'Bearer pk_1' },
      data: JSON.stringify(CARD),
    },
  ]);
});

test('returns null for a refused card', async () => {
  apiMock.onPost('/tokens').reply(422, { code: 'invalid_card' });
  expect(await tokenizeCard()).toBeNull();
});

test.each([401, 500])('rejects on status %d', async (status) => {
  apiMock.onPost('/tokens').reply(status);
  await expect(tokenizeCard()).rejects.toThrow(`status code ${status}`);
});

test('keeps the card number out of the error', async () => {
  apiMock.onPost('/tokens').timeout();
  const error = await tokenizeCard().catch((reason) => reason);
  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null })).not.toContain(CARD.number);
});
