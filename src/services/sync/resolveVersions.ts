import type { SerialRange } from '../../engine/document/dataSourceSchema';
import type { LabelDocument } from '../../engine/document/schema';
import { mergeSerialRanges } from '../../engine/merge/serialRanges';
import { hasSameContent } from '../documents/documentComparison';
import type { Version } from '../drive/versionFile';

type DocumentVersion = Version & { document: LabelDocument };

export interface Resolution {
  /** The version that keeps the document's id. */
  winner: Version;
  /** The versions that must become conflict copies. */
  losers: DocumentVersion[];
  /** The serials that any of the concurrent versions has output. */
  outputSerials: SerialRange[];
}

/** Several devices can derive the same conflict copy, so one that nobody edited holds nothing of its own. */
function isEdit(version: Version): version is DocumentVersion {
  return version.document !== null && version.document.syncState !== 'conflict';
}

/** Returns the versions from which no other descends, each once. */
function findHeads(versions: Version[]): Version[] {
  return versions.filter(
    ({ versionId }, index) =>
      versions.findIndex((other) => other.versionId === versionId) === index &&
      !versions.some((other) => other.versionId !== versionId && other.ancestors.includes(versionId)),
  );
}

/**
 * Decides between versions of one document. Among concurrent ones, an edit wins over a tombstone, a tombstone over an
 * unedited conflict copy, and otherwise the first in `versions`.
 */
export function resolveVersions(versions: Version[]): Resolution {
  const heads = findHeads(versions);
  const outputSerials = mergeSerialRanges(
    heads.flatMap(({ document }) => document?.outputSerials ?? []),
    [],
  );

  const edits = heads.filter(isEdit);
  if (edits.length === 0) {
    return { winner: heads.find(({ document }) => document === null) ?? heads[0], losers: [], outputSerials };
  }
  const [winner, ...otherEdits] = edits;
  return { winner, losers: otherEdits.filter((edit) => !hasSameContent(edit, winner)), outputSerials };
}
