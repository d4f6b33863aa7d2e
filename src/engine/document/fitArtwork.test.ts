import { buildDocument } from '../../../test/support/documents';
import { matchNumbers } from '../../../test/support/scene';
import { fitArtwork } from './fitArtwork';

const BACKGROUND = { type: 'shape', x: -1.5, y: -1.5, w: 53, h: 33 };

/** Moves `element` from a 50 × 30 mm die, with a bleed of 1.5 mm and a safe inset of 2 mm, to one with `dieChanges`. */
function fitElement(element, dieChanges) {
  const { elements, die } = buildDocument({ elements: [element] });
  return fitArtwork(elements, die, { ...die, ...dieChanges })[0];
}

it('doubles the position and type size of text on a die twice the size', () => {
  expect(fitElement({ type: 'text', x: 3, y: 3, w: 44, h: 8, size: 12 }, { w: 100, h: 60 })).toMatchObject({
    x: 6,
    y: 6,
    w: 88,
    h: 16,
    size: 24,
  });
});

it('centres the artwork on a die that is only wider', () => {
  expect(fitElement({ type: 'qr', x: 14, y: 4, w: 22, h: 22 }, { w: 80 })).toMatchObject({ x: 29, y: 4, w: 22, h: 22 });
});

it('keeps artwork inside the safe area of a smaller die', () => {
  expect(fitElement({ type: 'text', x: 2, y: 2, w: 46, h: 26 }, { w: 27, h: 17 })).toMatchObject({
    x: 2,
    y: 2,
    w: 23,
    h: 13,
  });
});

it.each([
  ['rectangle', BACKGROUND],
  ['ellipse', { ...BACKGROUND, shape: 'ellipse' }],
  ['photo', { ...BACKGROUND, type: 'image', fit: 'cover' }],
])('extends a full-bleed %s to the bleed of a die with other proportions', (_name, element) => {
  expect(fitElement(element, { w: 30, h: 50 })).toEqual(matchNumbers({ x: -1.5, y: -1.5, w: 33, h: 53 }));
});

it('extends only the three bleeding edges of a header band', () => {
  expect(fitElement({ ...BACKGROUND, h: 9.5 }, { h: 50 })).toMatchObject({ x: -1.5, y: -1.5, w: 53, h: 19.5 });
});

it('extends a curved band that runs off the bottom edge', () => {
  const band = { type: 'shape', shape: 'ellipse', x: -10, y: 20, w: 70, h: 15 };
  expect(fitElement(band, { h: 50 })).toMatchObject({ y: 30, h: 21.5 });
});

it('keeps the proportions of a circle that crosses a corner', () => {
  expect(fitElement({ type: 'shape', shape: 'ellipse', x: -5, y: -5, w: 10, h: 10 }, { w: 80 })).toMatchObject({
    w: 10,
    h: 10,
  });
});

it('does not move a border on the die line into the bleed', () => {
  const border = { type: 'shape', x: 0, y: 0, w: 50, h: 30, stroke: { color: '#000000', width: 1 } };
  expect(fitElement(border, { w: 100, h: 60 })).toMatchObject({ x: 0, y: 0, w: 100, h: 60 });
});

it('extends a background when only the bleed grows', () => {
  expect(fitElement(BACKGROUND, { bleed: 3 })).toMatchObject({ x: -3, y: -3, w: 56, h: 36 });
});

it('returns the same elements when neither the size nor the bleed changes', () => {
  const { elements, die } = buildDocument({ elements: [BACKGROUND] });
  expect(fitArtwork(elements, die, { ...die, shape: 'pill', safeInset: 5 })).toBe(elements);
});
