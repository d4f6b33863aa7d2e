import { Deflate } from 'pako';

/** Level 1 takes a fraction of the default's time without a JIT, for slightly larger streams. */
const DEFLATE_OPTIONS = { level: 1, memLevel: 6 } as const;

/** Compresses a stream for the `FlateDecode` filter, one chunk at a time. */
interface Compressor {
  addChunk(bytes: Uint8Array): void;
  finish(): Uint8Array;
}

export function createCompressor(): Compressor {
  const deflate = new Deflate(DEFLATE_OPTIONS);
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

export function compressBytes(bytes: Uint8Array): Uint8Array {
  const compressor = createCompressor();
  compressor.addChunk(bytes);
  return compressor.finish();
}
