import { buildDataSource } from '../../../test/support/dataFiles';
import {
  addSerial,
  applyImport,
  DEFAULT_SERIAL,
  fillBlanksDown,
  getRowCells,
  removeDataFile,
  removeSerial,
  setFieldMapping,
  setFieldOptional,
  setRowCells,
  setRowsSelected,
} from './dataSourceEdits';

const IMPORTED_DATA = { fileName: 'new.csv', headers: ['Name'], rows: [['Jam'], ['Tea']], hiddenRows: [1] };
const dataSource = buildDataSource({
  headers: ['Name', 'Qty'],
  rows: [['Fig', '2'], ['Plum']],
  serial: DEFAULT_SERIAL,
  mapping: { Title: 'Name' },
  optionalFields: ['Title'],
  quantityColumn: 'Qty',
  deselectedRows: [0],
});

describe('applyImport', () => {
  it('creates a source whose hidden rows are deselected', () => {
    expect(applyImport(null, IMPORTED_DATA)).toEqual(
      buildDataSource({ fileName: 'new.csv', headers: ['Name'], rows: [['Jam'], ['Tea']], deselectedRows: [1] }),
    );
  });

  it('keeps the mapping, serial and optional fields of the replaced file', () => {
    expect(applyImport(dataSource, IMPORTED_DATA)).toMatchObject({
      mapping: { Title: 'Name' },
      serial: DEFAULT_SERIAL,
      optionalFields: ['Title'],
    });
  });

  it('discards the row selection of the replaced file', () => {
    expect(applyImport(dataSource, { ...IMPORTED_DATA, hiddenRows: [] }).deselectedRows).toEqual([]);
  });

  it('keeps a quantity column that the new file lacks', () => {
    expect(applyImport(dataSource, IMPORTED_DATA).quantityColumn).toBe('Qty');
  });

  it('has no edited cells afterwards', () => {
    expect(applyImport({ ...dataSource, hasEditedCells: true }, IMPORTED_DATA).hasEditedCells).toBe(false);
  });
});

describe('file and serial', () => {
  it('creates a source for a serial without a file', () => {
    expect(addSerial(null, { serial: DEFAULT_SERIAL, serialCount: 3 })).toEqual(
      buildDataSource({ fileName: '', serial: DEFAULT_SERIAL, serialCount: 3 }),
    );
  });

  it('keeps the serial when the file is removed', () => {
    expect(removeDataFile(dataSource)).toMatchObject({ headers: [], rows: [], serial: DEFAULT_SERIAL });
  });

  it('leaves no source when the file and then the serial are removed', () => {
    expect(removeSerial(removeDataFile(dataSource))).toBeNull();
  });

  it('leaves no source when the serial and then the file are removed', () => {
    expect(removeDataFile(removeSerial(dataSource))).toBeNull();
  });
});

describe('fields', () => {
  it('replaces the mapping of a token', () => {
    expect(setFieldMapping(dataSource, 'Title', 'Qty').mapping).toEqual({ Title: 'Qty' });
  });

  it('removes the mapping of a token', () => {
    expect(setFieldMapping(dataSource, 'Title', null).mapping).toEqual({});
  });

  it('marks a field optional', () => {
    expect(setFieldOptional(dataSource, 'Qty', true).optionalFields).toEqual(['Title', 'Qty']);
  });

  it('marks a field required', () => {
    expect(setFieldOptional(dataSource, 'Title', false).optionalFields).toEqual([]);
  });
});

describe('rows', () => {
  it('deselects each row once', () => {
    expect(setRowsSelected(dataSource, [1, 0], false).deselectedRows).toEqual([0, 1]);
  });

  it('selects all rows', () => {
    expect(setRowsSelected(dataSource, dataSource.rows.keys(), true).deselectedRows).toEqual([]);
  });

  it('pads a short row to the header count', () => {
    expect(getRowCells(dataSource, 1)).toEqual(['Plum', '']);
  });

  it('trims edited cells', () => {
    expect(setRowCells(dataSource, 1, ['Plum ', ' 5']).rows[1]).toEqual(['Plum', '5']);
  });

  it('shares the rows that an edit does not change', () => {
    expect(setRowCells(dataSource, 1, ['Plum', '5']).rows[0]).toBe(dataSource.rows[0]);
  });

  it.each([
    ['a row', setRowCells(dataSource, 1, ['Plum', '5'])],
    ['a column', fillBlanksDown(dataSource, 1)],
  ])('records that cells were edited in %s', (_, editedSource) => {
    expect(editedSource.hasEditedCells).toBe(true);
  });

  it('returns the same source when a column has no blank to fill', () => {
    expect(fillBlanksDown(dataSource, 0)).toBe(dataSource);
  });

  it('fills each blank with the nearest value above it', () => {
    const aisles = buildDataSource({ headers: ['Aisle'], rows: [[''], ['1'], [''], [' '], ['2'], []] });
    expect(fillBlanksDown(aisles, 0).rows.flat()).toEqual(['', '1', '1', '1', '2', '2']);
  });
});
