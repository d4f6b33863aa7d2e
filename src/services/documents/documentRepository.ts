import type { UnreadableStatus } from '../../engine/document/parseDocument';
import type { LabelDocument } from '../../engine/document/schema';
import type { FileStore } from '../files/fileStore';
import type { KeyValueStore } from '../files/keyValueStore';
import { copyAssets, readAsset, removeUnreferencedAssets, writeAssets } from './assetFiles';
import { openDocumentStorage, type DocumentStorage } from './documentStorage';
import type { DocumentSummary, ReadableSummary } from './documentSummary';

type LoadResult =
  { status: 'ok'; document: LabelDocument; revision: number } | { status: UnreadableStatus | 'missing' };

/** The documents on this device. Operations run one at a time in call order, and reject with a `StorageError`. */
export interface DocumentRepository {
  /** The order is unspecified. */
  listSummaries(): Promise<DocumentSummary[]>;
  loadDocument(id: string): Promise<LoadResult>;
  /** Creates or replaces the document, and sets its `syncState`. */
  saveDocument(document: LabelDocument): Promise<ReadableSummary>;
  deleteDocument(id: string): Promise<void>;
  /** Call it before the target is first saved, so that an interruption leaves no document without its images. */
  copyAssets(sourceId: string, targetId: string): Promise<void>;
  readAsset(documentId: string, assetPath: string): Promise<Uint8Array | null>;
  /** An asset is immutable: an `assetPath` that exists keeps its bytes. */
  writeAsset(documentId: string, assetPath: string, bytes: Uint8Array): Promise<void>;
  /** Keeps the assets of the stored version only, so call it when no undo history or unsaved edit remains. */
  removeUnreferencedAssets(documentId: string): Promise<void>;
  /** `updatedAt` is that of the version that `pngBytes` shows. */
  saveThumbnail(documentId: string, updatedAt: string, pngBytes: Uint8Array): Promise<ReadableSummary>;
  /** Runs several steps with no other operation between them. `operation` must not await the repository. */
  runExclusively<Result>(operation: (storage: DocumentStorage) => Result | Promise<Result>): Promise<Result>;
}

export function createDocumentRepository(files: FileStore, keyValueStore: KeyValueStore): DocumentRepository {
  let openStorage: DocumentStorage | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(operation: (storage: DocumentStorage) => Result | Promise<Result>): Promise<Result> {
    const result = lastOperation.then(async () => {
      openStorage ??= await openDocumentStorage(files, keyValueStore);
      return operation(openStorage);
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    listSummaries: () => runExclusively((storage) => storage.listEntries().flatMap(({ summary }) => summary ?? [])),
    loadDocument: (id) =>
      runExclusively(async (storage): Promise<LoadResult> => {
        const parsed = await storage.readRecord(id);
        if (parsed.status !== 'ok') return { status: parsed.status };
        const { document, revision } = parsed.record;
        return document ? { status: 'ok', document, revision } : { status: 'missing' };
      }),
    saveDocument: (document) => runExclusively((storage) => storage.saveDocument(document)),
    deleteDocument: (id) => runExclusively((storage) => storage.deleteDocument(id)),
    copyAssets: (sourceId, targetId) => runExclusively(() => copyAssets(files, sourceId, targetId)),
    readAsset: (documentId, assetPath) => runExclusively(() => readAsset(files, documentId, assetPath)),
    writeAsset: (documentId, assetPath, bytes) =>
      runExclusively(() => writeAssets(files, documentId, { [assetPath]: bytes })),
    removeUnreferencedAssets: (documentId) =>
      runExclusively(async (storage) => {
        const parsed = await storage.readRecordWithoutRows(documentId);
        if (parsed.status === 'ok' && parsed.record.document) {
          await removeUnreferencedAssets(files, parsed.record.document);
        }
      }),
    saveThumbnail: (documentId, updatedAt, pngBytes) =>
      runExclusively((storage) => storage.saveThumbnail(documentId, updatedAt, pngBytes)),
    runExclusively,
  };
}
