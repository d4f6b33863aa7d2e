import { dataSourceSchema, type DataSource, type Serial } from '../document/dataSourceSchema';
import type { ImportedData } from './importResult';

export const DEFAULT_SERIAL: Serial = { start: 1, step: 1, pad: 4, prefix: '', checkDigit: false };

const EMPTY_DATA_SOURCE = dataSourceSchema.parse({ fileName: '', headers: [], rows: [] });

export function hasDataFile(dataSource: DataSource | null): boolean {
  return dataSource !== null && dataSource.headers.length > 0;
}

/**
 * Attaches a file in place of any previous one, with its hidden rows deselected. The mapping and the quantity column
 * are kept: a missing column has no effect, and applies again once a file has it.
 */
export function applyImport(
  dataSource: DataSource | null,
  { fileName, headers, rows, hiddenRows }: Pick<ImportedData, 'fileName' | 'headers' | 'rows' | 'hiddenRows'>,
): DataSource {
  return {
    ...(dataSource ?? EMPTY_DATA_SOURCE),
    fileName,
    headers,
    rows,
    deselectedRows: hiddenRows,
    hasEditedCells: false,
  };
}

/** Returns null when the source has no serial either. */
export function removeDataFile(dataSource: DataSource): DataSource | null {
  return dataSource.serial ? applyImport(dataSource, { fileName: '', headers: [], rows: [], hiddenRows: [] }) : null;
}

export function addSerial(
  dataSource: DataSource | null,
  settings: { serial: Serial; serialCount: number },
): DataSource {
  return { ...(dataSource ?? EMPTY_DATA_SOURCE), ...settings };
}

/** Returns null when the source has no file either. */
export function removeSerial(dataSource: DataSource): DataSource | null {
  return hasDataFile(dataSource) ? { ...dataSource, serial: null } : null;
}

/** Maps the token `field` to the column `header`, or removes its mapping when `header` is null. */
export function setFieldMapping(dataSource: DataSource, field: string, header: string | null): DataSource {
  const entries = Object.entries(dataSource.mapping).filter(([mappedField]) => mappedField !== field);
  if (header !== null && header !== field) entries.push([field, header]);
  return { ...dataSource, mapping: Object.fromEntries(entries) };
}

export function setFieldOptional(dataSource: DataSource, field: string, isOptional: boolean): DataSource {
  const otherFields = dataSource.optionalFields.filter((optionalField) => optionalField !== field);
  return { ...dataSource, optionalFields: isOptional ? [...otherFields, field] : otherFields };
}

export function setRowsSelected(dataSource: DataSource, rowIndexes: Iterable<number>, isSelected: boolean): DataSource {
  const deselectedRows = new Set(dataSource.deselectedRows);
  for (const rowIndex of rowIndexes) {
    if (isSelected) deselectedRows.delete(rowIndex);
    else deselectedRows.add(rowIndex);
  }
  return { ...dataSource, deselectedRows: [...deselectedRows].sort((a, b) => a - b) };
}

/** Compares by identity, which every edit keeps for the rows that it does not change. */
export function countChangedRows(rows: DataSource['rows'], editedRows: DataSource['rows']): number {
  return editedRows.filter((row, rowIndex) => row !== rows[rowIndex]).length;
}

/**
 * Replaces each cell of a column, from top to bottom, with the result of `getValue`. Unchanged rows keep their
 * identity, and so does `dataSource` when nothing changes.
 */
export function updateColumn(
  dataSource: DataSource,
  columnIndex: number,
  getValue: (cell: string, rowIndex: number) => string,
): DataSource {
  const rows = dataSource.rows.map((row, rowIndex) => {
    const cell = row[columnIndex] ?? '';
    const value = getValue(cell, rowIndex);
    if (value === cell) return row;
    return dataSource.headers.map((_, index) => (index === columnIndex ? value : (row[index] ?? '')));
  });
  return countChangedRows(dataSource.rows, rows) === 0 ? dataSource : { ...dataSource, rows, hasEditedCells: true };
}

/** Returns one cell for each header, although the stored row may be shorter. */
export function getRowCells({ headers, rows }: DataSource, rowIndex: number): string[] {
  return headers.map((_, columnIndex) => rows[rowIndex][columnIndex] ?? '');
}

/** Trims the cells, as an import does. */
export function setRowCells(dataSource: DataSource, rowIndex: number, cells: string[]): DataSource {
  const rows = dataSource.rows.map((row, index) => (index === rowIndex ? cells.map((cell) => cell.trim()) : row));
  return { ...dataSource, rows, hasEditedCells: true };
}

/** Gives each blank cell of a column the nearest value above it. */
export function fillBlanksDown(dataSource: DataSource, columnIndex: number): DataSource {
  let valueAbove = '';
  return updateColumn(dataSource, columnIndex, (cell) => {
    if (cell.trim() !== '') valueAbove = cell;
    return valueAbove;
  });
}
