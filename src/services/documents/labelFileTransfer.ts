import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import {
  LABEL_FILE_EXTENSION,
  LABEL_FILE_MIME_TYPE,
  parseLabelFile,
  serializeLabelFile,
  type LabelFile,
  type LabelFileProblem,
  type ParsedLabelFile,
} from '../../engine/document/labelFile';
import type { LabelDocument } from '../../engine/document/schema';
import { sanitizeFileName } from '../../engine/export/fileName';
import { LIMITS } from '../../engine/limits';
import type { IncomingFile } from '../incomingFiles/incomingFiles';
import { readReferencedAssets, writeAssets } from './assetFiles';
import type { DocumentRepository } from './documentRepository';
import type { DocumentStorage } from './documentStorage';
import type { ReadableSummary } from './documentSummary';
import { hasSameContent, includesSerials } from './documentComparison';

type LabelFileExport =
  { status: 'ok'; file: { name: string; mimeType: string; bytes: Uint8Array } } | { status: 'tooLarge' };

type LabelFileImport =
  /** `importedAsCopy`: the library holds a different version with the file's id, which is left as it is. */
  | { status: 'imported' | 'importedAsCopy' | 'alreadyInLibrary'; summary: ReadableSummary }
  | { status: LabelFileProblem | 'readFailed' };

interface ImportOptions {
  repository: DocumentRepository;
  createId(): string;
  getCopyName(name: string): string;
}

export async function exportLabelFile(
  repository: DocumentRepository,
  document: LabelDocument,
  preview: Uint8Array | null,
): Promise<LabelFileExport> {
  const assets = await repository.runExclusively(({ files }) => readReferencedAssets(files, document));
  const bytes = utf8fromString(serializeLabelFile({ document: { ...document, syncState: 'local' }, assets, preview }));
  if (bytes.length > LIMITS.documentFileBytes) return { status: 'tooLarge' };

  const name = `${sanitizeFileName(document.name)}.${LABEL_FILE_EXTENSION}`;
  return { status: 'ok', file: { name, mimeType: LABEL_FILE_MIME_TYPE, bytes } };
}

async function readLabelFile(file: IncomingFile): Promise<ParsedLabelFile | { status: 'readFailed' }> {
  if (file.size > LIMITS.documentFileBytes) return { status: 'tooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { status: 'readFailed' };
  try {
    return parseLabelFile(utf8toString(bytes));
  } catch {
    return { status: 'damaged' };
  }
}

/** An earlier import as a copy changed the id and the name, but kept `updatedAt`. */
async function findImportedVersion(storage: DocumentStorage, file: LabelFile): Promise<ReadableSummary | undefined> {
  const { id, name, updatedAt, outputSerials } = file.document;
  for (const { summary } of storage.listEntries()) {
    if (summary?.status !== 'ok' || (summary.id !== id && summary.updatedAt !== updatedAt)) continue;
    const parsed = await storage.readRecord(summary.id);
    const document = parsed.status === 'ok' ? parsed.record.document : null;
    if (!document || !includesSerials(document, outputSerials)) continue;
    const assets = await readReferencedAssets(storage.files, document);
    if (hasSameContent(file, { document: { ...document, id, name }, assets })) return summary;
  }
  return undefined;
}

/** Adds the file's label to the library. It never changes a stored document. */
export async function importLabelFile(file: IncomingFile, options: ImportOptions): Promise<LabelFileImport> {
  const parsed = await readLabelFile(file);
  if (parsed.status !== 'ok') return parsed;

  return options.repository.runExclusively(async (storage): Promise<LabelFileImport> => {
    const existingSummary = await findImportedVersion(storage, parsed);
    if (existingSummary) return { status: 'alreadyInLibrary', summary: existingSummary };

    const isIdTaken = Boolean(storage.getEntry(parsed.document.id)?.summary);
    const document = isIdTaken
      ? { ...parsed.document, id: options.createId(), name: options.getCopyName(parsed.document.name) }
      : parsed.document;
    await writeAssets(storage.files, document.id, parsed.assets);
    return { status: isIdTaken ? 'importedAsCopy' : 'imported', summary: await storage.saveDocument(document) };
  });
}
