import { createBarcode, createPathShape, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const HEADING = { font: 'libre-franklin', weight: 900, lineHeight: 1 } as const;
const CAPTION = { font: 'libre-franklin', size: 7, weight: 700, letterSpacing: 0.08 } as const;
const U_TURN_ARROW = 'M4 11.5L14 3V6H80A16 16 0 0 1 80 38H72V31H80A7 7 0 0 0 80 17H14V20Z';

export const parcelReturn: Template = {
  id: 'parcelReturn',
  media: { stockId: 'brother-dk-11202', isRotated: true },
  createElements: () => [
    createPathShape('arrow', [U_TURN_ARROW, 'M68.4 31h2.4v7h-2.4ZM65.6 31h1.4v7h-1.4ZM63.2 31h.7v7h-.7Z'], {
      fill: BLACK,
    }),
    createPathShape('checkboxes', [repeatAlongLine(drawRectangle([74, 45.9, 2.8, 2.8], 0.4), 3, [0, 4.4])], {
      stroke: { color: BLACK, width: 0.35 },
    }),
    createText('RETURN', [15, 7.2, 41, 8.6], { ...HEADING, size: 24, letterSpacing: 0.04, fill: WHITE }),
    createText('Send back within\n30 days of delivery', [57, 8.2, 27, 6.6], {
      ...CAPTION,
      size: 7.5,
      letterSpacing: 0,
      fill: WHITE,
    }),
    createText('Fieldnote Outfitters', [15, 20.4, 46, 5], { ...HEADING, size: 12 }),
    createText('Returns, Unit 6\n90 Weaver Road\nLeicester LE4 9ZZ', [15, 25.8, 46, 12.8], {
      font: 'libre-franklin',
      size: 10,
    }),
    createText('ORDER', [63.2, 20, 20, 3], CAPTION),
    createText('#20418', [63.2, 23.2, 21, 5], { ...HEADING, size: 13 }),
    createText('REASON', [73.8, 41.6, 22, 3], CAPTION),
    createText('Wrong size\nDamaged\nNot needed', [78.4, 45.05, 18, 13.3], {
      font: 'libre-franklin',
      size: 8.5,
      lineHeight: 1.467,
    }),
    createBarcode('code128', 'RMA-204187', [10, 42.2, 62, 16], { moduleWidth: 0.42 }),
  ],
};
