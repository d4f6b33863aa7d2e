import { File } from 'expo-file-system';

/** Passes the file at `uri` to `readFile`, and deletes it whether or not that succeeds. */
export async function consumeTemporaryFile<Result>(
  uri: string,
  readFile: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File(uri);
  try {
    return await readFile(file);
  } finally {
    file.delete();
  }
}
