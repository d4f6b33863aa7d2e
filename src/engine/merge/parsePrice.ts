export type DecimalSeparator = '.' | ',';

export interface ParsedPrice {
  /** The text around the number, such as `$` or `EUR`. Empty when there is none. */
  unit: string;
  /** One entry for each decimal separator with which the number is well formed: `1.234` has two different amounts. */
  interpretations: { decimalSeparator: DecimalSeparator; amount: number }[];
}

/** An optional minus sign and unit, the number, and an optional unit. */
const PRICE_PATTERN = /^(-?) *([^\d\s.,-]*|[a-z]+\.(?= )) *(-?)([.,]?\d(?:[\d.,' ]*\d)?) *([^\d\s]*)$/i;
/** Groups of three digits, or the Indian groups of two before a last group of three. */
const NUMBER_PATTERNS: readonly [DecimalSeparator, RegExp][] = [
  ['.', /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/],
  [',', /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/],
];
/** A longer number is a product code, and would not keep its cents in a double. */
const MAX_INTEGER_DIGIT_COUNT = 11;

/** Rewrites typographic signs, the accounting negative `(4.50)` and the whole amount `4,-`. */
function normalizePriceText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/(\d[.,])-+/, (_, wholeAmount: string) => `${wholeAmount}00`);
}

/** Returns null when `text` is not one number with an optional unit. */
export function parsePrice(text: string): ParsedPrice | null {
  const match = PRICE_PATTERN.exec(normalizePriceText(text));
  if (!match) return null;

  const [, outerSign, prefix, innerSign, numberText, suffix] = match;
  const interpretations = NUMBER_PATTERNS.flatMap(([decimalSeparator, pattern]) => {
    const parts = pattern.exec(numberText);
    if (!parts) return [];
    const [, integerText, fractionDigits = '0'] = parts;
    const integerDigits = integerText.replace(/\D/g, '');
    if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return [];
    return { decimalSeparator, amount: Number(`${outerSign || innerSign}${integerDigits}.${fractionDigits}`) };
  });
  return interpretations.length > 0 ? { unit: prefix + suffix, interpretations } : null;
}
