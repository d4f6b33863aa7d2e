import { readFile, stat } from 'node:fs/promises';
import { parseLabelFile, type LabelFile } from '../../src/engine/document/labelFile';
import { LIMITS } from '../../src/engine/limits';
import { describeInvalidFields, LABEL_FILE_PROBLEM_TEXTS } from './renderMessages';

/** Throws an Error that names the cause of a refusal. */
export async function readLabelFile(path: string): Promise<LabelFile> {
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${path}: expected a file, found a directory`);
  if (stats.size > LIMITS.documentFileBytes) throw new Error(`${path}: ${LABEL_FILE_PROBLEM_TEXTS.tooLarge}`);

  const text = await readFile(path, 'utf8');
  const file = parseLabelFile(text);
  if (file.status === 'damaged') {
    throw new Error(`${path}: ${LABEL_FILE_PROBLEM_TEXTS.damaged}${describeInvalidFields(text)}`);
  }
  if (file.status !== 'ok') throw new Error(`${path}: ${LABEL_FILE_PROBLEM_TEXTS[file.status]}`);
  return file;
}
