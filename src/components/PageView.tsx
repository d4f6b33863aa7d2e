import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getBlankLabelDie } from '../catalog/stocks';
import type { Stock } from '../engine/document/schema';
import { createCellPath } from '../engine/export/imposition';
import { formatCellPaths, type PageCells } from '../engine/export/runLayout';
import type { Path as CellPath } from '../engine/geometry/path';
import { selectDocument } from '../store/editor/selectors';
import { useAppSelector } from '../store/hooks';
import { PAPER_COLORS } from '../theme/colors';
import { RADII, SHADOWS } from '../theme/metrics';
import { PageImage } from './PageImage';

const OUTLINE_WIDTH = 0.6;

export interface PageViewProps {
  stock: Stock;
  cells: PageCells;
  /** Points per millimetre. */
  scale: number;
}

/** Returns the edge of a blank label of the open document, in cell coordinates. */
export function useCellPath(stock: Stock): CellPath {
  return createCellPath(getBlankLabelDie(useAppSelector(selectDocument)), stock);
}

/** One page with its labels, and the outlines of all its cells. */
export const PageView = memo(function PageView({ stock, cells, scale }: PageViewProps): ReactElement {
  const cellPath = useCellPath(stock);
  const size = { width: stock.pageW * scale, height: stock.pageH * scale };
  const backgroundColor = stock.kind === 'roll' ? PAPER_COLORS.liner : PAPER_COLORS.sheet;

  return (
    <View style={[styles.page, size, { backgroundColor }]}>
      <View style={styles.image}>
        <PageImage stock={stock} cells={cells.labels} scale={scale} background={backgroundColor} />
      </View>
      <Svg {...size} viewBox={`0 0 ${stock.pageW} ${stock.pageH}`} style={StyleSheet.absoluteFill}>
        <G fillRule="evenodd" stroke={PAPER_COLORS.outline} strokeWidth={OUTLINE_WIDTH / scale}>
          <Path
            d={formatCellPaths(cellPath, cells.skipped)}
            fill={PAPER_COLORS.blankCell}
            stroke={PAPER_COLORS.sheet}
          />
          <Path d={formatCellPaths(cellPath, cells.unused)} fill={PAPER_COLORS.sheet} />
          <Path
            d={formatCellPaths(cellPath, cells.labels)}
            fill="none"
            stroke={stock.cutLines ? PAPER_COLORS.caption : PAPER_COLORS.outline}
          />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { borderRadius: RADII.paper, boxShadow: SHADOWS.paper, pointerEvents: 'none' },
  image: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADII.paper },
});
