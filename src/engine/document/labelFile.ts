import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { getAssetPaths } from './assetPaths';
import { parseDocument, parseJson, type UnreadableStatus } from './parseDocument';
import type { LabelDocument } from './schema';

export const LABEL_FILE_EXTENSION = 'peelpress';
export const LABEL_FILE_MIME_TYPE = 'application/vnd.peelpress+json';

/** Image bytes by `assetPath`. */
export type Assets = Record<string, Uint8Array>;

export interface LabelFile {
  document: LabelDocument;
  assets: Assets;
  /** A PNG for the system file browser. */
  preview: Uint8Array | null;
}

export type LabelFileProblem = UnreadableStatus | 'tooLarge';
export type ParsedLabelFile = ({ status: 'ok' } & LabelFile) | { status: LabelFileProblem };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const attachmentsSchema = z.object({
  assets: z.record(z.string(), z.string()).default({}),
  preview: z.string().nullable().default(null),
});

export function isLabelFileTooLarge(text: string): boolean {
  const limit = LIMITS.documentFileBytes;
  // Encoding copies the text, so it is left for the lengths that cannot decide alone.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= limit) return false;
  return text.length > limit || utf8fromStringLoose(text).length > limit;
}

/** Keeps only the assets that an element references, whose paths the schema has validated. */
export function decodeLabelFile(value: unknown): ParsedLabelFile {
  const parsed = parseDocument(value);
  if (parsed.status !== 'ok') return parsed;

  const assetPaths = getAssetPaths(parsed.document);
  try {
    const { assets, preview } = attachmentsSchema.parse(value);
    const referencedAssets = Object.entries(assets).filter(([assetPath]) => assetPaths.includes(assetPath));
    return {
      ...parsed,
      assets: Object.fromEntries(referencedAssets.map(([assetPath, base64]) => [assetPath, fromBase64(base64)])),
      preview: preview === null ? null : fromBase64(preview),
    };
  } catch {
    return { status: 'damaged' };
  }
}

export function parseLabelFile(text: string): ParsedLabelFile {
  return isLabelFileTooLarge(text) ? { status: 'tooLarge' } : decodeLabelFile(parseJson(text));
}

/** Returns the JSON value of the file. */
export function encodeLabelFile({ document, assets, preview }: LabelFile): object {
  return {
    preview: preview && toBase64(preview),
    ...document,
    assets: Object.fromEntries(Object.entries(assets).map(([assetPath, bytes]) => [assetPath, toBase64(bytes)])),
  };
}

export function serializeLabelFile(file: LabelFile): string {
  return JSON.stringify(encodeLabelFile(file));
}
