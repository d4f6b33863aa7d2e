import {
  createBackground,
  createBarcode,
  createCircle,
  createPathShape,
  createShape,
  createText,
  getBleedBox,
} from '../elements';
import { WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawRectangle } from '../pathShapes';
import { createMirroredPair, positionPath, repeatAlongLine } from '../pathTransforms';
import type { BoxTuple, Template, TemplateElement } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const CHARCOAL = '#171615';
const IVORY = '#f5efe4';
const SIZES = ['XS', 'S', 'M', 'L', 'XL'];
const SANS = { font: 'libre-franklin', lineHeight: 1, align: 'center', fill: CHARCOAL } as const;
const SERIF = { ...SANS, font: 'playfair-display' } as const;

const NEEDLE = 'M0 13L-.75-10.5Q-.8-13 0-13T.75-10.5ZM0-12.2Q-.6-10.6 0-8.6Q.6-10.6 0-12.2Z';
const THREAD =
  'M39 21C36 17 33 16.4 30.4 18C24 22 13 17 14 24C15 30 34 23 35 30C35.6 35 27 35.6 28.6 32C30 29.6 35 36 40 35';

/** The size that the record names is circled. */
function createSizeOption(size: string, index: number): TemplateElement[] {
  const x = 9 + index * 8;
  const box: BoxTuple = [x - 2.6, 69.4, 5.2, 3.2];
  return [
    createText(size, box, { ...SANS, size: 6.5 }),
    ...addShowRule(
      ['Size', 'equals', size],
      createCircle('marker', [x, 71], 2.8, { stroke: { color: '#9a7326', width: 0.35 } }),
    ),
  ];
}

export const garmentTag: Template = {
  id: 'garmentTag',
  media: { shape: 'swing', w: 50, h: 94, holeDiameter: 4 },
  spotLayers: ['foil', 'varnish', 'dieline'],
  dataSource: createSampleData('collection.csv', [
    ['Garment', 'Fabric', 'Size', 'Price', 'EAN'],
    ['The Wrap Coat', 'CAMEL · PURE CASHMERE', 'M', '£640', '9524107001018'],
    ['The Wrap Coat', 'CAMEL · PURE CASHMERE', 'L', '£640', '9524107001025'],
    ['The Bias Dress', 'INK · MULBERRY SILK', 'S', '£385', '9524107002152'],
    ['The Roll Neck', 'OAT · MERINO WOOL', 'XS', '£190', '9524107003302'],
    ['The Roll Neck', 'OAT · MERINO WOOL', 'XL', '£190', '9524107003340'],
  ]),
  createElements: (die) => [
    createBackground(die, IVORY),
    createShape('header', getBleedBox(die, { bottom: 55 }), { fill: CHARCOAL }),
    createPathShape(
      'pattern',
      createMirroredPair(repeatAlongLine('M-1.5 4l3.5 3l3-2.6v.45l-3 2.6l-3.5-3Z', 37, [0, 1.3]), 25),
      { fill: WHITE, layer: 'varnish' },
    ),
    ...addFoilCopies(
      createPathShape(
        'emblem',
        [
          positionPath(NEEDLE, [25.2, 27], { rotation: 30 }),
          outlineStroke(THREAD, 0.25),
          outlineStroke(drawCircle([25, 8], 3), 0.7),
          drawRectangle(getBleedBox(die, { top: 54.6, bottom: 55.3 })),
        ],
        { fill: FOIL_GOLD },
      ),
    ),
    createText('AVELINE', [7, 40.6, 36, 7], { ...SERIF, size: 18, letterSpacing: 0.16, fill: IVORY }),
    createText('ATELIER · LONDON', [8, 48.4, 34, 2.4], { ...SANS, size: 5.2, letterSpacing: 0.34, fill: FOIL_GOLD }),
    createText('{{Garment}}', [4, 58, 42, 5.2], { ...SERIF, size: 13, italic: true }),
    createText('{{Fabric}}', [4, 63.8, 42, 2.4], { ...SANS, size: 5.2, letterSpacing: 0.18 }),
    ...SIZES.flatMap(createSizeOption),
    createBarcode('ean13', '{{EAN}}', [3, 77.4, 30.6, 13], { moduleWidth: 0.27, fill: CHARCOAL }),
    createText('{{Price}}', [34, 79.6, 12.6, 7], { ...SANS, size: 12.5 }),
  ],
};
