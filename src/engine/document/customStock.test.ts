import fc from 'fast-check';
import { createSheetStock, getRegionalPaper } from './customStock';

it('centres a grid of 3 × 8 labels of 50 × 30 mm on A4', () => {
  expect(createSheetStock({ w: 50, h: 30 }, 'a4')).toMatchObject({
    cols: 3,
    rows: 8,
    marginLeft: 27,
    marginTop: 18,
    pitchX: 53,
    pitchY: 33,
  });
});

it('rotates a label that fits the paper only in the other orientation', () => {
  expect(createSheetStock({ w: 250, h: 80 }, 'a4')).toMatchObject({ pageW: 210, labelW: 80, labelH: 250 });
});

it('gives a label larger than the paper a page of its own size', () => {
  expect(createSheetStock({ w: 400, h: 300 }, 'a4')).toMatchObject({ pageW: 400, pageH: 300, cols: 1, rows: 1 });
});

it('keeps the last cell of any automatic grid on the page', () => {
  const side = fc.double({ min: 5, max: 1000, noNaN: true });
  fc.assert(
    fc.property(side, side, fc.constantFrom('a4', 'letter'), (w, h, paper) => {
      const stock = createSheetStock({ w, h }, paper);
      expect(stock.marginLeft + (stock.cols - 1) * stock.pitchX + stock.labelW).toBeLessThanOrEqual(stock.pageW + 1e-9);
      expect(stock.marginTop + (stock.rows - 1) * stock.pitchY + stock.labelH).toBeLessThanOrEqual(stock.pageH + 1e-9);
    }),
    { seed: 1 },
  );
});

it.each([
  ['US', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('gives the region %s %s paper', (regionCode, expectedPaper) => {
  expect(getRegionalPaper(regionCode)).toBe(expectedPaper);
});
