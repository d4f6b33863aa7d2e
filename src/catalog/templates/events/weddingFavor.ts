import { createArcText, createBackground, createCircle, createDecoration, createText } from '../elements';
import { drawCircle, drawLeaf, drawScallop } from '../pathShapes';
import { createMirroredPair, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const BROWN = '#85573b';
const CENTER = [20, 20] as const;
const WREATH_RADIUS = 15.6;
const SCRIPT = { font: 'great-vibes', size: 19, lineHeight: 1, align: 'center', fill: '#6b2d47' } as const;
const SERIF = { font: 'playfair-display', align: 'center', fill: BROWN } as const;

/** Repeats a sprig, drawn at the top of the wreath, upward along both of its sides. */
function repeatAlongWreath(sprig: string, count: number, startAngle: number): string[] {
  return createMirroredPair(repeatAroundCircle(sprig, count, CENTER, { startAngle, stepAngle: 25 }), CENTER[0]);
}

function drawWreathLeaf(angle: number): string {
  return drawLeaf([0, -WREATH_RADIUS], 3.5, 1.35, angle);
}

export const weddingFavor: Template = {
  id: 'weddingFavor',
  media: { stockId: 'herma-4476' },
  createElements: (die) => [
    createBackground(die, '#fae6de'),
    createCircle('ring', CENTER, WREATH_RADIUS, { stroke: { color: '#c9a063', width: 0.18 } }),
    createDecoration('wreath', [
      ['#9ab394', ...repeatAlongWreath(drawWreathLeaf(58), 5, 194), ...repeatAlongWreath(drawWreathLeaf(132), 4, 210)],
      ['#6d8b70', ...repeatAlongWreath(drawWreathLeaf(58), 5, 206.5)],
      ['#53745c', ...repeatAlongWreath(drawWreathLeaf(132), 5, 197.5)],
      ['#d16e78', ...repeatAlongWreath(drawCircle([0, -WREATH_RADIUS], 0.45), 4, 220.5)],
    ]),
    createDecoration('flowers', [
      ['#e9a0a4', ...createMirroredPair(drawScallop([16.8, 35.2], 1.25, 5), 20)],
      ['#c95c6c', drawScallop([20, 35.4], 1.8, 5)],
      ['#de8490', repeatAroundCircle(drawLeaf([0, 0], 1.7, 0.9, 0), 5, [20, 35.4])],
      ['#f9e2a6', drawCircle([20, 35.4], 0.6), ...createMirroredPair(drawCircle([16.8, 35.2], 0.42), 20)],
    ]),
    createArcText(
      'WITH LOVE',
      { center: CENTER, radius: 12, chord: 16 },
      { ...SERIF, size: 5.2, weight: 700, letterSpacing: 0.3 },
    ),
    createText('Elena', [8.5, 12.4, 23, 7], SCRIPT),
    createText('& Sam', [8.5, 19.4, 23, 7], SCRIPT),
    createText('12 June 2027', [12, 27.6, 16, 2.8], { ...SERIF, size: 6, italic: true, letterSpacing: 0.05 }),
  ],
};
