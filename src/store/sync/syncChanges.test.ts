import { buildDocument } from '../../../test/support/documents';
import { createSyncDevice } from '../../../test/support/syncDevice';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { saveOpenDocument } from '../editor/autosave';
import { outputSerialsChanged } from '../editor/editorSlice';
import { editUndone } from '../editor/history';
import { selectCanUndo, selectDocument } from '../editor/selectors';
import { closeDocument, openDocument } from '../editor/session';
import { updateElement } from '../editor/edits';
import { acknowledgeConflict } from '../library/documentActions';
import { syncRequested } from './syncScheduler';
import { setSyncEnabled } from './syncSetup';

const document = buildDocument({ name: 'Jam', elements: [{ type: 'text', content: 'Fig' }] });
const [textElement] = document.elements;

let app;
let tablet;

const describeDocument = ({ name, elements }) => `${name}: ${elements[0].content}`;
const describeOpenDocument = () => describeDocument(selectDocument(app.getState()));
const editText = (content) => app.dispatch(updateElement(textElement, { content }));

async function runPass() {
  app.dispatch(syncRequested());
  await advanceTime();
}

async function editOnTablet(content, fields = {}) {
  await tablet.runPass();
  await tablet.updateDocument('document-1', { elements: [{ ...textElement, content }], ...fields });
  await tablet.runPass();
}

async function listDocumentsOnTablet() {
  await runPass();
  await tablet.runPass();
  return (await tablet.loadDocuments()).map(describeDocument).sort();
}

/** Calls `callback` just before the next call of that method. */
function interceptCall(target, methodName, callback) {
  const method = target[methodName];
  jest.spyOn(target, methodName).mockImplementationOnce((...parameters) => {
    callback();
    return method(...parameters);
  });
}

beforeEach(async () => {
  app = await launchStore({ documents: [document] });
  await app.dispatch(setSyncEnabled(true));
  await advanceTime();
  tablet = createSyncDevice('tablet', app.services.drive);
  await app.dispatch(openDocument('document-1'));
});

describe('a pulled change of the open document', () => {
  beforeEach(async () => {
    editText('Quince');
    await runPass();
    await editOnTablet('Plum');
    await runPass();
  });

  it('replaces it', () => {
    expect(describeOpenDocument()).toBe('Jam: Plum');
  });

  it('cannot be undone', () => {
    expect(selectCanUndo(app.getState())).toBe(false);
  });

  it('is the base of the next edit', async () => {
    editText('Pear');
    expect(await listDocumentsOnTablet()).toEqual(['Jam: Pear']);
  });
});

describe('a conflict with the open document', () => {
  beforeEach(() => editOnTablet('Plum', { outputSerials: [{ prefix: '', first: 1, last: 3, step: 1 }] }));

  it('continues the editing in the conflict copy', async () => {
    editText('Pear');
    await runPass();
    editText('Quince');
    expect(await listDocumentsOnTablet()).toEqual(['Jam (conflict): Quince', 'Jam: Plum']);
  });

  it('applies an undo to the conflict copy', async () => {
    editText('Pear');
    await runPass();
    app.dispatch(editUndone());
    expect(await listDocumentsOnTablet()).toEqual(['Jam (conflict): Fig', 'Jam: Plum']);
  });

  it('gives it the serials that either device has output', async () => {
    editText('Pear');
    app.dispatch(outputSerialsChanged([{ prefix: '', first: 4, last: 6, step: 1 }]));
    await runPass();
    expect(selectDocument(app.getState()).outputSerials).toEqual([{ prefix: '', first: 1, last: 6, step: 1 }]);
  });

  it('keeps an edit that is made during the download', async () => {
    interceptCall(app.services.drive, 'read', () => editText('Pear'));
    await runPass();
    expect(await listDocumentsOnTablet()).toEqual(['Jam (conflict): Pear', 'Jam: Plum']);
  });

  it('creates one copy when a save is queued behind the merge', async () => {
    editText('Pear');
    await app.dispatch(saveOpenDocument());
    interceptCall(app.services.files, 'writeFile', () => {
      editText('Quince');
      app.dispatch(saveOpenDocument());
    });
    await runPass();
    expect(await listDocumentsOnTablet()).toEqual(['Jam (conflict): Quince', 'Jam: Plum']);
  });

  it('keeps the conflict badge until the user acknowledges it', async () => {
    editText('Pear');
    await runPass();
    await app.dispatch(closeDocument());
    await advanceTime();
    expect(app.listCards()).toEqual(['Jam (conflict): conflict', 'Jam: synced']);

    await app.dispatch(acknowledgeConflict(selectDocument(app.getState()).id));
    await advanceTime();
    expect(app.listCards()).toEqual(['Jam (conflict): synced', 'Jam: synced']);
  });
});

describe('a pulled deletion of the open document', () => {
  beforeEach(async () => {
    await tablet.runPass();
    await tablet.repository.deleteDocument('document-1');
    await tablet.runPass();
    await runPass();
  });

  it('waits while the document is open', async () => {
    expect(await app.loadStoredName()).toBe('Jam');
  });

  it('applies, with a message, once the document closes', async () => {
    await app.dispatch(closeDocument());
    await advanceTime();
    expect(app.listCards()).toEqual([]);
    expect(app.getMessage()).toBe('“Jam” was deleted on another device.');
  });

  it('loses to an edit', async () => {
    editText('Pear');
    await app.dispatch(closeDocument());
    expect(await listDocumentsOnTablet()).toEqual(['Jam: Pear']);
  });
});
