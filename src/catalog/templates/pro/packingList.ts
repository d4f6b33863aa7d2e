import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createBarcode, createLine, createPathShape, createShape, createTable, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';
import { createSampleData } from './sampleData';

const SANS = { font: 'libre-franklin', lineHeight: 1 } as const;
const CAPTION = { ...SANS, size: 8, weight: 700, letterSpacing: 0.16 } as const;
const CONTENTS = [
  ['SKU', 'ITEM', 'QTY', 'OK'],
  ['MG-12', 'Mug, 350 ml', '{{Mugs}}', ''],
  ['BW-16', 'Bowl, 16 cm', '{{Bowls}}', ''],
  ['PL-27', 'Dinner plate, 27 cm', '{{Plates}}', ''],
  ['JG-10', 'Jug, 1 litre', '{{Jugs}}', ''],
  ['VS-22', 'Bud vase', '{{Vases}}', ''],
];
const OPEN_CARTON =
  'M0-8L11-3L0 2L-11-3ZM-11-3L-15 2L-4 7L0 2L4 7L15 2L11-3L15-7L4-12L0-8L-4-12L-15-7ZM-11 3.9V10L0 15L11 10V3.9M0 2V15';

export const packingList: Template = {
  id: 'packingList',
  media: { stockId: 'zebra-4x6', isRotated: true },
  dataSource: {
    ...createSampleData('cartons.csv', [
      ['Order', 'Customer', 'Cartons', 'Mugs', 'Bowls', 'Plates', 'Jugs', 'Vases', 'Weight'],
      ['PO-58213', 'Tollgate Stores, Ludlow', '3', '12', '8', '8', '2', '4', '16.4'],
      ['PO-58213', 'Tollgate Stores, Ludlow', '3', '24', '4', '0', '2', '6', '13.1'],
      ['PO-58213', 'Tollgate Stores, Ludlow', '3', '0', '12', '16', '1', '0', '17.8'],
    ]),
    serial: { ...DEFAULT_SERIAL, pad: 1 },
  },
  createElements: () => [
    createShape('panel', [4, 4, 42, 93.6], { cornerRadius: 2, fill: BLACK }),
    createPathShape('illustration', [positionPath(OPEN_CARTON, [25, 22])], { stroke: { color: WHITE, width: 0.9 } }),
    createText('CARTON', [7, 43, 36, 4], { ...CAPTION, size: 10, align: 'center', fill: WHITE }),
    createText('{{serial}}/{{Cartons}}', [7, 48, 36, 19], {
      ...SANS,
      size: 50,
      weight: 900,
      align: 'center',
      fill: WHITE,
    }),
    createLine('divider', [10, 73], [40, 73], { stroke: { color: WHITE, width: 0.5 } }),
    createText('GROSS WEIGHT', [7, 78.4, 36, 3.4], { ...CAPTION, align: 'center', fill: WHITE }),
    createText('{{Weight}} kg', [7, 83, 36, 8.4], { ...SANS, size: 21, weight: 900, align: 'center', fill: WHITE }),
    createText('Packing list', [51, 4.4, 64, 11], { ...SANS, size: 29, weight: 900, letterSpacing: -0.02 }),
    createText('KILN & COVE\nCERAMICS', [116, 5.6, 32, 8], { ...CAPTION, lineHeight: 1.3, align: 'right' }),
    createText('For {{Customer}}', [51, 16.6, 97, 5.4], { ...SANS, size: 13 }),
    createTable(CONTENTS, [51, 25, 48], {
      columns: [
        { width: 21, align: 'left' },
        { width: 48, align: 'left' },
        { width: 14, align: 'right' },
        { width: 14, align: 'center' },
      ],
      font: 'libre-franklin',
      size: 11,
      rowHeightMode: 'fixed',
      cellPadding: 1.5,
      headerRow: true,
      headerColor: BLACK,
      gridLines: 'rows',
      stroke: { color: BLACK, width: 0.25 },
    }),
    createPathShape('checkboxes', [repeatAlongLine(drawRectangle([138.9, 34.9, 4.2, 4.2], 0.6), 5, [0, 8])], {
      stroke: { color: BLACK, width: 0.4 },
    }),
    createLine('divider', [51, 73], [148, 73], { stroke: { color: BLACK, width: 0.8 } }),
    createText('ORDER', [51, 78.4, 32, 3.4], CAPTION),
    createText('{{Order}}', [51, 83, 34, 8.4], { ...SANS, size: 18, weight: 900 }),
    createBarcode('code128', '{{Order}}-{{serial}}', [86, 77.4, 64, 20], { moduleWidth: 0.375 }),
  ],
};
