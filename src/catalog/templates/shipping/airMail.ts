import { createArcText, createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const BLUE = '#173f8a';
const RED = '#cf2a32';
const CREAM = '#fdf6e6';
const CENTER = [30, 30] as const;

const BORDER_STRIPE = 'M0-31.5A31.5 31.5 0 0 1 5.9-30.94L.9-25.58A25.6 25.6 0 0 0-3.9-25.3Z';
const HALF_FUSELAGE = 'M-.05-9.4C1.2-9.4 1.5-6.6 1.5-4C1.5 1 1 5.4.3 9H-.05Z';
const HALF_WINGS = 'M0-4.2L10.6-.8Q12 .6 10.4 1L0 .4ZM0 5.6L4.2 7.4Q4.8 8.4 3.8 8.5L0 8.2Z';

/** Mirrors the right half of a part of the aircraft and positions both halves in the sky. */
function positionAircraftPart(halfPathData: string): string[] {
  return createMirroredPair(halfPathData, 0).map((pathData) =>
    positionPath(pathData, [32, 19.4], { scale: 0.92, rotation: 58 }),
  );
}

export const airMail: Template = {
  id: 'airMail',
  media: { stockId: 'herma-4477' },
  createElements: (die) => [
    createBackground(die, CREAM),
    createPathShape('sky', ['M6.2 32A23.9 23.9 0 1 1 53.8 32Z'], { fill: createLinearFill([BLUE, '#6db4e3']) }),
    createDecoration('clouds', [
      ['#bfe0f3', 'M33 32a3.4 3.4 0 0 1 5-3.6a4.4 4.4 0 0 1 7.6-3a4.6 4.6 0 0 1 8.1 1.4L53.8 32Z'],
      [
        CREAM,
        'M5.6 33V27.6a3.6 3.6 0 0 1 6.4 1.6a3 3 0 0 1 5 1.6a3.4 3.4 0 0 1 5 .6a4 4 0 0 1 5 .2a4.6 4.6 0 0 1 5 0a4 4 0 0 1 5-.2a3 3 0 0 1 4.6-.8a3.8 3.8 0 0 1 7-1a3.6 3.6 0 0 1 5.8-.6V33Z',
      ],
      [CREAM, drawRectangle([13.2, 15.6, 7, 1.6], 0.8), drawCircle([15.8, 15.6], 1.3), drawCircle([17.7, 15.2], 1.7)],
    ]),
    createDecoration('border', [
      [RED, repeatAroundCircle(BORDER_STRIPE, 10, CENTER)],
      [BLUE, repeatAroundCircle(BORDER_STRIPE, 10, CENTER, { startAngle: 18 })],
    ]),
    createDecoration('illustration', [
      [
        CREAM,
        ...positionAircraftPart(drawRectangle([3.6, -5, 1.5, 4], 0.75)),
        ...positionAircraftPart('M6.2 2H6.8L6.5 14Z'),
      ],
      ['#f04b45', ...positionAircraftPart(HALF_WINGS)],
      [CREAM, ...positionAircraftPart(HALF_FUSELAGE)],
      [BLUE, ...positionAircraftPart('M-.05-7.6Q.8-7.6 1-6.2Q.5-6.7-.05-6.7Z')],
    ]),
    createText('AIR MAIL', [8.5, 33.4, 43, 9], {
      font: 'roboto',
      size: 25,
      weight: 900,
      italic: true,
      lineHeight: 1,
      letterSpacing: 0.02,
      align: 'center',
      fill: BLUE,
    }),
    createText('Par avion', [17, 42.3, 26, 6], {
      font: 'great-vibes',
      size: 17,
      lineHeight: 1,
      align: 'center',
      fill: RED,
    }),
    createArcText(
      'PRIORITY',
      { center: CENTER, radius: -22.2, chord: 24 },
      { font: 'roboto', size: 6.5, weight: 700, letterSpacing: 0.36, fill: BLUE },
    ),
  ],
};
