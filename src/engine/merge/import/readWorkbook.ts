import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import type { Unzipped } from 'fflate';
import { CFB, parse_zip, read, type ParsingOptions, type WorkBook } from 'xlsx';
import { ImportError } from './importError';
import type { DateOptions } from './numberFormats';
import { readSheetRows } from './readSheetRows';
import { MAX_SOURCE_ROW_COUNT, type SourceRow, type SourceTable } from './sourceTable';
import { expandArchive } from './workbookArchive';

declare module 'xlsx' {
  /** The step of `read` that follows inflating. The package exports it, but its typings omit it. */
  function parse_zip(container: unknown, options: ParsingOptions): WorkBook;
}

/** A ZIP archive is an XLSX file. A compound file is an XLS file or an encrypted XLSX file. */
export type WorkbookContainer = 'zip' | 'compoundFile';

interface SheetContent {
  sheetName: string;
  rows: SourceRow[];
}

type FormatDate = DateOptions['formatDate'];
type WorkbookParser = (options: ParsingOptions) => WorkBook;

/** `cellStyles` gives hidden rows, and `sheetStubs` gives formulas without a cached value. */
const READ_OPTIONS: ParsingOptions = { dense: true, cellNF: true, cellStyles: true, sheetStubs: true, cellHTML: false };
/** Leaves room for some blank rows among the first `MAX_SOURCE_ROW_COUNT` rows. */
const PARTIAL_READ_ROW_COUNT = MAX_SOURCE_ROW_COUNT + 500;

function findVisibleSheetIndex(workbook: WorkBook): number {
  return Math.max(0, workbook.Workbook?.Sheets?.findIndex((sheet) => !sheet.Hidden) ?? 0);
}

/** Reads the first `sheetRows` rows of the first visible sheet, or all of them when it is undefined. */
function readFirstSheet(parseWorkbook: WorkbookParser, formatDate: FormatDate, sheetRows?: number): SheetContent {
  const readSheet = (sheetIndex: number): WorkBook => parseWorkbook({ ...READ_OPTIONS, sheets: sheetIndex, sheetRows });
  const firstRead = readSheet(0);
  const sheetIndex = findVisibleSheetIndex(firstRead);
  const workbook = sheetIndex === 0 ? firstRead : readSheet(sheetIndex);

  const sheetName = workbook.SheetNames[sheetIndex];
  const sheet = workbook.Sheets[sheetName];
  // SheetJS omits a sheet that it fails to parse.
  if (!sheet) throw new ImportError({ code: 'damagedWorkbook' });
  const date1904 = workbook.Workbook?.WBProps?.date1904 === true;
  return { sheetName, rows: readSheetRows(sheet, { date1904, formatDate }) };
}

function createArchiveParser(contents: Unzipped): WorkbookParser {
  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(contents)) {
    // SheetJS compares names as UTF-8 bytes. `unsafe` skips its search for an entry of the same name.
    CFB.utils.cfb_add(container, isomorphicDecode(new TextEncoder().encode(name)), content, { unsafe: true });
  }
  return (options) => parse_zip(container, options);
}

function readArchivedSheet(bytes: Uint8Array, formatDate: FormatDate): SheetContent {
  const { contents, maxRowCount } = expandArchive(bytes);
  const parseWorkbook = createArchiveParser(contents);
  // A partial read refuses a long sheet early. It cannot accept one, since SheetJS skips later rows without a trace.
  if (maxRowCount > PARTIAL_READ_ROW_COUNT) readFirstSheet(parseWorkbook, formatDate, PARTIAL_READ_ROW_COUNT);
  return readFirstSheet(parseWorkbook, formatDate);
}

function readCompoundFileSheet(bytes: Uint8Array, formatDate: FormatDate): SheetContent {
  if (CFB.find(CFB.read(bytes, { type: 'array' }), 'EncryptedPackage')) {
    throw new ImportError({ code: 'passwordProtected' });
  }
  return readFirstSheet((options) => read(bytes, options), formatDate);
}

function convertToImportError(error: unknown): ImportError {
  if (error instanceof ImportError) return error;
  // Only the message distinguishes an encrypted XLS file from a damaged one.
  const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
  return new ImportError({ code: isEncrypted ? 'passwordProtected' : 'damagedWorkbook' });
}

export function readWorkbook(bytes: Uint8Array, container: WorkbookContainer, formatDate: FormatDate): SourceTable {
  try {
    const readSheet = container === 'zip' ? readArchivedSheet : readCompoundFileSheet;
    const { sheetName, rows } = readSheet(bytes, formatDate);
    if (rows.length === 0) throw new ImportError({ code: 'emptySheet', sheetName });
    return { rows, settings: { format: 'workbook', sheetName } };
  } catch (error) {
    throw convertToImportError(error);
  }
}
