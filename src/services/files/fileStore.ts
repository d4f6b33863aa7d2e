/**
 * The app's persistent files. Paths are relative and separated by `/`, because the absolute path of the iOS container
 * changes on update. A failed operation rejects with a `StorageError`.
 */
export interface FileStore {
  /** Returns the names of the directory's children, or an empty array when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Returns null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Creates the parent directories. Not atomic: an interruption leaves a partial file. */
  writeFile(path: string, contents: string | Uint8Array): Promise<void>;
  /** Creates the parent directories. Atomic, except that an existing `targetPath` is deleted first. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves also when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI from which expo-image can load the file. It is valid until the app exits. */
  getDisplayUri(path: string): Promise<string>;
}
