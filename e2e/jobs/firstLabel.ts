import type { JobDriver } from './jobDriver';

/** A new user makes a 50 × 30 mm label with text and a barcode, and exports it after a restart. */
export async function exportFirstLabel(app: JobDriver): Promise<Record<'pdf' | 'png', Uint8Array>> {
  const { t } = app;
  await app.press(t('library.newLabel'));
  await app.fill(t('newLabel.size.w'), '50 mm');
  await app.fill(t('newLabel.size.h'), '30 mm');
  await app.press(t('newLabel.create'));
  await app.press(t('layers.insert.text'));
  await app.fill(t('inspector.text.content'), 'Fig jam');
  await app.capture('text');
  await app.press(t('common.done'));
  await app.press(t('layers.insert.barcode'));
  await app.fill(t('inspector.code.payload.barcode'), '400638133393');
  await app.capture('barcode');
  await app.press(t('common.done'));

  await app.restart();
  await app.capture('restarted');
  await app.press(t('newLabel.defaultName'));
  await app.press(t('editor.print'));
  await app.press(t('output.formats.pdf'));
  await app.waitForText(t('output.status.ready'));
  const pdf = await app.receiveFile(t('output.actions.pdf'));
  await app.press(t('output.formats.png'));
  const png = await app.receiveFile(t('output.actions.png'));
  await app.capture('exported');
  return { pdf: pdf.bytes, png: png.bytes };
}
