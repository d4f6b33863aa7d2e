import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Die } from '../engine/document/schema';
import { createDieOutline } from '../engine/geometry/die';
import { createScale } from '../engine/geometry/matrix';
import { formatPathData, transformPath } from '../engine/geometry/path';
import { PALETTES } from '../theme/colors';

const SHADOW_EXTENT = 8;
const SHADOW_OFFSET_Y = 1.5;
/** Stacked translucent strokes stand in for a blur, which react-native-svg scales differently on each platform. */
const STROKE_WIDTHS = [2, 4, 6, 8, 11];

interface DieShadowProps {
  die: Die;
  /** Points per millimetre. */
  scale: number;
  children: ReactNode;
}

/** A view of the die's size, with a soft shadow in the die's shape behind `children`. */
export function DieShadow({ die, scale, children }: DieShadowProps): ReactElement {
  const [width, height] = [die.w * scale, die.h * scale];
  const [shadowWidth, shadowHeight] = [width + 2 * SHADOW_EXTENT, height + 2 * SHADOW_EXTENT];
  const outline = formatPathData(transformPath(createScale(scale), createDieOutline(die)));
  return (
    <View aria-hidden style={[styles.label, { width, height }]}>
      <Svg
        width={shadowWidth}
        height={shadowHeight}
        viewBox={`${-SHADOW_EXTENT} ${-SHADOW_EXTENT} ${shadowWidth} ${shadowHeight}`}
        style={styles.shadow}
      >
        {STROKE_WIDTHS.map((strokeWidth) => (
          <Path
            key={strokeWidth}
            d={outline}
            fill="none"
            stroke={PALETTES.dark.background}
            strokeOpacity={0.035}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { pointerEvents: 'none' },
  shadow: { position: 'absolute', left: -SHADOW_EXTENT, top: SHADOW_OFFSET_Y - SHADOW_EXTENT },
});
