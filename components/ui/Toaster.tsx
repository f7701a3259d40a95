import type { ReactElement } from 'react';
import { Toaster as SonnerToaster } from 'sonner-native';

import { colors, fonts } from '../../constants/theme';

export function Toaster(): ReactElement {
  return (
    <SonnerToaster
      position="top-center"
      theme="light"
      toastOptions={{
        style: { borderWidth: 1, borderColor: colors.divider },
        titleStyle: { fontFamily: fonts.medium, fontWeight: 'normal', color: colors.content },
        descriptionStyle: { fontFamily: fonts.regular, color: colors.muted },
      }}
    />
  );
}
