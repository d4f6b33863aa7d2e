import { isLabelFileTooLarge, type LabelFileProblem } from '../../engine/document/labelFile';
import type { LabelDocument } from '../../engine/document/schema';
import { requireReadableRecord, type DocumentStorage } from '../documents/documentStorage';
import type { DriveSync, ReadableDriveEntry } from '../drive/driveSync';
import { parseVersion, serializeVersion, type Version } from '../drive/versionFile';
import {
  mergeDriveVersions,
  prepareLocalVersion,
  setSyncState,
  type MergeContext,
  type MergeResult,
} from './localVersions';

export interface SyncPassContext extends MergeContext {
  drive: DriveSync;
  /** Returns the PNG that the system file browser shows for the uploaded file. */
  createPreview(document: LabelDocument): Promise<Uint8Array>;
}

type PullResult = MergeResult | { status: LabelFileProblem };
type PushResult = 'ok' | 'staleBase' | 'tooLarge';

async function isVersionKnown(storage: DocumentStorage, { id, versionId }: ReadableDriveEntry): Promise<boolean> {
  if (storage.getEntry(id)?.versionId === versionId) return true;
  return requireReadableRecord(id, await storage.readRecordWithoutRows(id)).ancestors.includes(versionId);
}

/** Merges the drive's versions of one document into the repository. Reads the drive only if it holds an unknown one. */
export async function pullDocument(entry: ReadableDriveEntry, context: SyncPassContext): Promise<PullResult> {
  const { repository, drive } = context;
  const isKnown = !entry.hasSiblings && (await repository.runExclusively((storage) => isVersionKnown(storage, entry)));
  if (isKnown) return { status: 'merged', copyIds: [] };

  const versions: Version[] = [];
  for (const json of await drive.read(entry.id)) {
    const parsed = parseVersion(json);
    if (parsed.status !== 'ok') return parsed;
    versions.push(parsed.version);
  }
  // The drive changed after it was listed.
  if (versions[0]?.versionId !== entry.versionId) return { status: 'deferred' };
  return repository.runExclusively((storage) => mergeDriveVersions(storage, versions, context));
}

async function serializeForUpload(version: Version, { createPreview }: SyncPassContext): Promise<string> {
  // A label that fails to render is still uploaded.
  const preview = version.document && (await createPreview(version.document).catch(() => null));
  return serializeVersion(version, preview);
}

/** Uploads the stored version unless the drive holds exactly that. `entry` must have been pulled first. */
export async function pushDocument(
  id: string,
  entry: ReadableDriveEntry | undefined,
  context: SyncPassContext,
): Promise<PushResult> {
  const { repository, drive } = context;
  const localEntry = await repository.runExclusively((storage) => storage.getEntry(id));
  if (entry && !entry.hasSiblings && entry.versionId === localEntry?.versionId) {
    await setSyncState(entry, entry.isOverQuota ? 'pending' : 'synced', context);
    return 'ok';
  }
  // A tombstone is uploaded only to a drive that holds the document.
  if (!entry && !localEntry?.summary) return 'ok';

  const version = await repository.runExclusively((storage) => prepareLocalVersion(storage, id, context));
  if (!version) return 'ok';
  await setSyncState(version, 'pending', context);

  const json = await serializeForUpload(version, context);
  if (isLabelFileTooLarge(json)) return 'tooLarge';
  const outcome = await drive.write(id, json, entry?.updatedAt ?? null);
  if (outcome === 'ok') await setSyncState(version, 'synced', context);
  return outcome;
}
