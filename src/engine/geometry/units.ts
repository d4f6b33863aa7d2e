import type { Unit } from '../document/schema';

export const MILLIMETERS_PER_INCH = 25.4;
export const MILLIMETERS_PER_POINT = MILLIMETERS_PER_INCH / 72;

const MILLIMETERS_PER_UNIT: Record<Unit, number> = { mm: 1, in: MILLIMETERS_PER_INCH };
const MILLIMETERS_PER_SUFFIX: Record<string, number> = { ...MILLIMETERS_PER_UNIT, cm: 10, '"': MILLIMETERS_PER_INCH };

export function convertToUnit(millimeters: number, unit: Unit): number {
  return millimeters / MILLIMETERS_PER_UNIT[unit];
}

export function convertToMillimeters(value: number, unit: Unit): number {
  return value * MILLIMETERS_PER_UNIT[unit];
}

/** Maps full-width characters, vulgar fractions and typographic signs to ASCII. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace('−', '-')
    .replace('”', '"')
    .replace(/[,。]/, '.')
    .trim()
    .toLowerCase();
}

/** Parses `2.5`, `2,5`, `2 5/8` or `２．５`. Returns null when `text` is not a number. */
export function parseNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText)) return Number(normalizedText);

  const fraction = /^(-)?\s*(?:(\d+)[\s-]+)?(\d+)\/([1-9]\d*)$/.exec(normalizedText);
  if (!fraction) return null;
  const [, sign, whole = '0', numerator, denominator] = fraction;
  return (sign ? -1 : 1) * (Number(whole) + Number(numerator) / Number(denominator));
}

/** Parses a length in `unit`, or in the unit that `text` ends with, and returns millimetres. */
export function parseLength(text: string, unit: Unit): number | null {
  const normalizedText = normalizeNumberText(text);
  const suffix = /(mm|cm|in|")$/.exec(normalizedText)?.[0];
  const value = parseNumber(suffix ? normalizedText.slice(0, -suffix.length) : normalizedText);
  return value === null ? null : value * MILLIMETERS_PER_SUFFIX[suffix ?? unit];
}
