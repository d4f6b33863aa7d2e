import {
  createBackground,
  createBarcode,
  createDecoration,
  createPathShape,
  createShape,
  createText,
} from '../elements';
import { WHITE } from '../fills';
import { drawCircle, drawLeaf } from '../pathShapes';
import { repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const CREAM = '#fff5cf';
const YELLOW = '#ffd84a';
const SLICE_CENTER = [53, 11] as const;
const SANS = { font: 'libre-franklin', weight: 900, fill: CREAM } as const;

const SEGMENT = 'M-.3-2L-3.1-10.7Q-3.4-11.8-2.3-12Q0-12.5 2.3-12Q3.4-11.8 3.1-10.7L.3-2Q0-1.6-.3-2Z';

export const craftSoda: Template = {
  id: 'craftSoda',
  media: { shape: 'rounded', w: 70, h: 45, radius: 2.5 },
  createElements: (die) => [
    createBackground(die, '#0f5a49'),
    createDecoration('fruit', [
      [YELLOW, drawCircle(SLICE_CENTER, 15)],
      [CREAM, drawCircle(SLICE_CENTER, 13.3)],
      ['#ffc428', repeatAroundCircle(SEGMENT, 10, SLICE_CENTER, { startAngle: 28 })],
      [
        '#ffe488',
        repeatAroundCircle(
          drawLeaf([-0.5, -7.6], 3.2, 0.6, -12) + drawLeaf([0.7, -8.8], 2.2, 0.5, 10),
          10,
          SLICE_CENTER,
          { startAngle: 28 },
        ),
      ],
    ]),
    createPathShape('dots', [drawCircle([33.6, 5], 1.3), drawCircle([35.4, 9.4], 0.7), drawCircle([36.6, 3.2], 0.5)], {
      stroke: { color: '#9fe3c0', width: 0.22 },
    }),
    createShape('panel', [35.4, 22.6, 31.6, 19.2], { cornerRadius: 1.2, fill: WHITE }),
    createText('TALL TIDE', [4.8, 5.8, 26, 3.4], { ...SANS, size: 7.5, letterSpacing: 0.3, fill: '#9fe3c0' }),
    createText('Yuzu', [4.6, 10, 30, 12.6], {
      font: 'playfair-display',
      size: 35,
      weight: 700,
      italic: true,
      lineHeight: 1,
      fill: CREAM,
    }),
    createText('sparkling soda', [4.8, 22.2, 29, 5.6], {
      font: 'caveat',
      size: 15,
      weight: 700,
      lineHeight: 1,
      fill: YELLOW,
    }),
    createText('Pressed fruit, spring water\nand nothing else.', [4.8, 30, 29, 6], {
      ...SANS,
      size: 6,
      weight: 400,
      lineHeight: 1.35,
      fill: '#d5efe2',
    }),
    createText('330 ml', [4.8, 37.8, 26, 4.2], { ...SANS, size: 9.5 }),
    createBarcode('ean13', '9520418330014', [36, 24.4, 30.4, 16], { moduleWidth: 0.268 }),
  ],
};
