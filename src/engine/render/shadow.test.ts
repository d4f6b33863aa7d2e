import { renderElement } from '../../../test/support/render';
import { getBoxCenter } from '../geometry/box';
import { transformPoint } from '../geometry/matrix';

const SHADOW = { dx: 3, dy: 1, blur: 2, color: '#00000080' };
const getShadowImage = async (fields) =>
  (await renderElement({ type: 'text', shadow: SHADOW, ...fields })).item.nodes[0].image;

it.each([0, 30, 90, 180])('offsets the shadow in label coordinates at a rotation of %d°', async (rotation) => {
  const { item } = await renderElement({ type: 'shape', x: 40, y: 45, w: 20, h: 10, rotation, shadow: SHADOW });
  expect(transformPoint(item.transform, getBoxCenter(item.nodes[0].box))).toEqual({
    x: expect.closeTo(53),
    y: expect.closeTo(51),
  });
});

it('reuses the image when the element moves or turns', async () => {
  expect(await getShadowImage({ x: 20, rotation: 45 })).toBe(await getShadowImage({}));
});

it.each([{ content: 'Other' }, { font: 'lora' }, { shadow: { ...SHADOW, color: '#ff0000' } }])(
  'draws a new image after the edit %j',
  async (fields) => {
    expect((await getShadowImage(fields)).bytes).not.toEqual((await getShadowImage({})).bytes);
  },
);

it('draws no shadow for empty text', async () => {
  expect((await renderElement({ type: 'text', content: '', shadow: SHADOW })).item.nodes).toEqual([]);
});
