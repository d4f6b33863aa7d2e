import { getBOMEncoding } from '@exodus/bytes/encoding.js';

/** `none` reads each line as one cell. */
export const DELIMITERS = ['comma', 'semicolon', 'tab', 'pipe', 'none'] as const;
/** UTF-16 is recognised only by its byte-order mark. */
const ENCODINGS = ['utf-8', 'windows-1252', 'shift_jis', 'gb18030', 'big5'] as const;

export type Delimiter = (typeof DELIMITERS)[number];
export type Encoding = (typeof ENCODINGS)[number] | 'utf-16le' | 'utf-16be';

/** Returns the encodings that the user can choose for a file. A byte-order mark leaves only its own. */
export function listEncodings(bytes: Uint8Array): readonly Encoding[] {
  const markedEncoding = getBOMEncoding(bytes);
  return markedEncoding ? [markedEncoding] : ENCODINGS;
}

/** A setting that is left out is detected. `delimiter` and `encoding` do not apply to a workbook. */
export interface ImportOverrides {
  /** The 1-based row number that a spreadsheet shows, or null for no header row. Rows above it are left out. */
  headerRowNumber?: number | null;
  delimiter?: Delimiter;
  /** Has no effect on a file with a byte-order mark. */
  encoding?: Encoding;
}

export type FormatSettings =
  { format: 'csv'; delimiter: Delimiter; encoding: Encoding } | { format: 'workbook'; sheetName: string };

type ImportSettings = FormatSettings & { headerRowNumber: number | null };

/** A number whose digits were lost imports in scientific notation. The other two import as empty cells. */
export type NoticeCode = 'digitsLost' | 'uncachedFormula' | 'errorCell';

export interface ImportNotice {
  code: NoticeCode;
  /** The cell's address in the file, such as `B10`. */
  cellAddress: string;
  /** The cell's indexes in `ImportedData.rows`. */
  rowIndex: number;
  columnIndex: number;
}

export interface ImportedData {
  fileName: string;
  /** Distinct, and each a valid token name. */
  headers: string[];
  /** Each as long as `headers`. Empty when nothing follows the header row. */
  rows: string[][];
  /** Indexes into `rows`. */
  hiddenRows: number[];
  notices: ImportNotice[];
  settings: ImportSettings;
  /** The first non-blank rows of the file, from which the user can choose another header row. */
  headerCandidates: { rowNumber: number; cells: string[] }[];
}

export type ImportProblem =
  /** `unsupportedFormat`: a binary file, or a document that is neither delimited text nor a workbook. */
  | { code: 'emptyFile' | 'unsupportedFormat' | 'passwordProtected' | 'damagedWorkbook' }
  | { code: 'emptySheet'; sheetName: string }
  /** The quoted cell that starts on `lineNumber` does not end with a quotation mark. */
  | { code: 'unclosedQuote'; lineNumber: number }
  | { code: 'tooManyRows' | 'tooManyColumns'; maxCount: number }
  | { code: 'fileTooLarge' | 'expandedWorkbookTooLarge'; maxMegabytes: number };

export type ImportResult = { status: 'ok'; data: ImportedData } | { status: 'refused'; problem: ImportProblem };
