import { createBackground, createDecoration, createPathShape, createText, type DecorationPart } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf } from '../pathShapes';
import { repeatAlongLine, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';
import { createSampleData } from './sampleData';

const NAVY = '#0b1440';
const CORAL = '#ff5a48';
const MAGENTA = '#c92a62';
const LIME = '#d8f55a';
const CREAM = '#fff4dc';
const LURE = [21, 26] as const;
const HEADLINE = { font: 'libre-franklin', weight: 900, italic: true, lineHeight: 1 } as const;

const BODY =
  'M44 28C48 17 59 12 69 13.5C80 15 86 25 88 33V38C85 49 76 57 64 56.5C53 56 44 51 40 41C48 44.5 58 43 63 36C57 31 50 29 44 28Z';
const BELLY = 'M40 41C48 50 72 54 88 36V38C85 49 76 57 64 56.5C53 56 44 51 40 41Z';
const TEETH =
  'M45 28l1.6 6l1.6-5.5ZM49.5 28.8l1 5l2-4.2ZM54 30.4l.5 4l2-3ZM41.6 42l1.8-7.4l1.6 8.4ZM47 43.2l1.8-6l1.4 6.2ZM52.4 43l1-5l1.8 4.4ZM57 41.4l.3-3.8l2 2.6Z';

function drawFin(base: PointTuple, length: number, startAngle: number): string {
  return repeatAroundCircle(drawLeaf([0, 0], length, length / 3, 0), 5, base, { startAngle, stepAngle: 20 });
}

/** A hop cone, as rows of bracts from its tip upward. */
function createHopParts(): DecorationPart[] {
  return [28, 24.8, 21.6, 18.6].map((y, rowIndex) => {
    const stepAngle = 20 + rowIndex * 8;
    const bracts = repeatAroundCircle(drawLeaf([0, 0], 8, 4.2, 0), 3, [LURE[0], y], {
      startAngle: 180 - stepAngle,
      stepAngle,
    });
    return [rowIndex % 2 === 0 ? '#7fcf45' : LIME, bracts];
  });
}

export const varnishBeer: Template = {
  id: 'varnishBeer',
  media: { stockId: 'avery-5164' },
  spotLayers: ['varnish', 'dieline'],
  dataSource: createSampleData('beers.csv', [
    ['Beer', 'Style', 'Hops', 'ABV'],
    ['DEEP GLOW', 'HAZY IPA', 'Cascade + Chinook', '6.4'],
    ['NIGHT BITE', 'BLACK IPA', 'Columbus + Comet', '7.2'],
    ['LOW LIGHT', 'PALE ALE', 'Centennial + Fuggle', '3.8'],
  ]),
  createElements: (die) => [
    createBackground(die, createLinearFill(['#14307a', NAVY, NAVY])),
    createDecoration('animal', [
      [MAGENTA, drawFin([85, 35.5], 14, 50), drawFin([72, 19], 14, -10)],
      ['#3a0f3f', 'M45 28Q45.4 35 41.6 42L56 46L66 36L58 29Z'],
      [CREAM, TEETH],
      [CORAL, BODY, outlineStroke('M58 17C52 2 22 1 21 19', 1.1)],
      ['#ff9660', BELLY],
      [
        MAGENTA,
        drawFin([68, 38.5], 10.5, 66),
        outlineStroke(repeatAlongLine('M69 20q2.4 2 0 4m1.4 1q2.4 2 0 4', 3, [4.4, 1.8]), 0.5),
      ],
      [CREAM, drawCircle([59.5, 23.4], 4.4)],
      [NAVY, drawCircle([58.2, 23.6], 2.4)],
      [LIME, drawCircle([57.3, 22.9], 0.75)],
    ]),
    createDecoration('fruit', createHopParts()),
    createPathShape(
      'rays',
      [
        repeatAroundCircle('M-.4-12L-1.2-18H1.2L.4-12Z', 16, LURE, { startAngle: 42, stepAngle: 21 }),
        drawCircle([92, 10], 3) + drawCircle([87, 15.5], 1.4) + drawCircle([95.5, 17.5], 1),
        drawCircle([33, 52], 2.2) + drawCircle([27.5, 55], 1.1) + drawCircle([91, 53], 1.8),
      ],
      { fill: WHITE, layer: 'varnish' },
    ),
    createPathShape('waves', [`M-2 76${'q2.65-2 5.3 0t5.3 0'.repeat(10)}V87H-2Z`], { fill: '#16307c' }),
    createText('{{Beer}}', [5, 58.5, 91.6, 15], {
      ...HEADLINE,
      size: 41,
      letterSpacing: -0.02,
      align: 'center',
      fill: CREAM,
    }),
    createText('{{Style}}', [6, 77.6, 28, 4.6], { ...HEADLINE, size: 12, fill: LIME }),
    createText('{{Hops}} · {{ABV}}% · 440 ml', [35, 77.6, 60.6, 4.6], {
      font: 'ibm-plex-mono',
      size: 7.5,
      weight: 700,
      align: 'right',
      fill: CREAM,
    }),
    createText('TRENCHLIGHT\nBREWING', [6, 50.4, 20, 6], {
      font: 'ibm-plex-mono',
      size: 6.5,
      weight: 700,
      letterSpacing: 0.08,
      fill: LIME,
    }),
  ],
};
