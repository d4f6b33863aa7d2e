import type { LabelDocument } from '../../engine/document/schema';
import type { FileStore } from '../files/fileStore';
import type { KeyValueStore } from '../files/keyValueStore';
import { StorageError } from '../files/storageError';
import { loadDocumentIndex, type IndexEntry } from './documentIndex';
import {
  createSuccessor,
  EMPTY_RECORD,
  hasSyncHistory,
  type DocumentRecord,
  type ParsedRecord,
} from './documentRecord';
import { createSummary, type ReadableSummary, type Thumbnail } from './documentSummary';
import { deleteObsoletePaths, getDocumentDirectory } from './libraryFiles';
import { createRecordFiles } from './recordFiles';
import { findThumbnail, writeThumbnail } from './thumbnailFiles';

/** Keeps the document directories and the index in step. Calls must not overlap, which `DocumentRepository` ensures. */
export interface DocumentStorage {
  files: FileStore;
  listEntries(): IndexEntry[];
  getEntry(id: string): IndexEntry | undefined;
  /** An id under which nothing is stored has `EMPTY_RECORD`. */
  readRecord(id: string): Promise<ParsedRecord>;
  readRecordWithoutRows(id: string): Promise<ParsedRecord>;
  /** Replaces the stored record unconditionally. */
  writeRecord(id: string, record: DocumentRecord): Promise<void>;
  /** Throws unless `id` is a readable document. */
  getSummary(id: string): ReadableSummary;
  saveDocument(document: LabelDocument): Promise<ReadableSummary>;
  deleteDocument(id: string): Promise<void>;
  saveThumbnail(id: string, updatedAt: string, pngBytes: Uint8Array): Promise<ReadableSummary>;
}

function createEntry(id: string, record: DocumentRecord, thumbnail: Thumbnail | null): IndexEntry {
  const { document, revision, versionId } = record;
  return { id, versionId, summary: document && createSummary(document, revision, thumbnail) };
}

/** Guards a write, because an unreadable document is never overwritten. */
export function requireReadableRecord(id: string, parsed: ParsedRecord): DocumentRecord {
  if (parsed.status !== 'ok')
    throw new StorageError('unreadableDocument', `Document ${id} has status ${parsed.status}`);
  return parsed.record;
}

export async function openDocumentStorage(files: FileStore, keyValueStore: KeyValueStore): Promise<DocumentStorage> {
  const recordFiles = createRecordFiles(files);
  const { readRecordWithoutRows } = recordFiles;
  const { listEntries, getEntry, updateEntry } = await loadDocumentIndex(files, keyValueStore, recoverEntry);

  async function readEntry(id: string, parsed: ParsedRecord): Promise<IndexEntry | null> {
    if (parsed.status !== 'ok') return { id, versionId: null, summary: { id, ...parsed } };
    return parsed.record === EMPTY_RECORD ? null : createEntry(id, parsed.record, await findThumbnail(files, id));
  }

  async function recoverEntry(id: string): Promise<IndexEntry | null> {
    const entry = await readEntry(id, await readRecordWithoutRows(id));
    // A directory without a record is the remainder of an interrupted creation or deletion.
    if (!entry) await deleteObsoletePaths(files, [getDocumentDirectory(id)]);
    return entry;
  }

  async function readRecord(id: string): Promise<ParsedRecord> {
    const parsed = await recordFiles.readRecord(id);
    const indexedStatus = getEntry(id)?.summary?.status ?? 'ok';
    if (parsed.status !== indexedStatus) await updateEntry(id, () => readEntry(id, parsed));
    return parsed;
  }

  async function writeRecord(id: string, record: DocumentRecord): Promise<void> {
    const summary = getEntry(id)?.summary;
    const thumbnail = summary?.status === 'ok' ? summary.thumbnail : null;
    await updateEntry(id, async () => {
      await recordFiles.writeRecord(id, record);
      return createEntry(id, record, thumbnail);
    });
  }

  function getSummary(id: string): ReadableSummary {
    const summary = getEntry(id)?.summary;
    if (summary?.status !== 'ok') throw new StorageError('missingDocument', `No readable document has id ${id}`);
    return summary;
  }

  async function saveDocument(document: LabelDocument): Promise<ReadableSummary> {
    const record = requireReadableRecord(document.id, await readRecordWithoutRows(document.id));
    const syncState = hasSyncHistory(record) ? 'pending' : 'local';
    await writeRecord(document.id, createSuccessor(record, { ...document, syncState }));
    return getSummary(document.id);
  }

  async function deleteDocument(id: string): Promise<void> {
    const parsed = await readRecordWithoutRows(id);
    if (parsed.status === 'ok' && hasSyncHistory(parsed.record)) {
      return writeRecord(id, createSuccessor(parsed.record, null));
    }
    await updateEntry(id, async () => {
      await recordFiles.deleteDirectory(id);
      return null;
    });
  }

  async function saveThumbnail(id: string, updatedAt: string, pngBytes: Uint8Array): Promise<ReadableSummary> {
    const summary = getSummary(id);
    await updateEntry(id, async () => {
      const thumbnail = await writeThumbnail(files, id, updatedAt, pngBytes);
      return { id, versionId: getEntry(id)?.versionId ?? null, summary: { ...summary, thumbnail } };
    });
    return getSummary(id);
  }

  return {
    files,
    listEntries,
    getEntry,
    readRecord,
    readRecordWithoutRows,
    writeRecord,
    getSummary,
    saveDocument,
    deleteDocument,
    saveThumbnail,
  };
}
