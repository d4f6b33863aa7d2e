import {
  createArcText,
  createBackground,
  createDecoration,
  createPathShape,
  createText,
  type DecorationPart,
} from '../elements';
import { drawLeaf } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';

const PLUM = '#35164a';
const CREAM = '#fff3d6';
const CENTER = [19.05, 19.05] as const;

const PETAL = 'M0 0C-3.6-2-4-7.6 0-10C4-7.6 3.6-2 0 0Z';
const STIGMA = 'M-.15-2Q-.1-8-.75-11.6Q0-12.2.75-11.6Q.2-8 .15-2Z';

function createCrocusParts(base: PointTuple, scale: number, rotation: number): DecorationPart[] {
  const transformPath = (pathData: string): string => positionPath(pathData, base, { scale, rotation });
  const drawFan = (pathData: string, count: number, stepAngle: number): string =>
    transformPath(
      repeatAroundCircle(pathData, count, [0, 0], { startAngle: ((1 - count) * stepAngle) / 2, stepAngle }),
    );
  return [
    [CREAM, transformPath('M-1.2-1H1.2Q.3 2 .4 9H-.4Q-.3 2-1.2-1Z')],
    ['#56278c', drawFan(PETAL, 2, 28)],
    ['#e02a1b', drawFan(STIGMA, 3, 15)],
    ['#8650c4', drawFan(positionPath(PETAL, [0, 0], { scale: 0.9 }), 2, 72)],
    ['#c3a0ec', transformPath(positionPath(PETAL, [0, 0.3], { scale: 0.68 }))],
    ['#8650c4', drawFan(drawLeaf([0, 0], 4.4, 0.2, 0), 3, 14)],
  ];
}

export const spiceLid: Template = {
  id: 'spiceLid',
  media: { stockId: 'avery-8293' },
  createElements: (die) => [
    createBackground(die, '#ffc640'),
    createPathShape('rays', [repeatAroundCircle('M0 0L-1.4-21H1.4Z', 24, CENTER)], { fill: '#ffd970' }),
    createDecoration('leaves', [
      ['#3f7340', ...createMirroredPair(drawLeaf([18, 23], 8, 0.9, -30) + drawLeaf([11, 23], 10, 0.9, -62), CENTER[0])],
    ]),
    createDecoration('flowers', [
      ...createCrocusParts([10.4, 17.6], 0.6, -24),
      ...createCrocusParts([27.7, 17.6], 0.6, 24),
      ...createCrocusParts([CENTER[0], 15], 1, 0),
    ]),
    createPathShape('panel', ['M-1.5 22.4Q19.05 17.6 39.6 22.4V39.6H-1.5Z'], { fill: PLUM }),
    createText('Saffron', [5.5, 22, 27.1, 7], {
      font: 'lora',
      size: 18.5,
      weight: 700,
      italic: true,
      lineHeight: 1,
      align: 'center',
      fill: CREAM,
    }),
    createArcText(
      'WHOLE THREADS',
      { center: CENTER, radius: -15.4, chord: 23 },
      { font: 'roboto-condensed', size: 5.8, weight: 700, letterSpacing: 0.2, fill: '#ffc640' },
    ),
  ],
};
