import { outlineStroke } from './pathOutline';

it('outlines a line as a rectangle of its width', () => {
  expect(outlineStroke('M0 5H10', 2)).toBe('M0 4L10 4L10 6L0 6Z');
});

it('mitres a corner', () => {
  expect(outlineStroke('M0 5H10V15', 2)).toBe('M0 4L11 4L11 15L9 15L9 6L0 6Z');
});

it('mitres the corner at which a closed path starts', () => {
  expect(outlineStroke('M5 5H15V15H5Z', 2)).toBe('M4 4L16 4L16 16L4 16L4 4L6 6L6 14L14 14L14 6L6 6Z');
});
