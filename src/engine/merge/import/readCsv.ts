import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { DELIMITERS, type Delimiter, type Encoding, type ImportOverrides } from '../importResult';
import { isRoundedNumber } from '../roundedNumber';
import { detectDelimiter } from './detectDelimiter';
import { ImportError } from './importError';
import { convertToCell, DELIMITER_CHARACTERS, parseCsv } from './parseCsv';
import { createRowLimitError, MAX_SOURCE_ROW_COUNT, type SourceRow, type SourceTable } from './sourceTable';

/** The start of a PDF, RTF, XML, HTML or JSON document. */
const OTHER_DOCUMENT_PATTERN = /^\s*(%PDF-|\{\\rtf|<(\?xml|!doctype|html|table|svg)|(\[\s*)?\{\s*")/i;
const CONTROL_CHARACTERS = /[\x01-\x08\x0e-\x1b]/g;
const SAMPLE_LENGTH = 4096;
/** Compressed data has about 9% of these characters. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05;
/** Excel's `sep=;` first line. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t ]*(?=\n|$)/i;

/** Without `encoding`, bytes that are not valid UTF-8 are windows-1252. */
function decodeText(bytes: Uint8Array, encoding?: Encoding): { text: string; encoding: Encoding } {
  try {
    return { text: new TextDecoder(encoding, { fatal: !encoding }).decode(bytes), encoding: encoding ?? 'utf-8' };
  } catch {
    return decodeText(bytes, 'windows-1252');
  }
}

function isBinary(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCharacterCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  return text.includes('\0') || controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO;
}

/** Matches a sample, because Hermes copies the whole input of a regular expression. */
function removeSeparatorLine(text: string): { text: string; declaredDelimiter: Delimiter | undefined } {
  const [separatorLine = '', character] = SEPARATOR_LINE_PATTERN.exec(text.slice(0, SAMPLE_LENGTH)) ?? [];
  return {
    text: text.slice(separatorLine.length),
    declaredDelimiter: DELIMITERS.find((delimiter) => DELIMITER_CHARACTERS[delimiter] === character),
  };
}

function findLostDigits(cells: readonly string[]): SourceRow['notices'] {
  return cells.flatMap((cell, columnIndex) => (isRoundedNumber(cell) ? { code: 'digitsLost', columnIndex } : []));
}

function readRows(text: string, delimiter: Delimiter): SourceRow[] {
  const { rows, quoteErrorLineNumber } = parseCsv(text, delimiter, MAX_SOURCE_ROW_COUNT + 1);
  if (quoteErrorLineNumber) throw new ImportError({ code: 'unclosedQuote', lineNumber: quoteErrorLineNumber });
  if (rows.length === 0) throw new ImportError({ code: 'emptyFile' });
  if (rows.length > MAX_SOURCE_ROW_COUNT) throw createRowLimitError();

  const hasExponent = text.includes('E+') || text.includes('e+');
  const hasTextFormula = text.includes('="');
  return rows.map(({ rowNumber, fields: cells }) => {
    // Converted in place, which takes half the time of `map` on Hermes.
    for (let index = 0; index < cells.length; index++) {
      cells[index] = hasTextFormula ? convertToCell(cells[index]) : cells[index].trim();
    }
    return { rowNumber, cells, isHidden: false, notices: hasExponent ? findLostDigits(cells) : [] };
  });
}

export function readCsv(bytes: Uint8Array, overrides: ImportOverrides): SourceTable {
  const { text: decodedText, encoding } = decodeText(bytes, getBOMEncoding(bytes) ?? overrides.encoding);
  const fileText = decodedText.includes('\r')
    ? decodedText.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
    : decodedText;
  if (isBinary(fileText) || OTHER_DOCUMENT_PATTERN.test(fileText)) throw new ImportError({ code: 'unsupportedFormat' });

  const { text, declaredDelimiter } = removeSeparatorLine(fileText);
  const delimiter = overrides.delimiter ?? declaredDelimiter ?? detectDelimiter(text, overrides.headerRowNumber ?? 1);
  return { rows: readRows(text, delimiter), settings: { format: 'csv', delimiter, encoding } };
}
