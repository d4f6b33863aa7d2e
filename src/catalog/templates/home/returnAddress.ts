import { createCircle, createDecoration, createLine, createText, type DecorationPart } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawLeaf, getPolarPoint } from '../pathShapes';
import { positionPath, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const TEAL = '#17494d';
const GOLD = '#dfa526';

/** A ginkgo blade with its base on the origin. */
const BLADE =
  'M0 1C-.4-2-3.6-2.6-6.6-4Q-6.8-5.8-5.2-6.8Q-4.6-8.4-3-8.5Q-1.4-9.6-.5-8.6L0-6.4L.6-8.7Q2-9.5 3.2-8.4Q5-8 5.4-6.6Q6.9-5.6 6.5-3.9C3.6-2.6.4-2 0 1Z';

function createLeafParts(color: string, base: PointTuple, scale: number, rotation: number): DecorationPart[] {
  const veins = repeatAroundCircle(drawLeaf([0, -1.2], 5.4, 0.16, 0), 8, [0, -0.8], { startAngle: -49, stepAngle: 14 });
  const stem = `M${base}Q${getPolarPoint(base, 4, rotation + 180)} 11 23`;
  return [
    [color, positionPath(BLADE, base, { scale, rotation }), outlineStroke(stem, 0.32)],
    [WHITE, positionPath(veins, base, { scale, rotation })],
  ];
}

export const returnAddress: Template = {
  id: 'returnAddress',
  media: { stockId: 'avery-5160' },
  createElements: () => [
    createCircle('circle', [12.8, 12.9], 9.4, { fill: '#fbeedb' }),
    createDecoration('leaves', [
      ...createLeafParts(GOLD, [12.2, 11.4], 1, 6),
      ...createLeafParts(TEAL, [14.6, 16.6], 0.8, 62),
      ...createLeafParts('#d2694a', [8.6, 16.6], 0.66, -52),
    ]),
    createLine('divider', [25.6, 12.6], [62.6, 12.6], { stroke: { color: GOLD, width: 0.2 } }),
    createText('The Lindqvists', [25.6, 4.4, 38, 7.2], {
      font: 'playfair-display',
      size: 16.5,
      italic: true,
      lineHeight: 1,
      fill: TEAL,
    }),
    createText('48 MAIDENHAIR LANE\nPORTLAND, OR 97214', [25.6, 14, 38, 7.4], {
      font: 'libre-franklin',
      size: 7,
      letterSpacing: 0.18,
      lineHeight: 1.45,
      fill: TEAL,
    }),
  ],
};
