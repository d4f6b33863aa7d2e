import { buildBitmap, encodePng } from '../../../test/support/bitmaps';
import { renderElement } from '../../../test/support/render';

const PNG_BYTES = encodePng(buildBitmap(300, 150, (x, y) => [x % 256, y, 0, 255]));
const ASSETS = { 'assets/photo.png': PNG_BYTES };
const renderImage = (fields, assets = ASSETS) => renderElement({ type: 'image', w: 20, h: 20, ...fields }, { assets });

it('centres a contained image in its box', async () => {
  expect((await renderImage({ fit: 'contain' })).node).toMatchObject({ box: { x: 0, y: 5, w: 20, h: 10 }, clip: null });
});

it('clips a covering image to its box', async () => {
  expect((await renderImage({ fit: 'cover' })).node).toMatchObject({
    box: { x: -10, y: 0, w: 40, h: 20 },
    clip: { x: 0, y: 0, w: 20, h: 20 },
  });
});

it('outlines the picture and not the box', async () => {
  const { node } = await renderImage({ stroke: { color: '#000000', width: 1 } });
  expect(node.path[0].coordinates).toEqual([0, 5]);
});

it('accepts exactly 150 dpi', async () => {
  expect((await renderImage({ w: 50.8, h: 50.8 })).codes).toEqual([]);
});

it('reports the resolution at which a covering image prints', async () => {
  const { diagnostics } = await renderImage({ w: 50.8, h: 50.8, fit: 'cover' });
  expect(diagnostics).toEqual([{ elementId: 'element-0', code: 'lowResolution', dpi: 75 }]);
});

it.each([
  ['missing', {}],
  ['truncated', { 'assets/photo.png': PNG_BYTES.slice(0, 100) }],
])('draws a placeholder and reports an error for a %s file', async (_, assets) => {
  const { node, codes } = await renderImage({}, assets);
  expect(node).toMatchObject({ kind: 'path', fill: { color: { hex: '#eeeeee' } } });
  expect(codes).toEqual(['imageMissing']);
});
