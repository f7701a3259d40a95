import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Locale, PlanTerms } from '../types/models';

const MB_PER_GB = 1000;

/** British English gives day-first dates and a 24-hour clock, like the other four languages. */
const LANGUAGE_TAGS: Record<Locale, string> = {
  en: 'en-GB',
  de: 'de',
  es: 'es',
  fr: 'fr',
  tr: 'tr',
};

/** An ISO 8601 string or epoch milliseconds. */
type Timestamp = string | number;

export interface Formatter {
  locale: Locale;
  formatNumber(value: number): string;
  formatMoney(amountMinor: number, currency: string): string;
  /** "905 MB" or "1.83 GB", rounded down. */
  formatData(megabytes: number): string;
  /** "5 GB" or "Unlimited". */
  formatAllowance(plan: Pick<PlanTerms, 'dataMB'>): string;
  /** "512 kbit/s". */
  formatSpeed(kilobitsPerSecond: number): string;
  /** "09:12". */
  formatTime(timestamp: Timestamp): string;
  /** "4 Feb", with the year unless it is the current one. */
  formatDate(timestamp: Timestamp): string;
  /** "4 February 2027". */
  formatLongDate(timestamp: Timestamp): string;
  /** The long date in UTC, as receipts state it. */
  formatUtcDate(timestamp: Timestamp): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(timestamp: Timestamp): string;
  /** The time, preceded by the date unless it is today. */
  formatTimestamp(timestamp: Timestamp): string;
}

/** The number of decimal digits of `currency`'s minor unit: 2 for EUR, 0 for JPY. */
export function getCurrencyDigits(currency: string): number {
  const options = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return options.maximumFractionDigits ?? 2;
}

export function createFormatter(locale: Locale, t: TFunction): Formatter {
  const tag = LANGUAGE_TAGS[locale];
  // Constructing an Intl formatter is slow on Hermes, and list rows format money as they scroll.
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  const moneyFormats = new Map<string, { format: Intl.NumberFormat; minorPerUnit: number }>();

  function formatMoney(amountMinor: number, currency: string): string {
    const entry = moneyFormats.get(currency) ?? {
      format: new Intl.NumberFormat(tag, { style: 'currency', currency }),
      minorPerUnit: 10 ** getCurrencyDigits(currency),
    };
    moneyFormats.set(currency, entry);
    return entry.format.format(amountMinor / entry.minorPerUnit);
  }

  function formatData(megabytes: number): string {
    if (megabytes > 0 && megabytes < MB_PER_GB) {
      return t('common.megabytes', { value: numberFormat.format(megabytes) });
    }
    const gigabytes = (megabytes - (megabytes % 10)) / MB_PER_GB;
    return t('common.gigabytes', { value: numberFormat.format(gigabytes) });
  }

  // Date formats are not kept: each one fixes the time zone, which changes as the user travels.
  function formatInstant(timestamp: Timestamp, options: Intl.DateTimeFormatOptions): string {
    return new Intl.DateTimeFormat(tag, options).format(dayjs(timestamp).toDate());
  }

  function formatTime(timestamp: Timestamp): string {
    return formatInstant(timestamp, { hour: '2-digit', minute: '2-digit' });
  }

  function formatDate(timestamp: Timestamp): string {
    const year = dayjs().isSame(timestamp, 'year') ? undefined : 'numeric';
    return formatInstant(timestamp, { day: 'numeric', month: 'short', year });
  }

  function formatDay(timestamp: Timestamp): string {
    if (dayjs().isSame(timestamp, 'day')) return t('common.today');
    if (dayjs().subtract(1, 'day').isSame(timestamp, 'day')) return t('common.yesterday');
    return formatDate(timestamp);
  }

  return {
    locale,
    formatMoney,
    formatData,
    formatTime,
    formatDate,
    formatDay,
    formatNumber: (value) => numberFormat.format(value),
    formatAllowance: ({ dataMB }) => (dataMB === null ? t('common.unlimited') : formatData(dataMB)),
    formatSpeed: (kilobitsPerSecond) =>
      t('common.kilobitsPerSecond', { value: numberFormat.format(kilobitsPerSecond) }),
    formatLongDate: (timestamp) =>
      formatInstant(timestamp, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatUtcDate: (timestamp) =>
      formatInstant(timestamp, { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' }),
    formatTimestamp: (timestamp) =>
      dayjs().isSame(timestamp, 'day')
        ? formatTime(timestamp)
        : `${formatDate(timestamp)}, ${formatTime(timestamp)}`,
  };
}
