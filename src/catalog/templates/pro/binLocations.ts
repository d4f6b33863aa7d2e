import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createBarcode, createLine, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { positionPath } from '../pathTransforms';
import type { Template, TemplateElement } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const INK = '#14181f';
const CAPTION = {
  font: 'roboto-condensed',
  size: 7.5,
  weight: 700,
  letterSpacing: 0.2,
  lineHeight: 1,
  align: 'center',
  fill: INK,
} as const;
const NUMBER = { font: 'oswald', size: 46, weight: 700, lineHeight: 1, align: 'center', fill: INK } as const;
const LEVEL_COLORS = { B: '#3fd0c0', C: '#ff8fb1' };
const ARROW_ROTATIONS = { Up: 0, Down: 180 };
const ARROW = 'M0-13L9.5-2.5H4V3H-4V-2.5H-9.5ZM-4 4.4h8v2.8h-8ZM-4 8.6h8v1.9h-8ZM-4 11.9h8v1.1h-8Z';

function createLevelPanel(fill: string): TemplateElement {
  return createPathShape('panel', ['M55-1.5H103.1V52.3H77V28H55Z'], { fill });
}

export const binLocations: Template = {
  id: 'binLocations',
  media: { stockId: 'avery-5163' },
  dataSource: {
    ...createSampleData('racks.csv', [
      ['Aisle', 'Level', 'Arrow', 'Bins'],
      ['07', 'A', 'Down', '4'],
      ['07', 'B', 'Up', '3'],
      ['07', 'C', 'Up', '3'],
    ]),
    quantityColumn: 'Bins',
    serial: { ...DEFAULT_SERIAL, start: 101, pad: 3 },
  },
  createElements: (die) => [
    createShape('header', getBleedBox(die, { right: 55, bottom: 28 }), { fill: INK }),
    createLevelPanel('#ffcf1f'),
    ...Object.entries(LEVEL_COLORS).flatMap(([level, color]) =>
      addShowRule(['Level', 'equals', level], createLevelPanel(color)),
    ),
    ...Object.entries(ARROW_ROTATIONS).flatMap(([direction, rotation]) =>
      addShowRule(
        ['Arrow', 'equals', direction],
        createPathShape('arrow', [positionPath(ARROW, [89.3, 25.4], { rotation, scale: 0.92 })], { fill: INK }),
      ),
    ),
    createLine('divider', [24.5, 4], [24.5, 24.4], { stroke: { color: '#6c7480', width: 0.3 } }),
    createText('AISLE', [3, 3.6, 20, 3], { ...CAPTION, fill: WHITE }),
    createText('{{Aisle}}', [3, 7.4, 20, 18], { ...NUMBER, fill: WHITE }),
    createText('BIN', [26, 3.6, 27.5, 3], { ...CAPTION, fill: WHITE }),
    createText('{{serial}}', [26, 7.4, 27.5, 18], { ...NUMBER, fill: WHITE }),
    createText('LEVEL', [57, 3.6, 19, 3], CAPTION),
    createText('{{Level}}', [57, 7.4, 19, 18], NUMBER),
    createBarcode('code128', '{{Aisle}}-{{serial}}-{{Level}}', [2.5, 31, 72, 17.4], { moduleWidth: 0.5, fill: INK }),
  ],
};
