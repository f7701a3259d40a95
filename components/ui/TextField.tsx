import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { SELECTION_COLORS } from './selectionColors';
import { Text } from './Text';
import { colors, fonts } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | undefined;
  hint?: string;
  trailing?: ReactNode;
  inputRef?: RefObject<TextInput | null>;
}

/** An outlined field with its label inside and its error or hint below. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  inputRef,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const defaultRef = useRef<TextInput>(null);
  const ref = inputRef ?? defaultRef;
  // BottomSheetTextInput moves the sheet above the keyboard. It throws on blur in a browser.
  const isInNativeSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = (isInNativeSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const focusClass = isFocused ? 'border-brand' : 'border-outline';
  useAnnouncement(error);

  return (
    <View className={`gap-1.5 ${className}`}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => ref.current?.focus()}
        className={`flex-row items-center gap-2 rounded-field border px-4 py-2 ${error ? 'border-danger' : focusClass}`}
      >
        <View className="flex-1">
          <Text variant="caption" color={isFocused ? 'brand' : 'muted'} aria-hidden>
            {label}
          </Text>
          <Input
            ref={ref}
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.muted}
            {...SELECTION_COLORS}
            style={{
              minHeight: inputProps.multiline ? 132 : 28,
              padding: 0,
              fontFamily: fonts.regular,
              fontSize: 17,
              color: colors.content,
              textAlignVertical: inputProps.multiline ? 'top' : 'center',
              outlineStyle: 'solid',
              outlineWidth: 0,
            }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {trailing}
      </Pressable>
      {error ? (
        <View role="alert" className="flex-row gap-1.5 px-1">
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : (
        hint && (
          <Text variant="caption" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
