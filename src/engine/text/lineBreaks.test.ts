import fc from 'fast-check';
import { LineBreaker } from 'linebreak';
import { splitWords } from './lineBreaks';

it.each([
  ['keeps trailing spaces with their word', 'Fig  jam', ['Fig  ', 'jam']],
  ['breaks after a hyphen between letters', 'sun-dried', ['sun-', 'dried']],
  ['keeps a serial and a price whole', 'A-0001 €4.50', ['A-0001 ', '€4.50']],
  ['does not break at a no-break space', '250\u00a0g 1\u202f000', ['250\u00a0g ', '1\u202f000']],
  ['keeps French punctuation with its word', 'Prix : « net » ici !', ['Prix : ', '« net » ', 'ici !']],
  ['keeps Japanese brackets, stops and small kana with their neighbour', '「茶」ティー。', ['「茶」', 'ティー。']],
  ['keeps a Japanese middle dot off the start of a line after a space', '苺 ・ 桃', ['苺 ・ ', '桃']],
])('%s', (_, paragraph, expectedWords) => {
  expect(splitWords(paragraph)).toEqual(expectedWords);
});

it('finds the same opportunities as UAX #14 over the whole paragraph', () => {
  const paragraphArbitrary = fc.string({ unit: fc.constantFrom(...'ab_19   .,-:!/()$€%«»"茶。「」'), maxLength: 14 });
  fc.assert(
    fc.property(paragraphArbitrary, (text) => {
      const paragraph = `x${text}`;
      expect(splitWords(paragraph)).toEqual([...new LineBreaker(paragraph)].map(({ substring }) => substring));
    }),
    { seed: 1, numRuns: 5000 },
  );
});
