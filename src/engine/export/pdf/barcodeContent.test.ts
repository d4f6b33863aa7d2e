import { getDifferenceRatio } from '../../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { rasterizePdf } from '../../../../test/support/pdf';

describe.each([
  ['ean13', '400638133{{serial}}', '4006381336000'],
  ['code128', 'BIN-{{serial}}', 'BIN-600'],
  ['code39', 'BIN{{serial}}', 'BIN600'],
])('the last %s of a run that is long enough to share its characters', (symbology, payload, expectedText) => {
  const document = buildDocument({
    stockId: 'dymo-11354',
    die: { w: 57, h: 32 },
    elements: [{ type: 'barcode', symbology, payload, fill: buildSolidFill('#102060') }],
    dataSource: { serial: { start: 1, step: 1, pad: 3, prefix: '' }, serialCount: 600 },
  });
  let lastLabel;

  beforeAll(async () => {
    lastLabel = await rasterizePdf(await exportTestFile(document, { format: 'batch-pdf' }), {
      dpi: 300,
      pageIndex: 599,
    });
  });

  it('decodes to its serial', async () => {
    expect(await decodeBarcodes(lastLabel)).toMatchObject([{ text: expectedText }]);
  });

  it('looks the same as that record output alone', async () => {
    const pdf = await exportTestFile(document, {
      format: 'batch-pdf',
      recordScope: { kind: 'current' },
      recordIndex: 599,
    });
    expect(getDifferenceRatio(lastLabel, await rasterizePdf(pdf, { dpi: 300 }))).toBe(0);
  });
});
