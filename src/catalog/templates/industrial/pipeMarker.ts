import { createBackground, createPathShape, createText } from '../elements';
import { WHITE } from '../fills';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const GREEN = '#00753f';
const CONDENSED = {
  font: 'roboto-condensed',
  size: 10,
  weight: 700,
  lineHeight: 1,
  letterSpacing: 0.1,
  fill: WHITE,
} as const;

export const pipeMarker: Template = {
  id: 'pipeMarker',
  media: { stockId: 'avery-l7163' },
  createElements: (die) => [
    createBackground(die, GREEN),
    createPathShape('waves', [repeatAlongLine(`M-1.5 0${'q2.125-2 4.25 0t4.25 0'.repeat(12)}`, 13, [0, 3.175])], {
      stroke: { color: '#006535', width: 1.2 },
    }),
    // Unlocked and centred on the label, so that a 180° rotation reverses the flow direction.
    createPathShape(
      'arrow',
      [
        'M12 10.55H80V3.55L95.5 19.05L80 34.55V27.55H12L17 19.05Z',
        repeatAlongLine('M3.56 10.55h2.2l5 8.5l-5 8.5h-2.2l5-8.5Z', 2, [4.2, 0]),
      ],
      { fill: WHITE, locked: false },
    ),
    createText('COOLING WATER', [19, 13.8, 61.06, 10.5], {
      ...CONDENSED,
      font: 'oswald',
      size: 25,
      letterSpacing: 0.015,
      align: 'center',
      fill: '#005233',
    }),
    createText('SUPPLY TO CHILLER 2', [19.8, 4.2, 58, 4], CONDENSED),
    createText('CW-104 · DN 50 · 6 bar', [19.8, 29.9, 58, 4], CONDENSED),
  ],
};
