import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createBarcode, createPathShape, createShape, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { PointTuple, Template, TemplateElement } from '../template';
import { createSampleData } from './sampleData';

const SANS = { font: 'roboto-condensed', lineHeight: 1 } as const;
const BOLD = { ...SANS, weight: 700 } as const;

function createDataField(title: string, content: string, [x, y]: PointTuple, width: number): TemplateElement[] {
  return [
    createText(title, [x, y, width, 3], { ...SANS, size: 8 }),
    createText(content, [x, y + 3.2, width, 6.6], { ...BOLD, size: 18 }),
  ];
}

export const ssccPallet: Template = {
  id: 'ssccPallet',
  media: { stockId: 'zebra-4x6' },
  dataSource: {
    ...createSampleData('pallets.csv', [
      ['Product', 'GTIN', 'Cases', 'Best before', 'Batch', 'Ship to'],
      ['Chopped tomatoes 12 × 400 g', '19526004100174', '96', '30.09.2029', 'T4471', 'Marlow Grocers, Depot 4, Derby'],
      ['Cannellini beans 12 × 400 g', '19526004100242', '96', '31.01.2030', 'B2208', 'Marlow Grocers, Depot 4, Derby'],
      ['Olive oil 6 × 750 ml', '19526004100310', '80', '31.05.2029', 'V0935', 'Eastgate Wholesale, Bay 12, Hull'],
    ]),
    serial: { ...DEFAULT_SERIAL, start: 4801, pad: 9, prefix: '39526004', checkDigit: true },
  },
  createElements: () => [
    createShape('header', [4, 4, 93.6, 17], { cornerRadius: 1.5, fill: BLACK }),
    createPathShape(
      'logo',
      [
        repeatAlongLine(drawRectangle([10.2, 6.8, 3.9, 3.8]), 2, [4.5, 0]),
        repeatAlongLine(drawRectangle([8, 11.2, 3.9, 3.8]), 3, [4.5, 0]),
        drawRectangle([7.4, 15.7, 14.1, 1.1]),
        repeatAlongLine(drawRectangle([7.4, 16.6, 2.3, 1.6]), 3, [5.9, 0]),
      ],
      { fill: WHITE },
    ),
    createPathShape(
      'lines',
      [
        ...[32, 47, 59.4].map((y) => drawRectangle([4, y, 93.6, 0.4])),
        drawRectangle([62, 47, 0.4, 25]),
        drawRectangle([4, 71.6, 93.6, 0.9]),
      ],
      { fill: BLACK },
    ),
    createText('CALDERA FOODS', [25, 6.4, 69, 7.6], { ...BOLD, size: 21, letterSpacing: 0.06, fill: WHITE }),
    createText('To {{Ship to}}', [25, 14.4, 69, 4.4], { ...BOLD, size: 11, fill: WHITE }),
    createText('{{Product}}', [4, 22.8, 93.6, 7.6], { ...BOLD, size: 20 }),
    createText('SSCC', [4, 33.6, 40, 3], { ...SANS, size: 8 }),
    createText('{{serial}}', [4, 36.4, 93.6, 10], { ...BOLD, size: 28 }),
    ...createDataField('CONTENT', '{{GTIN}}', [4, 48.8], 56),
    ...createDataField('COUNT', '{{Cases}}', [65, 48.8], 32),
    ...createDataField('BEST BEFORE (DD.MM.YYYY)', '{{Best before}}', [4, 61.2], 56),
    ...createDataField('BATCH/LOT', '{{Batch}}', [65, 61.2], 32),
    createBarcode('gs1-128', '(02){{GTIN}}(37){{Cases}}', [2.8, 74.4, 96, 37], { moduleWidth: 0.508 }),
    createBarcode('gs1-128', '(00){{serial}}', [2.8, 113, 96, 37], { moduleWidth: 0.508 }),
  ],
};
