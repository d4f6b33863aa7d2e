import { createArcText, createBackground, createCircle, createDecoration, createPathShape } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawEllipse, drawSparkles } from '../pathShapes';
import { createMirroredPair, positionPath } from '../pathTransforms';
import type { Template } from '../template';

const NIGHT = '#1b0f2e';
const LIME = '#c6ee5a';
const CENTER = [30, 30] as const;

const BAT =
  'M0-.6L.6-1.4L.8-.4Q2-.4 2.8-1.8Q4.6-1.2 5.2.6Q4-.1 3.4 1Q2.4.2 1.8 1.3Q.8.8 0 2Q-.8.8-1.8 1.3Q-2.4.2-3.4 1Q-4-.1-5.2.6Q-4.6-1.2-2.8-1.8Q-2-.4-.8-.4L-.6-1.4Z';
const CAT =
  'M23 27C21.6 24.6 22.4 22 23 21L22.8 15L27.4 18.4Q30 17.8 32.6 18.4L37.2 15L37 21C37.6 22 38.4 24.6 37 27L35 32H25Z';
const GRIN =
  'M21.6 38.8L24.6 39.8L25.8 41.3L27.2 40.3H32.8L34.2 41.3L35.4 39.8L38.4 38.8Q36.8 43.6 31.8 44.4L30 42.8L28.2 44.4Q23.2 43.6 21.6 38.8Z';

export const halloweenTreat: Template = {
  id: 'halloweenTreat',
  media: { stockId: 'herma-4477' },
  createElements: (die) => [
    createBackground(die, NIGHT),
    createCircle('moon', CENTER, 20.4, { fill: createLinearFill(['#b78af0', '#5a2aa0']) }),
    createDecoration('animal', [
      [
        NIGHT,
        CAT,
        positionPath(BAT, [16.6, 23.4], { scale: 0.7, rotation: -28 }),
        positionPath(BAT, [42.6, 21.4], { scale: 0.55, rotation: 28 }),
      ],
      [LIME, ...createMirroredPair('M24.6 22.4Q27.8 21.6 28.6 24.6Q25.2 25.8 24.6 22.4Z', 30)],
      [NIGHT, ...createMirroredPair(drawEllipse([26.7, 23.6], 0.42, 1.2), 30)],
      ['#ff9fb4', 'M29.2 25.6H30.8L30 26.6Z'],
      ['#e6d6ff', ...createMirroredPair(outlineStroke('M27.4 26.4L20 25.8M27.4 27L20.4 28', 0.15), 30)],
    ]),
    createDecoration('illustration', [
      ['#d9530f', ...createMirroredPair(drawEllipse([23, 37.6], 6.4, 7.8), 30)],
      ['#f27318', ...createMirroredPair(drawEllipse([26.2, 38], 6, 8.8), 30)],
      ['#ff922b', drawEllipse([30, 38.1], 4.6, 9)],
      [NIGHT, GRIN, 'M30 37L31.2 38.9H28.8Z', ...createMirroredPair('M23.2 37.2L25 33.6L28.2 37.2Z', 30)],
      [NIGHT, ...createMirroredPair(drawEllipse([24.4, 30], 2, 1.7), 30)],
    ]),
    createPathShape('stars', createMirroredPair(drawSparkles([5, 30, 1.8]), 30), { fill: LIME }),
    createArcText(
      'TRICK OR TREAT',
      { center: CENTER, radius: 24.4, chord: 47 },
      { font: 'roboto-slab', size: 14, weight: 700, letterSpacing: 0.2, fill: '#ff922b' },
    ),
    createArcText(
      'Stay spooky! Love from No. 13',
      { center: CENTER, radius: -24.2, chord: 46 },
      { font: 'caveat', size: 12.5, weight: 700, letterSpacing: 0.04, fill: '#f3eaff' },
    ),
  ],
};
