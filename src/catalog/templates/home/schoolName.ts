import { createBackground, createDecoration, createText } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawRectangle } from '../pathShapes';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const TAN = '#b8642c';
const BROWN = '#6d3418';
const BLUE = '#1f56b8';
const RED = '#ee4b3a';
const INK = '#2b1a12';
const HEAVY = { font: 'roboto', weight: 900, lineHeight: 1, align: 'center' } as const;

const HEAD = 'M56 14L59 7.4C60.4 3.6 65.4 3.6 67.4 7L73.6 9C74.4 12 70 13.8 65.4 13.8C65.4 19 64 23 58 23.4Z';
const EAR = 'M61.4 5.6C64.4 6 64 12 62.2 14.4C60.6 16.2 57.6 15 57.8 12.4C58 9.4 59 5.6 61.4 5.6Z';
const TAIL = 'M13 18C8 16.6 6 12.6 7.6 7.6C8.6 11.4 11 13 15 13.4Z';
const LEG = 'M-2.4 0H2.4L1.4 4.6C3.8 4.4 4 6.6 3 6.6H-.8Q-1.6 6.6-1.6 5.6Z';

export const schoolName: Template = {
  id: 'schoolName',
  media: { shape: 'pill', w: 80, h: 32 },
  createElements: (die) => [
    createBackground(die, '#ffe27a'),
    createDecoration('landscape', [
      ['#6cc28b', 'M-1.5 26H81.5V33.5H-1.5Z', repeatAlongLine(drawCircle([0, 27.4], 2.6), 21, [4, 0])],
      [RED, drawCircle([69.4, 23.8], 2.5)],
      [WHITE, outlineStroke('M67.3 22.5Q70 23 70.6 26', 0.5)],
    ]),
    createDecoration('animal', [
      [
        BROWN,
        positionPath(LEG, [20.6, 20.8]),
        positionPath(LEG, [53.2, 20.8]),
        outlineStroke('M9.6 7.2q.3 1.6 1.4 2.6M11.4 6.8q.2 1 .9 1.7', 0.3),
      ],
      [
        TAN,
        drawRectangle([10.6, 12.4, 52, 11], 5.5),
        HEAD,
        TAIL,
        positionPath(LEG, [14, 20.8]),
        positionPath(LEG, [59.8, 20.8]),
      ],
      [RED, outlineStroke('M59 13.4Q62 16.4 65.3 15.8', 1.3)],
      [BROWN, EAR],
      [WHITE, drawCircle([65.5, 7.9], 1), drawCircle([64, 17.3], 0.9)],
      [
        INK,
        drawCircle([65.8, 8], 0.58),
        drawEllipse([73.4, 9.5], 1.2, 1),
        outlineStroke('M66.2 11Q67.8 12.4 70.6 11.8', 0.3),
      ],
    ]),
    createDecoration('panel', [
      [BLUE, drawRectangle([19, 12, 37, 11.8], 1)],
      [RED, repeatAlongLine(drawRectangle([17.6, 11.7, 2.6, 12.4], 1), 2, [36.8, 0])],
      [WHITE, repeatAlongLine(repeatAlongLine('M18.1 12.8l.8.7.8-.7v.7l-.8.7-.8-.7Z', 7, [0, 1.5]), 2, [36.8, 0])],
    ]),
    createText('Oscar Reid', [21.4, 14, 31.8, 7.8], { ...HEAVY, size: 16.5, fill: WHITE }),
    createText('If found, return to', [17.6, 4.8, 38, 5.4], {
      font: 'caveat',
      size: 13,
      weight: 700,
      lineHeight: 1,
      align: 'center',
      fill: INK,
    }),
    createText('CLASS 2B', [25, 26.6, 24.6, 3], { ...HEAVY, size: 8, letterSpacing: 0.14, fill: '#0f3a25' }),
  ],
};
