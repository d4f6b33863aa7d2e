import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alignment } from '../../../engine/document/elementSchema';
import { clamp, type Box, type Point } from '../../../engine/geometry/box';
import { ALIGNMENT_FACTORS } from '../../../engine/text/textLayout';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface AnchoredViewProps {
  anchor: Point;
  /** The part of the view that lies at `anchor`. */
  alignment?: Alignment;
  /** The view moves from `anchor` as far as it must to stay inside. */
  limits: Box;
  children: ReactNode;
}

const ESTIMATED_SIZE = { w: 120, h: 22 };

export function AnchoredView({ anchor, alignment = 'center', limits, children }: AnchoredViewProps): ReactElement {
  const [{ w, h }, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  const translateX = clamp(anchor.x - w * ALIGNMENT_FACTORS[alignment], limits.x, limits.x + limits.w - w);
  const translateY = clamp(anchor.y - h / 2, limits.y, limits.y + limits.h - h);
  return (
    <View
      onLayout={handleLayout}
      style={[styles.anchored, { maxWidth: limits.w, transform: [{ translateX }, { translateY }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ anchored: { position: 'absolute', pointerEvents: 'none' } });
