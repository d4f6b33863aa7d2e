import { createBackground, createPathShape, createShape, createSymbol, createText } from '../elements';
import { WHITE } from '../fills';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const RED = '#e02a1b';
const CAPITALS = { font: 'roboto-condensed', weight: 700, lineHeight: 1, fill: WHITE } as const;
const STRIPE = 'M-1.6-1.5H2.6L-2.4 4.6H-6.6Z';

export const fragile: Template = {
  id: 'fragile',
  media: { stockId: 'avery-5163' },
  createElements: (die) => [
    createBackground(die, RED),
    createPathShape('stripes', [repeatAlongLine(repeatAlongLine(STRIPE, 14, [8.4, 0]), 2, [0, 47.7])], { fill: WHITE }),
    createShape('panel', [6, 8.8, 26, 33.2], { cornerRadius: 2.2, fill: WHITE }),
    createShape('badge', [36.8, 33.2, 58.8, 8.8], { cornerRadius: 1.8, fill: '#2a0c0a' }),
    createSymbol('pictogram', 'glassFragile', [3.5, 9.9, 31], { fill: RED }),
    createSymbol('arrow', 'thisWayUp', [44.6, 34.2, 6.8], { fill: WHITE }),
    createText('FRAGILE', [35.6, 7.2, 60.8, 17.2], {
      ...CAPITALS,
      font: 'oswald',
      size: 48,
      letterSpacing: 0.035,
      align: 'center',
    }),
    createText('HANDLE WITH CARE', [35.8, 25, 60.8, 6], {
      ...CAPITALS,
      size: 16,
      letterSpacing: 0.15,
      align: 'center',
    }),
    createText('THIS WAY UP', [54.4, 34.8, 39, 5.6], { ...CAPITALS, size: 14, letterSpacing: 0.1 }),
  ],
};
