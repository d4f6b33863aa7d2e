import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './fileStore';
import { StorageError } from './storageError';

/** File systems refuse writes while they still report some free space. */
const RESERVED_DISK_BYTES = 32 * 1024 * 1024;

/** expo-file-system has no error code for a full disk, and iOS localises the message, so the free space decides. */
async function runFileOperation<Result>(
  access: 'read' | 'write',
  path: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    const isDiskFull = access === 'write' && Paths.availableDiskSpace < RESERVED_DISK_BYTES;
    throw new StorageError(isDiskFull ? 'diskFull' : 'ioFailure', `Failed to ${access} ${path}`, { cause });
  }
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectories(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function createDeviceFileStore(): FileStore {
  return {
    listDirectory: (path) =>
      runFileOperation('read', path, () => {
        const directory = new Directory(Paths.document, path);
        return directory.exists ? directory.list().map((child) => child.name) : [];
      }),

    readText: (path) =>
      runFileOperation('read', path, () => {
        const file = getFile(path);
        return file.exists ? file.text() : null;
      }),

    readBytes: (path) =>
      runFileOperation('read', path, () => {
        const file = getFile(path);
        return file.exists ? file.bytes() : null;
      }),

    writeFile: (path, contents) =>
      runFileOperation('write', path, () => {
        const file = getFile(path);
        createParentDirectories(file);
        file.write(contents);
        // On Android, expo-file-system ignores a short count from FileChannel.write, which a full disk causes.
        if (typeof contents !== 'string' && file.size !== contents.length) {
          throw new Error(`Wrote ${file.size} of ${contents.length} bytes`);
        }
      }),

    moveFile: (sourcePath, targetPath) =>
      runFileOperation('write', targetPath, () => {
        const target = getFile(targetPath);
        createParentDirectories(target);
        // `rename` copies and deletes before Android 8, whereas `move` renames on every version.
        return getFile(sourcePath).move(target, { overwrite: true });
      }),

    deletePath: (path) =>
      runFileOperation('write', path, () => {
        [getFile(path), new Directory(Paths.document, path)].find((entry) => entry.exists)?.delete();
      }),

    getDisplayUri: async (path) => getFile(path).uri,
  };
}
