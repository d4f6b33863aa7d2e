import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { deleteDocument } from '../library/documentActions';
import { saveOpenDocument } from './autosave';
import { outputSerialsChanged } from './editorSlice';
import { editUndone } from './history';
import { selectSaveFailure } from './saveSlice';
import { selectDocument } from './selectors';
import { closeDocument, discardUnsavedEdits, openDocument, openNewDocument } from './session';

let app;

beforeEach(async () => {
  const documents = [buildDocument({ name: 'Fig' }), buildDocument({ id: 'document-2', name: 'Quince' })];
  app = await launchStore({ documents });
  await app.dispatch(openDocument('document-1'));
});

it('saves an edit after 500 ms', async () => {
  app.renameOpenDocument('Plum');
  await advanceTime(500);
  expect(await app.loadStoredName()).toBe('Plum');
});

it('does not postpone a save while the edits continue', async () => {
  app.renameOpenDocument('Plum');
  await advanceTime(300);
  app.renameOpenDocument('Pear');
  await advanceTime(200);
  expect(await app.loadStoredName()).toBe('Pear');
});

it('saves an undo', async () => {
  app.renameOpenDocument('Plum');
  await advanceTime(500);
  app.dispatch(editUndone());
  await advanceTime(500);
  expect(await app.loadStoredName()).toBe('Fig');
});

it('saves the output serials', async () => {
  const outputSerials = [{ prefix: '', first: 1, last: 3, step: 1 }];
  app.dispatch(outputSerialsChanged(outputSerials));
  await advanceTime(500);
  expect(await app.repository.loadDocument('document-1')).toMatchObject({ document: { outputSerials } });
});

it.each([
  ['the app leaves the foreground', () => app.changeAppState('inactive')],
  ['the document closes', () => app.dispatch(closeDocument())],
  ['another document opens', () => app.dispatch(openDocument('document-2'))],
  ['the app unsubscribes', () => app.unsubscribe()],
])('saves at once when %s', async (_event, triggerSave) => {
  app.renameOpenDocument('Plum');
  triggerSave();
  await advanceTime();
  expect(await app.loadStoredName()).toBe('Plum');
});

it('saves an edit that is made during a write as the next version', async () => {
  const { files } = app.services;
  const { writeFile } = files;
  jest.spyOn(files, 'writeFile').mockImplementationOnce((path, contents) => {
    app.renameOpenDocument('Pear');
    app.dispatch(saveOpenDocument());
    return writeFile(path, contents);
  });
  app.renameOpenDocument('Plum');
  await advanceTime(500);
  expect(app.listCards()).toEqual(['Pear: local', 'Quince: local']);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    app.services.files.isDiskFull = true;
    app.renameOpenDocument('Plum');
    await advanceTime(500);
    await app.dispatch(closeDocument());
  });

  it('reports the failure', () => {
    expect(selectSaveFailure(app.getState())).toBe('full');
  });

  it('reopens the document with its edit', async () => {
    expect(await app.dispatch(openDocument('document-1'))).toBe(true);
    expect(selectDocument(app.getState()).name).toBe('Plum');
  });

  it.each([
    ['another', openDocument('document-2')],
    ['a new', openNewDocument(buildDocument({ id: 'document-3' }))],
  ])('refuses to open %s document', async (_kind, openThunk) => {
    expect(await app.dispatch(openThunk)).toBe(false);
    expect(app.getMessage()).toBe('“Plum” has changes that could not be saved. Free up space or discard them first.');
  });

  it('retries until there is space', async () => {
    await advanceTime(60_000);
    app.services.files.isDiskFull = false;
    await advanceTime(10_000);
    expect(await app.loadStoredName()).toBe('Plum');
    expect(selectSaveFailure(app.getState())).toBeNull();
  });

  it('retries at once after a deletion', async () => {
    app.services.files.isDiskFull = false;
    await app.dispatch(deleteDocument('document-2'));
    expect(await app.loadStoredName()).toBe('Plum');
  });

  it('does not restore the document after the user deletes it', async () => {
    await app.dispatch(deleteDocument('document-1'));
    app.services.files.isDiskFull = false;
    await advanceTime(60_000);
    expect(app.listCards()).toEqual(['Quince: local']);
  });

  it('opens the stored version after the user discards the edit', async () => {
    await app.dispatch(discardUnsavedEdits());
    await app.dispatch(openDocument('document-1'));
    expect(selectDocument(app.getState()).name).toBe('Fig');
  });

  it('leaves no timer once the app unsubscribes', async () => {
    app.unsubscribe();
    await advanceTime();
    expect(jest.getTimerCount()).toBe(0);
  });
});
