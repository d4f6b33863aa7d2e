import { createFakeDriveSync } from '../../../test/driveSync.fake';
import { buildDocument } from '../../../test/support/documents';
import { createSyncDevice, runPasses } from '../../../test/support/syncDevice';
import { parseLabelFile } from '../../engine/document/labelFile';
import { LIMITS } from '../../engine/limits';

const jam = buildDocument({ id: 'jam', name: 'Jam', elements: [{ type: 'image', assetPath: 'fig.png' }] });
const tea = buildDocument({ id: 'tea', name: 'Tea', elements: [{ type: 'image', assetPath: 'leaf.png' }] });

let drive;
let phone;
let tablet;

beforeEach(async () => {
  drive = createFakeDriveSync();
  phone = createSyncDevice('phone', drive);
  tablet = createSyncDevice('tablet', drive);
  await phone.repository.writeAsset('jam', 'fig.png', Uint8Array.of(7, 8));
  await phone.repository.saveDocument(jam);
  await runPasses(phone, tablet);
});

describe('edits', () => {
  it('carries a label with an image and 10,000 rows to another device unchanged', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [`00${index}`, '梅']);
    const { dataSource } = buildDocument({ dataSource: { headers: ['Code', 'Name'], rows } });
    await phone.updateDocument('jam', { dataSource });

    await runPasses(phone, tablet);

    expect(await tablet.loadDocuments()).toEqual([{ ...jam, dataSource, syncState: 'synced' }]);
    expect(await tablet.repository.readAsset('jam', 'fig.png')).toEqual(Uint8Array.of(7, 8));
  });

  it('uploads a valid label file with a preview', () => {
    expect(parseLabelFile(drive.files.get('jam'))).toMatchObject({ status: 'ok', preview: Uint8Array.of(1, 2, 3) });
  });

  it('uploads without a preview when rendering fails', async () => {
    phone.createPreview = () => Promise.reject(new Error('Out of memory'));
    await phone.updateDocument('jam', { name: 'Fig jam' });

    await phone.runPass();

    expect(parseLabelFile(drive.files.get('jam'))).toMatchObject({ document: { name: 'Fig jam' }, preview: null });
  });

  it('propagates a rename from a device whose clock is years behind', async () => {
    await tablet.updateDocument('jam', { name: 'Fig jam', updatedAt: '2001-01-01T00:00:00.000Z' });

    await runPasses(tablet, phone);

    expect(await phone.listStates()).toEqual(['Fig jam: synced']);
  });

  it('updates a device that missed several versions without a conflict', async () => {
    for (const name of ['A', 'B', 'C']) await phone.updateDocument('jam', { name }).then(phone.runPass);

    await tablet.runPass();

    expect(await tablet.listStates()).toEqual(['C: synced']);
  });

  it('reads and writes no file when nothing changed', async () => {
    const spies = [jest.spyOn(drive, 'read'), jest.spyOn(drive, 'write'), jest.spyOn(phone.files, 'readText')];

    await phone.runPass();

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('leaves an edit that is saved during the upload pending', async () => {
    await phone.updateDocument('jam', { name: 'First' });
    const { write } = drive;
    drive.write = (...parameters) => phone.updateDocument('jam', { name: 'Second' }).then(() => write(...parameters));

    await phone.runPass();

    expect(await phone.listStates()).toEqual(['Second: pending']);
  });
});

describe('deletions', () => {
  it('propagates a deletion and keeps only the tombstone', async () => {
    await phone.repository.deleteDocument('jam');

    await runPasses(phone, tablet);

    expect(tablet.changes.at(-1)).toEqual({ kind: 'deleted', id: 'jam' });
    expect(await tablet.files.listDirectory('documents/jam')).toEqual(['record.2.json']);
  });

  it.each(['deletion', 'edit'])('lets an edit win over a deletion when the %s is uploaded first', async (first) => {
    await phone.repository.deleteDocument('jam');
    await tablet.updateDocument('jam', { name: 'Fig jam' });

    await runPasses(first === 'deletion' ? phone : tablet, tablet, phone);

    expect(await phone.listStates()).toEqual(['Fig jam: synced']);
    expect(await phone.repository.readAsset('jam', 'fig.png')).toEqual(Uint8Array.of(7, 8));
  });

  it('defers a deletion while the document is open', async () => {
    await phone.repository.deleteDocument('jam').then(phone.runPass);
    tablet.openDocumentId = 'jam';

    expect((await tablet.runPass()).hasDeferredWork).toBe(true);
    expect(await tablet.listStates()).toEqual(['Jam: synced']);
  });

  it('uploads a document again when it is missing from the drive', async () => {
    drive.files.clear();

    await tablet.runPass();

    expect([...drive.files.keys()]).toEqual(['jam']);
  });
});

describe('failures', () => {
  beforeEach(() => phone.updateDocument('jam', { name: 'Fig jam' }));

  it('keeps an offline edit pending across a restart, and uploads it on reconnection', async () => {
    drive.isOffline = true;
    expect((await phone.runPass()).failure).toBe('offline');
    phone.restart();
    expect(await phone.listStates()).toEqual(['Fig jam: pending']);

    drive.isOffline = false;
    await phone.runPass();

    expect(await phone.listStates()).toEqual(['Fig jam: synced']);
  });

  it.each(['signedOut', 'full', 'inaccessible', 'refused'])('reports %s and keeps the edit pending', async (code) => {
    drive.refusal = code;

    expect((await phone.runPass()).failure).toBe(code);
    expect(await phone.listStates()).toEqual(['Fig jam: pending']);
  });

  it('still downloads from a full drive', async () => {
    await tablet.repository.saveDocument(tea).then(tablet.runPass);
    drive.refusal = 'full';

    await phone.runPass();

    expect(await phone.listStates()).toEqual(['Fig jam: pending', 'Tea: synced']);
  });

  it('reports a full device', async () => {
    await phone.runPass();
    tablet.files.isDiskFull = true;

    expect((await tablet.runPass()).failure).toBe('deviceFull');
  });

  it('does not upload a label that other devices would refuse as too large', async () => {
    await phone.repository.writeAsset('tea', 'leaf.png', new Uint8Array(LIMITS.documentFileBytes * 0.75));
    await phone.repository.saveDocument(tea);

    expect((await phone.runPass()).problems).toEqual([{ id: 'tea', code: 'tooLarge', name: 'Tea' }]);
    expect(await phone.listStates()).toEqual(['Fig jam: synced', 'Tea: pending']);
  });

  it.each([
    ['truncated', 'damaged', (json) => json.slice(0, 50)],
    ['invalid', 'damaged', (json) => JSON.stringify({ ...JSON.parse(json), versionId: 'other', die: null })],
    ['newer', 'newerVersion', (json) => JSON.stringify({ ...JSON.parse(json), schemaVersion: 2 })],
  ])('reports a drive file that is %s as %s and never overwrites it', async (_kind, code, changeJson) => {
    const json = changeJson(drive.files.get('jam'));
    drive.files.set('jam', json);

    expect((await phone.runPass()).problems).toEqual([{ id: 'jam', code, name: 'jam.peelpress' }]);
    expect(drive.files.get('jam')).toBe(json);
  });

  it('restores a damaged local document from the drive only after the user deletes it', async () => {
    tablet.files.contents.set('documents/jam/record.1.json', '{');
    await runPasses(phone, tablet);
    expect(await tablet.repository.loadDocument('jam')).toEqual({ status: 'damaged' });

    await tablet.repository.deleteDocument('jam').then(tablet.runPass);

    expect(await tablet.listStates()).toEqual(['Fig jam: synced']);
  });
});

describe('a switch to another drive', () => {
  beforeEach(() => {
    phone.drive = createFakeDriveSync();
  });

  it('uploads the documents, and no tombstones', async () => {
    await phone.repository.saveDocument(tea);
    await phone.repository.deleteDocument('jam');

    await phone.runPass();

    expect([...phone.drive.files.keys()]).toEqual(['tea']);
  });

  it('marks a document as pending until the new drive holds it', async () => {
    phone.drive.refusal = 'full';

    await phone.runPass();

    expect(await phone.listStates()).toEqual(['Jam: pending']);
  });

  it('updates the first drive without a conflict after switching back', async () => {
    await phone.updateDocument('jam', { name: 'Fig jam' }).then(phone.runPass);
    phone.drive = drive;

    await runPasses(phone, tablet);

    expect(await tablet.listStates()).toEqual(['Fig jam: synced']);
  });
});
