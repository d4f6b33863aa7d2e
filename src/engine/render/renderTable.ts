import { parseHexColor } from '../color/hexColor';
import type { TableElement } from '../document/elementSchema';
import { getBoxCorners } from '../geometry/box';
import { createPolylinePath, createRectanglePath, type Path } from '../geometry/path';
import { FIT_TOLERANCE } from '../text/shrinkToFit';
import type { Diagnostic } from './diagnostics';
import type { DisplayNode, Paint, TextNode } from './displayList';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { layoutTable, type TableLayout, type TableRow } from './layoutTable';
import { getContrastRatio } from './luminance';
import { createPaint, createSolidPaint, createStrokeStyle } from './paints';

const MIN_HEADER_CONTRAST_RATIO = 4.5;

function createTextNodes(rows: readonly TableRow[], fill: Paint): TextNode[] {
  const runs = rows.flatMap((row) => row.runs);
  return runs.length > 0 ? [{ kind: 'text', runs, fill, stroke: null }] : [];
}

/** The header has no text colour of its own, so it turns white or black where the table's would be illegible. */
function getHeaderTextPaint(table: TableElement, headerColor: string, textPaint: Paint): Paint {
  const isLegible = (hex: string): boolean =>
    getContrastRatio(parseHexColor(hex), parseHexColor(headerColor)) >= MIN_HEADER_CONTRAST_RATIO;
  if (isLegible(table.fill.stops[0].color)) return textPaint;
  return createSolidPaint(isLegible('#ffffff') ? '#ffffff' : '#000000');
}

function createCellNodes(table: TableElement, { rows, w, h }: TableLayout): DisplayNode[] {
  const { headerRow, headerColor } = table;
  const textPaint = createPaint(table.fill, { x: 0, y: 0, w, h });
  if (!headerRow || headerColor === null) return createTextNodes(rows, textPaint);

  const headerPath = createRectanglePath({ x: 0, y: 0, w, h: rows[0].bottom });
  return [
    { kind: 'path', path: headerPath, fillRule: 'nonzero', fill: createSolidPaint(headerColor), stroke: null },
    ...createTextNodes(rows.slice(0, 1), getHeaderTextPaint(table, headerColor, textPaint)),
    ...createTextNodes(rows.slice(1), textPaint),
  ];
}

function createGridPath(table: TableElement, { rows, columnEdges, w, h }: TableLayout): Path {
  const rowLines = rows.slice(0, -1).flatMap(({ bottom }) =>
    createPolylinePath([
      { x: 0, y: bottom },
      { x: w, y: bottom },
    ]),
  );
  if (table.gridLines === 'rows') return rowLines;
  const columnLines = columnEdges.slice(1, -1).flatMap((x) =>
    createPolylinePath([
      { x, y: 0 },
      { x, y: h },
    ]),
  );
  return [...createRectanglePath({ x: 0, y: 0, w, h }), ...rowLines, ...columnLines];
}

function getDiagnostics(table: TableElement, { rows, w, h }: TableLayout): Diagnostic[] {
  const diagnostics: Diagnostic[] = [];
  if (w > table.w + FIT_TOLERANCE || h > table.h + FIT_TOLERANCE || rows.some((row) => row.isOverflowing)) {
    diagnostics.push({ elementId: table.id, code: 'tableOverflow' });
  }
  const character = rows.find((row) => row.missingCharacter !== undefined)?.missingCharacter;
  if (character !== undefined) diagnostics.push({ elementId: table.id, code: 'missingGlyph', character });
  return diagnostics;
}

export function renderTable(table: TableElement, context: RenderContext): ElementDrawing {
  if (table.rows.length === 0) return { nodes: [], diagnostics: [] };

  const layout = layoutTable(table, context);
  const nodes = createCellNodes(table, layout);
  const stroke = createStrokeStyle(table.stroke);
  const gridPath = stroke ? createGridPath(table, layout) : [];
  if (gridPath.length > 0) nodes.push({ kind: 'path', path: gridPath, fillRule: 'nonzero', fill: null, stroke });

  const grownBox = { x: 0, y: 0, w: Math.max(table.w, layout.w), h: Math.max(table.h, layout.h) };
  return { nodes, diagnostics: getDiagnostics(table, layout), quads: [getBoxCorners(grownBox)] };
}
