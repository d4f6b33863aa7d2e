import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useCellPath, type PageViewProps } from '../../components/PageView';
import type { Stock } from '../../engine/document/schema';
import { getCellCount } from '../../engine/export/imposition';
import { formatCellPaths } from '../../engine/export/runLayout';
import { expandBox, getBoxCenter, getBoxCorners, type Box, type Point } from '../../engine/geometry/box';
import { createPolylinePath, type Path as CellPath } from '../../engine/geometry/path';
import { ACCENTS, PAPER_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

/** A skipped cell has a caption only within these limits, which bound the number of text views. */
const MIN_CAPTIONED_CELL_SIZE = { w: 54, h: 20 };
const MAX_CAPTIONED_CELL_COUNT = 30;
const CROSS_RADIUS = 3.5;
const START_OUTLINE_WIDTH = 3;
const START_FLAG_SIZE = { w: 64, h: 18 };

function getCellBox({ x, y }: Point, { labelW, labelH }: Stock, scale: number): Box {
  return { x: x * scale, y: y * scale, w: labelW * scale, h: labelH * scale };
}

function getPositionStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}

/** Returns the mark of a skipped cell that has no caption, in cell coordinates. */
function createCrossPath({ labelW, labelH }: Stock, scale: number): CellPath {
  const radius = Math.min(CROSS_RADIUS / scale, labelW / 4, labelH / 4);
  const crossBox = expandBox({ x: labelW / 2, y: labelH / 2, w: 0, h: 0 }, radius);
  const [topLeft, topRight, bottomRight, bottomLeft] = getBoxCorners(crossBox);
  return [...createPolylinePath([topLeft, bottomRight]), ...createPolylinePath([topRight, bottomLeft])];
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

function StartFlag({ cellBox }: { cellBox: Box }): ReactElement {
  const { t } = useTranslation();
  const isAbove = cellBox.y >= START_FLAG_SIZE.h - SPACING.tiny;
  const flagBox = {
    x: getBoxCenter(cellBox).x - START_FLAG_SIZE.w / 2,
    y: isAbove ? cellBox.y - START_FLAG_SIZE.h : cellBox.y + cellBox.h,
    ...START_FLAG_SIZE,
  };
  return (
    <View style={getPositionStyle(flagBox)}>
      <View style={[styles.flag, isAbove ? styles.flagAbove : styles.flagBelow]}>
        <AppText variant="mono" color="onAccent" numberOfLines={1} allowFontScaling={false}>
          {t('layout.startMark')}
        </AppText>
      </View>
    </View>
  );
}

/** Marks the skipped cells and the start position, over the first page of a run. */
export function CellMarks(props: PageViewProps): ReactElement {
  const { stock, cells, scale } = props;
  const cellPath = useCellPath(stock);
  const startCell = cells.labels[0] ?? cells.unused[0];
  const startBox = getCellBox(startCell, stock, scale);
  const hasCaptions =
    startBox.w >= MIN_CAPTIONED_CELL_SIZE.w &&
    startBox.h >= MIN_CAPTIONED_CELL_SIZE.h &&
    getCellCount(stock) <= MAX_CAPTIONED_CELL_COUNT;
  return (
    <View style={styles.marks}>
      <Svg width={stock.pageW * scale} height={stock.pageH * scale} viewBox={`0 0 ${stock.pageW} ${stock.pageH}`}>
        {!hasCaptions && (
          <Path
            d={formatCellPaths(createCrossPath(stock, scale), cells.skipped)}
            stroke={PAPER_COLORS.caption}
            strokeWidth={1 / scale}
          />
        )}
        <Path
          d={formatCellPaths(cellPath, [startCell])}
          fill="none"
          stroke={ACCENTS.selection}
          strokeWidth={START_OUTLINE_WIDTH / scale}
        />
      </Svg>
      {hasCaptions && <SkipCaptions {...props} />}
      <StartFlag cellBox={startBox} />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  skippedCell: { alignItems: 'center', justifyContent: 'center' },
  skipCaption: { color: PAPER_COLORS.caption },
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
