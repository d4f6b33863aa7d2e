import { act, screen, waitFor, within } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { fill, flushPromises, launchApp, launchEditor, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { findEditorTitle, listCardNames, renameInEditor } from '../support/library';
import { buildPickedFile, createTestServices } from '../support/testServices';

const figLabel = buildDocument({ id: 'fig', name: 'Fig' });
const plumLabel = buildDocument({ id: 'plum', name: 'Plum', elements: [{ type: 'shape' }] });
const plumFile = buildPickedFile('Plum.peelpress', JSON.stringify(plumLabel));

it('finds a label by its name', async () => {
  await launchApp({ documents: [figLabel, plumLabel] });
  await fill('Search 2 labels', 'plu');
  expect(listCardNames()).toEqual(['Plum']);
});

it('renames a label', async () => {
  await launchApp({ documents: [figLabel] });
  await press('More actions for Fig');
  await press('Rename');
  await fill('Name', 'Quince');
  await press('Save');
  expect(listCardNames()).toEqual(['Quince']);
});

it('duplicates a label', async () => {
  await launchApp({ documents: [figLabel] });
  await press('More actions for Fig');
  await press('Duplicate');
  expect(listCardNames()).toEqual(['Fig', 'Fig copy']);
});

it.each([
  ['Cancel', ['Fig', 'Plum']],
  ['Delete', ['Plum']],
])('applies the answer "%s" to a deletion', async (answer, expectedNames) => {
  await launchApp({ documents: [figLabel, plumLabel] });
  await press('More actions for Fig');
  await press('Delete');
  await press(answer);
  expect(listCardNames()).toEqual(expectedNames);
});

it('shares a label as a file with a preview', async () => {
  const { sharing } = await launchApp({ documents: [figLabel] });
  await press('More actions for Fig');
  await press(/^Share/);
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());

  const [{ name, bytes }] = sharing.shareFile.mock.lastCall;
  const preview = PNG.sync.read(Buffer.from(JSON.parse(Buffer.from(bytes)).preview, 'base64'));
  expect([name, preview.width, preview.height]).toEqual(['Fig.peelpress', 480, 288]);
});

it('renders a missing thumbnail only for a visible card', async () => {
  const services = createTestServices();
  const repository = createDocumentRepository(services.files, services.keyValueStore);
  for (let index = 0; index < 60; index++) {
    const { id, updatedAt } = await repository.saveDocument(buildDocument({ id: `label-${index}` }));
    await repository.saveThumbnail(id, updatedAt, Uint8Array.of(1));
  }
  const firstLabel = buildDocument({ id: 'first', updatedAt: '2027-01-02T09:00:00.000Z' });
  const lastLabel = buildDocument({ id: 'last', updatedAt: '2026-12-31T09:00:00.000Z' });
  const hasThumbnail = (id) => [...services.files.contents.keys()].some((path) => path.includes(`/${id}/thumbnail.`));

  await launchApp({ services, documents: [firstLabel, lastLabel] });
  await waitFor(() => expect(hasThumbnail('first')).toBe(true));
  await flushPromises();
  expect(hasThumbnail('last')).toBe(false);
});

it('keeps an edit across a restart', async () => {
  const services = await launchEditor(figLabel);
  await renameInEditor('Quince');
  await press('Back');
  screen.unmount();
  await launchApp({ services });
  expect(listCardNames()).toEqual(['Quince']);
});

it('keeps an edit on a full disk until it can be saved', async () => {
  const { files } = await launchEditor(figLabel);
  files.isDiskFull = true;
  await renameInEditor('Quince');
  await press('Back');
  expect(screen.getByText(/^Your changes to “Quince” are not saved: this device is out of space/)).toBeVisible();

  files.isDiskFull = false;
  await press('Save');
  expect(listCardNames()).toEqual(['Quince']);
});

it('shows a damaged label beside the others', async () => {
  const services = createTestServices();
  await services.files.writeFile('documents/damaged/record.1.json', '{');
  await launchApp({ services, documents: [figLabel] });
  expect(listCardNames()).toEqual(['Fig', 'Unnamed label']);
  expect(within(screen.getByRole('button', { name: 'Unnamed label' })).getByText('Damaged file')).toBeVisible();
});

it('offers to load the library again after a failure', async () => {
  const services = createTestServices();
  services.files.isInterrupted = true;
  await launchApp({ services });
  services.files.resume();
  await press('Try again');
  expect(screen.getByText('No labels yet')).toBeVisible();
});

describe('a label file', () => {
  it('opens from the empty Library', async () => {
    const { filePicker } = await launchApp();
    filePicker.pickFile.mockResolvedValue(plumFile);
    await press('Open a label file');
    expect(await findEditorTitle('Plum')).toBeVisible();
  });

  it('opens when it launches the app', async () => {
    const services = createTestServices();
    services.incomingFiles.emit(plumFile);
    await launchApp({ services });
    expect(await findEditorTitle('Plum')).toBeVisible();
  });

  it('replaces the label in the Editor, whose edit is kept', async () => {
    const { incomingFiles } = await launchEditor(figLabel);
    await renameInEditor('Quince');
    await act(async () => incomingFiles.emit(plumFile));
    await findEditorTitle('Plum');
    await press('Back');
    expect(listCardNames()).toEqual(['Plum', 'Quince']);
  });

  it('closes the dialog that was showing', async () => {
    const { incomingFiles } = await launchApp({ documents: [figLabel] });
    await press('More actions for Fig');
    await press('Delete');
    await act(async () => incomingFiles.emit(plumFile));
    await findEditorTitle('Plum');
    expect(screen.queryByText('Delete “Fig”?')).toBeNull();
  });
});
