import { buf as computeCrc32 } from 'crc-32';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

const TYPE_OFFSET = 4;
const DATA_OFFSET = 8;
const CHECKSUM_LENGTH = 4;

/** Returns a complete chunk: length, four-letter `type`, `data` and checksum. */
export function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const checksumOffset = DATA_OFFSET + data.length;
  const chunk = new Uint8Array(checksumOffset + CHECKSUM_LENGTH);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(new TextEncoder().encode(type), TYPE_OFFSET);
  chunk.set(data, DATA_OFFSET);
  view.setInt32(checksumOffset, computeCrc32(chunk.subarray(TYPE_OFFSET, checksumOffset)));
  return chunk;
}
