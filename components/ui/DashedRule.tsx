import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../../constants/theme';

/** Drawn as SVG because iOS does not render a dashed border on a single side. */
export function DashedRule(): ReactElement {
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.divider} strokeWidth={2} strokeDasharray="6 4" />
    </Svg>
  );
}
