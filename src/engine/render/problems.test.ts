import { buildDocument } from '../../../test/support/documents';
import { findProblems } from '../../../test/support/plans';
import { countProblems, getOccurrence } from './problems';

const MERGED_BARCODE = { type: 'barcode', payload: '{{Code}}' };

function findColumnProblems(element, values) {
  const dataSource = { headers: ['Code'], rows: values.map((value) => [value]) };
  return findProblems(buildDocument({ elements: [element], dataSource }));
}

describe('listProblems', () => {
  it('separates the causes of an invalid barcode', async () => {
    const problems = await findColumnProblems(MERGED_BARCODE, ['4006381333932', '4006', '2001234567890']);
    expect(problems.map((problem) => problem.recordIndexes)).toEqual([[0, 2], [1]]);
  });

  it('lists each empty field of an element on its own', async () => {
    const elements = [{ type: 'text', content: '{{Name}} {{Size}}' }];
    const problems = await findProblems(
      buildDocument({ elements, dataSource: { headers: ['Name', 'Size'], rows: [['', '']] } }),
    );
    expect(problems.map((problem) => problem.diagnostics[0].field)).toEqual(['Name', 'Size']);
  });

  it.each([
    ['row', 'a merged value that is invalid in every row', MERGED_BARCODE, ['x', 'y']],
    ['row', 'text that overflows in some rows', { type: 'text', content: '{{Code}}' }, ['Fig', 'Fig '.repeat(99)]],
    ['design', 'text that overflows in every row', { type: 'text', content: '{{Code}}', h: 1 }, ['Fig', 'Plum']],
    ['design', 'a typed wrong check digit', { type: 'barcode', payload: '4006381333932' }, ['x', 'y']],
    ['design', 'merged text outside the safe area', { type: 'text', content: '{{Code}}', x: 0 }, ['x', 'y']],
    [
      'record',
      'a problem that a rule hides in some rows',
      { type: 'text', x: 0, rules: [{ field: 'Code', op: 'empty', action: 'hide' }] },
      ['x', ''],
    ],
  ])('gives the scope "%s" to %s', async (scope, _description, element, values) => {
    expect(await findColumnProblems(element, values)).toMatchObject([{ scope }]);
  });
});

describe('countProblems', () => {
  it('counts a problem of the design once', async () => {
    expect(countProblems(await findColumnProblems({ type: 'text', x: 0 }, ['x', 'y']), 'warning')).toBe(1);
  });

  it('counts a problem of the data once for each record', async () => {
    expect(countProblems(await findColumnProblems(MERGED_BARCODE, ['x', '4006381333931', 'y']), 'error')).toBe(2);
  });
});

describe('getOccurrence', () => {
  const values = ['4006381333932', '4006381333931', '2001234567890'];

  it('returns the diagnostic of the preferred record', async () => {
    const [problem] = await findColumnProblems(MERGED_BARCODE, values);
    expect(getOccurrence(problem, 2)).toMatchObject({ recordIndex: 2, diagnostic: { problem: { expectedDigit: 3 } } });
  });

  it('returns the first occurrence when the preferred record has none', async () => {
    const [problem] = await findColumnProblems(MERGED_BARCODE, values);
    expect(getOccurrence(problem, 1).recordIndex).toBe(0);
  });
});
