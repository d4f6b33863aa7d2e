import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { selectSummary } from '../library/librarySlice';
import { updateElement } from './edits';
import { closeDocument, openDocument, openNewDocument } from './session';

const document = buildDocument({ elements: [{ type: 'image', assetPath: 'assets/old.png' }] });
let app;

beforeEach(async () => {
  app = await launchStore({ documents: [document] });
});

it('says that a document is missing', async () => {
  expect(await app.dispatch(openDocument('document-2'))).toBe(false);
  expect(app.getMessage()).toBe('This label is no longer on this device.');
});

it('says that a new document cannot be stored on a full disk', async () => {
  app.services.files.isDiskFull = true;
  expect(await app.dispatch(openNewDocument(buildDocument({ id: 'document-2' })))).toBe(false);
  expect(app.getMessage()).toBe('Your device is out of space. Free some up, then try again.');
});

it('keeps the edit time of a document that is only viewed', async () => {
  await app.dispatch(openDocument('document-1'));
  await app.dispatch(closeDocument());
  expect(selectSummary(app.getState(), 'document-1').updatedAt).toBe('2027-01-01T09:00:00.000Z');
});

describe('a document that was damaged after launch', () => {
  beforeEach(() => app.services.files.writeFile('documents/document-1/record.1.json', '{'));

  it('does not open', async () => {
    expect(await app.dispatch(openDocument('document-1'))).toBe(false);
    expect(app.getMessage()).toBe('This label is damaged and cannot be opened. Your other labels are not affected.');
  });

  it('is listed as damaged after an attempt to open it', async () => {
    await app.dispatch(openDocument('document-1'));
    await advanceTime();
    expect(selectSummary(app.getState(), 'document-1').status).toBe('damaged');
  });
});

describe('after an image is replaced', () => {
  const listAssets = () => app.services.files.listDirectory('documents/document-1/assets');

  beforeEach(async () => {
    await app.repository.writeAsset('document-1', 'assets/old.png', Uint8Array.of(1));
    await app.repository.writeAsset('document-1', 'assets/new.png', Uint8Array.of(2));
    await app.dispatch(openDocument('document-1'));
    app.dispatch(updateElement(document.elements[0], { assetPath: 'assets/new.png' }));
  });

  it('keeps the old asset for undo while the document is open', async () => {
    await advanceTime(500);
    expect(await listAssets()).toEqual(['assets~old.png', 'assets~new.png']);
  });

  it('deletes the old asset on close', async () => {
    await app.dispatch(closeDocument());
    expect(await listAssets()).toEqual(['assets~new.png']);
  });

  it('keeps both assets when the edit cannot be saved', async () => {
    app.services.files.isDiskFull = true;
    await app.dispatch(closeDocument());
    expect(await listAssets()).toEqual(['assets~old.png', 'assets~new.png']);
  });
});
