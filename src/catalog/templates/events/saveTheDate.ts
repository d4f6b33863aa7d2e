import {
  createArcText,
  createBackground,
  createCircle,
  createDecoration,
  createPathShape,
  createSymbol,
  createText,
} from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle, drawLeaf } from '../pathShapes';
import { createMirroredPair, repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';

const NAVY = '#1e3550';
const GOLD = '#e9cd92';
const CENTER = [19.05, 19.05] as const;
const CAPITALS = { font: 'lora', size: 6.2, weight: 700, letterSpacing: 0.28, fill: GOLD } as const;

/** The uneven edge of poured sealing wax. */
const WAX =
  'M19 1.6C23 1 25 3.2 28 4C32 5.4 32.6 8.6 34.6 11.4C37 14.6 36 17.6 36.4 20.6C36.6 25 34 27 32.4 30C30 33.6 27 34 24 35.6C20.4 37.2 17.6 36 14.6 35.8C10.4 35.2 9 32.8 6.4 30.8C3.2 28 3.2 25 2 22C.8 18 2.4 15.6 3 12.6C4.4 8.6 7 7.6 9.2 5.2C12.4 2.2 15.6 2.4 19 1.6Z';

export const saveTheDate: Template = {
  id: 'saveTheDate',
  media: { stockId: 'avery-8293' },
  createElements: (die) => [
    createBackground(die, '#f6efe2'),
    createPathShape('seal', [WAX], { fill: createLinearFill(['#6f93b5', '#35567a', NAVY], 55) }),
    createCircle('ring', CENTER, 14.6, { fill: createLinearFill(['#14263c', '#7c9fc0'], 55) }),
    createCircle('panel', CENTER, 13.8, { fill: createLinearFill(['#28466a', '#34567c'], 55) }),
    createDecoration('ornament', [
      [GOLD, repeatAroundCircle(drawCircle([0, -9], 0.17), 56, CENTER)],
      [
        GOLD,
        ...createMirroredPair(
          repeatAroundCircle(drawLeaf([0, -11.3], 2.1, 0.8, 58) + drawLeaf([0, -11.3], 2.1, 0.8, 130), 4, CENTER, {
            startAngle: 243,
            stepAngle: 9,
          }),
          CENTER[0],
        ),
      ],
    ]),
    createSymbol('symbol', 'heart', [17.85, 23.4, 2.4], { fill: GOLD }),
    createArcText('SAVE THE DATE', { center: CENTER, radius: 11.3, chord: 21.6 }, CAPITALS),
    createArcText('04.09.2027', { center: CENTER, radius: -11.3, chord: 18 }, CAPITALS),
    createText('A&R', [11.05, 15, 16, 7], {
      font: 'playfair-display',
      size: 17,
      letterSpacing: 0.04,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: createLinearFill(['#fbeec8', '#dcb66c']),
    }),
  ],
};
