import { createBackground, createDecoration, createLine, createPathShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse } from '../pathShapes';
import { positionPath } from '../pathTransforms';
import type { Template } from '../template';

const TEAL = '#0b3f47';
const MIST = '#f1f7f3';
const MONO = { font: 'ibm-plex-mono', size: 6.5, fill: TEAL } as const;

const DROP = 'M25.4 14C30 23.6 41.4 32.6 41.4 44A16 16 0 0 1 9.4 44C9.4 32.6 20.8 23.6 25.4 14Z';
const FROND =
  'M0 0C-.4-4-3-5.6-2.6-8.6S-4.6-12.6-3.4-15.6S-3.6-20-1.6-22.4S-.6-27 2-30C1.6-27 3.6-25.4 2.6-22.4S3.8-18.4 2.4-15.4S3.2-11 1.8-8.4S.8-4 0 0Z';
const MIDRIB = 'M0 0C-1-9-1.4-17 1.2-26C-.8-17-.4-9 0 0Z';

function positionFrond(pathData: string, scale: number, rotation: number): string {
  return positionPath(pathData, [25.4, 58.8], { scale, rotation });
}

export const skincareBottle: Template = {
  id: 'skincareBottle',
  media: { stockId: 'avery-5163', isRotated: true },
  createElements: (die) => [
    createBackground(die, MIST),
    createPathShape('waves', [drawEllipse([25.4, 59.6], 20.4, 4), drawEllipse([25.4, 59.4], 14.4, 2.4)], {
      stroke: { color: '#8fc4bd', width: 0.2 },
    }),
    createPathShape('emblem', [DROP], { fill: createLinearFill(['#8fdccb', '#1c8a8c', TEAL]) }),
    createDecoration('illustration', [
      ['#74c9b2', positionFrond(FROND, 0.78, -31), positionFrond(FROND, 0.74, 27)],
      ['#e4f4d9', positionFrond(FROND, 1.1, -2)],
      ['#17747a', positionFrond(MIDRIB, 0.78, -31), positionFrond(MIDRIB, 0.74, 27), positionFrond(MIDRIB, 1.1, -2)],
      [
        MIST,
        outlineStroke(drawCircle([32, 35.6], 1.2) + drawCircle([19.2, 35], 0.9) + drawCircle([24.8, 23.4], 0.8), 0.2),
        drawCircle([30.8, 31.6], 0.5) + drawCircle([20.8, 30.8], 0.45) + drawCircle([25.8, 20.4], 0.35),
      ],
    ]),
    createLine('divider', [5, 91.4], [45.8, 91.4], { stroke: { color: TEAL, width: 0.2 } }),
    createText('MARELLE', [5, 5.6, 40.8, 5], {
      font: 'libre-franklin',
      size: 11,
      letterSpacing: 0.5,
      align: 'center',
      fill: TEAL,
    }),
    createText('Sea Kelp', [4, 66.6, 42.8, 9.8], {
      font: 'playfair-display',
      size: 27,
      lineHeight: 1,
      align: 'center',
      fill: TEAL,
    }),
    createText('HYDRATING SERUM', [5, 78.2, 40.8, 3.2], {
      ...MONO,
      size: 7,
      weight: 700,
      letterSpacing: 0.2,
      align: 'center',
      fill: '#17747a',
    }),
    createText('2% hyaluronic acid + B5\nMorning and night', [5, 82.8, 40.8, 6.4], {
      ...MONO,
      lineHeight: 1.35,
      align: 'center',
    }),
    createText('No. 03', [5, 93.6, 12, 3], { ...MONO, weight: 700 }),
    createText('100 ml / 3.4 fl oz', [18, 93.6, 27.8, 3], { ...MONO, align: 'right' }),
  ],
};
