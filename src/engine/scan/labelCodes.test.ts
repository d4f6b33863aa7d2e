import { buildDocument } from '../../../test/support/documents';
import { TEST_DATES } from '../../../test/support/render';
import { createRecordSet } from '../merge/records';
import { doesRecordHoldScan, getExpectedValue, getRecordTitle, listLabelCodes } from './labelCodes';

function buildLabel(elements) {
  const dataSource = { headers: ['Note', 'Price', 'Name', 'UPC'], rows: [['Reorder', '4.50', 'Fig', '041234567891']] };
  const document = buildDocument({ elements, dataSource });
  return { document, record: createRecordSet(document.dataSource, TEST_DATES).getRecord(0) };
}

describe('listLabelCodes', () => {
  it('lists the codes that are not hidden, from the top down', () => {
    const { document } = buildLabel([
      { type: 'text' },
      { type: 'barcode', y: 12 },
      { type: 'qr', y: 2 },
      { type: 'qr', hidden: true },
    ]);
    expect(listLabelCodes(document).map(({ id }) => id)).toEqual(['element-2', 'element-1']);
  });
});

describe('getExpectedValue', () => {
  it('has the corrected check digit that the override prints', () => {
    const { document, record } = buildLabel([{ type: 'barcode', payload: '4006381333932' }]);
    expect(getExpectedValue(document, document.elements[0], record)).toMatchObject({ data: '4006381333931' });
  });

  it('is absent when a rule hides the code', () => {
    const { document, record } = buildLabel([{ type: 'qr', rules: [{ field: 'Name', op: 'empty', action: 'show' }] }]);
    expect(getExpectedValue(document, document.elements[0], record)).toEqual({ status: 'hidden' });
  });
});

describe('doesRecordHoldScan', () => {
  it.each([
    ['0041234567891', true],
    ['4006381333931', false],
  ])('rates a scan of %s against a merged UPC-A as %s', (scannedText, expectedResult) => {
    const { document, record } = buildLabel([{ type: 'barcode', symbology: 'upca', payload: '{{UPC}}' }]);
    expect(doesRecordHoldScan(document, document.elements, record, scannedText)).toBe(expectedResult);
  });
});

describe('getRecordTitle', () => {
  it('is the first printed column that is not a number', () => {
    const { document, record } = buildLabel([{ type: 'text', content: '{{Price}} {{Name}}' }]);
    expect(getRecordTitle(document, record)).toBe('Fig');
  });
});
