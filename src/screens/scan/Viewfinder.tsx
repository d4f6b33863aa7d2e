import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RADII, SPACING } from '../../theme/metrics';

const CORNER_SIZE = 34;
const LINE_WIDTH = 4;
const MIN_HEIGHT = 2 * (CORNER_SIZE + SPACING.medium);
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface ViewfinderProps {
  color: string;
  isSquare: boolean;
  /** Lets a sibling take all of its height. The marks disappear once they no longer fit. */
  isCollapsible: boolean;
}

/** Four corner marks, centred in the free space and flattened when that is low. */
export function Viewfinder({ color, isSquare, isCollapsible }: ViewfinderProps): ReactElement {
  const [size, handleLayout] = useLayoutSize({ w: 0, h: MIN_HEIGHT });
  const isCollapsed = isCollapsible && size.h < MIN_HEIGHT;
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.area, !isCollapsible && { minHeight: MIN_HEIGHT }]}>
      <View style={[isSquare ? styles.squareFrame : styles.wideFrame, isCollapsed && styles.collapsed]}>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.gap,
  },
  wideFrame: { flex: 1, width: 270, maxHeight: 150 },
  squareFrame: { flex: 1, maxHeight: 210, aspectRatio: 1 },
  collapsed: { opacity: 0 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: RADII.dialog,
  },
});
