import { getCurrencyDigits } from './format';

export type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'tooPrecise';

export type ParsedAmount = { amountMinor: number } | { error: AmountError };

const GROUP_LENGTH = 3;

/** `1.234,56` or `1,234.56`: the two separators differ, so the last one is the decimal one. */
const GROUPED_AMOUNT = /^\d{1,3}([.,])\d{3}(?:\1\d{3})*(?!\1)[.,]\d*$/;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;

function removeCurrency(text: string, currency: string): string {
  const zero = new Intl.NumberFormat('en', { style: 'currency', currency }).format(0);
  const symbol = zero.replace(/[\d\s.,]/g, '');
  return text.toUpperCase().replace(currency, '').replace(symbol, '').trim();
}

/** Reads an amount with either decimal separator, with or without the sign or code of `currency`. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  let amountText = removeCurrency(text.normalize('NFKC'), currency);
  if (amountText === '') return { error: 'empty' };
  // Spaces and apostrophes can only group thousands, and `20,-` is German for `20,00`.
  amountText = amountText.replace(/(\d)[ '’](?=\d{3}(?!\d))/g, '$1').replace(/([.,])[-–]$/, '$1');
  const groupSeparator = GROUPED_AMOUNT.exec(amountText)?.[1];
  if (groupSeparator) amountText = amountText.replaceAll(groupSeparator, '');

  const [, units = '', fraction = ''] = PLAIN_AMOUNT.exec(amountText) ?? [];
  if (units === '' && fraction === '') return { error: 'invalid' };
  const digitCount = getCurrencyDigits(currency);
  if (fraction.length > digitCount) {
    const couldBeGrouped = fraction.length === GROUP_LENGTH && !groupSeparator;
    return { error: couldBeGrouped ? 'ambiguous' : 'tooPrecise' };
  }
  return { amountMinor: Number(units + fraction.padEnd(digitCount, '0')) };
}
