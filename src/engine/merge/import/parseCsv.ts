import Papa from 'papaparse';
import type { Delimiter } from '../importResult';

export interface CsvRow {
  /** 1-based, counting blank rows. */
  rowNumber: number;
  /** The cells as written, before trimming. */
  fields: string[];
}

interface ParsedCsv {
  rows: CsvRow[];
  /** The line on which the first malformed quoted cell starts, or null. */
  quoteErrorLineNumber: number | null;
}

/** papaparse needs a delimiter, so `none` is NUL, which no accepted text contains. */
export const DELIMITER_CHARACTERS: Record<Delimiter, string> = {
  comma: ',',
  semicolon: ';',
  tab: '\t',
  pipe: '|',
  none: '\0',
};

/** Exports write `="00501"` to make Excel keep the leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function convertToCell(field: string): string {
  const cell = field.trim();
  return cell[0] === '=' ? cell.replace(TEXT_FORMULA_PATTERN, '$1') : cell;
}

function isFilledField(field: string): boolean {
  return convertToCell(field) !== '';
}

/** papaparse would split `Fig, "sweet, soft"` into three cells, because a space precedes the opening quote. */
function removeSpacesBeforeQuotes(text: string, delimiterCharacter: string): string {
  if (!text.includes(`${delimiterCharacter} "`)) return text;
  const boundary = `[\n${delimiterCharacter}]`;
  return text.replace(new RegExp(`(^|${boundary}) *((?:"[^"]*")+)(?= *(?:${boundary}|$))`, 'g'), '$1$2');
}

/** Parses up to `maxRowCount` non-blank rows of `text`, whose line endings are line feeds. */
export function parseCsv(text: string, delimiter: Delimiter, maxRowCount: number): ParsedCsv {
  const result: ParsedCsv = { rows: [], quoteErrorLineNumber: null };
  const delimiterCharacter = DELIMITER_CHARACTERS[delimiter];
  const input = removeSpacesBeforeQuotes(text, delimiterCharacter);
  let rowNumber = 0;
  Papa.parse<string[]>(input, {
    delimiter: delimiterCharacter,
    // papaparse's own newline detection takes quadratic time on Hermes.
    newline: '\n',
    // The fast mode splits the whole text into lines before `abort` can stop it.
    fastMode: false,
    step({ data: fields, errors }, parser) {
      if (errors.length > 0) result.quoteErrorLineNumber ??= input.slice(0, errors[0].index).split('\n').length;
      rowNumber++;
      if (fields.some(isFilledField)) result.rows.push({ rowNumber, fields });
      if (result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
