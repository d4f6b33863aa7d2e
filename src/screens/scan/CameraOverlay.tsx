import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../components/LabelArtwork';
import { SchemeOverride } from '../../components/SchemeOverride';
import { PALETTES } from '../../theme/colors';

const SCRIM_HEIGHT = 220;

/** Keeps `children` legible at the top of any camera picture: they have the dark theme, on a dark scrim. */
export function CameraOverlay({ children }: { children: ReactNode }): ReactElement {
  const gradientId = useSvgId();
  const color = PALETTES.dark.background;
  return (
    <SchemeOverride scheme="dark">
      <Svg width="100%" height={SCRIM_HEIGHT} style={styles.scrim}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.9} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.65} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={SCRIM_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </SchemeOverride>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
