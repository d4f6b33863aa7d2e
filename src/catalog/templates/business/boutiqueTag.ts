import {
  createBackground,
  createBarcode,
  createCircle,
  createDecoration,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const BROWN = '#3a2018';
const TERRACOTTA = '#bf4f2b';
const CREAM = '#fff8ee';
const OLIVE = '#4c5f35';
const SERIF = { font: 'lora', weight: 700, lineHeight: 1, fill: BROWN } as const;
const CAPTION = { font: 'libre-franklin', size: 6, fill: BROWN } as const;

const VASE =
  'M19.8 38H26.2C24.2 41.6 29.6 42.4 29.6 47.4Q29.6 51.6 26 55H20Q16.4 51.6 16.4 47.4C16.4 42.4 21.8 41.6 19.8 38Z';
const BOTTLE = 'M8.6 36.4H12V37.4H11.5V41C11.5 43.4 14.6 43.4 14.6 46.6V55H6V46.6C6 43.4 9.1 43.4 9.1 41V37.4H8.6Z';
const JUG = 'M30.6 44.6H37.2Q36.4 46.6 37.4 48.8Q39 52.4 37.6 55H31.6Q30.2 52.4 31.8 48.8Q32.6 46.6 30.6 44.6Z';

export const boutiqueTag: Template = {
  id: 'boutiqueTag',
  media: { shape: 'swing', w: 46, h: 86, holeDiameter: 4 },
  createElements: (die) => [
    createBackground(die, '#f3c5ac'),
    createCircle('eyelet', [23, 7.52], 3.5, { fill: TERRACOTTA }),
    createPathShape('arch', ['M10.3 55V37.7A12.7 12.7 0 0 1 35.7 37.7V55Z'], { fill: '#fbe4d0' }),
    createDecoration('leaves', [
      [
        OLIVE,
        outlineStroke('M22.8 39Q22.4 34 24.4 30.6', 0.3),
        drawLeaf([24.2, 31], 4.6, 2, 28),
        drawLeaf([22.8, 36.6], 5.4, 2.2, -58),
        drawLeaf([23.2, 33.8], 5.4, 2.1, 74),
      ],
      ['#82935a', drawLeaf([23.2, 33.4], 5, 2.1, -36), drawLeaf([22.9, 36.9], 4.8, 1.8, 76)],
    ]),
    createDecoration('illustration', [
      [TERRACOTTA, VASE],
      ['#27455c', BOTTLE],
      ['#d9962b', JUG, outlineStroke('M36.8 46.4C41.4 45.6 41.2 51 38 51.8', 0.9)],
      [
        CREAM,
        outlineStroke(`M17.6 48.2${'l1.35-1.8l1.35 1.8'.repeat(4)}`, 0.35),
        repeatAlongLine(drawCircle([18.95, 49.8], 0.42), 4, [2.7, 0]),
        repeatAlongLine(outlineStroke('M7.6 47V53.6', 0.28), 4, [1.8, 0]),
        repeatAlongLine(drawLeaf([32.8, 53.4], 3.6, 1, 0), 3, [1.8, 0]),
      ],
    ]),
    createShape('panel', getBleedBox(die, { top: 55.5 }), { fill: CREAM }),
    createShape('band', getBleedBox(die, { top: 54.9, bottom: 56.1 }), { fill: BROWN }),
    createText('Ochre House', [4, 13.6, 38, 6], { ...SERIF, size: 16, align: 'center' }),
    createText('OBJECTS FOR THE HOME', [4, 19.9, 38, 2.6], {
      ...CAPTION,
      size: 5.5,
      letterSpacing: 0.16,
      align: 'center',
    }),
    createText('Stem vase', [5, 59.4, 22, 4.2], { ...SERIF, size: 10.5 }),
    createText('Stoneware · 18 cm', [5, 63.8, 22, 2.8], CAPTION),
    createText('€48', [27.5, 59.6, 13.5, 7], { ...SERIF, size: 19, align: 'right', fill: TERRACOTTA }),
    createBarcode('ean13', '9524816003013', [4.2, 69.2, 38.6, 13.6], { moduleWidth: 0.34, fill: BROWN }),
  ],
};
