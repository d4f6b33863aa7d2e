import { z } from 'zod';
import { decodeLabelFile, encodeLabelFile, type Assets, type LabelFileProblem } from '../../engine/document/labelFile';
import { getUnreadableStatus, parseJson } from '../../engine/document/parseDocument';
import { documentSchema, SCHEMA_VERSION, type LabelDocument } from '../../engine/document/schema';

/** One state of a document, as devices exchange it. */
export interface Version {
  id: string;
  versionId: string;
  /** The `versionId` of each version that this one descends from, newest first. */
  ancestors: string[];
  /** Null in a tombstone. */
  document: LabelDocument | null;
  assets: Assets;
}

const versionFieldsSchema = documentSchema.pick({ schemaVersion: true, id: true, updatedAt: true }).extend({
  /** It becomes the id of the conflict copy when this version loses a conflict. */
  versionId: documentSchema.shape.id,
  ancestors: z.array(z.string()),
  deleted: z.boolean().default(false),
  name: z.string().optional(),
});

/** What `DriveSync` needs to know of a file. A tombstone has no `name`. */
export const versionHeaderSchema = z.discriminatedUnion('status', [
  versionFieldsSchema
    .pick({ id: true, updatedAt: true, versionId: true, name: true })
    .extend({ status: z.literal('ok') }),
  z.object({ status: z.enum(['damaged', 'newerVersion']) }),
]);

export type VersionHeader = z.infer<typeof versionHeaderSchema>;
type ParsedVersion = { status: 'ok'; version: Version } | { status: LabelFileProblem };

/** Neither validates the document nor decodes its assets. */
export function parseVersionHeader(json: string): VersionHeader {
  const value = parseJson(json);
  const fields = versionFieldsSchema.safeParse(value).data;
  if (!fields) return { status: getUnreadableStatus(value) };
  const { id, updatedAt, versionId, name } = fields;
  return { status: 'ok', id, updatedAt, versionId, name };
}

export function parseVersion(json: string): ParsedVersion {
  const value = parseJson(json);
  const fields = versionFieldsSchema.safeParse(value).data;
  if (!fields) return { status: getUnreadableStatus(value) };

  const { id, versionId, ancestors } = fields;
  if (fields.deleted) return { status: 'ok', version: { id, versionId, ancestors, document: null, assets: {} } };
  const file = decodeLabelFile(value);
  if (file.status !== 'ok') return file;
  return { status: 'ok', version: { id, versionId, ancestors, document: file.document, assets: file.assets } };
}

export function serializeVersion(version: Version, preview: Uint8Array | null): string {
  const { id, versionId, ancestors, document, assets } = version;
  const content = document
    ? encodeLabelFile({ document, assets, preview })
    : { schemaVersion: SCHEMA_VERSION, id, updatedAt: new Date().toISOString(), deleted: true };
  return JSON.stringify({ ...content, versionId, ancestors });
}
