import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { DELIMITERS, type Delimiter, type ImportOverrides } from '../importResult';
import { detectDelimiter } from './detectDelimiter';
import { ImportError } from './importError';
import { DELIMITER_CHARACTERS, parseCsv } from './parseCsv';
import { createRowLimitError, MAX_SOURCE_ROW_COUNT, type SourceRow, type SourceTable } from './sourceTable';

/** The start of a PDF, RTF, XML, HTML or JSON document. */
const OTHER_DOCUMENT_PATTERN = /^\s*(%PDF-|\{\\rtf|<(\?xml|!doctype|html|table|svg)|(\[\s*)?\{\s*")/i;
const CONTROL_CHARACTERS = /[\x01-\x08\x0e-\x1b]/g;
const BINARY_SAMPLE_LENGTH = 4096;
/** Compressed data has about 9% of these characters. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05;
/** Excel's `sep=;` first line. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t ]*(?=\n|$)/i;
/** How a spreadsheet saves a number of 12 or more digits, such as `2.00123E+12`. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+0?[1-9]\d$/;

function isUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch {
    return false;
  }
}

function isBinary(text: string): boolean {
  const sample = text.slice(0, BINARY_SAMPLE_LENGTH);
  const controlCharacterCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  return text.includes('\0') || controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO;
}

function findDeclaredDelimiter(text: string): Delimiter | undefined {
  const character = SEPARATOR_LINE_PATTERN.exec(text)?.[1];
  return DELIMITERS.find((delimiter) => DELIMITER_CHARACTERS[delimiter] === character);
}

function findLostDigits(cells: readonly string[]): SourceRow['notices'] {
  return cells.flatMap((cell, columnIndex) =>
    ROUNDED_NUMBER_PATTERN.test(cell) ? { code: 'digitsLost', columnIndex } : [],
  );
}

function readRows(text: string, delimiter: Delimiter): SourceRow[] {
  const { rows, quoteErrorOffset } = parseCsv(text, delimiter, MAX_SOURCE_ROW_COUNT + 1);
  if (quoteErrorOffset !== null) {
    throw new ImportError({ code: 'unclosedQuote', lineNumber: text.slice(0, quoteErrorOffset).split('\n').length });
  }
  if (rows.length === 0) throw new ImportError({ code: 'emptyFile' });
  if (rows.length > MAX_SOURCE_ROW_COUNT) throw createRowLimitError();

  const hasExponent = text.includes('E+');
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells,
    isHidden: false,
    notices: hasExponent ? findLostDigits(cells) : [],
  }));
}

export function readCsv(bytes: Uint8Array, overrides: ImportOverrides): SourceTable {
  const encoding = getBOMEncoding(bytes) ?? overrides.encoding ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const fileText = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (isBinary(fileText) || OTHER_DOCUMENT_PATTERN.test(fileText)) throw new ImportError({ code: 'unsupportedFormat' });

  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter =
    overrides.delimiter ?? findDeclaredDelimiter(fileText) ?? detectDelimiter(text, overrides.headerRowNumber);
  return { rows: readRows(text, delimiter), settings: { format: 'csv', delimiter, encoding } };
}
