import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useSheetModality } from './SheetProvider';
import { Text } from './Text';
import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Rendered outside the navigator, so it cannot call `useNavigation`. */
  children: ReactNode;
}

/** Screen readers skip it: its default label is English, and the sheet has a Close button. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** Presents itself on mount, and closes with an animation on unmount. */
function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useSheetModality();
  useAnnouncement(title);

  // The library's own close on unmount is cancelled by the keyboard hiding, which leaves the sheet
  // mounted off screen; `dismiss` is not. The ref is still set in the cleanup of a layout effect.
  const dismissModal = useEffectEvent(() => modalRef.current?.dismiss());
  useLayoutEffect(() => () => dismissModal(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // After an unmount the owner has closed this sheet already, and may have opened the next one.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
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
          onAccessibilityEscape={onClose}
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

/**
 * Each opening mounts a new modal. One that is reused cannot be presented again if `dismiss` was
 * called after a swipe had closed it, or if it rendered while it was closing.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // A notification, a link or a recovered payment can open another screen beneath the sheet.
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...props} /> : null;
}
