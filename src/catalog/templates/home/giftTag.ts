import { createBackground, createCircle, createDecoration, createPathShape, createText } from '../elements';
import { drawRectangle, drawSparkles, drawStar } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const GREEN = '#11453b';
const CREAM = '#fbf3e4';
const GOLD = '#f0cb77';
const CAPTION = { font: 'lora', size: 7, italic: true, fill: GREEN } as const;
const HANDWRITING = { font: 'caveat', size: 13, weight: 700, align: 'center', fill: '#c23b26' } as const;

const TREE =
  'M0-16Q1.2-13 3-11H1.7Q2.8-8.4 4.5-6.4H2.8Q4-3.6 6-1.6H-6Q-4-3.6-2.8-6.4H-4.5Q-2.8-8.4-1.7-11H-3Q-1.2-13 0-16Z';
const TREE_SHADE = 'M0-16Q1.2-13 3-11H1.7Q2.8-8.4 4.5-6.4H2.8Q4-3.6 6-1.6H0Z';

export const giftTag: Template = {
  id: 'giftTag',
  media: { shape: 'swing', w: 40, h: 70, holeDiameter: 4 },
  createElements: (die) => [
    createBackground(die, GREEN),
    createCircle('eyelet', [20, 6.8], 3.6, { fill: GOLD }),
    createDecoration('trees', [
      ['#2b7a62', ...createMirroredPair(positionPath(TREE, [3.6, 54.3], { scale: 0.64 }), 20)],
      ['#8fc4a4', ...createMirroredPair(positionPath(TREE, [10.8, 53.6], { scale: 0.76 }), 20)],
      ['#e8593e', positionPath(TREE, [20, 53.2])],
      ['#cc432c', positionPath(TREE_SHADE, [20, 53.2])],
      [GOLD, drawStar([20, 36.4], 2.1)],
    ]),
    createPathShape('snow', ['M-1.5 53.2Q20 49.4 41.5 53.2V71.5H-1.5Z'], { fill: CREAM }),
    createPathShape(
      'stars',
      [
        drawSparkles(
          [4.4, 12.8, 1.2],
          [11, 7.6, 0.8],
          [32.6, 11.8, 1.5],
          [5, 33, 1.4],
          [11, 36.6, 0.8],
          [29, 36, 0.8],
          [35, 33.6, 1.1],
        ),
      ],
      { fill: GOLD },
    ),
    createPathShape('writingLine', [repeatAlongLine(drawRectangle([12, 59.6, 23, 0.15]), 2, [0, 6.4])], {
      fill: '#8fb3a0',
    }),
    createText('Merry', [3, 12.6, 34, 12], {
      font: 'great-vibes',
      size: 31,
      lineHeight: 1,
      align: 'center',
      fill: CREAM,
    }),
    createText('& BRIGHT', [6, 27.2, 28, 3.6], {
      font: 'lora',
      size: 8,
      weight: 700,
      letterSpacing: 0.28,
      align: 'center',
      fill: GOLD,
    }),
    createText('To', [5, 57, 7, 3.2], CAPTION),
    createText('Grandma Jo', [12, 54.8, 23, 5.6], HANDWRITING),
    createText('From', [5, 63.4, 7, 3.2], CAPTION),
    createText('Theo & Mia', [12, 61.2, 23, 5.6], HANDWRITING),
  ],
};
