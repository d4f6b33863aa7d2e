import { createBackground, createDecoration, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { drawCircle, drawLeaf, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const PLUM = '#43306e';
const CREAM = '#faf5ec';
const GREEN = '#55704f';
const CAPITALS = { font: 'lora', size: 6, weight: 700, letterSpacing: 0.24, align: 'center' } as const;
const SIDE_TEXT = { font: 'lora', size: 6, lineHeight: 1.35, align: 'center', fill: CREAM } as const;

/** The position of each sprig's lowest bud, and its rotation. */
const SPRIGS = [
  [26.6, 36.4, -5],
  [31.6, 39.6, 4],
  [36.6, 41.4, -3],
  [41.2, 43.6, 5],
  [46.2, 42.6, -4],
  [50.8, 44, 0],
  [55.4, 42.4, 4],
  [60.4, 43.8, -5],
  [65, 41.2, 3],
  [70, 39.8, -4],
  [75, 36.4, 5],
] as const;

function repeatPerSprig(pathData: string): string[] {
  return SPRIGS.map(([x, y, rotation]) => positionPath(pathData, [x, y], { rotation }));
}

function drawLeafPair(y: number, length: number, width: number, angle: number): string {
  return drawLeaf([0, y], length, width, -angle) + drawLeaf([0, y], length, width, angle);
}

export const soapBand: Template = {
  id: 'soapBand',
  media: { stockId: 'avery-5163' },
  createElements: (die) => [
    createBackground(die, PLUM),
    createShape('panel', getBleedBox(die, { left: 22, right: 79.6 }), { fill: CREAM }),
    createPathShape('border', createMirroredPair(repeatAlongLine(drawCircle([22.2, 0], 1.6), 17, [0, 3.175]), 50.8), {
      fill: CREAM,
    }),
    createDecoration('flowers', [
      [
        '#87a07a',
        ...repeatPerSprig(drawRectangle([-0.14, -6, 0.28, 22])),
        ...repeatPerSprig(drawLeafPair(7.4, 5.6, 0.9, 24) + drawLeafPair(13, 6, 1, 24)),
      ],
      ['#7558b5', ...repeatPerSprig(repeatAlongLine(drawLeafPair(0, 2.5, 1.15, 46), 4, [0, -1.9]))],
      ['#b9a3e3', ...repeatPerSprig(repeatAlongLine(drawLeaf([0, 0.2], 2.1, 1.1, 0), 5, [0, -1.9]))],
    ]),
    createText('THISTLEDOWN SOAPERY', [26, 5, 49.6, 2.8], { ...CAPITALS, fill: GREEN }),
    createText('Lavender', [25, 9.6, 51.6, 11], {
      font: 'playfair-display',
      size: 30,
      weight: 700,
      lineHeight: 1,
      align: 'center',
      fill: PLUM,
    }),
    createText('with oat milk & shea', [28, 20.6, 45.6, 4.4], {
      font: 'lora',
      size: 10,
      italic: true,
      align: 'center',
      fill: '#6a4da8',
    }),
    createText('HANDMADE · 110 g', [32, 27.4, 37.6, 2.6], { ...CAPITALS, size: 5.5, fill: GREEN }),
    createText('INGREDIENTS', [-15.6, 24, 42, 2.8], { ...CAPITALS, rotation: -90, fill: '#cdbcf0' }),
    createText(
      'Sodium olivate, sodium cocoate, aqua,\nglycerin, shea butter, oat kernel flour,\nlavender oil, linalool.',
      [-9.6, 20.8, 44, 9.2],
      { ...SIDE_TEXT, rotation: -90 },
    ),
    createText('CURED FOR SIX WEEKS', [75.2, 24, 42, 2.8], { ...CAPITALS, rotation: 90, fill: '#cdbcf0' }),
    createText(
      'Let the bar dry between uses.\n4 Mill Yard, Ludlow · Batch 27-06\nexample.com/soap',
      [67.2, 20.8, 44, 9.2],
      { ...SIDE_TEXT, rotation: 90 },
    ),
  ],
};
