import { readFileSync } from 'node:fs';
import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import { createDie } from '../../src/engine/document/createDocument';
import type { AppDriver, Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';

const TITLE_ROW = /^Morello,/;
const LONG_PRESS_MS = 400;

/** Drags the title's row one position down by its handle, which lies to the left of the row's button. */
async function dragTitleRow(app: AppDriver): Promise<void> {
  const { mouse } = app.page;
  const box = await app.getControl(TITLE_ROW).boundingBox();
  if (!box) throw new Error('The row of the title is not visible');
  const [x, y] = [box.x - 18, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await app.page.waitForTimeout(LONG_PRESS_MS);
  await mouse.move(x, y + 1.3 * box.height, { steps: 8 });
  await mouse.up();
  // A trial click waits until the button is enabled, which shows that the drag made an edit.
  await app.getControl(app.t('editor.undo')).click({ trial: true });
}

export const scenarios: Record<string, Scenario> = {
  async insert(app) {
    const { t } = app;
    const die = createDie('rounded', { w: 50, h: 30 });
    await openLabel(app, { ...createEnglishTemplateDocument(jamSeal), die, elements: [] });
    await app.press(t('editor.layers'));
    await app.waitForText(t('layers.empty'));
    await app.capture('empty-locked');
    await app.press(t('layers.add'));
    for (const type of ['text', 'barcode'] as const) {
      await app.press(t(`layers.insert.${type}`));
      await app.press(t('common.done'));
    }
    await app.capture('text-and-barcode');

    await app.press(t('layers.insert.shape'));
    await app.capture('shapes');
    await app.press(new RegExp(`^${t('layers.symbols.title')}`));
    await app.capture('symbols');
    await app.fill(t('layers.symbols.search'), 'xyz');
    await app.capture('no-symbols');
    await app.press(t('symbols.categories.hazard'));
    await app.capture('hazard-symbols');
    await app.press(t('symbols.names.ghsFlammable'));
    await app.press(t('common.done'));

    const filesButton = new RegExp(`^${t('layers.image.files')}`);
    await app.press(t('layers.insert.image'));
    await app.capture('image-sources');
    await app.pickFile(filesButton, { name: 'icon.png', content: readFileSync('assets/icon.png') });
    await app.press(t('common.done'));
    await app.press(t('layers.insert.image'));
    await app.pickFile(filesButton, { name: 'damaged.png', content: 'not an image' });
    await app.waitForText(t('layers.image.unreadable'));
    await app.capture('unreadable-image');
  },

  async panel(app) {
    const { t } = app;
    const name = 'Morello';
    await app.runDevCommand('Store: grant Pro');
    await openLabel(app, createEnglishTemplateDocument(jamSeal));
    await app.press(t('editor.layers'));
    await app.press(TITLE_ROW);
    await dragTitleRow(app);
    await app.capture('selected');
    await app.press(t('layerNames.foil'));
    await app.capture('new-spot-layer');
    await app.press(new RegExp(t('layers.spot.copy', { name }).replace(/\s/g, '\\s')));
    await app.press(t('layers.row.hide', { name }));
    await app.capture('foil-copy');
    await app.press(t('layerNames.foil'));
    await app.capture('spot-layer');
    await app.press(t('layers.spot.remove'));
    await app.capture('remove-spot-layer');
    await app.press(t('common.cancel'));
    await app.press(/^Background,/);
    await app.press(t('layers.row.edit', { name: 'Background' }));
    await app.press(t('editor.layers'));
    await app.capture('locked');
  },
};
