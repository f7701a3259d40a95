import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type CountUpdater = (update: (openCount: number) => number) => void;

const OpenCountContext = createContext<CountUpdater | null>(null);

/** Hides the app from screen readers while the calling sheet is mounted. */
export function useSheetModality(): void {
  const updateOpenCount = use(OpenCountContext);
  useEffect(() => {
    updateOpenCount?.((openCount) => openCount + 1);
    return () => updateOpenCount?.((openCount) => openCount - 1);
  }, [updateOpenCount]);
}

/** Hosts the sheets. `aria-modal` does not keep VoiceOver or TalkBack out of the screen behind. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <BottomSheetModalProvider>
      <View
        className="flex-1"
        // A flattened view would remount its native children when the props below change.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        <OpenCountContext value={setOpenCount}>{children}</OpenCountContext>
      </View>
    </BottomSheetModalProvider>
  );
}
