import { createBackground, createDecoration, createLine, createShape, createText } from '../elements';
import { drawLeaf, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const CREAM = '#f5edd6';
const OLIVE = '#3e4420';
const SLAB = { font: 'roboto-slab', align: 'center', fill: OLIVE } as const;

/** 21 mm tall, with its base on the origin. */
function drawStalk(): string {
  const grainPair = drawLeaf([0, -3.4], 6.2, 1.9, -40) + drawLeaf([0, -3.4], 6.2, 1.9, 40);
  return (
    drawRectangle([-0.35, -16, 0.7, 16]) + repeatAlongLine(grainPair, 4, [0, -3.5]) + drawLeaf([0, -15.6], 5.4, 1.9, 0)
  );
}

export const pantryJar: Template = {
  id: 'pantryJar',
  media: { shape: 'rounded', w: 50, h: 66, radius: 5 },
  createElements: (die) => [
    createBackground(die, CREAM),
    createShape('frame', [2.5, 2.5, 45, 61], { cornerRadius: 3, stroke: { color: OLIVE, width: 0.3 } }),
    createDecoration('illustration', [
      ['#e3a92f', 'M12 32V19A13 13 0 0 1 38 19V32Z'],
      [CREAM, ...createMirroredPair(positionPath(drawStalk(), [18.2, 32], { scale: 0.7, rotation: -8 }), 25)],
      [OLIVE, positionPath(drawStalk(), [25, 32], { scale: 1.05 }), drawRectangle([8, 31.8, 34, 0.45])],
    ]),
    createLine('writingLine', [18, 58.6], [42, 58.6], { stroke: { color: OLIVE, width: 0.3, dash: 'dotted' } }),
    createText('PANTRY No. 07', [8, 34.7, 34, 3.2], {
      ...SLAB,
      size: 6.5,
      weight: 700,
      letterSpacing: 0.26,
      fill: '#94621a',
    }),
    createText('Rolled Oats', [5, 38.3, 40, 8.8], { ...SLAB, size: 20, weight: 700 }),
    createText('1 cup oats, 2 cups milk, 5 min', [6, 47.5, 38, 3.4], { ...SLAB, size: 7 }),
    createText('USE BY', [8, 56.2, 10, 3], { ...SLAB, size: 6, weight: 700, letterSpacing: 0.12, align: 'left' }),
    createText('12 October', [18, 53.2, 24, 6], {
      font: 'caveat',
      size: 14,
      weight: 700,
      align: 'center',
      fill: '#b5431f',
    }),
  ],
};
