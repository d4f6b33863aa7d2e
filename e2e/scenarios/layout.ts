import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { shelfEdge } from '../../src/catalog/templates/business/shelfEdge';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import { documentSchema, type DocumentInput, type LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';

const SHELF_LABEL = createEnglishTemplateDocument(shelfEdge);
const PRODUCT_NAMES = ['Wildflower Honey', 'Sourdough Crisps', 'Smoked Paprika', 'Green Olives', 'Fig Chutney'];

const SHELF_RUN = documentSchema.parse({
  ...SHELF_LABEL,
  elements: SHELF_LABEL.elements.map((element) =>
    element.type === 'text' && element.content === PRODUCT_NAMES[0] ? { ...element, content: '{{Name}}' } : element,
  ),
  dataSource: {
    fileName: 'products.csv',
    headers: ['Name', 'Qty'],
    rows: PRODUCT_NAMES.map((name) => [name, '4']),
    quantityColumn: 'Qty',
  },
});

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
    await openLayout(app, SHELF_RUN);
    await tapPage(app, 1, 0.8, 0.24);
    await app.waitForText(app.t('layout.startPosition', { column: 3, row: 2 }));
    await app.capture('two-sheets');

    await openLayout(app, createSerialRun('avery-5167', { w: 44.45, h: 12.7 }));
    await tapPage(app, 125, 0.4, 0.2);
    await app.capture('long');
    await openLayout(app, createSerialRun('dymo-99010', { w: 89, h: 28 }));
    await app.capture('rotated-roll');
    await openLayout(app, { ...SHELF_RUN, id: 'cropped', stockId: 'dymo-11354' });
    await app.capture('cropped-roll');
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
