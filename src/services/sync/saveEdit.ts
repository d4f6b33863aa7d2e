import type { LabelDocument } from '../../engine/document/schema';
import { mergeSerialRanges } from '../../engine/merge/serialRanges';
import { copyAssets } from '../documents/assetFiles';
import { requireReadableRecord, type DocumentStorage } from '../documents/documentStorage';
import type { ReadableSummary } from '../documents/documentSummary';
import { applyOutputSerials, writeConflictCopy } from './conflictCopy';
import { replaceRecord } from './localVersions';
import type { SyncContext } from './syncContext';

/**
 * Saves an edit of the stored version `baseRevision`. If sync has replaced that version since, the edit is stored as a
 * conflict copy and reported as `movedToCopy`. Returns the summary of the document that holds the edit, whose `revision`
 * is the base of the next call.
 */
export async function saveEdit(
  storage: DocumentStorage,
  document: LabelDocument,
  baseRevision: number,
  context: SyncContext,
): Promise<ReadableSummary> {
  const originalId = document.id;
  const summary = storage.getEntry(originalId)?.summary;
  if (summary?.status !== 'ok' || summary.revision === baseRevision) return storage.saveDocument(document);

  const storedRecord = requireReadableRecord(originalId, await storage.readRecord(originalId));
  const outputSerials = mergeSerialRanges(document.outputSerials, storedRecord.document?.outputSerials ?? []);
  const id = context.createId();
  await copyAssets(storage.files, originalId, id);
  const copy = await writeConflictCopy(storage, document, { id, outputSerials }, context);
  context.onChange({ kind: 'movedToCopy', originalId, ...copy });

  const record = applyOutputSerials(storedRecord, outputSerials);
  if (record !== storedRecord) await replaceRecord(storage, originalId, record, context);
  return copy.summary;
}
