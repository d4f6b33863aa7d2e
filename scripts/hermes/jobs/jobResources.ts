import type { LabelDocument } from '../../../src/engine/document/schema';
import type { SkiaApi } from '../../../src/engine/export/raster/skiaApi';
import { applyImport } from '../../../src/engine/merge/dataSourceEdits';
import { importDataFile } from '../../../src/engine/merge/importDataFile';
import type { ImportedData } from '../../../src/engine/merge/importResult';
import { createRecordSet, type RecordSet } from '../../../src/engine/merge/records';
import { createResourceLoader, type RenderResources, type ResourceLoader } from '../../../src/engine/render/resources';
import type { FontFileId } from '../../../src/engine/text/fontFamilies';

export type FontFiles = Partial<Record<FontFileId, Uint8Array>>;

export interface DataFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface LabelInput {
  document: LabelDocument;
  /** Replaces the document's rows. */
  dataFile?: DataFile;
}

export interface LoadedLabel {
  document: LabelDocument;
  records: RecordSet;
  resources: RenderResources;
  loader: ResourceLoader;
}

const MISSING_SKIA = new Proxy({} as SkiaApi, {
  get(_target, member) {
    throw new Error(`Skia.${String(member)} was used, but the Hermes command-line program has no Skia`);
  },
});

function formatDate(date: Date): string {
  return date.toDateString();
}

export async function importData(dataFile: DataFile): Promise<ImportedData> {
  const result = await importDataFile({ ...dataFile, formatDate });
  if (result.status !== 'ok') throw new Error(`${dataFile.fileName} was refused: ${result.problem.code}`);
  return result.data;
}

/** Imports the data and parses the fonts anew on every call. */
export async function loadLabel(
  { document: design, dataFile }: LabelInput,
  fontFiles: FontFiles,
): Promise<LoadedLabel> {
  const document = dataFile
    ? { ...design, dataSource: applyImport(design.dataSource, await importData(dataFile)) }
    : design;
  const loader = createResourceLoader({
    skia: MISSING_SKIA,
    formatDate,
    readAsset: async () => null,
    readFontFile: async (id) => fontFiles[id] ?? Promise.reject(new Error(`fontFiles lacks ${id}`)),
  });
  const records = createRecordSet(document.dataSource, { outputDate: new Date(), formatDate });
  return { document, records, loader, resources: await loader.loadResources(document) };
}
