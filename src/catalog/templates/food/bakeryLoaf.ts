import { createArcText, createCircle, createDecoration, createText } from '../elements';
import { drawLeaf, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const BLUE = '#2d5f8f';
const CREAM = '#fff8ea';
const BROWN = '#55290f';
const CHECK_SIZE = 3;
const CHECK_PITCH = 2 * CHECK_SIZE;
const CAPITALS = {
  font: 'libre-franklin',
  size: 6,
  weight: 700,
  letterSpacing: 0.18,
  align: 'center',
  fill: BLUE,
} as const;

const LOAF = 'M18.6 27.4C18.6 21 24 17.4 30 17.4S41.4 21 41.4 27.4C41.4 30.4 36 30.8 30 30.8S18.6 30.4 18.6 27.4Z';
const CRUST = 'M19.2 25.4C20.4 20.4 25 17.9 30 17.9S39.4 20.4 40.6 25C38 29.2 22 29.4 19.2 25.4Z';

function drawScores(width: number): string {
  return (
    drawLeaf([22.6, 25.4], 6.8, width, 36) +
    drawLeaf([27.4, 26.4], 8.8, width, 34) +
    drawLeaf([33.2, 26.4], 6.4, width, 34)
  );
}

export const bakeryLoaf: Template = {
  id: 'bakeryLoaf',
  media: { stockId: 'herma-4477' },
  createElements: () => [
    createDecoration('pattern', [
      [
        '#b3cde4',
        repeatAlongLine(drawRectangle([-1.5, -1.5, CHECK_SIZE, 63]), 11, [CHECK_PITCH, 0]),
        repeatAlongLine(drawRectangle([-1.5, -1.5, 63, CHECK_SIZE]), 11, [0, CHECK_PITCH]),
      ],
      [
        '#5f90bf',
        repeatAlongLine(
          repeatAlongLine(drawRectangle([-1.5, -1.5, CHECK_SIZE, CHECK_SIZE]), 11, [CHECK_PITCH, 0]),
          11,
          [0, CHECK_PITCH],
        ),
      ],
    ]),
    createCircle('panel', [30, 30], 23.6, { fill: CREAM, stroke: { color: BLUE, width: 0.5 } }),
    createCircle('ring', [30, 30], 22.3, { stroke: { color: BLUE, width: 0.2, dash: 'dashed' } }),
    createDecoration('illustration', [
      ['#8c4519', LOAF],
      ['#c67a30', CRUST],
      [BROWN, positionPath(drawScores(1.9), [-0.4, -0.15])],
      ['#fbe3b0', drawScores(1.7)],
      [
        '#d9a441',
        ...createMirroredPair(
          repeatAlongLine(drawLeaf([15.6, 31], 2.6, 0.95, -58) + drawLeaf([15.6, 31], 2.6, 0.95, 18), 3, [-0.6, -1.7]) +
            drawLeaf([14.1, 26.8], 2.6, 0.95, -20),
          30,
        ),
      ],
    ]),
    createArcText('EARLY LARK BAKEHOUSE', { center: [30, 30], radius: 18, chord: 33 }, { ...CAPITALS, size: 6.5 }),
    createText('Sourdough', [10.5, 32.2, 39, 7.4], {
      font: 'lora',
      size: 19.5,
      weight: 700,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: BROWN,
    }),
    createText('WHEAT flour, water, sea salt', [14, 41.3, 32, 2.8], {
      font: 'lora',
      size: 6,
      align: 'center',
      fill: BROWN,
    }),
    createText('800 g', [22, 45.4, 16, 3.4], { ...CAPITALS, size: 8, letterSpacing: 0.06 }),
  ],
};
