import { getRoundedBox, prepareEdit } from '../../../test/support/editing';
import { changeText, enlargeTextBox, toggleVerticalText } from './textEdits';
import { findShrunkSize } from './textMetrics';

/** A font size of 5 mm, at which a glyph is 3 mm wide and a line is 6 mm tall. */
const SIZE = 360 / 25.4;
const TEXT = { type: 'text', font: 'ibm-plex-mono', size: SIZE, content: 'Fig jam', x: 4, y: 4, w: 21, h: 6 };

describe('changeText', () => {
  it.each([
    ['grows both sides for a larger size', {}, { size: 2 * SIZE }, [4, 4, 42, 12]],
    ['grows downward for an added line', {}, { content: 'Fig jam\n' }, [4, 4, 21, 12]],
    ['grows centred text about its centre', { x: 15, align: 'center' }, { size: 1.2 * SIZE }, [12.9, 4, 25.2, 7.2]],
    ['keeps the width of wrapped text', { w: 15, h: 12 }, { size: 1.5 * SIZE }, [4, 4, 15, 18]],
    ['stops at the safe area', {}, { size: 20 * SIZE }, [2, 2, 46, 26]],
    [
      'adds a column on the left of vertical text',
      { x: 30, w: 6, h: 21, vertical: true, align: 'right' },
      { content: 'Fig\njam' },
      [24, 4, 12, 21],
    ],
    ['keeps the box when a line gets longer', {}, { content: 'Blackberry jam' }, [4, 4, 21, 6]],
    ['keeps the box for a smaller size', {}, { size: SIZE / 2 }, [4, 4, 21, 6]],
  ])('%s', async (_, fields, changes, expectedBox) => {
    const { element, context } = await prepareEdit({ ...TEXT, ...fields });
    expect(getRoundedBox(changeText(element, changes, context))).toEqual(expectedBox);
  });

  it('keeps a growing box inside the safe area of a circle', async () => {
    const { element, context, renderEdit } = await prepareEdit(
      { ...TEXT, x: 9.5, y: 17 },
      { shape: 'circle', w: 40, h: 40 },
    );
    expect(renderEdit(changeText(element, { size: 2 * SIZE }, context)).codes).toEqual([]);
  });

  it.each([8, 30, -8, -300])('keeps the full font size on an arc of radius %i', async (arcRadius) => {
    const { element, context, renderEdit } = await prepareEdit({ ...TEXT, w: 12, h: 12 });
    const arcText = changeText(element, { arcRadius }, context);
    expect(findShrunkSize(arcText, renderEdit(arcText).item)).toBeNull();
  });
});

describe('shrunk text', () => {
  const LONG_TEXT = { ...TEXT, content: 'Blackberry' };

  it('reports its reduced size', async () => {
    const { element, renderEdit } = await prepareEdit(LONG_TEXT);
    expect(findShrunkSize(element, renderEdit(element).item)).toBeCloseTo(9.92);
  });

  it('reports exactly 6 pt for 12 pt text at its minimum size', async () => {
    const { element, renderEdit } = await prepareEdit({ ...LONG_TEXT, size: 12, w: 1 });
    expect(findShrunkSize(element, renderEdit(element).item)).toBe(6);
  });

  it('gets a box for its full size', async () => {
    const { element, context } = await prepareEdit(LONG_TEXT);
    expect(getRoundedBox(enlargeTextBox(element, context))).toEqual([4, 4, 30, 6]);
  });
});

describe('toggleVerticalText', () => {
  it('swaps the sides of the box, within the safe area', async () => {
    const { element, context } = await prepareEdit({ ...TEXT, w: 40 });
    expect(getRoundedBox(toggleVerticalText(element, context))).toEqual([21, 2, 6, 26]);
  });

  it('starts top-left text at the top right', async () => {
    const { element, context } = await prepareEdit(TEXT);
    expect(toggleVerticalText(element, context)).toMatchObject({
      vertical: true,
      align: 'right',
      verticalAlign: 'top',
    });
  });

  it('restores the element when toggled twice', async () => {
    const { element, context } = await prepareEdit({ ...TEXT, y: 12, align: 'center', verticalAlign: 'bottom' });
    expect(toggleVerticalText(toggleVerticalText(element, context), context)).toEqual(element);
  });
});
