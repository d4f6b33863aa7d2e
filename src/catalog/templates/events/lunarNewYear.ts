import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawRectangle, drawScallop, drawSparkles, drawStar } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const RED = '#b3141c';
const GOLD = '#f7cf72';
const AXIS_X = 19.05;
const LANTERN_CENTER = [AXIS_X, 19] as const;
const HANZI = { font: 'noto-sans-tc', weight: 700, lineHeight: 1, align: 'center', fill: GOLD } as const;

const BRANCHES = 'M-1.5 87L4 78L3.6 70L7 62M4 78L8.6 75M39.6 67L34 58L34.6 50L31.6 42M34 58L30.6 56';
const BLOSSOMS: readonly (readonly [center: PointTuple, radius: number])[] = [
  [[7, 62], 1.3],
  [[3.8, 69.6], 1.8],
  [[8.4, 75.4], 1.2],
  [[3.4, 80.4], 1.4],
  [[31.6, 42], 1.3],
  [[34.4, 49.6], 1.8],
  [[30.4, 55.6], 1.2],
  [[35, 60.6], 1.4],
];

export const lunarNewYear: Template = {
  id: 'lunarNewYear',
  media: { stockId: 'avery-l7163', isRotated: true },
  cjkFont: 'noto-sans-tc',
  createElements: (die) => [
    createBackground(die, createLinearFill(['#8c0d18', '#cf2220'])),
    createDecoration('illustration', [
      [GOLD, drawRectangle([AXIS_X - 0.2, -1.5, 0.4, 35]), drawEllipse(LANTERN_CENTER, 13.4, 10.4)],
      ['#dd9330', ...[11, 7.8].map((radiusX) => outlineStroke(drawEllipse(LANTERN_CENTER, radiusX, 10.2), 0.3))],
      ['#dd9330', repeatAlongLine(drawRectangle([AXIS_X - 5.4, 7.6, 10.8, 2.2], 0.6), 2, [0, 20.6])],
      [
        GOLD,
        repeatAlongLine(drawRectangle([AXIS_X - 1.4, 34.6, 0.4, 5]), 5, [0.6, 0]),
        'M17.65 35a1.4 1.6 0 0 1 2.8 0Z',
      ],
      ['#49b394', drawCircle([AXIS_X, 32], 0.95)],
    ]),
    createDecoration('flowers', [
      ['#530a10', outlineStroke(BRANCHES, 0.6)],
      ['#ffe0da', ...BLOSSOMS.map(([center, radius]) => drawScallop(center, radius, 5))],
      ['#e2574c', ...BLOSSOMS.map(([center, radius]) => drawStar(center, 0.75 * radius, { innerRatio: 0.3 }))],
    ]),
    createPathShape(
      'stars',
      [drawSparkles([5.4, 6, 1.4], [33, 5, 1], [6, 36, 1.6], [31, 33, 1], [5.4, 49, 1], [32.4, 76, 1.6])],
      { fill: GOLD },
    ),
    createText('福', [12.55, 12.5, 13, 13], { ...HANZI, size: 31, fill: RED }),
    createText('新年快樂', [13, 41.6, 12.1, 45], { ...HANZI, size: 28, letterSpacing: 0.1, vertical: true }),
    createText('HAPPY NEW YEAR', [3, 88.4, 32.1, 3], {
      ...HANZI,
      font: 'lora',
      size: 7,
      letterSpacing: 0.16,
      fill: '#fff3dc',
    }),
    createText('from the Chen family', [3, 92.2, 32.1, 3], {
      ...HANZI,
      font: 'lora',
      size: 7,
      weight: 400,
      italic: true,
      fill: '#fff3dc',
    }),
  ],
};
