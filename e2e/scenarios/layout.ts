import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { shelfEdge } from '../../src/catalog/templates/business/shelfEdge';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import { documentSchema, type DocumentInput, type LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';
import { mergeTemplate } from '../support/runLabels';

const SHELF_LABEL = createEnglishTemplateDocument(shelfEdge);
const HEADERS = ['Name', 'Price', 'EAN'];
const PRODUCTS = [
  ['Wildflower Honey', '$6.80', '2041735011044'],
  ['Sourdough Crisps', '$3.25', '2041735012119'],
  ['Smoked Paprika', '$2.95', '2041735013284'],
  ['Green Olives', '$4.10', '2041735014359'],
  ['Fig Chutney', '$4.50', '2041735015424'],
];

function createProductRun(quantity: number): LabelDocument {
  const tokens = Object.fromEntries(PRODUCTS[0].map((sample, index) => [sample, `{{${HEADERS[index]}}}`]));
  return mergeTemplate(shelfEdge, tokens, {
    fileName: 'products.csv',
    headers: [...HEADERS, 'Qty'],
    rows: PRODUCTS.map((product) => [...product, String(quantity)]),
    quantityColumn: 'Qty',
  });
}

function createSerialRun(stockId: string, { w, h }: Pick<DocumentInput['die'], 'w' | 'h'>): LabelDocument {
  return documentSchema.parse({
    ...SHELF_LABEL,
    id: stockId,
    stockId,
    die: { shape: 'rounded', w, h, radius: 1.5 },
    elements: [
      {
        id: 'code',
        z: 0,
        type: 'barcode',
        symbology: 'code128',
        payload: '{{serial}}',
        x: 2,
        y: 2,
        w: w - 4,
        h: h - 4,
        moduleWidth: 0.5,
      },
    ],
    dataSource: {
      fileName: '',
      headers: [],
      rows: [],
      serial: { start: 1, step: 1, pad: 5, prefix: 'A-' },
      serialCount: 10_000,
    },
  });
}

async function openLayout(app: AppDriver, document: LabelDocument): Promise<void> {
  await openLabel(app, document);
  await app.press(app.t('editor.layout'));
  await app.page.locator('img[src^="data:image/jpeg"]').first().waitFor();
}

/** `x` and `y` are fractions of the page's width and height. */
async function tapPage(app: AppDriver, pageCount: number, x: number, y: number): Promise<void> {
  const page = app.page.getByRole('img', { name: app.t('layout.page.sheet.name', { number: 1, total: pageCount }) });
  const { width = 0, height = 0 } = (await page.boundingBox()) ?? {};
  await page.click({ position: { x: x * width, y: y * height } });
}

export const scenarios: Record<string, Scenario> = {
  async run(app) {
    await app.runDevCommand('Store: grant Pro');
    await openLayout(app, createProductRun(4));
    await tapPage(app, 1, 0.8, 0.24);
    await app.waitForText(app.t('layout.startPosition', { column: 3, row: 2 }));
    await app.capture('two-sheets');

    await openLayout(app, createSerialRun('avery-5167', { w: 44.45, h: 12.7 }));
    await tapPage(app, 125, 0.4, 0.2);
    await app.capture('long');
    await openLayout(app, createSerialRun('dymo-99010', { w: 89, h: 28 }));
    await app.capture('rotated-roll');
    await openLayout(app, { ...createProductRun(4), id: 'cropped', stockId: 'dymo-11354' });
    await app.capture('cropped-roll');
  },

  async empty(app) {
    const { t } = app;
    await app.runDevCommand('Store: grant Pro');
    await openLabel(app, createProductRun(0));
    await app.press(t('editor.layout'));
    await app.waitForText(t('output.refusal.noLabels'));
    await app.capture('no-labels');
    await app.press(t('common.back'));
    await app.press(t('editor.print'));
    await app.getControl(t('output.blocked.chooseRows')).waitFor();
    await app.capture('export-no-labels');
  },

  async single(app) {
    const { t } = app;
    await openLayout(app, { ...createEnglishTemplateDocument(jamSeal), stockId: 'custom' });
    await tapPage(app, 1, 0.5, 0.6);
    await app.capture('eighth-cell');
    await app.getControl(new RegExp(t('output.copiesLocked'))).scrollIntoViewIfNeeded();
    await app.capture('locked');
    await app.press(new RegExp(t('layout.grid.title')));
    await app.fill(t('layout.grid.marginTop'), '12');
    await app.capture('grid');
    await app.fill(t('layout.grid.pitchX'), '75');
    await app.capture('grid-refused');
  },
};
