import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle, drawStar } from '../pathShapes';
import { positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const NAVY = '#0c2750';
const BLUE = '#0b63c4';
const BADGE_CENTER = [83.6, 21.4] as const;
const HEADING = { font: 'oswald', weight: 700, lineHeight: 1, fill: NAVY } as const;

const SNOWFLAKE_ARM = 'M0 0V-16M-4.6-9.6L0-6.4L4.6-9.6M-3-13.8L0-11.4L3-13.8';

function drawSnowflake(center: PointTuple, scale: number): string {
  return positionPath(repeatAroundCircle(outlineStroke(SNOWFLAKE_ARM, 1.5), 6, [0, 0]), center, { scale });
}

export const keepRefrigerated: Template = {
  id: 'keepRefrigerated',
  media: { stockId: 'avery-5163' },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#e9f8ff', '#8ed2f7'], 0)),
    createDecoration('landscape', [
      [WHITE, 'M62 43L69 33L73 36L80 29L90 36L97 28L103.1 35V43Z'],
      [BLUE, `M-1.5 40.4${'q3.27 2 6.54 0'.repeat(16)}V52.3H-1.5Z`],
    ]),
    createDecoration('badge', [
      [WHITE, drawCircle(BADGE_CENTER, 15)],
      [NAVY, drawCircle(BADGE_CENTER, 14)],
      [WHITE, drawSnowflake(BADGE_CENTER, 0.72), drawStar(BADGE_CENTER, 3.6, { pointCount: 6, innerRatio: 0.7 })],
      [NAVY, drawCircle(BADGE_CENTER, 1.3)],
    ]),
    createPathShape(
      'ornament',
      [drawSnowflake([44, 8.6], 0.26), drawSnowflake([54, 6], 0.16), drawSnowflake([62, 9.6], 0.2)],
      { fill: '#4fa8e8' },
    ),
    createDecoration('scale', [
      [NAVY, drawCircle([9.4, 33], 4.2), drawRectangle([9, 30.6, 28, 4.8], 2.4)],
      [WHITE, drawCircle([9.4, 33], 3.5), drawRectangle([9, 31.3, 27.3, 3.4], 1.7)],
      [BLUE, drawCircle([9.4, 33], 2.6), drawRectangle([9, 32.1, 11, 1.8], 0.9)],
      [NAVY, repeatAlongLine(drawRectangle([22, 31.2, 0.4, 1.8]), 5, [2.7, 0])],
    ]),
    createText('KEEP', [5, 4.4, 24, 10.8], { ...HEADING, size: 28.5, fill: BLUE }),
    createText('REFRIGERATED', [5, 15.4, 60.5, 10.8], { ...HEADING, size: 28.5 }),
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
