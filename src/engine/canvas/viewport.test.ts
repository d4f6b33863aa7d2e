import fc from 'fast-check';
import { matchNumbers } from '../../../test/support/scene';
import { doBoxesOverlap } from '../geometry/box';
import {
  constrainViewport,
  convertToLabelPoint,
  convertToScreenBox,
  createCenteredViewport,
  getVisibleBox,
  isBoxVisible,
  revealBox,
  zoomViewport,
} from './viewport';

const LABEL = { x: 0, y: 0, w: 50, h: 30 };
const AREA = { x: 10, y: 10, w: 300, h: 200 };

const coordinate = fc.integer({ min: -5000, max: 5000 });
const scale = fc.double({ min: 0.1, max: 100, noNaN: true });
const viewportArbitrary = fc.record({ scale, x: coordinate, y: coordinate });

it('centres the label in the area', () => {
  expect(createCenteredViewport(LABEL, AREA, 4)).toEqual({ scale: 4, x: 60, y: 50 });
});

it('gives the visible part of the label in millimetres', () => {
  expect(getVisibleBox({ scale: 4, x: 60, y: 50 }, { w: 320, h: 220 })).toEqual({ x: -15, y: -12.5, w: 80, h: 55 });
});

it.each([
  [60, true],
  [-1, false],
  [121, false],
])('reports whether a label at x = %d is wholly visible: %s', (x, expected) => {
  expect(isBoxVisible({ scale: 4, x, y: 50 }, { w: 320, h: 220 }, LABEL)).toBe(expected);
});

it('keeps the same label point under the focal point of a zoom', () => {
  fc.assert(
    fc.property(viewportArbitrary, fc.record({ x: coordinate, y: coordinate }), scale, (viewport, point, newScale) => {
      const zoomed = zoomViewport(viewport, point, newScale);
      expect(convertToLabelPoint(zoomed, point)).toEqual(matchNumbers(convertToLabelPoint(viewport, point)));
    }),
    { seed: 1 },
  );
});

describe('constrainViewport', () => {
  it('never lets the label leave the area', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        expect(doBoxesOverlap(convertToScreenBox(constrainViewport(viewport, LABEL, AREA), LABEL), AREA)).toBe(true);
      }),
      { seed: 2 },
    );
  });

  it('lets the corner of a zoomed-in label reach the middle of the area', () => {
    expect(constrainViewport({ scale: 40, x: 900, y: 900 }, LABEL, AREA)).toEqual({ scale: 40, x: 160, y: 110 });
  });
});

describe('revealBox', () => {
  const viewport = { scale: 10, x: 0, y: 0 };

  it('pans just far enough to show a box below the area', () => {
    expect(revealBox(viewport, { x: 5, y: 25, w: 10, h: 4 }, AREA)).toEqual({ scale: 10, x: 0, y: -80 });
  });

  it('does not pan for a box that already fills the area', () => {
    expect(revealBox(viewport, LABEL, AREA)).toEqual({ scale: 10, x: 0, y: 0 });
  });
});
