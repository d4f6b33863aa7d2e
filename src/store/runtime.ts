import type { i18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import { formatDeviceDate } from '../i18n/formatters';
import { createDocumentRepository, type DocumentRepository } from '../services/documents/documentRepository';
import type { LabelRenderer } from '../services/rendering/labelRenderer';
import type { Services } from '../services/services';
import { createThumbnailCache } from '../services/templateThumbnails/thumbnailCache';
import {
  createTemplateThumbnailLoader,
  type TemplateThumbnailLoader,
} from '../services/templateThumbnails/thumbnailLoader';

/** The long-lived objects of one app instance. Thunks get it as their extra argument. */
export interface AppRuntime {
  services: Services;
  repository: DocumentRepository;
  i18n: i18n;
  templateThumbnails: TemplateThumbnailLoader;
  /** Evaluates the rendering engine on first use, and again after a failure. */
  loadRenderer(): Promise<LabelRenderer>;
  /** Returns undefined until `loadRenderer` has finished. */
  getLoadedRenderer(): LabelRenderer | undefined;
}

export function createRuntime(services: Services): AppRuntime {
  const repository = createDocumentRepository(services.files, services.keyValueStore);
  let rendererPromise: Promise<LabelRenderer> | undefined;
  let loadedRenderer: LabelRenderer | undefined;

  async function importRenderer(): Promise<LabelRenderer> {
    const { createLabelRenderer } = await import('../services/rendering/labelRenderer');
    const { loadSkia, readFontFile } = services.graphics;
    loadedRenderer = createLabelRenderer({
      skia: await loadSkia(),
      readFontFile,
      readAsset: repository.readAsset,
      formatDate: formatDeviceDate,
    });
    return loadedRenderer;
  }

  function loadRenderer(): Promise<LabelRenderer> {
    rendererPromise ??= importRenderer().catch((error: unknown) => {
      rendererPromise = undefined;
      throw error;
    });
    return rendererPromise;
  }

  const thumbnailCache = createThumbnailCache(services.files, services.appVersion);
  return {
    services,
    repository,
    i18n: createI18n(),
    templateThumbnails: createTemplateThumbnailLoader(thumbnailCache, loadRenderer),
    loadRenderer,
    getLoadedRenderer: () => loadedRenderer,
  };
}
