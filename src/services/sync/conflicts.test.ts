import { createFakeDriveSync } from '../../../test/driveSync.fake';
import { buildDocument } from '../../../test/support/documents';
import { createSyncDevice, runPasses } from '../../../test/support/syncDevice';

const buildRange = (first, last) => ({ prefix: 'A-', first, last, step: 1 });

let drive;
let phone;
let tablet;
let spare;

async function listOutputSerials(device) {
  return (await device.loadDocuments()).map(({ outputSerials }) => outputSerials);
}

/** Uploads through a replica that has not yet seen the drive's current version, and that then overwrites it. */
async function overwriteDrive(device, staleFiles) {
  device.drive = createFakeDriveSync();
  device.drive.files = new Map(staleFiles);
  await device.runPass();
  for (const [id, json] of device.drive.files) drive.files.set(id, json);
  device.drive = drive;
}

beforeEach(async () => {
  drive = createFakeDriveSync();
  [phone, tablet, spare] = ['phone', 'tablet', 'spare'].map((name) => createSyncDevice(name, drive));
  await phone.repository.saveDocument(buildDocument({ id: 'jam', name: 'Jam' }));
  await runPasses(phone, tablet, spare);
});

describe('concurrent edits', () => {
  beforeEach(async () => {
    await phone.updateDocument('jam', { name: 'Fig', outputSerials: [buildRange(1, 3)] });
    await tablet.updateDocument('jam', { name: 'Plum', outputSerials: [buildRange(4, 9)] });
  });

  it('keeps both on every device, with the second as the conflict copy', async () => {
    await runPasses(phone, tablet, phone);

    expect(await phone.listStates()).toEqual(['Fig: synced', 'Plum (conflict): conflict']);
    expect(await tablet.listStates()).toEqual(['Fig: synced', 'Plum (conflict): conflict']);
  });

  it('gives both documents the serials that either side output', async () => {
    await runPasses(phone, tablet, phone);

    expect(await listOutputSerials(phone)).toEqual([[buildRange(1, 9)], [buildRange(1, 9)]]);
  });

  it('makes no copy when both sides have the same content', async () => {
    await tablet.updateDocument('jam', { name: 'Fig' });

    await runPasses(phone, tablet, phone);

    expect(await listOutputSerials(phone)).toEqual([[buildRange(1, 9)]]);
  });

  it('reports the move to the copy before it replaces the original', async () => {
    tablet.changes = [];

    await runPasses(phone, tablet);

    expect(tablet.changes.filter(({ kind }) => kind !== 'stateChanged')).toMatchObject([
      { kind: 'movedToCopy', originalId: 'jam', document: { id: 'tablet-1', name: 'Plum (conflict)' } },
      { kind: 'received', document: { id: 'jam', name: 'Fig' } },
    ]);
  });

  it('clears the conflict state when the copy is edited', async () => {
    await runPasses(phone, tablet);
    await tablet.updateDocument('tablet-1', { name: 'Plum' });

    await runPasses(tablet, phone);

    expect(await phone.listStates()).toEqual(['Fig: synced', 'Plum: synced']);
  });

  it('defers an upload whose base goes stale during the pass', async () => {
    await phone.updateDocument('jam', { updatedAt: '2027-02-01T09:00:00.000Z' });
    tablet.createPreview = () => phone.runPass().then(() => Uint8Array.of(1));

    expect((await tablet.runPass()).hasDeferredWork).toBe(true);
    expect(JSON.parse(drive.files.get('jam')).name).toBe('Fig');
  });

  describe('that both pass the base check', () => {
    beforeEach(async () => {
      const staleFiles = new Map(drive.files);
      await runPasses(phone, spare);
      await overwriteDrive(tablet, staleFiles);
    });

    it('recovers the overwritten version as a copy', async () => {
      await runPasses(phone, tablet);

      expect(await tablet.listStates()).toEqual(['Fig (conflict): conflict', 'Plum: synced']);
    });

    it('ends with one copy when two devices in different languages both recover it', async () => {
      const staleFiles = new Map(drive.files);
      spare.conflictSuffix = 'Konflikt';
      await phone.runPass();
      await overwriteDrive(spare, staleFiles);

      await phone.runPass();

      expect(await phone.listStates()).toEqual(['Fig (Konflikt): conflict', 'Plum: synced']);
    });

    it('does not bring back a copy that the user deleted', async () => {
      await phone.runPass();
      await phone.repository.deleteDocument('phone-2');

      await runPasses(phone, spare);

      expect(await spare.listStates()).toEqual(['Plum: synced']);
    });
  });
});

describe('saveEdit', () => {
  let editor;

  beforeEach(async () => {
    editor = await tablet.repository.loadDocument('jam');
  });

  it('saves in place after the previous save was uploaded', async () => {
    const { revision } = await tablet.saveEdit({ ...editor.document, name: 'Plum' }, editor.revision);
    await tablet.runPass();

    await tablet.saveEdit({ ...editor.document, name: 'Pear' }, revision);

    expect(await tablet.listStates()).toEqual(['Pear: pending']);
  });

  describe('after sync replaced the version that the editor holds', () => {
    beforeEach(async () => {
      await phone.updateDocument('jam', { name: 'Fig', outputSerials: [buildRange(1, 3)] });
      await runPasses(phone, tablet);
    });

    it('keeps the received version, and the edit as a conflict copy', async () => {
      await tablet.saveEdit({ ...editor.document, name: 'Plum' }, editor.revision);

      expect(await tablet.listStates()).toEqual(['Fig: synced', 'Plum (conflict): conflict']);
      expect(tablet.changes.at(-1)).toMatchObject({ kind: 'movedToCopy', originalId: 'jam' });
    });

    it('gives the copy the images that the editor added', async () => {
      await tablet.repository.writeAsset('jam', 'plum.png', Uint8Array.of(5));

      const { id } = await tablet.saveEdit(editor.document, editor.revision);

      expect([id, await tablet.repository.readAsset(id, 'plum.png')]).toEqual(['tablet-1', Uint8Array.of(5)]);
    });

    it('gives both documents the serials that either side output', async () => {
      await tablet.saveEdit({ ...editor.document, outputSerials: [buildRange(4, 9)] }, editor.revision);

      expect(await listOutputSerials(tablet)).toEqual([[buildRange(1, 9)], [buildRange(1, 9)]]);
    });
  });
});
