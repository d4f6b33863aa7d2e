import { utils, write } from 'xlsx';
import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { shelfEdge } from '../../src/catalog/templates/business/shelfEdge';
import type { LabelDocument } from '../../src/engine/document/schema';
import { replaceWithField } from '../jobs/shelfLabels';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';

const SHELF_LABEL = createEnglishTemplateDocument(shelfEdge);
const PRODUCTS = {
  name: 'products.csv',
  content: `Name,Price,EAN,Qty
Wildflower Honey,6.8,2041735011044,2
Sourdough Crisps,3.25,2041735012119,1
Smoked Paprika,2.95,2041735013284,2
Green Olives,4.1,2041735014359,2
Fig Chutney,ask,2041735015424,1
Sea Salt Flakes,2.4,2041735016599,2
Almond Butter,5.75,2041735017599,1`,
};
const FAULTY_ROWS = [
  ['Product name', 'Price', 'EAN', 'Qty', 'Supplier'],
  ['Earl Grey Tea', { t: 'e', v: 42 }, 2041735011044, 2, 'Leaf & Kettle'],
  ['Dark Chocolate', 3.6, 20417350121190000, 'two', 'Cocoa Works'],
  ['Lemon Curd', 3.85, 2041735013284, -1, 'Orchard Kitchen'],
];

async function openData(app: AppDriver, document: LabelDocument): Promise<void> {
  await app.runDevCommand('Store: grant Pro');
  await openLabel(app, document);
  await app.press(app.t('editor.data'));
}

export const scenarios: Record<string, Scenario> = {
  async merge(app) {
    const { t } = app;
    await openData(app, SHELF_LABEL);
    await app.waitForText(t('data.empty.title'));
    await app.capture('empty');
    await app.pickFile(t('data.empty.import'), PRODUCTS);
    await app.waitForText(t('data.fields.none'));
    await app.capture('imported');

    await app.press(t('data.addField.title'));
    await app.capture('fields');
    await app.press(/^Name./);
    await app.capture('placement');
    await app.press(/^Wildflower Honey/);
    await replaceWithField(app, 'Price', '$6.80');
    await replaceWithField(app, 'EAN', '2041735011044');
    await app.press(new RegExp(t('data.quantity.title')));
    await app.capture('quantity');
    await app.press(/^Qty/);
    for (let count = 0; count < 3; count++) await app.press(t('common.record.next'));
    await app.capture('full');

    await app.pickFile(t('data.file.replace'), { name: 'empty.csv', content: 'Name,Price\n' });
    await app.waitForText(t('data.refusal.headerOnly'));
    await app.capture('refused');
    const content = write(utils.book_new(utils.aoa_to_sheet(FAULTY_ROWS)), { type: 'buffer', bookType: 'xlsx' });
    await app.pickFile(t('data.refusal.action'), { name: 'March stock list.xlsx', content });
    await app.waitForText('Cocoa Works');
    await app.capture('notices');
    await app.press(t('data.fields.unknownName', { field: 'Name' }));
    await app.capture('mapping');
    await app.press(t('common.close'));
    await app.getControl(t('data.serial.title')).scrollIntoViewIfNeeded();
    await app.capture('problems');
  },

  async rows(app) {
    const { t } = app;
    await openData(app, SHELF_LABEL);
    await app.pickFile(t('data.empty.import'), PRODUCTS);
    await replaceWithField(app, 'Name', 'Wildflower Honey');
    await replaceWithField(app, 'EAN', '2041735011044');
    await app.press(t('data.format.title'));
    await app.capture('format');

    await app.press(t('data.file.allRows'));
    await app.press(t('data.rows.include', { number: 2, title: 'Sourdough Crisps' }));
    await app.capture('list');
    await app.press(t('data.rows.edit', { number: 7, title: 'Almond Butter' }));
    await app.capture('editor');
    await app.fill('EAN', '2041735017596');
    await app.press(t('common.save'));
    await app.press(t('data.tools.title'));
    await app.press(/^Price/);
    await app.capture('tools');
    await app.press(t('data.tools.price.title'));
    await app.waitForText(t('data.tools.skipped.notNumeric', { count: 1 }));
    await app.capture('report');
    await app.fill(t('data.rows.search'), 'walnut');
    await app.waitForText(t('data.rows.noMatch.title'));
    await app.capture('no-match');

    await app.press(t('common.back'));
    await app.pickFile(t('data.file.replace'), PRODUCTS);
    await app.waitForText(t('data.discardEdits.title'));
    await app.capture('discard');
    await app.press(t('data.discardEdits.dismiss'));
    await app.press(t('data.file.remove'));
    await app.capture('removal');
    await app.press(t('data.file.remove'));
    // A read that never ends holds the progress state.
    await app.page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); undefined');
    await app.pickFile(t('data.empty.import'), PRODUCTS);
    await app.waitForText(t('data.reading.title'));
    await app.capture('reading');
  },

  async serials(app) {
    const { t } = app;
    await openData(app, SHELF_LABEL);
    await app.press(t('data.empty.serials'));
    await app.capture('new');
    await app.press(t('data.serial.add'));
    await app.press(/^A-0001/);
    await app.fill(t('data.serial.prefix'), 'A-');
    await app.waitForText('A-0001 – A-0010');
    await app.capture('full');
    await app.runDevCommand('Store: refund Pro');
    await app.waitForText(t('data.locked.title'));
    await app.capture('locked');
  },
};
