import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/** Implements the file functions of `CloudDriveModule` over a real directory, whose path is the bookmark. */
export function createNodeCloudDrive() {
  const cloudDrive = {
    /** `DriveFile` fields by file name, for the states that a plain directory cannot have. */
    fileOverrides: new Map(),
    /** The text of an unresolved `NSFileVersion`, by file name. */
    conflictVersions: new Map(),

    async listFiles(directory) {
      const names = await readdir(directory).catch(() => Promise.reject(createNativeError('ERR_DRIVE_INACCESSIBLE')));
      return Promise.all(names.map((name) => cloudDrive.getFileInfo(directory, name)));
    },
    async getFileInfo(directory, name) {
      const stats = await stat(join(directory, name)).catch(() => null);
      if (!stats) return null;
      return {
        name,
        modifiedAt: stats.mtimeMs,
        size: stats.size,
        isPlaceholder: false,
        isOverQuota: false,
        hasConflictVersions: cloudDrive.conflictVersions.has(name),
        ...cloudDrive.fileOverrides.get(name),
      };
    },
    readFile: (directory, name) =>
      readFile(join(directory, name), 'utf8').catch(() =>
        Promise.reject(createNativeError('ERR_DRIVE_FILE_NOT_FOUND')),
      ),
    writeFile: (directory, name, text) => writeFile(join(directory, name), text),
    deleteFile: (directory, name) => rm(join(directory, name), { force: true }),
    async copyConflictVersions(directory, name) {
      const copyName = `${parse(name).name} (version 1A2B3C4D)${parse(name).ext}`;
      await writeFile(join(directory, copyName), cloudDrive.conflictVersions.get(name));
      cloudDrive.conflictVersions.delete(name);
    },
  };
  return cloudDrive;
}
