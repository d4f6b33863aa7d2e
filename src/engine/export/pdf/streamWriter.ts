import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { createCompressor, type Compressor } from './compression';

/** Starting a compressor costs as much as writing a label, which would halve the speed of a run on a roll. */
const MIN_COMPRESSED_LENGTH = 1500;

/** Compresses content as it arrives, which keeps a run's memory near its file size and its time slices short. */
export interface StreamWriter {
  addContent(content: string): void;
  finish(): { bytes: Uint8Array; filter: 'FlateDecode' | undefined };
}

export function createStreamWriter(): StreamWriter {
  let compressor: Compressor | undefined;
  let pendingContent = '';
  return {
    addContent(content) {
      pendingContent += content;
      if (pendingContent.length < MIN_COMPRESSED_LENGTH) return;
      compressor ??= createCompressor();
      compressor.addChunk(latin1fromString(pendingContent));
      pendingContent = '';
    },
    finish() {
      const pendingBytes = latin1fromString(pendingContent);
      if (!compressor) return { bytes: pendingBytes, filter: undefined };
      compressor.addChunk(pendingBytes);
      return { bytes: compressor.finish(), filter: 'FlateDecode' };
    },
  };
}
