import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/files/fileStore';
import { StorageError } from '../../src/services/files/storageError';

type Bytes = Uint8Array<ArrayBuffer>;

/** Stands in for expo-file-system in the browser preview. Each file is one IndexedDB value, keyed by its path. */
export function createBrowserFileStore(): FileStore {
  const database = createStore('peelpress-files', 'files');
  const objectUrls = new Map<string, string>();

  async function readBytes(path: string): Promise<Bytes | null> {
    return (await get<Bytes>(path, database)) ?? null;
  }

  async function listDescendants(path: string): Promise<string[]> {
    const range = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
    const keys = await database('readonly', (objectStore) => promisifyRequest(objectStore.getAllKeys(range)));
    return keys.map(String);
  }

  function revokeObjectUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  async function writeFile(path: string, contents: string | Uint8Array): Promise<void> {
    // IndexedDB clones the whole buffer behind a view, which for Skia's output can be the WebAssembly heap.
    const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents.slice();
    try {
      await set(path, bytes, database);
    } catch (cause) {
      const isDiskFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
      throw new StorageError(isDiskFull ? 'diskFull' : 'ioFailure', `Failed to write ${path}`, { cause });
    }
    revokeObjectUrl(path);
  }

  return {
    readBytes,
    writeFile,
    async listDirectory(path) {
      const paths = await listDescendants(path);
      return [...new Set(paths.map((filePath) => filePath.slice(path.length + 1).split('/')[0]))];
    },
    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    async moveFile(sourcePath, targetPath) {
      const bytes = await readBytes(sourcePath);
      if (!bytes) throw new StorageError('ioFailure', `${sourcePath} does not exist`);
      await writeFile(targetPath, bytes);
      await del(sourcePath, database);
    },
    async deletePath(path) {
      const paths = [path, ...(await listDescendants(path))];
      await delMany(paths, database);
      paths.forEach(revokeObjectUrl);
    },
    async getDisplayUri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([(await readBytes(path)) ?? '']));
      objectUrls.set(path, url);
      return url;
    },
  };
}
