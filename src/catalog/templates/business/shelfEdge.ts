import { createBarcode, createPathShape, createShape, createSymbol, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import type { Template } from '../template';

const GREEN = '#143d35';
const YELLOW = '#ffc93c';
const SANS = { font: 'libre-franklin', weight: 700, fill: GREEN } as const;
const PRICE = { font: 'oswald', weight: 700, lineHeight: 1, fill: GREEN } as const;

export const shelfEdge: Template = {
  id: 'shelfEdge',
  media: { stockId: 'avery-l7160' },
  createElements: (die) => [
    createShape('header', getBleedBox(die, { bottom: 7.6 }), { fill: GREEN }),
    createPathShape('panel', ['M37.5 39.6V21.6A4 4 0 0 1 41.5 17.6H65V39.6Z'], { fill: YELLOW }),
    createSymbol('logo', 'sprout', [3.2, 2.2, 3.8], { fill: YELLOW }),
    createText('CORNER & CRATE', [8, 2.6, 36, 3.2], { ...SANS, size: 7, letterSpacing: 0.14, fill: WHITE }),
    createText('A-0001', [46, 2.6, 14, 3.2], { font: 'ibm-plex-mono', size: 6.5, align: 'right', fill: '#b5dcc9' }),
    createText('Wildflower Honey', [3.5, 9.1, 56.5, 6.4], { ...SANS, size: 14.5, weight: 900, letterSpacing: -0.01 }),
    createText('340 g · Aisle 4', [3.5, 15.9, 32, 3.2], { ...SANS, size: 7, weight: 400, fill: '#3f6259' }),
    createBarcode('ean13', '2041735011044', [2.6, 21, 34, 14.4], { moduleWidth: 0.3 }),
    createText('$6.80', [39.6, 20.6, 21.8, 10.4], { ...PRICE, size: 25, align: 'center' }),
    createText('$2.00 per 100 g', [39.6, 32.2, 21.8, 2.8], { ...SANS, size: 6, align: 'center' }),
  ],
};
