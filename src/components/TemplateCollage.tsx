import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { getFitScale } from '../engine/geometry/box';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTemplateThumbnail } from '../hooks/useTemplateThumbnail';
import { ACCENTS, applyOpacity } from '../theme/colors';
import { FADE_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { COLLAGE_LAYOUTS, type CollageLabel, type CollageLayout } from './collageLayouts';
import { DieShadow } from './DieShadow';

/** A four-pointed star of radius 1 about the origin. */
const SPARKLE_PATH = 'M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z';
const RING_GAP = 12;

function Backdrop({ layout, scale }: { layout: CollageLayout; scale: number }): ReactElement {
  const { colors } = useTheme();
  const { size, ringRadius, sparkles } = layout;
  const center = { cx: size.w / 2, cy: size.h / 2 };
  return (
    <Svg width={size.w * scale} height={size.h * scale} viewBox={`0 0 ${size.w} ${size.h}`}>
      {ringRadius !== undefined && (
        <>
          <Circle
            {...center}
            r={ringRadius}
            fill="none"
            stroke={applyOpacity(colors.text, 0.2)}
            strokeDasharray="5 6"
          />
          <Circle {...center} r={ringRadius - RING_GAP} fill={colors.surfaceRaised} />
        </>
      )}
      {sparkles.map(({ x, y, radius, accent }, index) => (
        <Path key={index} d={SPARKLE_PATH} transform={`translate(${x} ${y}) scale(${radius})`} fill={ACCENTS[accent]} />
      ))}
    </Svg>
  );
}

function PositionedLabel({ label, scale }: { label: CollageLabel; scale: number }): ReactElement | null {
  const thumbnail = useTemplateThumbnail(label.id);
  if (!thumbnail) return null;

  const { die, uri } = thumbnail;
  const dieScale = (label.width * scale) / die.w;
  const left = label.x * scale - (die.w * dieScale) / 2;
  const top = label.y * scale - (die.h * dieScale) / 2;
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={[styles.layer, { left, top }]}>
      {/* Core Animation does not antialias the edges of a rotated view's children unless it rasterises them. */}
      <View shouldRasterizeIOS style={{ transform: [{ rotate: `${label.rotation}deg` }] }}>
        <DieShadow die={die} scale={dieScale}>
          <Image source={{ uri }} contentFit="fill" cachePolicy="memory" style={StyleSheet.absoluteFill} />
        </DieShadow>
      </View>
    </Animated.View>
  );
}

/** A decoration made of real templates. It takes the free height of its column, within the layout's scale range. */
export function TemplateCollage({ layout: layoutName }: { layout: keyof typeof COLLAGE_LAYOUTS }): ReactElement {
  const layout = COLLAGE_LAYOUTS[layoutName];
  const { size, minScale, maxScale, labels } = layout;
  const [availableSize, handleLayout] = useLayoutSize({ w: 0, h: 0 });
  const scale = getFitScale(size, availableSize);
  const heightRange = { minHeight: size.h * minScale, maxHeight: size.h * maxScale };
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.frame, heightRange]}>
      {scale > 0 && (
        <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.layer}>
          <Backdrop layout={layout} scale={scale} />
          {labels.map((label) => (
            <PositionedLabel key={label.id} label={label} scale={scale} />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
