import { createBarcode, createDecoration, createLine, createShape, createText } from '../elements';
import { BLACK, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle, drawStar } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const CONDENSED = { font: 'roboto-condensed', weight: 700, lineHeight: 1 } as const;
const HEAD_CENTER = [50.4, 7.2] as const;

export const partsBin: Template = {
  id: 'partsBin',
  media: { stockId: 'zebra-2.25x1.25' },
  createElements: () => [
    createDecoration('illustration', [
      [
        BLACK,
        drawStar(HEAD_CENTER, 4.3, { pointCount: 3, innerRatio: 1 }),
        drawRectangle([46.7, 12.8, 7.4, 3], 0.6),
        drawRectangle([48.2, 14, 4.4, 14.75], 0.8),
      ],
      [
        WHITE,
        outlineStroke(drawCircle(HEAD_CENTER, 2.8), 0.35),
        repeatAlongLine(drawRectangle([48.4, 12.7, 0.35, 3.2]), 2, [3.65, 0]),
        repeatAlongLine(outlineStroke('M47.9 19.8L52.9 18.8', 0.4), 7, [0, 1.3]),
      ],
    ]),
    createLine('divider', [44, 3], [44, 28.75], { stroke: { color: BLACK, width: 0.3 } }),
    createShape('badge', [31.4, 3, 10.4, 8], { cornerRadius: 1, fill: BLACK }),
    createText('M8 × 30', [2.8, 2.8, 27.6, 8.4], { font: 'oswald', size: 23, weight: 700, lineHeight: 1 }),
    createText('C14', [32, 4.4, 9.2, 5.2], { ...CONDENSED, size: 14, align: 'center', fill: WHITE }),
    createText('Hex bolt · A2 stainless steel', [3, 12.4, 38.8, 3.6], { ...CONDENSED, size: 9.5 }),
    createBarcode('code128', 'HB-0830', [2.4, 17.4, 40, 7.6], { moduleWidth: 0.33, showText: false }),
    createText('HB-0830', [3, 26, 15, 3], { ...CONDENSED, size: 8 }),
    createText('Reorder at 50', [19, 26, 22.8, 3], { ...CONDENSED, size: 8, weight: 400, align: 'right' }),
  ],
};
