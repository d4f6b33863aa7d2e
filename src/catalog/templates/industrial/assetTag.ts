import {
  createBackground,
  createBarcode,
  createPathShape,
  createQrCode,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { createLinearFill, WHITE } from '../fills';
import type { Template } from '../template';

const CHARCOAL = '#1b1f27';
const CONDENSED = { font: 'roboto-condensed', weight: 700, lineHeight: 1, fill: CHARCOAL } as const;
const HEX_NUT = 'M7.2 2.7L9.5 4V6.6L7.2 7.9L4.9 6.6V4ZM6.1 5.3A1.1 1.1 0 0 0 8.3 5.3A1.1 1.1 0 0 0 6.1 5.3Z';

export const assetTag: Template = {
  id: 'assetTag',
  media: { stockId: 'avery-l7160' },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#f6f8fa', '#d0d6de'])),
    createShape('header', getBleedBox(die, { bottom: 10.2 }), { fill: '#ff7a1a' }),
    createShape('panel', [40, 14.4, 19.4, 19.4], { cornerRadius: 1.4, fill: WHITE }),
    createPathShape('logo', [HEX_NUT], { fill: CHARCOAL, locked: false }),
    createText('Ironvale Works', [11, 2.8, 35, 5], { font: 'roboto-slab', size: 11.5, weight: 700, fill: CHARCOAL }),
    createText('ASSET', [47, 3.7, 12.4, 3.2], { ...CONDENSED, size: 7.5, letterSpacing: 0.16, align: 'right' }),
    createText('IV-004821', [4.6, 13.1, 35, 8.4], { ...CONDENSED, size: 22.4 }),
    createBarcode('code128', 'IV-004821', [2.1, 22.2, 37.6, 7.8], {
      moduleWidth: 0.28,
      showText: false,
      fill: CHARCOAL,
    }),
    createText('DO NOT REMOVE · example.com', [4.9, 31.4, 34.6, 3], { ...CONDENSED, size: 7 }),
    createQrCode('https://example.com/a/004821', [40.5, 14.9, 18.4], { fill: CHARCOAL }),
  ],
};
