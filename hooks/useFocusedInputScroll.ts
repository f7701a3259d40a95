import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { getRevealingOffset } from '../utils/scrollOffset';

type ScrollProps = Pick<ScrollViewProps, 'innerViewRef' | 'onLayout' | 'onScroll'> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Props for a `ScrollView` that keep its focused input in view. `KeyboardAvoidingView` only
 * shrinks the view, which can leave a low field behind the footer.
 */
export function useFocusedInputScroll(): ScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!contentRef.current) return;
    // The callback does not run for an input outside the content, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = getRevealingOffset(viewportRef.current, { top, height });
        if (y !== viewportRef.current.top) scrollViewRef.current?.scrollTo({ y });
      },
    );
  }, []);

  // iOS shrinks the view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      if (Keyboard.isVisible()) revealFocusedInput();
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };
}
