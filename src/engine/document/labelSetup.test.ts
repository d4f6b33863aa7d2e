import fc from 'fast-check';
import { createDie, createDocument } from './createDocument';
import { createRollStock, createSheetStock, MEDIA_IDS } from './customStock';
import {
  changeEdgeLength,
  changeOutline,
  createDefaultSetup,
  createLabelSetup,
  getSetupDie,
  getSetupStock,
  isEditedGridReplaced,
  selectBuiltInStock,
  selectCustomStock,
  toggleOrientation,
} from './labelSetup';
import { DIE_SHAPES } from './schema';

const DEFAULT_SETUP = createDefaultSetup('mm', 'a4');
const BUILT_IN_STOCK = { ...createRollStock({ w: 57, h: 32 }), id: 'maker-1' };
const BUILT_IN_DIE = createDie('rounded', { w: 57, h: 32 }, 2);

function createCustomSetup(die, stock) {
  return createLabelSetup({ die, stock, unit: 'mm', isBuiltIn: false, paper: 'a4' });
}

describe('the die', () => {
  it('starts at 2 × 1.25 in when the unit is the inch', () => {
    expect(getSetupDie(createDefaultSetup('in', 'letter'))).toMatchObject({ shape: 'rect', w: 50.8, h: 31.75 });
  });

  it('takes the shape and radius of a built-in stock, and keeps its own bleed', () => {
    const setup = selectBuiltInStock(changeEdgeLength(DEFAULT_SETUP, 'bleed', 3), BUILT_IN_STOCK, BUILT_IN_DIE);
    expect(getSetupDie(setup)).toMatchObject({ shape: 'rounded', w: 57, h: 32, radius: 2, bleed: 3 });
  });

  it('returns to the typed size after a built-in stock', () => {
    const setup = selectBuiltInStock(changeOutline(DEFAULT_SETUP, { w: 72 }), BUILT_IN_STOCK, BUILT_IN_DIE);
    expect(getSetupDie(selectCustomStock(setup))).toMatchObject({ shape: 'rect', w: 72, h: 30 });
  });

  it('returns to its width after being a circle', () => {
    const circleSetup = changeOutline(DEFAULT_SETUP, { shape: 'circle' });
    expect(getSetupDie(circleSetup)).toMatchObject({ w: 30, h: 30 });
    expect(getSetupDie(changeOutline(circleSetup, { shape: 'pill' }))).toMatchObject({ w: 50, h: 30 });
  });

  it('reduces a hole and a safe inset that no longer fit', () => {
    const setup = changeEdgeLength(changeEdgeLength(DEFAULT_SETUP, 'holeDiameter', 12), 'safeInset', 8);
    expect(getSetupDie(changeOutline(setup, { shape: 'swing', h: 10 }))).toMatchObject({
      holeDiameter: 5,
      safeInset: 4,
    });
  });

  it('gives a valid document for any shape, size and media', () => {
    const side = fc.double({ min: 5, max: 1000, noNaN: true });
    const outlines = fc.record({ shape: fc.constantFrom(...DIE_SHAPES), w: side, h: side });
    fc.assert(
      fc.property(outlines, fc.constantFrom(...MEDIA_IDS), (outline, media) => {
        const setup = { ...changeOutline(DEFAULT_SETUP, outline), media };
        const fields = { id: 'id', name: '', now: new Date(0), unit: 'mm' };
        expect(() => createDocument({ ...fields, die: getSetupDie(setup), stock: getSetupStock(setup) })).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

describe('a custom roll', () => {
  it('keeps its width when the orientation changes', () => {
    const setup = toggleOrientation({ ...DEFAULT_SETUP, media: 'roll' });
    expect([getSetupDie(setup).w, getSetupStock(setup).pageW]).toEqual([30, 50]);
  });

  it('keeps its width when a rotated design gets longer', () => {
    const setup = createCustomSetup(createDie('rect', { w: 89, h: 28 }), createRollStock({ w: 28, h: 89 }));
    expect(getSetupStock(changeOutline(setup, { w: 100 }))).toMatchObject({ pageW: 28, pageH: 100 });
  });

  it('has no cut lines', () => {
    expect(getSetupStock({ ...DEFAULT_SETUP, cutLines: true, media: 'roll' }).cutLines).toBe(false);
  });
});

describe('an edited grid', () => {
  const die = createDie('rect', { w: 50, h: 30 });
  const editedSetup = createCustomSetup(die, { ...createSheetStock(die, 'a4'), marginTop: 9 });

  it.each([
    ['shape', changeOutline(editedSetup, { shape: 'pill' })],
    ['orientation', toggleOrientation(editedSetup)],
    ['bleed', changeEdgeLength(editedSetup, 'bleed', 3)],
    ['cut lines', { ...editedSetup, cutLines: true }],
    ['width that is then restored', changeOutline(changeOutline(editedSetup, { w: 5 }), { w: 50 })],
    ['stock that is then restored', selectCustomStock(selectBuiltInStock(editedSetup, BUILT_IN_STOCK, BUILT_IN_DIE))],
  ])('is kept after a change of %s', (_name, setup) => {
    expect([getSetupStock(setup).marginTop, isEditedGridReplaced(setup)]).toEqual([9, false]);
  });

  it.each([
    ['size', changeOutline(editedSetup, { h: 40 }), 21],
    ['paper', { ...editedSetup, media: 'letter' }, 9.2],
    ['stock', selectBuiltInStock(editedSetup, BUILT_IN_STOCK, BUILT_IN_DIE), 0],
  ])('is replaced after a change of %s', (_name, setup, expectedMargin) => {
    expect([getSetupStock(setup).marginTop, isEditedGridReplaced(setup)]).toEqual([
      expect.closeTo(expectedMargin),
      true,
    ]);
  });
});

it('lays an automatic grid out again when the orientation changes', () => {
  expect(getSetupStock(toggleOrientation(DEFAULT_SETUP))).toMatchObject({ labelW: 30, labelH: 50, cols: 6, rows: 5 });
});
