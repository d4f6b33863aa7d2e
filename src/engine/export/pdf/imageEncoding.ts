import type { PDFRef } from 'pdf-lib/cjs';
import { convertPixelsToCmyk } from '../../color/cmyk';
import type { Size } from '../../geometry/box';
import type { Color, ImageAsset } from '../../render/displayList';
import type { PixelSize } from '../raster/bitmap';
import { drawImage, readImagePixels } from '../raster/images';
import type { SkiaApi } from '../raster/skiaApi';
import { drawToImage } from '../raster/surface';
import type { ColorSpace } from './colorSpaces';
import { createCompressor } from './compression';
import type { PdfDictionary, PdfFile } from './pdfFile';
import {
  extractAlpha,
  extractDarkness,
  extractGray,
  extractRgb,
  fillTransparentPixels,
  isMaskOpaque,
  RGBA_CHANNEL_COUNT,
} from './pixelChannels';

/** Keeps the slowest task, a conversion to CMYK and its compression, within one time slice on Hermes. */
const PIXELS_PER_TASK = 4096;

/** How each device colour space stores RGBA pixels. A press prints `DeviceGray` on the K plate alone. */
const PIXEL_CONVERTERS = {
  DeviceRGB: extractRgb,
  DeviceCMYK: convertPixelsToCmyk,
  DeviceGray: extractGray,
};
const MASK_EXTRACTORS = { alpha: extractAlpha, darkness: extractDarkness };

/** `pixels` stores every pixel's colour. `silhouette` paints one colour through a mask that is derived from the image. */
export type ImageEncoding =
  | { kind: 'pixels'; colorSpaceName: keyof typeof PIXEL_CONVERTERS }
  | { kind: 'silhouette'; colorSpace: ColorSpace; color: Color; mask: keyof typeof MASK_EXTRACTORS };

export interface ImageRequest {
  reference: PDFRef;
  image: ImageAsset;
  /** The size to resample to, in pixels. */
  size: Size;
  encoding: ImageEncoding;
}

interface PixelFormat {
  colorSpace: ColorSpace['definition'];
  convertPixels(rgba: Uint8Array): Uint8Array;
  extractMask(rgba: Uint8Array): Uint8Array;
}

type Task = () => void;

function createImageDictionary({ width, height }: PixelSize, colorSpace: ColorSpace['definition']): PdfDictionary {
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: colorSpace,
    BitsPerComponent: 8,
    Interpolate: true,
    Filter: 'FlateDecode',
  };
}

function getPixelFormat(encoding: ImageEncoding): PixelFormat {
  if (encoding.kind === 'pixels') {
    const { colorSpaceName } = encoding;
    return { colorSpace: colorSpaceName, convertPixels: PIXEL_CONVERTERS[colorSpaceName], extractMask: extractAlpha };
  }
  // One pixel under the mask would draw the same, but a print shop's preflight would report its low resolution.
  const pixel = encoding.colorSpace.getComponents(encoding.color).map((component) => Math.round(component * 255));
  const solidChunk = new Uint8Array(PIXELS_PER_TASK * pixel.length).map((_, index) => pixel[index % pixel.length]);
  return {
    colorSpace: encoding.colorSpace.definition,
    convertPixels: (rgba) => solidChunk.subarray(0, (rgba.length / RGBA_CHANNEL_COUNT) * pixel.length),
    extractMask: MASK_EXTRACTORS[encoding.mask],
  };
}

/** Skia encodes the photo again, which applies its orientation and colour profile and costs no JavaScript time. */
function addJpeg(file: PdfFile, skia: SkiaApi, { reference, image, size }: ImageRequest): void {
  const jpeg = drawToImage(skia, { format: 'jpeg', width: size.w, height: size.h }, (canvas) =>
    drawImage(skia, canvas, image, { x: 0, y: 0, ...size }),
  );
  file.addEncodedStream(jpeg.bytes, { ...createImageDictionary(jpeg, 'DeviceRGB'), Filter: 'DCTDecode' }, reference);
}

/** Returns short tasks that, run in order, write the image as the object `request.reference`. */
export function createImageTasks(file: PdfFile, skia: SkiaApi, request: ImageRequest): Task[] {
  const { reference, image, size, encoding } = request;
  if (image.format === 'jpeg' && encoding.kind === 'pixels' && encoding.colorSpaceName === 'DeviceRGB') {
    return [() => addJpeg(file, skia, request)];
  }

  const bitmap = readImagePixels(skia, image, size);
  const { colorSpace, convertPixels, extractMask } = getPixelFormat(encoding);
  // A JPEG has no transparency, and deflate would save little of a photo while taking most of the export's time.
  const isPhoto = image.format === 'jpeg' && encoding.kind === 'pixels';
  const colorCompressor = createCompressor({ isCompressible: !isPhoto });
  const maskCompressor = createCompressor();
  let isOpaque = true;

  function compressChunk(chunkIndex: number): void {
    const start = chunkIndex * PIXELS_PER_TASK * RGBA_CHANNEL_COUNT;
    const rgba = bitmap.data.subarray(start, start + PIXELS_PER_TASK * RGBA_CHANNEL_COUNT);
    if (!isPhoto) {
      if (encoding.kind === 'pixels') fillTransparentPixels(bitmap, start, start + rgba.length);
      const mask = extractMask(rgba);
      isOpaque &&= isMaskOpaque(mask);
      maskCompressor.addChunk(mask);
    }
    colorCompressor.addChunk(convertPixels(rgba));
  }

  function addImage(): void {
    const maskDictionary = createImageDictionary(bitmap, 'DeviceGray');
    const softMask = isOpaque ? undefined : file.addEncodedStream(maskCompressor.finish(), maskDictionary);
    const dictionary = { ...createImageDictionary(bitmap, colorSpace), SMask: softMask };
    file.addEncodedStream(colorCompressor.finish(), dictionary, reference);
  }

  const chunkCount = Math.ceil((size.w * size.h) / PIXELS_PER_TASK);
  return [...Array.from({ length: chunkCount }, (_, chunkIndex) => () => compressChunk(chunkIndex)), addImage];
}
