import { buildBitmap, encodeJpeg } from '../../test/support/bitmaps';
import { matchPrefix, openTemplate, unlockControl, type JobDriver } from './jobDriver';

/** An evening sky over a green hill. */
function buildPhoto(): Uint8Array {
  const isHill = (x: number, y: number): boolean => y > 280 + 30 * Math.sin(x / 90);
  return encodeJpeg(buildBitmap(600, 400, (x, y) => (isHill(x, y) ? [40, 110, 50, 255] : [240, 90 + y / 3, 70, 255])));
}

/** A designer adds a photo, white ink and foil to the wine template, and exports it for a print shop. */
export async function exportWineLabel(app: JobDriver): Promise<Record<'separations' | 'cmykPdf', Uint8Array>> {
  const { t } = app;
  await openTemplate(app, 'food', t('templateNames.wine'));
  await app.press(t('layers.insert.image'));
  await app.pickFile(matchPrefix(t('layers.image.photos')), { name: 'vineyard.jpg', content: buildPhoto() });
  await app.waitForText(t('inspector.image.replace'));
  await app.capture('photo');
  await app.press(t('editor.layers'));
  await unlockControl(app, t('layerNames.white'));
  await app.capture('white');
  await app.press(matchPrefix(t('layers.spot.copy', { name: t('common.elementTypes.image') })));
  await app.capture('white-ink');
  await app.press(/^VESPER HILL,/);
  await app.press(t('layerNames.foil'));
  await app.press(matchPrefix(t('layers.spot.move', { name: 'VESPER HILL' })));
  await app.capture('spot-layers');

  await app.press(t('editor.print'));
  await app.press(t('output.formats.separations'));
  await app.capture('separations');
  const separations = await app.receiveFile(t('output.actions.separations'));
  await app.press(t('output.formats.pdf'));
  await app.press('CMYK');
  await app.capture('cmyk');
  const cmykPdf = await app.receiveFile(t('output.actions.pdf'));
  return { separations: separations.bytes, cmykPdf: cmykPdf.bytes };
}
