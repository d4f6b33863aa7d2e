import {
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createQrCode,
  createSymbol,
  createText,
} from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf } from '../pathShapes';
import { repeatAlongLine, repeatAroundCircle, repeatAtPlacements } from '../pathTransforms';
import type { Template } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const GREEN = '#1f4a32';
const CREAM = '#fbf7e8';
const SANS = { font: 'libre-franklin', weight: 700, lineHeight: 1, fill: CREAM } as const;
const ICON = { fill: '#f6c453' };
const FLOWERS = [
  { position: [28, 23], scale: 1.15, rotation: 3 },
  { position: [11.5, 33], scale: 0.8, rotation: -16 },
  { position: [45, 35], scale: 0.76, rotation: 18 },
] as const;

function drawOnFlowers(pathData: string): string {
  return repeatAtPlacements(pathData, FLOWERS);
}

function drawPetals(count: number, startAngle: number): string {
  const petal = 'M-.7 0C-2-4-2-9.6 0-10.6C2-9.6 2-4 .7 0Z';
  return drawOnFlowers(repeatAroundCircle(petal, count, [0, 0], { startAngle, stepAngle: 36 }));
}

function drawFoliage(length: number, startAngle: number): string {
  const clump = repeatAroundCircle(drawLeaf([0, 0], length, 4, 0), 3, [9, 58], { startAngle, stepAngle: 36 });
  return repeatAlongLine(clump, 3, [19, 0]);
}

export const nurseryTag: Template = {
  id: 'nurseryTag',
  media: { shape: 'swing', w: 56, h: 96, holeDiameter: 4 },
  dataSource: {
    ...createSampleData('plants.csv', [
      ['Plant', 'Botanical name', 'Light', 'Water', 'Height', 'Price', 'Code', 'Pots'],
      ['Coneflower', 'Echinacea purpurea', 'Full sun', 'Water weekly', '90 cm', '£8.50', 'ech', '4'],
      ['Masterwort', 'Astrantia major', 'Part shade', 'Keep moist', '60 cm', '£9.00', 'ast', '2'],
      ['Lavender', 'Lavandula angustifolia', 'Full sun', 'Water lightly', '45 cm', '£6.50', 'lav', '2'],
      ['Lady Fern', 'Athyrium filix-femina', 'Full shade', 'Keep moist', '80 cm', '£7.75', 'ath', '1'],
    ]),
    quantityColumn: 'Pots',
  },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#dcebc8', CREAM, CREAM])),
    createDecoration('flowers', [
      ['#8fba6b', drawFoliage(17, -46)],
      ['#4b8a4f', drawFoliage(14, -26), outlineStroke('M28 23Q27 40 28 57M11.5 33Q15 45 15 57M45 35Q41 46 41 57', 0.8)],
      ['#c43d7c', drawPetals(5, 108)],
      ['#ee7fae', drawPetals(4, 126)],
      ['#6b2d17', drawOnFlowers('M-4 .6C-4-5.8 4-5.8 4 .6Q0 2.6-4 .6Z')],
      [
        '#f29a38',
        ...[2, 3, 4].map((count) =>
          drawOnFlowers(repeatAlongLine(drawCircle([0.8 - count * 0.8, count * 1.4 - 5.6], 0.4), count, [1.6, 0])),
        ),
      ],
    ]),
    createCircle('eyelet', [28, 8.72], 3.4, { fill: GREEN }),
    createPathShape('panel', ['M-1.5 55Q28 50 57.5 55V97.5H-1.5Z'], { fill: GREEN }),
    createText('{{Plant}}', [4, 56.6, 48, 8.4], { ...SANS, font: 'lora', size: 22, align: 'center' }),
    createText('{{Botanical name}}', [4, 65, 48, 4.2], {
      font: 'lora',
      size: 9.5,
      italic: true,
      align: 'center',
      fill: '#f7b6d1',
    }),
    ...addShowRule(['Light', 'contains', 'sun'], createSymbol('sun', 'whiteBalanceSunny', [5, 72, 4], ICON)),
    ...addShowRule(['Light', 'contains', 'shade'], createSymbol('clouds', 'cloud', [5, 72, 4], ICON)),
    createSymbol('symbol', 'water', [5, 77, 4], ICON),
    createSymbol('leaves', 'sprout', [5, 82, 4], ICON),
    createText('{{Light}}\n{{Water}}\nGrows to {{Height}}', [10.6, 71.4, 25, 15.2], {
      ...SANS,
      size: 7.5,
      weight: 400,
      lineHeight: 1.89,
    }),
    createQrCode('https://example.com/{{Code}}', [37, 72, 14], { fill: GREEN, background: CREAM }),
    createText('WRENFIELD NURSERY', [5, 89.4, 31, 3], { ...SANS, size: 5.8, letterSpacing: 0.14, fill: '#b9d79b' }),
    createText('{{Price}}', [37, 88.2, 14, 5.2], { ...SANS, font: 'lora', size: 13, align: 'center' }),
  ],
};
