import {
  createCircle,
  createDecoration,
  createLine,
  createShape,
  createText,
  getBleedBox,
  type DecorationPart,
} from '../elements';
import { createLinearFill } from '../fills';
import { drawCircle, drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';
import { createSampleData } from './sampleData';

const INK = '#22304a';
const CREAM = '#fff6e6';
const QUAY_Y = 31;
const HOUSE_WIDTH = 8;

/** Each gable is a relative path from the left eave to the right one. */
const HOUSES = [
  { color: '#d9553b', floorCount: 3, gable: 'h1.2v-1.6h1.2v-1.6h1v-1.4h1.2v1.4h1v1.6h1.2v1.6h1.2' },
  { color: INK, floorCount: 4, gable: 'q2.2-.4 2.2-3.2a1.8 1.8 0 0 1 3.6 0q0 2.8 2.2 3.2' },
  { color: '#e9a62f', floorCount: 2, gable: 'l4-5.6l4 5.6' },
  { color: '#2f8078', floorCount: 3, gable: 'a2.2 2.2 0 0 0 2.2-2.2v-1.6l1.8-1.4l1.8 1.4v1.6a2.2 2.2 0 0 0 2.2 2.2' },
];

function createHouseParts({ color, floorCount, gable }: (typeof HOUSES)[number], index: number): DecorationPart[] {
  const x = 2.6 + index * (HOUSE_WIDTH + 0.3);
  const eaveY = QUAY_Y - 5.4 - floorCount * 3.6;
  const windowRow = repeatAlongLine(drawRectangle([x + 1.1, eaveY + 1.2, 1.3, 2.3]), 3, [2.25, 0]);
  const door = `M${x + 3} ${QUAY_Y}v-2.8a1 1 0 0 1 2 0v2.8Z`;
  return [
    [color, `M${x} ${QUAY_Y}V${eaveY}${gable}V${QUAY_Y}Z`],
    [CREAM, repeatAlongLine(windowRow, floorCount, [0, 3.6]) + door + drawCircle([x + 4, eaveY - 1.7], 0.7)],
  ];
}

export const addressMerge: Template = {
  id: 'addressMerge',
  media: { stockId: 'avery-l7163' },
  dataSource: {
    ...createSampleData('addresses.csv', [
      ['Name', 'Company', 'Street', 'Town', 'Postcode'],
      ['Harriet Okonkwo', 'Fernhill Bindery', '14 Lantern Yard', 'Bristol', 'BS1 9ZZ'],
      ['Tom & Ana Whitlock', '', '7 Heron Walk', 'Norwich', 'NR2 9ZX'],
      ['Dr Samir Haddad', 'Millrace Surgery', '120 Cooper’s Row', 'York', 'YO1 0ZY'],
      ['Freya MacAllister', '', '3 Selkie Wynd', 'Edinburgh', 'EH6 0ZW'],
    ]),
    optionalFields: ['Company'],
  },
  createElements: (die) => [
    createShape('sky', getBleedBox(die, { right: 38 }), { fill: createLinearFill(['#ffe7c2', '#fbc3ac']) }),
    createCircle('sun', [25.6, 10.4], 5.4, { fill: CREAM }),
    createDecoration('illustration', HOUSES.flatMap(createHouseParts)),
    createDecoration('waves', [
      ['#7fbcc4', drawRectangle(getBleedBox(die, { top: QUAY_Y, right: 38 }))],
      [INK, drawRectangle(getBleedBox(die, { top: QUAY_Y, right: 38, bottom: QUAY_Y + 0.9 }))],
      [
        CREAM,
        repeatAlongLine(
          drawRectangle([4, 33.2, 5.2, 0.45], 0.22) + drawRectangle([5.2, 34.8, 2.8, 0.45], 0.22),
          4,
          [8.3, 0],
        ),
      ],
    ]),
    createLine('divider', [43, 31.4], [95, 31.4], { stroke: { color: '#d9553b', width: 0.25 } }),
    createText('{{Name}}', [43, 4.4, 52, 6.4], { font: 'lora', size: 14, weight: 700, fill: INK }),
    createText('{{Company}}\n{{Street}}\n{{Town}}\n{{Postcode}}', [43, 11.4, 52, 18], {
      font: 'libre-franklin',
      size: 9.5,
      lineHeight: 1.3,
      verticalAlign: 'top',
      fill: INK,
    }),
    createText('From Gable & Quay, 2 Canal Side, Bath BA2 0ZZ', [43, 32.5, 52, 3], {
      font: 'lora',
      size: 6.2,
      italic: true,
      fill: INK,
    }),
  ],
};
