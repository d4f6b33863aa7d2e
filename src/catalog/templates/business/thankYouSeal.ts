import { createArcText, createBackground, createDecoration, createPathShape, createText } from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawSparkles, drawSymbol } from '../pathShapes';
import { repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const NAVY = '#1d3557';
const BLUE = '#3d7ea6';
const CORAL = '#ee5340';
const CREAM = '#fffaf0';
const CENTER = [20, 20] as const;

const BODY =
  'M12 14Q16 15.8 20.5 13.4C22 12.6 21.8 9 24.6 9C26.4 9 27.4 10.4 27.2 12.2C26.9 16.6 24 19.8 19.8 19.8C16.4 19.8 13.8 17.6 12 14Z';
const BREAST = 'M27.2 12.2C26.9 16.6 24 19.8 19.8 19.8Q22.6 18.4 23.4 15.6Q24.2 12.8 27.2 12.2Z';
const WING_ANGLES = { startAngle: -50, stepAngle: 21 };
const TAIL_ANGLES = { startAngle: -112, stepAngle: 24 };

export const thankYouSeal: Template = {
  id: 'thankYouSeal',
  media: { stockId: 'herma-4476' },
  createElements: (die) => [
    createBackground(die, '#c9e9dc'),
    createPathShape(
      'dots',
      [repeatAroundCircle(drawCircle([0, -17.6], 0.3), 31, CENTER, { startAngle: -90, stepAngle: 6 })],
      { fill: '#5fab96' },
    ),
    createPathShape('stars', [drawSparkles([25.6, 6, 1.3], [10.6, 9.8, 1.1], [31.6, 11.2, 0.9])], { fill: CREAM }),
    createDecoration('animal', [
      [BLUE, repeatAroundCircle(drawLeaf([0, 0], 8, 2.1, 0), 3, [15, 16], TAIL_ANGLES)],
      ['#f2a007', 'M26.8 10.6L29.6 11.6L26.9 12.4Z'],
      [NAVY, BODY, outlineStroke('M29.2 11.7Q30.5 13 30.4 15.6', 0.18)],
      [CORAL, BREAST, drawSymbol('heart', [30.4, 16.9], 5.4)],
      [BLUE, repeatAroundCircle(drawLeaf([0, 0], 12, 3.1, 0), 3, [21, 16.8], WING_ANGLES)],
      [
        CREAM,
        repeatAroundCircle(drawLeaf([0, -6], 4, 0.8, 0), 3, [21, 16.8], WING_ANGLES),
        drawCircle([25.2, 11], 0.42),
      ],
    ]),
    createText('Thank you', [4.8, 20.7, 29.4, 8.6], {
      font: 'caveat',
      size: 23,
      weight: 700,
      lineHeight: 1,
      align: 'center',
      fill: NAVY,
    }),
    createArcText(
      'FOR YOUR ORDER',
      { center: CENTER, radius: -15.8, chord: 29 },
      { font: 'libre-franklin', size: 6.5, weight: 700, letterSpacing: 0.22, fill: '#a82c1d' },
    ),
  ],
};
