import { createBarcode, createDecoration, createPathShape, createShape, createText } from '../elements';
import { WHITE } from '../fills';
import { drawCircle } from '../pathShapes';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const INK = '#111c2e';
const ORANGE = '#ff5a1f';
const LIME = '#d8f03c';
const ITALIC = { font: 'roboto', weight: 900, italic: true, lineHeight: 1, fill: INK } as const;
const CAPTION = { font: 'roboto-condensed', size: 8, weight: 700, letterSpacing: 0.14, fill: INK } as const;

const CHECK_COLUMN = 'M0 0h3l-.6 3h-3ZM2.4 3h3l-.6 3h-3Z';

export const raceNumber: Template = {
  id: 'raceNumber',
  media: { stockId: 'avery-5164' },
  createElements: () => [
    createShape('header', [3.5, 3.5, 94.6, 20], { fill: INK }),
    createDecoration('mountains', [
      [LIME, drawCircle([88.6, 10.4], 4)],
      ['#3c5a86', 'M60 23.5L70 13L74 17L84 16L92 11.6L98.1 17V23.5Z'],
      [ORANGE, 'M66 23.5L79.6 7L94 23.5Z'],
      ['#c93a10', 'M79.6 7L94 23.5H82L78.6 17.6L81 14Z'],
      [WHITE, 'M79.6 7L83.6 11.6L81.2 10.8L79.6 12.6L78.2 10.8L75.8 11.6Z'],
    ]),
    createText('RIDGE RUN', [7, 6.4, 56, 10], { ...ITALIC, size: 28, fill: WHITE }),
    createText('10 KM TRAIL · 19 SEPTEMBER', [7.2, 16.8, 52, 3.6], { ...CAPTION, fill: LIME }),
    createText('2476', [3.5, 23.8, 93, 37.6], { ...ITALIC, size: 106, align: 'center' }),
    createPathShape(
      'pattern',
      [repeatAlongLine(positionPath(CHECK_COLUMN, [3.9, 61.4], { scale: 0.63 }), 25, [3.78, 0])],
      { fill: ORANGE },
    ),
    createPathShape('banner', ['M3.5 68H60L57.4 81H3.5Z'], { fill: LIME }),
    createText('JORDAN', [6.6, 70, 36, 9], { ...ITALIC, size: 24 }),
    createText('WAVE B', [43, 72.7, 13, 3.6], { ...CAPTION, align: 'right' }),
    createBarcode('code128', 'RR2476', [61, 68, 38.5, 13], { moduleWidth: 0.35, showText: false }),
  ],
};
