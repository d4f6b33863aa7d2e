import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../support/documents';
import { getInkBounds } from '../support/bitmaps';
import { exportTestDocument } from '../support/export';
import { countDifferingDots, exportZpl, renderZpl, renderZplPreview } from '../support/zpl';

/** A 62 × 100 mm label whose barcode stays on it in every orientation. */
function buildBarcodeDocument(fields, laterElements = []) {
  const barcode = { type: 'barcode', x: 3.3, y: 40.1, w: 55.4, h: 15.3, showText: false, ...fields };
  return buildDocument({ stockId: 'brother-dk-11202', die: { w: 62, h: 100 }, elements: [barcode, ...laterElements] });
}

function getBarcodeField(zpl) {
  return /\^B[XY].*/.exec(zpl)?.[0] ?? null;
}

async function decodeTexts(bitmap) {
  return (await decodeBarcodes(bitmap)).map(({ text }) => text);
}

describe.each([
  [0, 'N', 203],
  [90, 'R', 300],
  [180, 'I', 203],
  [270, 'B', 203],
])('a barcode rotated by %i°, orientation %s, at %i dpi', (rotation, orientation, zplDpi) => {
  it.each([
    ['ean13', '^BE', '400638133393', '4006381333931'],
    ['code128', '^BC', 'Bin 7', 'Bin 7'],
    ['gs1-128', '^BC', '(00)395212340000000014', '00395212340000000014'],
    ['itf14', '^B2', '1952123400001', '19521234000010'],
    ['code39', '^B3', 'BIN-7', 'BIN-7'],
    ['datamatrix', '^BX', '1234567890123', '1234567890123'],
  ])('prints %s with %s exactly as the preview shows it', async (symbology, command, payload, text) => {
    const document = buildBarcodeDocument({ symbology, payload, rotation });
    const zpl = await exportZpl(document, { zplDpi });
    const [label] = await renderZpl(zpl);

    expect(getBarcodeField(zpl)).toContain(command + orientation);
    expect(await decodeTexts(label)).toEqual([text]);
    expect(countDifferingDots(label, await renderZplPreview(document, { dpi: zplDpi }))).toBe(0);
  });
});

describe('commands that the renderer lacks', () => {
  it.each([
    ['ean8', '96385074', '^FO147,321^BY3,3.0^B8N,107,N,N^FD9638507^FS'],
    ['upca', '041234567891', '^FO105,321^BY3,3.0^BUN,107,N,N,Y^FD04123456789^FS'],
    ['upce', '01234565', '^FO174,321^BY3,3.0^B9N,107,N,N,Y^FD1234500006^FS'],
    ['code93', 'BIN-7', '^FO125,321^BY3,3.0^BAN,122,N,N,N^FDBIN-7^FS'],
    ['codabar', 'B1234D', '^FO135,321^BY3,3.0^BKN,N,122,N,N,B,D^FD1234^FS'],
  ])('writes the %s %s', async (symbology, payload, field) => {
    const zpl = await exportZpl(buildBarcodeDocument({ symbology, payload }));
    expect(zpl).toBe(`^XA\n^PW496^LL800^LH0,0\n${field}\n^PQ1\n^XZ\n`);
  });
});

describe('Code 128 subsets', () => {
  it.each([
    ['code128', 'A', 'A^FDA^FS'],
    ['code128', '12345678', 'N^FD>;12345678^FS'],
    ['code128', '123499AB', 'N^FD>;123499>6AB^FS'],
    ['code128', 'A-0001', 'A^FDA-0001^FS'],
    ['code128', 'A^B~C_D', 'N^FH^FDA_5EB_7EC_5FD^FS'],
    ['gs1-128', '(17)270331(10)AB(21)CD', 'N^FD>;>81727033110>6AB>821CD^FS'],
    ['gs1-128', '(10)12(21)34', 'N^FD>;>81012>82134^FS'],
  ])('gives the printer the same bars for the %s %s', async (symbology, payload, fieldEnd) => {
    const document = buildBarcodeDocument({ symbology, payload });
    const zpl = await exportZpl(document);
    const [label] = await renderZpl(zpl);

    expect(getBarcodeField(zpl)).toContain(`,N,N,N,${fieldEnd}`);
    expect(countDifferingDots(label, await renderZplPreview(document))).toBe(0);
  });
});

describe('graphic fallback', () => {
  it.each([
    ['a QR', { type: 'qr', payload: 'BIN-0042' }],
    ['a non-ASCII QR', { type: 'qr', payload: 'Größe 茶', rotation: 90 }],
    ['text in a Data Matrix', { symbology: 'datamatrix', payload: 'Größe 茶' }],
    ['an invocation character', { symbology: 'code128', payload: 'A>8B' }],
    ['a control character', { symbology: 'code128', payload: 'A\tB' }],
    ['an odd run of digits', { symbology: 'code128', payload: 'A-0000001' }],
    ['an oblique barcode', { payload: '4006381333931', rotation: 4 }],
    ['guard bars longer than the printer draws', { symbology: 'ean8', payload: '96385074', moduleWidth: 0.625 }],
  ])('sends %s as a graphic that decodes', async (_, fields) => {
    const zpl = await exportZpl(buildBarcodeDocument(fields));
    expect(getBarcodeField(zpl)).toBeNull();
    expect(await decodeTexts((await renderZpl(zpl))[0])).toEqual([fields.payload]);
  });

  it.each([
    ['modules over 10 dots', { symbology: 'code128', payload: '12', moduleWidth: 1, x: -4, w: 70, rotation: 90 }],
    ['a UPC-E that the printer would abbreviate differently', { symbology: 'upce', payload: '0120003' }],
    ['bars that leave the label', { x: -20 }],
  ])('does not use a command for %s', async (_, fields) => {
    expect(getBarcodeField(await exportZpl(buildBarcodeDocument(fields), { zplDpi: 300 }))).toBeNull();
  });

  it('keeps a white shape above the bars white', async () => {
    const document = buildBarcodeDocument({}, [{ type: 'shape', x: 20, y: 35, fill: buildSolidFill('#ffffff') }]);
    const [label] = await renderZpl(await exportZpl(document));
    expect(countDifferingDots(label, await renderZplPreview(document))).toBe(0);
  });

  it('still uses the command under a black frame around the label', async () => {
    const frame = { type: 'shape', x: 2, y: 2, w: 58, h: 96, filled: false, stroke: { color: '#000000', width: 0.5 } };
    expect(getBarcodeField(await exportZpl(buildBarcodeDocument({}, [frame])))).toContain('^BEN');
  });
});

it.each([
  [45, 285],
  [38, 190],
])('prints an EAN-13 of 0.33 mm in a %i mm box %i dots wide at 203 dpi', async (w, dotCount) => {
  const [label] = await renderZpl(await exportZpl(buildBarcodeDocument({ w, moduleWidth: 0.33 })));
  expect(getInkBounds(label).w).toBe(dotCount);
});

it.each(['A^B~C_D', '^FS^XZ^XA~JR', '_5EXZ', 'A\\&B, "C" '])('keeps the field data %j as data', async (payload) => {
  const zpl = await exportZpl(buildBarcodeDocument({ symbology: 'code128', payload }));
  expect(zpl.match(/\^X[AZ]|~/g)).toEqual(['^XA', '^XZ']);
  expect(await decodeTexts((await renderZpl(zpl))[0])).toEqual([payload]);
});

it.each([
  ['a red background, which prints black', { background: '#ff2020' }],
  ['cyan bars, which print white', { fill: buildSolidFill('#00c8ff') }],
])('warns in ZPL but not in PDF about %s', async (_, fields) => {
  const document = buildBarcodeDocument(fields);
  expect((await exportTestDocument(document, { format: 'pdf' })).diagnostics).toEqual([]);
  expect((await exportTestDocument(document, { format: 'zpl' })).diagnostics).toMatchObject([{ code: 'lowContrast' }]);
});
