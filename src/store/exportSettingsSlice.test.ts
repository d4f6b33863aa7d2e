import { buildDocument } from '../../test/support/documents';
import { advanceTime, launchStore } from '../../test/support/testStore';
import { openDocument } from './editor/session';
import { changeExportSettings, selectExportSettings } from './exportSettingsSlice';
import { deleteDocument } from './library/documentActions';

async function launchWithOpenDocument(services = undefined) {
  const app = await launchStore({ services, documents: [buildDocument()] });
  await app.dispatch(openDocument('document-1'));
  return app;
}

it('deletes the stored settings with their document', async () => {
  const { dispatch, services } = await launchWithOpenDocument();
  dispatch(changeExportSettings({ format: 'png' }));
  await dispatch(deleteDocument('document-1'));
  await advanceTime();
  expect(await services.keyValueStore.getItem('exportSettings')).toBe('[]');
});

it('starts from Print when the stored settings are invalid', async () => {
  const { services } = await launchStore();
  const entries = [{ documentId: 'document-1', settings: { format: 'tiff' } }];
  await services.keyValueStore.setItem('exportSettings', JSON.stringify(entries));
  const { getState } = await launchWithOpenDocument(services);
  expect(selectExportSettings(getState()).format).toBe('print');
});
