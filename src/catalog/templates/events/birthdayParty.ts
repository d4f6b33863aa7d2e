import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawRectangle, drawScallop, drawSparkles } from '../pathShapes';
import { positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const PINK = '#e02d6d';
const ROSE = '#ff9cc0';
const YELLOW = '#ffc531';
const TEAL = '#19b3a6';
const INDIGO = '#2e2473';
const SANS = { font: 'libre-franklin', weight: 900, lineHeight: 1, fill: WHITE } as const;

const FLAG = 'M-2.6 0H2.6L0 5.4Z';
const LOWER_ICING =
  'M8 34a2 2 0 0 1 2-2H34a2 2 0 0 1 2 2v2a1 1 0 0 1-4 0a1 1 0 0 0-3 0v2a1 1 0 0 1-4 0v-2a1 1 0 0 0-3 0a1 1 0 0 1-4 0a1 1 0 0 0-3 0v1.4a1 1 0 0 1-4 0V36Q10 34 8 36Z';

/** Flags hang from an arc of radius 140 mm whose lowest point is at (70, 5.8). */
function drawFlags(startAngle: number): string {
  return repeatAroundCircle(positionPath(FLAG, [0, 140]), 3, [70, -134.2], { startAngle, stepAngle: 7.5 });
}

function drawConfetti(...points: PointTuple[]): string {
  return points
    .map((point, index) => positionPath(drawRectangle([-1, -0.35, 2, 0.7], 0.35), point, { rotation: 35 + 70 * index }))
    .join('');
}

export const birthdayParty: Template = {
  id: 'birthdayParty',
  media: { stockId: 'avery-5163' },
  createElements: (die) => [
    createBackground(die, INDIGO),
    createPathShape('circle', [drawScallop([22, 25.4], 16.6, 20)], { fill: '#463a9e' }),
    createDecoration('confetti', [
      [YELLOW, drawConfetti([7.4, 18], [35.6, 8], [36.6, 27]), drawSparkles([9, 9, 2])],
      [ROSE, drawConfetti([34.4, 20], [7.6, 27], [15, 6.4])],
      [TEAL, drawConfetti([28, 6.2], [11, 14], [36.4, 14])],
    ]),
    createDecoration('illustration', [
      [PINK, drawRectangle([8, 32, 28, 11.4], 2)],
      [TEAL, drawRectangle([12, 22.6, 20, 9.4])],
      ['#ffd3e2', LOWER_ICING],
      [
        WHITE,
        drawRectangle([12, 21.4, 20, 3.4], 1.4),
        repeatAlongLine(drawCircle([14, 24.4], 2), 5, [4, 0]),
        drawRectangle([6, 42.8, 32, 1.6], 0.8),
      ],
      [ROSE, repeatAlongLine(drawRectangle([14.45, 15.4, 1.1, 6]), 6, [2.8, 0])],
      [
        YELLOW,
        repeatAlongLine(drawLeaf([15, 15], 3.6, 1.7, 0), 6, [2.8, 0]),
        repeatAlongLine(drawCircle([13, 31.4], 1), 10, [2, 0]),
      ],
    ]),
    createDecoration('garland', [
      [PINK, drawFlags(-10)],
      [YELLOW, drawFlags(-7.5)],
      [TEAL, drawFlags(-5)],
      [WHITE, outlineStroke('M42.6 3.1A140 140 0 0 0 97.4 3.1', 0.3)],
    ]),
    createText('Come and celebrate!', [44, 13.6, 53, 6], {
      font: 'caveat',
      size: 16,
      weight: 700,
      lineHeight: 1,
      align: 'center',
      fill: ROSE,
    }),
    createText('Ada is 6', [44, 20, 53, 13.4], { ...SANS, size: 37, align: 'center' }),
    createPathShape('ribbon', ['M44.5 35H96.5L94.5 38.2L96.5 41.4H44.5L46.5 38.2Z'], { fill: YELLOW }),
    createText('SATURDAY 8 MAY · 2 PM', [48, 36.2, 45, 4], {
      ...SANS,
      size: 9,
      letterSpacing: 0.04,
      align: 'center',
      fill: INDIGO,
    }),
    createText('12 Juniper Close · RSVP 07700 900142', [44, 43.6, 53, 3.4], {
      ...SANS,
      size: 7.5,
      weight: 400,
      align: 'center',
    }),
  ],
};
