import { doesTextMatchQuery } from './search';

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
