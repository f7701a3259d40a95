import type { i18n as I18n } from 'i18next';

import { useAppSelector } from './useStore';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Locale } from '../types/models';
import { createFormatter, type Formatter } from '../utils/format';

const formatters: Partial<Record<Locale, Formatter>> = {};

/** The formatter of the chosen language, shared by all components. */
export function useFormat(): Formatter {
  const { i18n } = useRuntime();
  const locale = useAppSelector((state) => state.preferences.locale);
  return getFormatter(locale, i18n);
}

function getFormatter(locale: Locale, translator: I18n): Formatter {
  formatters[locale] ??= createFormatter(locale, translator.getFixedT(locale));
  return formatters[locale];
}
