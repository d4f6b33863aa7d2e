import type { FileStore } from '../files/fileStore';

export const LIBRARY_DIRECTORY = 'documents';

/** One path serves every write, because the repository runs one operation at a time. */
const TEMPORARY_PATH = 'document-write.tmp';

export function getDocumentDirectory(documentId: string): string {
  return `${LIBRARY_DIRECTORY}/${documentId}`;
}

/** The file appears at `path` complete or not at all. */
export async function writeFileAtomically(
  files: FileStore,
  path: string,
  contents: string | Uint8Array,
): Promise<void> {
  await files.writeFile(TEMPORARY_PATH, contents);
  await files.moveFile(TEMPORARY_PATH, path);
}

/** Deletes files that nothing references. A failure only costs space until the next attempt, so it is ignored. */
export async function deleteObsoletePaths(files: FileStore, paths: string[]): Promise<void> {
  for (const path of paths) await files.deletePath(path).catch(() => undefined);
}
