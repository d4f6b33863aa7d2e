import { createBackground, createDecoration, createPathShape, createShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf, drawSparkles } from '../pathShapes';
import { createMirroredPair, positionPath } from '../pathTransforms';
import type { Template } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { createSampleData } from './sampleData';

const PLUM = '#43193f';
const CAPITALS = { font: 'lora', letterSpacing: 0.24, lineHeight: 1, align: 'center', fill: PLUM } as const;

// The right half of the moth, about its thorax.
const FOREWING = 'M.5-1.5C4-6 11-8.6 16.4-7.4C17.2-3 13.6 3 8.6 4C5.6 4.4 2.5 3 .5 1.6Z';
const WING_PATCH = 'M1-.8C4.4-4.4 9.6-6.6 14.4-6.2C14.6-2.8 12 1.6 8.2 2.4C5.6 2.7 3 1.9 1 .9Z';
const HINDWING =
  'M.5 1C4 2 9 2 11.4 2.6C12.4 7.4 9 9.6 7.2 11.4C6 13 6.4 15.6 7.8 17.6C4.6 17 3.6 13.6 3.2 11C2.6 8 .8 5 .5 1Z';
const VEINS = 'M1.4-.5Q6-4.4 13-5.4M1.4 0L6.6-1.2M1.4.5Q5 1.8 8.4 1.5M2.4 4.4Q4.6 8 4.9 13.4';
const BODY = 'M0-3.6C1.2-3.6 1.2-2.4.9-2C2-.4 1.4 5 0 7.4C-1.4 5-2-.4-.9-2C-1.2-2.4-1.2-3.6 0-3.6Z';

function drawMothPair(pathData: string): string[] {
  return createMirroredPair(positionPath(pathData, [26, 24.6], { scale: 0.94 }), 26);
}

export const perfumeOval: Template = {
  id: 'perfumeOval',
  media: { shape: 'ellipse', w: 52, h: 72 },
  spotLayers: ['foil', 'dieline'],
  dataSource: createSampleData('fragrances.csv', [
    ['Fragrance', 'Notes', 'Volume'],
    ['Phalène', 'iris, plum, amber', '50'],
    ['Minuit', 'jasmine, smoke, oud', '50'],
    ['Aubade', 'neroli, fig, musk', '100'],
  ]),
  createElements: (die) => [
    createBackground(die, createLinearFill(['#eeb0b4', '#fbdccf', '#fff3e6'])),
    createShape('border', [0.6, 0.6, 50.8, 70.8], { shape: 'ellipse', stroke: { color: PLUM, width: 4.4 } }),
    createDecoration('animal', [
      ['#c2557a', ...drawMothPair(HINDWING)],
      [PLUM, ...drawMothPair(FOREWING), ...drawMothPair(drawLeaf([0.3, -3.2], 5, 1, 32))],
      ['#7c2f63', ...drawMothPair(WING_PATCH)],
      [
        PLUM,
        'M22.8 9.4A3.3 3.3 0 1 0 29.2 9.4A3.3 3.3 0 0 1 22.8 9.4Z',
        drawSparkles(
          [26, 8.2, 1.5],
          [11, 35, 1.5],
          [41, 35, 1.5],
          [14.4, 39.4, 0.8],
          [37.6, 39.4, 0.8],
          [18, 12.6, 0.8],
          [34, 12.6, 0.8],
        ),
      ],
    ]),
    ...addFoilCopies(
      createShape('frame', [1.9, 1.9, 48.2, 68.2], { shape: 'ellipse', stroke: { color: FOIL_GOLD, width: 0.4 } }),
      createPathShape(
        'ornament',
        [BODY, outlineStroke(VEINS, 0.2), drawCircle([9.2, -1.7], 1.6), drawCircle([7.4, 6.8], 1.15)].flatMap(
          drawMothPair,
        ),
        { fill: FOIL_GOLD },
      ),
    ),
    createText('{{Fragrance}}', [8, 43.4, 36, 8.6], {
      font: 'playfair-display',
      size: 23,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: PLUM,
    }),
    createText('{{Notes}}', [11, 52.2, 30, 3.2], {
      ...CAPITALS,
      size: 7,
      italic: true,
      letterSpacing: 0.02,
      fill: '#96305a',
    }),
    createText('EAU DE PARFUM\n{{Volume}} ML', [14, 57.4, 24, 6], { ...CAPITALS, size: 5.2, lineHeight: 1.6 }),
  ],
};
