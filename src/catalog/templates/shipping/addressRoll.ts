import { createDecoration, createLine, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle, drawSparkles } from '../pathShapes';
import { createMirroredPair, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const TOWER = 'M13.6 11H16.4L17.4 20H12.6ZM13 10H17V10.6H13ZM14 7.8H16V9.6H14ZM15 5.6L16.8 7.4H13.2Z';
const TOWER_STRIPES =
  'M13 13.4L17 12V13.4L13 14.8ZM12.6 16.6L17.4 14.9V16.3L12.6 18ZM14.4 20.1V18.8A.6.6 0 0 1 15.6 18.8V20.1Z';

export const addressRoll: Template = {
  id: 'addressRoll',
  media: { stockId: 'dymo-99010', isRotated: true },
  createElements: () => [
    createDecoration('stamp', [
      [BLACK, drawRectangle([6, 3, 18, 22])],
      [
        WHITE,
        repeatAlongLine(repeatAlongLine(drawCircle([6, 3], 0.58), 10, [2, 0]), 2, [0, 22]),
        repeatAlongLine(repeatAlongLine(drawCircle([6, 5], 0.58), 10, [0, 2]), 2, [18, 0]),
        TOWER,
        ...createMirroredPair('M13.3 8.5L7.8 6.8V10.6L13.3 8.9Z', 15),
        repeatAlongLine(outlineStroke(`M7.8 20.7${'q1.2 1.1 2.4 0'.repeat(6)}`, 0.35), 2, [0, 1.6]),
        drawSparkles([9.8, 14.4, 1.1], [20.4, 16.4, 0.9], [19.8, 13, 0.6]),
      ],
      [BLACK, TOWER_STRIPES],
    ]),
    createLine('divider', [28, 20.8], [83, 20.8], { stroke: { color: BLACK, width: 0.25 } }),
    createText('Eleanor Whitcombe', [28, 3, 55, 6], { font: 'lora', size: 15, weight: 700, lineHeight: 1 }),
    createText('27 Harbour View, St Ives\nCornwall TR26 9ZZ', [28, 9.6, 55, 9.8], { font: 'lora', size: 11 }),
    createText('FROM', [28, 22.2, 7, 3], { font: 'roboto-condensed', size: 7, weight: 700 }),
    createText('Beacon Books, 3 Quay Street, Whitby YO21 9ZZ', [35.4, 22.2, 48.6, 3], {
      font: 'roboto-condensed',
      size: 7,
    }),
  ],
};
