import { buildElement } from '../../../test/support/documents';
import { renderElement } from '../../../test/support/render';
import { getDistanceToPolygon } from '../geometry/polygon';
import { getElementQuads } from './elementQuads';

const getQuads = async (fields) => getElementQuads(buildElement(fields), (await renderElement(fields)).item);

it('returns the rotated box of a shape', async () => {
  expect(await getQuads({ type: 'shape', x: 10, y: 20, w: 20, h: 10, rotation: 90 })).toEqual([
    [
      { x: 25, y: 15 },
      { x: 25, y: 35 },
      { x: 15, y: 35 },
      { x: 15, y: 15 },
    ],
  ]);
});

it('covers the glyphs of arc text and not the centre of its circle', async () => {
  const quads = await getQuads({
    type: 'text',
    content: 'M'.repeat(20),
    align: 'center',
    x: 30,
    y: 26,
    w: 40,
    arcRadius: 20,
  });
  const isHit = (point) => quads.some((quad) => getDistanceToPolygon(quad, point) === 0);
  expect(
    [
      { x: 31, y: 50 },
      { x: 50, y: 50 },
    ].map(isHit),
  ).toEqual([true, false]);
});

it('returns the box of empty arc text, so that it can still be selected', async () => {
  const [quad] = await getQuads({ type: 'text', content: '', arcRadius: 20 });
  expect(quad[2]).toEqual({ x: 47, y: 11 });
});

it('returns the grown box of an automatic table', async () => {
  const [quad] = await getQuads({ type: 'table', h: 5, size: 720 / 25.4, cellPadding: 1, rows: [['a'], ['b']] });
  expect(quad[2]).toEqual({ x: 47, y: expect.closeTo(31) });
});
