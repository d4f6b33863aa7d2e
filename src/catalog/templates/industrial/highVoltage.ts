import { createBackground, createDecoration, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { createMirroredPair, positionPath } from '../pathTransforms';
import type { Template } from '../template';

const YELLOW = '#ffd200';
const CHARCOAL = '#141414';
const AXIS_X = 50.8;
const HEADING = { font: 'roboto', weight: 900, lineHeight: 1, align: 'center' } as const;

const TRIANGLE = 'M48.2 6.5A3 3 0 0 1 53.4 6.5L74.8 43.5A3 3 0 0 1 72.2 48H29.4A3 3 0 0 1 26.8 43.5Z';
const BOLT = 'M50.6 19H55L50.2 29.4L56.4 27.6L51.4 38L53.8 37.8L48.6 43.2L47.4 35.8L49.2 37.4L51.8 31.8L45.4 33.6Z';
const HALF_PYLON =
  'M0-33L1.5-28M1.5-28L2-15M2-15L6 0M0-28H1.5M1.5-28L6.4-25.6M6.4-25.6H0M1.7-21.4L8.4-19M8.4-19H0M6.2-25.6V-23.6M8.2-19V-17';
const HALF_BRACING = 'M-1.6-25.6L1.8-19M-1.8-19L2-15M0-15H2M-2-15L3.7-8.6M0-8.6H3.7M-3.7-8.6L6 0';
const CABLES = 'M-1.5 30Q3 30 7.3 28.4M19.7 28.4Q28 32.6 38 32M-1.5 36.4Q2 36.4 5.3 35M21.7 35Q27 38.4 35 38.4';

function drawPowerLine(): string[] {
  const pylon = createMirroredPair(outlineStroke(HALF_PYLON, 0.55) + outlineStroke(HALF_BRACING, 0.35), 0);
  return [...pylon.map((pathData) => positionPath(pathData, [13.5, 52.2])), outlineStroke(CABLES, 0.3)];
}

export const highVoltage: Template = {
  id: 'highVoltage',
  media: { stockId: 'avery-5164' },
  createElements: (die) => [
    createBackground(die, YELLOW),
    createPathShape(
      'illustration',
      drawPowerLine().flatMap((pathData) => createMirroredPair(pathData, AXIS_X)),
      { fill: '#8f6a00' },
    ),
    createShape('panel', getBleedBox(die, { top: 52 }), { fill: CHARCOAL }),
    createDecoration('warning', [
      [CHARCOAL, TRIANGLE],
      [YELLOW, 'M50.8 8.8L71.5 44.6H30.1Z'],
      [CHARCOAL, BOLT],
    ]),
    createPathShape('lines', createMirroredPair('M7.8 57.7H31V58.3H7.8Z', AXIS_X), { fill: YELLOW }),
    createText('DANGER', [33, 54.8, 35.6, 6.4], { ...HEADING, size: 17, letterSpacing: 0.22, fill: WHITE }),
    createText('HIGH VOLTAGE', [4.8, 61.6, 92, 13], { ...HEADING, size: 35.5, fill: YELLOW }),
    createText('11,000 volts · Authorised persons only', [6, 75, 89.6, 5], {
      ...HEADING,
      size: 12,
      weight: 700,
      fill: WHITE,
    }),
  ],
};
