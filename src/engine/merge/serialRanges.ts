import { SERIAL_LIMITS, type Serial, type SerialRange } from '../document/dataSourceSchema';
import { formatSerial, getSerialNumber } from './serials';

export interface SerialOverlap {
  /** How many serials of the planned run were already output, and the lowest and highest of them. */
  count: number;
  firstSerial: string;
  lastSerial: string;
  /**
   * With `start` as `Serial.start`, the run begins at `nextSerial`, past every serial that was output. Null when
   * that start would exceed `SERIAL_LIMITS`.
   */
  continuation: { start: number; nextSerial: string } | null;
}

function getSortedSerialNumbers(serial: Serial, recordIndexes: readonly number[]): number[] {
  return [...new Set(recordIndexes.map((index) => getSerialNumber(serial, index)))].sort((a, b) => a - b);
}

/** Ranges with the same key are parts of one arithmetic sequence. */
function getSequenceKey({ prefix, first, step }: SerialRange): string {
  return JSON.stringify([prefix, step, ((first % step) + step) % step]);
}

/** Returns the union of both lists in ascending order, with overlapping and adjacent ranges joined. */
export function mergeSerialRanges(ranges: readonly SerialRange[], otherRanges: readonly SerialRange[]): SerialRange[] {
  const mergedRanges: SerialRange[] = [];
  const lastRangeBySequence = new Map<string, SerialRange>();
  for (const range of [...ranges, ...otherRanges].sort((a, b) => a.first - b.first)) {
    const sequenceKey = getSequenceKey(range);
    const lastRange = lastRangeBySequence.get(sequenceKey);
    if (lastRange && range.first <= lastRange.last + range.step) {
      lastRange.last = Math.max(lastRange.last, range.last);
    } else {
      const newRange = { ...range };
      mergedRanges.push(newRange);
      lastRangeBySequence.set(sequenceKey, newRange);
    }
  }
  return mergedRanges;
}

/** Returns `outputSerials` with the serials of the records at `recordIndexes` added. */
export function addOutputSerials(
  outputSerials: readonly SerialRange[],
  serial: Serial,
  recordIndexes: readonly number[],
): SerialRange[] {
  const step = Math.abs(serial.step) || 1;
  const newRanges: SerialRange[] = [];
  let range: SerialRange | undefined;
  for (const serialNumber of getSortedSerialNumbers(serial, recordIndexes)) {
    if (range && serialNumber === range.last + step) {
      range.last = serialNumber;
    } else {
      range = { prefix: serial.prefix, first: serialNumber, last: serialNumber, step };
      newRanges.push(range);
    }
  }
  return mergeSerialRanges(outputSerials, newRanges);
}

/** Returns the members of `sortedNumbers` that lie in one of `ranges`. */
function filterNumbersInRanges(sortedNumbers: readonly number[], ranges: readonly SerialRange[]): number[] {
  const isInRange = sortedNumbers.map(() => false);
  let startIndex = 0;
  for (const { first, last, step } of [...ranges].sort((a, b) => a.first - b.first)) {
    while (startIndex < sortedNumbers.length && sortedNumbers[startIndex] < first) startIndex++;
    for (let index = startIndex; index < sortedNumbers.length && sortedNumbers[index] <= last; index++) {
      isInRange[index] ||= (sortedNumbers[index] - first) % step === 0;
    }
  }
  return sortedNumbers.filter((_, index) => isInRange[index]);
}

function getContinuation(
  ranges: readonly SerialRange[],
  serial: Serial,
  firstRecordIndex: number,
): SerialOverlap['continuation'] {
  const furthestNumber =
    serial.step < 0
      ? ranges.reduce((lowest, range) => Math.min(lowest, range.first), Infinity)
      : ranges.reduce((highest, range) => Math.max(highest, range.last), -Infinity);
  const nextNumber = furthestNumber + (serial.step || 1);
  const start = nextNumber - firstRecordIndex * serial.step;
  return Math.abs(start) > SERIAL_LIMITS.start ? null : { start, nextSerial: formatSerial(serial, nextNumber) };
}

/** Compares a planned run of the ascending `recordIndexes` with `outputSerials`. Returns null when none repeats. */
export function findSerialOverlap(
  outputSerials: readonly SerialRange[],
  serial: Serial,
  recordIndexes: readonly number[],
): SerialOverlap | null {
  const ranges = outputSerials.filter((range) => range.prefix === serial.prefix);
  const repeatedNumbers = filterNumbersInRanges(getSortedSerialNumbers(serial, recordIndexes), ranges);
  if (repeatedNumbers.length === 0) return null;
  return {
    count: repeatedNumbers.length,
    firstSerial: formatSerial(serial, repeatedNumbers[0]),
    lastSerial: formatSerial(serial, repeatedNumbers[repeatedNumbers.length - 1]),
    continuation: getContinuation(ranges, serial, recordIndexes[0]),
  };
}
