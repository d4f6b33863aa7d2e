import fc from 'fast-check';
import { addOutputSerials, findSerialOverlap, mergeSerialRanges } from './serialRanges';

const SERIAL = { start: 1, step: 1, pad: 4, prefix: 'A-', checkDigit: false };

function buildRange(first, last, fields = {}) {
  return { prefix: 'A-', first, last, step: 1, ...fields };
}

describe('addOutputSerials', () => {
  it('leaves out the serials of skipped records', () => {
    expect(addOutputSerials([], SERIAL, [0, 1, 3])).toEqual([buildRange(1, 2), buildRange(4, 4)]);
  });

  it('extends the range that a run continues', () => {
    expect(addOutputSerials([buildRange(1, 3)], { ...SERIAL, start: 4 }, [0, 1])).toEqual([buildRange(1, 5)]);
  });

  it('stores a descending run as an ascending range', () => {
    const serial = { ...SERIAL, start: 30, step: -10 };
    expect(addOutputSerials([], serial, [0, 1, 2])).toEqual([buildRange(10, 30, { step: 10 })]);
  });

  it('stores a run with step zero as one serial', () => {
    expect(addOutputSerials([], { ...SERIAL, step: 0 }, [0, 1, 2])).toEqual([buildRange(1, 1)]);
  });
});

describe('mergeSerialRanges', () => {
  it('joins overlapping ranges without modifying its arguments', () => {
    const ranges = [Object.freeze(buildRange(1, 5))];
    expect(mergeSerialRanges(ranges, [buildRange(4, 9), buildRange(2, 3)])).toEqual([buildRange(1, 9)]);
  });

  it('keeps odd and even serials apart', () => {
    expect(mergeSerialRanges([buildRange(1, 5, { step: 2 })], [buildRange(2, 8, { step: 2 })])).toHaveLength(2);
  });

  it('keeps different prefixes apart', () => {
    expect(mergeSerialRanges([buildRange(1, 5)], [buildRange(1, 5, { prefix: 'B-' })])).toHaveLength(2);
  });
});

describe('findSerialOverlap', () => {
  it('offers to continue from 4 after serials 1 to 3 were output', () => {
    expect(findSerialOverlap(addOutputSerials([], SERIAL, [0, 1, 2]), SERIAL, [0, 1])).toEqual({
      count: 2,
      firstSerial: 'A-0001',
      lastSerial: 'A-0002',
      continuation: { start: 4, nextSerial: 'A-0004' },
    });
  });

  it('finds no overlap under another prefix', () => {
    expect(findSerialOverlap([buildRange(1, 3)], { ...SERIAL, prefix: 'B-' }, [0])).toBeNull();
  });

  it('continues without a gap when the run starts at a later record', () => {
    const { continuation } = findSerialOverlap([buildRange(1, 10)], SERIAL, [4, 5]);
    expect(continuation).toEqual({ start: 7, nextSerial: 'A-0011' });
  });

  it('continues downward for a negative step', () => {
    const { continuation } = findSerialOverlap([buildRange(98, 100)], { ...SERIAL, start: 100, step: -1 }, [0]);
    expect(continuation).toEqual({ start: 97, nextSerial: 'A-0097' });
  });

  it('offers no continuation past the largest start', () => {
    const start = 999_999_999_999_999;
    expect(findSerialOverlap([buildRange(start, start)], { ...SERIAL, start }, [0]).continuation).toBeNull();
  });
});

describe('any history of runs', () => {
  const runArbitrary = fc
    .tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -3, max: 3 }), fc.subarray([0, 1, 2, 3, 4, 5, 6]))
    .map(([start, step, indexes]) => ({ serial: { ...SERIAL, start, step }, indexes }));
  const getNumbers = ({ serial, indexes }) => indexes.map((index) => serial.start + index * serial.step);
  const getRanges = (runs) => runs.reduce((ranges, run) => addOutputSerials(ranges, run.serial, run.indexes), []);

  it('counts exactly the serials that were output before', () => {
    const property = fc.property(fc.array(runArbitrary), runArbitrary, (pastRuns, run) => {
      const repeatedNumbers = new Set(pastRuns.flatMap(getNumbers).filter((value) => getNumbers(run).includes(value)));
      expect(findSerialOverlap(getRanges(pastRuns), run.serial, run.indexes)?.count ?? 0).toBe(repeatedNumbers.size);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('repeats no serial after continuing', () => {
    const property = fc.property(fc.array(runArbitrary), runArbitrary, (pastRuns, { serial, indexes }) => {
      const ranges = getRanges(pastRuns);
      const start = findSerialOverlap(ranges, serial, indexes)?.continuation.start ?? serial.start;
      expect(findSerialOverlap(ranges, { ...serial, start }, indexes)).toBeNull();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
