import { buildRecord } from '../../../test/support/dataFiles';
import { doRulesPass } from './rules';

const record = buildRecord({ Allergens: ' Tree Nuts ', Note: '  ' });

describe.each([
  ['Allergens', 'notEmpty', '', true],
  ['Note', 'notEmpty', '', false],
  ['Note', 'empty', '', true],
  ['Unknown', 'empty', '', true],
  ['Allergens', 'equals', 'tree nuts  ', true],
  ['Allergens', 'equals', 'nuts', false],
  ['Allergens', 'contains', 'NUTS  ', true],
  ['Allergens', 'contains', 'milk', false],
])('the condition %s %s %j', (field, op, value, isConditionMet) => {
  it(`${isConditionMet ? 'passes' : 'fails'} a show rule`, () => {
    expect(doRulesPass([{ field, op, value, action: 'show' }], record)).toBe(isConditionMet);
  });

  it(`${isConditionMet ? 'fails' : 'passes'} a hide rule`, () => {
    expect(doRulesPass([{ field, op, value, action: 'hide' }], record)).toBe(!isConditionMet);
  });
});

it('passes an empty list of rules', () => {
  expect(doRulesPass([], record)).toBe(true);
});

it('fails when one of several rules fails', () => {
  const rules = ['Allergens', 'Note'].map((field) => ({ field, op: 'notEmpty', value: '', action: 'show' }));
  expect(doRulesPass(rules, record)).toBe(false);
});
