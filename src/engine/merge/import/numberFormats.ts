import { SSF, type CellObject } from 'xlsx';
import { memoizeByValue } from '../../boundedCache';
import { roundHalfUp } from '../roundHalfUp';

export interface DateOptions {
  /** The workbook counts days from 1904 and not from 1900. */
  date1904: boolean;
  formatDate(date: Date): string;
}

/** The part of SheetJS's untyped formatter that is used here. */
const formatter: {
  format(numberFormat: string, value: number, options?: { date1904: boolean }): string;
  is_date(numberFormat: string): boolean;
  parse_date_code(value: number, options: { date1904: boolean }): { y: number; m: number; d: number } | null;
} = SSF;

/** Returns undefined where the text that SheetJS has already produced is correct. */
type TextCorrector = (value: number) => string | undefined;

const MAX_CACHED_FORMAT_COUNT = 500;
const MAX_CACHED_DATE_COUNT = 5000;
const HALF_TOLERANCE = 1e-4;
const GENERAL_FORMAT_PATTERN = /^(general|@)$/i;
/** SheetJS's names for the built-in formats that Excel displays according to the system's region. */
const SYSTEM_DATE_FORMAT = 'm/d/yy';
const SYSTEM_DATE_TIME_FORMAT = 'm/d/yy h:mm';
const SYSTEM_CURRENCY_FORMAT = '"$"#,##0.00_);\\("$"#,##0.00\\)';
/** Quoted and escaped text, spacing, colours, conditions and locale codes. */
const LITERALS = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
/** A literal, or a dot that does not start the fraction of a second. */
const LITERALS_AND_DOTS = new RegExp(`${LITERALS.source}|\\.(?!0)`, 'g');
/** A locale code such as `[$-40C]` or `[$-fr-FR]`, other than those of English and of the system's long date. */
const NON_ENGLISH_LOCALE_PATTERN = /\[\$-(?![\da-f]*09\]|en\b|f800\]|x-sys)/i;
const SYSTEM_LONG_DATE_PATTERN = /\[\$-(f800|x-sysdate)\]/i;
const LONG_DATE_FORMAT = 'dddd, mmmm d, yyyy';

/** SheetJS, like Excel, displays a 13-digit barcode as `4.00638E+12`. */
function correctGeneralText(value: number): string | undefined {
  return Number.isInteger(value) ? String(value) : undefined;
}

/** SheetJS has only English month and day names, and no eras. */
function needsDeviceDateFormat(numberFormat: string): boolean {
  if (numberFormat === SYSTEM_DATE_FORMAT || numberFormat === SYSTEM_DATE_TIME_FORMAT) return true;
  const codes = numberFormat.replace(LITERALS, '');
  return /[ge]|aaa/i.test(codes) || (/mmm|ddd/i.test(codes) && NON_ENGLISH_LOCALE_PATTERN.test(numberFormat));
}

function createDeviceDateFormatter(numberFormat: string, options: DateOptions): TextCorrector {
  const hasTime = /h/i.test(numberFormat.replace(LITERALS, ''));
  return (value) => {
    const parts = formatter.parse_date_code(value, options);
    if (!parts || parts.d === 0) return String(value);
    // Built in local time, which `formatDate` reads, so the day is the same in every time zone.
    const dateText = options.formatDate(new Date(parts.y, parts.m - 1, parts.d));
    return hasTime ? `${dateText} ${formatter.format('h:mm', value)}` : dateText;
  };
}

function createDateFormatter(numberFormat: string, options: DateOptions): TextCorrector {
  if (needsDeviceDateFormat(numberFormat)) return createDeviceDateFormatter(numberFormat, options);
  // SheetJS rejects the unescaped dots of `dd.mm.yyyy`.
  const supportedFormat = SYSTEM_LONG_DATE_PATTERN.test(numberFormat)
    ? LONG_DATE_FORMAT
    : numberFormat.replace(LITERALS_AND_DOTS, (match) => (match === '.' ? '\\.' : match));
  return (value) => formatter.format(supportedFormat, value, options);
}

/** Returns the decimal places of the value that `section` displays, or null when it has no fixed count. */
function getFractionDigitCount(section: string): number | null {
  if (!/[0#?]/.test(section) || /[e/]/i.test(section)) return null;
  const placeholderCount = /\.([0#?]+)/.exec(section)?.[1].length ?? 0;
  return section.includes('%') ? placeholderCount + 2 : placeholderCount;
}

/** SheetJS rounds the binary value, which gives 8.32 for 8.325 where spreadsheets display 8.33. */
function createRoundingCorrector(numberFormat: string): TextCorrector {
  const sections = numberFormat.replace(LITERALS, '').split(';');
  const [positiveDigitCount, negativeDigitCount = positiveDigitCount] = sections.map(getFractionDigitCount);
  const hasConditions = /\[[<>=]/.test(numberFormat);
  return (value) => {
    const digitCount = value < 0 ? negativeDigitCount : positiveDigitCount;
    if (digitCount === null || hasConditions) return undefined;
    const remainder = (Math.abs(value) * 10 ** digitCount) % 1;
    const isHalf = Math.abs(remainder - 0.5) < HALF_TOLERANCE;
    return isHalf ? formatter.format(numberFormat, roundHalfUp(value, digitCount)) : undefined;
  };
}

/** SheetJS leaves `z` unset on the first cell of a locale-dependent built-in format, whose text reveals the format. */
function getNumberFormat({ z: numberFormat, w: text = '' }: CellObject): string | undefined {
  if (typeof numberFormat === 'string') return numberFormat;
  if (/^\d+\/\d+\/\d+$/.test(text)) return SYSTEM_DATE_FORMAT;
  if (/\$[\d,]+\.\d\d/.test(text)) return SYSTEM_CURRENCY_FORMAT;
  return text.includes('E+') ? 'General' : undefined;
}

/** The returned function formats a number cell as Excel displays it, except that a long integer keeps its digits. */
export function createNumberFormatter(options: DateOptions): (cell: CellObject) => string {
  const getCorrector = memoizeByValue(MAX_CACHED_FORMAT_COUNT, (numberFormat: string): TextCorrector => {
    if (GENERAL_FORMAT_PATTERN.test(numberFormat)) return correctGeneralText;
    if (!formatter.is_date(numberFormat)) return createRoundingCorrector(numberFormat);
    return memoizeByValue(MAX_CACHED_DATE_COUNT, createDateFormatter(numberFormat, options));
  });

  function getCorrectedText(value: number, numberFormat: string): string | undefined {
    try {
      return getCorrector(numberFormat)(value);
    } catch {
      // SheetJS throws on a format that it does not support.
      return formatter.is_date(numberFormat) ? getCorrector(SYSTEM_DATE_FORMAT)(value) : undefined;
    }
  }

  return (cell) => {
    const numberFormat = getNumberFormat(cell);
    const correctedText = numberFormat === undefined ? undefined : getCorrectedText(Number(cell.v), numberFormat);
    return (correctedText ?? cell.w ?? String(cell.v)).trim();
  };
}
