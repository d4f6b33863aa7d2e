import { createCircle, createDecoration, createShape, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle } from '../pathShapes';
import { positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const COBALT = '#1c3f94';
const GREEN = '#4c6330';
const OCHRE = '#e6b23c';
const TILE_SIZE = 8.8;
const SERIF = { font: 'lora', lineHeight: 1, align: 'center', fill: COBALT } as const;

const BRANCH = 'M13 55Q22 44 32 27M19 47.2Q22 47 23.4 50M25 38.4Q29 40 30.6 43.6M22.4 42.4Q19 41 17.6 38.6';

function repeatTile(pathData: string): string {
  return repeatAlongLine(repeatAlongLine(positionPath(pathData, [7.8, 7.8]), 5, [TILE_SIZE, 0]), 2, [0, 86]);
}

export const oliveOil: Template = {
  id: 'oliveOil',
  media: { stockId: 'avery-5163', isRotated: true },
  createElements: () => [
    createShape('frame', [3.4, 3.4, 44, 94.8], { fill: '#fffcf2', stroke: { color: COBALT, width: 0.35 } }),
    createDecoration('pattern', [
      [COBALT, repeatTile(drawRectangle([-4.3, -4.3, 8.6, 8.6]))],
      [
        WHITE,
        repeatTile(
          repeatAroundCircle(
            drawLeaf([0, -0.9], 3.2, 1.8, 0) + 'M4.3 2.2V2.7A1.6 1.6 0 0 0 2.7 4.3H2.2A2.1 2.1 0 0 1 4.3 2.2Z',
            4,
            [0, 0],
          ),
        ),
      ],
      [
        OCHRE,
        repeatTile(
          drawCircle([0, 0], 0.65) +
            repeatAroundCircle(drawLeaf([1, -1], 2.2, 0.7, 45) + 'M4.3 3.2V4.3H3.2A1.1 1.1 0 0 1 4.3 3.2Z', 4, [0, 0]),
        ),
      ],
    ]),
    createCircle('sun', [25.4, 39], 15, { fill: '#f7dc8c' }),
    createDecoration('leaves', [
      [
        '#8fa363',
        drawLeaf([16, 51.2], 12, 3, -50),
        drawLeaf([27, 35.2], 14, 3.2, 92),
        drawLeaf([29.6, 31], 10, 2.6, -16),
        drawLeaf([21, 44.4], 7.4, 2, 100),
      ],
      [
        GREEN,
        drawLeaf([31.6, 27.6], 9, 2.6, 42),
        drawLeaf([25, 38.4], 14, 3.2, -26),
        drawLeaf([29.2, 31.8], 12, 2.8, 70),
        drawLeaf([15, 52.4], 8, 2.2, 122),
      ],
      ['#5a4426', outlineStroke(BRANCH, 0.5)],
    ]),
    createDecoration('fruit', [
      [
        '#3a2440',
        positionPath(drawEllipse([0, 0], 2.7, 3.6), [31.8, 46.6], { rotation: -22 }),
        positionPath(drawEllipse([0, 0], 2.2, 2.9), [16.4, 36.2], { rotation: -28 }),
      ],
      ['#7f8f2a', positionPath(drawEllipse([0, 0], 2.4, 3.2), [24.4, 52.4], { rotation: -20 })],
      [
        '#fffcf2',
        drawLeaf([32.4, 44.2], 2.6, 0.5, 150),
        drawLeaf([24.9, 50.3], 2.2, 0.45, 150),
        drawLeaf([16.6, 34.3], 2, 0.4, 145),
      ],
    ]),
    createText('ALENTEJO · PORTUGAL', [6, 15.4, 38.8, 2.8], { ...SERIF, size: 6.5, letterSpacing: 0.2 }),
    createText('Solvale', [5.4, 59.6, 40, 11], { ...SERIF, size: 30, weight: 700 }),
    createText('EXTRA VIRGIN OLIVE OIL', [5.4, 71.8, 40, 4], {
      ...SERIF,
      font: 'oswald',
      size: 9.5,
      letterSpacing: 0.08,
      fill: GREEN,
    }),
    createText('Cold extracted, early harvest', [6, 77.6, 38.8, 3], { ...SERIF, size: 7, italic: true }),
    createText('500 ml', [13, 82.6, 24.8, 4], { ...SERIF, size: 10, weight: 700 }),
  ],
};
