import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { drawSparkles, drawStar } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const AUBERGINE = '#2a0b35';
const YELLOW = '#ffdf3d';
const CENTER = [19.05, 19.05] as const;
const ROTATION = -9;
const DISPLAY = {
  font: 'libre-franklin',
  weight: 900,
  italic: true,
  lineHeight: 1,
  align: 'center',
  rotation: ROTATION,
} as const;

function positionOnSticker(pathData: string): string {
  return positionPath(pathData, CENTER, { rotation: ROTATION });
}

export const saleSticker: Template = {
  id: 'saleSticker',
  media: { stockId: 'avery-8293' },
  createElements: (die) => [
    createBackground(die, YELLOW),
    createPathShape('rays', [repeatAroundCircle('M0 0L-1.6-20.5H1.6Z', 20, CENTER, { startAngle: 9 })], {
      fill: '#ffb62e',
    }),
    createPathShape('seal', [drawStar(CENTER, 17.7, { pointCount: 20, innerRatio: 0.87 })], {
      fill: createLinearFill(['#d4106e', '#f0312f'], 70),
    }),
    createDecoration('ribbon', [
      ['#5d1a63', ...createMirroredPair('M-9 4.8H-14.2L-12.8 7.3L-14.2 9.8H-9Z', 0).map(positionOnSticker)],
      [AUBERGINE, positionOnSticker('M-11 2.8H11V8.6L9 9.8V8.6H-9V9.8L-11 8.6Z')],
    ]),
    createPathShape(
      'stars',
      [positionOnSticker(drawSparkles([0, 11.9, 1.7], [-3.8, 11.6, 0.9], [3.8, 11.6, 0.9], [0, -12.6, 1.2]))],
      { fill: YELLOW },
    ),
    createText('THIS WEEK', [9.2, 9, 17, 2.6], { ...DISPLAY, size: 6.5, letterSpacing: 0.1, fill: WHITE }),
    createText('SALE', [4.6, 11.7, 28, 10.2], { ...DISPLAY, size: 26.5, letterSpacing: 0.02, fill: WHITE }),
    createText('30% OFF', [9.9, 22.5, 20, 4.4], { ...DISPLAY, size: 11.5, fill: YELLOW }),
  ],
};
