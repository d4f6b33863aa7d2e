import { serializeLabelFile } from '../../src/engine/document/labelFile';
import type { LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver } from './appDriver';

/** Opens `document` as a label file from the system file browser, which adds it to the Library and shows the Editor. */
export async function openLabel(
  app: AppDriver,
  document: LabelDocument,
  assets: Record<string, Uint8Array> = {},
): Promise<void> {
  const buffer = Buffer.from(serializeLabelFile({ document, assets, preview: null }));
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.runDevCommand('Open a label file')]);
  await chooser.setFiles({ name: 'Label.peelpress', mimeType: '', buffer });
  await app.getControl(app.t('editor.print')).waitFor();
}
