import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { findOutline } from './artwork';
import { colors } from '../../constants/theme';

interface DestinationOutlineProps {
  destinationId: string;
  /** Sets the size. The outline is centered in it and keeps its aspect ratio. */
  style: StyleProp<ViewStyle>;
  color?: string;
  /** Color of the borders between the countries of a region. */
  borderColor?: string;
}

export function DestinationOutline({
  destinationId,
  style,
  color = colors.inverse,
  borderColor,
}: DestinationOutlineProps): ReactElement | null {
  const outline = findOutline(destinationId);
  if (!outline) {
    return null;
  }
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${outline.width} ${outline.height}`}>
        <Path
          d={outline.path}
          fill={color}
          stroke={borderColor ?? color}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
