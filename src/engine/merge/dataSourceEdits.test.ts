import { buildDataSource } from '../../../test/support/dataFiles';
import {
  applyImport,
  DEFAULT_SERIAL,
  fillBlanksDown,
  removeDataFile,
  setCell,
  setFieldMapping,
  setFieldOptional,
  setRowsSelected,
  setSerial,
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

  it('keeps a quantity column that the new file has', () => {
    expect(applyImport(dataSource, { ...IMPORTED_DATA, headers: ['Qty'] }).quantityColumn).toBe('Qty');
  });

  it('clears a quantity column that the new file lacks', () => {
    expect(applyImport(dataSource, IMPORTED_DATA).quantityColumn).toBeNull();
  });
});

describe('file and serial', () => {
  it('creates a source for a serial without a file', () => {
    expect(setSerial(null, DEFAULT_SERIAL)).toEqual(buildDataSource({ fileName: '', serial: DEFAULT_SERIAL }));
  });

  it('keeps the serial when the file is removed', () => {
    expect(removeDataFile(dataSource)).toMatchObject({ headers: [], rows: [], serial: DEFAULT_SERIAL });
  });

  it('leaves no source when the file and then the serial are removed', () => {
    expect(setSerial(removeDataFile(dataSource), null)).toBeNull();
  });

  it('leaves no source when the serial and then the file are removed', () => {
    expect(removeDataFile(setSerial(dataSource, null))).toBeNull();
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

  it('edits a cell that a short row lacks', () => {
    expect(setCell(dataSource, 1, 1, '5').rows[1]).toEqual(['Plum', '5']);
  });

  it('shares the rows that an edit does not change', () => {
    expect(setCell(dataSource, 1, 1, '5').rows[0]).toBe(dataSource.rows[0]);
  });

  it('returns the same source when a cell keeps its value', () => {
    expect(setCell(dataSource, 0, 0, 'Fig')).toBe(dataSource);
  });

  it('fills each blank with the nearest value above it', () => {
    const aisles = buildDataSource({ headers: ['Aisle'], rows: [[''], ['1'], [''], [' '], ['2'], []] });
    expect(fillBlanksDown(aisles, 0).rows.flat()).toEqual(['', '1', '1', '1', '2', '2']);
  });
});
