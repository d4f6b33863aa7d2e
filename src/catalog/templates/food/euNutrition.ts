import { createBarcode, createDecoration, createShape, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawRectangle } from '../pathShapes';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

// The row order and rounding follow Regulation (EU) 1169/2011. Capitals emphasise the allergens.

const GREEN = '#1c4a2a';
const LIME = '#b5dc5c';
const PALE_GREEN = '#eaf5d3';
const FIRST_ROW_TOP = 36.4;
const ROW_HEIGHT = 4.8;

const BODY = { font: 'roboto-condensed', size: 8, fill: '#16261a' } as const;
const HEADING = { ...BODY, size: 9, weight: 700 } as const;
/** One line is `ROW_HEIGHT` tall, so one text element spans a whole column. */
const COLUMN = { ...BODY, lineHeight: 1.7 } as const;

const INGREDIENTS =
  'Water, peas (42%), onion, potato, single cream (MILK), CELERY, rapeseed oil, mint (0.8%), sea salt, black pepper.';
const NUTRIENTS = [
  ['Energy', '218 kJ'],
  ['', '52 kcal'],
  ['Fat', '1.9 g'],
  ['– of which saturates', '0.7 g'],
  ['Carbohydrate', '5.2 g'],
  ['– of which sugars', '1.8 g'],
  ['Fibre', '2.1 g'],
  ['Protein', '2.5 g'],
  ['Salt', '0.48 g'],
];
const TABLE_HEIGHT = NUTRIENTS.length * ROW_HEIGHT;

function positionPod(pathData: string): string {
  return positionPath(pathData, [78.6, 16], { rotation: -13 });
}

export const euNutrition: Template = {
  id: 'euNutrition',
  media: { stockId: 'avery-5164' },
  createElements: () => [
    createShape('header', [3.5, 3.5, 94.6, 23], { cornerRadius: 2, fill: GREEN }),
    createDecoration('illustration', [
      [
        '#63a83e',
        positionPod('M-17-2C-10-7 8-7.4 14-1C10 8-11 8-17-2Z'),
        positionPod(outlineStroke('M13.6-1C18-1 18.6-6 16-6S15-2.6 17.6-3.6', 0.45)),
      ],
      ['#12351d', positionPod('M-15-1.6C-8-4 6-4.4 12.4-1C7 5-8 5-15-1.6Z')],
      [
        LIME,
        positionPod(
          repeatAlongLine(drawCircle([-5.8, 0], 2.5), 3, [5.1, 0]) +
            drawCircle([-10.3, -0.6], 1.9) +
            drawCircle([8.9, -0.5], 1.9),
        ),
      ],
      [PALE_GREEN, positionPod(repeatAlongLine(drawLeaf([-7.4, -0.4], 1.8, 0.55, 45), 3, [5.1, 0]))],
      [LIME, drawCircle([89.4, 22.4], 1.8), drawCircle([93.6, 20.6], 1.4)],
    ]),
    createText('LADLE & LEAF · FRESH SOUP', [7.4, 7, 52, 3.4], {
      ...HEADING,
      size: 7.5,
      letterSpacing: 0.2,
      fill: LIME,
    }),
    createText('Pea & Mint', [7, 11.8, 54, 11], {
      font: 'roboto-slab',
      size: 28,
      weight: 700,
      lineHeight: 1,
      fill: WHITE,
    }),
    createText('Ingredients', [4.5, 30, 44, 4], HEADING),
    createText(INGREDIENTS, [4.5, 34.6, 46, 13], { ...BODY, lineHeight: 1.3, verticalAlign: 'top' }),
    createText('Keep below 5 °C. Use by: see lid.\nOnce opened, eat within 2 days.', [4.5, 48.6, 45, 7], {
      ...BODY,
      weight: 700,
    }),
    createText('Ladle & Leaf, 9 Orchard Quay, Cork, Ireland', [4.5, 57.2, 46, 3.4], { ...BODY, size: 7 }),
    createBarcode('ean13', '9520726600014', [3.5, 63.4, 33, 17], { moduleWidth: 0.29 }),
    createText('600 g', [36.6, 74, 15, 6.4], { ...HEADING, size: 16, lineHeight: 1, align: 'center' }),
    createDecoration('stripes', [
      [
        PALE_GREEN,
        ...[2, 3, 6, 8].map((rowIndex) =>
          drawRectangle([53.5, FIRST_ROW_TOP + rowIndex * ROW_HEIGHT, 44.6, ROW_HEIGHT]),
        ),
      ],
      [LIME, 'M53.5 36.4V32a2 2 0 0 1 2-2H96.1a2 2 0 0 1 2 2V36.4Z'],
      [GREEN, drawRectangle([53.5, FIRST_ROW_TOP + TABLE_HEIGHT, 44.6, 0.5])],
    ]),
    createText('Nutrition', [55.5, 31.2, 22, 4], HEADING),
    createText('per 100 g', [78.1, 31.2, 18, 4], { ...HEADING, align: 'right' }),
    createText(NUTRIENTS.map(([name]) => name).join('\n'), [55.5, FIRST_ROW_TOP, 27, TABLE_HEIGHT], COLUMN),
    createText(NUTRIENTS.map(([, amount]) => amount).join('\n'), [83.1, FIRST_ROW_TOP, 13, TABLE_HEIGHT], {
      ...COLUMN,
      weight: 700,
      align: 'right',
    }),
  ],
};
