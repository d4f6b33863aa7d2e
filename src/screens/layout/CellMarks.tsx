import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { Stock } from '../../engine/document/schema';
import { getCellCount } from '../../engine/export/imposition';
import { repeatCellPath } from '../../engine/export/runLayout';
import { clamp, expandBox, getBoxCenter, getBoxCorners, type Box, type Point } from '../../engine/geometry/box';
import { createPolylinePath, formatPathData } from '../../engine/geometry/path';
import { ACCENTS, PAPER_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import type { PageViewProps } from './PageView';

/** A skipped cell has a caption only within these limits, which bound the number of text views. */
const MIN_CAPTIONED_CELL_SIZE = { w: 54, h: 20 };
const MAX_CAPTIONED_CELL_COUNT = 30;
const CROSS_RADIUS = 3.5;
const START_FRAME_WIDTH = 2.5;
const START_FLAG_SIZE = { w: 64, h: 18 };

function getCellBox({ x, y }: Point, { labelW, labelH }: Stock, scale: number): Box {
  return { x: x * scale, y: y * scale, w: labelW * scale, h: labelH * scale };
}

function getPositionStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}

function SkipCrosses({ stock, cells, scale }: PageViewProps): ReactElement {
  const { labelW, labelH, pageW, pageH } = stock;
  const radius = Math.min(CROSS_RADIUS / scale, labelW / 4, labelH / 4);
  const [topLeft, topRight, bottomRight, bottomLeft] = getBoxCorners(
    expandBox({ x: labelW / 2, y: labelH / 2, w: 0, h: 0 }, radius),
  );
  const cross = [...createPolylinePath([topLeft, bottomRight]), ...createPolylinePath([topRight, bottomLeft])];
  return (
    <Svg width={pageW * scale} height={pageH * scale} viewBox={`0 0 ${pageW} ${pageH}`}>
      <Path
        d={formatPathData(repeatCellPath(cross, cells.skipped))}
        stroke={PAPER_COLORS.caption}
        strokeWidth={1 / scale}
      />
    </Svg>
  );
}

function SkipCaptions({ stock, cells, scale }: PageViewProps): ReactElement[] {
  const { t } = useTranslation();
  return cells.skipped.map((origin, cellIndex) => (
    <View key={cellIndex} style={[getPositionStyle(getCellBox(origin, stock, scale)), styles.skippedCell]}>
      <AppText variant="monoSmall" numberOfLines={1} allowFontScaling={false} style={styles.skipCaption}>
        {t('layout.skipMark')}
      </AppText>
    </View>
  ));
}

function StartMark({ cellBox, pageWidth }: { cellBox: Box; pageWidth: number }): ReactElement {
  const { t } = useTranslation();
  const frame = expandBox(cellBox, START_FRAME_WIDTH);
  const isFlagAbove = frame.y >= START_FLAG_SIZE.h - SPACING.tiny;
  const flagBox = {
    x: clamp(
      getBoxCenter(frame).x - START_FLAG_SIZE.w / 2,
      -SPACING.small,
      pageWidth - START_FLAG_SIZE.w + SPACING.small,
    ),
    y: isFlagAbove ? cellBox.y - START_FLAG_SIZE.h : cellBox.y + cellBox.h,
    ...START_FLAG_SIZE,
  };
  return (
    <>
      <View style={[getPositionStyle(frame), styles.startFrame]} />
      <View style={getPositionStyle(flagBox)}>
        <View style={[styles.flag, isFlagAbove ? styles.flagAbove : styles.flagBelow]}>
          <AppText variant="mono" color="onAccent" numberOfLines={1} allowFontScaling={false}>
            {t('layout.startMark')}
          </AppText>
        </View>
      </View>
    </>
  );
}

/** Marks the skipped cells and the start position, over the first page of a run. */
export function CellMarks(props: PageViewProps): ReactElement {
  const { stock, cells, scale } = props;
  const startBox = getCellBox(cells.labels[0] ?? cells.unused[0], stock, scale);
  const hasCaptions =
    startBox.w >= MIN_CAPTIONED_CELL_SIZE.w &&
    startBox.h >= MIN_CAPTIONED_CELL_SIZE.h &&
    getCellCount(stock) <= MAX_CAPTIONED_CELL_COUNT;
  return (
    <View style={styles.marks}>
      {hasCaptions ? <SkipCaptions {...props} /> : <SkipCrosses {...props} />}
      <StartMark cellBox={startBox} pageWidth={stock.pageW * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  skippedCell: { alignItems: 'center', justifyContent: 'center' },
  skipCaption: { color: PAPER_COLORS.caption },
  startFrame: { borderRadius: RADII.paper, borderWidth: START_FRAME_WIDTH, borderColor: ACCENTS.selection },
  flag: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    backgroundColor: ACCENTS.selection,
  },
  flagAbove: { borderTopLeftRadius: RADII.small, borderTopRightRadius: RADII.small },
  flagBelow: { borderBottomLeftRadius: RADII.small, borderBottomRightRadius: RADII.small },
});
