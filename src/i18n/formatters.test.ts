import { createFormatters } from './formatters';

const english = createFormatters('en');
const german = createFormatters('de');
const now = new Date(2027, 2, 20, 12);

it('shows inches to two decimal places', () => {
  expect(english.formatLength(50, 'in')).toBe('1.97 in');
});

it('shows no sign on a negative number that rounds to zero', () => {
  expect(english.formatNumber(-0.004)).toBe('0');
});

it('uses the decimal separator of the language', () => {
  expect(german.formatSize({ w: 63.5, h: 38.1 }, 'mm')).toBe('63,5 × 38,1 mm');
});

it('shows a circle as its diameter', () => {
  expect(english.formatSize({ shape: 'circle', w: 60, h: 60 }, 'mm')).toBe('Ø 60 mm');
});

it('does not group the digits of an editable number', () => {
  expect(german.formatNumber(1000)).toBe('1000');
});

it('shows a recent time relative to now', () => {
  expect(german.formatElapsedTime(new Date(2027, 2, 20, 11, 55), now)).toBe('vor 5 Min.');
});

it.each([
  ['3 hr ago', new Date(2027, 2, 20, 9)],
  ['Yesterday', new Date(2027, 2, 19, 23)],
  ['Tuesday', new Date(2027, 2, 16)],
])('shows a time of the last week as "%s"', (expectedText, date) => {
  expect(english.formatElapsedTime(date, now)).toBe(expectedText);
});

it('shows a time from a clock that runs ahead as just now', () => {
  expect(english.formatElapsedTime(new Date(2027, 2, 20, 13), now)).toBe('Just now');
});

it('shows the date once a time is a week old', () => {
  expect(english.formatElapsedTime(new Date(2027, 2, 4), now)).toBe('4 Mar 2027');
});
