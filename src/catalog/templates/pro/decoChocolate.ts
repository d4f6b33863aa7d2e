import { createBackground, createDecoration, createPathShape, createText, type DecorationPart } from '../elements';
import { drawSparkles, getPolarPoint } from '../pathShapes';
import { createMirroredPair, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { createSampleData } from './sampleData';

const PEACOCK = '#07343a';
const CREAM = '#fbf0d9';
const CORAL = '#ef8a6f';
const FAN_CENTER = [37, 50] as const;
const CAPITALS = { font: 'oswald', letterSpacing: 0.3, lineHeight: 1, align: 'center', fill: CREAM } as const;
const GOLD_LINE = { color: FOIL_GOLD, width: 0.3 };
const HALF_FRAME = 'M37 3.5H10V6.5H6.5V10H3.5V114H6.5V117.5H10V120.5H37M37 5H11.5V8H8V11.5H5V112.5H8V116H11.5V119H37';
const FAN_TIERS = [
  { color: '#0f6b68', innerRadius: 21, radius: 27.5, count: 9 },
  { color: CORAL, innerRadius: 8.5, radius: 17, count: 7 },
];

/** A half circle of `count` feathers with pointed tips. */
function drawFanTier({ innerRadius, radius, count }: (typeof FAN_TIERS)[number]): string {
  const stepAngle = 180 / count;
  const formatPoint = (distance: number, side: number): string =>
    getPolarPoint([0, 0], distance, (side * stepAngle) / 2).join(' ');
  const tip = `Q${formatPoint(radius + 2, -0.8)} 0 ${-radius - 3}Q${formatPoint(radius + 2, 0.8)} ${formatPoint(radius, 1)}`;
  const feather = `M${formatPoint(innerRadius, -1)}L${formatPoint(radius, -1)}${tip}L${formatPoint(innerRadius, 1)}Z`;
  return repeatAroundCircle(feather, count, FAN_CENTER, { startAngle: stepAngle / 2 - 90, stepAngle });
}

function drawColumns(): string[] {
  const columns = [0, 1, 2, 3, 4].map((index) => `M${8 + index * 3.8} 109V${88 + index * 3.4}l3.8 2V109Z`);
  return createMirroredPair(columns.join(''), FAN_CENTER[0]);
}

export const decoChocolate: Template = {
  id: 'decoChocolate',
  media: { shape: 'rect', w: 74, h: 124 },
  spotLayers: ['foil', 'dieline'],
  dataSource: createSampleData('bars.csv', [
    ['Origin', 'Flavour', 'Cocoa'],
    ['MADAGASCAR', 'Dark, with blood orange', '72'],
    ['ECUADOR', 'Dark, with smoked salt', '85'],
    ['GRENADA', 'Milk, with hazelnut', '48'],
  ]),
  createElements: (die) => [
    createBackground(die, PEACOCK),
    createDecoration('illustration', [
      ['#0f6b68', ...drawColumns()],
      ...FAN_TIERS.map((tier): DecorationPart => [tier.color, drawFanTier(tier)]),
    ]),
    createPathShape('panel', ['M11 53H63V55.5H66V77.5H63V80H42L37 84L32 80H11V77.5H8V55.5H11Z'], { fill: CREAM }),
    ...addFoilCopies(
      createPathShape(
        'frame',
        [...createMirroredPair(HALF_FRAME, 37), ...FAN_TIERS.map(drawFanTier), ...drawColumns()],
        { stroke: GOLD_LINE },
      ),
      createPathShape(
        'ornament',
        [
          'M30 50.15a1 1 0 0 1 14 0Z',
          repeatAroundCircle('M0-28.2L1.1-25.6L0-22.4L-1.1-25.6Z', 9, FAN_CENTER, { startAngle: -80, stepAngle: 20 }),
          drawSparkles([12, 22.5, 2.4], [62, 22.5, 2.4], [37, 106.4, 2.4]),
        ],
        { fill: FOIL_GOLD },
      ),
    ),
    createText('MAISON ORVELLE', [12, 10.6, 50, 5], { ...CAPITALS, size: 12 }),
    createText('SINGLE ORIGIN CHOCOLATE', [13, 56.4, 48, 3], { ...CAPITALS, size: 6.5, fill: '#a8432b' }),
    createText('{{Origin}}', [11, 60.8, 52, 10], {
      ...CAPITALS,
      size: 21.5,
      weight: 700,
      letterSpacing: 0.06,
      fill: PEACOCK,
    }),
    createText('{{Flavour}}', [12, 72, 50, 4.6], {
      font: 'playfair-display',
      size: 10.5,
      italic: true,
      align: 'center',
      fill: PEACOCK,
    }),
    createText('{{Cocoa}}%', [25, 87.4, 24, 10], { ...CAPITALS, size: 27, letterSpacing: 0.02 }),
    createText('COCOA', [28, 98.4, 18, 3], { ...CAPITALS, size: 7, fill: CORAL }),
    createText('BEAN TO BAR · 80 g', [14, 112.4, 46, 3.2], { ...CAPITALS, size: 7.5 }),
  ],
};
