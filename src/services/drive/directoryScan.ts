import { z } from 'zod';
import type { CloudDriveModule, DriveBookmark, DriveFile } from '../../../modules/cloud-drive';
import { parseJson } from '../../engine/document/parseDocument';
import { SCHEMA_VERSION } from '../../engine/document/schema';
import { LIMITS } from '../../engine/limits';
import type { FileStore } from '../files/fileStore';
import { findDocumentId } from './driveFileName';
import { hasNativeCode } from './nativeErrors';
import { parseVersionHeader, versionHeaderSchema, type VersionHeader } from './versionFile';

export interface DriveDirectory {
  cloudDrive: CloudDriveModule;
  bookmark: DriveBookmark;
  /** Holds the header cache, so that a launch does not read the whole drive again. */
  files: FileStore;
}

export interface ScannedFile {
  name: string;
  fingerprint: string | undefined;
  isOverQuota: boolean;
  /** Some providers create a file empty and upload its content later. */
  header: VersionHeader | { status: 'tooLarge' | 'unavailable' | 'empty' };
}

/** The files of each document id, with the current version first. */
export type DirectoryScan = Map<string, ScannedFile[]>;

type HeaderCache = Map<string, VersionHeader>;

const CACHE_PATH = 'drive-headers.json';

const cacheSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  bookmark: z.string().nullable(),
  headers: z.array(z.tuple([z.string(), versionHeaderSchema])),
});

export function getFingerprint({ name, modifiedAt, size }: DriveFile): string {
  return `${name}/${modifiedAt}/${size}`;
}

async function loadCache({ files, bookmark }: DriveDirectory): Promise<HeaderCache> {
  const text = await files.readText(CACHE_PATH).catch(() => null);
  const stored = text ? cacheSchema.safeParse(parseJson(text)).data : undefined;
  return new Map(stored?.bookmark === bookmark ? stored.headers : []);
}

/** A failure only makes the next scan slower, so it is ignored. */
async function saveCache({ files, bookmark }: DriveDirectory, cache: HeaderCache): Promise<void> {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, bookmark, headers: [...cache] });
  await files.writeFile(CACHE_PATH, text).catch(() => undefined);
}

/** A provider names its conflict copy by extending the name, so the shortest name is the current version. */
function compareFileNames({ name }: DriveFile, other: DriveFile): number {
  return name.length - other.name.length || (name < other.name ? -1 : 1);
}

async function listFilesWithSiblings({ cloudDrive, bookmark }: DriveDirectory): Promise<DriveFile[]> {
  const driveFiles = await cloudDrive.listFiles(bookmark);
  const conflictedFiles = driveFiles.filter((file) => file.hasConflictVersions && findDocumentId(file.name));
  for (const { name } of conflictedFiles) await cloudDrive.copyConflictVersions(bookmark, name);
  return conflictedFiles.length > 0 ? cloudDrive.listFiles(bookmark) : driveFiles;
}

async function readHeader(directory: DriveDirectory, file: DriveFile, id: string): Promise<ScannedFile['header']> {
  const { cloudDrive, bookmark } = directory;
  if (file.size > LIMITS.documentFileBytes) return { status: 'tooLarge' };
  // iCloud downloads a placeholder in the background. Another provider does so only when the file is read.
  if (file.isPlaceholder && bookmark === null) return { status: 'unavailable' };

  try {
    const text = await cloudDrive.readFile(bookmark, file.name);
    if (text === '') return { status: 'empty' };
    const header = parseVersionHeader(text);
    return header.status === 'ok' && header.id !== id ? { status: 'damaged' } : header;
  } catch (error) {
    if (!hasNativeCode(error, 'ERR_DRIVE_IO') && !hasNativeCode(error, 'ERR_DRIVE_FILE_NOT_FOUND')) throw error;
    return { status: 'unavailable' };
  }
}

function isVersionHeader(header: ScannedFile['header']): header is VersionHeader {
  return header.status === 'ok' || header.status === 'damaged' || header.status === 'newerVersion';
}

/** Reads only the files whose modification time or size changed since the last scan. */
export async function scanDirectory(directory: DriveDirectory): Promise<DirectoryScan> {
  const driveFiles = await listFilesWithSiblings(directory);
  const previousCache = await loadCache(directory);
  const cache: HeaderCache = new Map();
  const scan: DirectoryScan = new Map();

  for (const file of driveFiles.sort(compareFileNames)) {
    const id = findDocumentId(file.name);
    if (id === undefined) continue;
    const fingerprint = getFingerprint(file);
    const header = previousCache.get(fingerprint) ?? (await readHeader(directory, file, id));
    if (file.modifiedAt !== 0 && isVersionHeader(header)) cache.set(fingerprint, header);
    scan.set(id, [...(scan.get(id) ?? []), { name: file.name, fingerprint, isOverQuota: file.isOverQuota, header }]);
  }

  if ([...cache.keys()].some((fingerprint) => !previousCache.has(fingerprint))) await saveCache(directory, cache);
  return scan;
}
