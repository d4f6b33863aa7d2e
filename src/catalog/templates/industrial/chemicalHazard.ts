import { createLine, createShape, createSymbol, createText, getBleedBox } from '../elements';
import { BLACK, WHITE } from '../fills';
import type { Template } from '../template';

const RED = '#e01b22';
const CONDENSED = { font: 'roboto-condensed', size: 10, weight: 700 } as const;
const HEADING = { font: 'roboto', weight: 900, lineHeight: 1 } as const;
/** The diagonal of a pictogram whose side is just over 23 mm. */
const PICTOGRAM_SIZE = 32.6;

const HAZARD_STATEMENTS = [
  'Highly flammable liquid and vapour.',
  'Causes serious eye irritation.',
  'May cause drowsiness or dizziness.',
  'Repeated exposure may cause skin dryness or cracking.',
];
const PRECAUTIONARY_STATEMENTS = [
  'Keep away from heat, hot surfaces, sparks, open flames and other ignition sources. No smoking.',
  'Wear eye protection.',
  'Store in a well-ventilated place. Keep container tightly closed.',
];

export const chemicalHazard: Template = {
  id: 'chemicalHazard',
  media: { stockId: 'avery-5164' },
  createElements: (die) => [
    createShape('header', getBleedBox(die, { bottom: 17 }), { fill: BLACK }),
    createShape('footer', getBleedBox(die, { top: 73.4 }), { fill: RED }),
    createLine('divider', [56, 50.4], [98, 50.4], { stroke: { color: BLACK, width: 0.25 } }),
    createSymbol('pictogram', 'ghsFlammable', [3.6, 20, PICTOGRAM_SIZE]),
    createSymbol('pictogram', 'ghsHarmful', [20.6, 38, PICTOGRAM_SIZE]),
    createText('ACETONE', [4.6, 3, 62, 11.6], { ...HEADING, size: 31, fill: WHITE }),
    createText('CAS 67-64-1\nUN 1090 · 2.5 L', [69, 4.2, 29, 9], { ...CONDENSED, align: 'right', fill: WHITE }),
    createText('DANGER', [55.6, 20, 41.4, 10.4], { ...HEADING, size: 28, fill: RED }),
    createText(HAZARD_STATEMENTS.join('\n'), [56, 31, 43, 18], { ...CONDENSED, size: 8, verticalAlign: 'top' }),
    createText(PRECAUTIONARY_STATEMENTS.join(' '), [56, 52.4, 43.2, 19], {
      font: 'roboto-condensed',
      size: 8,
      verticalAlign: 'top',
    }),
    createText('Brightwell Solvents · 40 Canal Works, Leeds\n0113 496 0142 · example.com/sds', [4.6, 74.8, 92.4, 7.6], {
      ...CONDENSED,
      size: 8.5,
      letterSpacing: 0.03,
      align: 'center',
      fill: WHITE,
    }),
  ],
};
