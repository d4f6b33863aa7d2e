import { renderElement } from '../../../test/support/render';
import { transformPoint } from '../geometry/matrix';
import { getRunTransform } from './runTransform';

/** A font size of 10 mm, at which each IBM Plex Mono glyph is 6 mm wide. The box's centre is at 40, 6. */
const ARC_TEXT = { type: 'text', font: 'ibm-plex-mono', size: 720 / 25.4, x: 60, y: 90, w: 80, h: 12, align: 'center' };
const renderArc = (content, arcRadius, fields = {}) => renderElement({ ...ARC_TEXT, content, arcRadius, ...fields });
const getCapitalCenter = (run) => transformPoint(getRunTransform(run), { x: 0.3, y: -0.349 });

describe.each([
  ['top', 40],
  ['bottom', -40],
])('on a %s arc', (_, arcRadius) => {
  it('centres each capital on the circle through the centre of the box', async () => {
    const centers = (await renderArc('HONEY', arcRadius)).node.runs.map(getCapitalCenter);
    const distances = centers.map(({ x, y }) => Math.hypot(x - 40, y - 6 - arcRadius));
    expect(distances).toEqual(Array(5).fill(expect.closeTo(40)));
  });

  it('reads from left to right', async () => {
    const centers = (await renderArc('ABC', arcRadius)).node.runs.map(getCapitalCenter);
    expect(centers.map(({ x }) => Math.round(x))).toEqual([34, 40, 46]);
  });

  it('sets a second line below the first', async () => {
    const centers = (await renderArc('A\nB', arcRadius)).node.runs.map(getCapitalCenter);
    expect(centers.map(({ y }) => y)).toEqual([expect.closeTo(0), expect.closeTo(12)]);
  });
});

it.each([
  [40, 8.88],
  [-40, -8.33],
])('rotates the glyphs along the tangent at radius %d', async (arcRadius, expectedRotation) => {
  expect((await renderArc('ABC', arcRadius)).node.runs[2].rotation).toBeCloseTo(expectedRotation);
});

it('centres letter-spaced text without its trailing spacing', async () => {
  const { runs } = (await renderArc('ABC ', 40, { letterSpacing: 0.5 })).node;
  expect(runs[1].rotation).toBeCloseTo(0);
});

it('shrinks the text until its chord fits the width of the box', async () => {
  const { node, codes } = await renderArc('STRAWBERRY', 40, { w: 40 });
  expect(node.runs[0].fontSize).toBeCloseTo(6.8);
  expect(codes).toEqual([]);
});

it('lets text pass the half circle when the box is as wide as the circle', async () => {
  expect((await renderArc('A'.repeat(36), 40, { autoShrink: false })).codes).toEqual([]);
});

it('flags text that is longer than the whole circle', async () => {
  expect((await renderArc('A'.repeat(42), 40, { autoShrink: false })).codes).toEqual(['textOverflow']);
});

it('sets a radius of 0 as straight text', async () => {
  expect((await renderArc('ABC', 0)).node.runs).toMatchObject([{ rotation: 0 }]);
});
