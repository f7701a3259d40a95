import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LANGUAGE_NAMES, LOCALES } from '../../locales';
import { localeSelected } from '../../store/preferences';
import { Text, Touchable } from '../ui';

/** One radio button for each language. A choice takes effect at once. */
export function LanguageList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLocale = useAppSelector((state) => state.preferences.locale);
  return (
    <View
      role="radiogroup"
      aria-label={t('onboarding.welcome.language')}
      className="w-full flex-row flex-wrap gap-2"
    >
      {LOCALES.map((locale) => {
        const isSelected = locale === selectedLocale;
        const colorClass = isSelected ? 'border-brand bg-brand' : 'border-divider bg-surface';
        return (
          <Touchable
            key={locale}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={locale}
            onPress={() => dispatch(localeSelected(locale))}
            className={`min-h-11 min-w-[30%] grow items-center justify-center rounded-full border px-2.5 ${colorClass}`}
          >
            <Text weight="medium" color={isSelected ? 'inverse' : 'content'}>
              {LANGUAGE_NAMES[locale]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
