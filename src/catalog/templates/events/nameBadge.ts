import { createBackground, createDecoration, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { drawCircle, drawRectangle, drawStar } from '../pathShapes';
import type { Template } from '../template';

const BLUE = '#2437d8';
const NAVY = '#12195c';
const LIME = '#c9f55f';
const NAME = { font: 'libre-franklin', lineHeight: 1, fill: WHITE } as const;
const MONO = { font: 'ibm-plex-mono', size: 8.5, weight: 700 } as const;

export const nameBadge: Template = {
  id: 'nameBadge',
  media: { shape: 'rounded', w: 86, h: 59, radius: 4 },
  createElements: (die) => [
    createBackground(die, BLUE),
    createDecoration('pattern', [
      ['#ff7a59', drawRectangle(getBleedBox(die, { left: 66, bottom: 20 }))],
      ['#ffc2dd', drawRectangle(getBleedBox(die, { left: 66, top: 39 }))],
      [LIME, drawRectangle(getBleedBox(die, { left: 66, top: 19.5, bottom: 39.5 }))],
      [NAVY, 'M65.95 19.45H86L65.95 39.5Z'],
      ['#fff3e2', drawCircle([76, 9.8], 6.4)],
      [BLUE, drawStar([76, 49.2], 7, { pointCount: 8, innerRatio: 0.42 })],
    ]),
    createShape('badge', [6, 46, 23, 7], { cornerRadius: 3.5, fill: LIME, locked: false }),
    createText('FORM+FIELD ’27', [6, 6.2, 55, 4.4], { ...MONO, size: 10, letterSpacing: 0.05, fill: LIME }),
    createText('Priya', [5.4, 14, 56, 16.4], { ...NAME, size: 44, weight: 900, letterSpacing: -0.02 }),
    createText('Raman', [6, 31.4, 55, 7.6], { ...NAME, size: 20 }),
    createText('SPEAKER', [8, 47.5, 19, 4], { ...MONO, letterSpacing: 0.1, align: 'center', fill: NAVY }),
    createText('Studio Oriel', [32, 47.5, 30, 4], { ...MONO, size: 9, fill: WHITE }),
  ],
};
