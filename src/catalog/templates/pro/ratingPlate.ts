import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import {
  createBackground,
  createBarcode,
  createDecoration,
  createPathShape,
  createShape,
  createTable,
  createText,
} from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle, drawRectangle } from '../pathShapes';
import { repeatAroundCircle } from '../pathTransforms';
import type { PointTuple, Template } from '../template';
import { createSampleData } from './sampleData';

const BLUE = '#0e3a66';
const SILVER = '#eef1f4';
const SANS = { font: 'roboto-condensed', weight: 700, lineHeight: 1, fill: SILVER } as const;
const MONO = { font: 'ibm-plex-mono', weight: 700, lineHeight: 1 } as const;
const SCREWS: PointTuple[] = [
  [5.4, 5.4],
  [96.2, 5.4],
  [5.4, 45.4],
  [96.2, 45.4],
];
const RATINGS = [
  ['V', 'Hz', 'kW', 'A', 'r/min', 'PF'],
  ['230 D', '50', '{{kW}}', '{{Delta current}}', '{{Speed}}', '{{Power factor}}'],
  ['400 Y', '50', '{{kW}}', '{{Star current}}', '{{Speed}}', '{{Power factor}}'],
];

export const ratingPlate: Template = {
  id: 'ratingPlate',
  media: { stockId: 'avery-5163' },
  dataSource: {
    ...createSampleData('motors.csv', [
      ['Model', 'kW', 'Delta current', 'Star current', 'Speed', 'Power factor', 'Mass'],
      ['KV 132S-4', '5.5', '18.6', '10.7', '1465', '0.83', '64'],
      ['KV 112M-4', '4.0', '13.8', '7.9', '1455', '0.82', '41'],
      ['KV 100L-2', '3.0', '9.9', '5.7', '2905', '0.87', '29'],
    ]),
    serial: { ...DEFAULT_SERIAL, start: 40721, pad: 6, prefix: 'K' },
  },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#b4bcc6', SILVER, '#a9b2bd', '#dfe4e9'], 25)),
    createPathShape(
      'panel',
      [
        'M10 2.4H91.6V5.4A4.6 4.6 0 0 0 96.2 10H99.2V40.8H96.2A4.6 4.6 0 0 0 91.6 45.4V48.4H10V45.4A4.6 4.6 0 0 0 5.4 40.8H2.4V10H5.4A4.6 4.6 0 0 0 10 5.4Z',
      ],
      { fill: BLUE },
    ),
    createDecoration('dots', [
      ['#66717e', ...SCREWS.map((center) => drawCircle(center, 2))],
      [SILVER, ...SCREWS.map((center) => drawCircle(center, 1.65))],
      [
        '#66717e',
        ...SCREWS.map((center, index) =>
          repeatAroundCircle(drawRectangle([-1.1, -0.22, 2.2, 0.44]), 2, center, {
            startAngle: index * 25,
            stepAngle: 90,
          }),
        ),
      ],
    ]),
    createPathShape('logo', [repeatAroundCircle('M0-1.1Q-.4-3.4 1.6-3.9L3.1-2.8Q1-2.7.6-1Z', 7, [17, 8.8])], {
      fill: '#5fd0f0',
    }),
    createPathShape(
      'grid',
      [drawRectangle([14, 15, 24, 5.2], 0.6), drawRectangle([48, 15, 24, 5.2], 0.6), drawRectangle([6, 22, 66, 16.8])],
      { fill: SILVER },
    ),
    createText('KESSVIK', [23, 5, 38, 7.6], {
      ...SANS,
      font: 'roboto',
      size: 21,
      weight: 900,
      italic: true,
      letterSpacing: 0.04,
    }),
    createText('3-PHASE INDUCTION MOTOR\nIEC 60034-1', [58, 5.8, 31, 6], {
      ...SANS,
      size: 6.5,
      lineHeight: 1.25,
      align: 'right',
    }),
    createText('TYPE', [6, 16, 7.6, 3.2], { ...SANS, size: 7.5 }),
    createText('{{Model}}', [15, 15.6, 22, 4], { ...MONO, size: 10, align: 'center' }),
    createText('S/N', [42, 16, 5.6, 3.2], { ...SANS, size: 7.5 }),
    createText('{{serial}}', [49, 15.6, 22, 4], { ...MONO, size: 10, align: 'center' }),
    createTable(RATINGS, [6, 22, 16.8], {
      columns: [13, 9, 10, 11, 12, 11].map((width) => ({ width, align: 'center' })),
      font: 'roboto-condensed',
      size: 9,
      rowHeightMode: 'fixed',
      headerRow: true,
      headerColor: '#a9dff0',
      stroke: { color: BLUE, width: 0.35 },
    }),
    createShape('frame', [74.6, 15, 21.4, 23.8], { cornerRadius: 0.6, fill: SILVER }),
    createBarcode('datamatrix', '{{Model}}/{{serial}}', [75.3, 15.4, 20, 20], { showText: false, moduleWidth: 0.9 }),
    createText('SCAN FOR SERVICE', [75.3, 35.5, 20, 2.4], { ...SANS, size: 5.5, align: 'center', fill: BLUE }),
    createText('IP55 · INS. CL. F · DUTY S1 · {{Mass}} kg · example.com', [13, 41.6, 75.6, 4], {
      ...SANS,
      size: 8,
      letterSpacing: 0.08,
      align: 'center',
    }),
  ],
};
