import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { Bitmap } from '../../src/engine/export/raster/bitmap';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmBytes = Uint8Array.from(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: wasmBytes.buffer } });

function convertToImageData({ width, height, data }: Bitmap): ImageData {
  return { width, height, data: new Uint8ClampedArray(data), colorSpace: 'srgb' };
}

/**
 * Reads every symbol in a PNG file, a JPEG file or a bitmap with zxing-cpp.
 * GS1 text has U+001D separators and no parentheses. UPC-A and UPC-E text has the 13 digits of the equal EAN-13.
 */
export async function decodeBarcodes(
  image: Uint8Array | Bitmap,
  options: ReaderOptions = {},
): Promise<{ format: string; text: string }[]> {
  const input = 'width' in image ? convertToImageData(image) : image;
  const results = await readBarcodes(input, { textMode: 'Plain', ...options });
  return results.map(({ format, text }) => ({ format, text }));
}
