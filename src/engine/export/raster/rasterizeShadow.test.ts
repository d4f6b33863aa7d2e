import { loadNodeSkia } from '../../../../scripts/support/nodeGraphics';
import { decodeBitmap, getPixel } from '../../../../test/support/bitmaps';
import { buildImageAsset, buildImageNode, buildRectangleNode } from '../../../../test/support/displayLists';
import { rasterizeShadow } from './rasterizeShadow';

const BOX = { x: 5, y: 5, w: 20, h: 10 };

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

function createRectangleShadow(box, { blur, color = '#000000' }) {
  return rasterizeShadow(skia, [buildRectangleNode(box)], box, { blur, color });
}

/** `x` and `y` are millimetres in node coordinates. */
function getShadowPixel({ image, box }, x, y) {
  return getPixel(decodeBitmap(image.bytes), ((x - box.x) / box.w) * image.width, ((y - box.y) / box.h) * image.height);
}

it('extends the box by one and a half times the blur', () => {
  expect(createRectangleShadow(BOX, { blur: 2 }).box).toEqual({ x: 2, y: 2, w: 26, h: 16 });
});

it('paints the silhouette in the shadow colour and its alpha', () => {
  expect(getShadowPixel(createRectangleShadow(BOX, { blur: 1, color: '#ff00ff80' }), 15, 10)).toEqual([
    255, 0, 255, 128,
  ]);
});

it.each([
  [2.1, 0.002],
  [3.9, 0.136],
  [5.1, 0.54],
  [6.1, 0.864],
])('follows a Gaussian whose sigma is half the blur: at x = %d the alpha is %d', (x, expectedAlpha) => {
  const [, , , alpha] = getShadowPixel(createRectangleShadow(BOX, { blur: 2 }), x, 10);

  expect(alpha / 255).toBeCloseTo(expectedAlpha, 1);
});

it('casts no shadow from the transparent part of an image', () => {
  const image = buildImageAsset(20, 10, (x) => [255, 255, 255, x < 10 ? 255 : 0]);
  const shadow = rasterizeShadow(skia, [buildImageNode(image, BOX)], BOX, { blur: 1, color: '#000000' });

  expect([10, 20].map((x) => getShadowPixel(shadow, x, 10)[3])).toEqual([255, 0]);
});

it.each([
  [0, 472, 236],
  [1, 230, 130],
  [10, 50, 40],
])('samples a blur of %d mm with %d × %d pixels', (blur, width, height) => {
  expect(createRectangleShadow(BOX, { blur }).image).toMatchObject({ width, height });
});

it('limits a large, sharp shadow to one megapixel', () => {
  const { image } = createRectangleShadow({ x: 0, y: 0, w: 1000, h: 1000 }, { blur: 0.1 });

  expect(image).toMatchObject({ width: 1000, height: 1000 });
});

it('limits the long side of a narrow shadow to 4,096 pixels', () => {
  expect(createRectangleShadow({ x: 0, y: 0, w: 1000, h: 1 }, { blur: 0.1 }).image.width).toBe(4096);
});

it('returns one transparent pixel for empty bounds', () => {
  const { image } = createRectangleShadow({ x: 0, y: 0, w: 0, h: 0 }, { blur: 0 });

  expect(decodeBitmap(image.bytes)).toEqual({ width: 1, height: 1, data: Uint8Array.of(0, 0, 0, 0) });
});
