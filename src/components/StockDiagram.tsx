import { memo, type ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import type { Die, Stock } from '../engine/document/schema';
import { createCellPath } from '../engine/export/imposition';
import { formatCellPaths, getDisplayStock, listCellOrigins } from '../engine/export/runLayout';
import { getFitScale, type Size } from '../engine/geometry/box';
import { ACCENTS, PAPER_COLORS } from '../theme/colors';

const LABEL_COLORS = { neutral: PAPER_COLORS.diagramLabel, selected: PAPER_COLORS.safeLine, invalid: ACCENTS.error };
const PAGE_CORNER_RADIUS = 2;
const MAX_SEPARATOR_WIDTH = 1.4;
/** Radii of a roll's end, as fractions of the diagram's height. */
const ROLL_END_RATIOS = { x: 0.13, y: 0.22 };
const ROLL_CORE_RATIO = 0.4;

interface StockDiagramProps {
  stock: Stock;
  /** The shape of each label. */
  die: Die;
  size: Size;
  tone: keyof typeof LABEL_COLORS;
}

/** A sheet with its labels, or the end of a roll, centred in `size` points. */
export const StockDiagram = memo(function StockDiagram(props: StockDiagramProps): ReactElement {
  const { die, size, tone } = props;
  const stock = getDisplayStock(props.stock);
  const isRoll = stock.kind === 'roll';
  const [radiusX, radiusY] = [isRoll ? size.h * ROLL_END_RATIOS.x : 0, size.h * ROLL_END_RATIOS.y];
  // One point is left for the outline.
  const scale = getFitScale({ w: stock.pageW, h: stock.pageH }, { w: size.w - 2 * radiusX - 1, h: size.h - 1 });
  const [width, height] = [stock.pageW * scale, stock.pageH * scale];
  const rollCenter = { cx: width + radiusX, cy: radiusY };

  return (
    <Svg aria-hidden width={size.w} height={size.h}>
      <G transform={`translate(${(size.w - width) / 2 - radiusX} ${(size.h - height) / 2})`}>
        <G fill={PAPER_COLORS.sheet} stroke={PAPER_COLORS.outline}>
          {isRoll ? (
            <>
              <Path d={`M0 ${height}V${radiusX}Q0 0 ${radiusX} 0H${rollCenter.cx}L${width} ${radiusY}V${height}Z`} />
              <Ellipse {...rollCenter} rx={radiusX} ry={radiusY} fill={PAPER_COLORS.outline} />
              <Ellipse
                {...rollCenter}
                rx={radiusX * ROLL_CORE_RATIO}
                ry={radiusY * ROLL_CORE_RATIO}
                fill={PAPER_COLORS.caption}
              />
            </>
          ) : (
            <Rect width={width} height={height} rx={PAGE_CORNER_RADIUS} />
          )}
        </G>
        <Path
          d={formatCellPaths(createCellPath(die, stock), listCellOrigins(stock))}
          transform={`scale(${scale})`}
          fill={LABEL_COLORS[tone]}
          fillRule="evenodd"
          // Separates labels that have no gutter between them.
          stroke={PAPER_COLORS.sheet}
          strokeWidth={Math.min(MAX_SEPARATOR_WIDTH / scale, stock.labelW / 5, stock.labelH / 5)}
        />
      </G>
    </Svg>
  );
});
