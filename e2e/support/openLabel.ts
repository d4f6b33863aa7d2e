import { serializeLabelFile } from '../../src/engine/document/labelFile';
import type { LabelDocument } from '../../src/engine/document/schema';
import type { AppDriver } from './appDriver';
import { chooseFile } from './fileChooser';

/** Opens `document` as a label file from the system file browser, which adds it to the Library and shows the Editor. */
export async function openLabel(
  app: AppDriver,
  document: LabelDocument,
  assets: Record<string, Uint8Array> = {},
): Promise<void> {
  const content = serializeLabelFile({ document, assets, preview: null });
  await chooseFile(app.page, { name: 'Label.peelpress', content }, () => app.runDevCommand('Open a label file'));
  await app.getControl(app.t('editor.print')).waitFor();
}
