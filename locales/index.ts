import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { tr } from './tr';
import type { Locale } from '../types/models';

export const MESSAGES: Record<Locale, typeof en> = { en, de, es, fr, tr };

/** Each language's name in that language, in the order of the pickers. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  tr: 'Türkçe',
};

export const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(LOCALES.map((code) => [code, { translation: MESSAGES[code] }])),
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
