import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createArcText, createBackground, createCircle, createPathShape, createText } from '../elements';
import { drawSparkles } from '../pathShapes';
import { repeatAroundCircle } from '../pathTransforms';
import type { Template } from '../template';
import { drawPolarCurve } from './polarCurve';

const MIDNIGHT = '#10162f';
const IVORY = '#f8f2e2';
const COPPER = '#f0a878';
const CENTER = [30, 30] as const;
const CAPITALS = {
  font: 'lora',
  weight: 700,
  letterSpacing: 0.26,
  lineHeight: 1,
  align: 'center',
  fill: MIDNIGHT,
} as const;

/** Interlaced sine waves around `radius`, as engraved on a banknote. */
function drawGuilloche(radius: number, amplitude: number, lobeCount: number, strandCount: number): string {
  const strand = drawPolarCurve([0, 0], lobeCount * 6, (angle) => radius + amplitude * Math.cos(lobeCount * angle));
  return repeatAroundCircle(strand, strandCount, CENTER, { stepAngle: 360 / lobeCount / strandCount });
}

export const limitedEdition: Template = {
  id: 'limitedEdition',
  media: { stockId: 'herma-4477' },
  dataSource: { serial: { ...DEFAULT_SERIAL, pad: 2 }, serialCount: 48 },
  createElements: (die) => [
    createBackground(die, MIDNIGHT),
    createPathShape('pattern', [drawGuilloche(23.6, 5.2, 9, 6)], { stroke: { color: '#56c8c4', width: 0.15 } }),
    createPathShape('ornament', [drawGuilloche(23.6, 3, 9, 2)], { stroke: { color: COPPER, width: 0.4 } }),
    createCircle('seal', CENTER, 18.2, { fill: IVORY }),
    createCircle('ring', CENTER, 12.4, { stroke: { color: '#b4582a', width: 0.2 } }),
    createPathShape('stars', [drawSparkles([14.8, 30.6, 1.1], [45.2, 30.6, 1.1])], { fill: '#b4582a' }),
    createArcText('LIMITED EDITION', { center: CENTER, radius: 15.2, chord: 30 }, { ...CAPITALS, size: 7.5 }),
    createArcText(
      'HALDEN PRINT ROOM',
      { center: CENTER, radius: -15.2, chord: 29.6 },
      { ...CAPITALS, size: 6, weight: 400 },
    ),
    createText('No.', [25, 20, 10, 3.6], { font: 'lora', size: 8, italic: true, align: 'center', fill: '#9c4519' }),
    createText('{{serial}}', [20, 23.6, 20, 12.4], { ...CAPITALS, size: 34, letterSpacing: 0 }),
    createText('of 48', [23, 35.8, 14, 4], { font: 'lora', size: 9, italic: true, align: 'center', fill: '#9c4519' }),
  ],
};
