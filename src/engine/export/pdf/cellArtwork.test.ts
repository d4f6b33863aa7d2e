import { buildBitmap, encodePng, getDifferenceRatio } from '../../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { getPdfPageSizes, rasterizePdf } from '../../../../test/support/pdf';
import { inspectPdf } from '../../../../test/support/pdfObjects';
import { createRollStock } from '../../document/customStock';

describe('a run with static elements above and below merged ones', () => {
  const assets = { logo: encodePng(buildBitmap(100, 100, (x, y) => [2 * x, 2 * y, 0, 255])) };
  const gradient = {
    kind: 'linear',
    stops: [
      { color: '#ff0000', pos: 0 },
      { color: '#0000ff', pos: 1 },
    ],
  };
  const document = buildDocument({
    customStock: createRollStock({ w: 50, h: 30 }),
    dataSource: {
      headers: ['Name', 'Note'],
      rows: [
        ['Fig', 'Nuts'],
        ['Plum', ''],
        ['Pear', 'Milk'],
      ],
    },
    elements: [
      { type: 'shape', x: 0, y: 0, w: 50, h: 14, fill: buildSolidFill('#ffcc00') },
      {
        type: 'text',
        content: '{{Name}}',
        size: 20,
        fill: gradient,
        shadow: { dx: 1, dy: 1, blur: 1, color: '#000000' },
      },
      { type: 'shape', x: 6, y: 2, w: 3, h: 26, fill: buildSolidFill('#008844') },
      {
        type: 'text',
        content: '{{Note}}',
        y: 16,
        size: 18,
        rules: [{ field: 'Note', op: 'notEmpty', action: 'show' }],
      },
      { type: 'image', assetPath: 'logo', x: 11, y: 15, w: 8, h: 8 },
      { type: 'qr', payload: '{{Name}}', x: 33, y: 14, w: 14, h: 14 },
    ],
  });

  it.each([0, 1, 2])('draws record %i as it is exported alone', async (recordIndex) => {
    const batch = await exportTestFile(document, { format: 'batch-pdf' }, { assets });
    const single = await exportTestFile(document, { format: 'pdf', recordIndex }, { assets });
    const batchLabel = await rasterizePdf(batch, { dpi: 300, pageIndex: recordIndex });
    expect(getDifferenceRatio(batchLabel, await rasterizePdf(single, { dpi: 300 }))).toBe(0);
  });

  it('embeds each static range, image and font once, however many labels use it', async () => {
    const pdf = await inspectPdf(await exportTestFile(document, { format: 'batch-pdf', copyCount: 10 }, { assets }));
    expect({
      // The band, the stripe, the logo, and the stripe with the logo where the note is hidden.
      formCount: pdf.formCount,
      logoCount: pdf.images.filter((image) => image.Width === '94' && image.Height === '94').length,
      fontCount: pdf.dictionaries.filter((dictionary) => 'FontFile2' in dictionary).length,
    }).toEqual({ formCount: 4, logoCount: 1, fontCount: 1 });
  });
});

describe('a run of 10,000 shelf labels', () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => [
    `Smoked Almonds ${index + 1}`,
    `€${(1 + ((index * 37) % 4900) / 100).toFixed(2)}`,
    `Packed by hand, batch ${index + 1}. Net weight ${50 + ((index * 35) % 950)} g. Once opened, use within four weeks.`,
    String(400_000_000_000 + index * 7919),
  ]);
  let pdf;

  beforeAll(async () => {
    const document = buildDocument({
      stockId: 'avery-l7160',
      die: { shape: 'rounded', w: 63.5, h: 38.1, radius: 1.76 },
      dataSource: { headers: ['name', 'price', 'description', 'ean'], rows },
      elements: [
        { type: 'shape', x: 2, y: 2, w: 59.5, h: 5.8, fill: buildSolidFill('#e6e6e6') },
        { type: 'text', x: 2.6, y: 2.9, w: 43, h: 4.6, size: 9, content: '{{name}}' },
        { type: 'text', x: 45.6, y: 2.4, w: 15.3, h: 5.2, size: 11, align: 'right', content: '{{price}}' },
        { type: 'text', x: 2.6, y: 8.5, w: 58.3, h: 9.2, size: 6.5, content: '{{description}}' },
        { type: 'barcode', x: 2, y: 18.7, w: 41, h: 17.4, payload: '{{ean}}' },
      ],
    });
    pdf = await exportTestFile(document, { format: 'batch-pdf' });
  });

  it('has 477 pages', async () => {
    expect(await getPdfPageSizes(pdf)).toHaveLength(477);
  });

  it('takes under 3 MB', () => {
    expect(pdf.length).toBeLessThan(3_000_000);
  });

  it.each([0, 238, 476])('has the barcodes of its rows on the page at index %i', async (pageIndex) => {
    const page = await rasterizePdf(pdf, { dpi: 300, pageIndex });
    // zxing's downscaled copy of the page has about one pixel for each module, and gives false readings.
    const barcodes = await decodeBarcodes(page, { formats: ['EAN13'], tryDownscale: false });
    const expected = rows.slice(pageIndex * 21, (pageIndex + 1) * 21).map((row) => row[3]);
    expect(barcodes.map(({ text }) => text.slice(0, 12)).sort()).toEqual(expected);
  });
});
