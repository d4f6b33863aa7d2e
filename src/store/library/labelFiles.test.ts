import { buildDocument } from '../../../test/support/documents';
import { launchStore } from '../../../test/support/testStore';
import { buildPickedFile } from '../../../test/support/testServices';
import { editDocument } from '../editor/edits';
import { closeDocument, openDocument } from '../editor/session';
import { addLabelFile, addPickedLabelFile, shareLabelFile } from './labelFiles';

const document = buildDocument({ name: 'Fig' });
const buildFile = (content) => buildPickedFile('Fig.peelpress', JSON.stringify(content));
const rejectWithError = () => Promise.reject(new Error('Native failure'));

let app;

function parseSharedFile() {
  return JSON.parse(new TextDecoder().decode(app.services.sharing.shareFile.mock.lastCall[0].bytes));
}

beforeEach(async () => {
  app = await launchStore({ documents: [document] });
});

it.each([
  ['This file is not a Peelpress label, or it is damaged.', buildFile({ name: 'Fig' })],
  [
    'This file was saved by a newer Peelpress. Update the app to open it.',
    buildFile({ ...document, schemaVersion: 2 }),
  ],
  ['A label file can be at most 100 MB, and this one is larger.', { size: 101 * 1024 * 1024 }],
  [
    'This file could not be read. Check that it has finished downloading, then try again.',
    { size: 1, readBytes: rejectWithError },
  ],
])('refuses a file with "%s"', async (expectedMessage, file) => {
  expect(await app.dispatch(addLabelFile(file))).toBeNull();
  expect(app.getMessage()).toBe(expectedMessage);
});

it('refuses a file on a full disk', async () => {
  app.services.files.isDiskFull = true;
  expect(await app.dispatch(addLabelFile(buildFile({ ...document, die: { shape: 'circle', w: 9, h: 9 } })))).toBeNull();
  expect(app.getMessage()).toBe('Your device is out of space. Free some up, then try again.');
});

it('returns the stored document for a file with the same content', async () => {
  expect(await app.dispatch(addLabelFile(buildFile(document)))).toBe('document-1');
  expect(app.listCards()).toEqual(['Fig: local']);
});

it('adds a file as a copy when the open document has just been edited', async () => {
  await app.dispatch(openDocument('document-1'));
  app.dispatch(editDocument((openedDocument) => ({ ...openedDocument, unit: 'in' })));
  await app.dispatch(addLabelFile(buildFile(document)));
  expect(app.listCards()).toEqual(['Fig copy: local', 'Fig: local']);
});

it('shows no message when the picker is cancelled', async () => {
  expect(await app.dispatch(addPickedLabelFile())).toBeNull();
  expect(app.getMessage()).toBeUndefined();
});

it('shares edits that could not be saved', async () => {
  await app.dispatch(openDocument('document-1'));
  app.services.files.isDiskFull = true;
  app.renameOpenDocument('Plum');
  await app.dispatch(closeDocument());
  await app.dispatch(shareLabelFile('document-1'));
  expect(parseSharedFile().name).toBe('Plum');
});

it('shares a label that fails to render, without a preview', async () => {
  app.renderer.createThumbnail.mockImplementation(rejectWithError);
  await app.dispatch(shareLabelFile('document-1'));
  expect(parseSharedFile()).toMatchObject({ name: 'Fig', preview: null });
});

it('says that sharing failed', async () => {
  app.services.sharing.shareFile.mockImplementation(rejectWithError);
  await app.dispatch(shareLabelFile('document-1'));
  expect(app.getMessage()).toBe(
    'The label could not be shared. Check that this device has free space, then try again.',
  );
});
