import type { PayloadProblem } from './payloadProblem';
import { SYMBOLOGIES, type CodeType } from './symbologies';

const NON_DIGIT = /\D/;
const NON_CODE39_CHARACTER = /[^0-9A-Z .$/+%-]/;
const UNPAIRED_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;

const INVALID_CHARACTER_PATTERNS: Record<CodeType, RegExp> = {
  ean13: NON_DIGIT,
  ean8: NON_DIGIT,
  upca: NON_DIGIT,
  upce: NON_DIGIT,
  itf14: NON_DIGIT,
  code128: /[\u0080-\uffff]/,
  // GS1 character set 82, and the `#` of character set 39.
  'gs1-128': /[^!"#%-?A-Z_a-z]/,
  code39: NON_CODE39_CHARACTER,
  code93: NON_CODE39_CHARACTER,
  // A to D are valid only as the first and the last character.
  codabar: /[^0-9A-D$:/.+-]|(?!^)[A-D](?!$)/,
  datamatrix: UNPAIRED_SURROGATE,
  qr: UNPAIRED_SURROGATE,
};

/** Removes a spreadsheet's leading apostrophe, and the spaces and hyphens that group digits. */
export function removeDigitSeparators(value: string): string {
  return value.replace(/^\s*['’]|[\s\u2010-\u2013-]/g, '');
}

/** Respells `value` without full-width forms, accents, and the case and separators that `codeType` lacks. */
function normalizeCharacters(codeType: CodeType, value: string): string {
  const plainValue = value.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const { keypad } = SYMBOLOGIES[codeType];
  if (keypad === 'digits') return removeDigitSeparators(plainValue);
  if (keypad === 'uppercase') return plainValue.toUpperCase();
  return codeType === 'gs1-128' ? plainValue.replace(/\s/g, '') : plainValue;
}

/** Reports the first character of `value` that `codeType` cannot encode. The index and the fix refer to `value`. */
export function findInvalidCharacter(codeType: CodeType, value: string): PayloadProblem | null {
  const pattern = INVALID_CHARACTER_PATTERNS[codeType];
  const characterIndex = value.search(pattern);
  if (characterIndex === -1) return null;

  const [character] = Array.from(value.slice(characterIndex, characterIndex + 2));
  const normalizedValue = normalizeCharacters(codeType, value);
  const fixedPayload = pattern.test(normalizedValue) ? undefined : normalizedValue;
  return { code: 'invalidCharacter', character, characterIndex, fixedPayload };
}
