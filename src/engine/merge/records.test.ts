import { buildDataSource, buildRecord, buildRecordSet } from '../../../test/support/dataFiles';
import { formatDateField, listDataFields } from './fields';
import { getColumnValues } from './records';

const SERIAL = { start: 1, step: 1, pad: 4, prefix: 'A-' };
const FRUIT = { headers: ['Name'], rows: [['Fig'], ['Plum'], ['Pear']] };

function buildQuantityFields(...quantities) {
  const rows = quantities.map((quantity, rowIndex) => [['Fig', 'Plum', 'Pear'][rowIndex], quantity]);
  return { headers: ['Name', 'Qty'], rows, quantityColumn: 'Qty' };
}

function getRunValues(fields, field) {
  const records = buildRecordSet(fields);
  return records.getSelectedIndexes().map((index) => records.getRecord(index).getValue(field));
}

describe('fields', () => {
  it('gives one record, in which a column is unknown, without a data source', () => {
    expect(getRunValues(null, 'Name')).toEqual([undefined]);
  });

  it('gives one record per row', () => {
    expect(getRunValues(FRUIT, 'Name')).toEqual(['Fig', 'Plum', 'Pear']);
  });

  it('matches headers case-sensitively', () => {
    expect(buildRecord({ Name: 'Fig' }).getValue('name')).toBeUndefined();
  });

  it('reads a cell that a short row lacks as empty', () => {
    expect(getRunValues({ headers: ['Name', 'Note'], rows: [['Fig']] }, 'Note')).toEqual(['']);
  });

  it('prefers the mapped column to the column named like the token', () => {
    const fields = { headers: ['Name', 'Title'], rows: [['fig', 'Fig jam']], mapping: { Name: 'Title' } };
    expect(getRunValues(fields, 'Name')).toEqual(['Fig jam']);
  });

  it('ignores a mapping to a missing column', () => {
    expect(getRunValues({ ...FRUIT, mapping: { Name: 'Title' } }, 'Name')).toEqual(['Fig', 'Plum', 'Pear']);
  });

  it.each(['__proto__', 'constructor', 'toString'])('reads a column named %s', (header) => {
    expect(getRunValues({ headers: [header], rows: [['Fig']] }, header)).toEqual(['Fig']);
  });

  it.each(['__proto__', 'constructor', 'toString'])('treats %s as unknown when no column has that name', (field) => {
    expect(buildRecord({ Name: 'Fig' }).getValue(field)).toBeUndefined();
  });

  it('lists the headers and the serial', () => {
    expect(listDataFields(buildDataSource({ ...FRUIT, serial: SERIAL }))).toEqual(['Name', 'serial']);
  });

  it.each([
    [['Name'], 0, 'date'],
    [['Name'], -7, 'date-7'],
    [['date'], 0, 'date+0'],
  ])('names the date beside the headers %j with an offset of %i as %s', (headers, dayOffset, expectedField) => {
    expect(formatDateField(buildDataSource({ headers }), dayOffset)).toBe(expectedField);
  });

  it('returns the column values of a mapped token', () => {
    const dataSource = buildDataSource({ ...FRUIT, mapping: { Title: 'Name' } });
    expect(getColumnValues(dataSource, 'Title')).toEqual(['Fig', 'Plum', 'Pear']);
  });

  it('returns the same column array while the rows are unchanged', () => {
    const dataSource = buildDataSource(FRUIT);
    expect(getColumnValues({ ...dataSource, deselectedRows: [0] }, 'Name')).toBe(getColumnValues(dataSource, 'Name'));
  });
});

describe('dates', () => {
  it.each([
    ['date', '04/03/2027'],
    ['date+30', '03/04/2027'],
    ['date + 365', '03/03/2028'],
    ['date-4', '28/02/2027'],
    ['date+999999999', undefined],
  ])('reads %s on 4 March 2027 as %s', (field, expectedValue) => {
    expect(getRunValues(null, field)).toEqual([expectedValue]);
  });

  it('prefers a column named date', () => {
    expect(buildRecord({ date: 'Spring' }).getValue('date')).toBe('Spring');
  });
});

describe('serials', () => {
  it('gives serialCount records without a file', () => {
    expect(getRunValues({ serial: SERIAL, serialCount: 3 }, 'serial')).toEqual(['A-0001', 'A-0002', 'A-0003']);
  });

  it('ignores serialCount when there are rows', () => {
    expect(buildRecordSet({ ...FRUIT, serial: SERIAL, serialCount: 50 }).count).toBe(3);
  });

  it('prefers the serial to a column named serial', () => {
    expect(getRunValues({ headers: ['serial'], rows: [['X']], serial: SERIAL }, 'serial')).toEqual(['A-0001']);
  });

  it('counts down through zero with the sign before the padding', () => {
    const serial = { start: 5, step: -5, pad: 3, prefix: '' };
    expect(getRunValues({ serial, serialCount: 3 }, 'serial')).toEqual(['005', '000', '-005']);
  });

  it('keeps every digit of a number longer than the padding', () => {
    expect(getRunValues({ serial: { ...SERIAL, start: 12345 } }, 'serial')).toEqual(['A-12345']);
  });

  it('appends the GS1 check digit of the prefix and the number', () => {
    const serial = { start: 1, step: 1, pad: 9, prefix: '39521234', checkDigit: true };
    expect(getRunValues({ serial, serialCount: 2 }, 'serial')).toEqual(['395212340000000014', '395212340000000021']);
  });

  it('leaves an application identifier out of the check digit', () => {
    const serial = { start: 1, step: 1, pad: 5, prefix: '(01)09521234', checkDigit: true };
    expect(getRunValues({ serial }, 'serial')).toEqual(['(01)09521234000013']);
  });

  it('keeps the serials of other rows when a row is deselected', () => {
    expect(getRunValues({ ...FRUIT, serial: SERIAL, deselectedRows: [1] }, 'serial')).toEqual(['A-0001', 'A-0003']);
  });
});

describe('quantities', () => {
  it('repeats each row by its quantity', () => {
    expect(getRunValues(buildQuantityFields('2', '0', '1'), 'Name')).toEqual(['Fig', 'Fig', 'Pear']);
  });

  it('gives each repeat the next serial', () => {
    const fields = { ...buildQuantityFields('2', '1'), serial: SERIAL };
    expect(getRunValues(fields, 'serial')).toEqual(['A-0001', 'A-0002', 'A-0003']);
  });

  it.each(['2.00', '2,0', ' 2 ', '２', '02'])('reads %j as two', (quantity) => {
    expect(buildRecordSet(buildQuantityFields(quantity))).toMatchObject({ count: 2, quantityProblems: [] });
  });

  it.each(['-1', 'x', '', '1.5', '1,000', '1e3'])('reports %j with its row', (value) => {
    expect(buildRecordSet(buildQuantityFields('2', value)).quantityProblems).toEqual([
      { code: 'invalidQuantity', rowIndex: 1, value },
    ]);
  });

  it('does not report a deselected row', () => {
    expect(buildRecordSet({ ...buildQuantityFields('2', 'x'), deselectedRows: [1] }).quantityProblems).toEqual([]);
  });

  it('reports a huge quantity and does not expand it', () => {
    expect(buildRecordSet(buildQuantityFields('4006381333931'))).toMatchObject({
      count: 1,
      quantityProblems: [{ code: 'quantityOverLimit', rowIndex: 0 }],
    });
  });

  it('reports the row that takes the run past 100,000 labels', () => {
    expect(buildRecordSet(buildQuantityFields('60000', '40000', '1')).quantityProblems).toEqual([
      { code: 'quantityOverLimit', rowIndex: 2, value: '1' },
    ]);
  });

  it('counts the repeats of a deselected row in the full run only', () => {
    const records = buildRecordSet({ ...buildQuantityFields('2', '3'), deselectedRows: [0] });
    expect(records).toMatchObject({ count: 5, selectedCount: 3 });
  });

  it('finds the first record of a row', () => {
    expect(buildRecordSet(buildQuantityFields('3', '0', '1')).getRowRecord(2).index).toBe(3);
  });

  it('gives the values of a row whose quantity is zero', () => {
    expect(
      buildRecordSet(buildQuantityFields('3', '0', '1'))
        .getRowRecord(1)
        .getValue('Qty'),
    ).toBe('0');
  });

  it('gives a record with empty columns when every quantity is zero', () => {
    expect(buildRecordSet(buildQuantityFields('0')).getRecord(0).getValue('Name')).toBe('');
  });
});
