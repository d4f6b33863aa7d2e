import fc from 'fast-check';
import { buildElement } from '../../../test/support/documents';
import { findHandleAtPoint, listHandles } from './handles';
import { getFramePoint } from './scene';

const AREA = { x: 0, y: 0, w: 400, h: 400 };
const FRAME = { x: 100, y: 100, w: 200, h: 100, rotation: 0 };

const frameArbitrary = fc.record({
  x: fc.nat(300),
  y: fc.nat(300),
  w: fc.nat(120),
  h: fc.nat(120),
  rotation: fc.nat(359),
});
const typeArbitrary = fc.constantFrom('text', 'shape', 'image', 'barcode', 'qr', 'table');

function findHandle(frame, point, type = 'shape') {
  return findHandleAtPoint(listHandles(buildElement({ type }), frame, AREA), frame, point);
}

it.each([
  ['a rectangle', 4, 4, { type: 'shape' }, FRAME],
  ['text', 4, 3, { type: 'text' }, FRAME],
  ['one small line of text', 1, 1, { type: 'text' }, { ...FRAME, h: 14 }],
  ['a line', 0, 2, { type: 'shape', shape: 'line' }, FRAME],
  ['a symbol', 4, 0, { type: 'shape', shape: 'path' }, FRAME],
  ['an uncropped image', 4, 0, { type: 'image' }, FRAME],
  ['a QR code', 4, 0, { type: 'qr' }, FRAME],
  ['arc text', 4, 0, { type: 'text', arcRadius: 20 }, FRAME],
])('gives %s %d corner and %d edge handles', (_name, cornerCount, edgeCount, fields, frame) => {
  const handles = listHandles(buildElement(fields), frame, AREA);
  const counts = ['corner', 'edge'].map((kind) => handles.filter((handle) => handle.kind === kind).length);
  expect(counts).toEqual([cornerCount, edgeCount]);
});

it('reaches a corner handle from 20 points outside the frame', () => {
  expect(findHandle(FRAME, { x: 320, y: 200 })).toMatchObject({ kind: 'corner', direction: { x: 1, y: 1 } });
});

it('turns the handles with the frame', () => {
  expect(findHandle({ ...FRAME, rotation: 90 }, { x: 200, y: 250 })).toMatchObject({ direction: { x: 1, y: 0 } });
});

it('moves the rotation handle below a frame at the top of the canvas', () => {
  expect(findHandle({ ...FRAME, y: 10 }, { x: 200, y: 140 })).toMatchObject({ kind: 'rotation' });
});

it('leaves the middle of any frame, however small, for moving it', () => {
  const offsetArbitrary = fc.integer({ min: -4, max: 4 });
  fc.assert(
    fc.property(frameArbitrary, typeArbitrary, offsetArbitrary, offsetArbitrary, (frame, type, x, y) => {
      expect(findHandle(frame, getFramePoint(frame, { x, y }), type)).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('finds every handle at the position where it is drawn', () => {
  fc.assert(
    fc.property(frameArbitrary, typeArbitrary, (frame, type) => {
      const handles = listHandles(buildElement({ type }), frame, AREA);
      expect(handles.map(({ offset }) => findHandle(frame, getFramePoint(frame, offset), type))).toEqual(handles);
    }),
    { seed: 2 },
  );
});
