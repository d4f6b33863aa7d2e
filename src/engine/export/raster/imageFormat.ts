import type { ImageAsset } from '../../render/displayList';
import { PNG_SIGNATURE } from './pngChunk';

const JPEG_START_OF_IMAGE = [0xff, 0xd8];
const JPEG_START_OF_SCAN = [0xff, 0xda];
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const JPEG_PADDING = [0xff, 0xff];
const JPEG_MARKER_LENGTH = 2;

function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: readonly number[] | Uint8Array): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

/** Skips the header segments, which may hold a thumbnail with markers of its own. */
function findFirstJpegScan(bytes: Uint8Array): number {
  let offset = JPEG_MARKER_LENGTH;
  while (offset < bytes.length && !hasBytesAt(bytes, offset, JPEG_START_OF_SCAN)) {
    const segmentLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
    offset += hasBytesAt(bytes, offset, JPEG_PADDING) ? 1 : JPEG_MARKER_LENGTH + segmentLength;
  }
  return offset;
}

/** Skia reports no error for a truncated progressive JPEG, and decodes it blurred. */
function hasJpegEndMarker(bytes: Uint8Array): boolean {
  const scanOffset = findFirstJpegScan(bytes);
  for (let offset = bytes.lastIndexOf(0xff); offset > scanOffset; offset = bytes.lastIndexOf(0xff, offset - 1)) {
    if (hasBytesAt(bytes, offset, JPEG_END_OF_IMAGE)) return true;
  }
  return false;
}

/** Returns null for any other format, and for a JPEG file without an end marker. */
export function detectImageFormat(bytes: Uint8Array): ImageAsset['format'] | null {
  if (hasBytesAt(bytes, 0, PNG_SIGNATURE)) return 'png';
  return hasBytesAt(bytes, 0, JPEG_START_OF_IMAGE) && hasJpegEndMarker(bytes) ? 'jpeg' : null;
}
