import { z } from 'zod';
import type { UnreadableStatus } from '../../engine/document/parseDocument';
import { documentSchema, type LabelDocument } from '../../engine/document/schema';

const thumbnailSchema = z.object({
  /** A `FileStore` path. It differs for each `updatedAt`, so an image cache never serves an old thumbnail. */
  path: z.string(),
  /** The `updatedAt` of the version that the thumbnail shows. */
  updatedAt: z.string(),
});

export const readableSummarySchema = documentSchema
  .pick({ id: true, name: true, updatedAt: true, die: true, unit: true, syncState: true })
  .extend({
    status: z.literal('ok'),
    /** See `DocumentRecord.revision`. */
    revision: z.int(),
    /** True for a QR code too. */
    hasBarcode: z.boolean(),
    thumbnail: thumbnailSchema.nullable(),
  });

export type Thumbnail = z.infer<typeof thumbnailSchema>;
export type ReadableSummary = z.infer<typeof readableSummarySchema>;

export interface UnreadableSummary {
  status: UnreadableStatus;
  id: string;
  /** Null when not even the name can be read. */
  name: string | null;
}

/** What the Library shows of a document without loading it. */
export type DocumentSummary = ReadableSummary | UnreadableSummary;

export function createSummary(document: LabelDocument, revision: number, thumbnail: Thumbnail | null): ReadableSummary {
  const { id, name, updatedAt, die, unit, syncState, elements } = document;
  const hasBarcode = elements.some(({ type }) => type === 'barcode' || type === 'qr');
  return { status: 'ok', id, name, updatedAt, die, unit, syncState, revision, hasBarcode, thumbnail };
}
