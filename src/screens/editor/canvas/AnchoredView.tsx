import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, type Box, type Point } from '../../../engine/geometry/box';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface AnchoredViewProps {
  center: Point;
  /** The view moves from `center` as far as it must to stay inside. */
  limits: Box;
  children: ReactNode;
}

const ESTIMATED_SIZE = { w: 120, h: 22 };

export function AnchoredView({ center, limits, children }: AnchoredViewProps): ReactElement {
  const [{ w, h }, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  const translateX = clamp(center.x - w / 2, limits.x, limits.x + limits.w - w);
  const translateY = clamp(center.y - h / 2, limits.y, limits.y + limits.h - h);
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
