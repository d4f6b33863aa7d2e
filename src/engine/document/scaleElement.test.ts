import { buildElement } from '../../../test/support/documents';
import { scaleElement } from './scaleElement';

it('scales the box about the top-left corner of the die', () => {
  const element = buildElement({ type: 'image', x: 4, y: 6, w: 20, h: 10, rotation: 30 });
  expect(scaleElement(element, 1.5)).toMatchObject({ x: 6, y: 9, w: 30, h: 15, rotation: 30 });
});

it.each([
  ['the size and arc of text', { type: 'text', size: 12, arcRadius: -20 }, { size: 24, arcRadius: -40 }],
  ['straight text without bending it', { type: 'text', arcRadius: null }, { arcRadius: null }],
  ['the corner radius of a shape', { type: 'shape', cornerRadius: 2 }, { cornerRadius: 4 }],
  ['the module width of a barcode', { type: 'barcode', moduleWidth: 0.3 }, { moduleWidth: 0.6 }],
  ['an outline', { type: 'shape', stroke: { color: '#000000', width: 0.5 } }, { stroke: { width: 1 } }],
  [
    'a shadow',
    { type: 'qr', shadow: { dx: 1, dy: 2, blur: 3, color: '#000000' } },
    { shadow: { dx: 2, dy: 4, blur: 6 } },
  ],
  [
    'the columns, size and padding of a table',
    { type: 'table', columns: [{ width: 20, align: 'left' }], size: 7, cellPadding: 0.5 },
    { columns: [{ width: 40 }], size: 14, cellPadding: 1 },
  ],
])('doubles %s', (_name, fields, expected) => {
  expect(scaleElement(buildElement(fields), 2)).toMatchObject(expected);
});

it('rounds a font size down to a tenth of a point', () => {
  expect(scaleElement(buildElement({ type: 'text', size: 10 }), 1.279).size).toBe(12.7);
});

it('keeps a font size of at least 1 pt', () => {
  expect(scaleElement(buildElement({ type: 'text', size: 10 }), 0.005).size).toBe(1);
});

it('keeps the module width within the range of the symbology', () => {
  expect(scaleElement(buildElement({ type: 'barcode', symbology: 'ean13' }), 0.1).moduleWidth).toBe(0.264);
});
