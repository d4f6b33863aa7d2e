import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { setSyncEnabled } from '../sync/syncSetup';
import { deleteDocument, duplicateDocument, renameDocument } from './documentActions';
import { selectSummaries } from './librarySlice';

let app;
const listNames = () => selectSummaries(app.getState()).map(({ name }) => name);

beforeEach(async () => {
  const documents = [
    buildDocument({ name: 'Fig', updatedAt: '2027-01-01T12:00:00+09:00', elements: [{ type: 'image' }] }),
    buildDocument({ id: 'document-2', name: 'Plum', updatedAt: '2027-01-01T08:00:00Z' }),
  ];
  app = await launchStore({ documents });
});

it('sorts by edit time across UTC offsets', () => {
  expect(listNames()).toEqual(['Plum', 'Fig']);
});

it('moves a renamed document to the front', async () => {
  await app.dispatch(renameDocument('document-1', 'Pear'));
  expect(listNames()).toEqual(['Pear', 'Plum']);
});

it('numbers the copies after the first', async () => {
  await app.dispatch(duplicateDocument('document-1'));
  await advanceTime(1000);
  await app.dispatch(duplicateDocument('document-1'));
  expect(listNames()).toEqual(['Fig copy 2', 'Fig copy', 'Plum', 'Fig']);
});

it('keeps the images of a copy when the original is deleted', async () => {
  await app.repository.writeAsset('document-1', 'assets/photo.png', Uint8Array.of(7));
  await app.dispatch(duplicateDocument('document-1'));
  await app.dispatch(deleteDocument('document-1'));
  const [copy] = selectSummaries(app.getState());
  expect(await app.repository.readAsset(copy.id, 'assets/photo.png')).toEqual(Uint8Array.of(7));
});

it('writes a deletion to the drive', async () => {
  await app.dispatch(setSyncEnabled(true));
  await advanceTime();
  await app.dispatch(deleteDocument('document-1'));
  await advanceTime();
  expect(JSON.parse(app.services.drive.files.get('document-1')).deleted).toBe(true);
});

it.each([
  ['rename', renameDocument('document-1', 'Pear')],
  ['duplicate', duplicateDocument('document-1')],
])('refuses to %s on a full disk', async (_name, action) => {
  app.services.files.isDiskFull = true;
  await app.dispatch(action);
  expect(app.getMessage()).toBe('Your device is out of space. Free some up, then try again.');
  expect(listNames()).toEqual(['Plum', 'Fig']);
});
