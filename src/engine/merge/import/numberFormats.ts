import { SSF } from 'xlsx';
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

type NumberFormatter = (value: number) => string;

const MAX_CACHED_FORMAT_COUNT = 500;
const MAX_CACHED_DATE_COUNT = 5000;
const GENERAL_FORMAT_PATTERN = /^(general|@)$/i;
/** SheetJS's names for the built-in formats that Excel displays in the system's own date format. */
const SYSTEM_DATE_FORMAT = 'm/d/yy';
const SYSTEM_DATE_TIME_FORMAT = 'm/d/yy h:mm';
/** Quoted and escaped text, spacing, colours, conditions and locale codes. */
const LITERALS = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
/** A literal, or a dot that does not start the fraction of a second. */
const LITERALS_AND_DOTS = new RegExp(`${LITERALS.source}|\\.(?!0)`, 'g');
/** A locale code such as `[$-40C]` or `[$-fr-FR]`, other than those of English and of the system's long date. */
const NON_ENGLISH_LOCALE_PATTERN = /\[\$-(?![\da-f]*09\]|en\b|f800\]|x-sys)/i;
const SYSTEM_LONG_DATE_PATTERN = /\[\$-(f800|x-sysdate)\]/i;
const LONG_DATE_FORMAT = 'dddd, mmmm d, yyyy';

function formatGeneral(value: number): string {
  return Number.isInteger(value) ? String(value) : formatter.format('General', value);
}

/** SheetJS has only English month and day names, and no eras. */
function needsDeviceDateFormat(numberFormat: string): boolean {
  if (numberFormat === SYSTEM_DATE_FORMAT || numberFormat === SYSTEM_DATE_TIME_FORMAT) return true;
  const codes = numberFormat.replace(LITERALS, '');
  return /[ge]|aaa/i.test(codes) || (/mmm|ddd/i.test(codes) && NON_ENGLISH_LOCALE_PATTERN.test(numberFormat));
}

function createDeviceDateFormatter(numberFormat: string, options: DateOptions): NumberFormatter {
  const hasTime = /h/i.test(numberFormat.replace(LITERALS, ''));
  return (value) => {
    const parts = formatter.parse_date_code(value, options);
    if (!parts || parts.d === 0) return formatGeneral(value);
    // Built in local time, which `formatDate` reads, so the day is the same in every time zone.
    const dateText = options.formatDate(new Date(parts.y, parts.m - 1, parts.d));
    return hasTime ? `${dateText} ${formatter.format('h:mm', value)}` : dateText;
  };
}

function createDateFormatter(numberFormat: string, options: DateOptions): NumberFormatter {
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
function createDecimalFormatter(numberFormat: string): NumberFormatter {
  const sections = numberFormat.replace(LITERALS, '').split(';');
  const [positiveDigitCount, negativeDigitCount = positiveDigitCount] = sections.map(getFractionDigitCount);
  const hasConditions = /\[[<>=]/.test(numberFormat);
  return (value) => {
    const digitCount = value < 0 ? negativeDigitCount : positiveDigitCount;
    const roundedValue = digitCount === null || hasConditions ? value : roundHalfUp(value, digitCount);
    // A value that only rounds to zero must not select the format's section for zero.
    return formatter.format(numberFormat, roundedValue === 0 ? value : roundedValue);
  };
}

/** Returns a function that gives the text that Excel displays for `value`, except that integers keep their digits. */
export function createNumberFormatter(options: DateOptions): (value: number, numberFormat: string) => string {
  const getFormatter = memoizeByValue(MAX_CACHED_FORMAT_COUNT, (numberFormat: string): NumberFormatter => {
    if (GENERAL_FORMAT_PATTERN.test(numberFormat)) return formatGeneral;
    if (!formatter.is_date(numberFormat)) return createDecimalFormatter(numberFormat);
    return memoizeByValue(MAX_CACHED_DATE_COUNT, createDateFormatter(numberFormat, options));
  });
  return (value, numberFormat) => {
    try {
      return getFormatter(numberFormat)(value).trim();
    } catch {
      // SheetJS throws on a format that it does not support.
      return getFormatter(formatter.is_date(numberFormat) ? SYSTEM_DATE_FORMAT : 'General')(value);
    }
  };
}

/**
 * SheetJS leaves `z` unset on the first cell of a locale-dependent built-in format, so that format is recognised from
 * the text that SheetJS produced. Returns null when the text can be used as it is.
 */
export function inferBuiltInFormat(text: string): string | null {
  if (/^\d+\/\d+\/\d+$/.test(text)) return SYSTEM_DATE_FORMAT;
  if (/\$[\d,]+\.\d\d/.test(text)) return '"$"#,##0.00_);\\("$"#,##0.00\\)';
  return text.includes('E+') ? 'General' : null;
}
