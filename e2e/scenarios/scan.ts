import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { assetTag } from '../../src/catalog/templates/industrial/assetTag';
import type { Rule } from '../../src/engine/document/elementSchema';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';
import { createShelfRun } from '../support/runLabels';

async function scanValue(app: AppDriver, value: string): Promise<void> {
  await app.waitForText(app.t('scan.aim.title'));
  app.page.once('dialog', (dialog) => void dialog.accept(value));
  await app.runDevCommand('Camera: scan a value');
}

export const scenarios: Record<string, Scenario> = {
  async tab(app) {
    const { t } = app;
    const document = createShelfRun(20, { 1: ['Sourdough Crisps', '120 g', '20417'] });
    await app.press(t('common.tabs.scan'));
    await app.capture('no-labels');
    for (const label of [createEnglishTemplateDocument(assetTag), document]) {
      await openLabel(app, label);
      await app.press(t('common.back'));
    }
    await app.press(t('common.tabs.scan'));
    await app.capture('labels');
    await app.press(document.name);
    await app.capture('permission');
    await app.press(t('scan.camera.undetermined.action'));
    await app.waitForText(t('scan.aim.title'));
    await app.capture('aiming');
    await scanValue(app, '2041735011082');
    await app.capture('mismatch');
    await app.press(t('scan.scanAgain'));
    await scanValue(app, '2041735011044');
    await app.capture('match');
    await app.press(t('scan.nextRecord'));
    await app.capture('invalid-code');
    await app.press(new RegExp(`^${t('scan.target.title')}`));
    await app.capture('target');
    await app.press(new RegExp(t('scan.choose.another')));
    await app.press(document.name);
    await scanValue(app, '2041735011082');
    await app.press(t('scan.openRecord', { number: 5 }));
    await app.waitForText(t('common.record.position', { number: 5, total: 20 }));
  },

  async hidden(app) {
    const { t } = app;
    const run = createShelfRun(2);
    const rules: Rule[] = [{ field: 'Name', op: 'notEmpty', value: '', action: 'hide' }];
    const elements = run.elements.map((element) => (element.type === 'barcode' ? { ...element, rules } : element));
    await openLabel(app, { ...run, elements });
    await app.press(t('common.back'));
    await app.press(t('common.tabs.scan'));
    await app.press(run.name);
    await app.waitForText(t('scan.hiddenCode.title'));
    await app.capture('code');
  },

  async route(app) {
    const { t } = app;
    await app.runDevCommand('Camera permission: granted');
    await openLabel(app, createEnglishTemplateDocument(assetTag));
    await app.press(t('editor.preview'));
    // The result of the check moves the row below it.
    await app.waitForText(t('preview.ready.title'));
    await app.press(new RegExp(`^${t('scan.title')}`));
    await app.press(t('scan.torchOn'));
    await scanValue(app, 'IV-004821');
    await app.capture('other-code');
    await scanValue(app, 'https://example.com/assets/workshop/power-tools/cordless/a/004821');
    await app.capture('long-mismatch');
    await app.runDevCommand('Camera: fail');
    await app.capture('camera-failure');
    await app.runDevCommand('Camera permission: denied');
    await app.press(t('scan.camera.failed.action'));
    await app.capture('permission-denied');
  },
};
