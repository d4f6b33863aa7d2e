import { utils, write } from 'xlsx';
import { matchPrefix, openTemplate, unlockControl, type JobDriver } from './jobDriver';

const ROW_COUNT = 80;
const VALID_CODES = [4006381333931, 2041735011044, 2041735012119];
/** By row index: a wrong check digit, missing digits, and the letter O in place of a zero. */
const BAD_CODES: Record<number, string> = { 5: '4006381333932', 30: '2041735011', 62: '2O41735012119' };

/** The quantities cycle from 1 to 4, so the rows give 200 labels. */
function buildStockList(): Uint8Array {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => [
    `Preserve no. ${index + 1}`,
    1.5 + index / 4,
    BAD_CODES[index] ?? VALID_CODES[index % VALID_CODES.length],
    (index % 4) + 1,
  ]);
  const sheet = utils.aoa_to_sheet([['Article', 'Retail price', 'GTIN', 'Facings'], ...rows]);
  return write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' });
}

export async function replaceWithField(app: JobDriver, header: string, sampleText: string): Promise<void> {
  await app.press(app.t('data.addField.title'));
  await app.press(matchPrefix(header));
  await app.press(matchPrefix(sampleText));
}

async function fixRow(app: JobDriver, number: number, code: string): Promise<void> {
  await app.press(app.t('preview.fixRow', { number }));
  await app.capture(`row-${number}`);
  await app.fill('GTIN', code);
  await app.press(app.t('common.save'));
}

/** A shop merges its own stock list into the shelf template, fixes three bad barcodes and exports 200 labels. */
export async function exportShelfLabels(app: JobDriver): Promise<Record<'pdf', Uint8Array>> {
  const { t } = app;
  await openTemplate(app, 'business', t('templateNames.shelfEdge'));
  await unlockControl(app, t('editor.data'));
  await app.pickFile(t('data.empty.import'), { name: 'Stock list.xlsx', content: buildStockList() });
  await app.waitForText(t('data.fields.none'));
  await app.capture('imported');
  await replaceWithField(app, 'Article', 'Wildflower Honey');
  await replaceWithField(app, 'Retail price', '$6.80');
  await replaceWithField(app, 'GTIN', '2041735011044');
  await app.press(matchPrefix(t('data.quantity.title')));
  await app.press(/^Facings/);
  await app.capture('merged');
  await app.press(/Retail price/);
  await app.capture('price-field');
  await app.press(t('data.tools.price.title'));
  await app.capture('prices');

  await app.press(t('data.footer.layout.sheet'));
  await app.capture('layout');
  await app.press(t('editor.preview'));
  await app.waitForText(t('preview.fixRow', { number: 6 }));
  await app.capture('problems');
  await fixRow(app, 6, '4006381333931');
  await fixRow(app, 31, '2041735011044');
  await fixRow(app, 63, '2041735012119');
  await app.waitForText(t('preview.ready.title'));
  await app.press(t('output.title'));
  await app.press(t('output.formats.batch-pdf'));
  await app.capture('ready');
  return { pdf: (await app.receiveFile(t('output.actions.batch-pdf'))).bytes };
}
