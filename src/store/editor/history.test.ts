import { buildDocument } from '../../../test/support/documents';
import { launchStore } from '../../../test/support/testStore';
import { outputSerialsChanged } from './editorSlice';
import { editDocument } from './edits';
import { editRedone, editUndone } from './history';
import { selectCanRedo, selectCanUndo, selectDocument } from './selectors';
import { openDocument } from './session';

let app;
const getName = () => selectDocument(app.getState()).name;

beforeEach(async () => {
  app = await launchStore({ documents: [buildDocument({ name: 'Fig' }), buildDocument({ id: 'document-2' })] });
  await app.dispatch(openDocument('document-1'));
});

it('undoes edits without an interactionId one at a time', () => {
  app.renameOpenDocument('Plum');
  app.renameOpenDocument('Pear');
  app.dispatch(editUndone());
  expect(getName()).toBe('Plum');
});

it('undoes the edits of one interaction as one step', () => {
  app.renameOpenDocument('Plum', 1);
  app.renameOpenDocument('Pe', 2);
  app.renameOpenDocument('Pear', 2);
  app.dispatch(editUndone());
  expect(getName()).toBe('Plum');
});

it('redoes a whole interaction', () => {
  app.renameOpenDocument('Pe', 1);
  app.renameOpenDocument('Pear', 1);
  app.dispatch(editUndone());
  app.dispatch(editRedone());
  expect(getName()).toBe('Pear');
});

it('starts a new step when an interaction continues after an undo', () => {
  app.renameOpenDocument('Plum', 1);
  app.dispatch(editUndone());
  app.renameOpenDocument('Pear', 1);
  app.dispatch(editUndone());
  expect(getName()).toBe('Fig');
});

it('drops the redo steps on a new edit', () => {
  app.renameOpenDocument('Plum');
  app.dispatch(editUndone());
  app.renameOpenDocument('Pear');
  expect(selectCanRedo(app.getState())).toBe(false);
});

it('adds no step for an edit that returns its argument', () => {
  app.dispatch(editDocument((document) => document));
  expect(selectCanUndo(app.getState())).toBe(false);
});

it('keeps the last 100 steps', () => {
  for (let editNumber = 1; editNumber <= 120; editNumber++) app.renameOpenDocument(`Edit ${editNumber}`);
  while (selectCanUndo(app.getState())) app.dispatch(editUndone());
  expect(getName()).toBe('Edit 20');
});

it('keeps the output serials on undo', () => {
  const outputSerials = [{ prefix: 'A-', first: 1, last: 3, step: 1 }];
  app.renameOpenDocument('Plum');
  app.dispatch(outputSerialsChanged(outputSerials));
  app.dispatch(editUndone());
  expect(selectDocument(app.getState())).toMatchObject({ name: 'Fig', outputSerials });
});

it('opens another document without the steps of the previous one', async () => {
  app.renameOpenDocument('Plum');
  await app.dispatch(openDocument('document-2'));
  expect(selectCanUndo(app.getState())).toBe(false);
});
