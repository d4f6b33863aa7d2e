import type { Delimiter } from '../importResult';
import { findHeaderIndex, isAfterBlankRow, SAMPLE_ROW_COUNT } from './headerRow';
import { parseCsv, type CsvRow } from './parseCsv';

interface DelimiterScore {
  delimiter: Delimiter;
  /** Rows that the delimiter splits, from the header down, and their share of all those rows. */
  splitRowCount: number;
  splitRowRatio: number;
}

/** A tie goes to the character that is least likely to occur inside a value. */
const CANDIDATES: readonly Delimiter[] = ['tab', 'semicolon', 'pipe', 'comma'];
const SAMPLE_LENGTH = 64 * 1024;

/** Recognises `Name` directly above `Smith, John`, which is one column of prose and not a title above a header. */
function isProseBelowHeader(rows: readonly CsvRow[], rowIndex: number): boolean {
  return (
    rowIndex > 0 &&
    !isAfterBlankRow(rows, rowIndex) &&
    rows[rowIndex].fields.slice(1).every((field) => field.startsWith(' '))
  );
}

/** Returns null when `delimiter` does not split the table's first row. */
function scoreDelimiter(sample: string, delimiter: Delimiter, headerRowNumber?: number): DelimiterScore | null {
  const { rows } = parseCsv(sample, delimiter, SAMPLE_ROW_COUNT);
  // The sample holds nothing but this delimiter.
  if (rows.length === 0) return { delimiter, splitRowCount: 0, splitRowRatio: 1 };

  const firstIndex = findHeaderIndex(rows, headerRowNumber) ?? 0;
  if (rows[firstIndex].fields.length === 1) return null;
  if (headerRowNumber === undefined && isProseBelowHeader(rows, firstIndex)) return null;

  const tableRows = rows.slice(firstIndex);
  const splitRowCount = tableRows.filter((row) => row.fields.length > 1).length;
  return { delimiter, splitRowCount, splitRowRatio: splitRowCount / tableRows.length };
}

/** papaparse's own detection splits a single column at its decimal commas and is misled by a title row. */
export function detectDelimiter(text: string, headerRowNumber?: number): Delimiter {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = CANDIDATES.flatMap((delimiter) => scoreDelimiter(sample, delimiter, headerRowNumber) ?? []).sort(
    (a, b) =>
      b.splitRowRatio - a.splitRowRatio ||
      b.splitRowCount - a.splitRowCount ||
      CANDIDATES.indexOf(a.delimiter) - CANDIDATES.indexOf(b.delimiter),
  );
  return scores.length > 0 ? scores[0].delimiter : 'none';
}
