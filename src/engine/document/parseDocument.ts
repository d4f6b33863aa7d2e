import { z } from 'zod';
import { documentSchema, SCHEMA_VERSION, type LabelDocument } from './schema';

export type UnreadableStatus = 'damaged' | 'newerVersion';
type ParsedDocument = { status: 'ok'; document: LabelDocument } | { status: UnreadableStatus };

const BYTE_ORDER_MARK = '\uFEFF';
const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch {
    return undefined;
  }
}

/** Tells why a `value` that failed its schema cannot be read. */
export function getUnreadableStatus(value: unknown): UnreadableStatus {
  return newerVersionSchema.safeParse(value).success ? 'newerVersion' : 'damaged';
}

/** Validates `value` and fills in the defaults. One invalid element makes the whole document damaged. */
export function parseDocument(value: unknown): ParsedDocument {
  const result = documentSchema.safeParse(value);
  return result.success ? { status: 'ok', document: result.data } : { status: getUnreadableStatus(value) };
}
