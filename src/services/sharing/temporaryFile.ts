import { Directory, File, Paths } from 'expo-file-system';

/** On Android the print service or the receiving app reads the file after the call that handed it over has resolved. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/**
 * Writes an output file to the cache, deletes expired ones, and returns its `file://` URI. Each file has its own
 * directory, named after the creation time, so that it keeps `name` and does not replace a file that is still in use.
 */
export function writeTemporaryFile(name: string, bytes: Uint8Array): string {
  const createdAt = Date.now();
  const outputDirectory = new Directory(Paths.cache, 'output');
  outputDirectory.create({ idempotent: true });
  for (const entry of outputDirectory.list()) {
    if (createdAt - Number(entry.name) > RETENTION_MS) entry.delete();
  }

  const directory = new Directory(outputDirectory, String(createdAt));
  directory.create({ idempotent: true });
  // expo-file-system leaves characters such as `[` unescaped in a path segment, and Android rejects that URI.
  const uri = directory.uri + encodeURIComponent(name.replaceAll('/', '_'));
  new File(uri).write(bytes);
  return uri;
}
