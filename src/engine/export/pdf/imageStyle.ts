import { formatHexColor, type Rgb } from '../../color/hexColor';
import { BLACK, type ImageAsset, type ImageNode } from '../../render/displayList';
import { readImagePixels } from '../raster/images';
import type { SkiaApi } from '../raster/skiaApi';
import type { ColorSpace } from './colorSpaces';
import type { ImageEncoding } from './imageEncoding';
import { areAllPixelsNeutral, extractAlpha, findMostOpaqueColor, isMaskOpaque } from './pixelChannels';

const THUMBNAIL_SIDE = 128;
/** A shadow whose channels, from 0 to 255, differ more or reach higher is a coloured effect or a glow. */
const NEUTRAL_SHADOW_LIMITS = { chroma: 48, lightness: 192 };

interface ImageStyle {
  encoding: ImageEncoding;
  blendMode?: 'Multiply';
}

function readThumbnail(skia: SkiaApi, image: ImageAsset): Uint8Array {
  const size = { w: Math.min(image.width, THUMBNAIL_SIDE), h: Math.min(image.height, THUMBNAIL_SIDE) };
  return readImagePixels(skia, image, size).data;
}

function isNeutralShadow(rgb: Rgb): boolean {
  const lightness = Math.max(...rgb);
  return lightness <= NEUTRAL_SHADOW_LIMITS.lightness && lightness - Math.min(...rgb) <= NEUTRAL_SHADOW_LIMITS.chroma;
}

function createShadowEncoding(rgb: Rgb, colorSpace: ColorSpace): ImageEncoding {
  return { kind: 'silhouette', colorSpace, color: { hex: formatHexColor(rgb), cmyk: null }, mask: 'alpha' };
}

/** In CMYK a neutral shadow is K alone and multiplied, because normal blending would lighten the inks beneath it. */
function getShadowStyle(thumbnail: Uint8Array, colorSpace: ColorSpace): ImageStyle {
  const rgb = findMostOpaqueColor(thumbnail);
  if (colorSpace.kind !== 'cmyk' || !isNeutralShadow(rgb)) return { encoding: createShadowEncoding(rgb, colorSpace) };

  const gray = (rgb[0] + rgb[1] + rgb[2]) / 3;
  return { encoding: createShadowEncoding([gray, gray, gray], colorSpace), blendMode: 'Multiply' };
}

/**
 * A cut-out is inked wherever it is opaque, and so is the underbase of a colour photo. Any other image without
 * transparency, such as a logo on white, is inked where it is dark.
 */
function getSpotStyle(thumbnail: Uint8Array, colorSpace: ColorSpace): ImageStyle {
  const isPhotoUnderbase = colorSpace.isUnderbase && !areAllPixelsNeutral(thumbnail);
  const mask = !isPhotoUnderbase && isMaskOpaque(extractAlpha(thumbnail)) ? 'darkness' : 'alpha';
  return { encoding: { kind: 'silhouette', colorSpace, color: BLACK, mask } };
}

function getCmykStyle(thumbnail: Uint8Array): ImageStyle {
  return { encoding: { kind: 'pixels', colorSpaceName: areAllPixelsNeutral(thumbnail) ? 'DeviceGray' : 'DeviceCMYK' } };
}

/** Decides how the image of `node` is stored and blended in `colorSpace`. */
export function getImageStyle(skia: SkiaApi, { image, isShadow }: ImageNode, colorSpace: ColorSpace): ImageStyle {
  if (isShadow) return getShadowStyle(readThumbnail(skia, image), colorSpace);
  switch (colorSpace.kind) {
    case 'rgb':
      return { encoding: { kind: 'pixels', colorSpaceName: 'DeviceRGB' } };
    case 'cmyk':
      return getCmykStyle(readThumbnail(skia, image));
    case 'spot':
      return getSpotStyle(readThumbnail(skia, image), colorSpace);
  }
}
