import {
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createShape,
  createText,
  type DecorationPart,
} from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { createSampleData } from './sampleData';

const RED = '#c01f25';
const NIGHT = '#0f3542';
const CREAM = '#fff6e0';
const CENTER = [30, 30] as const;
const HANZI = { font: 'noto-sans-tc', weight: 700, lineHeight: 1, align: 'center', fill: CREAM } as const;

const KEY_FRET = 'M-2.37-24.1L-1.5-24.15V-27.3H1.7V-25.2H.4V-26.25H-.55V-24.18L2.37-24.1';
const CLOUD = 'M-5 0A1.7 1.7 0 0 1-4.4-3.3A2.6 2.6 0 0 1 .5-3.8A1.9 1.9 0 0 1 3.3-1.7Q5.2-.7 8-1Q5 .4 2 0Z';
const CLOUD_CURL = 'M.3-3.2A1.7 1.7 0 0 1-2.6-1.5A1.1 1.1 0 0 1-1.4-3.2';

function drawCloudPair(pathData: string): string[] {
  return createMirroredPair(positionPath(pathData, [39.4, 37.6], { scale: 1.1 }), CENTER[0]);
}

function createRabbitParts(): DecorationPart[] {
  const ears = [drawLeaf([32.2, 26], 8, 2.4, -42), drawLeaf([32.8, 25.8], 7.8, 2.2, -14)];
  const body = [drawEllipse([28.4, 31.8], 5, 4), drawEllipse([32, 31], 2.3, 3.6), drawEllipse([31.4, 35], 3.6, 0.9)];
  return [
    [WHITE, ...ears, ...body, drawEllipse([33.4, 27], 2.9, 2.25), drawCircle([23.2, 31.4], 1.4)],
    ['#f2a19b', drawLeaf([31.4, 25.1], 5.4, 0.95, -42), drawLeaf([32.5, 24.6], 5.2, 0.85, -14)],
    [RED, drawCircle([34.2, 26.6], 0.4)],
    ['#ecc987', outlineStroke('M27.4 30.6A2.5 2.5 0 0 1 30 34.6', 0.22)],
  ];
}

export const mooncakeSeal: Template = {
  id: 'mooncakeSeal',
  media: { stockId: 'herma-4477' },
  cjkFont: 'noto-sans-tc',
  spotLayers: ['foil', 'dieline'],
  dataSource: createSampleData('mooncakes.csv', [
    ['Filling', 'English'],
    ['蛋黃蓮蓉', 'LOTUS & YOLK'],
    ['陳皮豆沙', 'RED BEAN'],
    ['金腿五仁', 'FIVE KERNEL'],
    ['流心奶黃', 'EGG CUSTARD'],
  ]),
  createElements: (die) => [
    createBackground(die, RED),
    createCircle('sky', CENTER, 22.8, { fill: NIGHT }),
    createCircle('moon', [30, 24], 12.4, { fill: createLinearFill(['#f8d77e', '#e5972f']) }),
    createDecoration('animal', createRabbitParts()),
    createDecoration('clouds', [
      ['#4fa79b', ...drawCloudPair(CLOUD), drawRectangle([22, 35.6, 16, 2])],
      [CREAM, ...drawCloudPair(outlineStroke(CLOUD_CURL, 0.22))],
    ]),
    createShape('banner', [17.5, 39.2, 25, 6.4], { cornerRadius: 3.2, fill: RED }),
    ...addFoilCopies(
      createPathShape(
        'border',
        [repeatAroundCircle(KEY_FRET, 32, CENTER), drawCircle(CENTER, 22.8), drawRectangle([17.5, 39.2, 25, 6.4], 3.2)],
        { stroke: { color: FOIL_GOLD, width: 0.4 } },
      ),
    ),
    createText('花好', [44, 21.5, 5, 11], { ...HANZI, size: 12, letterSpacing: 0.15, vertical: true }),
    createText('月圓', [11, 21.5, 5, 11], { ...HANZI, size: 12, letterSpacing: 0.15, vertical: true }),
    createText('{{Filling}}', [19.5, 40.1, 21, 4.6], { ...HANZI, size: 11, letterSpacing: 0.18 }),
    createText('{{English}}', [20.5, 46.8, 19, 2.4], { ...HANZI, font: 'lora', size: 5.2, letterSpacing: 0.14 }),
  ],
};
