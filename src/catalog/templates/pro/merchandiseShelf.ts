import { createBackground, createBarcode, createDecoration, createPathShape, createText } from '../elements';
import { WHITE } from '../fills';
import { drawCircle, drawStar } from '../pathShapes';
import type { Template, TemplateElement } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const INK = '#1b2140';
const RED = '#d81e34';
const YELLOW = '#ffdd45';
const SANS = { font: 'roboto', lineHeight: 1, fill: INK } as const;
const SLAB = { font: 'roboto-slab', weight: 700, lineHeight: 1 } as const;
const PRICE_TAG = 'M65 18.5H39.6Q38.6 18.5 38.1 19.4L34.5 26.2Q34.1 27 34.5 27.8L38.1 34.6Q38.6 35.5 39.6 35.5H65Z';

function createPriceTag(color: string): TemplateElement {
  return createDecoration('panel', [
    [color, PRICE_TAG],
    [WHITE, drawCircle([37.4, 27], 0.85)],
  ]);
}

export const merchandiseShelf: Template = {
  id: 'merchandiseShelf',
  media: { stockId: 'avery-l7160' },
  dataSource: {
    ...createSampleData('products.csv', [
      ['Name', 'Detail', 'Price', 'Was', 'EAN', 'Qty'],
      ['Enamel Teapot', 'Harbour blue · 1.2 litres', '£24.00', '£32.00', '9523184000112', '3'],
      ['Linen Apron', 'Oatmeal · one size', '£28.50', '', '9523184000242', '4'],
      ['Olive Wood Spoon', 'Hand carved · 30 cm', '£7.95', '', '9523184000372', '6'],
      ['Stoneware Mug', 'Speckled white · 350 ml', '£9.00', '£12.00', '9523184000426', '4'],
      ['Beeswax Wraps', 'Set of three', '£11.25', '', '9523184000587', '4'],
    ]),
    quantityColumn: 'Qty',
    optionalFields: ['Was'],
  },
  createElements: (die) => [
    createBackground(die, '#fffaf0'),
    createPriceTag(INK),
    createText('TOLLGATE STORES', [3.6, 3, 38, 2.6], {
      ...SANS,
      size: 5.5,
      weight: 900,
      letterSpacing: 0.22,
      fill: RED,
    }),
    createText('{{Name}}', [3.5, 6.2, 42, 6.4], { ...SLAB, size: 15.5, fill: INK }),
    createText('{{Detail}}', [3.6, 13, 41, 3], { ...SANS, size: 7 }),
    createBarcode('ean13', '{{EAN}}', [2.6, 19, 30.6, 16.6], { moduleWidth: 0.27 }),
    ...addShowRule(
      ['Was', 'empty'],
      createText('OUR PRICE', [40, 20.6, 21, 3], {
        ...SANS,
        size: 6.5,
        weight: 900,
        letterSpacing: 0.1,
        align: 'center',
        fill: YELLOW,
      }),
    ),
    ...addShowRule(
      ['Was', 'notEmpty'],
      createPriceTag(RED),
      createPathShape('badge', [drawStar([53.8, 9.8], 7.4, { pointCount: 16, innerRatio: 0.82 })], { fill: YELLOW }),
      createText('SALE', [48.3, 7.4, 11, 4.8], {
        ...SANS,
        size: 11,
        weight: 900,
        align: 'center',
        rotation: -12,
        fill: '#b81226',
      }),
      createText('WAS {{Was}}', [40, 20.6, 21, 3], { ...SANS, size: 7, weight: 900, align: 'center', fill: WHITE }),
    ),
    createText('{{Price}}', [39.4, 24.4, 22, 8.4], { ...SLAB, size: 19, align: 'center', fill: WHITE }),
  ],
};
