import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import { dataSourceSchema } from '../../src/engine/document/dataSourceSchema';
import type { LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';
import { createShelfRun } from '../support/runLabels';

async function openPreview(app: AppDriver, document: LabelDocument): Promise<void> {
  await openLabel(app, document);
  await app.press(app.t('editor.preview'));
  await app.page.getByLabel(app.t('preview.proofName')).locator('img').first().waitFor();
}

export const scenarios: Record<string, Scenario> = {
  async ready(app) {
    await openPreview(app, createEnglishTemplateDocument(jamSeal));
    await app.waitForText(app.t('preview.ready.title'));
    await app.capture('no-problems');

    await openPreview(app, { ...createEnglishTemplateDocument(jamSeal), id: 'blank', elements: [] });
    await app.waitForText(app.t('preview.blank'));
    await app.capture('blank');

    await openPreview(app, createShelfRun(10_000));
    await app.capture('checking');
  },

  async problems(app) {
    await app.runDevCommand('Store: grant Pro');
    const faultyRows = {
      6: ['Almond Butter', '285 g', '2041735017599'],
      10: ['Lemon Curd', '', '204173502011'],
      11: ['Dark chocolate with sea salt and toasted hazelnuts, '.repeat(3), '', '204173502012'],
    };
    await openPreview(app, createShelfRun(12, faultyRows));
    await app.press(app.t('preview.recordName', { number: 7 }));
    await app.capture('problems');
    await app.press(app.t('preview.skipRecord'));
    await app.getControl(app.t('output.title')).waitFor();
    await app.capture('skipped-record');
  },

  async spreadsheet(app) {
    await app.runDevCommand('Store: grant Pro');
    const dataSource = dataSourceSchema.parse({
      fileName: 'imports.csv',
      headers: ['Name', 'Size', 'EAN', 'Qty'],
      rows: [
        ['Maple Syrup', '250 ml', '412345678903', '40'],
        ['Peanut Butter', '340 g', '412345678910', 'two'],
      ],
      quantityColumn: 'Qty',
    });
    await openPreview(app, { ...createShelfRun(1), dataSource });
    await app.getControl(app.t('preview.restoreLeadingZeros')).scrollIntoViewIfNeeded();
    await app.capture('spreadsheet-problems');
  },
};
