import { splitIntoCharacters, splitIntoRuns } from './valueSegments';

describe('splitIntoCharacters', () => {
  it('keeps an emoji whole and shows a control character as its symbol', () => {
    const segments = splitIntoCharacters({ text: '🍒\n\u001d', differingIndexes: [] });
    expect(segments.map(({ text }) => text)).toEqual(['🍒', '␊', '␝']);
  });
});

describe('splitIntoRuns', () => {
  it('joins adjacent characters of the same kind', () => {
    expect(splitIntoRuns({ text: 'BIN-0042', differingIndexes: [5, 6] })).toEqual([
      { text: 'BIN-0', isDifferent: false },
      { text: '04', isDifferent: true },
      { text: '2', isDifferent: false },
    ]);
  });

  it('shortens a long equal run before a difference', () => {
    expect(splitIntoRuns({ text: `${'a'.repeat(500)}${'b'.repeat(500)}X`, differingIndexes: [1000] })).toEqual([
      { text: `${'a'.repeat(32)} … ${'b'.repeat(32)}`, isDifferent: false },
      { text: 'X', isDifferent: true },
    ]);
  });
});
