import { Platform, type TextInputProps } from 'react-native';

import { colors } from '../../constants/theme';

const color = colors['brand-fill'];

/** Props of every text input. Android draws `selectionColor` opaque behind the selected text. */
export const SELECTION_COLORS: TextInputProps =
  Platform.OS === 'android'
    ? { selectionColor: `${color}40`, cursorColor: color, selectionHandleColor: color }
    : { selectionColor: color };
