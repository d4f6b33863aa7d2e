import type { CodeType } from './symbologies';

interface DigitGroup {
  start: number;
  end: number;
  /** In modules from the first bar. */
  center: number;
  /** Fraction of the full font size. */
  scale: number;
}

interface EanUpcStructure {
  /** Indexes, among the bar and space widths, of the bars that extend between the digits. */
  guardIndexes: ReadonlySet<number>;
  digitGroups: readonly DigitGroup[];
}

const UPC_OUTSIDE_DIGIT_SCALE = 0.8;

export const EAN_UPC_STRUCTURES: Partial<Record<CodeType, EanUpcStructure>> = {
  ean13: {
    guardIndexes: new Set([0, 2, 28, 30, 56, 58]),
    digitGroups: [
      { start: 0, end: 1, center: -5, scale: 1 },
      { start: 1, end: 7, center: 24.5, scale: 1 },
      { start: 7, end: 13, center: 70.5, scale: 1 },
    ],
  },
  ean8: {
    guardIndexes: new Set([0, 2, 20, 22, 40, 42]),
    digitGroups: [
      { start: 0, end: 4, center: 17.5, scale: 1 },
      { start: 4, end: 8, center: 49.5, scale: 1 },
    ],
  },
  upca: {
    guardIndexes: new Set([0, 2, 4, 6, 28, 30, 52, 54, 56, 58]),
    digitGroups: [
      { start: 0, end: 1, center: -4.5, scale: UPC_OUTSIDE_DIGIT_SCALE },
      { start: 1, end: 6, center: 28, scale: 1 },
      { start: 6, end: 11, center: 67, scale: 1 },
      { start: 11, end: 12, center: 99.5, scale: UPC_OUTSIDE_DIGIT_SCALE },
    ],
  },
  upce: {
    guardIndexes: new Set([0, 2, 28, 30, 32]),
    digitGroups: [
      { start: 0, end: 1, center: -4.5, scale: UPC_OUTSIDE_DIGIT_SCALE },
      { start: 1, end: 7, center: 24.5, scale: 1 },
      { start: 7, end: 8, center: 54.75, scale: UPC_OUTSIDE_DIGIT_SCALE },
    ],
  },
};
