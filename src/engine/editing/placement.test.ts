import { buildDocument, buildElement } from '../../../test/support/documents';
import { getRoundedBox } from '../../../test/support/editing';
import { getBoxQuad } from '../render/elementQuads';
import { alignToLabel, CENTER_ANCHOR, resizeAboutAnchor, resizeWithinDie } from './placement';

const { die } = buildDocument();

function buildShape(fields = {}) {
  return buildElement({ type: 'shape', x: 5, y: 5, w: 20, h: 10, ...fields });
}

describe('resizing', () => {
  it('keeps the anchored corner of a rotated box in position', () => {
    const resized = resizeAboutAnchor(buildShape({ rotation: 90 }), { w: 24, h: 14 }, { x: 0, y: 0 });
    expect(getBoxQuad(resized)[0]).toEqual({ x: 20, y: 0 });
  });

  it.each([
    ['moves a growing box off the safe line', {}, 30, [2, 5, 30, 10]],
    ['stops at the width of the safe area', {}, 500, [2, 5, 46, 10]],
    ['limits a quarter-turned box by the height of the safe area', { y: 10, rotation: 90 }, 500, [2, 10, 26, 10]],
    ['lets a box cross the safe line no further than it did', { x: -1 }, 500, [-1, 5, 49, 10]],
  ])('%s', (_, fields, w, expectedBox) => {
    expect(getRoundedBox(resizeWithinDie(buildShape(fields), { w, h: 10 }, CENTER_ANCHOR, die))).toEqual(expectedBox);
  });
});

describe('alignToLabel', () => {
  it.each([
    ['moves to the safe line', {}, { axis: 'x', factor: 1 }, [28, 5]],
    ['centres on one axis only', {}, { axis: 'y', factor: 0.5 }, [5, 10]],
    ['aligns the bounds of a rotated box', { rotation: 90 }, { axis: 'y', factor: 0 }, [5, 7]],
    ['moves to the edge when the safe area is ignored', { ignoreSafeArea: true }, { axis: 'x', factor: 0 }, [0, 5]],
  ])('%s', (_, fields, alignment, expectedPosition) => {
    const shape = buildShape(fields);
    const { x, y } = alignToLabel(shape, [getBoxQuad(shape)], alignment, die);
    expect([x, y]).toEqual(expectedPosition);
  });

  it('stops where a corner meets the safe line of a circle', () => {
    const circle = { ...die, shape: 'circle', w: 30, h: 30 };
    const shape = buildShape({ x: 10, y: 10, w: 10, h: 10 });
    expect(alignToLabel(shape, [getBoxQuad(shape)], { axis: 'x', factor: 0 }, circle).x).toBeCloseTo(3, 1);
  });
});
