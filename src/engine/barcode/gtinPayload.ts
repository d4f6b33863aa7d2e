import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { BarcodeElement } from '../document/elementSchema';
import { findInvalidCharacter, removeDigitSeparators } from './characterSets';
import { computeCheckDigit, expandUpcE } from './checkDigit';
import { rejectPayload, type PayloadOptions, type PayloadResult } from './payloadProblem';
import { GTIN_LENGTHS, type GtinSymbologyId } from './symbologies';

/** Validates a GTIN, and appends its check digit when only that is missing. */
export function resolveGtin(symbology: GtinSymbologyId, value: string, options: PayloadOptions): PayloadResult {
  if (value === '') return rejectPayload({ code: 'empty' });
  const characterProblem = findInvalidCharacter(symbology, value);
  if (characterProblem) return rejectPayload(characterProblem);

  const expectedLength = GTIN_LENGTHS[symbology];
  if (value.length !== expectedLength && value.length !== expectedLength - 1) {
    return rejectPayload({ code: 'wrongLength', expectedLength });
  }
  if (symbology === 'upce' && value[0] !== '0') return rejectPayload({ code: 'wrongNumberSystem', characterIndex: 0 });

  const digits = value.slice(0, expectedLength - 1);
  const expectedDigit = computeCheckDigit(symbology === 'upce' ? expandUpcE(digits) : digits);
  const data = digits + expectedDigit;
  if (value === data || value === digits || options.correctCheckDigits) return { status: 'ok', data, text: data };
  return rejectPayload({
    code: 'wrongCheckDigit',
    expectedDigit,
    value,
    correctedValue: data,
    characterIndex: digits.length,
    fixedPayload: data,
  });
}

function restoreLeadingZeros(symbology: GtinSymbologyId, value: string): string {
  return value.padStart(GTIN_LENGTHS[symbology], '0');
}

/** Returns each short length at which more than half of the column's values are valid with leading zeros restored. */
function findZeroStrippedLengths(symbology: GtinSymbologyId, column: readonly string[]): ReadonlySet<number> {
  const validMinusInvalidCounts = new Array<number>(GTIN_LENGTHS[symbology]).fill(0);
  for (const cell of column) {
    const value = removeDigitSeparators(cell);
    if (value.length >= GTIN_LENGTHS[symbology]) continue;
    const { status } = resolveGtin(symbology, restoreLeadingZeros(symbology, value), {});
    validMinusInvalidCounts[value.length] += status === 'ok' ? 1 : -1;
  }
  return new Set(validMinusInvalidCounts.flatMap((count, length) => (count > 0 ? [length] : [])));
}

const getZeroStrippedLengthFinder = memoizeByIdentity((column: readonly string[]) =>
  memoizeByValue(Object.keys(GTIN_LENGTHS).length, (symbology: GtinSymbologyId) =>
    findZeroStrippedLengths(symbology, column),
  ),
);

interface MergedGtin {
  symbology: GtinSymbologyId;
  mergedValue: string;
  /** Every value of the column that is the whole payload, or undefined when the payload is anything else. */
  column: readonly string[] | undefined;
  shortValueFix: BarcodeElement['shortValueFix'];
}

/**
 * A merged value that is one digit short lacks either its check digit or a leading zero that a spreadsheet dropped.
 * The two give different products, so the rest of the column decides whether the user has to choose.
 */
export function resolveMergedGtin(gtin: MergedGtin, options: PayloadOptions): PayloadResult {
  const { symbology, column, shortValueFix } = gtin;
  const value = removeDigitSeparators(gtin.mergedValue);
  const result = resolveGtin(symbology, value, options);
  const isShort = value.length < GTIN_LENGTHS[symbology] && /^\d+$/.test(value);
  if (!isShort || !column || shortValueFix === 'addCheckDigits') return result;

  const restoredValue = restoreLeadingZeros(symbology, value);
  if (shortValueFix === 'restoreLeadingZeros') return resolveGtin(symbology, restoredValue, options);
  if (!getZeroStrippedLengthFinder(column)(symbology).has(value.length)) return result;
  const completedValue = result.status === 'ok' ? result.data : null;
  return rejectPayload({ code: 'lostLeadingZeros', value, restoredValue, completedValue });
}
