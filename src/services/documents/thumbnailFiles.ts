import type { FileStore } from '../files/fileStore';
import type { Thumbnail } from './documentSummary';
import { deleteObsoletePaths, getDocumentDirectory, writeFileAtomically } from './libraryFiles';

/** The name holds `updatedAt` with `_` for `:`, so that a rebuilt index knows which version the thumbnail shows. */
const THUMBNAIL_NAME_PATTERN = /^thumbnail\.(.+)\.png$/;

async function listThumbnails(files: FileStore, documentId: string): Promise<Thumbnail[]> {
  const directory = getDocumentDirectory(documentId);
  return (await files.listDirectory(directory)).flatMap((name) => {
    const match = THUMBNAIL_NAME_PATTERN.exec(name);
    return match ? [{ path: `${directory}/${name}`, updatedAt: match[1].replace(/_/g, ':') }] : [];
  });
}

export async function findThumbnail(files: FileStore, documentId: string): Promise<Thumbnail | null> {
  return (await listThumbnails(files, documentId))[0] ?? null;
}

export async function writeThumbnail(
  files: FileStore,
  documentId: string,
  updatedAt: string,
  pngBytes: Uint8Array,
): Promise<Thumbnail> {
  const path = `${getDocumentDirectory(documentId)}/thumbnail.${updatedAt.replace(/:/g, '_')}.png`;
  await writeFileAtomically(files, path, pngBytes);

  const thumbnails = await listThumbnails(files, documentId);
  const obsoletePaths = thumbnails.map((thumbnail) => thumbnail.path).filter((otherPath) => otherPath !== path);
  await deleteObsoletePaths(files, obsoletePaths);
  return { path, updatedAt };
}
