import { DEFAULT_SERIAL } from '../../../engine/merge/dataSourceEdits';
import { createBackground, createPathShape, createShape, createText, getBleedBox } from '../elements';
import { createLinearFill } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawLeaf } from '../pathShapes';
import { repeatAlongLine } from '../pathTransforms';
import type { Template } from '../template';
import { addFoilCopies, FOIL_GOLD } from './foilCopies';
import { drawPolarCurve } from './polarCurve';
import { createSampleData } from './sampleData';

const IVORY = '#f7eedb';
const OXBLOOD = '#3d0a1a';
const SUMMIT = [52, 27] as const;
const CAPITALS = { font: 'lora', letterSpacing: 0.22, lineHeight: 1 } as const;
const DISPLAY = { font: 'playfair-display', lineHeight: 1 } as const;

function drawContour(index: number): string {
  return drawPolarCurve(SUMMIT, 36, (angle) => {
    const ridges = 0.13 * Math.sin(3 * angle + index * 0.13) + 0.08 * Math.sin(5 * angle + 2 - index * 0.16);
    const spread = 1.13 - 0.36 * Math.sin(angle) + 0.12 * Math.cos(angle) - 0.13 * Math.cos(2 * angle);
    return 12.5 + index * 1.75 * (spread + ridges);
  });
}

function drawGrapes(): string[] {
  const rows = [3, 4, 3, 2, 1].map((count, rowIndex) =>
    repeatAlongLine(drawCircle([53.4 - count * 1.4, 24.6 + rowIndex * 2.42], 1.22), count, [2.8, 0]),
  );
  const stem = outlineStroke('M52 23Q52 19.6 49.8 18.4', 0.4);
  return [...rows, stem, drawLeaf([52.3, 22.2], 6, 2.6, 58), drawLeaf([51.4, 22.3], 4.6, 1.8, -74)];
}

export const reserveWine: Template = {
  id: 'reserveWine',
  media: { shape: 'rect', w: 82, h: 112 },
  spotLayers: ['foil', 'dieline'],
  dataSource: {
    ...createSampleData('cellar.csv', [
      ['Wine', 'Vintage', 'Parcel', 'ABV', 'Bottles'],
      ['Gran Reserva', '2019', 'Tempranillo, grown at 812 m', '14.5', '6'],
      ['Viñas Viejas', '2021', 'Garnacha, grown at 740 m', '14', '6'],
      ['La Umbría', '2022', 'Graciano, grown at 655 m', '13.5', '3'],
    ]),
    quantityColumn: 'Bottles',
    serial: DEFAULT_SERIAL,
  },
  createElements: (die) => [
    createBackground(die, createLinearFill(['#6b1230', OXBLOOD, '#2a0612'], 110)),
    createShape('footer', getBleedBox(die, { top: 97 }), { fill: IVORY }),
    ...addFoilCopies(
      createPathShape(
        'landscape',
        Array.from({ length: 17 }, (_, index) => drawContour(index)),
        {
          stroke: { color: FOIL_GOLD, width: 0.26 },
        },
      ),
      createPathShape('fruit', drawGrapes(), { fill: FOIL_GOLD }),
      createShape('divider', getBleedBox(die, { top: 96.4, bottom: 97.4 }), { fill: FOIL_GOLD }),
    ),
    createText('ALTO DE MIRELA', [7, 69.5, 52, 4], { ...CAPITALS, size: 9, weight: 700, fill: FOIL_GOLD }),
    createText('{{Wine}}', [6.6, 74.6, 68.4, 12], { ...DISPLAY, size: 31, fill: IVORY }),
    createText('{{Parcel}}', [7, 87.4, 68, 4], { ...DISPLAY, size: 9.5, italic: true, fill: '#e9c4b8' }),
    createText('{{Vintage}}', [7, 101, 26, 7], { ...CAPITALS, size: 18, letterSpacing: 0.1, fill: OXBLOOD }),
    createText('BOTTLE No. {{serial}}\n750 ML · {{ABV}}% VOL', [35, 101, 40, 7], {
      ...CAPITALS,
      size: 6.2,
      lineHeight: 1.5,
      align: 'right',
      fill: OXBLOOD,
    }),
  ],
};
