import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface ScreenProps extends ScreenBodyProps {
  title?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** The frame of a stack screen. */
export function Screen({ title, action, footer, ...bodyProps }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise stay as a gap above it.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-surface"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 px-gutter py-2">
          <View className="h-11 w-11">
            {navigation.canGoBack() && (
              <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            )}
          </View>
          <View className="flex-1">
            {title !== undefined && (
              <Text variant="subheading" role="heading" numberOfLines={2} className="text-center">
                {title}
              </Text>
            )}
          </View>
          <View className="w-11">{action}</View>
        </View>
        <ScreenBody {...bodyProps} />
        {footer ? (
          <View className="gap-2 border-t border-surface-muted px-gutter py-3">{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
