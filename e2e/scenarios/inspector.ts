import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import type { ElementInput } from '../../src/engine/document/elementSchema';
import { documentSchema } from '../../src/engine/document/schema';
import { getBoxCenter } from '../../src/engine/geometry/box';
import type { AppDriver, Scenario } from '../support/appDriver';
import { selectElementAt } from '../support/canvasDriver';
import { openLabel } from '../support/openLabel';

const JAM_SEAL = createEnglishTemplateDocument(jamSeal);
const JAM_MAKER = { x: 30, y: 5 };
const JAM_TITLE = { x: 30, y: 33.4 };

const SODA_BOXES = {
  name: { x: 4, y: 4, w: 36, h: 13 },
  star: { x: 43, y: 1, w: 14, h: 14 },
  qr: { x: 68, y: 4, w: 18, h: 18 },
  table: { x: 4, y: 20, w: 38, h: 13 },
  image: { x: 4, y: 37, w: 14, h: 14 },
  barcode: { x: 48, y: 31, w: 38, h: 20 },
};

const SODA_ELEMENTS: ElementInput[] = [
  { ...SODA_BOXES.name, id: 'name', z: 0, type: 'text', content: '{{Name}}', size: 30, font: 'playfair-display' },
  { ...SODA_BOXES.star, id: 'star', z: 1, type: 'shape', shape: 'star' },
  { ...SODA_BOXES.qr, id: 'qr', z: 2, type: 'qr', payload: 'https://example.com/yuzu' },
  { ...SODA_BOXES.image, id: 'image', z: 3, type: 'image', assetPath: 'assets/missing.png' },
  { ...SODA_BOXES.barcode, id: 'barcode', z: 4, type: 'barcode', symbology: 'ean13', payload: '4006381333932' },
  {
    ...SODA_BOXES.table,
    id: 'table',
    z: 5,
    type: 'table',
    headerRow: true,
    stroke: { color: '#000000', width: 0.15 },
    columns: [
      { width: 22, align: 'left' },
      { width: 16, align: 'right' },
    ],
    rows: [
      ['Nutrition', '100 ml'],
      ['Energy', '142 kJ'],
      ['Sugars', '7.9 g'],
    ],
  },
];

const SODA_LABEL = documentSchema.parse({
  ...JAM_SEAL,
  name: 'Yuzu soda',
  stockId: 'custom',
  die: { shape: 'rounded', w: 90, h: 55, radius: 3 },
  elements: SODA_ELEMENTS,
  dataSource: {
    fileName: 'sodas.csv',
    headers: ['Name', 'UPC', 'Allergens'],
    rows: [
      ['Yuzu', '41234567891', ''],
      ['Almond', '36000291452', 'Nuts'],
    ],
  },
});

function selectSodaElement(app: AppDriver, name: keyof typeof SODA_BOXES): Promise<void> {
  return selectElementAt(app, getBoxCenter(SODA_BOXES[name]));
}

export const scenarios: Record<string, Scenario> = {
  async text(app) {
    const { t } = app;
    await openLabel(app, JAM_SEAL);
    await selectElementAt(app, JAM_MAKER);
    await app.press(`${t('inspector.arc.followEdge')}: ${t('inspector.arc.edges.top')}`);
    await app.capture('arc');
    await selectElementAt(app, JAM_TITLE);
    await app.capture('content');
    await app.getControl(t('inspector.text.autoShrink')).scrollIntoViewIfNeeded();
    await app.capture('spacing');
    await app.press(t('inspector.tabs.position'));
    await app.capture('position');

    await app.press(t('inspector.tabs.style'));
    await app.capture('style');
    await app.press(t('inspector.fill.kinds.linear'));
    await app.capture('gradient');
    // The spectrum is drawn with images, which the dev server sends on first use.
    await Promise.all([app.page.waitForResponse(/Hue.*\.png/), app.press(t('inspector.color.custom'))]);
    await app.capture('color');
    await app.press(t('inspector.color.close'));
    await app.press(t('inspector.shadow.name'));
    await app.page.getByText(t('inspector.shadow.blur')).scrollIntoViewIfNeeded();
    await app.capture('shadow');
  },

  async free(app) {
    const { t } = app;
    await openLabel(app, SODA_LABEL);
    await selectSodaElement(app, 'barcode');
    await app.capture('wrong-check-digit');
    await app.fill(t('inspector.code.payload.barcode'), '400638133393');
    await app.capture('check-digit-added');
    await app.press('Code 128');
    await app.fill(t('inspector.code.payload.barcode'), 'Yuzu soda pétillant');
    await app.capture('invalid-character');
    await app.press(t('inspector.code.fix'));
    await app.capture('does-not-fit');
    for (const name of ['qr', 'star', 'image', 'table'] as const) {
      await selectSodaElement(app, name);
      await app.capture(name);
    }
  },

  async pro(app) {
    const { t } = app;
    await app.runDevCommand('Store: grant Pro');
    await openLabel(app, SODA_LABEL);
    await selectSodaElement(app, 'name');
    await app.fill(t('inspector.text.content'), '{{Flavour}} ');
    await app.capture('unknown-field');
    await app.press(t('inspector.fields.insert'));
    await app.capture('field-picker');
    await app.press(/^Name/);
    await app.press(t('inspector.tabs.rules'));
    await app.capture('no-rules');
    await app.press(t('inspector.rules.add'));
    await app.capture('rule');

    await app.press(t('inspector.tabs.style'));
    await app.press(t('inspector.color.custom'));
    await app.press(t('inspector.color.modes.cmyk'));
    await app.capture('cmyk');
    await selectSodaElement(app, 'table');
    await app.press(t('inspector.tabs.table'));
    await app.fill(t('inspector.table.cell', { row: 2, column: 2 }), '150 kJ');
    await app.capture('table-cells');
    await app.getControl(t('inspector.table.headerRow')).scrollIntoViewIfNeeded();
    await app.capture('table-columns');
    await selectSodaElement(app, 'barcode');
    await app.press('UPC-A');
    await app.fill(t('inspector.code.payload.barcode'), '{{UPC}}');
    await app.capture('leading-zeros');
  },
};
