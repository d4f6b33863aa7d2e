import { createBackground, createDecoration, createShape, createText, type DecorationPart } from '../elements';
import { positionPath, repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const CREAM = '#f8f4e1';
const VERTICAL = { font: 'noto-sans-jp', weight: 700, vertical: true, lineHeight: 1, align: 'center' } as const;
const WAVE_RADIUS = 5.5;

/** The upper half of a ring 0.26 mm wide, centred on the label's left edge. */
function drawWaveLine(centerY: number, radius: number): string {
  const innerRadius = radius - 0.26;
  return `M${-radius} ${centerY}a1 1 0 0 1 ${2 * radius} 0H${innerRadius}a1 1 0 0 0 ${-2 * innerRadius} 0Z`;
}

/** One row of the seigaiha pattern. It covers the lower part of the row above. */
function createWaveRow(rowIndex: number): DecorationPart[] {
  const centerY = 77.5 + rowIndex * 2.9;
  const drawRow = (wave: string): string =>
    repeatAlongLine(positionPath(wave, [(rowIndex % 2) * -WAVE_RADIUS, 0]), 5 + (rowIndex % 2), [2 * WAVE_RADIUS, 0]);
  return [
    ['#2c4a26', drawRow(`M${-WAVE_RADIUS} ${centerY}a1 1 0 0 1 ${2 * WAVE_RADIUS} 0v1H${-WAVE_RADIUS}Z`)],
    ['#a3c178', drawRow([5.5, 4.1, 2.7, 1.3].map((radius) => drawWaveLine(centerY, radius)).join(''))],
  ];
}

export const japaneseTea: Template = {
  id: 'japaneseTea',
  media: { shape: 'pill', w: 44, h: 100 },
  cjkFont: 'noto-sans-jp',
  createElements: (die) => [
    createBackground(die, '#4e7433'),
    createDecoration('waves', Array.from({ length: 11 }, (_, rowIndex) => createWaveRow(rowIndex)).flat()),
    createShape('panel', [13, 10, 18, 51], { cornerRadius: 9, fill: CREAM }),
    createShape('frame', [14.1, 11.1, 15.8, 48.8], { cornerRadius: 7.9, stroke: { color: '#bf9f55', width: 0.2 } }),
    createShape('stamp', [18.6, 44.8, 6.8, 9.8], { cornerRadius: 1, fill: '#c8352a' }),
    createText('玉露', [16, 14, 12, 28], { ...VERTICAL, size: 31, letterSpacing: 0.14, fill: '#1d2c1a' }),
    createText('新茶', [19.4, 45.4, 5.2, 8.6], { ...VERTICAL, size: 10.5, fill: CREAM }),
    createText('京都宇治産', [33.8, 18, 5, 26], { ...VERTICAL, size: 10, letterSpacing: 0.3, fill: CREAM }),
    createText('霧ノ葉茶園', [5.2, 31, 5, 26], { ...VERTICAL, size: 10, letterSpacing: 0.3, fill: '#efe3a8' }),
    createText('GYOKURO · 80 g', [4, 64.8, 36, 3.6], {
      font: 'lora',
      size: 8,
      weight: 700,
      letterSpacing: 0.2,
      align: 'center',
      fill: CREAM,
    }),
  ],
};
