import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';

const CORNER_SIZE = 34;
const LINE_WIDTH = 4;
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner marks, centred in the free space and flattened when that is low. */
export function Viewfinder({ color, isSquare }: { color: string; isSquare: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.area}>
      <View style={isSquare ? styles.squareFrame : styles.wideFrame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[styles.corner, position, { borderColor: color, transform: [{ rotate: `${90 * index}deg` }] }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: 2 * (CORNER_SIZE + SPACING.medium),
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.gap,
  },
  wideFrame: { flex: 1, width: 270, maxHeight: 150 },
  squareFrame: { flex: 1, maxHeight: 210, aspectRatio: 1 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: RADII.dialog,
  },
});
