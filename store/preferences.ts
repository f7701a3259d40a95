import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { LOCALES } from '../locales';
import type { Locale } from '../types/models';

interface PreferencesState {
  locale: Locale;
  hasCompletedOnboarding: boolean;
}

export function getDeviceLocale(): Locale {
  const deviceLanguage = getLocales()[0]?.languageCode;
  return LOCALES.find((locale) => locale === deviceLanguage) ?? 'en';
}

function getInitialState(): PreferencesState {
  return { locale: getDeviceLocale(), hasCompletedOnboarding: false };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: getInitialState,
  reducers: {
    localeSelected(state, action: PayloadAction<Locale>) {
      state.locale = action.payload;
    },
    onboardingCompleted(state) {
      state.hasCompletedOnboarding = true;
    },
  },
});

export const { localeSelected, onboardingCompleted } = preferencesSlice.actions;
