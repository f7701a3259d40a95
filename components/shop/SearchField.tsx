import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, fonts, shadows } from '../../constants/theme';
import { Icon, IconButton, SELECTION_COLORS } from '../ui';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`mx-gutter mb-2 mt-1 flex-row items-center gap-3 rounded-full border bg-surface pl-5 pr-1.5 ${isFocused ? 'border-brand' : 'border-divider'}`}
      style={{ boxShadow: shadows.card }}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        {...SELECTION_COLORS}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 52,
          padding: 0,
          fontFamily: fonts.regular,
          fontSize: 15,
          color: colors.content,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('shop.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
