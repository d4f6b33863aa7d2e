import { memoizeByIdentity } from '../boundedCache';
import type { DataSource, Serial } from '../document/dataSourceSchema';

export const SERIAL_FIELD = 'serial';
const DATE_FIELD = 'date';
const DATE_FIELD_PATTERN = /^date(?: *([+-]) *(\d{1,5}))?$/;

/** Where the values of a field come from. */
type FieldSource =
  { kind: 'serial'; serial: Serial } | { kind: 'column'; columnIndex: number } | { kind: 'date'; dayOffset: number };

/** A Map, because a header may be named like a property of `Object.prototype`. */
const getColumnSources = memoizeByIdentity(({ headers, mapping }: DataSource) => {
  const sources = new Map<string, FieldSource>();
  headers.forEach((header, columnIndex) => sources.set(header, { kind: 'column', columnIndex }));
  for (const [field, header] of Object.entries(mapping)) {
    const columnIndex = headers.indexOf(header);
    if (columnIndex >= 0) sources.set(field, { kind: 'column', columnIndex });
  }
  return sources;
});

function parseDateField(field: string): FieldSource | undefined {
  const match = DATE_FIELD_PATTERN.exec(field);
  if (!match) return undefined;
  const [, sign = '+', dayCount = '0'] = match;
  return { kind: 'date', dayOffset: Number(sign + dayCount) };
}

/** Tries the serial, the mapping, the headers and the date, in that order. Returns undefined for an unknown field. */
export function resolveField(dataSource: DataSource | null, field: string): FieldSource | undefined {
  if (!dataSource) return parseDateField(field);
  if (dataSource.serial && field === SERIAL_FIELD) return { kind: 'serial', serial: dataSource.serial };
  return getColumnSources(dataSource).get(field) ?? parseDateField(field);
}

/** Returns the fields whose values differ between records: the headers, then the serial. */
export function listDataFields(dataSource: DataSource | null): string[] {
  return [...new Set([...(dataSource?.headers ?? []), ...(dataSource?.serial ? [SERIAL_FIELD] : [])])];
}

/** Returns the field of the output date plus `dayOffset`. It is `date+0` where a column has taken the name `date`. */
export function formatDateField(dataSource: DataSource | null, dayOffset: number): string {
  if (dayOffset === 0 && resolveField(dataSource, DATE_FIELD)?.kind === 'date') return DATE_FIELD;
  return `${DATE_FIELD}${dayOffset < 0 ? '-' : '+'}${Math.abs(dayOffset)}`;
}

/** Returns the indexes of the columns from which `fields` take their values. */
export function getFieldColumns(dataSource: DataSource | null, fields: readonly string[]): number[] {
  return fields.flatMap((field) => {
    const source = resolveField(dataSource, field);
    return source?.kind === 'column' ? source.columnIndex : [];
  });
}

/** Returns null when `field` is not a column. */
export function getFieldHeader(dataSource: DataSource, field: string): string | null {
  const source = resolveField(dataSource, field);
  return source?.kind === 'column' ? dataSource.headers[source.columnIndex] : null;
}
