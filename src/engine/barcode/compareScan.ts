import { expandUpcE } from './checkDigit';
import { GROUP_SEPARATOR, isGtinSymbology, type CodeType } from './symbologies';

/** The fields of expo-camera's result. `raw` exists on Android only. */
export interface ScanResult {
  data: string;
  raw?: string | null;
}

export interface ComparedValue {
  text: string;
  /** Indexes into `Array.from(text)`. */
  differingIndexes: number[];
}

export interface ScanComparison {
  status: 'match' | 'mismatch';
  expected: ComparedValue;
  scanned: ComparedValue;
}

const GS1_128_IDENTIFIER = /^\]C1/;
const CODABAR_START = /^[A-D]/;
const GTIN = /^(\d{8}|\d{12,14})$/;

/**
 * Returns what the camera read, or null when the frame has no value. On Android, `data` is a display value that drops
 * the syntax of a Wi-Fi or contact QR, and a missing value is the string "null".
 */
export function getScannedText({ data, raw }: ScanResult): string | null {
  return [raw, data].find((value) => value && value !== 'null') ?? null;
}

/** Scanners add and drop leading zeros, so a scanned GTIN is written at the expected length where it can be. */
function alignGtin(codeType: CodeType, expected: string, scanned: string): string {
  if (!GTIN.test(scanned)) return scanned;
  if (codeType === 'upce' && Number(scanned) === Number(expandUpcE(expected) + expected[7])) return expected;
  const alignedValue = scanned.replace(/^0+/, '').padStart(expected.length, '0');
  return alignedValue.length === expected.length ? alignedValue : scanned;
}

function removeSeparators(text: string): string {
  return text.split(GROUP_SEPARATOR).join('');
}

/** Returns the expected and the scanned value in the same notation. */
function alignValues(codeType: CodeType, expected: string, scanned: string): [string, string] {
  if (isGtinSymbology(codeType)) return [expected, alignGtin(codeType, expected, scanned)];
  if (codeType === 'gs1-128')
    return [removeSeparators(expected), removeSeparators(scanned.replace(GS1_128_IDENTIFIER, ''))];
  // iOS drops the start and stop letters.
  if (codeType === 'codabar' && !CODABAR_START.test(scanned)) return [expected.slice(1, -1), scanned];
  return [expected, scanned];
}

/** Equal lengths are compared by position. Otherwise everything between the common prefix and suffix differs. */
function findDifferingIndexes(characters: readonly string[], others: readonly string[]): number[] {
  const indexes = characters.map((_, index) => index);
  if (characters.length === others.length) return indexes.filter((index) => characters[index] !== others[index]);

  const commonLength = Math.min(characters.length, others.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && characters[prefixLength] === others[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    characters[characters.length - 1 - suffixLength] === others[others.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return indexes.slice(prefixLength, characters.length - suffixLength);
}

function compareValue(text: string, otherText: string): ComparedValue {
  return { text, differingIndexes: findDifferingIndexes(Array.from(text), Array.from(otherText)) };
}

/** Compares the `data` of `resolvePayload` with the result of `getScannedText`. */
export function compareScan(codeType: CodeType, expectedData: string, scannedText: string): ScanComparison {
  const [expected, scanned] = alignValues(codeType, expectedData, scannedText);
  return {
    status: expected === scanned ? 'match' : 'mismatch',
    expected: compareValue(expected, scanned),
    scanned: compareValue(scanned, expected),
  };
}
