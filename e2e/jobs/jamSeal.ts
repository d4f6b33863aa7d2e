import { matchPrefix, openTemplate, type JobDriver } from './jobDriver';

/** A free user changes the text of the jam seal, and prints it on the eighth cell of a sheet. */
export async function printJamSeal(app: JobDriver): Promise<Record<'pdf', Uint8Array>> {
  const { t } = app;
  await openTemplate(app, 'home', t('templateNames.jamSeal'));
  await app.press(t('editor.layers'));
  await app.press(/^Morello,/);
  await app.press(t('layers.row.edit', { name: 'Morello' }));
  await app.fill(t('inspector.text.content'), 'Black Forest');
  await app.capture('text');
  await app.press(t('editor.print'));
  await app.capture('export');
  await app.press(matchPrefix(t('output.startPosition.title')));
  await app.press(t('layout.skip.title'));
  await app.fill(t('layout.skip.title'), '7');
  await app.press(t('common.done'));
  await app.capture('start-position');
  await app.press(t('common.done'));
  await app.waitForText(t('output.status.ready'));
  await app.capture('ready');
  return { pdf: (await app.receiveFile(t('output.actions.print'))).bytes };
}
