import type { SerialRange } from '../../engine/document/dataSourceSchema';
import type { LabelFile } from '../../engine/document/labelFile';
import type { LabelDocument } from '../../engine/document/schema';
import { mergeSerialRanges } from '../../engine/merge/serialRanges';

type LabelContent = Pick<LabelFile, 'document' | 'assets'>;

function serializeContent({ updatedAt, syncState, outputSerials, ...content }: LabelDocument): string {
  return JSON.stringify(content);
}

function areBytesEqual(bytes: Uint8Array, otherBytes: Uint8Array | undefined): boolean {
  return bytes.length === otherBytes?.length && bytes.every((byte, index) => byte === otherBytes[index]);
}

/** Ignores `updatedAt`, `syncState` and `outputSerials`. Both documents must be parsed, which fixes their key order. */
export function hasSameContent(label: LabelContent, otherLabel: LabelContent): boolean {
  const assets = Object.entries(label.assets);
  return (
    serializeContent(label.document) === serializeContent(otherLabel.document) &&
    assets.length === Object.keys(otherLabel.assets).length &&
    assets.every(([assetPath, bytes]) => areBytesEqual(bytes, otherLabel.assets[assetPath]))
  );
}

export function includesSerials({ outputSerials }: LabelDocument, ranges: SerialRange[]): boolean {
  return (
    JSON.stringify(mergeSerialRanges(outputSerials, ranges)) === JSON.stringify(mergeSerialRanges(outputSerials, []))
  );
}
