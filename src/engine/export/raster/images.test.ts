import fc from 'fast-check';
import { PNG } from 'pngjs';
import { loadNodeSkia } from '../../../../scripts/support/nodeGraphics';
import { buildBitmap, encodeJpeg, encodePng, getPixel } from '../../../../test/support/bitmaps';
import { buildImageAsset } from '../../../../test/support/displayLists';
import { decodeImageAsset, readImagePixels } from './images';
import { createPngChunk } from './pngChunk';

const PATTERN = buildBitmap(60, 40, (x, y) => [(x * y * 37) % 256, x * 4, y * 6, 255]);
const FILES = { png: encodePng(PATTERN), jpeg: encodeJpeg(PATTERN) };

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

describe('decodeImageAsset', () => {
  it.each(['png', 'jpeg'])('reports the format and size of a %s file', (format) => {
    expect(decodeImageAsset(skia, FILES[format])).toEqual({ format, bytes: FILES[format], width: 60, height: 40 });
  });

  it.each(['png', 'jpeg'])('returns null for a %s file that ends in its pixel data', (format) => {
    expect(decodeImageAsset(skia, FILES[format].slice(0, -200))).toBeNull();
  });

  it.each(['png', 'jpeg'])('returns null for a %s file that ends in its header', (format) => {
    expect(decodeImageAsset(skia, FILES[format].slice(0, 20))).toBeNull();
  });

  it('returns null for a JPEG file that has pixels for every row but no end marker', () => {
    const commentSegment = [0xff, 0xfe, 0x00, 0x02];

    expect(decodeImageAsset(skia, Uint8Array.of(...FILES.jpeg.slice(0, -2), ...commentSegment))).toBeNull();
  });

  it('accepts a JPEG file with data after its end marker', () => {
    expect(decodeImageAsset(skia, Uint8Array.of(...FILES.jpeg, 1, 2, 3))).toMatchObject({ format: 'jpeg' });
  });

  it('returns null for a PNG file with overwritten pixel data', () => {
    expect(decodeImageAsset(skia, FILES.png.slice().fill(0xff, 100, 200))).toBeNull();
  });

  it.each(['', 'GIF89a', '<svg/>'])('returns null for the file content "%s"', (content) => {
    expect(decodeImageAsset(skia, new TextEncoder().encode(content))).toBeNull();
  });

  it('returns null, without decoding, for a header that declares 400 megapixels', () => {
    const header = FILES.png.slice(16, 29);
    new DataView(header.buffer).setUint32(0, 20_000);
    new DataView(header.buffer).setUint32(4, 20_000);
    const bytes = FILES.png.slice();
    bytes.set(createPngChunk('IHDR', header), 8);
    const decode = jest.fn();

    expect(decodeImageAsset({ ...skia, AnimatedImage: { MakeAnimatedImageFromEncoded: decode } }, bytes)).toBeNull();
    expect(decode).not.toHaveBeenCalled();
  });

  it.each(['png', 'jpeg'])('does not throw for a %s file with any one byte changed', (format) => {
    const property = fc.property(fc.nat(FILES[format].length - 1), fc.nat(255), (index, value) => {
      expect(() => decodeImageAsset(skia, FILES[format].slice().fill(value, index, index + 1))).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('decodes a view into a larger buffer when Skia reads whole buffers, as the native module does', () => {
    const nativeSkia = { ...skia, Data: { fromBytes: (bytes) => skia.Data.fromBytes(new Uint8Array(bytes.buffer)) } };
    const view = Uint8Array.of(0, 0, 0, ...FILES.png).subarray(3);

    expect(decodeImageAsset(nativeSkia, view)).toMatchObject({ width: 60, height: 40 });
  });
});

describe('readImagePixels', () => {
  it('returns the exact pixels of an opaque PNG image', () => {
    expect(readImagePixels(skia, decodeImageAsset(skia, FILES.png))).toEqual(PATTERN);
  });

  it('returns translucent pixels unpremultiplied', () => {
    const image = buildImageAsset(1, 1, () => [255, 0, 0, 128]);

    expect(getPixel(readImagePixels(skia, image), 0, 0)).toEqual([255, 0, 0, 128]);
  });

  it('expands a greyscale PNG image to RGBA', () => {
    const png = new PNG({ width: 1, height: 1 });
    png.data.set([90, 90, 90, 255]);
    const image = decodeImageAsset(skia, PNG.sync.write(png, { colorType: 0 }));

    expect(getPixel(readImagePixels(skia, image), 0, 0)).toEqual([90, 90, 90, 255]);
  });

  it('applies the EXIF orientation of a JPEG image', () => {
    const blackLeftHalf = encodeJpeg(buildBitmap(32, 16, (x) => (x < 16 ? [0, 0, 0, 255] : [255, 255, 255, 255])));
    const clockwiseSegment = Buffer.from(
      'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
      'hex',
    );
    const bytes = Buffer.concat([blackLeftHalf.subarray(0, 2), clockwiseSegment, blackLeftHalf.subarray(2)]);

    const bitmap = readImagePixels(skia, decodeImageAsset(skia, bytes));

    expect([bitmap.width, bitmap.height]).toEqual([16, 32]);
    expect(getPixel(bitmap, 12, 4)).toEqual([0, 0, 0, 255]);
    expect(getPixel(bitmap, 4, 28)).toEqual([255, 255, 255, 255]);
  });

  it('averages one-pixel stripes to grey when it reduces an image', () => {
    const stripes = buildImageAsset(256, 256, (x) => (x % 2 === 0 ? [0, 0, 0, 255] : [254, 254, 254, 255]));

    expect(readImagePixels(skia, stripes, { w: 23, h: 23 })).toEqual(buildBitmap(23, 23, () => [127, 127, 127, 255]));
  });
});
