import { createI18n } from '../../locales';
import type { Locale } from '../../types/models';
import { createFormatter } from '../../utils/format';

function getFormatter(locale: Locale) {
  return createFormatter(locale, createI18n(locale).t);
}

test.each([
  ['en', 123450, 'EUR', '€1,234.50'],
  ['de', 123450, 'EUR', '1.234,50\u00a0€'],
  ['tr', 450, 'EUR', '€4,50'],
  ['de', 450, 'JPY', '450\u00a0¥'],
] as const)('%s formats %i minor units of %s as %s', (locale, amountMinor, currency, expected) => {
  expect(getFormatter(locale).formatMoney(amountMinor, currency)).toBe(expected);
});

test.each([
  ['en', 0, '0 GB'],
  ['en', 905, '905 MB'],
  ['en', 1000, '1 GB'],
  ['en', 4999, '4.99 GB'],
  ['fr', 1800, '1,8 Go'],
] as const)('%s formats %i MB as %s', (locale, megabytes, expected) => {
  expect(getFormatter(locale).formatData(megabytes)).toBe(expected);
});

test.each([
  ['2027-01-11T09:12', '09:12'],
  ['2027-01-08T09:12', '8 Jan, 09:12'],
  ['2026-12-08T09:12', '8 Dec 2026, 09:12'],
])('on 11 January 2027, the timestamp %s reads %s', (timestamp, expected) => {
  jest.setSystemTime(new Date('2027-01-11T12:00'));

  expect(getFormatter('en').formatTimestamp(timestamp)).toBe(expected);
});
