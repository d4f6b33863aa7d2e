import { z } from 'zod';
import { parseDocument, parseJson, type UnreadableStatus } from '../../engine/document/parseDocument';
import { documentSchema, type LabelDocument } from '../../engine/document/schema';
import { StorageError } from '../files/storageError';

/** A document and its sync history, which are committed together. */
export interface DocumentRecord {
  /** Null in a tombstone, which carries a deletion to the drive. */
  document: LabelDocument | null;
  /** Counts the changes of content on this device, so that an editor can tell that sync replaced its base. */
  revision: number;
  /** Identifies this content on every device. Null from an edit until its upload starts. */
  versionId: string | null;
  /** The `versionId` of each version that this one descends from, newest first. */
  ancestors: string[];
}

interface UnreadableRecord {
  status: UnreadableStatus;
  name: string | null;
}

/** In a parsed record, `dataSource.rows` is empty: the rows are in the file named `rowsFile`. */
export type ParsedRecord = { status: 'ok'; record: DocumentRecord; rowsFile: string | null } | UnreadableRecord;

/** The record of an id under which nothing is stored. */
export const EMPTY_RECORD: DocumentRecord = { document: null, revision: 0, versionId: null, ancestors: [] };

/** A device that is more uploads behind than this gets a conflict copy instead of a plain update. */
const MAX_ANCESTOR_COUNT = 1000;

const recordFileSchema = z.object({
  revision: z.int(),
  versionId: z.string().nullable(),
  ancestors: z.array(z.string()),
  rowsFile: z.string().nullable(),
  document: z.unknown(),
});
const nameSchema = z.object({ name: z.string() });

/** Returns the record that follows `record` when its content becomes `document`. */
export function createSuccessor(record: DocumentRecord, document: LabelDocument | null): DocumentRecord {
  const { revision, versionId, ancestors } = record;
  return {
    document,
    revision: revision + 1,
    versionId: null,
    ancestors: versionId === null ? ancestors : [versionId, ...ancestors].slice(0, MAX_ANCESTOR_COUNT),
  };
}

export function hasSyncHistory({ versionId, ancestors }: DocumentRecord): boolean {
  return versionId !== null || ancestors.length > 0;
}

export function replaceRows(document: LabelDocument, rows: string[][]): LabelDocument {
  return { ...document, dataSource: document.dataSource && { ...document.dataSource, rows } };
}

export function parseRecord(text: string): ParsedRecord {
  const file = recordFileSchema.safeParse(parseJson(text)).data;
  if (!file) return { status: 'damaged', name: null };

  const { rowsFile, ...fields } = file;
  if (file.document === null) return { status: 'ok', record: { ...fields, document: null }, rowsFile };

  const parsed = parseDocument(file.document);
  if (parsed.status !== 'ok') return { ...parsed, name: nameSchema.safeParse(file.document).data?.name ?? null };
  return { status: 'ok', record: { ...fields, document: parsed.document }, rowsFile };
}

/** Throws for a document that `parseRecord` would reject, such as one with a NaN coordinate. */
export function serializeRecord(record: DocumentRecord, rowsFile: string | null): string {
  const { revision, versionId, ancestors } = record;
  const document = record.document && replaceRows(record.document, []);
  const error = document && documentSchema.safeParse(document).error;
  if (error) throw new StorageError('invalidDocument', z.prettifyError(error));
  return JSON.stringify({ document, rowsFile, revision, versionId, ancestors });
}
