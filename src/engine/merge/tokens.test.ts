import { buildRecord } from '../../../test/support/dataFiles';
import { buildElement } from '../../../test/support/documents';
import {
  getElementFields,
  getTokenNames,
  getUsedFields,
  parseTokens,
  substituteTextTokens,
  substituteTokens,
} from './tokens';

describe('parseTokens', () => {
  it('splits text into literals and tokens', () => {
    expect(parseTokens('Lot {{ Lot no. }}')).toEqual([
      { kind: 'literal', text: 'Lot ' },
      { kind: 'token', text: '{{ Lot no. }}', field: 'Lot no.' },
    ]);
  });

  it.each(['{{}}', '{{ }}', '{{Name', '{Name}', '{{First\nName}}'])('keeps %j as a literal', (text) => {
    expect(parseTokens(text)).toEqual([{ kind: 'literal', text }]);
  });

  it('lists each token name once', () => {
    expect(getTokenNames('{{商品名}} {{Price}} {{商品名}}')).toEqual(['商品名', 'Price']);
  });
});

describe('substituteTokens', () => {
  it('renders an unknown token empty', () => {
    expect(substituteTokens('{{Name}}/{{Size}}', buildRecord({ Name: 'Fig' }))).toBe('Fig/');
  });

  it('does not scan values for tokens or replacement patterns', () => {
    expect(substituteTokens('{{Name}}', buildRecord({ Name: '{{Price}} $&', Price: '4' }))).toBe('{{Price}} $&');
  });

  it('keeps the braces around a token', () => {
    expect(substituteTokens('{"id":{{Id}}}', buildRecord({ Id: '7' }))).toBe('{"id":7}');
  });
});

describe('substituteTextTokens', () => {
  const record = buildRecord({ Shop: 'Corner', Unit: '', Floor: '', Town: 'Rye', Note: 'Keep cool\nUse soon' });

  it.each([
    ['collapses a line with one empty token', '{{Shop}}\n{{Unit}}\n{{Town}}', 'Corner\nRye'],
    ['collapses a line of empty tokens and spaces', '{{Unit}} {{Floor}}\n{{Town}}', 'Rye'],
    ['keeps a blank line that was typed', '{{Shop}}\n\n{{Town}}', 'Corner\n\nRye'],
    ['keeps a line with text beside an empty token', 'Unit {{Unit}}\n{{Town}}', 'Unit \nRye'],
    ['keeps the line breaks of a value', '{{Note}}', 'Keep cool\nUse soon'],
  ])('%s', (_, text, expectedText) => {
    expect(substituteTextTokens(text, record)).toBe(expectedText);
  });
});

describe('element fields', () => {
  it.each([
    { type: 'text', content: '{{A}} {{B}}' },
    { type: 'barcode', payload: '{{A}}{{B}}' },
    { type: 'qr', payload: '{{A}}/{{B}}' },
    { type: 'table', rows: [['{{A}}'], ['{{B}} {{A}}']] },
  ])('finds the tokens of a $type element', (fields) => {
    expect(getElementFields(buildElement(fields))).toEqual(['A', 'B']);
  });

  it('counts the field of a rule as used', () => {
    const rules = [{ field: 'Vegan', op: 'notEmpty', action: 'show' }];
    expect(getUsedFields([buildElement({ type: 'text', content: '{{Name}}', rules })])).toEqual(['Name', 'Vegan']);
  });
});
