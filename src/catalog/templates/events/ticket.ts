import {
  createBackground,
  createDecoration,
  createLine,
  createPathShape,
  createQrCode,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { drawSparkles } from '../pathShapes';
import type { Template } from '../template';

const TEAL = '#0f3341';
const CREAM = '#fdf2da';
const YELLOW = '#f4cf78';
const ORANGE = '#f09146';
const TITLE = { font: 'playfair-display', size: 31, weight: 700, italic: true, lineHeight: 1 } as const;
const CAPITALS = { font: 'oswald', size: 10, weight: 700, letterSpacing: 0.05 } as const;

/** A quarter disc around the bottom end of the tear line, continued into the bleed and under the stub. */
function drawQuadrant(radius: number): string {
  return `M${72 - radius} 51.5V50A${radius} ${radius} 0 0 1 72 ${50 - radius}H73V51.5Z`;
}

export const ticket: Template = {
  id: 'ticket',
  media: { shape: 'rect', w: 100, h: 50 },
  createElements: (die) => [
    createBackground(die, TEAL),
    createDecoration('arch', [
      ['#17616a', drawQuadrant(33)],
      ['#2a9b92', drawQuadrant(27)],
      [YELLOW, drawQuadrant(21)],
      [ORANGE, drawQuadrant(15)],
      ['#df4e38', drawQuadrant(9)],
    ]),
    createShape('stub', getBleedBox(die, { left: 72 }), { fill: CREAM }),
    createLine('tearLine', [72, -1.5], [72, 51.5], { stroke: { color: TEAL, width: 0.5, dash: 'dashed' } }),
    createPathShape('stars', [drawSparkles([64, 8.4, 2.5], [59.4, 13, 1.1])], { fill: YELLOW }),
    createText('THE LANTERN ROOM PRESENTS', [6, 6.2, 52, 3.6], {
      font: 'oswald',
      size: 8,
      letterSpacing: 0.16,
      fill: YELLOW,
    }),
    createText('Midnight', [6, 12.4, 48, 11.4], { ...TITLE, fill: CREAM }),
    createText('Jazz', [7, 24, 34, 11.4], { ...TITLE, fill: ORANGE }),
    createText('FRI 14 MAY · 10 PM', [6, 41, 32, 4], { ...CAPITALS, size: 9, fill: CREAM }),
    createText('ADMIT ONE', [75, 6, 22, 4.6], { ...CAPITALS, align: 'center', fill: TEAL }),
    createQrCode('https://example.com/t/0142', [74, 12.6, 24], { fill: TEAL }),
    createText('No. 0142', [75, 39, 22, 5], { ...CAPITALS, size: 11, align: 'center', fill: '#c53b29' }),
  ],
};
