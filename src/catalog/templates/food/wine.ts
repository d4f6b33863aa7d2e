import {
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createShape,
  createText,
} from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle, drawRectangle, drawSparkles, getPolarPoint } from '../pathShapes';
import { createMirroredPair } from '../pathTransforms';
import type { Template } from '../template';

const CREAM = '#f4eee1';
const NAVY = '#1d2a4b';
const GOLD = '#b48a3c';
const CENTER = [42.33, 33] as const;
const SERIF = { font: 'lora', align: 'center', fill: NAVY } as const;

/** A wedge that widens from the horizon to `angle` on the edge of the emblem. */
function drawFurrow(angle: number): string {
  const horizonX = CENTER[0] + (180 - angle) * 0.21;
  const [start, end] = [angle - 1.2, angle + 1.2].map((edgeAngle) => getPolarPoint(CENTER, 21.2, edgeAngle).join(' '));
  return `M${horizonX - 0.14} 38h.28L${start}L${end}Z`;
}

export const wine: Template = {
  id: 'wine',
  media: { stockId: 'avery-5164', isRotated: true },
  createElements: (die) => [
    createBackground(die, CREAM),
    createShape('frame', [3.5, 3.5, die.w - 7, die.h - 7], { stroke: { color: GOLD, width: 0.4 } }),
    createShape('innerFrame', [4.6, 4.6, die.w - 9.2, die.h - 9.2], { stroke: { color: GOLD, width: 0.15 } }),
    createCircle('ring', CENTER, 22.8, { stroke: { color: GOLD, width: 0.3 } }),
    createCircle('sky', CENTER, 21, { fill: createLinearFill(['#16203d', '#2f4275', NAVY]) }),
    createDecoration('landscape', [
      ['#6679ab', 'M21.94 38C26 37 29 32.2 32.4 32.2S38 36.4 44 38Z'],
      ['#8b9bc4', 'M36 38C43 37 47 33.2 51.2 33.2S58 36.8 62.72 38Z'],
      [NAVY, 'M21.93 38A21 21 0 0 0 62.73 38Z'],
      [
        CREAM,
        drawRectangle([21.6, 37.8, 41.5, 0.45]),
        [112, 121, 132, 146, 162, 180, 198, 214, 228, 239, 248].map(drawFurrow).join(''),
      ],
    ]),
    createPathShape(
      'stars',
      [
        'M48.6 18.4A5.4 5.4 0 1 1 43.8 26.8A4.9 4.9 0 0 0 48.6 18.4Z',
        drawSparkles([31.2, 23.8, 1.6], [37.4, 17.8, 1], [38.2, 28.6, 0.8], [26.4, 31.4, 0.8], [56.4, 29.8, 1.1]),
        drawCircle([43, 15.4], 0.2) + drawCircle([26.6, 26], 0.2) + drawCircle([57, 24], 0.2),
      ],
      { fill: '#ebc97c' },
    ),
    createPathShape('divider', createMirroredPair(drawRectangle([20, 85, 13, 0.25]), CENTER[0]), { fill: GOLD }),
    createText('VESPER HILL', [8.33, 59.2, 68, 9.4], { ...SERIF, size: 22, letterSpacing: 0.14 }),
    createText('Pinot Noir', [10.33, 69, 64, 12], {
      font: 'great-vibes',
      size: 31,
      lineHeight: 1,
      align: 'center',
      fill: '#7d1a36',
    }),
    createText('2024', [33.83, 82.6, 17, 5], { ...SERIF, size: 11.5, letterSpacing: 0.22, fill: '#94701f' }),
    createText('ESTATE BOTTLED · 13.5% VOL · 750 ML', [10.33, 90.4, 64, 3.2], {
      ...SERIF,
      size: 6.5,
      letterSpacing: 0.14,
    }),
  ],
};
