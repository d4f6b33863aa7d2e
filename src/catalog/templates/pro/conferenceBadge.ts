import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createPathShape, createQrCode, createShape, createText, getBleedBox } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { drawRectangle } from '../pathShapes';
import type { Template } from '../template';
import { addShowRule } from './rules';
import { createSampleData } from './sampleData';

const INK = '#150f2e';
const SANS = { font: 'libre-franklin', lineHeight: 1, fill: INK } as const;
const MONO = { font: 'ibm-plex-mono', weight: 700, lineHeight: 1 } as const;
const ROLE_COLORS = { Speaker: '#ff7a59', Sponsor: '#ffd04d', Crew: '#4fe0b5' };

/** One bar of an audio waveform. */
function drawWaveformBar(index: number): string {
  const envelope = Math.sin((Math.PI * (index + 0.5)) / 27);
  const height = 1.7 + 20 * envelope * (0.25 + 0.75 * Math.abs(Math.cos(index * 0.47 - 0.3)));
  return drawRectangle([7 + index * 2.652, 29 - height / 2, 1.7, height], 0.85);
}

export const conferenceBadge: Template = {
  id: 'conferenceBadge',
  media: { stockId: 'avery-5164', isRotated: true },
  dataSource: {
    ...createSampleData('attendees.csv', [
      ['First name', 'Last name', 'Company', 'Job', 'Role'],
      ['Amara', 'Nwosu', 'Lowfield Audio', 'Head of Research', 'SPEAKER'],
      ['Jonas', 'Lindqvist', 'Studio Varde', 'Sound Designer', 'ATTENDEE'],
      ['Mei', 'Takahashi', 'Oakline Labs', 'Founder', 'SPONSOR'],
      ['Rafael', 'Duarte', 'Wavelength', 'Stage Manager', 'CREW'],
      ['Zoë', 'Marchetti', 'Radio Tern', 'Producer', 'ATTENDEE'],
      ['Idris', 'Rahman', 'Fathom Works', 'Acoustic Engineer', 'SPEAKER'],
    ]),
    serial: { ...DEFAULT_SERIAL, start: 101 },
  },
  createElements: (die) => [
    createShape('header', getBleedBox(die, { bottom: 43 }), { fill: INK }),
    createPathShape('waves', [Array.from({ length: 27 }, (_, index) => drawWaveformBar(index)).join('')], {
      fill: createLinearFill(['#45d5ff', '#9a6bff', '#ff5c9d', '#ffb347'], 0),
    }),
    createShape('band', getBleedBox(die, { top: 88 }), { fill: '#c9bbff' }),
    ...Object.entries(ROLE_COLORS).flatMap(([role, fill]) =>
      addShowRule(['Role', 'equals', role], createShape('band', getBleedBox(die, { top: 88 }), { fill })),
    ),
    createText('wavelength', [7, 6.4, 48, 8.4], { ...SANS, size: 22, weight: 900, letterSpacing: -0.03, fill: WHITE }),
    createText('LISBON\n6–8 OCT', [58, 7.2, 19.7, 7], {
      ...MONO,
      size: 7.5,
      lineHeight: 1.25,
      align: 'right',
      fill: '#c9bbff',
    }),
    createText('{{First name}}', [6.6, 47.4, 71, 15], { ...SANS, size: 41, weight: 900, letterSpacing: -0.03 }),
    createText('{{Last name}}', [7, 62.4, 49, 8], { ...SANS, size: 21 }),
    createText('{{Company}}', [7, 75, 48, 4.4], { ...MONO, size: 10.5, fill: '#5b35d5' }),
    createText('{{Job}}', [7, 79.8, 48, 4], { ...SANS, size: 9 }),
    createQrCode('https://example.com/a/{{serial}}', [57.6, 63.4, 22.8], { fill: INK }),
    createText('{{Role}}', [7, 91.2, 52, 7], { ...SANS, size: 17, weight: 900, letterSpacing: 0.14 }),
    createText('#{{serial}}', [60, 91.2, 17.7, 7], { ...MONO, size: 11, align: 'right', fill: INK }),
  ],
};
