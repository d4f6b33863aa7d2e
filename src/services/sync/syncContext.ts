import type { LabelDocument } from '../../engine/document/schema';
import type { DocumentRepository } from '../documents/documentRepository';
import type { ReadableSummary } from '../documents/documentSummary';

export type SyncChange =
  /** Only `summary.syncState` changed. */
  | { kind: 'stateChanged'; summary: ReadableSummary }
  /** A document is new, or its content and `summary.revision` changed. */
  | { kind: 'received'; summary: ReadableSummary; document: LabelDocument }
  /** This device's version of `originalId` lost a conflict and is now `document`. An open editor should follow it. */
  | { kind: 'movedToCopy'; summary: ReadableSummary; document: LabelDocument; originalId: string }
  | { kind: 'deleted'; id: string };

export interface SyncContext {
  repository: DocumentRepository;
  /** Returns a UUID. */
  createId(): string;
  /** Returns "`name` (conflict)" in the user's language. */
  getConflictName(name: string): string;
  /** Called as each change is committed, before any other repository operation can run. */
  onChange(change: SyncChange): void;
}
