import type { Die } from '../../../engine/document/schema';
import { createBackground, createDecoration, createSymbol, createText, getBleedBox } from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawRectangle, drawSparkles } from '../pathShapes';
import { repeatAlongLine, repeatAroundCircle, repeatAtPlacements } from '../pathTransforms';
import type { PointTuple, Template, TemplateElement } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const COBALT = '#1f459c';
const PAPER = '#fffdf6';
const CAPITALS = { font: 'lora', letterSpacing: 0.22, lineHeight: 1, align: 'center', fill: COBALT } as const;
const MEAL_SYMBOLS = { Fish: 'fish', Beef: 'cow', Vegetarian: 'leaf' } as const;

const LEMON = 'M0 0C3.4.2 5 3.2 5 6.2S3.4 11.2 1.2 12.2Q0 14-1.2 12.2C-3.4 11.2-5 9.2-5 6.2S-3.4.2 0 0Z';
const LEMON_SHADE = 'M2.4.7C4.2 1.9 5 4 5 6.2C5 9.2 3.4 11.2 1.2 12.2Q0 14-1.2 12.2C3 10 4 5 2.4.7Z';
const LEMON_PORES = 'M-3.6 6Q-3.7 3-1.6 1.8Q-2.9 3.6-3.6 6Z';
const LEAVES: [base: PointTuple, length: number, angle: number][] = [
  [[3, 8.4], 11, 172],
  [[8, 6.8], 10, 38],
  [[15, 5.8], 11, 150],
  [[22, 5.2], 10, 62],
  [[27, 5], 11, 98],
  [[2, 8.8], 9, 20],
  [[22, 5.2], 10, 128],
  [[15, 5.8], 8, 48],
  [[11.4, 17], 9, 232],
];
const BLOSSOMS: PointTuple[] = [
  [9.6, 8.4],
  [26.4, 6.2],
];

function drawLemons(pathData: string): string {
  return repeatAtPlacements(pathData, [
    { position: [11.4, 21], scale: 1.25, rotation: 8 },
    { position: [20.6, 12.6], rotation: -16 },
  ]);
}

function createLemonBranch(): TemplateElement {
  const leaves = LEAVES.map(([base, length, angle]) => drawLeaf(base, length, length * 0.42, angle));
  return createDecoration('fruit', [
    ['#2d6a45', ...leaves.slice(0, 5)],
    ['#6fa356', ...leaves.slice(5)],
    ['#bcd9a0', LEAVES.map(([base, length, angle]) => drawLeaf(base, length * 0.8, 0.28, angle)).join('')],
    ['#5b4a2a', outlineStroke('M-2 10.4Q10 5 27 5M9 6.8Q12 13 11.4 21.4M18 5.6Q20 9 20.7 13', 0.55)],
    ['#fbd334', drawLemons(LEMON)],
    ['#f0ae1c', drawLemons(LEMON_SHADE)],
    ['#fff3b0', drawLemons(LEMON_PORES)],
    ['#dbe6fb', ...BLOSSOMS.map((center) => repeatAroundCircle(drawLeaf([0, 0], 3.2, 1.9, 0), 5, center))],
    ['#f0ae1c', ...BLOSSOMS.map((center) => drawCircle(center, 0.7))],
  ]);
}

function createTileBorder(die: Die): TemplateElement {
  const repeatTile = (pathData: string): string => repeatAlongLine(pathData, 13, [die.w / 12, 0]);
  return createDecoration('border', [
    [
      COBALT,
      drawRectangle(getBleedBox(die, { top: 42.4 })),
      drawRectangle(getBleedBox(die, { top: 41.5, bottom: 41.8 })),
    ],
    [PAPER, repeatTile(repeatAroundCircle(drawLeaf([0, -0.6], 3.3, 1.7, 0), 4, [0, 46.6], { startAngle: 45 }))],
    ['#fbd334', repeatTile(drawSparkles([die.w / 24, 46.6, 1.6]))],
  ]);
}

export const weddingPlaceCard: Template = {
  id: 'weddingPlaceCard',
  media: { stockId: 'avery-5163' },
  dataSource: createSampleData('guests.csv', [
    ['Guest', 'Table', 'Meal'],
    ['Isabella Moretti', 'POSITANO', 'Fish'],
    ['Oliver Bennett', 'POSITANO', 'Beef'],
    ['Anika Sharma', 'RAVELLO', 'Vegetarian'],
    ['Théo Laurent', 'RAVELLO', 'Fish'],
    ['Grace Adeyemi', 'CAPRI', 'Beef'],
  ]),
  createElements: (die) => [
    createBackground(die, PAPER),
    createTileBorder(die),
    createLemonBranch(),
    createText('LUCIA & JAMES · 19 JUNE', [41, 7, 46, 3], { ...CAPITALS, size: 6 }),
    createText('{{Guest}}', [31, 13, 66, 14], {
      font: 'great-vibes',
      size: 30,
      lineHeight: 1,
      align: 'center',
      fill: COBALT,
    }),
    createText('TABLE {{Table}}', [36, 28.6, 56, 3.6], { ...CAPITALS, size: 8, weight: 700, fill: '#2d6a45' }),
    ...Object.entries(MEAL_SYMBOLS).flatMap(([meal, symbolId]) =>
      addShowRule(['Meal', 'equals', meal], createSymbol('symbol', symbolId, [61.6, 33.8, 4.8], { fill: '#c98f0c' })),
    ),
  ],
};
