import type { Stock } from './schema';

/** Millimetres. Accepts measurements that were rounded to two decimals of an inch. */
const TOLERANCE = 0.13;

export type GridProblem = { axis: 'x' | 'y' } & (
  { code: 'overlap'; minPitch: number } | { code: 'overflow'; excessLength: number }
);

interface GridAxis {
  axis: GridProblem['axis'];
  count: number;
  margin: number;
  pitch: number;
  labelLength: number;
  pageLength: number;
}

function findAxisProblem({ axis, count, margin, pitch, labelLength, pageLength }: GridAxis): GridProblem | null {
  if (count > 1 && pitch < labelLength - TOLERANCE) return { code: 'overlap', axis, minPitch: labelLength };
  const excessLength = margin + (count - 1) * pitch + labelLength - pageLength;
  return excessLength > TOLERANCE ? { code: 'overflow', axis, excessLength } : null;
}

/** Returns null when every cell of `stock` is on its page and clear of its neighbours. */
export function findGridProblem(stock: Stock): GridProblem | null {
  const { cols, rows, marginLeft, marginTop, pitchX, pitchY, labelW, labelH, pageW, pageH } = stock;
  return (
    findAxisProblem({
      axis: 'x',
      count: cols,
      margin: marginLeft,
      pitch: pitchX,
      labelLength: labelW,
      pageLength: pageW,
    }) ??
    findAxisProblem({
      axis: 'y',
      count: rows,
      margin: marginTop,
      pitch: pitchY,
      labelLength: labelH,
      pageLength: pageH,
    })
  );
}
