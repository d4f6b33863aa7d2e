import fc from 'fast-check';
import { computeCheckDigit, expandUpcE } from '../../src/engine/barcode/checkDigit';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument } from '../support/documents';
import { exportTestFile } from '../support/export';
import { rasterizePdf } from '../support/pdf';

const SAMPLE_COUNT = 3;

const appendCheckDigit = (digits) => digits + computeCheckDigit(digits);

/** `format` is zxing's name for the code type, and `getText` gives what it reads when that is not the payload. */
const CODE_TYPES = [
  { codeType: 'ean13', format: 'EAN13', pattern: /^\d{12}$/, getText: appendCheckDigit },
  { codeType: 'ean8', format: 'EAN8', pattern: /^\d{7}$/, getText: appendCheckDigit },
  { codeType: 'upca', format: 'UPCA', pattern: /^\d{11}$/, getText: (digits) => appendCheckDigit(`0${digits}`) },
  {
    codeType: 'upce',
    format: 'UPCE',
    pattern: /^0\d{6}$/,
    getText: (digits) => appendCheckDigit(`0${expandUpcE(digits)}`),
  },
  { codeType: 'itf14', format: 'ITF', pattern: /^\d{13}$/, getText: appendCheckDigit },
  { codeType: 'code128', format: 'Code128', pattern: /^[!-z][\t -z]{1,6}\d{0,6}$/ },
  {
    codeType: 'gs1-128',
    format: 'Code128',
    pattern: /^\(10\)[A-Z0-9]{1,5}\(21\)[a-z0-9]{1,5}$/,
    getText: (payload) => payload.replace('(10)', '10').replace('(21)', '\u001d21'),
  },
  { codeType: 'code39', format: 'Code39Std', pattern: /^[A-Z][0-9A-Z .$/+%-]{2,8}$/ },
  { codeType: 'code93', format: 'Code93', pattern: /^[A-Z][0-9A-Z .$/+%-]{2,10}$/ },
  { codeType: 'codabar', format: 'Codabar', pattern: /^[A-D][0-9$:/.+-]{3,10}[A-D]$/ },
  { codeType: 'datamatrix', format: 'DataMatrix', pattern: /^[!-z][ -z]{20,40}$/ },
  { codeType: 'qr', format: 'QRCode', pattern: /^[!-z][ -z]{20,40}$/ },
];

async function exportImage(codeType, payload, fileFormat, rotation = 0) {
  const typeFields = codeType === 'qr' ? { type: 'qr' } : { type: 'barcode', symbology: codeType };
  const die = rotation === 0 ? { w: 62, h: 26 } : { w: 26, h: 62 };
  const box = { x: (die.w - 56) / 2, y: (die.h - 20) / 2, w: 56, h: 20, rotation };
  const document = buildDocument({ die, elements: [{ ...typeFields, ...box, payload }] });
  const bytes = await exportTestFile(document, { format: fileFormat, dpi: 300 });
  return fileFormat === 'pdf' ? rasterizePdf(bytes, { dpi: 400 }) : bytes;
}

describe.each([
  ['pdf', 0],
  ['pdf', 90],
  ['png', 0],
  ['png', 90],
])('a %s file with a code rotated by %i°', (fileFormat, rotation) => {
  it.each(CODE_TYPES)('decodes as $codeType', async ({ codeType, format, pattern, getText = String }) => {
    for (const payload of fc.sample(fc.stringMatching(pattern), { seed: 20270304 + rotation, numRuns: SAMPLE_COUNT })) {
      const image = await exportImage(codeType, payload, fileFormat, rotation);
      expect(await decodeBarcodes(image, { formats: [format] })).toMatchObject([{ text: getText(payload) }]);
    }
  });
});

describe.each(['qr', 'datamatrix'])('%s', (codeType) => {
  it.each(['Größe', 'é', '玉露 🍵', '^FNC1 ^^ ^ECI000003'])('decodes %j as typed', async (payload) => {
    expect(await decodeBarcodes(await exportImage(codeType, payload, 'png'))).toMatchObject([{ text: payload }]);
  });
});
