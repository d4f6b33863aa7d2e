import { createBarcode, createPathShape, createShape, createSymbol, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import type { Template } from '../template';

const NAVY = '#12306b';
const LIGHT_BLUE = '#8cc8ff';
const CAPTION = { font: 'libre-franklin', size: 7.5, weight: 700, fill: NAVY } as const;
const VALUE = { font: 'ibm-plex-mono', size: 18, weight: 700, lineHeight: 1, fill: NAVY } as const;

export const ssccCarton: Template = {
  id: 'ssccCarton',
  media: { stockId: 'avery-5164' },
  createElements: (die) => [
    createShape('band', getBleedBox(die, { top: 15, bottom: 29 }), { fill: '#e2f0fd' }),
    createShape('header', getBleedBox(die, { bottom: 16 }), { fill: NAVY }),
    createPathShape(
      'lines',
      [
        drawRectangle([25, 29, 0.3, 13]),
        drawRectangle([67, 29, 0.3, 13]),
        drawRectangle(getBleedBox(die, { top: 41.8, bottom: 42.4 })),
      ],
      { fill: NAVY },
    ),
    createSymbol('logo', 'packageVariantClosed', [4.8, 2.8, 10.8], { fill: LIGHT_BLUE }),
    createText('NORTHQUAY', [17.6, 3.2, 54, 7], { ...CAPTION, size: 18, weight: 900, lineHeight: 1, fill: WHITE }),
    createText('DISTRIBUTION', [17.8, 10.2, 54, 3.2], { ...CAPTION, size: 7, letterSpacing: 0.4, fill: LIGHT_BLUE }),
    createText('3/12', [74, 4.6, 21.6, 7], { ...VALUE, align: 'right', fill: WHITE }),
    createText('SSCC', [6, 17.2, 40, 3.2], CAPTION),
    createText('395212345000018472', [6, 20.2, 89.6, 8.2], { ...VALUE, size: 22, letterSpacing: 0.03 }),
    createText('COUNT', [6, 30.6, 17, 3.2], CAPTION),
    createText('48', [6, 33.8, 17, 7], VALUE),
    createText('BEST BEFORE (DD.MM.YY)', [29, 30.6, 37, 3.2], CAPTION),
    createText('31.03.28', [29, 33.8, 36, 7], VALUE),
    createText('BATCH/LOT', [71, 30.6, 24.6, 3.2], CAPTION),
    createText('L2741', [71, 33.8, 24.6, 7], VALUE),
    createBarcode('gs1-128', '(00)395212345000018472', [4.8, 45, 92, 37.4], { moduleWidth: 0.508 }),
  ],
};
