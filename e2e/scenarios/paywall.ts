import { COLLAGE_LAYOUTS } from '../../src/components/collageLayouts';
import type { AppDriver, Scenario } from '../support/appDriver';
import { waitForImages } from '../support/images';

async function openPaywall(app: AppDriver): Promise<void> {
  await app.press(app.t('common.tabs.settings'));
  await app.press(app.t('settings.proCard.action'));
  await app.waitForText(app.t('paywall.payOnce'));
  await waitForImages(app, COLLAGE_LAYOUTS.paywall.labels.length);
}

async function buyPro(app: AppDriver, storeMode: string): Promise<void> {
  await app.runDevCommand(`Store mode: ${storeMode}`);
  await app.press(app.t('paywall.buy'));
}

export const scenarios: Record<string, Scenario> = {
  async purchase(app) {
    await openPaywall(app);
    await app.capture('price');
    await app.page.context().setOffline(true);
    await app.capture('offline');
    await app.page.context().setOffline(false);

    await app.press(app.t('paywall.restore'));
    await app.capture('nothing-to-restore');
    await buyPro(app, 'cancel');
    await app.capture('cancelled');
    await buyPro(app, 'offline');
    await app.capture('store-error');
    await buyPro(app, 'pending');
    await app.capture('pending');

    await app.runDevCommand('Store: grant Pro');
    await app.capture('success');
    await app.press(app.t('paywall.continue'));
    await app.press(app.t('settings.proCard.unlocked'));
    await app.waitForText(app.t('paywall.owned.title'));
    await app.capture('already-pro');
  },

  async slow(app) {
    await app.runDevCommand('Store mode: offline');
    await openPaywall(app);
    await app.runDevCommand('Store mode: slow');
    await app.press(app.t('common.tryAgain'));
    await app.capture('loading');
    await app.waitForText(app.t('paywall.status.timeout'));
    await app.capture('timeout');
    await app.press(app.t('paywall.buy'));
    await app.capture('buying');
  },
};
