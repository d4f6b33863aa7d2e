import {
  createCircle,
  createDecoration,
  createLine,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const PURPLE = '#2b1a3b';
const CRIMSON = '#c72f4e';
const CREAM = '#fff0dc';
const HEADING = { font: 'oswald', weight: 700, lineHeight: 1, fill: PURPLE } as const;
const CAPTION = { font: 'ibm-plex-mono', size: 6.5, letterSpacing: 0.1, fill: '#57455f' } as const;

export const coffeeBag: Template = {
  id: 'coffeeBag',
  media: { shape: 'rounded', w: 70, h: 100, radius: 3 },
  createElements: (die) => [
    createShape('sky', getBleedBox(die, { bottom: 52 }), { fill: createLinearFill(['#ea4a28', '#fca549']) }),
    createCircle('sun', [44, 31], 13, { fill: '#ffe6ad' }),
    createDecoration('mountains', [
      [CRIMSON, 'M-1.5 42.5L16 25L33 43L46 35L58 42L71.5 44V56H-1.5Z'],
      ['#ab274c', 'M16 25L13.6 32L16 35.5L11 48H-1.5V42.5ZM46 35L45 39.5L48 46L58 42Z'],
      ['#73204f', 'M-1.5 53L24 39L40 48L58 36L71.5 44V57H-1.5Z'],
      ['#5b1c49', 'M24 39L21.5 45L24 48L20 56H-1.5V53ZM58 36L59.5 42L57.5 45.5L62 56H71.5V44Z'],
      [PURPLE, 'M-1.5 45.5L19 53L36 48L54 54L71.5 49.6V59H-1.5Z'],
    ]),
    createShape('panel', getBleedBox(die, { top: 58 }), { fill: CREAM }),
    createLine('divider', [6, 83.5], [64, 83.5], { stroke: { color: PURPLE, width: 0.35 } }),
    createPathShape('scale', [repeatAlongLine(drawCircle([45.6, 92.3], 1.45), 5, [4.2, 0])], {
      stroke: { color: PURPLE, width: 0.3 },
    }),
    createCircle('marker', [45.6, 92.3], 1.5, { fill: PURPLE, locked: false }),
    createCircle('marker', [49.8, 92.3], 1.5, { fill: PURPLE, locked: false }),
    createText('HIGH NOON', [6, 5, 37, 6], { ...HEADING, size: 15, letterSpacing: 0.12, fill: CREAM }),
    createText('ROASTERS', [44, 7.4, 20, 3.4], { ...CAPTION, size: 7.5, weight: 700, align: 'right', fill: CREAM }),
    createText('ETHIOPIA', [5.4, 61.2, 59, 14.4], { ...HEADING, size: 38, letterSpacing: 0.075 }),
    createText('Peach · jasmine · black tea', [6, 76.8, 58, 4], { font: 'ibm-plex-mono', size: 9, fill: CRIMSON }),
    createText('REGION', [6, 86, 17, 3], CAPTION),
    createText('Guji', [6, 89.8, 17, 5], { ...HEADING, size: 12 }),
    createText('NET', [25, 86, 17, 3], CAPTION),
    createText('250 g', [25, 89.8, 17, 5], { ...HEADING, size: 12 }),
    createText('ROAST', [44, 86, 20, 3], CAPTION),
  ],
};
