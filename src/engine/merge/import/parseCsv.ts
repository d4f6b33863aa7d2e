import Papa from 'papaparse';
import type { Delimiter } from '../importResult';

export interface CsvRow {
  /** 1-based, counting blank rows. */
  rowNumber: number;
  /** The cells as written, before trimming. */
  fields: string[];
  cells: string[];
}

interface ParsedCsv {
  rows: CsvRow[];
  /** The text offset of the quoted cell at which parsing stopped, or null. */
  quoteErrorOffset: number | null;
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

function convertToCell(field: string): string {
  const cell = field.trim();
  return cell[0] === '=' ? cell.replace(TEXT_FORMULA_PATTERN, '$1') : cell;
}

/** Parses up to `maxRowCount` non-blank rows of `text`, whose line endings are line feeds. */
export function parseCsv(text: string, delimiter: Delimiter, maxRowCount: number): ParsedCsv {
  const result: ParsedCsv = { rows: [], quoteErrorOffset: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: DELIMITER_CHARACTERS[delimiter],
    // papaparse's own newline detection takes quadratic time on Hermes.
    newline: '\n',
    step({ data: fields, errors }, parser) {
      if (errors.length > 0) {
        result.quoteErrorOffset = errors[0].index ?? 0;
        return parser.abort();
      }
      rowNumber++;
      const cells = fields.map(convertToCell);
      if (cells.some((cell) => cell !== '')) result.rows.push({ rowNumber, fields, cells });
      if (result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
