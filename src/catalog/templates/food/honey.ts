import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawEllipse, drawScallop } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const BROWN = '#33200f';
const GOLD = '#f6b21b';
const CREAM = '#fff6dc';
const CENTER = [30, 30] as const;
const SLAB = { font: 'roboto-slab', weight: 700, letterSpacing: 0.2, align: 'center' } as const;

const CELL = 'M0-3.1L2.68-1.55V1.55L0 3.1L-2.68 1.55V-1.55Z';
const HINDWING = 'M28 19.6C24 19.6 19.4 21 20.4 23.4C21.6 25.6 26 23 28 19.6Z';
const FOREWING = 'M28 18.6C24 15 16 13.2 15.4 16.6C15 20.4 23 21 28 18.6Z';
const WING_VEINS = 'M28 18.6Q22 16.6 17.4 16.4M24 17.4Q21 18.6 18.6 18.4M27 20.2L22 22.8';
const LIMBS = 'M29.3 14Q28.8 11.6 26.8 11.4M28.2 17L26.2 15.2L26 13.8M28 21L25.6 25L25.8 27.2';
const ABDOMEN = 'M30 20.4C34.6 20.4 34.2 26.6 30 29.6C25.8 26.6 25.4 20.4 30 20.4Z';
const STRIPES = 'M27.2 22.6Q30 23.6 32.8 22.6M27.3 24.7Q30 25.7 32.7 24.7M28.3 26.9Q30 27.5 31.7 26.9';

function drawCellRow(rowIndex: number): string {
  const x = 3 * (rowIndex % 2);
  return repeatAlongLine(positionPath(CELL, [x, 1 + 5.2 * rowIndex]), 11, [6, 0]);
}

export const honey: Template = {
  id: 'honey',
  media: { stockId: 'herma-4477' },
  createElements: (die) => [
    createBackground(die, '#ffdf85'),
    createPathShape(
      'pattern',
      Array.from({ length: 12 }, (_, rowIndex) => drawCellRow(rowIndex)),
      { fill: createLinearFill(['#fcc32e', '#dd7d0c']) },
    ),
    createPathShape('panel', [positionPath(CELL, CENTER, { scale: 8.5 })], { fill: BROWN }),
    createPathShape('frame', [positionPath(CELL, CENTER, { scale: 8 })], { stroke: { color: GOLD, width: 0.25 } }),
    createDecoration('animal', [
      [GOLD, ...createMirroredPair(outlineStroke(LIMBS, 0.35), 30)],
      ['#e4cf9f', ...createMirroredPair(HINDWING, 30)],
      [CREAM, ...createMirroredPair(FOREWING, 30)],
      [BROWN, ...createMirroredPair(outlineStroke(WING_VEINS, 0.16), 30)],
      [GOLD, ABDOMEN, drawEllipse([30, 14.9], 1.8, 1.4)],
      ['#dd8a12', drawScallop([30, 18.6], 2.3, 16)],
      [BROWN, outlineStroke(STRIPES, 1)],
    ]),
    createText('Honey', [11, 30, 38, 10], {
      font: 'playfair-display',
      size: 28,
      weight: 700,
      lineHeight: 1,
      align: 'center',
      fill: CREAM,
    }),
    createText('RAW HEATHER', [17, 41.6, 26, 2.9], { ...SLAB, size: 6.5, fill: GOLD }),
    createText('340 g', [24, 46, 12, 3.2], { ...SLAB, size: 7.5, weight: 400, letterSpacing: 0.05, fill: CREAM }),
  ],
};
