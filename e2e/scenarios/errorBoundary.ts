import type { Scenario } from '../support/appDriver';

/** Without `createElementNS`, the next screen that mounts an SVG throws while rendering, and React logs that error. */
const BREAK_RENDERING = 'document.createElementNS = null; window.logError = console.error; console.error = () => {}; 0';
const RESTORE_RENDERING = 'delete document.createElementNS; console.error = window.logError; 0';

export const scenarios: Record<string, Scenario> = {
  async recovery(app) {
    const { t } = app;
    await app.press(t('library.newLabel'));
    await app.press(t('newLabel.create'));
    await app.waitForText(t('editor.canvas.empty'));
    await app.page.evaluate(BREAK_RENDERING);
    await app.press(t('editor.layout'));
    await app.waitForText(t('common.crash.title'));
    await app.page.evaluate(RESTORE_RENDERING);
    await app.capture('failed');
    await app.press(t('common.crash.action'));
    await app.getControl(t('newLabel.defaultName')).waitFor();
  },
};
