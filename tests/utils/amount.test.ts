import { parseAmount } from '../../utils/amount';

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  ['19.99', 1999],
  ['€ 20', 2000],
  [' 20,00\u00a0€ ', 2000],
  ['20 eur', 2000],
  ['20.', 2000],
  ['20,-', 2000],
  [',5', 50],
  ['２０', 2000],
  ['1 000', 100_000],
  ['1.000,50', 100_050],
  ['1,000.50', 100_050],
])('%j is %i minor units', (text, amountMinor) => {
  expect(parseAmount(text, 'EUR')).toEqual({ amountMinor });
});

test.each([
  ['1.000', 'ambiguous'],
  ['5,555', 'ambiguous'],
  ['5.5555', 'tooPrecise'],
  [' € ', 'empty'],
  ['-5', 'invalid'],
  ['$20', 'invalid'],
  ['1e2', 'invalid'],
  ['12 50', 'invalid'],
  ['1.2.3', 'invalid'],
  [',', 'invalid'],
])('%j is refused as %s', (text, error) => {
  expect(parseAmount(text, 'EUR')).toEqual({ error });
});

test('the currency decides the size of the minor unit', () => {
  expect(parseAmount('500', 'JPY')).toEqual({ amountMinor: 500 });
});
