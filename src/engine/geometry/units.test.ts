import { parseLength } from './units';

it.each([
  ['2.5', 'mm', 2.5],
  ['2,5', 'mm', 2.5],
  ['５０．５', 'mm', 50.5],
  ['−3', 'mm', -3],
  ['.5', 'in', 12.7],
  ['2 5/8', 'in', 66.675],
  ['2-5/8', 'in', 66.675],
  ['2⅝', 'in', 66.675],
  ['15/16', 'in', 23.8125],
  ['2"', 'mm', 50.8],
  ['5 cm', 'in', 50],
])('reads "%s" in a field in %s as %d mm', (text, unit, expectedMillimeters) => {
  expect(parseLength(text, unit)).toBeCloseTo(expectedMillimeters, 9);
});

it.each(['', 'abc', '1/0', '1.2.3', '1,234.5', '1e3', 'mm'])('rejects "%s"', (text) => {
  expect(parseLength(text, 'mm')).toBeNull();
});
