import { COLLAGE_LAYOUTS } from '../../src/components/collageLayouts';
import type { AppDriver, Scenario } from '../support/appDriver';
import { waitForImages } from '../support/images';

async function openSettings(app: AppDriver): Promise<void> {
  await app.press(app.t('common.tabs.settings'));
  await waitForImages(app, COLLAGE_LAYOUTS.proCard.labels.length);
}

/** A row's accessible name continues with its subtitle or value. */
function pressRow(app: AppDriver, title: string): Promise<void> {
  return app.press(new RegExp(`^${title}`));
}

async function dragGauge({ page }: AppDriver, distance: number): Promise<void> {
  const x = (await page.evaluate(() => window.innerWidth)) - 50;
  await page.mouse.move(x, 400);
  await page.mouse.down();
  await page.mouse.move(x, 400 + distance, { steps: 10 });
  await page.mouse.up();
}

export const scenarios: Record<string, Scenario> = {
  async general(app) {
    await openSettings(app);
    await app.capture('free');
    await pressRow(app, app.t('settings.language.title'));
    await app.capture('language');
    await app.press(app.t('common.close'));

    await app.runDevCommand('Store: grant Pro');
    await app.capture('pro');
    await app.press(app.t('paywall.restore'));
    await app.page.mouse.wheel(0, 1000);
    await app.capture('restored');
  },

  async legal(app) {
    await openSettings(app);
    await pressRow(app, app.t('settings.privacy.title'));
    await app.capture('privacy');
    await app.press(app.t('common.back'));
    await app.press(app.t('settings.licenses.title'));
    await app.capture('licenses');
    await pressRow(app, 'Caveat');
    await app.capture('license-text');
  },

  async calibration(app) {
    await openSettings(app);
    await app.press(app.t('settings.screen.title'));
    await app.capture('screen');
    await dragGauge(app, -40);
    await app.press(app.t('settings.reset'));
    await app.press(app.t('common.done'));

    await app.press(app.t('settings.printer.title'));
    await app.receiveFile(app.t('settings.printer.print'));
    await app.capture('printer');
    await app.fill(`D · ${app.t('settings.printer.measurements.h')}`, '160');
    await app.page.mouse.wheel(0, 200);
    await app.capture('printer-implausible');
    await app.fill(`D · ${app.t('settings.printer.measurements.h')}`, '198');
    await app.fill(`A · ${app.t('settings.printer.measurements.x')}`, '31.5');
    await app.page.mouse.wheel(0, 1000);
    await app.capture('printer-corrected');
  },
};
