import { buildDocument } from '../../../test/support/documents';
import { launchStore } from '../../../test/support/testStore';
import { openDocument } from '../editor/session';
import { renameDocument } from './documentActions';
import { loadLibrary } from './loading';
import { loadPreview, selectIsThumbnailStale, updateNextThumbnail } from './thumbnails';

const IDS = ['document-1', 'document-2'];
const documents = IDS.map((id) => buildDocument({ id }));

let app;
let controller;
const listStaleIds = () => IDS.filter((id) => selectIsThumbnailStale(app.getState(), id));
const updateThumbnail = () => app.dispatch(updateNextThumbnail(IDS, controller.signal));

beforeEach(async () => {
  app = await launchStore({ documents });
  controller = new AbortController();
});

it('stores one thumbnail for each call', async () => {
  await updateThumbnail();
  expect(listStaleIds()).toEqual(['document-2']);
});

it('makes a thumbnail stale with an edit', async () => {
  await updateThumbnail();
  await app.dispatch(renameDocument('document-1', 'Plum'));
  expect(listStaleIds()).toEqual(['document-1', 'document-2']);
});

it('skips a label that fails to render', async () => {
  app.renderer.createThumbnail.mockRejectedValueOnce(new RangeError('Surface too large'));
  await updateThumbnail();
  expect(listStaleIds()).toEqual(['document-1']);
});

it.each([
  ['a document opens', () => app.dispatch(openDocument('document-2'))],
  ['the signal aborts', () => controller.abort()],
])('renders nothing when %s while the fonts load', async (_event, cancelUpdate) => {
  app.renderer.loadResources.mockImplementationOnce(cancelUpdate);
  await updateThumbnail();
  expect(app.renderer.createThumbnail).not.toHaveBeenCalled();
});

it('uses a current thumbnail as the preview of a label file', async () => {
  await app.repository.saveThumbnail('document-1', documents[0].updatedAt, Uint8Array.of(9));
  await app.dispatch(loadLibrary());
  expect(await app.dispatch(loadPreview(documents[0]))).toEqual(Uint8Array.of(9));
});
