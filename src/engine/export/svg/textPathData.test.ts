import { parsePathData } from '../../geometry/path';
import { formatTextPathData } from './textPathData';

const GLYPH_PATHS = ['', 'M0 0L1 -1Z', 'M0 0L1 0ZM2 0C2 1 3 1 3 0L2 -1Z'].map(parsePathData);
const SPACE = { id: 0, advance: 0.5 };
const SLASH = { id: 1, advance: 1 };
const TWO_CONTOUR_GLYPH = { id: 2, advance: 4 };

function formatRun(glyphs, fields = {}) {
  const sequences = [{ face: { getGlyphPath: (id) => GLYPH_PATHS[id] }, glyphs }];
  return formatTextPathData([{ x: 10, y: 20, rotation: 0, fontSize: 2, sequences, ...fields }]);
}

it('starts each glyph at its absolute position and writes nothing for a space', () => {
  expect(formatRun([SLASH, SPACE, SLASH])).toBe('M10 20l2 -2zM13 20l2 -2z');
});

it('measures a later contour from the start of the closed one before it', () => {
  expect(formatRun([TWO_CONTOUR_GLYPH])).toBe('M10 20l2 0zm4 0c0 2 2 2 2 0l-2 -2z');
});

it('rotates the outlines and the baseline', () => {
  expect(formatRun([SLASH, SLASH], { rotation: 90 })).toBe('M10 20l2 2zM10 22l2 2z');
});

it('raises only the glyph that has a rise', () => {
  expect(formatRun([{ ...SLASH, rise: 0.5 }, SLASH])).toBe('M10 19l2 -2zM12 20l2 -2z');
});
