import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationCover } from './DestinationCover';
import { shadows } from '../../constants/theme';

const styles = StyleSheet.create({
  side: { position: 'absolute', top: '13%', width: '40%', height: '80%', borderRadius: 16 },
  left: { left: '4%', transform: [{ rotate: '-11deg' }] },
  right: { right: '4%', transform: [{ rotate: '11deg' }] },
  center: { flex: 1, borderRadius: 14 },
});

/** Three overlapping covers. It takes the available width, up to 330 points. */
export function CoverFan(): ReactElement {
  return (
    <View
      aria-hidden
      className="w-full max-w-[330px] items-center self-center"
      style={{ aspectRatio: 330 / 214 }}
    >
      <DestinationCover destinationId="IT" style={[styles.side, styles.left]} />
      <DestinationCover destinationId="JP" style={[styles.side, styles.right]} />
      <View
        className="h-[90%] w-[44%] rounded-[18px] bg-surface p-1"
        style={{ boxShadow: shadows.raised }}
      >
        <DestinationCover destinationId="europe" style={styles.center} />
      </View>
    </View>
  );
}
