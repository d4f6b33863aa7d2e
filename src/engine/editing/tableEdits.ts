import type { TableElement } from '../document/elementSchema';
import { scaleColumns } from '../document/scaleElement';
import type { Point } from '../geometry/box';
import { getElementFields } from '../merge/tokens';
import { measureContentHeight } from '../render/contentHeight';
import type { LayoutContext } from '../render/elementRenderer';
import { resizeAboutAnchor } from './placement';

type TableColumn = TableElement['columns'][number];

const TOP_LEFT_ANCHOR: Point = { x: 0, y: 0 };

function removeItem<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_, index) => index !== removedIndex);
}

export function sumColumnWidths({ columns }: TableElement): number {
  return columns.reduce((total, column) => total + column.width, 0);
}

/** Scales `columns` so that the table keeps its width. */
function replaceColumns(table: TableElement, columns: TableColumn[], rows: string[][]): TableElement {
  const changed = { ...table, columns, rows };
  return { ...changed, columns: scaleColumns(changed, sumColumnWidths(table) / sumColumnWidths(changed)) };
}

/** Returns one text per column. A row in a file may have fewer or more. */
export function getRowCells(table: TableElement, rowIndex: number): string[] {
  return table.columns.map((_, columnIndex) => table.rows[rowIndex][columnIndex] ?? '');
}

export function setCellText(table: TableElement, rowIndex: number, columnIndex: number, text: string): TableElement {
  const cells = getRowCells(table, rowIndex);
  cells[columnIndex] = text;
  return { ...table, rows: table.rows.map((row, index) => (index === rowIndex ? cells : row)) };
}

export function insertRow(table: TableElement, rowIndex: number): TableElement {
  const rows = [...table.rows];
  rows.splice(
    rowIndex,
    0,
    table.columns.map(() => ''),
  );
  return { ...table, rows };
}

export function removeRow(table: TableElement, rowIndex: number): TableElement {
  return { ...table, rows: removeItem(table.rows, rowIndex) };
}

/** Adds a column of the average width at the right. */
export function appendColumn(table: TableElement): TableElement {
  const column: TableColumn = { width: sumColumnWidths(table) / table.columns.length, align: 'left' };
  const rows = table.rows.map((_, rowIndex) => [...getRowCells(table, rowIndex), '']);
  return replaceColumns(table, [...table.columns, column], rows);
}

/** `table` has at least two columns. */
export function removeColumn(table: TableElement, columnIndex: number): TableElement {
  const rows = table.rows.map((row) => removeItem(row, columnIndex));
  return replaceColumns(table, removeItem(table.columns, columnIndex), rows);
}

export function changeColumn(table: TableElement, columnIndex: number, changes: Partial<TableColumn>): TableElement {
  const columns = table.columns.map((column, index) => (index === columnIndex ? { ...column, ...changes } : column));
  return { ...table, columns };
}

/**
 * Sets the box to the width of the columns and the height of the rows. Its top-left corner stays. The box of a table
 * with tokens does not get shorter, because another record may need the room.
 */
export function fitTableBox(table: TableElement, context: LayoutContext): TableElement {
  const minHeight = getElementFields(table).length > 0 ? table.h : 0;
  const h = table.rowHeightMode === 'auto' ? Math.max(minHeight, measureContentHeight(table, context)) : table.h;
  return resizeAboutAnchor(table, { w: sumColumnWidths(table), h }, TOP_LEFT_ANCHOR);
}
