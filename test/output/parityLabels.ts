import { FONT_IDS } from '../../src/engine/document/elementSchema';
import { buildBitmap, encodeJpeg, encodePng } from '../support/bitmaps';
import { buildSolidFill } from '../support/documents';

const STOPS = [
  { color: '#b3122f', pos: 0.1 },
  { color: '#f5a300', pos: 0.5 },
  { color: '#0f5c8c', pos: 0.9 },
];
const LINEAR_FILL = { kind: 'linear', angle: 30, stops: STOPS };
const RADIAL_FILL = { kind: 'radial', stops: STOPS };
const GREEN_FILL = buildSolidFill('#0f5c4a');
const STROKE = { color: '#241933', width: 0.5 };
const SHADOW = { dx: 0.8, dy: 1, blur: 1.2, color: '#000000b0' };
const VECTOR = {
  width: 24,
  height: 24,
  paths: [
    { data: 'M2 2H22V22H2Z M7 12a5 5 0 0 1 10 0a5 5 0 0 1-10 0Z', fillRule: 'evenodd' },
    { data: 'M2 22Q12 10 22 22Z', color: '#f5a300' },
  ],
};

export const PARITY_ASSETS = {
  'photo.jpg': encodeJpeg(
    buildBitmap(400, 200, (x, y) => [x * 0.6, y, Math.hypot(x - 170, y - 70) < 50 ? 0 : 255, 255]),
  ),
  'logo.png': encodePng(buildBitmap(120, 120, (x, y) => [200, y * 2, 40, Math.hypot(x - 60, y - 60) < 55 ? x * 2 : 0])),
};

/** 3 × 2 inches: a whole number of pixels at 300 dpi, so that no rasteriser stretches the page. */
export const PARITY_DIE_SIZE = { w: 76.2, h: 50.8 };

function arrangeInGrid(columnCount, elements) {
  const cellWidth = PARITY_DIE_SIZE.w / columnCount;
  const cellHeight = PARITY_DIE_SIZE.h / Math.ceil(elements.length / columnCount);
  return elements.map((element, index) => ({
    x: (index % columnCount) * cellWidth + 1,
    y: Math.floor(index / columnCount) * cellHeight + 1,
    w: cellWidth - 2,
    h: cellHeight - 2,
    ...element,
  }));
}

/** Elements by label name. Together they use every element type, style, font and symbology. */
export const PARITY_LABELS = {
  'several font subsets': arrangeInGrid(1, [
    {
      type: 'text',
      font: 'noto-sans-sc',
      size: 11,
      content: String.fromCharCode(...Array.from({ length: 170 }, (_, index) => 0x4e00 + index)),
    },
  ]),
  fonts: arrangeInGrid(
    3,
    FONT_IDS.map((font) => ({ type: 'text', font, size: 14, content: 'AVTéa 茶' })),
  ),
  'text styles': arrangeInGrid(3, [
    { type: 'text', content: 'Linear', size: 22, weight: 900, fill: LINEAR_FILL },
    { type: 'text', content: 'Radial', size: 22, weight: 700, fill: RADIAL_FILL, stroke: STROKE },
    {
      type: 'text',
      content: 'Shadow',
      size: 17,
      italic: true,
      fill: GREEN_FILL,
      shadow: SHADOW,
      rotation: -15,
      verticalAlign: 'middle',
    },
    { type: 'text', content: 'TOP ARC', weight: 700, arcRadius: 12, align: 'center', fill: LINEAR_FILL },
    { type: 'text', content: 'BOTTOM', arcRadius: -12, align: 'center', letterSpacing: 0.15 },
    { type: 'text', content: '「宇治茶」、24袋Tea', font: 'noto-sans-jp', size: 10, vertical: true },
    {
      type: 'text',
      content: 'Wrapped, right-aligned office text x\u0301',
      size: 8,
      align: 'right',
      lineHeight: 1.5,
      verticalAlign: 'bottom',
    },
    { type: 'text', content: 'Outline', size: 19, weight: 700, fill: buildSolidFill('#ffffff'), stroke: STROKE },
    { type: 'text', content: 'Turned', size: 19, rotation: 180 },
  ]),
  shapes: arrangeInGrid(4, [
    { type: 'shape', fill: LINEAR_FILL },
    { type: 'shape', cornerRadius: 4, fill: GREEN_FILL, shadow: SHADOW },
    { type: 'shape', shape: 'ellipse', fill: RADIAL_FILL, stroke: STROKE, rotation: 30 },
    { type: 'shape', shape: 'polygon', pointCount: 6, fill: LINEAR_FILL, rotation: 90 },
    { type: 'shape', shape: 'star', innerRatio: 0.2, fill: RADIAL_FILL, stroke: STROKE },
    { type: 'shape', shape: 'star', fill: GREEN_FILL, shadow: { ...SHADOW, blur: 0, color: '#ff3e7f' } },
    { type: 'shape', shape: 'path', vector: VECTOR, fill: LINEAR_FILL },
    { type: 'shape', shape: 'path', vector: VECTOR, stroke: STROKE, shadow: SHADOW, rotation: 10 },
    { type: 'shape', shape: 'line', stroke: { ...STROKE, width: 1.5 }, rotation: 45 },
    { type: 'shape', shape: 'line', stroke: { ...STROKE, width: 1, dash: 'dotted' } },
    { type: 'shape', filled: false, cornerRadius: 3, stroke: { ...STROKE, dash: 'dashed' } },
    { type: 'shape', shape: 'ellipse', filled: false, stroke: { ...STROKE, dash: 'dotted' } },
  ]),
  'images and tables': arrangeInGrid(3, [
    { type: 'image', assetPath: 'photo.jpg', fit: 'contain', stroke: STROKE },
    { type: 'image', assetPath: 'photo.jpg', fit: 'cover', rotation: 8, shadow: SHADOW },
    { type: 'image', assetPath: 'logo.png', shadow: SHADOW },
    { type: 'image', assetPath: 'logo.png', rotation: 90 },
    ...['auto', 'fixed'].map((rowHeightMode) => ({
      type: 'table',
      columns: [
        { width: 14, align: 'left' },
        { width: 9, align: 'right' },
      ],
      rows: [
        ['Per 100 g', 'Total'],
        ['Fat, of which saturates', '0.2 g'],
        ['Sugar', '58 g'],
      ],
      rowHeightMode,
      headerRow: true,
      headerColor: '#f5a300',
      stroke: { ...STROKE, width: 0.25 },
    })),
  ]),
  'retail symbols': arrangeInGrid(2, [
    { type: 'barcode', symbology: 'ean13', payload: '4006381333931' },
    { type: 'barcode', symbology: 'upca', payload: '036000291452', rotation: 180 },
    { type: 'barcode', symbology: 'ean8', payload: '96385074', fill: GREEN_FILL, background: '#fff3c4' },
    { type: 'barcode', symbology: 'upce', payload: '04252614', rotation: 5 },
    { type: 'qr', payload: 'https://example.com', w: 14, h: 14, rotation: 20 },
    { type: 'barcode', symbology: 'datamatrix', payload: 'BIN-0042', showText: false },
  ]),
  'logistics symbols': arrangeInGrid(1, [
    { type: 'barcode', symbology: 'code128', payload: 'BIN-0042' },
    { type: 'barcode', symbology: 'gs1-128', payload: '(00)395212340000000014' },
    { type: 'barcode', symbology: 'itf14', payload: '09521234000013' },
  ]),
  'industrial symbols': arrangeInGrid(2, [
    { type: 'barcode', symbology: 'code39', payload: 'A-42' },
    { type: 'barcode', symbology: 'code93', payload: 'A-42' },
    { type: 'barcode', symbology: 'codabar', payload: 'A1234B' },
    { type: 'qr', payload: 'https://example.com', ecLevel: 'H' },
  ]),
};
