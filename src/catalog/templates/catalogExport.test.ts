import { createSampleRecords } from '../../../scripts/support/templateDocuments';
import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { exportTestDocument, exportTestFile } from '../../../test/support/export';
import { rasterizePdf } from '../../../test/support/pdf';
import { renderDocument } from '../../../test/support/render';
import { FREE_TEMPLATE_CASES, ROLL_TEMPLATE_CASES, TEMPLATE_CASES } from '../../../test/support/templates';
import { compareScan } from '../../engine/barcode/compareScan';

const BARCODE_CASES = TEMPLATE_CASES.filter(([, document]) =>
  document.elements.some((element) => 'payload' in element),
);

/** Returns the data of each symbol of the record that zxing does not read from the rasterised PDF. */
async function findUnreadSymbols(document, recordIndex) {
  const { displayList } = await renderDocument(document, { recordIndex });
  const pdf = await exportTestFile(document, { format: 'pdf', recordIndex });
  const scans = await decodeBarcodes(await rasterizePdf(pdf, { dpi: 400 }));
  return displayList.items
    .flatMap((item) => item.nodes.filter((node) => 'symbology' in node))
    .filter(({ symbology, data }) => !scans.some(({ text }) => compareScan(symbology, data, text).status === 'match'))
    .map(({ data }) => data);
}

it.each(FREE_TEMPLATE_CASES)('%s prints without Pro', async (_path, document) => {
  const result = await exportTestDocument(document, { format: 'print' }, { isPro: false });
  expect(result).toMatchObject({ status: 'ok', diagnostics: [] });
});

describe.each(BARCODE_CASES)('%s', (_path, document) => {
  const recordIndexes = createSampleRecords(document).getSelectedIndexes();

  it.each(recordIndexes)('has barcodes that decode from the PDF of record %i', async (recordIndex) => {
    expect(await findUnreadSymbols(document, recordIndex)).toEqual([]);
  });

  it.each(recordIndexes)('has barcodes that fit in whole pixels at 300 dpi in record %i', async (recordIndex) => {
    const { diagnostics } = await renderDocument(document, { recordIndex, dotPitch: 25.4 / 300 });
    expect(diagnostics).toEqual([]);
  });
});

it.each(ROLL_TEMPLATE_CASES)('%s exports every record as ZPL at 203 dpi', async (_path, document) => {
  const result = await exportTestDocument(document, { format: 'zpl', zplDpi: 203, recordScope: { kind: 'all' } });
  expect(result).toMatchObject({ status: 'ok', diagnostics: [] });
});
