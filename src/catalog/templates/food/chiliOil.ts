import {
  createBackground,
  createDecoration,
  createLine,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle, drawStar } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const RED = '#c4201a';
const YELLOW = '#ffd66b';
const CREAM = '#fff6e3';
const BLUE = '#1d3f8a';
const BOWL_X = 20;
const HANZI = { font: 'noto-sans-sc', weight: 700, lineHeight: 1, align: 'center', fill: CREAM } as const;

const CHILI = 'M-1.5 0C-2.2 4-1 9 3 11.6C1 8 2 4 1.5 0Q0-1.2-1.5 0Z';
const CHILI_STEM = 'M-1.7.5Q-1.6-1-.4-1.2Q-.4-2.6.8-3.2L1.2-2.6Q.4-2.2.4-1.2Q1.6-1 1.7.5L.7 0L0 .7L-.7 0Z';
const NOODLE = 'M17.4 6.8C16.2 13 18.6 19 17.4 29.4';
const SAUCE = 'M13.6 28.2C14 25.6 16.4 26.2 17.4 25C19 23.4 21.4 23.6 22.6 25.2C24 26 26 25.8 26.4 28.2Z';
const BOWL = 'M7 28H33C33 34 29.6 37.6 25 39V41H15V39C10.4 37.6 7 34 7 28Z';

function drawNoodleCoil(centerX: number): string {
  return [5.6, 4.3, 3, 1.7]
    .map((radius) => outlineStroke(`M${centerX - radius} 28.2a1 1 0 0 1 ${2 * radius} 0`, 0.9))
    .join('');
}

function drawChiliPair(pathData: string): string[] {
  return [
    positionPath(pathData, [9.6, 14], { scale: 0.7, rotation: 28 }),
    positionPath(pathData, [29, 14.6], { scale: 0.7, rotation: -20 }),
  ];
}

export const chiliOil: Template = {
  id: 'chiliOil',
  media: { shape: 'rect', w: 100, h: 46 },
  cjkFont: 'noto-sans-sc',
  createElements: (die) => [
    createBackground(die, RED),
    createShape('panel', getBleedBox(die, { right: 40 }), { fill: '#f6b53a' }),
    createPathShape('border', [repeatAlongLine('M40.1-2L38.4 0L40.1 2Z', 13, [0, 3.84])], { fill: RED }),
    createPathShape('rays', [drawStar([BOWL_X, 23], 16.6, { pointCount: 24, innerRatio: 0.88 })], { fill: '#ee9220' }),
    createDecoration('illustration', [
      ['#3d1410', 'M9 8.6L36 3.6L36.2 4.8L9.1 9.2Z'],
      [CREAM, drawNoodleCoil(14), drawNoodleCoil(26)],
      ['#ee9220', 'M16.6 20H23.4V28H16.6Z'],
      [CREAM, repeatAlongLine(outlineStroke(NOODLE, 0.9) + drawCircle([17.4, 6.8], 0.45), 5, [1.3, -0.24])],
      ['#3d1410', 'M9 10L36.4 7.4L36.5 8.6L9 10.6Z'],
      [RED, SAUCE, ...drawChiliPair(CHILI)],
      ['#2c6b35', ...drawChiliPair(CHILI_STEM)],
      [
        WHITE,
        BOWL,
        drawLeaf([17, 27], 1.1, 0.5, 60),
        drawLeaf([19.6, 25.2], 1.1, 0.5, 110),
        drawLeaf([22, 27.2], 1.1, 0.5, 40),
      ],
      [
        BLUE,
        drawRectangle([6.6, 27.8, 26.8, 1.2], 0.6),
        drawRectangle([14.6, 39.4, 10.8, 1.8], 0.4),
        repeatAlongLine('M8 29.6h2.4a1 1 0 0 1-2.4 0Z', 10, [2.4, 0]),
      ],
      [
        BLUE,
        repeatAroundCircle(drawEllipse([0, -2], 0.7, 1.1), 8, [BOWL_X, 34.8]),
        drawCircle([BOWL_X, 34.8], 0.6),
        ...createMirroredPair(outlineStroke('M16.4 37C10 35.4 10.4 32 12.6 32.2S13.8 35 12.4 34', 0.4), BOWL_X),
      ],
    ]),
    createShape('frame', [43.4, 3.4, 53.2, 39.2], { stroke: { color: YELLOW, width: 0.3 } }),
    createShape('stamp', [86.6, 6.6, 7, 23.6], { cornerRadius: 1, fill: YELLOW }),
    createText('秦巷人家', [87.4, 7.9, 5.4, 21], {
      ...HANZI,
      size: 12,
      letterSpacing: 0.16,
      vertical: true,
      fill: '#8f130f',
    }),
    createText('陕西风味 · 手工现泼', [46, 6.4, 38.4, 4], { ...HANZI, size: 9, letterSpacing: 0.2, fill: YELLOW }),
    createText('油辣子', [45.4, 12.2, 39.6, 13.4], { ...HANZI, size: 36 }),
    createText('SHAANXI CHILLI OIL', [46, 26.8, 38.4, 3.8], {
      ...HANZI,
      font: 'oswald',
      size: 9.5,
      letterSpacing: 0.16,
      fill: YELLOW,
    }),
    createLine('divider', [43.4, 33.4], [96.6, 33.4], { stroke: { color: YELLOW, width: 0.3 } }),
    createText('拌面 · 蘸饺子 · 凉菜', [46.4, 36.2, 26, 3.6], { ...HANZI, size: 7, align: 'left' }),
    createText('净含量 210克', [73, 36.2, 20.6, 3.6], { ...HANZI, size: 8, align: 'right' }),
  ],
};
