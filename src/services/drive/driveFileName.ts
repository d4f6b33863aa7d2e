import { LABEL_FILE_EXTENSION } from '../../engine/document/labelFile';
import { sanitizeFileName } from '../../engine/export/fileName';

/** A tombstone has an extension of its own, so that the file browser does not offer it as a label. */
const TOMBSTONE_EXTENSION = `${LABEL_FILE_EXTENSION}-deleted`;

/** Providers mark a conflict copy with a suffix before the extension. Android can also put ` (1)` after it. */
const FILE_NAME_PATTERN = new RegExp(
  `^.*\\[id=([\\w-]{1,64})\\].*\\.(?:${LABEL_FILE_EXTENSION}|${TOMBSTONE_EXTENSION})(?: \\(\\d+\\))?$`,
  's',
);

/** `documentName` is undefined for a tombstone. */
export function createDriveFileName(id: string, documentName: string | undefined): string {
  if (documentName === undefined) return `[id=${id}].${TOMBSTONE_EXTENSION}`;
  return `${sanitizeFileName(documentName)} [id=${id}].${LABEL_FILE_EXTENSION}`;
}

/** Returns undefined for a file that sync did not create, such as an exported label, and which it must not touch. */
export function findDocumentId(fileName: string): string | undefined {
  return FILE_NAME_PATTERN.exec(fileName)?.[1];
}

/** Most drives ignore case and Unicode normalisation, so two such spellings name one file. */
export function isSameFileName(name: string, otherName: string): boolean {
  return name.normalize().toUpperCase() === otherName.normalize().toUpperCase();
}
