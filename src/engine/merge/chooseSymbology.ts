import { removeDigitSeparators } from '../barcode/characterSets';
import { resolveGtin } from '../barcode/gtinPayload';
import { GTIN_LENGTHS, isGtinSymbology, type GtinSymbologyId } from '../barcode/symbologies';
import type { SymbologyId } from '../document/elementSchema';
import { isRoundedNumber } from './roundedNumber';

const SAMPLE_VALUE_COUNT = 50;
const GTIN_CANDIDATES: readonly GtinSymbologyId[] = ['ean13', 'upca', 'ean8', 'itf14'];
/** A check digit, or the leading zeros that a spreadsheet dropped. */
const MAX_MISSING_DIGIT_COUNT = 2;

function isCompleteGtin(symbology: GtinSymbologyId, value: string): boolean {
  return value.length === GTIN_LENGTHS[symbology] && resolveGtin(symbology, value, {}).status === 'ok';
}

function isPossibleGtin(symbology: GtinSymbologyId, value: string): boolean {
  const missingDigitCount = GTIN_LENGTHS[symbology] - value.length;
  return /^\d+$/.test(value) && missingDigitCount >= 0 && missingDigitCount <= MAX_MISSING_DIGIT_COUNT;
}

/**
 * Returns the symbology for a barcode of `symbology` whose payload becomes `values`. Only a GTIN symbology changes:
 * to the one that most values are valid in, or to Code 128 when they are no product numbers. Faulty product numbers
 * keep it, so that their faults are reported.
 */
export function chooseSymbology(symbology: SymbologyId, values: readonly string[]): SymbologyId {
  const sample = values
    .slice(0, SAMPLE_VALUE_COUNT)
    .map(removeDigitSeparators)
    .filter((value) => value !== '');
  if (!isGtinSymbology(symbology) || sample.some(isRoundedNumber)) return symbology;

  const isMajority = (predicate: (value: string) => boolean): boolean =>
    sample.filter(predicate).length > sample.length / 2;
  const validSymbology = [symbology, ...GTIN_CANDIDATES].find((candidate) =>
    isMajority((value) => isCompleteGtin(candidate, value)),
  );
  return validSymbology ?? (isMajority((value) => !isPossibleGtin(symbology, value)) ? 'code128' : symbology);
}
