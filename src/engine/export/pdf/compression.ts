import { Deflate } from 'pako';

/** Level 1 takes a fraction of the default's time without a JIT, for slightly larger streams. */
const DEFLATE_OPTIONS = { level: 1, memLevel: 5 } as const;

/** Compresses a stream for the `FlateDecode` filter, one chunk at a time. */
export interface Compressor {
  addChunk(bytes: Uint8Array): void;
  finish(): Uint8Array;
}

/** With `isCompressible` false, the stream stores its bytes as they are. */
export function createCompressor({ isCompressible = true } = {}): Compressor {
  const deflate = new Deflate(isCompressible ? DEFLATE_OPTIONS : { level: 0 });
  return {
    addChunk(bytes) {
      deflate.push(bytes);
    },
    finish() {
      deflate.push(new Uint8Array(0), true);
      return deflate.result;
    },
  };
}
