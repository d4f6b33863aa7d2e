import { matchPrefix, openTemplate, unlockControl, type JobDriver } from './jobDriver';

/** A shipper exports 500 SSCC labels as ZPL at 203 dpi, and 100 more after a restart. */
export async function exportCartons(app: JobDriver): Promise<Record<'firstZpl' | 'secondZpl', Uint8Array>> {
  const { t } = app;
  await openTemplate(app, 'shipping', t('templateNames.ssccCarton'));
  await unlockControl(app, t('editor.data'));
  await app.press(t('data.empty.serials'));
  await app.capture('serials');
  await app.fill(t('data.serial.count'), '500');
  await app.fill(t('data.serial.prefix'), '39521234');
  await app.fill(t('data.serial.pad'), '9');
  await app.press(matchPrefix(t('data.serial.checkDigit')));
  await app.press(t('data.serial.add'));
  await app.capture('placement');
  await app.press(matchPrefix('(00)395212345000018472'));
  await app.capture('placed');
  await app.press(t('common.back'));
  await app.press(t('editor.print'));
  await app.press(t('output.formats.zpl'));
  await app.press('203');
  await app.waitForText(t('output.status.ready'));
  await app.capture('ready');
  const firstRun = await app.receiveFile(t('output.actions.zpl'));

  await app.restart();
  await app.press(t('templateNames.ssccCarton'));
  await app.press(t('editor.data'));
  await app.fill(t('data.serial.count'), '100');
  await app.capture('second-run');
  await app.press(t('common.back'));
  await app.press(t('editor.print'));
  await app.capture('second-export');
  await app.press(t('output.actions.zpl'));
  await app.capture('used-serials');
  const secondRun = await app.receiveFile(t('output.serials.continue', { serial: '395212340000005019' }));
  return { firstZpl: firstRun.bytes, secondZpl: secondRun.bytes };
}
