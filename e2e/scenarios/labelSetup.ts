import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { STOCKS } from '../../src/catalog/stocks';
import { shelfEdge } from '../../src/catalog/templates/business/shelfEdge';
import type { Scenario } from '../support/appDriver';
import { openLabel } from '../support/openLabel';

export const scenarios: Record<string, Scenario> = {
  async new(app) {
    const { t } = app;
    await app.press(t('library.newLabel'));
    await app.waitForText(t('newLabel.create'));
    await app.capture('custom');

    await app.press(t('newLabel.stock.showAll', { total: STOCKS.length }));
    await app.waitForText(t('newLabel.stock.groups.roll'));
    await app.capture('stocks');
    await app.fill(t('newLabel.stock.search'), 'Acme 1');
    await app.capture('no-stock');
    await app.fill(t('newLabel.stock.search'), '63.5 x 38.1');
    await app.press('Avery L7160');
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await app.capture('sheet');
    await app.press('DYMO 99010');
    await app.capture('roll');

    await app.press(t('newLabel.stock.custom'));
    await app.press(t('newLabel.shape.swing'));
    await app.fill(t('newLabel.size.w'), '2000 mm');
    await app.capture('over-limit');
    await app.fill(t('newLabel.size.w'), '240 mm');
    await app.fill(t('newLabel.size.h'), '400 mm');
    await app.press(t('newLabel.media.cutLines'));
    await app.capture('larger-than-paper');
    await app.press(t('newLabel.media.roll'));
    await app.capture('custom-roll');
    await app.press(t('newLabel.create'));
    await app.getControl(t('editor.print')).waitFor();
  },

  async settings(app) {
    const { t } = app;
    await openLabel(app, { ...createEnglishTemplateDocument(shelfEdge), name: 'Shelf prices' });
    await app.press(/^Shelf prices./);
    await app.press(t('editor.labelSettings'));
    await app.waitForText(t('newLabel.stock.custom'));
    await app.capture('unchanged');
    await app.press('Avery L7163');
    await app.capture('scaled');
    await app.press('Avery L7651');
    await app.press(t('newLabel.cjkFont.noto-sans-jp'));
    await app.capture('code-too-small');
    await app.press(t('common.close'));
    await app.capture('unapplied');
    await app.press(t('newLabel.settings.apply'));
    await app.getControl(t('editor.undo')).waitFor();
  },
};
