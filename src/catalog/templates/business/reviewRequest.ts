import {
  createBackground,
  createDecoration,
  createPathShape,
  createQrCode,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawEllipse, drawRectangle, drawSparkles, drawStar, drawSymbol } from '../pathShapes';
import { createMirroredPair, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const GREEN = '#0f4a3f';
const PINK = '#ffd3c9';
const TOMATO = '#e8492f';
const AMBER = '#f9a61a';
const SLAB = { font: 'roboto-slab', weight: 700, lineHeight: 1, fill: GREEN } as const;
const CUP_AXIS_X = 26;

export const reviewRequest: Template = {
  id: 'reviewRequest',
  media: { stockId: 'avery-5164' },
  createElements: (die) => [
    createBackground(die, PINK),
    createShape('footer', getBleedBox(die, { top: 73 }), { fill: GREEN }),
    createDecoration('illustration', [
      [
        TOMATO,
        'M12 50H40V56C40 65 34.6 70.4 30 70.4H22C17.4 70.4 12 65 12 56Z',
        outlineStroke('M39 54C48.6 52 48 64.4 36.4 64', 2.3),
      ],
      [WHITE, drawEllipse([26, 50], 14, 3), 'M8 69.8H44Q42.6 73 38 73H14Q9.4 73 8 69.8Z'],
      ['#5b2c1a', drawEllipse([26, 50.1], 12.2, 2)],
      ['#ff9680', ...createMirroredPair(drawEllipse([17.6, 61.6], 1.8, 1.2), CUP_AXIS_X)],
      [
        '#3b140b',
        ...createMirroredPair(outlineStroke('M18.8 59A1.8 1.9 0 0 1 22.4 59', 0.75), CUP_AXIS_X),
        'M23 61.2H29A3 3.2 0 0 1 23 61.2Z',
      ],
      [
        WHITE,
        ...createMirroredPair('M19.6 45.6C15.6 43 20 41.6 18.4 38.8C22.4 41.2 18.6 42.8 19.6 45.6Z', CUP_AXIS_X),
        drawSymbol('heart', [26, 41.4], 8),
      ],
    ]),
    createDecoration('frame', [
      [GREEN, drawRectangle([56.6, 6.4, 39, 62], 5.6), drawRectangle([95, 19, 1.3, 8], 0.5)],
      [WHITE, drawRectangle([58.2, 8, 35.8, 58.8], 4.1)],
      [GREEN, drawRectangle([71.1, 9.8, 10, 2.4], 1.2), drawRectangle([70.1, 64, 12, 0.8], 0.4)],
    ]),
    createShape('badge', [62, 53.4, 28.2, 7.6], { cornerRadius: 3.8, fill: GREEN }),
    createPathShape(
      'stars',
      [
        repeatAlongLine(drawStar([64.5, 18.4], 2.7, { innerRatio: 0.5 }), 5, [5.8, 0]),
        drawSparkles([46, 43.6, 2.8], [50.4, 49, 1.4], [7.6, 46, 1.8]),
      ],
      { fill: AMBER },
    ),
    createText('How did\nwe do?', [6, 6, 48, 23], { ...SLAB, size: 31 }),
    createText('Your review makes our day', [6.2, 29.6, 48, 6], {
      font: 'caveat',
      size: 13.5,
      weight: 700,
      fill: '#a82a15',
    }),
    createText('Scan to review', [63.5, 55.2, 25.2, 4], { ...SLAB, size: 9, align: 'center', fill: WHITE }),
    createText('Little Wren Café', [6, 76, 48, 5], { ...SLAB, size: 12, fill: WHITE }),
    createText('example.com/review', [56.6, 76.6, 39, 4], {
      ...SLAB,
      size: 9,
      weight: 400,
      align: 'right',
      fill: PINK,
    }),
    createQrCode('https://example.com/review', [60.4, 21.4, 31.4], { fill: GREEN }),
  ],
};
