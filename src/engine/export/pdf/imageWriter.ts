import { memoizeByIdentity } from '../../boundedCache';
import { clamp, type Size } from '../../geometry/box';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { ImageAsset, ImageNode } from '../../render/displayList';
import { runInSlices } from '../../timeSlices';
import type { SkiaApi } from '../raster/skiaApi';
import type { ColorSpace } from './colorSpaces';
import { createImageTasks, type ImageRequest } from './imageEncoding';
import { getImageStyle } from './imageStyle';
import { formatBoxClip, formatImageTransform, isolateState } from './operators';
import type { PdfFile } from './pdfFile';

/** Twice the usual screen ruling of a press. Converting more pixels to CMYK would cost time and add no detail. */
const MAX_CMYK_DPI = 300;

export interface ImageWriter {
  /** `isVariable` is that of the node's item. */
  formatImage(node: ImageNode, colorSpace: ColorSpace, isVariable: boolean): string;
  /** Embeds each image that `formatImage` has used, once, at the largest size that any use needs. */
  embedImages(signal?: AbortSignal): Promise<void>;
}

interface ImageEntry extends ImageRequest {
  /** Draws the image into the unit square. */
  content: string;
}

/** An image is reduced to `dpi`, and never enlarged. */
function getPixelSize({ image, box }: ImageNode, dpi: number): Size {
  const scale = dpi / MILLIMETERS_PER_INCH;
  return { w: clamp(Math.round(box.w * scale), 1, image.width), h: clamp(Math.round(box.h * scale), 1, image.height) };
}

export function createImageWriter(file: PdfFile, skia: SkiaApi, dpi: number): ImageWriter {
  const getEntries = memoizeByIdentity((_colorSpace: ColorSpace) => new WeakMap<ImageAsset, ImageEntry>());
  const pendingEntries = new Set<ImageEntry>();

  function addEntry(node: ImageNode, colorSpace: ColorSpace): ImageEntry {
    const { encoding, blendMode } = getImageStyle(skia, node, colorSpace);
    const reference = file.context.nextRef();
    const blendState = blendMode ? file.formatGraphicsState({ BM: blendMode }) : '';
    const content = `${blendState}${file.addResource('image', reference)} Do\n`;
    const entry = { reference, image: node.image, size: { w: 1, h: 1 }, encoding, content };
    getEntries(colorSpace).set(node.image, entry);
    pendingEntries.add(entry);
    return entry;
  }

  function formatImage(node: ImageNode, colorSpace: ColorSpace, isVariable: boolean): string {
    const entry = getEntries(colorSpace).get(node.image) ?? addEntry(node, colorSpace);
    const size = getPixelSize(node, colorSpace.kind === 'cmyk' ? Math.min(dpi, MAX_CMYK_DPI) : dpi);
    entry.size = { w: Math.max(entry.size.w, size.w), h: Math.max(entry.size.h, size.h) };
    // Each record can have its own shadow. Embedding it now keeps that work inside the run's progress.
    if (isVariable && node.isShadow && pendingEntries.delete(entry)) {
      for (const runTask of createImageTasks(file, skia, entry)) runTask();
    }
    return isolateState((node.clip ? formatBoxClip(node.clip) : '') + formatImageTransform(node.box) + entry.content);
  }

  async function embedImages(signal?: AbortSignal): Promise<void> {
    for (const entry of pendingEntries) {
      const tasks = createImageTasks(file, skia, entry);
      await runInSlices(tasks.length, (index) => tasks[index](), { signal });
    }
  }

  return { formatImage, embedImages };
}
