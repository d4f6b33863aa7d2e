import type { LabelDocument } from '../../src/engine/document/schema';
import { createResourceLoader } from '../../src/engine/render/resources';
import { loadNodeSkia, readNodeFontFile } from '../support/nodeGraphics';
import type { FontFiles } from './jobs/jobResources';

/** Returns the font files that the engine reads for `documents`. */
export async function collectFontFiles(documents: readonly LabelDocument[]): Promise<FontFiles> {
  const fontFiles: FontFiles = {};
  const loader = createResourceLoader({
    skia: await loadNodeSkia(),
    formatDate: (date) => date.toDateString(),
    readAsset: async () => null,
    readFontFile: async (id) => (fontFiles[id] = await readNodeFontFile(id)),
  });
  for (const document of documents) await loader.loadResources(document);
  return fontFiles;
}
