import {
  createArcText,
  createBackground,
  createCircle,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawStar } from '../pathShapes';
import type { Template } from '../template';

const GREEN = '#0b7a3e';
const DARK_GREEN = '#06381f';
const PALE_GREEN = '#eefae6';
const CENTER = [20, 20] as const;
const CAPITALS = { font: 'roboto-slab', weight: 700, letterSpacing: 0.12, align: 'center', fill: WHITE } as const;

export const qualityStamp: Template = {
  id: 'qualityStamp',
  media: { stockId: 'herma-4476' },
  createElements: (die) => [
    createBackground(die, PALE_GREEN),
    createPathShape('seal', [drawStar(CENTER, 18.8, { pointCount: 48, innerRatio: 0.95 })], { fill: GREEN }),
    createCircle('ring', CENTER, 17, { stroke: { color: PALE_GREEN, width: 0.2 } }),
    createCircle('circle', CENTER, 12, { fill: PALE_GREEN }),
    createPathShape('symbol', [outlineStroke('M16.6 12.6L18.9 14.9L23.3 10.5', 1.6)], { fill: GREEN }),
    createShape('banner', getBleedBox(die, { top: 17.2, bottom: 25.6 }), {
      fill: DARK_GREEN,
      stroke: { color: PALE_GREEN, width: 0.5 },
    }),
    createPathShape('stars', [drawStar([3.6, 21.5], 1.4), drawStar([36.4, 21.5], 1.4)], { fill: '#b6e86a' }),
    createArcText('QUALITY CONTROL', { center: CENTER, radius: 14.4, chord: 27.4 }, { ...CAPITALS, size: 7.5 }),
    createArcText('INSPECTOR 07', { center: CENTER, radius: -14.4, chord: 23 }, { ...CAPITALS, size: 6.5 }),
    createText('PASSED', [5.6, 17.9, 28.8, 7], { ...CAPITALS, size: 18.5, lineHeight: 1, letterSpacing: 0.08 }),
    createText('12 MAR 27', [13, 26.3, 14, 2.8], {
      font: 'ibm-plex-mono',
      size: 6.5,
      weight: 700,
      align: 'center',
      fill: DARK_GREEN,
    }),
  ],
};
