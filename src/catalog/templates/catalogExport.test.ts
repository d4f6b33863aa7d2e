import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { exportTestDocument, exportTestFile } from '../../../test/support/export';
import { rasterizePdf } from '../../../test/support/pdf';
import { renderDocument } from '../../../test/support/render';
import { FREE_TEMPLATE_CASES, ROLL_TEMPLATE_CASES, TEMPLATE_CASES } from '../../../test/support/templates';
import { compareScan } from '../../engine/barcode/compareScan';

const BARCODE_CASES = TEMPLATE_CASES.filter(([, document]) =>
  document.elements.some((element) => 'payload' in element),
);

/** Returns the data of each symbol of the first record that zxing does not read from the rasterised PDF. */
async function findUnreadSymbols(document) {
  const { displayList } = await renderDocument(document);
  const pdf = await exportTestFile(document, { format: 'pdf' });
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
  it('has barcodes that decode from its PDF', async () => {
    expect(await findUnreadSymbols(document)).toEqual([]);
  });

  it('has barcodes that fit in whole pixels at 300 dpi', async () => {
    const { diagnostics } = await renderDocument(document, { dotPitch: 25.4 / 300 });
    expect(diagnostics).toEqual([]);
  });
});

it.each(ROLL_TEMPLATE_CASES)('%s exports as ZPL at 203 dpi', async (_path, document) => {
  const result = await exportTestDocument(document, { format: 'zpl', zplDpi: 203, recordScope: { kind: 'current' } });
  expect(result).toMatchObject({ status: 'ok', diagnostics: [] });
});
