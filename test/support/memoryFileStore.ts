import type { FileStore } from '../../src/services/files/fileStore';
import { StorageError } from '../../src/services/files/storageError';

interface MemoryFileStore extends FileStore {
  /** File contents by path. */
  contents: Map<string, string | Uint8Array>;
  /** While true, a write leaves a partial file and rejects with `diskFull`. */
  isDiskFull: boolean;
  /** True from the step that `interruptAfter` refused until `resume`. */
  isInterrupted: boolean;
  /** Simulates the death of the process: after `stepCount` more changes, every call rejects. */
  interruptAfter(stepCount: number): void;
  resume(): void;
}

/** As on a device, a write, an overwriting move and a recursive deletion each take several steps. */
export function createMemoryFileStore(): MemoryFileStore {
  const contents = new Map<string, string | Uint8Array>();
  let remainingStepCount = Infinity;

  function assertRunning() {
    if (store.isInterrupted) throw new StorageError('ioFailure', 'The file store is interrupted');
  }

  function beginStep() {
    if (remainingStepCount-- <= 0) store.isInterrupted = true;
    assertRunning();
  }

  function listDescendants(path: string) {
    const prefix = `${path}/`;
    return [...contents.keys()].filter((filePath) => filePath.startsWith(prefix));
  }

  const store: MemoryFileStore = {
    contents,
    isDiskFull: false,
    isInterrupted: false,
    interruptAfter(stepCount) {
      remainingStepCount = stepCount;
    },
    resume() {
      remainingStepCount = Infinity;
      store.isInterrupted = false;
    },
    async listDirectory(path) {
      assertRunning();
      return [...new Set(listDescendants(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0]))];
    },
    async readText(path) {
      assertRunning();
      const file = contents.get(path) ?? null;
      return file === null || typeof file === 'string' ? file : new TextDecoder().decode(file);
    },
    async readBytes(path) {
      assertRunning();
      const file = contents.get(path) ?? null;
      return typeof file === 'string' ? new TextEncoder().encode(file) : file;
    },
    async writeFile(path, file) {
      beginStep();
      contents.set(path, file.slice(0, file.length / 2));
      if (store.isDiskFull) throw new StorageError('diskFull', `Failed to write ${path}`);
      beginStep();
      contents.set(path, file.slice());
    },
    async moveFile(sourcePath, targetPath) {
      const file = contents.get(sourcePath);
      if (file === undefined) throw new StorageError('ioFailure', `${sourcePath} does not exist`);
      await store.deletePath(targetPath);
      beginStep();
      contents.delete(sourcePath);
      contents.set(targetPath, file);
    },
    async deletePath(path) {
      assertRunning();
      for (const filePath of contents.has(path) ? [path] : listDescendants(path)) {
        beginStep();
        contents.delete(filePath);
      }
    },
    getDisplayUri: async (path) => `memory:///${path}`,
  };
  return store;
}
