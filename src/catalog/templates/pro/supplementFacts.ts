import {
  createBackground,
  createDecoration,
  createPathShape,
  createShape,
  createTable,
  createText,
  getBleedBox,
} from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { drawCircle, drawLeaf, drawRectangle } from '../pathShapes';
import { repeatAroundCircle, repeatAtPlacements } from '../pathTransforms';
import type { Template } from '../template';
import { createSampleData } from './sampleData';

const INK = '#20130c';
const CREAM = '#fff7e8';
const SANS = { font: 'libre-franklin', lineHeight: 1, fill: INK } as const;
const SLICES = [
  { position: [11, 68], scale: 1.75, rotation: 10 },
  { position: [28, 49.4], scale: 0.8, rotation: 0 },
] as const;
const NUTRIENTS = [
  ['Per serving', 'Amount', '% DV'],
  ['Vitamin C', '{{Vitamin C}} mg', '{{Vitamin C DV}}%'],
  ['Vitamin D3', '20 mcg', '100%'],
  ['Vitamin B6', '1.7 mg', '100%'],
  ['Zinc', '11 mg', '100%'],
  ['Selenium', '27.5 mcg', '50%'],
  ['Rose hip extract', '50 mg', '†'],
];

function drawOnSlices(pathData: string): string {
  return repeatAtPlacements(pathData, SLICES);
}

export const supplementFacts: Template = {
  id: 'supplementFacts',
  media: { stockId: 'avery-5164' },
  dataSource: createSampleData('strengths.csv', [
    ['Vitamin C', 'Vitamin C DV', 'Tablets', 'Lot'],
    ['500', '556', '60', 'C5-2714'],
    ['250', '278', '90', 'C2-2715'],
    ['1000', '1111', '30', 'C1-2716'],
  ]),
  createElements: (die) => [
    createBackground(die, CREAM),
    createShape('panel', getBleedBox(die, { right: 38 }), {
      fill: createLinearFill(['#c92f10', '#d43f12', '#f7761c']),
    }),
    createDecoration('fruit', [
      ['#17603c', drawLeaf([13, 53], 15, 6.4, -32), drawLeaf([24, 72], 14, 6, 52)],
      ['#7fbf6a', drawLeaf([13, 53], 12, 0.4, -32), drawLeaf([24, 72], 11.5, 0.4, 52)],
      ['#ffc629', drawOnSlices(drawCircle([0, 0], 10))],
      [CREAM, drawOnSlices(drawCircle([0, 0], 9.1))],
      ['#ffa51f', drawOnSlices(repeatAroundCircle('M0-1L-2.1-7.3Q-2.2-8.4 0-8.4T2.1-7.3Z', 10, [0, 0]))],
      ['#ffdf8a', drawOnSlices(repeatAroundCircle(drawLeaf([0, -4.4], 2.6, 0.6, 0), 10, [0, 0]))],
    ]),
    createText('SUNWARD', [4.5, 5, 30, 3.4], { ...SANS, size: 8, weight: 700, letterSpacing: 0.3, fill: WHITE }),
    createText('Daily\nC+', [4.2, 10.4, 32, 21], {
      ...SANS,
      size: 31,
      weight: 900,
      lineHeight: 0.94,
      letterSpacing: -0.03,
      fill: WHITE,
    }),
    createText('{{Vitamin C}} mg · {{Tablets}} tablets\nDietary supplement', [4.5, 32.2, 31, 6.6], {
      ...SANS,
      size: 7,
      weight: 700,
      lineHeight: 1.3,
      fill: WHITE,
    }),
    createShape('frame', [41.5, 4, 56, 63], { fill: WHITE, stroke: { color: INK, width: 0.3 } }),
    createPathShape('lines', [drawRectangle([43.5, 21, 52, 1.8]), drawRectangle([43.5, 60.6, 52, 1.4])], { fill: INK }),
    createText('Supplement Facts', [43.5, 6, 52, 6.6], { ...SANS, size: 15.6, weight: 900 }),
    createText('Serving Size 1 Tablet\nServings Per Container {{Tablets}}', [43.5, 13, 52, 7], {
      ...SANS,
      size: 8,
      lineHeight: 1.2,
    }),
    createTable(NUTRIENTS, [43.5, 22.8, 37.8], {
      columns: [
        { width: 25, align: 'left' },
        { width: 15.5, align: 'right' },
        { width: 11.5, align: 'right' },
      ],
      font: 'libre-franklin',
      size: 8,
      rowHeightMode: 'fixed',
      cellPadding: 0.2,
      headerRow: true,
      gridLines: 'rows',
      fill: INK,
      stroke: { color: INK, width: 0.12 },
    }),
    createText('† Daily Value (DV) not established.', [43.5, 63, 52, 3], { ...SANS, size: 6 }),
    createText(
      'Other ingredients: cellulose, acacia gum, orange oil.\nTake one tablet daily with food.\nSunward Labs, Tucson, AZ · example.com',
      [41.5, 68.6, 56, 8.4],
      { ...SANS, size: 6, lineHeight: 1.25 },
    ),
    createText('LOT {{Lot}} · EXP {{date+730}}', [41.5, 78, 56, 3], { ...SANS, size: 7, weight: 700, fill: '#b9300c' }),
  ],
};
