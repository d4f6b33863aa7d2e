import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { buildPickedFile } from '../../../test/support/testServices';
import { setRowsSelected } from '../../engine/merge/dataSourceEdits';
import { editDataSource, selectDataSource } from './dataEdits';
import { attachDataFile, getImportedFile, readDataFile } from './dataImport';
import { editUndone } from './history';
import { closeDocument, openDocument } from './session';

const FRUIT_FILE = buildPickedFile('fruit.csv', 'Name\nFig\nPlum');
const TEA_FILE = buildPickedFile('tea.csv', 'Name\nAssam\nSencha');

async function launchWithOpenDocument() {
  const { dispatch, getState, services } = await launchStore({ documents: [buildDocument()] });
  services.billing.approvePurchase();
  await advanceTime();
  await dispatch(openDocument('document-1'));
  return {
    dispatch,
    billing: services.billing,
    getDataSource: () => selectDataSource(getState()),
    importFile: async (file, overrides = {}) => dispatch(attachDataFile((await readDataFile(file, overrides)).file)),
  };
}

describe('readDataFile', () => {
  const readBytes = () => Promise.reject(new Error('The file is not downloaded'));

  it.each([
    [
      'an oversized file without reading it',
      { size: 21 * 1024 * 1024, readBytes },
      { code: 'fileTooLarge', maxMegabytes: 20 },
    ],
    ['an unreadable file', { readBytes }, { code: 'readFailed' }],
    ['a file with only a header row', buildPickedFile('header.csv', 'Name,Price\n'), { code: 'headerOnly' }],
  ])('refuses %s', async (_, fields, problem) => {
    expect(await readDataFile({ ...FRUIT_FILE, ...fields }, {})).toEqual({ status: 'refused', problem });
  });
});

it('has the previous file again after its replacement is undone', async () => {
  const { dispatch, getDataSource, importFile } = await launchWithOpenDocument();
  await importFile(FRUIT_FILE);
  await importFile(TEA_FILE);
  dispatch(editUndone());
  expect(getImportedFile(getDataSource()).data.fileName).toBe('fruit.csv');
});

it('no longer has the file once the document is reopened', async () => {
  const { dispatch, getDataSource, importFile } = await launchWithOpenDocument();
  await importFile(FRUIT_FILE);
  await dispatch(closeDocument());
  await dispatch(openDocument('document-1'));
  expect(getImportedFile(getDataSource())).toBeUndefined();
});

it.each([
  ['keeps', 'the same file is read in another encoding', FRUIT_FILE, [1]],
  ['resets', 'another file is imported', TEA_FILE, []],
])('%s the row selection when %s', async (_, __, nextFile, expectedRows) => {
  const { dispatch, getDataSource, importFile } = await launchWithOpenDocument();
  await importFile(FRUIT_FILE);
  dispatch(editDataSource((dataSource) => setRowsSelected(dataSource, [1], false)));
  await importFile(nextFile, { encoding: 'big5' });
  expect(getDataSource().deselectedRows).toEqual(expectedRows);
});

it('attaches no file after Pro is refunded', async () => {
  const { billing, getDataSource, importFile } = await launchWithOpenDocument();
  billing.refundPurchase();
  await importFile(FRUIT_FILE);
  expect(getDataSource()).toBeNull();
});
