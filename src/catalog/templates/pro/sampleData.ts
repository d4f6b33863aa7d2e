import type { DataSource } from '../../../engine/document/dataSourceSchema';

/** The first row of `table` holds the headers. */
export function createSampleData(
  fileName: string,
  table: readonly string[][],
): Pick<DataSource, 'fileName' | 'headers' | 'rows'> {
  const [headers, ...rows] = table;
  return { fileName, headers, rows };
}
