import { createBackground, createBarcode, createLine, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import type { Template } from '../template';

const CYAN = '#1ac3e6';
const NAVY = '#08202d';
const MONO = { font: 'ibm-plex-mono', size: 7, weight: 700, lineHeight: 1 } as const;
const FRONT = { ...MONO, align: 'center', fill: NAVY } as const;

export const cableWrap: Template = {
  id: 'cableWrap',
  media: { shape: 'pill', w: 76, h: 26 },
  createElements: (die) => [
    createBackground(die, CYAN),
    createShape('panel', getBleedBox(die, { left: 38 }), { fill: NAVY }),
    createLine('foldLine', [38, -1.5], [38, 27.5], { stroke: { color: WHITE, width: 0.35, dash: 'dashed' } }),
    createShape('badge', [42, 6, 14, 14], { cornerRadius: 1.2, fill: WHITE }),
    createText('RACK B · SW2', [7.5, 4.9, 26, 3], FRONT),
    createText('P-24', [6, 8.2, 29, 9.6], { ...FRONT, size: 26 }),
    createText('CAT6A · 12 m', [7.5, 18.1, 26, 3], FRONT),
    createBarcode('datamatrix', 'B-SW2-P24-D3.14', [42.6, 6.6, 12.8, 12.8], {
      moduleWidth: 0.64,
      showText: false,
      fill: NAVY,
    }),
    createText('TO DESK', [58.2, 6.9, 12, 3], { ...MONO, size: 6.5, fill: CYAN }),
    createText('3.14', [58, 10.2, 14.4, 5.6], { ...MONO, size: 15, fill: WHITE }),
    createText('VLAN 40', [58.2, 16.1, 12, 3], { ...MONO, size: 6.5, fill: CYAN }),
  ],
};
