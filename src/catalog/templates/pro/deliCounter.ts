import { createBarcode, createDecoration, createPathShape, createShape, createSymbol, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { drawRectangle, drawSparkles } from '../pathShapes';
import { createMirroredPair } from '../pathTransforms';
import type { Template } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const SANS = { font: 'roboto-condensed', lineHeight: 1 } as const;
const CAPTION = { ...SANS, size: 7, weight: 700, letterSpacing: 0.12 } as const;
const SLAB = { font: 'roboto-slab', weight: 700, lineHeight: 1.05, align: 'center' } as const;
const NOTICE_BOX = [4, 56, 54, 8] as const;
const NOTICE_TEXT_BOX = [12.5, 57.4, 43.5, 5.2] as const;
const OUTLINE = { color: BLACK, width: 0.4 };

function drawAwningStripe(index: number): string {
  const [topX, bottomX] = [8.5 + index * 5, 4 + index * 6];
  return `M${topX} 4h5L${bottomX + 6} 11.5v1a3 3 0 0 1-6 0v-1Z`;
}

export const deliCounter: Template = {
  id: 'deliCounter',
  media: { stockId: 'brother-dk-11202' },
  dataSource: {
    ...createSampleData('counter.csv', [
      ['Dish', 'Ingredients', 'Allergens', 'Price', 'EAN'],
      [
        'Mozzarella & Pesto Focaccia',
        'WHEAT flour, mozzarella (MILK), tomato, basil, CASHEWS, olive oil, yeast, salt',
        'WHEAT, MILK, CASHEWS',
        '£5.80',
        '2104510005802',
      ],
      [
        'Smoked Salmon Bagel',
        'WHEAT flour, salmon (FISH), soft cheese (MILK), capers, dill, yeast, salt',
        'WHEAT, FISH, MILK',
        '£6.40',
        '2104520006400',
      ],
      [
        'Roast Squash & Lentil Salad',
        'Squash, green lentils, rocket, red onion, olive oil, lemon, salt',
        '',
        '£4.95',
        '2104530004953',
      ],
      [
        'Falafel & Hummus Box',
        'Chickpeas, tahini (SESAME), cucumber, parsley, garlic, cumin, salt',
        'SESAME',
        '£5.25',
        '2104540005254',
      ],
    ]),
    optionalFields: ['Allergens'],
  },
  createElements: () => [
    createDecoration(
      'header',
      [
        [BLACK, ...[0, 2, 4, 6, 8].map(drawAwningStripe)],
        [WHITE, ...[1, 3, 5, 7].map(drawAwningStripe)],
      ],
      { stroke: OUTLINE },
    ),
    createPathShape(
      'lines',
      [
        ...createMirroredPair(drawRectangle([4, 27.8, 23.5, 0.35]), 31),
        drawSparkles([31, 28, 1.7]),
        drawRectangle([30.8, 66.6, 0.35, 9]),
        drawRectangle([4, 77.8, 54, 0.35]),
      ],
      { fill: BLACK },
    ),
    createText('Bellandi’s Deli', [6, 17.2, 50, 8.6], {
      font: 'caveat',
      size: 23,
      weight: 700,
      lineHeight: 1,
      align: 'center',
    }),
    createText('{{Dish}}', [4, 31, 54, 14], { ...SLAB, size: 18 }),
    createText('{{Ingredients}}', [4, 46, 54, 8], { ...SANS, size: 8.5, lineHeight: 1.2, align: 'center' }),
    ...addShowRule(
      ['Allergens', 'notEmpty'],
      createShape('band', NOTICE_BOX, { cornerRadius: 1.5, fill: BLACK }),
      createSymbol('warning', 'alert', [6, 57.4, 5], { fill: WHITE }),
      createText('Contains {{Allergens}}', NOTICE_TEXT_BOX, { ...SANS, size: 8.5, weight: 700, fill: WHITE }),
    ),
    ...addShowRule(
      ['Allergens', 'empty'],
      createShape('frame', NOTICE_BOX, { cornerRadius: 1.5, stroke: OUTLINE }),
      createSymbol('symbol', 'chefHat', [6, 57.4, 5]),
      createText('Allergies? Please ask our team', NOTICE_TEXT_BOX, { ...SANS, size: 8.5, weight: 700 }),
    ),
    createText('MADE ON', [4, 66.8, 25, 3], CAPTION),
    createText('{{date}}', [4, 70.4, 25, 5.2], { ...SANS, size: 13 }),
    createText('USE BY', [34, 66.8, 24, 3], CAPTION),
    createText('{{date+2}}', [34, 70.4, 24, 5.2], { ...SANS, size: 13, weight: 700 }),
    createBarcode('ean13', '{{EAN}}', [3, 80.6, 31, 16], { moduleWidth: 0.27 }),
    createText('{{Price}}', [35, 82.6, 23, 10], { ...SLAB, size: 23, align: 'right' }),
  ],
};
