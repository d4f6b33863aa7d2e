import { createBackground, createDecoration, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle } from '../pathShapes';
import { createMirroredPair, repeatAlongLine } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const ORANGE = '#ff8214';
const CHARCOAL = '#191613';
const AXIS_X = 42.33;
const HEADING = { font: 'libre-franklin', weight: 900, lineHeight: 1, align: 'center', fill: CHARCOAL } as const;

/** A polyline with round caps and joins. */
function drawLimb(width: number, ...joints: PointTuple[]): string[] {
  const segments = joints.slice(1).map((joint, index) => `M${joints[index].join(' ')}L${joint.join(' ')}`);
  return [outlineStroke(segments.join(''), width), joints.map((joint) => drawCircle(joint, width / 2)).join('')];
}

function drawFigure(): string[] {
  return [
    drawCircle([20.6, 34.6], 4.2),
    ...drawLimb(7.6, [17.4, 43.8], [12.4, 56.4]),
    ...drawLimb(3.4, [19.38, 43.1], [23.2, 53.4], [30, 62.2], [34, 62.2]),
    ...drawLimb(4.8, [12.4, 57.6], [20.6, 64], [17.6, 74.2]),
    ...drawLimb(4.8, [11.02, 56.64], [12.6, 66], [7.6, 74.2]),
  ];
}

export const teamLift: Template = {
  id: 'teamLift',
  media: { stockId: 'avery-5164', isRotated: true },
  createElements: (die) => [
    createBackground(die, ORANGE),
    createShape('footer', getBleedBox(die, { top: 76.2 }), { fill: CHARCOAL }),
    createDecoration('illustration', [
      [WHITE, drawRectangle([27.33, 40, 30, 21], 1.2)],
      ['#ffc48c', 'M39.33 40h6v4.6l-1.5-1l-1.5 1l-1.5-1l-1.5 1Z'],
    ]),
    createPathShape(
      'pictogram',
      drawFigure().flatMap((pathData) => createMirroredPair(pathData, AXIS_X)),
      { fill: CHARCOAL },
    ),
    createPathShape('arrow', [repeatAlongLine('M42.33 64.6l5.4 3.6v2.6l-5.4-3.6l-5.4 3.6v-2.6Z', 2, [0, 4.2])], {
      fill: WHITE,
    }),
    createText('HEAVY', [4, 5.4, 76.66, 21], { ...HEADING, size: 55, letterSpacing: 0.045 }),
    createText('32 kg', [29.33, 47, 26, 9], { ...HEADING, size: 23 }),
    createText('TEAM LIFT', [5, 79.4, 74.66, 11], { ...HEADING, size: 30, letterSpacing: 0.08, fill: WHITE }),
    createText('Two people · Bend your knees', [5, 91.2, 74.66, 4.8], {
      ...HEADING,
      size: 12,
      weight: 700,
      fill: ORANGE,
    }),
  ],
};
