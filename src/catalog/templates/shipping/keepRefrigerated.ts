import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle, drawSparkles } from '../pathShapes';
import { createMirroredPair, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const NAVY = '#0c2750';
const BLUE = '#0b63c4';
const AMBER = '#ffa928';
const PENGUIN_AXIS_X = 84;
const HEADING = { font: 'oswald', weight: 700, lineHeight: 1, fill: NAVY } as const;

const BODY =
  'M84 8.6C89 8.6 91.2 12.6 91.4 18C91.6 23 94.4 27 94.4 33C94.4 40 90 43 84 43S73.6 40 73.6 33C73.6 27 76.4 23 76.6 18C76.8 12.6 79 8.6 84 8.6Z';
const SCARF = 'M76.2 19.6Q84 23 91.8 19.6L92.6 22.8Q84 26.4 75.4 22.8Z';

export const keepRefrigerated: Template = {
  id: 'keepRefrigerated',
  media: { stockId: 'avery-5163' },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#e9f8ff', '#8ed2f7'], 0)),
    createDecoration('landscape', [
      ['#d9f1fd', 'M64 43L70 30L74 34L84 24L93 31L97 26L103.1 35V43Z'],
      [BLUE, `M-1.5 40.4${'q3.27 2 6.54 0'.repeat(16)}V52.3H-1.5Z`],
      ['#a9dcf8', 'M68 43H99L96.6 47.4H72Z'],
      [WHITE, 'M72.6 40H95L99 43L94 45.4H73.6L68 43Z'],
    ]),
    createPathShape('stars', [drawSparkles([95, 7.6, 3], [73, 10, 2.2], [97, 16, 1.4], [78, 4.8, 1.2])], {
      fill: WHITE,
    }),
    createDecoration('animal', [
      [NAVY, BODY, ...createMirroredPair(drawLeaf([77.4, 22.6], 14, 4.2, -146), PENGUIN_AXIS_X)],
      [
        WHITE,
        drawEllipse([84, 32], 7.4, 9.8),
        drawEllipse([84, 18.2], 5.5, 3.9),
        ...createMirroredPair(drawEllipse([81.5, 16.8], 3.2, 4.2), PENGUIN_AXIS_X),
      ],
      [NAVY, ...createMirroredPair(drawCircle([81.4, 16], 0.8), PENGUIN_AXIS_X)],
      [
        AMBER,
        'M82.2 17.6Q84 16.4 85.8 17.6L84 20Z',
        ...createMirroredPair('M77 43.8A3 2.4 0 0 1 83 43.8Z', PENGUIN_AXIS_X),
      ],
      ['#c9302c', 'M86.6 23L90 22.4L91.4 31L87.8 31.6Z'],
      ['#f0483e', SCARF],
    ]),
    createDecoration('scale', [
      [NAVY, drawCircle([9.4, 33], 4.2), drawRectangle([9, 30.6, 28, 4.8], 2.4)],
      [WHITE, drawCircle([9.4, 33], 3.5), drawRectangle([9, 31.3, 27.3, 3.4], 1.7)],
      [BLUE, drawCircle([9.4, 33], 2.6), drawRectangle([9, 32.1, 11, 1.8], 0.9)],
      [NAVY, repeatAlongLine(drawRectangle([22, 31.2, 0.4, 1.8]), 5, [2.7, 0])],
    ]),
    createText('KEEP', [5, 4.4, 24, 10.8], { ...HEADING, size: 28.5, fill: BLUE }),
    createText('REFRIGERATED', [5, 15.4, 62, 10.8], { ...HEADING, size: 28.5 }),
    createText('2–8 °C', [40, 29.2, 25, 7.6], { ...HEADING, size: 20, fill: BLUE }),
    createText('PERISHABLE · DO NOT FREEZE', [5.2, 43.6, 61, 4.2], {
      font: 'roboto',
      size: 9.5,
      weight: 700,
      letterSpacing: 0.1,
      fill: WHITE,
    }),
  ],
};
