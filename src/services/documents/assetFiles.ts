import { getAssetPaths } from '../../engine/document/assetPaths';
import type { Assets } from '../../engine/document/labelFile';
import type { LabelDocument } from '../../engine/document/schema';
import type { FileStore } from '../files/fileStore';
import { deleteObsoletePaths, getDocumentDirectory, writeFileAtomically } from './libraryFiles';

function getAssetDirectory(documentId: string): string {
  return `${getDocumentDirectory(documentId)}/assets`;
}

/** Flattens `assetPath` to one path segment, which can neither leave the asset directory nor collide with a record. */
function getAssetFileName(assetPath: string): string {
  return assetPath.replace(/^\.|[^\w.-]/g, '~');
}

function getAssetFilePath(documentId: string, assetPath: string): string {
  return `${getAssetDirectory(documentId)}/${getAssetFileName(assetPath)}`;
}

export function readAsset(files: FileStore, documentId: string, assetPath: string): Promise<Uint8Array | null> {
  return files.readBytes(getAssetFilePath(documentId, assetPath));
}

/** Returns the assets that `document` references, without those whose file is missing. */
export async function readReferencedAssets(files: FileStore, document: LabelDocument): Promise<Assets> {
  const entries: [string, Uint8Array][] = [];
  for (const assetPath of getAssetPaths(document)) {
    const bytes = await readAsset(files, document.id, assetPath);
    if (bytes) entries.push([assetPath, bytes]);
  }
  return Object.fromEntries(entries);
}

/** An asset is immutable, so a path that exists is not written again. */
export async function writeAssets(files: FileStore, documentId: string, assets: Assets): Promise<void> {
  const existingNames = await files.listDirectory(getAssetDirectory(documentId));
  for (const [assetPath, bytes] of Object.entries(assets)) {
    if (existingNames.includes(getAssetFileName(assetPath))) continue;
    await writeFileAtomically(files, getAssetFilePath(documentId, assetPath), bytes);
  }
}

export async function copyAssets(files: FileStore, sourceId: string, targetId: string): Promise<void> {
  for (const name of await files.listDirectory(getAssetDirectory(sourceId))) {
    const bytes = await files.readBytes(`${getAssetDirectory(sourceId)}/${name}`);
    if (bytes) await writeFileAtomically(files, `${getAssetDirectory(targetId)}/${name}`, bytes);
  }
}

export async function removeUnreferencedAssets(files: FileStore, document: LabelDocument): Promise<void> {
  const directory = getAssetDirectory(document.id);
  const referencedNames = getAssetPaths(document).map(getAssetFileName);
  const names = await files.listDirectory(directory);
  const obsoletePaths = names.filter((name) => !referencedNames.includes(name)).map((name) => `${directory}/${name}`);
  await deleteObsoletePaths(files, obsoletePaths);
}
