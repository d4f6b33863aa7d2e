import { z } from 'zod';
import type { TemplateId } from '../../catalog/templates/template';
import { TEMPLATE_FEATURES } from '../../catalog/templates/templateFeatures';
import { dieSchema } from '../../engine/document/schema';
import { formatDataUri } from '../../engine/export/raster/dataUri';
import { deleteObsoletePaths } from '../documents/libraryFiles';
import type { FileStore } from '../files/fileStore';

const CACHE_DIRECTORY = 'template-thumbnails';

/** Stored beside the PNG, so that showing a cached thumbnail evaluates no template. */
const metadataSchema = z.object({ die: dieSchema, features: z.array(z.enum(TEMPLATE_FEATURES)) });

type ThumbnailMetadata = z.infer<typeof metadataSchema>;

export interface TemplateThumbnail extends ThumbnailMetadata {
  uri: string;
}

export interface ThumbnailCache {
  /** Returns null for a missing, incomplete or unreadable entry. */
  readThumbnail(id: TemplateId): Promise<TemplateThumbnail | null>;
  /** Deletes the entries of other app versions. When a write fails, the result has a data URI. */
  writeThumbnail(id: TemplateId, metadata: ThumbnailMetadata, pngBytes: Uint8Array): Promise<TemplateThumbnail>;
}

export function createThumbnailCache(files: FileStore, appVersion: string): ThumbnailCache {
  function getPath(id: TemplateId, extension: 'png' | 'json'): string {
    return `${CACHE_DIRECTORY}/${appVersion}/${id}.${extension}`;
  }

  async function deleteOtherVersions(): Promise<void> {
    const versions = (await files.listDirectory(CACHE_DIRECTORY)).filter((version) => version !== appVersion);
    const paths = versions.map((version) => `${CACHE_DIRECTORY}/${version}`);
    await deleteObsoletePaths(files, paths);
  }

  return {
    async readThumbnail(id) {
      try {
        const json = await files.readText(getPath(id, 'json'));
        if (json === null) return null;
        return { ...metadataSchema.parse(JSON.parse(json)), uri: await files.getDisplayUri(getPath(id, 'png')) };
      } catch {
        return null;
      }
    },
    async writeThumbnail(id, metadata, pngBytes) {
      try {
        await deleteOtherVersions();
        // The metadata is written last, so it parses only when the PNG is complete.
        await files.writeFile(getPath(id, 'png'), pngBytes);
        await files.writeFile(getPath(id, 'json'), JSON.stringify(metadata));
        return { ...metadata, uri: await files.getDisplayUri(getPath(id, 'png')) };
      } catch {
        return { ...metadata, uri: formatDataUri({ format: 'png', bytes: pngBytes }) };
      }
    },
  };
}
