import fc from 'fast-check';
import { buildRecord } from '../../../test/support/dataFiles';
import { buildScene, matchNumbers } from '../../../test/support/scene';
import { elementSchema } from '../document/elementSchema';
import { applyDrag, startElementDrag } from './elementDrag';

/** At this scale, a drag snaps within 0.5 mm. */
const SCALE = 10;
const BOX = { type: 'shape', x: 10, y: 10, w: 20, h: 10 };
const CORNER = { kind: 'corner', direction: { x: 1, y: 1 } };
const RIGHT_EDGE = { kind: 'edge', direction: { x: 1, y: 0 } };
/** 10 mm above the centre. */
const ROTATION = { kind: 'rotation', direction: { x: 0, y: -1 }, offset: { x: 0, y: -100 } };

/** Drags the first of `elements` on a 200 × 200 mm label. */
async function dragElement(elements, handle, x, y) {
  const { document, scene } = await buildScene({ die: { w: 200, h: 200 }, elements });
  const drag = startElementDrag({ target: scene[0], handle, scene, document, record: buildRecord({}), scale: SCALE });
  return applyDrag(drag, { x, y });
}

describe('moving', () => {
  const OTHER = { ...BOX, x: 60, y: 150, w: 8 };

  it('follows the finger without guides when no line is near', async () => {
    expect(await dragElement([BOX], undefined, 7.25, 3.5)).toMatchObject({
      element: { x: 17.25, y: 13.5 },
      guides: [],
    });
  });

  it.each([
    ['the edge of the die', [BOX], -9.7, 0],
    ['the bleed line', [BOX], -11.2, -1.5],
    ['the safe line', [BOX], -7.6, 2],
    ['the centre of the die', [BOX], 80.4, 90],
    ['the edge of another element', [BOX, OTHER], 49.7, 60],
    ['the centre of another element', [BOX, OTHER], 44.3, 54],
    ['the die, not a nearer element beside its line', [BOX, { ...OTHER, x: 2.3 }], -7.7, 2],
    ['the centre of the die over its whole range', [BOX, { ...OTHER, x: 90.6 }], 80.45, 90],
    ['nothing at a hidden element', [BOX, { ...OTHER, hidden: true }], 49.7, 59.7],
    ['the safe line with the rotated outline', [{ ...BOX, rotation: 90 }], -12.8, -3],
  ])('snaps to %s', async (_name, elements, translationX, expectedX) => {
    expect((await dragElement(elements, undefined, translationX, 0)).element.x).toBeCloseTo(expectedX, 6);
  });

  it('shows a guide on the line that it snapped to', async () => {
    expect((await dragElement([BOX], undefined, 80.4, 0)).guides).toEqual([
      { axis: 'x', position: 100, kind: 'center' },
    ]);
  });

  it('snaps arc text until its circle is concentric with the die', async () => {
    const { element } = await dragElement([{ ...BOX, type: 'text', arcRadius: 30 }], undefined, 80.3, 55.3);
    expect(element).toEqual(matchNumbers({ x: 90, y: 65 }));
  });
});

describe('resizing', () => {
  it('stretches a rectangle freely by a corner', async () => {
    expect((await dragElement([BOX], CORNER, 5, 12)).element).toMatchObject({ x: 10, y: 10, w: 25, h: 22 });
  });

  it.each([{ type: 'image' }, { type: 'qr' }, { type: 'shape', shape: 'path' }])(
    'keeps the aspect of %j',
    async (fields) => {
      expect((await dragElement([{ ...BOX, ...fields }], CORNER, 25, 0)).element).toMatchObject({ w: 40, h: 20 });
    },
  );

  it('scales the type size by a corner', async () => {
    expect((await dragElement([{ ...BOX, type: 'text', size: 12 }], CORNER, 10, 5)).element.size).toBe(18);
  });

  it('keeps the type size when an edge widens text', async () => {
    const { element } = await dragElement([{ ...BOX, type: 'text', size: 12 }], RIGHT_EDGE, 10, 5);
    expect(element).toMatchObject({ w: 30, h: 10, size: 12 });
  });

  it('widens the columns of a table in proportion', async () => {
    const columns = [15, 5].map((width) => ({ width, align: 'left' }));
    const { element } = await dragElement([{ ...BOX, type: 'table', columns }], RIGHT_EDGE, 20, 0);
    expect(element.columns).toMatchObject([{ width: 30 }, { width: 10 }]);
  });

  it('widens the 113 modules of an EAN-13 to fill its box', async () => {
    const { element } = await dragElement([{ ...BOX, type: 'barcode', w: 40 }], RIGHT_EDGE, 16.5, 0);
    expect(element.moduleWidth).toBe(0.5);
  });

  it('follows the axis of a rotated element', async () => {
    const { element } = await dragElement([{ ...BOX, rotation: 90 }], RIGHT_EDGE, 3, 10);
    expect(element).toEqual(matchNumbers({ x: 5, y: 15, w: 30, h: 10 }));
  });

  it('stops at a minimum size instead of flipping', async () => {
    expect((await dragElement([BOX], RIGHT_EDGE, -60, 0)).element).toMatchObject({ x: 10, w: 0.5 });
  });

  it.each([
    ['an edge', BOX, RIGHT_EDGE, 0],
    ['a scaled corner', { ...BOX, type: 'qr' }, CORNER, 84],
  ])('snaps %s to the safe line', async (_name, fields, handle, translationY) => {
    const { guides } = await dragElement([fields], handle, 167.7, translationY);
    expect(guides).toEqual([{ axis: 'x', position: expect.closeTo(198, 6), kind: 'edge' }]);
  });
});

describe('rotating', () => {
  it.each([
    [0, 20.3, 20],
    [0, 42, 45],
    [0, -88, -90],
    [0, -178, 180],
    [170, 30, -160],
    [20, -18, 0],
  ])('turns an element at %d° by %d° to %d°', async (rotation, degrees, expected) => {
    const [start, end] = [rotation, rotation + degrees].map((angle) => (angle * Math.PI) / 180);
    const [x, y] = [10 * (Math.sin(end) - Math.sin(start)), 10 * (Math.cos(start) - Math.cos(end))];
    expect((await dragElement([{ ...BOX, rotation }], ROTATION, x, y)).element).toEqual(
      matchNumbers({ x: 10, y: 10, rotation: expected }),
    );
  });
});

it('gives an element that can be saved after any drag of any element', async () => {
  const distance = fc.integer({ min: -300, max: 300 });
  const fieldsArbitrary = fc.record({
    type: fc.constantFrom('text', 'shape', 'image', 'barcode', 'qr', 'table'),
    w: fc.constantFrom(0, 0.1, 40),
    h: fc.constantFrom(0, 0.1, 20),
    rotation: fc.constantFrom(0, 33, 90, 180),
  });
  const handleArbitrary = fc.constantFrom(undefined, CORNER, RIGHT_EDGE, ROTATION);
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, handleArbitrary, distance, distance, async (fields, handle, x, y) => {
      const { element } = await dragElement([fields], handle, x, y);
      expect(elementSchema.safeParse(element).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});
