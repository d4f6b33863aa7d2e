import fc from 'fast-check';
import { loadNodeSkia } from '../../../scripts/support/nodeGraphics';
import { getInkBounds } from '../../../test/support/bitmaps';
import { renderElement } from '../../../test/support/render';
import { rasterizeItems } from '../export/raster/rasterize';
import { createScale } from '../geometry/matrix';

const PIXELS_PER_MILLIMETER = 4;
const BOX = { x: 35, y: 40, w: 40, h: 25 };

/** Returns how far `item.bounds` extends beyond the painted pixels on each side, in millimetres. */
async function measureMargins(fields) {
  const { item } = await renderElement({ ...BOX, ...fields });
  const target = { transform: createScale(PIXELS_PER_MILLIMETER), width: 440, height: 440, background: null };
  const ink = getInkBounds(rasterizeItems(await loadNodeSkia(), [item], target));
  const { x, y, w, h } = item.bounds;
  const [left, top, right, bottom] = [ink.x, ink.y, ink.x + ink.w, ink.y + ink.h].map(
    (pixels) => pixels / PIXELS_PER_MILLIMETER,
  );
  return [left - x, top - y, x + w - right, y + h - bottom];
}

it.each([
  ['swashed text', { type: 'text', font: 'great-vibes', size: 50, content: 'Jiffy' }],
  [
    'overflowing outlined text',
    { type: 'text', size: 40, autoShrink: false, content: 'Ågy\njf', stroke: { color: '#000000', width: 2 } },
  ],
  ['arc text', { type: 'text', size: 30, content: 'Hollow Lane', arcRadius: -15 }],
  ['vertical text', { type: 'text', size: 30, content: 'Tag 12', vertical: true }],
  ['a star with mitred points', { type: 'shape', shape: 'star', stroke: { color: '#000000', width: 3 } }],
  ['a shape with a shadow', { type: 'shape', shadow: { dx: 6, dy: -4, blur: 1, color: '#000000' } }],
  ['a barcode', { type: 'barcode' }],
])('contains everything that %s paints, at any rotation', async (_, fields) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(359), async (rotation) => {
      expect(Math.min(...(await measureMargins({ ...fields, rotation })))).toBeGreaterThan(-0.25);
    }),
    { seed: 1, numRuns: 5, examples: [[0]] },
  );
});

it('fits the glyphs of text and not its box', async () => {
  expect(Math.max(...(await measureMargins({ type: 'text', size: 30, content: 'Fig jam' })))).toBeLessThan(0.25);
});
