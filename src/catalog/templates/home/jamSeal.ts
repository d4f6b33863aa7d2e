import {
  createArcText,
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createText,
} from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawLeaf, drawScallop, drawSparkles } from '../pathShapes';
import { positionPath } from '../pathTransforms';
import type { Template } from '../template';

const BURGUNDY = '#8e1230';
const CREAM = '#fff3e0';
const GREEN = '#3d6334';
const CENTER = [30, 30] as const;
const CAPITALS = { font: 'libre-franklin', weight: 700, letterSpacing: 0.2, align: 'center' } as const;

const CHERRY = 'M0-2.6C1.6-3.8 3.4-2.3 3.4-.2C3.4 1.9 1.8 3.2 0 3.2S-3.4 1.9-3.4-.2C-3.4-2.3-1.6-3.8 0-2.6Z';
const HIGHLIGHT = 'M-2.4.2Q-2.7-1.7-1.1-2Q-2-1.1-2.4.2Z';

export const jamSeal: Template = {
  id: 'jamSeal',
  media: { stockId: 'herma-4477' },
  createElements: (die) => [
    createBackground(die, BURGUNDY),
    createPathShape('seal', [drawScallop(CENTER, 20.3, 40)], { fill: CREAM }),
    createCircle('ring', CENTER, 18.9, { stroke: { color: '#dba3a0', width: 0.2 } }),
    createPathShape('stars', [drawSparkles([5.5, 34.8, 1.7], [54.5, 34.8, 1.7])], { fill: '#f7c56b' }),
    createDecoration('fruit', [
      ['#d92347', positionPath(CHERRY, [26.3, 23.4], { rotation: 12 })],
      [BURGUNDY, positionPath(CHERRY, [33.4, 24.2], { rotation: -8 })],
      [CREAM, positionPath(HIGHLIGHT, [26.3, 23.4]), positionPath(HIGHLIGHT, [33.4, 24.3])],
      ['#5c9148', drawLeaf([30.8, 14.8], 7, 3, 100), drawLeaf([30.8, 14.8], 4.6, 1.9, -82)],
      [GREEN, outlineStroke('M26.7 21.4Q27.6 17 30.8 14.7M33.1 22.2Q32.9 17.6 30.5 14', 0.42)],
      [CREAM, drawLeaf([31.8, 15], 4.6, 0.28, 100)],
    ]),
    createArcText(
      'HOLLOW LANE PRESERVES',
      { center: CENTER, radius: 24.9, chord: 49.5 },
      { ...CAPITALS, size: 9.5, fill: CREAM },
    ),
    createArcText(
      'SMALL BATCH · 227 g',
      { center: CENTER, radius: -24.9, chord: 44 },
      { ...CAPITALS, size: 8, fill: '#f6b9b4' },
    ),
    createText('Morello', [13, 28.4, 34, 10], {
      font: 'playfair-display',
      size: 26,
      weight: 700,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: BURGUNDY,
    }),
    createText('CHERRY JAM', [16, 38.7, 28, 3.4], { ...CAPITALS, size: 7, fill: GREEN }),
    createText('July 2027', [21, 42.2, 18, 4.2], {
      font: 'caveat',
      size: 9.5,
      weight: 700,
      align: 'center',
      fill: BURGUNDY,
    }),
  ],
};
