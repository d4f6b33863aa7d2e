import type { TemplateCategory } from '../../src/catalog/templates/template';
import type { AppDriver } from '../support/appDriver';

/** A job starts from an empty library. Its steps run both in the browser preview and under Jest's phone presets. */
export type JobDriver = Pick<
  AppDriver,
  't' | 'press' | 'fill' | 'waitForText' | 'pickFile' | 'receiveFile' | 'restart' | 'capture'
>;

/** Matches the accessible name of a row, which continues after its title. */
export function matchPrefix(title: string): RegExp {
  return new RegExp(`^${title.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

export async function openTemplate(app: JobDriver, category: TemplateCategory, name: string): Promise<void> {
  await app.press(app.t('library.browseTemplates'));
  await app.press(app.t(`gallery.categories.${category}`));
  await app.press(name);
}

/** Presses a locked control, and buys Pro in the Paywall that it opens. The control then takes effect. */
export async function unlockControl(app: JobDriver, name: string): Promise<void> {
  await app.press(name);
  await app.press(app.t('paywall.buy'));
  await app.press(app.t('paywall.continue'));
}
