import { createBackground, createDecoration, createShape, createTable, createText } from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawCircle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';
import { createSampleData } from './sampleData';

const NAVY = '#12335f';
const RED = '#cf3527';
const CREAM = '#fff8e7';
const SANS = { font: 'roboto-condensed', fill: NAVY } as const;
const NUTRIENTS = [
  ['Nutrition', 'per 100 g'],
  ['Energy', '{{kJ}} kJ / {{kcal}} kcal'],
  ['Fat', '{{Fat}} g'],
  ['of which saturates', '{{Saturates}} g'],
  ['Carbohydrate', '{{Carbohydrate}} g'],
  ['of which sugars', '{{Sugars}} g'],
  ['Protein', '{{Protein}} g'],
  ['Salt', '{{Salt}} g'],
];

const FISH = 'M-21 0C-15-5.4 2-5.6 15-1L21.5-4.4L19.4 0L21.5 4.4L15 1C2 5.6-15 5.4-21 0Z';
const FINS = 'M-4-3.8L1-6.4L3-3.4ZM3 3.4L7.4 5L8 2.6Z';
const BELLY = 'M-19.8.2Q-16.6-2.4-13-3Q-12-1.6-11.8-.2Q2-1.2 14.2.4C2 4.6-14 4.8-19.8.2Z';

function drawOnFish(pathData: string): string[] {
  const [, reflection] = createMirroredPair(pathData, 0);
  return [positionPath(pathData, [29, 33.4]), positionPath(reflection, [29, 45])];
}

export const nutritionRange: Template = {
  id: 'nutritionRange',
  media: { shape: 'rounded', w: 108, h: 66, radius: 12 },
  dataSource: createSampleData('recipes.csv', [
    ['Recipe', 'Ingredients', 'kJ', 'kcal', 'Fat', 'Saturates', 'Carbohydrate', 'Sugars', 'Protein', 'Salt'],
    ['IN OLIVE OIL', 'olive oil, sea salt', '926', '222', '14', '3.1', '0', '0', '24', '1.1'],
    ['IN TOMATO SAUCE', 'tomato, onion, salt', '690', '165', '9.2', '2.4', '1.6', '1.4', '19', '0.95'],
    ['WITH LEMON', 'olive oil, lemon, salt', '882', '211', '13', '2.9', '0.6', '0.6', '23', '1.0'],
  ]),
  createElements: (die) => [
    createBackground(die, RED),
    createShape('panel', [2.6, 2.6, 102.8, 60.8], {
      cornerRadius: 9.4,
      fill: '#fbcf4a',
      stroke: { color: CREAM, width: 0.6 },
    }),
    createDecoration('animal', [
      [NAVY, ...drawOnFish(FISH), ...drawOnFish(FINS)],
      [CREAM, ...drawOnFish(BELLY)],
      ['#7cc3dc', ...drawOnFish(repeatAlongLine(drawCircle([-9, -2.1], 0.5), 6, [3, 0.08]))],
      [
        NAVY,
        ...drawOnFish(drawCircle([-16, -0.4], 0.8)),
        ...drawOnFish(
          outlineStroke('M-11.8-.4Q-11.8 1.8-13.2 3.4' + repeatAlongLine('M-9 .6q1.2.9 0 1.8', 6, [2.6, -0.04]), 0.3),
        ),
      ],
    ]),
    createText('CONSERVAS MARÉ ALTA', [8, 6.6, 42, 3], {
      ...SANS,
      size: 7,
      weight: 700,
      letterSpacing: 0.2,
      align: 'center',
    }),
    createText('Sardinhas', [6, 9.8, 46, 11], {
      font: 'playfair-display',
      size: 25.5,
      weight: 700,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: '#b3241a',
    }),
    createText('{{Recipe}}', [8, 21, 42, 4], { ...SANS, size: 9, weight: 700, letterSpacing: 0.2, align: 'center' }),
    createText('Ingredients: sardines (FISH) 70%,\n{{Ingredients}}.', [8, 52.6, 42, 7], {
      ...SANS,
      size: 7.5,
      align: 'center',
    }),
    createShape('frame', [55, 7.4, 45, 43], { fill: CREAM, stroke: { color: NAVY, width: 0.35 } }),
    createTable(NUTRIENTS, [55, 7.4, 43], {
      ...SANS,
      columns: [
        { width: 21, align: 'left' },
        { width: 24, align: 'right' },
      ],
      size: 7,
      rowHeightMode: 'fixed',
      cellPadding: 1,
      headerRow: true,
      headerColor: NAVY,
      gridLines: 'rows',
      stroke: { color: NAVY, width: 0.12 },
    }),
    createText('Net 120 g · drained 84 g\nBest before {{date+1095}}', [55, 52.6, 45, 7], {
      ...SANS,
      size: 7.5,
      weight: 700,
      align: 'center',
    }),
  ],
};
