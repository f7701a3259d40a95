import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors } from '../../constants/theme';

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Rendered outside the navigator, so it cannot call `useNavigation`. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: 25,
        borderTopRightRadius: 25,
      }}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-gutter pt-2"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="h-1 w-10 self-center rounded-full bg-divider" />
          <View className="flex-row items-center gap-3">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
