import { formatCardNumber, formatExpiry, parseCard } from '../../utils/card';

const VALID_CARD = { number: '4242 4242 4242 4242', expiry: '04/29', cvc: '123' };

beforeEach(() => jest.setSystemTime(new Date('2027-06-15T12:00:00Z')));

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  [' 4242-4242 4242\u00a04242\n', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
])('the number %j is formatted as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['0429', '04/29'],
  ['4', '04'],
  ['1', '1'],
  ['1/29', '01/29'],
  ['04/', '04'],
  ['04 / 29', '04/29'],
  ['04/202', '04/202'],
  ['04/2029', '04/29'],
  ['2029-04', '04/29'],
  ['04/291', '04/29'],
])('the expiry date %j is formatted as %j', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test('a card is parsed to digits and a four-digit year', () => {
  expect(parseCard(VALID_CARD)).toEqual({
    number: '4242424242424242',
    expiryMonth: 4,
    expiryYear: 2029,
    cvc: '123',
  });
});

test('a card is valid through its month of expiry', () => {
  expect(parseCard({ ...VALID_CARD, expiry: '06/27' })).not.toBeNull();
});

test.each([
  { number: '4242 4242 4242 4241' },
  { expiry: '05/27' },
  { expiry: '13/29' },
  { cvc: '12' },
  { number: '3782 822463 10005', cvc: '123' },
])('a card with %j is invalid', (changes) => {
  expect(parseCard({ ...VALID_CARD, ...changes })).toBeNull();
});
