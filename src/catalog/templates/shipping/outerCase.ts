import {
  createBackground,
  createBarcode,
  createDecoration,
  createLine,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { WHITE } from '../fills';
import { drawCircle, drawLeaf, drawRectangle } from '../pathShapes';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const GREEN = '#24421f';
const RED = '#b5301c';
const CREAM = '#fbf1d8';
const SLAB = { font: 'roboto-slab', weight: 700, lineHeight: 1, fill: GREEN } as const;
const CAPTION = { font: 'roboto-condensed', size: 8.5, weight: 700, letterSpacing: 0.1, fill: RED } as const;
const BOTTLE = 'M-1 1H1V3.6C1 5.6 2.9 5.8 2.9 8.2V16Q2.9 17 1.9 17H-1.9Q-2.9 17-2.9 16V8.2C-2.9 5.8-1 5.6-1 3.6Z';

function repeatPerBottle(pathData: string): string {
  return repeatAlongLine(repeatAlongLine(positionPath(pathData, [8.7, 6]), 4, [8.2, 0]), 3, [0, 19.6]);
}

export const outerCase: Template = {
  id: 'outerCase',
  media: { shape: 'rect', w: 148, h: 94 },
  createElements: (die) => [
    createBackground(die, CREAM),
    createShape('panel', getBleedBox(die, { right: 42 }), { fill: GREEN }),
    createDecoration('illustration', [
      ['#edb53e', repeatPerBottle(BOTTLE)],
      [CREAM, repeatPerBottle(drawRectangle([-2.9, 9, 5.8, 5.6]) + drawRectangle([-1.2, 0, 2.4, 1.5], 0.3))],
      [RED, repeatPerBottle(drawCircle([-0.4, 12.3], 1.2) + drawCircle([0.4, 12.3], 1.2))],
      [GREEN, repeatPerBottle(drawLeaf([0, 11.2], 1.6, 0.7, 30))],
    ]),
    createShape('footer', getBleedBox(die, { left: 42, top: 46.4 }), { fill: WHITE }),
    createLine('divider', [48, 29.4], [142, 29.4], { stroke: { color: GREEN, width: 0.5 } }),
    createText('12', [5, 65.4, 32, 16], { ...SLAB, size: 45, align: 'center', fill: CREAM }),
    createText('× 750 ml', [5, 82, 32, 6.4], { ...SLAB, size: 17, align: 'center', fill: '#edb53e' }),
    createText('PIPPIN ROW ORCHARDS', [48, 5.6, 62, 5], { ...CAPTION, size: 11.5, letterSpacing: 0.2 }),
    createText('GLASS · KEEP UPRIGHT', [108, 6.3, 34, 3.8], {
      ...CAPTION,
      letterSpacing: 0.04,
      align: 'right',
      fill: GREEN,
    }),
    createText('Cloudy Apple Juice', [47.6, 13.2, 94.4, 12], { ...SLAB, size: 29 }),
    createText('BEST BEFORE', [48, 32.2, 32, 3.8], CAPTION),
    createText('30.09.28', [48, 36.4, 32, 6.4], { ...SLAB, size: 17 }),
    createText('BATCH/LOT', [84, 32.2, 28, 3.8], CAPTION),
    createText('A2739', [84, 36.4, 28, 6.4], { ...SLAB, size: 17 }),
    createText('GROSS WEIGHT', [116, 32.2, 26, 3.8], CAPTION),
    createText('15.2 kg', [116, 36.4, 26, 6.4], { ...SLAB, size: 17 }),
    createBarcode('itf14', '19527304001260', [47.5, 50.6, 95, 39.4], { moduleWidth: 0.668 }),
  ],
};
