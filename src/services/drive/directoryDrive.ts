import {
  getFingerprint,
  scanDirectory,
  type DirectoryScan,
  type DriveDirectory,
  type ScannedFile,
} from './directoryScan';
import { createDriveFileName, isSameFileName } from './driveFileName';
import {
  isBaseCurrent,
  type DriveEntry,
  type DriveSync,
  type ReadableDriveEntry,
  type WriteOutcome,
} from './driveSync';
import { hasNativeCode, throwDriveError } from './nativeErrors';
import { parseVersionHeader } from './versionFile';

function hasContent({ header }: ScannedFile): boolean {
  return header.status !== 'empty';
}

/** One unreadable file makes the whole entry unreadable, because a write would replace it. */
function createEntry(id: string, scannedFiles: ScannedFile[]): DriveEntry | undefined {
  let entry: ReadableDriveEntry | undefined;
  for (const { name, header, isOverQuota } of scannedFiles) {
    if (header.status === 'empty') continue;
    if (header.status !== 'ok') return { status: header.status, id, fileName: name };
    const { updatedAt, versionId } = header;
    if (entry) entry.hasSiblings = true;
    else entry = { status: 'ok', id, fileName: name, updatedAt, versionId, hasSiblings: false, isOverQuota };
  }
  return entry;
}

/** Implements `DriveSync` with one file for each document. */
export function createDirectoryDrive(directory: DriveDirectory): DriveSync {
  const { cloudDrive, bookmark } = directory;
  let lastScan: DirectoryScan | undefined;

  async function readFingerprint(name: string): Promise<string | undefined> {
    const file = await cloudDrive.getFileInfo(bookmark, name);
    return file ? getFingerprint(file) : undefined;
  }

  async function listEntries(): Promise<DriveEntry[]> {
    lastScan = await scanDirectory(directory);
    return [...lastScan].flatMap(([id, scannedFiles]) => createEntry(id, scannedFiles) ?? []);
  }

  async function readVersions(id: string): Promise<string[]> {
    lastScan ??= await scanDirectory(directory);
    const versionFiles = (lastScan.get(id) ?? []).filter(hasContent);
    try {
      return await Promise.all(versionFiles.map(({ name }) => cloudDrive.readFile(bookmark, name)));
    } catch (error) {
      if (hasNativeCode(error, 'ERR_DRIVE_FILE_NOT_FOUND')) return [];
      throw error;
    }
  }

  async function writeVersion(id: string, json: string, baseUpdatedAt: string | null): Promise<WriteOutcome> {
    lastScan ??= await scanDirectory(directory);
    const scannedFiles = lastScan.get(id) ?? [];
    if (!isBaseCurrent(createEntry(id, scannedFiles), baseUpdatedAt)) return 'staleBase';

    const header = parseVersionHeader(json);
    const newName = createDriveFileName(id, header.status === 'ok' ? header.name : undefined);
    const targetName = scannedFiles.find(({ name }) => isSameFileName(name, newName))?.name ?? newName;
    const obsoleteNames = scannedFiles
      .filter((file) => hasContent(file) && file.name !== targetName)
      .map((file) => file.name);

    for (const name of [targetName, ...obsoleteNames]) {
      const scannedFingerprint = scannedFiles.find((file) => file.name === name)?.fingerprint;
      if ((await readFingerprint(name)) !== scannedFingerprint) return 'staleBase';
    }

    await cloudDrive.writeFile(bookmark, targetName, json);
    for (const name of obsoleteNames) await cloudDrive.deleteFile(bookmark, name);
    lastScan.set(id, [
      { name: targetName, fingerprint: await readFingerprint(targetName), header, isOverQuota: false },
    ]);
    return 'ok';
  }

  return {
    list: () => listEntries().catch(throwDriveError),
    read: (id) => readVersions(id).catch(throwDriveError),
    write: (id, json, baseUpdatedAt) => writeVersion(id, json, baseUpdatedAt).catch(throwDriveError),
  };
}
