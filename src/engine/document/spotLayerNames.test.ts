import { findInkNameProblem, findUnusedInkName } from './spotLayerNames';

describe('findInkNameProblem', () => {
  it.each([
    ['PANTONE 871 C', null],
    ['black', 'reserved'],
    ['All', 'reserved'],
    ['FOIL', 'duplicate'],
    ['金'.repeat(42), null],
    ['金'.repeat(43), 'tooLong'],
  ])('returns for the name %s the problem %s', (name, expectedProblem) => {
    expect(findInkNameProblem(name, ['Foil'])).toBe(expectedProblem);
  });
});

describe('findUnusedInkName', () => {
  it('appends the first number that is free', () => {
    expect(findUnusedInkName('Foil', ['foil', 'Foil 2', 'Foil 4'])).toBe('Foil 3');
  });
});
