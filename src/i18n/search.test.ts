import { doesTextMatchQuery, findMatchingRows } from './search';

it.each([
  ['Cherry jam', ''],
  ['Cherry jam', 'JAM cher'],
  ['Crème brûlée', 'creme brulee'],
  ['Avery 5160', '５１６０'],
  ['63.5 × 38.1 mm', '63,5x38'],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(doesTextMatchQuery(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(doesTextMatchQuery('Cherry jam', 'cherry pie')).toBe(false);
});

it.each([
  ['', [0, 1, 2]],
  ['jam', [0, 2]],
  ['JAM 4,5', [2]],
])('finds the rows whose cells together match "%s"', (query, expectedIndexes) => {
  const rows = [
    ['Fig jam', '3.20'],
    ['Tea', '4.50'],
    ['Plum jam', '4.50'],
  ];
  expect(findMatchingRows(rows, query)).toEqual(expectedIndexes);
});
