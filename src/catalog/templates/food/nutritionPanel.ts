import { createPathShape, createShape, createText } from '../elements';
import { BLACK } from '../fills';
import { drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { BoxTuple, Template } from '../template';

// The type sizes and rules follow the FDA's standard vertical format, with the vitamins side by side.

const LEFT = 4.2;
const WIDTH = 53.6;
const FIRST_ROW_TOP = 37.2;
const ROW_HEIGHT = 3.9;

const REGULAR = { font: 'libre-franklin', lineHeight: 1 } as const;
const HEAVY = { ...REGULAR, weight: 900 } as const;
/** One line is `ROW_HEIGHT` tall, so one text element spans several rows. */
const ROW = { ...REGULAR, size: 8, lineHeight: 1.38 } as const;
const HEAVY_ROW = { ...ROW, weight: 900 } as const;

const FOOTNOTE =
  '* The % Daily Value (DV) tells you how much a nutrient in a serving of food contributes to a daily diet. ' +
  '2,000 calories a day is used for general nutrition advice.';

function getRowBox(rowIndex: number, indent: number, width: number, rowCount = 1): BoxTuple {
  return [LEFT + indent, FIRST_ROW_TOP + rowIndex * ROW_HEIGHT, width, rowCount * ROW_HEIGHT];
}

function drawRule(top: number, thickness: number): string {
  return drawRectangle([LEFT, top, WIDTH, thickness]);
}

export const nutritionPanel: Template = {
  id: 'nutritionPanel',
  media: { stockId: 'brother-dk-11202' },
  createElements: () => [
    createShape('frame', [2.8, 2.4, 56.4, 95.2], { stroke: { color: BLACK, width: 0.3 } }),
    createPathShape(
      'lines',
      [
        drawRule(11.2, 0.15) + drawRule(20.4, 2.5) + drawRule(32.6, 1.1),
        repeatAlongLine(drawRule(FIRST_ROW_TOP, 0.15), 10, [0, ROW_HEIGHT]),
        drawRule(76.3, 2.5) + drawRule(82.7, 0.15) + drawRule(86.7, 1.1),
      ],
      { fill: BLACK },
    ),
    createText('Nutrition Facts', [LEFT, 3.2, WIDTH, 7.8], { ...HEAVY, size: 21.4, letterSpacing: -0.02 }),
    createText('8 servings per container', [LEFT, 11.7, WIDTH, 4], { ...REGULAR, size: 10 }),
    createText('Serving size', [LEFT, 15.8, 24, 4], { ...HEAVY, size: 10 }),
    createText('2/3 cup (55g)', [28.8, 15.8, 29, 4], { ...HEAVY, size: 10, align: 'right' }),
    createText('Amount per serving', [LEFT, 23.6, 28, 2.4], { ...HEAVY, size: 6.5 }),
    createText('Calories', [LEFT, 26.2, 28, 6.2], { ...HEAVY, size: 17 }),
    createText('230', [32.8, 23.4, 25, 9.2], { ...HEAVY, size: 26, align: 'right' }),
    createText('% Daily Value*', [32.8, 34, 25, 3], { ...HEAVY, size: 6.5, align: 'right' }),
    createText('Total Fat', getRowBox(0, 0, 12.4), HEAVY_ROW),
    createText('8g', getRowBox(0, 12.6, 14), ROW),
    createText('Saturated Fat 1g', getRowBox(1, 3, 40), ROW),
    createText('Trans', getRowBox(2, 3, 7.6), { ...ROW, italic: true }),
    createText('Fat 0g', getRowBox(2, 10.9, 20), ROW),
    createText('Cholesterol\nSodium\nTotal Carbohydrate', getRowBox(3, 0, 27.2, 3), HEAVY_ROW),
    createText('0mg', getRowBox(3, 16.9, 14), ROW),
    createText('160mg', getRowBox(4, 11.3, 14), ROW),
    createText('37g', getRowBox(5, 27.4, 14), ROW),
    createText('Dietary Fiber 4g\nTotal Sugars 12g', getRowBox(6, 3, 40, 2), ROW),
    createText('Includes 10g Added Sugars', getRowBox(8, 6, 38.6), ROW),
    createText('Protein', getRowBox(9, 0, 10.6), HEAVY_ROW),
    createText('3g', getRowBox(9, 10.8, 14), ROW),
    createText('10%\n5%\n\n0%\n7%\n13%\n14%\n\n20%', getRowBox(0, 44.6, 9, 9), { ...HEAVY_ROW, align: 'right' }),
    createText('Vit. D 2mcg 10%\nIron 8mg 45%', [LEFT, 78.8, 23, 7.8], ROW),
    createText('Calcium 260mg 20%\nPotassium 240mg 6%', [27.2, 78.8, 30.6, 7.8], { ...ROW, align: 'right' }),
    createText(FOOTNOTE, [LEFT, 88.2, WIDTH, 8.8], { ...REGULAR, size: 6, lineHeight: 1.15 }),
  ],
};
