import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import {
  createBackground,
  createDecoration,
  createLine,
  createPathShape,
  createQrCode,
  createShape,
  createText,
} from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle, drawSparkles, drawStar, getPolarPoint } from '../pathShapes';
import { positionPath, repeatAroundCircle } from '../pathTransforms';
import type { Template, TemplateElement } from '../template';

const VIOLET = '#26104d';
const CREAM = '#fff3da';
const YELLOW = '#ffd24a';
const PINK = '#f2417f';
const HUB = [29, 44] as const;
const HEADLINE = { font: 'oswald', weight: 700, lineHeight: 1, fill: CREAM } as const;
const MONO = { font: 'ibm-plex-mono', weight: 700, lineHeight: 1 } as const;

function createFerrisWheel(): TemplateElement {
  const pivots = Array.from({ length: 12 }, (_, index) => getPolarPoint(HUB, 15.5, index * 30));
  const drawCabins = (pathData: string): string => pivots.map((pivot) => positionPath(pathData, pivot)).join('');
  return createDecoration('illustration', [
    [
      CREAM,
      repeatAroundCircle(drawRectangle([-0.12, -15.5, 0.24, 15.5]), 12, HUB),
      outlineStroke(drawCircle(HUB, 15.5), 0.45),
      repeatAroundCircle(drawCircle([0, -10.5], 0.38), 36, HUB),
    ],
    [
      VIOLET,
      outlineStroke('M29 44L20.5 69M29 44L37.5 69', 1),
      drawCircle(HUB, 2.2),
      drawCabins('M-2 1.2Q0-1.2 2 1.2V2.8Q2 4.2 0 4.2T-2 2.8Z'),
    ],
    [YELLOW, drawStar(HUB, 1.5), drawCabins('M-1.4 1.4h1.2v1.2h-1.2ZM.2 1.4h1.2v1.2H.2Z')],
  ]);
}

export const festivalPass: Template = {
  id: 'festivalPass',
  media: { stockId: 'avery-5163', isRotated: true },
  dataSource: { serial: { ...DEFAULT_SERIAL, prefix: 'AG-' }, serialCount: 10 },
  createElements: (die) => [
    createBackground(die, createLinearFill([VIOLET, '#6a219a', PINK, '#ffb347', YELLOW])),
    createPathShape('stars', [drawSparkles([6.5, 30, 1.7], [11.5, 26.6, 0.8], [45.5, 27.4, 1.2], [4.6, 39, 0.8])], {
      fill: YELLOW,
    }),
    createFerrisWheel(),
    createDecoration('landscape', [
      [CREAM, 'M11 54Q8 60 1.5 62.4H3V70H19V62.4H20.5Q14 60 11 54Z'],
      ['#c4176a', 'M11 54Q9.4 60 5.3 62.4V70H9V62.4ZM11 54Q12.6 60 16.7 62.4V70H13V62.4Z'],
      [
        VIOLET,
        'M-1.5 68.4Q25 66 52.3 68.4V103.1H-1.5Z',
        'M11 63Q10.6 66 8.6 68.4H13.4Q11.4 66 11 63Z',
        'M10.85 54.6V50.4L14.4 51.5L11.15 52.6V54.6Z',
        drawRectangle([1.5, 62.2, 19, 0.4]),
      ],
    ]),
    createShape('panel', [4.5, 73, 22, 22], { cornerRadius: 2, fill: CREAM }),
    createText('AFTERGLOW', [3.4, 7, 44, 10], { ...HEADLINE, size: 24.5, align: 'center' }),
    createText('MUSIC & LIGHTS · 23–25 JULY', [3.4, 18, 44, 3], { ...MONO, size: 7, align: 'center', fill: YELLOW }),
    createQrCode('https://example.com/p/{{serial}}', [5.3, 73.8, 20.4], { fill: VIOLET }),
    createText('3-DAY\nPASS', [29.4, 73, 18.4, 14.4], { ...HEADLINE, size: 18, lineHeight: 1.1 }),
    createText('{{serial}}', [29.4, 90.4, 18.4, 4.6], { ...MONO, size: 11, fill: YELLOW }),
    createLine('divider', [29.4, 88.8], [46.2, 88.8], { stroke: { color: PINK, width: 0.4 } }),
  ],
};
