import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import type { Box, Point } from '../../../engine/geometry/box';
import { ACCENTS, PAPER_COLORS } from '../../../theme/colors';
import { RADII, SHADOWS } from '../../../theme/metrics';
import { MEASUREMENT_KEYS, MEASUREMENT_LETTERS } from './measurements';

// Lengths are in points. The margins are wider than to scale, so that their arrows are legible.
const PAGE = { w: 148, h: 209 };
const FRAME: Box = { x: 44, y: 44, w: 88, h: 136 };
const ARROW_X = FRAME.x + 20;
const ARROW_Y = FRAME.y + 28;
const BADGE_SIZE = 20;

/** `x` and `y` are the arrow's centre. */
const ARROWS: Record<keyof Box, Point & { length: number; rotation: number }> = {
  x: { x: FRAME.x / 2, y: ARROW_Y, length: FRAME.x, rotation: 0 },
  y: { x: ARROW_X, y: FRAME.y / 2, length: FRAME.y, rotation: 90 },
  w: { x: FRAME.x + FRAME.w / 2, y: ARROW_Y, length: FRAME.w, rotation: 0 },
  h: { x: ARROW_X, y: FRAME.y + FRAME.h / 2, length: FRAME.h, rotation: 90 },
};

function formatArrowPath(length: number): string {
  const tip = length / 2 - 2;
  return `M${-tip} 0H${tip}m-5-3.5l5 3.5-5 3.5M${5 - tip}-3.5l-5 3.5 5 3.5`;
}

/** The test page with its frame and the four lengths to measure. */
export function MeasurementDiagram(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('settings.printer.diagram')} style={styles.page}>
      <Svg width={PAGE.w} height={PAGE.h} fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={FRAME.x} y={FRAME.y} width={FRAME.w} height={FRAME.h} stroke={PAPER_COLORS.caption} />
        {Object.entries(ARROWS).map(([key, { x, y, length, rotation }]) => (
          <Path
            key={key}
            d={formatArrowPath(length)}
            transform={`translate(${x} ${y}) rotate(${rotation})`}
            stroke={PAPER_COLORS.safeLine}
          />
        ))}
      </Svg>
      {MEASUREMENT_KEYS.map((key) => (
        <View key={key} style={[styles.badge, { left: ARROWS[key].x, top: ARROWS[key].y }]}>
          <AppText variant="tile" color="onAccent">
            {MEASUREMENT_LETTERS[key]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: RADII.paper, backgroundColor: PAPER_COLORS.sheet, boxShadow: SHADOWS.paper },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    margin: -BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.selection,
  },
});
