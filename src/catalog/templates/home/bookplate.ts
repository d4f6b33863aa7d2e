import { createDecoration, createPathShape, createShape, createText } from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawSparkles } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const INK = '#1f2b33';
const PAPER = '#f7efdd';
const RUST = '#b8442a';
const AXIS_X = 42.33;
const CROWN_CENTER = [AXIS_X, 37] as const;
const SERIF = { font: 'playfair-display', lineHeight: 1, align: 'center', fill: INK } as const;

const HALF_TRUNK = 'M42.4 24.6H42.2C41.8 44 41.6 56 37.6 61L42.4 64Z';
const BRANCHES =
  'M42 53Q39 44.4 31 41.4Q39 43 42 48ZM42.3 46Q39 37 30.6 33.8Q39.4 35.6 42.3 42.4ZM42.3 39Q40 32 34.9 27.2Q40.4 31 42.3 35Z';
const PAGE = 'M42.1 64C36 58.4 29 61.4 21.6 59.6L18.4 66.4C27 68.4 35 65 42.1 70Z';
const COVER = 'M42.4 71.6C35 67.6 27 70.6 17.4 68.6L16.6 70.4C26 72.4 33 70 39 72Q40 73.6 42.4 73.6Z';

/** Spreads `count` copies, drawn above the origin, over `spanAngle` degrees of the tree's crown. */
function repeatAroundCrown(pathData: string, count: number, spanAngle: number): string {
  return repeatAroundCircle(pathData, count, CROWN_CENTER, {
    startAngle: -spanAngle / 2,
    stepAngle: spanAngle / (count - 1),
  });
}

function drawSprig(radius: number, length: number): string {
  return [-48, 0, 48]
    .map((angle) => drawLeaf([0, -radius], angle === 0 ? length : 0.72 * length, 0.3 * length, angle))
    .join('');
}

export const bookplate: Template = {
  id: 'bookplate',
  media: { stockId: 'avery-5164', isRotated: true },
  createElements: () => [
    createShape('frame', [4, 4, 76.66, 93.6], { fill: PAPER, stroke: { color: INK, width: 0.8 } }),
    createShape('innerFrame', [5.6, 5.6, 73.46, 90.4], { stroke: { color: INK, width: 0.2 } }),
    createPathShape('arch', ['M13.33 76V38a29 29 0 0 1 58 0V76Z'], { fill: INK }),
    createDecoration('trees', [
      [PAPER, ...createMirroredPair(HALF_TRUNK, AXIS_X), ...createMirroredPair(BRANCHES, AXIS_X)],
      [PAPER, repeatAroundCrown(drawSprig(19.4, 6), 12, 231)],
      ['#a9bb9a', repeatAroundCrown(drawSprig(12, 5.2), 7, 224)],
      [
        '#e2683f',
        repeatAroundCrown(drawCircle([0, -19.5], 1), 11, 210),
        repeatAroundCrown(drawCircle([0, -8.4], 1), 2, 112),
      ],
    ]),
    createDecoration('illustration', [
      [INK, ...createMirroredPair(positionPath(PAGE, [0.3, -0.6]), AXIS_X)],
      [
        PAPER,
        ...createMirroredPair(PAGE, AXIS_X),
        ...createMirroredPair(outlineStroke('M18 67.5C27 69.5 35 66.3 42.3 70.8', 0.4), AXIS_X),
      ],
      ['#e2683f', ...createMirroredPair(COVER, AXIS_X)],
      [
        INK,
        ...createMirroredPair(
          repeatAlongLine(outlineStroke('M24 61.8C30 62.4 35 61 39.8 64', 0.25), 3, [-0.3, 1.5]),
          AXIS_X,
        ),
      ],
    ]),
    createDecoration('stars', [
      [RUST, ...createMirroredPair(drawSparkles([12.6, 12.6, 3], [19, 81.6, 1.5]), AXIS_X)],
      [PAPER, ...createMirroredPair(drawSparkles([31, 53.6, 1.5], [18, 55.6, 0.9]), AXIS_X)],
    ]),
    createText('EX LIBRIS', [22.33, 79.2, 40, 4.8], {
      ...SERIF,
      size: 12.5,
      weight: 700,
      letterSpacing: 0.4,
      fill: RUST,
    }),
    createText('Imogen Hartley', [10, 84.8, 64.66, 8.8], { ...SERIF, size: 23, italic: true }),
  ],
};
