import type { PDFRef } from 'pdf-lib/cjs';
import { convertPixelsToCmyk } from '../../color/cmyk';
import type { Size } from '../../geometry/box';
import type { Color, ImageAsset } from '../../render/displayList';
import type { Bitmap, PixelSize } from '../raster/bitmap';
import { drawImage, readImagePixels } from '../raster/images';
import type { SkiaApi } from '../raster/skiaApi';
import { drawToImage } from '../raster/surface';
import type { ColorSpace } from './colorSpaces';
import { compressBytes, createCompressor } from './compression';
import type { PdfDictionary, PdfFile } from './pdfFile';
import {
  extractAlpha,
  extractDarkness,
  extractGray,
  extractRgb,
  isMaskOpaque,
  RGBA_CHANNEL_COUNT,
} from './pixelChannels';

/** The slowest conversion, to CMYK, takes about 20 ms for this many pixels on Hermes. */
const PIXELS_PER_TASK = 4096;

/** How each device colour space stores RGBA pixels. A press prints `DeviceGray` on the K plate alone. */
const PIXEL_CONVERTERS = {
  DeviceRGB: extractRgb,
  DeviceCMYK: convertPixelsToCmyk,
  DeviceGray: extractGray,
};
const MASK_EXTRACTORS = { alpha: extractAlpha, darkness: extractDarkness };

type MaskKind = keyof typeof MASK_EXTRACTORS;

/** `pixels` stores every pixel's colour. `silhouette` paints one colour through a mask that is derived from the image. */
export type ImageEncoding =
  | { kind: 'pixels'; colorSpaceName: keyof typeof PIXEL_CONVERTERS }
  | { kind: 'silhouette'; colorSpace: ColorSpace; color: Color; mask: MaskKind };

export interface ImageRequest {
  reference: PDFRef;
  image: ImageAsset;
  /** The size to resample to, in pixels. */
  size: Size;
  encoding: ImageEncoding;
}

type Task = () => void;

function createImageDictionary({ width, height }: PixelSize, colorSpace: string | PDFRef): PdfDictionary {
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: colorSpace,
    BitsPerComponent: 8,
    Interpolate: true,
  };
}

function createPixelTasks({ width, height, data }: Bitmap, processPixels: (rgba: Uint8Array) => void): Task[] {
  const chunkLength = PIXELS_PER_TASK * RGBA_CHANNEL_COUNT;
  return Array.from(
    { length: Math.ceil((width * height) / PIXELS_PER_TASK) },
    (_, index) => () => processPixels(data.subarray(index * chunkLength, (index + 1) * chunkLength)),
  );
}

/** The last task passes the soft mask to `addImage`, or undefined when every pixel is opaque. */
function createSoftMaskTasks(
  file: PdfFile,
  bitmap: Bitmap,
  mask: MaskKind,
  addImage: (softMask?: PDFRef) => void,
): Task[] {
  const compressor = createCompressor();
  const dictionary = createImageDictionary(bitmap, 'DeviceGray');
  let isOpaque = true;
  const tasks = createPixelTasks(bitmap, (rgba) => {
    const samples = MASK_EXTRACTORS[mask](rgba);
    isOpaque &&= isMaskOpaque(samples);
    compressor.addChunk(samples);
  });
  return [...tasks, () => addImage(isOpaque ? undefined : file.addCompressedStream(compressor.finish(), dictionary))];
}

/** Skia encodes the photo again, which applies its orientation and colour profile and costs no JavaScript time. */
function addJpeg(file: PdfFile, skia: SkiaApi, { reference, image, size }: ImageRequest): void {
  const jpeg = drawToImage(skia, { format: 'jpeg', width: size.w, height: size.h }, (canvas) =>
    drawImage(skia, canvas, image, { x: 0, y: 0, ...size }),
  );
  file.addCompressedStream(jpeg.bytes, { ...createImageDictionary(jpeg, 'DeviceRGB'), Filter: 'DCTDecode' }, reference);
}

/** Returns short tasks that, run in order, write the image as the object `request.reference`. */
export function createImageTasks(file: PdfFile, skia: SkiaApi, request: ImageRequest): Task[] {
  const { reference, image, size, encoding } = request;
  if (image.format === 'jpeg' && encoding.kind === 'pixels' && encoding.colorSpaceName === 'DeviceRGB') {
    return [() => addJpeg(file, skia, request)];
  }

  const bitmap = readImagePixels(skia, image, size);
  if (encoding.kind === 'silhouette') {
    const pixel = Uint8Array.from(encoding.colorSpace.getComponents(encoding.color), (value) =>
      Math.round(value * 255),
    );
    const dictionary = createImageDictionary({ width: 1, height: 1 }, encoding.colorSpace.definition);
    return createSoftMaskTasks(file, bitmap, encoding.mask, (softMask) =>
      file.addCompressedStream(compressBytes(pixel), { ...dictionary, SMask: softMask }, reference),
    );
  }

  const compressor = createCompressor();
  const convertPixels = PIXEL_CONVERTERS[encoding.colorSpaceName];
  const dictionary = createImageDictionary(bitmap, encoding.colorSpaceName);
  return [
    ...createPixelTasks(bitmap, (rgba) => compressor.addChunk(convertPixels(rgba))),
    ...createSoftMaskTasks(file, bitmap, 'alpha', (softMask) =>
      file.addCompressedStream(compressor.finish(), { ...dictionary, SMask: softMask }, reference),
    ),
  ];
}
