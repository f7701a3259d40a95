import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from '../../utils/signIn';
import { Text } from '../ui';

/** iOS delivers no touches to a view with an opacity of 0.01 or less, which would prevent pasting. */
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One box for each digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (isFocused && index === code.length) return 'border-2 border-brand';
    return isInvalid ? 'border border-danger' : 'border border-outline';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-field ${getBorderClass(index)}`}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {code.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.verify.code')}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, { opacity: INPUT_OPACITY, color: 'transparent' }]}
      />
    </View>
  );
}
