import type { TemplateId } from '../../catalog/templates/template';
import { listTemplateFeatures } from '../../catalog/templates/templateFeatures';
import type { LabelDocument } from '../../engine/document/schema';
import { throwIfAborted } from '../../engine/timeSlices';
import type { LabelRenderer } from '../rendering/labelRenderer';
import type { TemplateThumbnail, ThumbnailCache } from './thumbnailCache';

/** Two frames, in which the JavaScript thread handles touches and renders list cells. */
const YIELD_DURATION_MS = 32;

export interface TemplateThumbnailLoader {
  getLoadedThumbnail(id: TemplateId): TemplateThumbnail | undefined;
  /** Reads the cache, or queues the template for rendering. Rejects with an AbortError when `signal` cancels that. */
  loadThumbnail(id: TemplateId, signal: AbortSignal): Promise<TemplateThumbnail>;
}

async function yieldToInterface(signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise((resolve) => setTimeout(resolve, YIELD_DURATION_MS));
  throwIfAborted(signal);
}

/** Layer names stay untranslated, because a Chinese or Japanese spot layer name would load a CJK font. */
async function createThumbnailDocument(id: TemplateId): Promise<LabelDocument> {
  const { getTemplate } = await import('../../catalog/templates/catalog');
  const { createTemplateDocument } = await import('../../catalog/templates/templateDocument');
  let elementCount = 0;
  return createTemplateDocument(getTemplate(id), {
    id,
    name: id,
    now: new Date(),
    unit: 'mm',
    paper: 'a4',
    createId: () => String(elementCount++),
    translateLayerName: (name) => name,
  });
}

export function createTemplateThumbnailLoader(
  cache: ThumbnailCache,
  loadRenderer: () => Promise<LabelRenderer>,
): TemplateThumbnailLoader {
  const thumbnails = new Map<TemplateId, TemplateThumbnail>();
  let lastRender: Promise<unknown> = Promise.resolve();

  async function renderThumbnail(id: TemplateId, signal: AbortSignal): Promise<TemplateThumbnail> {
    await yieldToInterface(signal);
    const document = await createThumbnailDocument(id);
    const renderer = await loadRenderer();
    throwIfAborted(signal);
    await renderer.loadResources(document);

    await yieldToInterface(signal);
    const metadata = { die: document.die, features: listTemplateFeatures(document) };
    const thumbnail = await cache.writeThumbnail(id, metadata, await renderer.createThumbnail(document));
    thumbnails.set(id, thumbnail);
    return thumbnail;
  }

  function enqueueRender(id: TemplateId, signal: AbortSignal): Promise<TemplateThumbnail> {
    const result = lastRender.then(() => thumbnails.get(id) ?? renderThumbnail(id, signal));
    lastRender = result.catch(() => undefined);
    return result;
  }

  return {
    getLoadedThumbnail: (id) => thumbnails.get(id),
    async loadThumbnail(id, signal) {
      const thumbnail = thumbnails.get(id) ?? (await cache.readThumbnail(id));
      if (!thumbnail) return enqueueRender(id, signal);
      thumbnails.set(id, thumbnail);
      return thumbnail;
    },
  };
}
