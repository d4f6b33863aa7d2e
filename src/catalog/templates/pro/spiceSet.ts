import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createDecoration, createText } from '../elements';
import { drawCircle, drawEllipse, drawLeaf } from '../pathShapes';
import { positionPath, repeatAroundCircle } from '../pathTransforms';
import type { Template, TemplateElement } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const CREAM = '#fff4dd';
const BROWN = '#3b1d12';
const CENTER = [20, 20] as const;
const SERIF = { font: 'lora', lineHeight: 1, align: 'center', fill: BROWN } as const;
const PETAL = 'M-2.5-12.6C-3.4-15.6-1-16.6 0-18.4C1-16.6 3.4-15.6 2.5-12.6Z';

/** A block-printed rosette that covers the label to its bleed line. */
function createRosette(backgroundColor: string, outerColor: string, innerColor: string): TemplateElement {
  return createDecoration('pattern', [
    [backgroundColor, drawCircle(CENTER, 21.5)],
    [outerColor, repeatAroundCircle(PETAL, 16, CENTER, { startAngle: 11.25 })],
    [innerColor, repeatAroundCircle(positionPath(PETAL, [0, 0], { scale: 0.93 }), 16, CENTER)],
    [backgroundColor, repeatAroundCircle(drawLeaf([0, -13.2], 2.6, 1.2, 0), 16, CENTER), drawCircle(CENTER, 12.9)],
    [CREAM, drawCircle(CENTER, 12.4), repeatAroundCircle(drawCircle([0, -18.3], 0.42), 16, CENTER)],
  ]);
}

export const spiceSet: Template = {
  id: 'spiceSet',
  media: { stockId: 'herma-4476' },
  dataSource: {
    ...createSampleData('spices.csv', [
      ['Spice', 'Form', 'Family'],
      ['Turmeric', 'ground root', 'Warm'],
      ['Paprika', 'oak smoked', 'Hot'],
      ['Oregano', 'dried leaves', 'Herb'],
      ['Cumin', 'whole seeds', 'Warm'],
      ['Cayenne', 'finely ground', 'Hot'],
      ['Thyme', 'dried leaves', 'Herb'],
    ]),
    serial: { ...DEFAULT_SERIAL, pad: 2 },
  },
  createElements: () => [
    createRosette('#0f5560', '#e2572b', '#f7b52c'),
    ...addShowRule(['Family', 'equals', 'Hot'], createRosette('#6e1020', '#e0342b', '#ff9a76')),
    ...addShowRule(['Family', 'equals', 'Herb'], createRosette('#1d4428', '#4f9247', '#c3dc7c')),
    createDecoration('emblem', [
      ['#a5441c', repeatAroundCircle(drawLeaf([0, 0], 3.2, 1.25, 0), 8, [20, 12.8])],
      [CREAM, repeatAroundCircle(drawEllipse([0, -1.7], 0.22, 0.48), 8, [20, 12.8])],
    ]),
    createText('{{Spice}}', [9, 17, 22, 5.6], { ...SERIF, font: 'playfair-display', size: 13.5, weight: 700 }),
    createText('{{Form}}', [10.5, 22.8, 19, 3], { ...SERIF, size: 7, italic: true }),
    createText('No. {{serial}}', [14, 27.2, 12, 2.4], {
      ...SERIF,
      size: 5.5,
      weight: 700,
      letterSpacing: 0.12,
      fill: '#a5441c',
    }),
  ],
};
