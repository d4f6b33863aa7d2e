import {
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createShape,
  createText,
} from '../elements';
import { BLACK, createLinearFill, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const RED = '#d3141f';
const HEADING = { font: 'oswald', weight: 700, lineHeight: 1, align: 'center' } as const;
const CAPTION = { font: 'roboto-condensed', size: 9, weight: 700, letterSpacing: 0.04 } as const;
const HANDWRITING = { font: 'caveat', size: 17, weight: 700, lineHeight: 1, fill: '#1b3a94' } as const;

export const lockoutTag: Template = {
  id: 'lockoutTag',
  media: { shape: 'swing', w: 76, h: 140, holeDiameter: 9 },
  createElements: (die) => [
    createBackground(die, WHITE),
    createPathShape('stripes', [repeatAlongLine('M-1.5 12L38-14L77.5 12V19L38-7L-1.5 19Z', 12, [0, 14])], {
      fill: RED,
    }),
    createCircle('eyelet', [38, 13.62], 8, {
      fill: createLinearFill(['#f3d98b', '#b4862f'], 45),
      stroke: { color: '#7d5a1a', width: 0.3 },
    }),
    createShape('panel', [6, 26, 64, 108], { fill: WHITE, stroke: { color: BLACK, width: 0.6 } }),
    createShape('header', [6, 26, 64, 24], { fill: BLACK }),
    createShape('badge', [9, 28.8, 58, 18.4], { shape: 'ellipse', fill: RED, stroke: { color: WHITE, width: 0.9 } }),
    createDecoration('pictogram', [
      [BLACK, outlineStroke('M14.6 96V91.6A4.4 4.4 0 0 1 23.4 91.6V96', 2)],
      [RED, drawRectangle([11, 94, 16, 13], 1.8)],
      [WHITE, drawCircle([19, 99], 1.8), 'M18.3 99.6H19.7L20.3 104H17.7Z'],
    ]),
    createPathShape('writingLine', [repeatAlongLine(drawRectangle([22, 115.6, 43, 0.25]), 3, [0, 7.2])], {
      fill: BLACK,
    }),
    createText('DANGER', [14, 32.4, 48, 11.2], { ...HEADING, font: 'roboto', size: 31, weight: 900, fill: WHITE }),
    createText('DO NOT\nOPERATE', [9, 52.4, 58, 31.4], { ...HEADING, size: 43, lineHeight: 1.02 }),
    createText('LOCKED OUT', [31, 87, 35, 6.4], { ...HEADING, size: 18, align: 'left', fill: RED }),
    createText('Only the person named below may remove this lock and tag.', [31, 94.4, 36, 13], {
      ...CAPTION,
      size: 10,
      letterSpacing: 0,
    }),
    createText('NAME', [11, 112.4, 10.6, 4], CAPTION),
    createText('Dana Kowalski', [24, 110, 41, 6.2], HANDWRITING),
    createText('DEPT', [11, 119.6, 10.6, 4], CAPTION),
    createText('Maintenance', [24, 117.2, 41, 6.2], HANDWRITING),
    createText('DATE', [11, 126.8, 10.6, 4], CAPTION),
    createText('14 May, 08:30', [24, 124.4, 41, 6.2], HANDWRITING),
  ],
};
