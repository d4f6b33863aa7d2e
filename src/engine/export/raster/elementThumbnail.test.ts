import { decodeBitmap, getPixel } from '../../../../test/support/bitmaps';
import { buildDocument, buildSolidFill } from '../../../../test/support/documents';
import { getRunTexts, renderDocument } from '../../../../test/support/render';
import { createScene } from '../../canvas/scene';
import { createItemThumbnail, createSpecimenDocument, getElementBackdrop } from './elementThumbnail';

const BLUE_PANEL = { type: 'shape', x: 0, y: 0, w: 50, h: 30, fill: buildSolidFill('#0000ff') };

async function getFrontBackdrop(elements) {
  const document = buildDocument({ elements });
  const { displayList, resources } = await renderDocument(document);
  return getElementBackdrop(resources.skia, createScene(document.elements, displayList.items), elements.length - 1);
}

describe('createSpecimenDocument', () => {
  it('draws the first letters of text, also while it is hidden', async () => {
    const document = buildDocument({ elements: [{ type: 'text', content: '{{Name}}', hidden: true }] });
    const { displayList } = await renderDocument(createSpecimenDocument(document));
    expect(displayList.items.map(getRunTexts)).toEqual([['Na']]);
  });
});

describe('getElementBackdrop', () => {
  it('is the paper behind the backmost element', async () => {
    expect(await getFrontBackdrop([BLUE_PANEL])).toBe('#ffffff');
  });

  it('is the panel behind text', async () => {
    expect(await getFrontBackdrop([BLUE_PANEL, { type: 'text' }])).toBe('#0000ff');
  });

  it('changes when the panel behind an unchanged element is removed', async () => {
    const document = buildDocument({ elements: [BLUE_PANEL, { type: 'text' }] });
    const { displayList, resources } = await renderDocument(document);
    const scene = createScene(document.elements, displayList.items);
    getElementBackdrop(resources.skia, scene, 1);

    expect(getElementBackdrop(resources.skia, scene.slice(1), 0)).toBe('#ffffff');
  });

  it('is the colour behind the outline of a frame, not the one inside it', async () => {
    const innerPanel = { type: 'shape', x: 3, y: 3, w: 44, h: 24 };
    const frame = { type: 'shape', x: 2, y: 2, w: 46, h: 26, filled: false, stroke: { color: '#000000', width: 0.2 } };
    expect(await getFrontBackdrop([BLUE_PANEL, innerPanel, frame])).toBe('#0000ff');
  });
});

describe('createItemThumbnail', () => {
  it('centres the item on the background', async () => {
    const { displayList, resources } = await renderDocument(buildDocument({ elements: [BLUE_PANEL] }));
    const { bytes } = createItemThumbnail(resources.skia, displayList.items[0], '#ff0000', { width: 44, height: 32 });
    const rowColors = [2, 22, 41].map((x) => getPixel(decodeBitmap(bytes), x, 16));
    expect(rowColors).toEqual([
      [255, 0, 0, 255],
      [0, 0, 255, 255],
      [255, 0, 0, 255],
    ]);
  });
});
