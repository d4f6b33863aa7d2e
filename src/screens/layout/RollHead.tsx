import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';
import { useSvgId } from '../../components/LabelArtwork';
import { PAPER_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

export const ROLL_HEAD_HEIGHT = 44;
const END_RADIUS_X = 9;
const END_RADIUS_Y = ROLL_HEAD_HEIGHT / 2;
const CORE_RATIO = 0.42;

/** The cylinder from which a strip of labels `width` points wide hangs. */
export function RollHead({ width }: { width: number }): ReactElement {
  const gradientId = useSvgId();
  const endCenter = { cx: width, cy: END_RADIUS_Y };
  const outline = `M0 ${ROLL_HEAD_HEIGHT}V${END_RADIUS_Y}Q0 0 ${END_RADIUS_X} 0H${width}V${ROLL_HEAD_HEIGHT}Z`;
  return (
    <Svg aria-hidden width={width + END_RADIUS_X} height={ROLL_HEAD_HEIGHT} style={styles.head}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={PAPER_COLORS.diagramLabel} />
          <Stop offset={0.4} stopColor={PAPER_COLORS.blankCell} />
          <Stop offset={1} stopColor={PAPER_COLORS.liner} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
      <Ellipse {...endCenter} rx={END_RADIUS_X} ry={END_RADIUS_Y} fill={PAPER_COLORS.diagramLabel} />
      <Ellipse
        {...endCenter}
        rx={END_RADIUS_X * CORE_RATIO}
        ry={END_RADIUS_Y * CORE_RATIO}
        fill={PAPER_COLORS.caption}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Covers the rounded top corners of the strip, and overhangs it by the roll's end.
  head: { zIndex: 1, marginBottom: -RADII.paper, marginRight: -END_RADIUS_X },
});
