import { createDecoration, createPathShape, createQrCode, createShape, createSymbol, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const TEAL = '#0b6e6e';
const INK = '#20262b';
const ORANGE = '#cf4420';
const MONO = { font: 'ibm-plex-mono', size: 8, fill: INK } as const;
const HEADLINE = { font: 'oswald', weight: 700, lineHeight: 1, fill: INK } as const;

export const movingBox: Template = {
  id: 'movingBox',
  media: { stockId: 'avery-5163' },
  createElements: () => [
    createPathShape('panel', ['M3.5 16L20 3.5L28 9.6V6H32V12.6L36.5 16V47.3H3.5Z'], { fill: TEAL }),
    createDecoration('illustration', [
      ['#8f5a2a', 'M10 23L20 19.4L30 23L20 27Z'],
      ['#9fdcae', [-42, -16, 10].map((angle) => drawLeaf([16, 25], 11.4, 2.5, angle)).join('')],
      [WHITE, drawCircle([23.6, 21.8], 4.6)],
      ['#7cc4d6', outlineStroke(drawCircle([23.6, 21.8], 3.2), 0.5)],
      [
        '#ff8a5c',
        positionPath(drawEllipse([0, -12], 1.5, 2.2) + drawRectangle([-0.4, -11, 0.8, 12]), [19.4, 26], {
          rotation: 8,
        }),
      ],
      ['#e3aa66', 'M10 23L20 26.6V37L10 33.2Z'],
      ['#c4873f', 'M30 23L20 26.6V37L30 33.2Z'],
      ['#f7d29c', ...createMirroredPair('M10 23L20 26.6L17 30L6.6 26.2Z', 20)],
      ['#6b3f18', repeatAlongLine('M25 30.6l1 1-.65.25v1.9l-.7.25v-1.9l-.65.25Z', 2, [2.5, -0.9])],
    ]),
    createText('BOX 14', [6, 38.8, 28, 6.8], {
      ...HEADLINE,
      size: 17,
      letterSpacing: 0.08,
      align: 'center',
      fill: WHITE,
    }),
    createText('KITCHEN', [40.4, 4, 57.6, 16], { ...HEADLINE, size: 44, letterSpacing: 0.03 }),
    createShape('divider', [41, 21, 56.6, 0.7], { fill: INK }),
    createPathShape('checkboxes', [repeatAlongLine(drawRectangle([41.2, 25.2, 2.4, 2.4], 0.4), 3, [0, 4.8])], {
      stroke: { color: TEAL, width: 0.3 },
    }),
    createText('Plates and bowls\nWooden spoons\nKettle and mugs', [45.4, 23.9, 31, 14.6], {
      ...MONO,
      lineHeight: 1.7,
    }),
    createShape('badge', [41, 40.7, 33, 6.6], { fill: ORANGE }),
    createSymbol('symbol', 'glassFragile', [42.6, 41.8, 4.4], { fill: WHITE }),
    createText('OPEN FIRST', [47.6, 41.8, 25, 4.4], {
      ...HEADLINE,
      size: 11,
      letterSpacing: 0.1,
      align: 'center',
      fill: WHITE,
    }),
    createQrCode('https://example.com/box/14', [77.6, 22.6, 21.8], { fill: INK }),
    createText('Full list', [78.5, 44.4, 20, 3], { ...MONO, size: 7, align: 'center' }),
  ],
};
