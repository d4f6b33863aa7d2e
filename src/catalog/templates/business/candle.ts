import { createBackground, createPathShape, createShape, createSymbol, createText } from '../elements';
import { createLinearFill } from '../fills';
import { drawRectangle, drawSparkles } from '../pathShapes';
import { createMirroredPair, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const GOLD = '#d9b273';
const FLAME_CENTER = [36, 12.8] as const;
const CAPITALS = { font: 'roboto', letterSpacing: 0.36, align: 'center' } as const;
const SERIF = { font: 'playfair-display', align: 'center' } as const;

export const candle: Template = {
  id: 'candle',
  media: { shape: 'ellipse', w: 72, h: 50 },
  createElements: (die) => [
    createBackground(die, '#211c22'),
    createShape('frame', [2.6, 2.6, 66.8, 44.8], { shape: 'ellipse', stroke: { color: GOLD, width: 0.4 } }),
    createShape('innerFrame', [3.7, 3.7, 64.6, 42.6], { shape: 'ellipse', stroke: { color: GOLD, width: 0.15 } }),
    createPathShape(
      'rays',
      [
        repeatAroundCircle(drawRectangle([-0.09, -6.8, 0.18, 2.9]), 5, FLAME_CENTER, {
          startAngle: -80,
          stepAngle: 40,
        }),
        repeatAroundCircle(drawRectangle([-0.09, -5.4, 0.18, 1.5]), 6, FLAME_CENTER, {
          startAngle: -100,
          stepAngle: 40,
        }),
      ],
      { fill: GOLD },
    ),
    createPathShape('divider', [drawSparkles([36, 34, 1.3]), ...createMirroredPair('M22 34L33.6 33.86V34.14Z', 36)], {
      fill: GOLD,
    }),
    createSymbol('logo', 'fire', [33.2, 9.8, 5.6], { fill: GOLD }),
    createText('EMBER ATELIER', [16, 17.8, 40, 3], { ...CAPITALS, size: 6.5, fill: GOLD }),
    createText('Fig & Cedar', [8, 21.4, 56, 10.4], {
      ...SERIF,
      size: 27,
      lineHeight: 1,
      fill: createLinearFill(['#f6e0b0', '#c89a52']),
    }),
    createText('HAND-POURED SOY WAX', [17, 36.4, 38, 2.6], {
      ...CAPITALS,
      size: 5.5,
      letterSpacing: 0.26,
      fill: '#efe6d8',
    }),
    createText('220 g · 45 hours', [24, 39.6, 24, 3], { ...SERIF, size: 6.5, italic: true, fill: GOLD }),
  ],
};
