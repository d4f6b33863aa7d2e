import { createDecoration, createShape, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawRectangle, drawStar } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template, TemplateElement } from '../template';
import { createSampleData } from './sampleData';

const INDIGO = '#231c5c';
const PEACH = '#ffc9a0';
const CENTER = [33, 50] as const;
const CAPITALS = { font: 'libre-franklin', weight: 700, letterSpacing: 0.2, lineHeight: 1, align: 'center' } as const;
const DISPLAY = { font: 'playfair-display', lineHeight: 1, align: 'center' } as const;
const CARTOUCHE =
  'M0-18C5-12 19-14 22-8C26-7 26-2 29 0C26 2 26 7 22 8C19 14 5 12 0 18C-5 12-19 14-22 8C-26 7-26 2-29 0C-26-2-26-7-22-8C-19-14-5-12 0-18Z';
const BERRIES: PointTuple[] = [
  [47.4, 28.6],
  [49.2, 32.2],
  [45.2, 32],
  [45.4, 66],
  [48.8, 68.2],
];

function drawSprig(base: PointTuple, rotation: number, pairCount: number, leafWidth: number): string {
  const spacing = 1.1 + leafWidth * 1.3;
  const length = pairCount * spacing;
  const pair = drawLeaf([0, -spacing], 5.4, leafWidth, -44) + drawLeaf([0, -spacing], 5.4, leafWidth, 44);
  const stem = drawRectangle([-0.17, -length - 1, 0.34, length + 1]) + drawLeaf([0, -length], 5.4, leafWidth, 0);
  return positionPath(stem + repeatAlongLine(pair, pairCount, [0, -spacing]), base, { rotation });
}

function createBotanicals(): TemplateElement {
  const mirrorPaths = (...paths: string[]): string[] => createMirroredPair(paths.join(''), CENTER[0]);
  return createDecoration('leaves', [
    ['#1c6b5a', ...mirrorPaths(drawSprig([40, 36], 30, 9, 0.8), drawSprig([38.6, 62], 150, 7, 0.8))],
    [
      '#5aa285',
      drawSprig([33, 23], 0, 3, 2.1),
      drawSprig([33, 64.6], 180, 3, 2),
      ...mirrorPaths(drawSprig([53.6, 43], 16, 2, 1.9), drawSprig([53.6, 57], 164, 2, 1.9)),
    ],
    ['#ee7433', drawCircle([33, 27.5], 8.2)],
    ['#fff1dc', drawCircle([33, 27.5], 7.4)],
    ['#f99f45', repeatAroundCircle('M0-.9L-1.7-6.2Q0-7.3 1.7-6.2Z', 10, [33, 27.5])],
    ['#4a44b0', ...mirrorPaths(...BERRIES.map((center) => drawCircle(center, 2)))],
    ['#c3c4f7', ...mirrorPaths(...BERRIES.map(([x, y]) => drawStar([x + 0.5, y - 0.5], 0.8)))],
  ]);
}

export const clearFilmGin: Template = {
  id: 'clearFilmGin',
  media: { shape: 'pill', w: 66, h: 108 },
  spotLayers: ['white', 'dieline'],
  dataSource: createSampleData('batches.csv', [
    ['Gin', 'Botanicals', 'Batch', 'ABV'],
    ['DRY GIN', 'Juniper & bitter orange', '14', '43'],
    ['OLD TOM', 'Liquorice & sweet orange', '15', '41'],
    ['NAVY GIN', 'Juniper & pink pepper', '16', '57'],
  ]),
  createElements: () => [
    createShape('panel', [3.4, 3.4, 59.2, 101.2], { cornerRadius: 29.6, fill: WHITE, layer: 'white' }),
    createShape('frame', [2.2, 2.2, 61.6, 103.6], { cornerRadius: 30.8, stroke: { color: INDIGO, width: 0.35 } }),
    createBotanicals(),
    createDecoration('emblem', [
      [INDIGO, positionPath(CARTOUCHE, CENTER, { scale: 0.98 })],
      [PEACH, outlineStroke(positionPath(CARTOUCHE, CENTER, { scale: 0.91 }), 0.2)],
    ]),
    createText('ESTD 2019', [22, 40.6, 22, 2.6], { ...CAPITALS, size: 5.5, fill: PEACH }),
    createText('Larkmoor', [11, 44, 44, 10], { ...DISPLAY, size: 25, weight: 700, fill: WHITE }),
    createText('{{Gin}}', [18, 55.2, 30, 4], { ...CAPITALS, size: 9.5, letterSpacing: 0.3, fill: PEACH }),
    createText('{{Botanicals}}', [11, 83.4, 44, 4.6], { ...DISPLAY, size: 11, italic: true, fill: INDIGO }),
    createText('BATCH {{Batch}}\n70 CL · {{ABV}}% VOL', [18, 90.4, 30, 7], {
      ...CAPITALS,
      size: 6,
      lineHeight: 1.6,
      fill: INDIGO,
    }),
  ],
};
