import { createBarcode, createPathShape, createShape, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import type { Template } from '../template';

const BOLD = { font: 'roboto-condensed', weight: 700, lineHeight: 1 } as const;
const REVERSED = { ...BOLD, align: 'center', fill: WHITE } as const;

export const parcel: Template = {
  id: 'parcel',
  media: { stockId: 'zebra-4x6' },
  createElements: () => [
    createShape('frame', [3.8, 3.8, 94, 144.8], { stroke: { color: BLACK, width: 0.75 } }),
    createPathShape(
      'grid',
      [
        drawRectangle([3.8, 3.8, 28, 28]),
        drawRectangle([3.8, 31.4, 94, 0.75]),
        drawRectangle([3.8, 84.5, 94, 0.75]),
        drawRectangle([76.8, 85, 21, 21.5]),
        drawRectangle([3.8, 106, 94, 2]),
      ],
      { fill: BLACK },
    ),
    createShape('badge', [8, 50, 18, 6.4], { fill: BLACK }),
    createText('P', [5, 5, 25.6, 25.6], { ...REVERSED, font: 'roboto', size: 70 }),
    createText('PRIORITY', [36, 6.6, 58, 14], { ...BOLD, size: 38 }),
    createText('PARCELWING 2-DAY · 3 LB', [36, 22, 58, 6], { ...BOLD, size: 13.5 }),
    createText('FROM Ember Atelier', [8, 35.4, 86, 4.8], { size: 10.5, weight: 700 }),
    createText('18 Foundry Row, Portland OR 97209', [8, 40.2, 86, 4.8], { size: 10.5 }),
    createText('SHIP TO', [8.5, 50.7, 17, 5], { ...REVERSED, size: 11 }),
    createText('MAYA OKAFOR', [8, 58.4, 60, 8.6], { ...BOLD, size: 23 }),
    createText('482 ALDER COURT, APT 5\nAUSTIN TX 78704', [8, 67.6, 60, 14.6], {
      font: 'roboto-condensed',
      size: 15,
      lineHeight: 1.3,
      verticalAlign: 'top',
    }),
    createBarcode('datamatrix', 'PW4821907735US|78704|B2|2DAY|3LB', [70, 56.6, 25, 25], {
      moduleWidth: 1,
      showText: false,
    }),
    createText('TX 787 9-04', [8, 88.6, 66, 14], { ...BOLD, size: 36 }),
    createText('B2', [78, 88.6, 19, 14], { ...REVERSED, size: 34 }),
    createBarcode('code128', 'PW4821907735US', [5.8, 112.6, 90, 33], { moduleWidth: 0.5 }),
  ],
};
