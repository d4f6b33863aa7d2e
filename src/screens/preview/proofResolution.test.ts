import { getProofDpi } from './proofResolution';

it.each([
  [1200, 25, 10],
  [300, 63.5, 38.1],
  [150, 101.6, 152.4],
  [35, 1000, 1000],
])('chooses %i dpi for a label of %d × %d mm', (expectedDpi, w, h) => {
  expect(getProofDpi({ w, h })).toBe(expectedDpi);
});
