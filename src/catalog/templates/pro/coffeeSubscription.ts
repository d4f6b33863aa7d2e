import {
  createBackground,
  createDecoration,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
  type DecorationPart,
} from '../elements';
import { WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import { repeatAroundCircle } from '../pathTransforms';
import type { Template, TemplateElement } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const ESPRESSO = '#2c160f';
const CREAM = '#fcf1df';
const TEAL = '#0c6f68';
const MONO = { font: 'ibm-plex-mono', lineHeight: 1, fill: ESPRESSO } as const;
const COLUMN_WIDTH = 16;
const ROASTS = [
  { name: 'BLONDE', color: '#f4c06a', beanColor: '#d9772b' },
  { name: 'LIGHT', color: '#ea9140', beanColor: '#a8421f' },
  { name: 'MEDIUM', color: '#c4512a', beanColor: '#f9d79a' },
  { name: 'DARK', color: '#7a2f1c', beanColor: '#ea9140' },
  { name: 'FRENCH', color: ESPRESSO, beanColor: '#c4512a' },
];
const HALF_BEAN = 'M.1-6C-6-6-6.2 5.2-.9 5.95C1.8 1.6-2.6-1.4.1-6Z';

type Roast = (typeof ROASTS)[number];

function createColumnParts({ color, beanColor }: Roast, index: number): DecorationPart[] {
  const centerX = (index + 0.5) * COLUMN_WIDTH;
  const left = index === 0 ? -1.5 : index * COLUMN_WIDTH;
  const beans = [9.5, 23.5].map((y, rowIndex) =>
    repeatAroundCircle(HALF_BEAN, 2, [centerX, y], { startAngle: (index + rowIndex) % 2 === 0 ? 35 : -35 }),
  );
  return [
    [color, drawRectangle([left, -1.5, 81.5 - left, 34.5])],
    [beanColor, ...beans],
  ];
}

/** The column of the record's roast extends into a tab that names it. */
function createRoastTab({ name, color }: Roast, index: number): TemplateElement[] {
  const x = index * COLUMN_WIDTH;
  return addShowRule(
    ['Roast', 'equals', name],
    createPathShape('marker', [`M${x} 32h16v3a8 8 0 0 1-16 0Z`], { fill: color }),
    createText(`${name}\nROAST`, [x + 2.2, 33, 11.6, 6], {
      ...MONO,
      size: 7,
      weight: 700,
      lineHeight: 1.15,
      align: 'center',
      fill: index < 2 ? ESPRESSO : WHITE,
    }),
  );
}

export const coffeeSubscription: Template = {
  id: 'coffeeSubscription',
  media: { shape: 'rounded', w: 80, h: 88, radius: 3 },
  dataSource: createSampleData('subscribers.csv', [
    ['Subscriber', 'Coffee', 'Notes', 'Roast', 'Grind'],
    ['Noor', 'Huila, Colombia', 'Red apple, panela, cocoa nib', 'Medium', 'Whole bean'],
    ['Callum', 'Nyeri, Kenya', 'Blackcurrant, lime, cane sugar', 'Light', 'Filter'],
    ['Beatriz', 'Gayo, Sumatra', 'Cedar, treacle, dark chocolate', 'Dark', 'Espresso'],
    ['Henrik', 'Boquete, Panama', 'Jasmine, peach, bergamot', 'Blonde', 'Whole bean'],
    ['Yasmin', 'Cerrado, Brazil', 'Walnut, smoke, burnt caramel', 'French', 'Cafetière'],
  ]),
  createElements: (die) => [
    createBackground(die, CREAM),
    createDecoration('scale', ROASTS.flatMap(createColumnParts)),
    ...ROASTS.flatMap(createRoastTab),
    createShape('footer', getBleedBox(die, { top: 75 }), { fill: TEAL }),
    createText('Roasted for {{Subscriber}}', [6, 45.6, 68, 7.6], {
      font: 'caveat',
      size: 20,
      weight: 700,
      lineHeight: 1,
      fill: TEAL,
    }),
    createText('{{Coffee}}', [6, 54, 68, 10], { ...MONO, font: 'roboto-slab', size: 24, weight: 700 }),
    createText('{{Notes}}', [6, 65.6, 68, 4], { ...MONO, size: 9 }),
    createText('SLOW POST\nCOFFEE CLUB', [6, 77.6, 30, 7.6], {
      font: 'roboto-slab',
      size: 8.5,
      weight: 700,
      letterSpacing: 0.1,
      fill: CREAM,
    }),
    createText('{{Grind}} · 250 g\nBest by {{date+60}}', [37, 77.6, 37, 7.6], {
      ...MONO,
      size: 7.5,
      lineHeight: 1.36,
      align: 'right',
      fill: CREAM,
    }),
  ],
};
