import type { Delimiter } from '../importResult';
import { isAfterBlankRow, SAMPLE_ROW_COUNT } from './headerRow';
import { parseCsv, type CsvRow } from './parseCsv';

interface DelimiterScore {
  delimiter: Delimiter;
  /** Rows that the delimiter splits, and their share of the rows from the first of them down. */
  splitRowCount: number;
  splitRowRatio: number;
}

/** A tie goes to the character that is least likely to occur inside a value. */
const CANDIDATES: readonly Delimiter[] = ['tab', 'semicolon', 'pipe', 'comma'];
const SAMPLE_LENGTH = 64 * 1024;

/** Recognises the two halves of `1,50`. */
function isSplitNumber({ fields }: CsvRow): boolean {
  return fields.length === 2 && /\d$/.test(fields[0]) && /^\d/.test(fields[1]);
}

/** Recognises the parts of `Lee, Ann`. */
function isSplitProse({ fields }: CsvRow): boolean {
  return fields.slice(1).every((field) => field.startsWith(' '));
}

/** Returns null when `delimiter` does not separate the columns of `sample`. */
function scoreDelimiter(sample: string, delimiter: Delimiter, firstRowNumber: number): DelimiterScore | null {
  const allRows = parseCsv(sample, delimiter, SAMPLE_ROW_COUNT).rows;
  // The sample holds nothing but this delimiter.
  if (allRows.length === 0) return { delimiter, splitRowCount: 0, splitRowRatio: 1 };

  const rows = allRows.filter((row) => row.rowNumber >= firstRowNumber);
  const splitRows = rows.filter((row) => row.fields.length > 1);
  if (splitRows.length === 0) return null;

  const firstIndex = rows.indexOf(splitRows[0]);
  const splitRowRatio = splitRows.length / (rows.length - firstIndex);
  const score = { delimiter, splitRowCount: splitRows.length, splitRowRatio };
  if (firstIndex === 0) return score;

  // The unsplit first row is either a title, or the header of a single column whose values hold the character.
  if (splitRowRatio <= 0.5 || isSplitNumber(splitRows[0])) return null;
  return isAfterBlankRow(rows, firstIndex) || (splitRows.length > 1 && !isSplitProse(splitRows[0])) ? score : null;
}

/** papaparse's own detection splits a single column at its decimal commas and is misled by a title row. */
export function detectDelimiter(text: string, firstRowNumber: number): Delimiter {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = CANDIDATES.flatMap((delimiter) => scoreDelimiter(sample, delimiter, firstRowNumber) ?? []).sort(
    (a, b) =>
      b.splitRowRatio - a.splitRowRatio ||
      b.splitRowCount - a.splitRowCount ||
      CANDIDATES.indexOf(a.delimiter) - CANDIDATES.indexOf(b.delimiter),
  );
  return scores.length > 0 ? scores[0].delimiter : 'none';
}
