import fc from 'fast-check';
import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { encodeValidMatrix } from './encodeMatrix';

const PIXELS_PER_MODULE = 2;
const QUIET_ZONE_PIXELS = 8;

function drawMatrix({ columnCount, getModules }) {
  const side = columnCount * PIXELS_PER_MODULE + 2 * QUIET_ZONE_PIXELS;
  const pixels = new Uint32Array(side * side).fill(0xffffffff);
  getModules().forEach((module, index) => {
    const column = index % columnCount;
    const row = (index - column) / columnCount;
    for (let offset = 0; module === 1 && offset < PIXELS_PER_MODULE; offset++) {
      const y = QUIET_ZONE_PIXELS + row * PIXELS_PER_MODULE + offset;
      const start = y * side + QUIET_ZONE_PIXELS + column * PIXELS_PER_MODULE;
      pixels.fill(0xff000000, start, start + PIXELS_PER_MODULE);
    }
  });
  return { width: side, height: side, data: new Uint8Array(pixels.buffer) };
}

it('encodes 1,000 merged QR payloads, which share one mask, so that all decode', async () => {
  const payloads = fc.oneof(
    fc.stringMatching(/^https:\/\/example\.com\/p\/\d{13}$/),
    fc.stringMatching(/^[A-Z]{1,3}-0{0,12}\d{1,4}$/),
    fc.string({ minLength: 1, maxLength: 40, size: 'max' }),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  );
  const samples = fc.sample(fc.tuple(payloads, fc.constantFrom('L', 'M', 'Q', 'H')), { seed: 20270304, numRuns: 1000 });

  const decodedTexts = [];
  for (const [data, ecLevel] of samples) {
    const matrix = encodeValidMatrix({ type: 'qr', payload: '{{Code}}', ecLevel }, data);
    const [symbol] = await decodeBarcodes(drawMatrix(matrix), { formats: ['QRCode'] });
    decodedTexts.push(symbol?.text);
  }
  expect(decodedTexts).toEqual(samples.map(([data]) => data));
});

it('gives each QR payload of a run its smallest symbol, whatever was encoded before it', () => {
  const payloads = [
    'abcdefghijklmnopqrstuvwxyzabcd',
    '123456789012345678901234567890',
    'ABCDEFGHIJKLMNOPQRSTUVWXYZABCD',
  ];
  const reversedPayloads = payloads.map((data) => [...data].reverse().join(''));
  const columnCounts = [...payloads, ...reversedPayloads].map(
    (data) => encodeValidMatrix({ type: 'qr', payload: '{{Code}}', ecLevel: 'M' }, data).columnCount,
  );
  expect(columnCounts).toEqual([29, 21, 25, 29, 21, 25]);
});

it('decodes a QR payload whose size is known from an earlier payload', async () => {
  const settings = { type: 'qr', payload: '{{Code}}', ecLevel: 'Q' };
  encodeValidMatrix(settings, 'Größe AB-0001');
  const matrix = encodeValidMatrix(settings, 'Blöße XY-9876');
  expect(await decodeBarcodes(drawMatrix(matrix))).toMatchObject([{ text: 'Blöße XY-9876' }]);
});
