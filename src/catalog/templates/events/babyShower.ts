import { createBackground, createDecoration, createPathShape, createText } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawRectangle, drawStar } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const SLATE = '#35506b';
const GOLD = '#f0be5a';
const CORAL = '#ee9c8a';
const CREAM = '#fffaf1';
const AXIS_X = 23;
const SERIF = { font: 'lora', lineHeight: 1, align: 'center', fill: SLATE } as const;

/** The balloon's envelope, narrowed to `radiusX` to form one pair of gores. */
function drawEnvelope(radiusX: number): string {
  const neckX = 0.26 * radiusX;
  const outline = `M${-radiusX} 0A${radiusX} 11 0 0 1 ${radiusX} 0C${radiusX} 6 ${2 * neckX} 9 ${neckX} 13H${-neckX}C${-2 * neckX} 9 ${-radiusX} 6 ${-radiusX} 0Z`;
  return positionPath(outline, [AXIS_X, 23.6]);
}

const CLOUD = 'M-4 0a1.7 1.7 0 0 1 .3-3.4a2.7 2.7 0 0 1 5.2-.6a2 2 0 0 1 2.3 1.4A1.3 1.3 0 0 1 3.8 0Z';
const CLOUD_BANK =
  'M-1.5 50A6 6 0 0 1 7.6 53A4.6 4.6 0 0 1 15 55A5.6 5.6 0 0 1 23 55.4A5.4 5.4 0 0 1 31.4 54.4A4.6 4.6 0 0 1 38.6 52A6 6 0 0 1 47.5 49V79.5H-1.5Z';

export const babyShower: Template = {
  id: 'babyShower',
  media: { shape: 'swing', w: 46, h: 78, holeDiameter: 4 },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#a9d3dc', '#d9ebe6', '#fbe3d3'])),
    createPathShape(
      'clouds',
      [CLOUD_BANK, positionPath(CLOUD, [7.4, 40]), positionPath(CLOUD, [39.6, 35], { scale: 0.8 })],
      { fill: CREAM },
    ),
    createPathShape(
      'stars',
      [
        drawStar([6.4, 17], 1.4),
        drawStar([38.6, 14], 1.1),
        drawStar([12.6, 9], 0.9),
        drawStar([41, 23], 0.8),
        drawStar([5, 28], 0.8),
      ],
      { fill: CREAM },
    ),
    createDecoration('animal', [
      [
        '#b9835a',
        drawCircle([AXIS_X, 42.8], 2.5),
        drawEllipse([AXIS_X, 46], 2.4, 1.8),
        ...createMirroredPair(drawCircle([21, 40.8], 0.95), AXIS_X),
      ],
      [
        '#f6dfc4',
        drawEllipse([AXIS_X, 43.6], 1.1, 0.85),
        ...createMirroredPair(drawCircle([20.9, 40.7], 0.45), AXIS_X),
      ],
      ['#3f2a1e', drawEllipse([AXIS_X, 43.3], 0.4, 0.28), ...createMirroredPair(drawCircle([22, 42.3], 0.24), AXIS_X)],
    ]),
    createDecoration('illustration', [
      [CORAL, drawEnvelope(12)],
      [CREAM, drawEnvelope(9.4)],
      [GOLD, drawEnvelope(6.2)],
      [CREAM, drawEnvelope(2.3)],
      [SLATE, ...createMirroredPair(outlineStroke('M20 37L19 46', 0.2), AXIS_X)],
      [CORAL, drawRectangle([19.4, 36.2, 7.2, 1.3], 0.6)],
      [GOLD, 'M18.8 46H27.2L26.6 50Q26.4 51 25.4 51H20.6Q19.6 51 19.4 50Z'],
      [
        '#cf9638',
        drawRectangle([18.2, 45.6, 9.6, 1.2], 0.6),
        repeatAlongLine(drawRectangle([20.4, 47.6, 0.4, 2.4], 0.2), 5, [1.2, 0]),
      ],
    ]),
    createText('Oh, baby!', [4, 56, 38, 9], { ...SERIF, font: 'great-vibes', size: 24 }),
    createText('AMARA’S SHOWER', [4, 68.2, 38, 2.8], {
      ...SERIF,
      size: 7,
      weight: 700,
      letterSpacing: 0.2,
      fill: '#a84b3a',
    }),
    createText('Thank you for coming · 18 April', [4, 71.8, 38, 2.8], { ...SERIF, size: 6.5, italic: true }),
  ],
};
