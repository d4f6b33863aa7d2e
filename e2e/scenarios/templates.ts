import { TEMPLATES } from '../../src/catalog/templates/catalog';
import type { TemplateCategory } from '../../src/catalog/templates/template';
import { COLLAGE_LAYOUTS } from '../../src/components/collageLayouts';
import type { AppDriver, Scenario } from '../support/appDriver';
import { waitForImages } from '../support/images';

/** Waits until every mounted card has its thumbnail, and returns the name of the first. */
async function openCategory(app: AppDriver, category: TemplateCategory): Promise<string> {
  const names = TEMPLATES[category].map(({ id }) => app.t(`templateNames.${id}`));
  await app.page.getByRole('tab', { name: app.t(`gallery.categories.${category}`) }).click();
  await app.getControl(names[0]).waitFor();
  const hasNot = app.page.locator('img');
  for (const name of names) await app.getControl(name).filter({ hasNot }).waitFor({ state: 'detached' });
  return names[0];
}

export const scenarios: Record<string, Scenario> = {
  async free(app) {
    await waitForImages(app, COLLAGE_LAYOUTS.library.labels.length);
    await app.capture('library-collage');
    await app.press(app.t('library.browseTemplates'));
    const name = await openCategory(app, 'food');
    await app.capture('food');
    await app.press(name);
    await app.getControl(app.t('editor.print')).waitFor();
  },

  async loading(app) {
    // The browser preview fetches a label's fonts on first use. A request without a response holds the loading state.
    await app.page.route(/\.ttf/, () => undefined);
    await app.press(app.t('common.tabs.templates'));
    await app.page.getByRole('tab', { name: app.t('gallery.categories.food') }).click();
    await app.capture('gallery');
    await app.press(app.t('templateNames.japaneseTea'));
    await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
    await app.capture('editor');
  },

  async pro(app) {
    await app.press(app.t('common.tabs.templates'));
    const name = await openCategory(app, 'pro');
    await app.capture('locked');
    await app.press(name);
    await app.waitForText(app.t('paywall.leads.templates'));
    await waitForImages(app, COLLAGE_LAYOUTS.paywall.labels.length);
    await app.capture('paywall');

    await app.press(app.t('paywall.buy'));
    await app.press(app.t('paywall.continue'));
    await app.getControl(app.t('editor.print')).waitFor();
    await app.press(app.t('common.back'));
    await app.capture('unlocked');
  },
};
