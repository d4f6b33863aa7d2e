import type { TableElement } from '../document/elementSchema';
import { MILLIMETERS_PER_POINT } from '../geometry/units';
import { substituteTextTokens } from '../merge/tokens';
import { positionLines, splitHorizontalWord, type HorizontalItem } from '../text/layoutHorizontal';
import { findMissingCharacter, getTypesetter, shapeParagraphs } from '../text/typesetter';
import { wrapLines } from '../text/wrapLines';
import type { GlyphRun } from './displayList';
import type { LayoutContext } from './elementRenderer';
import { getTableTextStyle } from './requiredFonts';

/** Lengths are in millimetres from the table's top-left corner. */
export interface TableRow {
  bottom: number;
  runs: GlyphRun[];
  isOverflowing: boolean;
  missingCharacter: string | undefined;
}

export interface TableLayout {
  rows: TableRow[];
  /** The left edge of each column, and the right edge of the last. */
  columnEdges: number[];
  w: number;
  h: number;
}

const LINE_HEIGHT = 1.2;

function layoutRow(
  table: TableElement,
  { rowIndex, top, columnEdges }: { rowIndex: number; top: number; columnEdges: number[] },
  { document, record, resources }: LayoutContext,
): TableRow {
  const padding = table.cellPadding;
  const fontSize = table.size * MILLIMETERS_PER_POINT;
  const style = getTableTextStyle(table, table.headerRow && rowIndex === 0);
  const typesetter = getTypesetter(style, document.cjkFont, resources.fonts);
  const isFixed = table.rowHeightMode === 'fixed';
  const blockLength = isFixed ? table.h / table.rows.length - 2 * padding : Infinity;

  const cells = table.columns.map(({ width, align }, columnIndex) => {
    const paragraphs = shapeParagraphs(
      substituteTextTokens(table.rows[rowIndex][columnIndex] ?? '', record),
      typesetter,
    );
    const lineLength = width - 2 * padding;
    const text = wrapLines<HorizontalItem>(
      paragraphs,
      { lineLength, blockLength },
      { fontSize, lineHeight: LINE_HEIGHT },
      (word) => splitHorizontalWord(word, typesetter),
    );
    return { x: columnEdges[columnIndex] + padding, w: lineLength, align, paragraphs, text };
  });

  const h = isFixed ? blockLength : Math.max(...cells.map((cell) => cell.text.lines.length)) * LINE_HEIGHT * fontSize;
  const verticalAlign = isFixed ? 'middle' : 'top';
  const row: TableRow = { bottom: top + h + 2 * padding, runs: [], isOverflowing: false, missingCharacter: undefined };
  for (const { x, w, align, paragraphs, text } of cells) {
    const box = { x, y: top + padding, w, h };
    const runs = positionLines(text, box, { align, verticalAlign, lineHeight: LINE_HEIGHT }, typesetter);
    row.runs = row.runs.concat(runs);
    row.isOverflowing ||= text.isOverflowing && runs.length > 0;
    row.missingCharacter ??= findMissingCharacter(paragraphs);
  }
  return row;
}

/** Columns keep their widths whatever the text. An automatic row is as tall as its tallest wrapped cell. */
export function layoutTable(table: TableElement, context: LayoutContext): TableLayout {
  const columnEdges = [0];
  table.columns.forEach((column, index) => columnEdges.push(columnEdges[index] + column.width));

  let top = 0;
  const rows = table.rows.map((_, rowIndex) => {
    const row = layoutRow(table, { rowIndex, top, columnEdges }, context);
    top = row.bottom;
    return row;
  });
  return { rows, columnEdges, w: columnEdges[table.columns.length], h: top };
}
