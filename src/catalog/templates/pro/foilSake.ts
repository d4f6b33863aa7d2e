import { createBackground, createCircle, createPathShape, createShape, createText } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import { positionPath } from '../pathTransforms';
import type { PointTuple, Template } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { createSampleData } from './sampleData';

const INK = '#17203a';
const PAPER = '#f7f1e3';
const VERMILION = '#d8392b';
const VERTICAL = {
  font: 'noto-sans-jp',
  vertical: true,
  lineHeight: 1,
  align: 'center',
  verticalAlign: 'top',
  fill: INK,
} as const;

const MOUNTAIN = 'M-2 77Q9 71 15.2 62.2L26 54L38 62.6C47 73.6 60 83.5 78 88V106H-2Z';
const SNOW =
  'M22 50.5L24.6 51.2L27 50.2L30.6 50.8Q33.4 57 38 62.6L33.4 60.2L33 65L29 60.4L26.4 66.4L23.8 60.4L19.8 64.6L19.8 59.8L15.2 62.2Q19.2 56.4 22 50.5Z';
const CRANE =
  'M-6-.9L-4.4-1.1Q-2.6-.5-1-.6Q-1.4-3.4 2.6-5.6Q1.6-3 1.8-.4L3 .1L6.6.5L2.8.6Q2.6 2.6 4 4Q.2 3.2-.8.5Q-3 .2-4.5-.6Z';

/** Two bars of stylised mist, joined by a waist. */
function drawMist([x, y]: PointTuple, length: number): string[] {
  const waist = `M${x + length * 0.55} ${y + 2.3}h5v.1a.8.8 0 0 0 0 1.6v.1h-5v-.1a.8.8 0 0 0 0-1.6Z`;
  return [drawRectangle([x, y, length, 2.4], 1.2), waist, drawRectangle([x + length * 0.35, y + 4, length, 2.4], 1.2)];
}

export const foilSake: Template = {
  id: 'foilSake',
  media: { shape: 'rect', w: 76, h: 104 },
  cjkFont: 'noto-sans-jp',
  spotLayers: ['foil', 'dieline'],
  dataSource: createSampleData('sake.csv', [
    ['Grade', 'Romanised', 'Rice', 'Polish'],
    ['純米大吟醸', 'JUNMAI DAIGINJO', '山田錦', '40'],
    ['純米吟醸', 'JUNMAI GINJO', '雄町', '55'],
    ['特別純米', 'TOKUBETSU JUNMAI', '五百万石', '60'],
  ]),
  createElements: (die) => [
    createBackground(die, PAPER),
    createCircle('sun', [23, 42], 18, { fill: createLinearFill([VERMILION, '#ee7a45']) }),
    createPathShape('mountains', [MOUNTAIN], { fill: createLinearFill(['#35589c', '#1d2f5e', INK]) }),
    createPathShape('snow', [SNOW], { fill: WHITE, stroke: { color: '#2f4e8c', width: 0.3 } }),
    createPathShape(
      'animal',
      [positionPath(CRANE, [15, 13], { rotation: 14 }), positionPath(CRANE, [28, 17], { rotation: 14, scale: 0.66 })],
      { fill: INK },
    ),
    ...addFoilCopies(
      createPathShape('clouds', [...drawMist([-6, 63.5], 18), ...drawMist([32, 74], 28)], { fill: FOIL_GOLD }),
    ),
    createShape('stamp', [44.6, 46, 6, 10.4], { cornerRadius: 0.8, fill: VERMILION }),
    createText('暁ノ嶺', [53, 7, 18, 56], { ...VERTICAL, size: 48, weight: 700, letterSpacing: 0.02 }),
    createText('{{Grade}}', [44.6, 8.4, 6, 34], { ...VERTICAL, size: 13, letterSpacing: 0.35 }),
    createText('限定', [45.1, 46.8, 5, 8.8], {
      ...VERTICAL,
      size: 10.5,
      weight: 700,
      verticalAlign: 'middle',
      fill: PAPER,
    }),
    createText('{{Romanised}}', [6, 86.4, 52, 4.6], { font: 'lora', size: 10.5, letterSpacing: 0.24, fill: PAPER }),
    createText('日本酒　{{Rice}}100%　精米歩合{{Polish}}%\nアルコール分16度　720ml　暁ノ嶺酒造', [6, 92.4, 64, 7], {
      font: 'noto-sans-jp',
      size: 6.2,
      lineHeight: 1.5,
      letterSpacing: 0.08,
      fill: FOIL_GOLD,
    }),
  ],
};
