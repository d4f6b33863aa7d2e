import type { SerialRange } from '../../engine/document/dataSourceSchema';
import type { LabelDocument } from '../../engine/document/schema';
import { includesSerials } from '../documents/documentComparison';
import { createSuccessor, EMPTY_RECORD, type DocumentRecord } from '../documents/documentRecord';
import type { DocumentStorage } from '../documents/documentStorage';
import type { ReadableSummary } from '../documents/documentSummary';
import type { SyncContext } from './syncContext';
import { applySyncState } from './syncState';

/** Stores `loser` under `id`. Its assets must already be there. */
export async function writeConflictCopy(
  storage: DocumentStorage,
  loser: LabelDocument,
  { id, outputSerials }: Pick<LabelDocument, 'id' | 'outputSerials'>,
  { getConflictName }: SyncContext,
): Promise<{ summary: ReadableSummary; document: LabelDocument }> {
  const name = getConflictName(loser.name);
  const document: LabelDocument = { ...loser, id, name, outputSerials, syncState: 'conflict' };
  await storage.writeRecord(id, createSuccessor(EMPTY_RECORD, document));
  return { summary: storage.getSummary(id), document };
}

/** Returns a successor of `record` that has `outputSerials`, or `record` itself when it has them all. */
export function applyOutputSerials(record: DocumentRecord, outputSerials: SerialRange[]): DocumentRecord {
  const { document } = record;
  if (!document || includesSerials(document, outputSerials)) return record;
  return applySyncState(createSuccessor(record, { ...document, outputSerials }), 'pending');
}
