import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { wine } from '../../src/catalog/templates/food/wine';
import type { LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';
import { createCartonRun, createShelfRun } from '../support/runLabels';

const MISTYPED_ROW = ['Almond Butter', '285 g', '4006381333932'];

async function openExport(app: AppDriver, document: LabelDocument): Promise<void> {
  await openLabel(app, document);
  await app.press(app.t('editor.print'));
  await app.waitForText(app.t('output.copies'));
}

export const scenarios: Record<string, Scenario> = {
  async free(app) {
    await openExport(app, createShelfRun(3, { 1: MISTYPED_ROW }));
    await app.waitForText(app.t('output.status.ready'));
    await app.capture('free-print');
    await app.press(app.t('output.formats.pdf'));
    await app.capture('free-pdf');

    await app.press(app.t('common.record.next'));
    await app.capture('blocked');
    await app.press(app.t('output.override.open.export'));
    await app.capture('check-digit-override');
    await app.receiveFile(app.t('output.override.printAs', { value: '4006381333931' }));

    await app.press(app.t('common.record.previous'));
    // The browser preview shares a file by clicking a link to it.
    await app.page.evaluate('void (HTMLAnchorElement.prototype.click = () => { throw new Error("Sharing failed") })');
    await app.press(app.t('output.actions.pdf'));
    await app.waitForText(app.t('output.failure.share'));
    await app.capture('share-error');
  },

  async batch(app) {
    await app.runDevCommand('Store: grant Pro');
    await openExport(app, createShelfRun(1000, { 6: MISTYPED_ROW, 9: ['Lemon Curd', '300 g', '2041735017599'] }));
    await app.press(app.t('output.formats.batch-pdf'));
    await app.press(app.t('output.records.range'));
    await app.press(app.t('output.copies'));
    await app.fill(app.t('output.copies'), '101');
    await app.press(app.t('common.done'));
    await app.capture('over-limit');

    await app.press(app.t('common.decrease', { name: app.t('output.copies') }));
    await app.press(app.t('output.override.open.export'));
    await app.capture('failing-records');
    await app.press(app.t('output.override.skip.export', { count: 2 }));
    await app.page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
    await app.capture('progress');

    await app.press(app.t('common.cancel'));
    await app.press(app.t('output.formats.svg'));
    await app.receiveFile(app.t('output.actions.svg'));
  },

  async thermal(app) {
    await app.runDevCommand('Store: grant Pro');
    await openExport(app, createCartonRun(5));
    await app.press(app.t('output.formats.zpl'));
    await app.page.getByLabel(app.t('output.zpl.preview')).locator('img').first().waitFor();
    await app.page.getByText(app.t('output.zpl.help')).scrollIntoViewIfNeeded();
    await app.capture('zpl');
    await app.receiveFile(app.t('output.actions.zpl'));
    await app.press(app.t('output.actions.zpl'));
    await app.waitForText(app.t('output.serials.title'));
    await app.capture('repeated-serials');
  },

  async press(app) {
    // An export starts when its sheet has opened, which must also be reported without an animation.
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await app.page.reload();
    await app.waitForText(app.t('library.empty.title'));
    await app.runDevCommand('Store: grant Pro');
    const spotLayers = (['white', 'foil'] as const).map((kind) => ({
      id: kind,
      kind,
      name: app.t(`layerNames.${kind}`),
    }));
    await openExport(app, { ...createEnglishTemplateDocument(wine), stockId: 'zebra-4x6', spotLayers });
    await app.waitForText(app.t('output.status.ready'));
    await app.capture('roll-with-spot-layers');
    await app.press(app.t('output.formats.separations'));
    await app.capture('separations');
    await app.receiveFile(app.t('output.actions.separations'));
  },
};
