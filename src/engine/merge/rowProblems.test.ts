import { buildRecord } from '../../../test/support/dataFiles';
import { buildDocument } from '../../../test/support/documents';
import { renderDocument } from '../../../test/support/render';
import { assignDiagnosticsToColumns, findRowPayloadProblem } from './rowProblems';

const VALUES = { Name: '', EAN: '2041735017599', Lot: 'A1', Expiry: '271301' };
const BARCODE = { type: 'barcode', payload: '{{EAN}}' };

function buildLabel(...elements) {
  const dataSource = { headers: Object.keys(VALUES), rows: [Object.values(VALUES)], mapping: { Code: 'EAN' } };
  return buildDocument({ elements, dataSource });
}

describe('findRowPayloadProblem', () => {
  it('reports the problem of a merged barcode', () => {
    expect(findRowPayloadProblem(buildLabel(BARCODE), buildRecord(VALUES))).toMatchObject({
      code: 'wrongCheckDigit',
      expectedDigit: 6,
    });
  });

  it.each([
    ['is hidden', { hidden: true }],
    ['a rule hides', { rules: [{ field: 'Name', op: 'empty', action: 'hide' }] }],
    ['reads no column', { payload: '123' }],
  ])('ignores a barcode that %s', (_, fields) => {
    expect(findRowPayloadProblem(buildLabel({ ...BARCODE, ...fields }), buildRecord(VALUES))).toBeNull();
  });
});

describe('assignDiagnosticsToColumns', () => {
  it.each([
    ['a barcode problem to its mapped column', { ...BARCODE, payload: '{{Code}}' }, [[1, 'invalidPayload']]],
    ['an empty field only to its own column', { type: 'text', content: '{{Name}} {{Lot}}' }, [[0, 'emptyField']]],
    [
      'a GS1 problem only to the column of its AI',
      { ...BARCODE, symbology: 'gs1-128', payload: '(17){{Expiry}}(10){{Lot}}' },
      [[3, 'invalidPayload']],
    ],
    ['an error in preference to a warning', { ...BARCODE, payload: '{{Name}}' }, [[0, 'invalidPayload']]],
    ['no problem of the design', { type: 'text', content: '{{Lot}}', x: 0 }, []],
  ])('assigns %s', async (_, element, expectedEntries) => {
    const document = buildLabel(element);
    const { diagnostics } = await renderDocument(document, { validateGs1: true });
    const entries = Array.from(assignDiagnosticsToColumns(document, diagnostics), ([index, { code }]) => [index, code]);
    expect(entries).toEqual(expectedEntries);
  });
});
