import { createBackground, createDecoration, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { WHITE } from '../fills';
import { drawCircle, drawRectangle } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';

const PETROL = '#0a4457';
const LIME = '#d3f26a';
const CAPTION = { font: 'roboto-condensed', size: 6, weight: 700, letterSpacing: 0.08, fill: PETROL } as const;
const VALUE = { font: 'ibm-plex-mono', size: 8, weight: 700, fill: PETROL } as const;

const BEAM = 'M4 5.4L6.4 2.4V5.4H65V10.4H9V21.6Q5 19.6 4 12Z';
const SLIDER =
  'M44 4.4H50V2.4L52.4 4.4H58.6Q59.6 4.4 59.6 5.4V11.4H56.6Q55.6 19.6 51.6 21.6V11.4H44Q43 11.4 43 10.4V5.4Q43 4.4 44 4.4Z';

export const calibrationSeal: Template = {
  id: 'calibrationSeal',
  media: { stockId: 'avery-l7160' },
  createElements: (die) => [
    createBackground(die, PETROL),
    createShape('panel', getBleedBox(die, { top: 23.6 }), { fill: WHITE }),
    createShape('highlight', [40.4, 25.2, 20.1, 7.4], { cornerRadius: 1, fill: LIME }),
    createDecoration('illustration', [
      ['#dde8ec', BEAM],
      [
        PETROL,
        repeatAlongLine(drawRectangle([9, 9.1, 0.16, 1.4]), 34, [1, 0]),
        repeatAlongLine(drawRectangle([9, 7.8, 0.2, 2.6]), 7, [5, 0]),
      ],
      ['#93b3bf', SLIDER, drawCircle([58.4, 11.6], 1.4)],
      [LIME, drawRectangle([44.6, 5.9, 13.4, 4], 0.6)],
    ]),
    createPathShape('divider', [drawRectangle([23, 25.8, 0.15, 6.2])], { fill: '#93b3bf' }),
    createText('±0.01', [45.2, 6.2, 12.2, 3.4], { ...VALUE, align: 'center' }),
    createText('CALIBRATED', [9.4, 12.8, 41.8, 8], {
      ...CAPTION,
      size: 22,
      lineHeight: 1,
      letterSpacing: 0.015,
      align: 'center',
      fill: WHITE,
    }),
    createText('DATE', [4, 25.9, 18, 2.6], CAPTION),
    createText('2027-03-12', [4, 28.5, 18, 3.4], VALUE),
    createText('BY', [25, 25.9, 14, 2.6], CAPTION),
    createText('R. Osei', [25, 28.5, 14, 3.4], VALUE),
    createText('NEXT DUE', [42, 25.9, 17.6, 2.6], CAPTION),
    createText('2028-03-12', [42, 28.5, 17.6, 3.4], VALUE),
    createText('Truline Metrology · Cert. 27-0418', [4, 33.4, 35, 2.6], {
      ...CAPTION,
      weight: 400,
      letterSpacing: 0.02,
    }),
    createText('Void if removed', [42, 33.4, 17.6, 2.6], { ...CAPTION, weight: 400, letterSpacing: 0.02 }),
  ],
};
