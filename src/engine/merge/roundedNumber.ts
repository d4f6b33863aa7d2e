const SCIENTIFIC_NOTATION_PATTERN = /^\s*\d([.,]\d+)?E\+0?[1-9]\d\s*$/i;

/** Recognises a long number that a spreadsheet saved without all its digits, such as `2.00123E+12`. */
export function isRoundedNumber(cell: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(cell);
}
