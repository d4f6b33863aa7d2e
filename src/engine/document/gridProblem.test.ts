import { createSheetStock } from './customStock';
import { findGridProblem } from './gridProblem';

/** 3 × 8 cells, with margins of 27 and 18 mm and pitches of 53 and 33 mm. */
const STOCK = createSheetStock({ w: 50, h: 30 }, 'a4');

it.each([
  [{ pitchX: 49 }, { code: 'overlap', axis: 'x', minPitch: 50 }],
  [{ pitchY: 0 }, { code: 'overlap', axis: 'y', minPitch: 30 }],
  [{ cols: 4 }, { code: 'overflow', axis: 'x', excessLength: 26 }],
  [{ marginTop: 37 }, { code: 'overflow', axis: 'y', excessLength: 1 }],
])('refuses a grid with %j', (changes, expectedProblem) => {
  expect(findGridProblem({ ...STOCK, ...changes })).toEqual(expectedProblem);
});

it('accepts cells that touch each other and the edge of the page', () => {
  expect(findGridProblem({ ...STOCK, cols: 4, marginLeft: 10, pitchX: 50 })).toBeNull();
});

it('accepts a pitch of 1.18 in for a 30 mm label', () => {
  expect(findGridProblem({ ...STOCK, pitchY: 29.972 })).toBeNull();
});

it('ignores the pitch of a single column', () => {
  expect(findGridProblem({ ...STOCK, cols: 1, pitchX: 0 })).toBeNull();
});
