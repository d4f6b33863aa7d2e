import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDocument } from '../../../test/support/documents';
import { createNativeError, createNodeCloudDrive } from '../../../test/support/nodeCloudDrive';
import { createSyncDevice } from '../../../test/support/syncDevice';
import { createDirectoryDrive } from './directoryDrive';
import { guardDrive } from './guardDrive';

const JAM_FILE = 'Jam [id=jam].peelpress';
const UPDATED_AT = '2027-01-01T09:00:00.000Z';

let directory;
let cloudDrive;
let phone;

const listNames = () => readdirSync(directory).sort();
const readText = (name) => readFileSync(join(directory, name), 'utf8');
const writeText = (name, text) => writeFileSync(join(directory, name), text);

function openDrive(device, options = {}) {
  const { files } = device;
  device.drive = createDirectoryDrive({ cloudDrive, bookmark: directory, files, ...options });
  return device.drive;
}

/** Builds the JSON of a version of `jam` from another device. */
function buildVersion(fields = {}) {
  return JSON.stringify({ ...buildDocument({ id: 'jam', name: 'Plum' }), versionId: 'plum', ancestors: [], ...fields });
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'peelpress-drive-'));
  cloudDrive = createNodeCloudDrive();
  phone = createSyncDevice('phone', null);
  openDrive(phone);
  await phone.repository.saveDocument(buildDocument({ id: 'jam', name: 'Jam' }));
  await phone.runPass();
});

afterEach(() => rmSync(directory, { recursive: true, force: true }));

it('carries a document to another device', async () => {
  const tablet = createSyncDevice('tablet', null);
  openDrive(tablet);

  await tablet.runPass();

  expect(await tablet.listStates()).toEqual(['Jam: synced']);
});

describe('file names', () => {
  it.each([
    ['梅ジャム', '梅ジャム [id=jam].peelpress'],
    ['../Fig: 1/2', 'Fig 1 2 [id=jam].peelpress'],
    ['Tea [id=tea].peelpress', 'Tea [id=tea].peelpress [id=jam].peelpress'],
    ['Fig\u2028jam', 'Fig\u2028jam [id=jam].peelpress'],
  ])('follow a rename to %j', async (name, expectedFileName) => {
    await phone.updateDocument('jam', { name }).then(phone.runPass);

    expect(await phone.drive.list()).toMatchObject([{ id: 'jam', fileName: expectedFileName, hasSiblings: false }]);
  });

  it('keep their spelling when only the case changes, since the drive may treat both as one file', async () => {
    await phone.updateDocument('jam', { name: 'JAM' }).then(phone.runPass);

    expect(listNames()).toEqual([JAM_FILE]);
    expect(JSON.parse(readText(JAM_FILE)).name).toBe('JAM');
  });

  it('mark a tombstone', async () => {
    await phone.repository.deleteDocument('jam').then(phone.runPass);

    expect(listNames()).toEqual(['[id=jam].peelpress-deleted']);
  });

  it('without an id are left alone', async () => {
    writeText('Jam.peelpress', buildVersion());

    await phone.updateDocument('jam', { name: 'Fig' }).then(phone.runPass);

    expect(listNames()).toEqual(['Fig [id=jam].peelpress', 'Jam.peelpress']);
  });
});

describe('list', () => {
  it('rereads only changed files, also after a restart', async () => {
    writeText('Tea [id=tea].peelpress', buildVersion({ id: 'tea' }));
    await phone.drive.list();
    writeText(JAM_FILE, buildVersion());
    const readFile = jest.spyOn(cloudDrive, 'readFile');

    await openDrive(phone).list();

    expect(readFile.mock.calls).toEqual([[directory, JAM_FILE]]);
  });

  it('sees a change when the provider reports no modification time', async () => {
    cloudDrive.fileOverrides.set(JAM_FILE, { modifiedAt: 0, size: 0 });
    await phone.drive.list();
    writeText(JAM_FILE, buildVersion());

    expect(await phone.drive.list()).toMatchObject([{ versionId: 'plum' }]);
  });

  it.each([
    ['damaged', '{"schemaVersion":1,'],
    ['damaged', buildVersion({ id: 'tea' })],
    ['newerVersion', '{"schemaVersion":2}'],
  ])('reports a file as %s, case %#', async (status, text) => {
    writeText(JAM_FILE, text);

    expect(await phone.drive.list()).toEqual([{ status, id: 'jam', fileName: JAM_FILE }]);
  });

  it('reports an oversized file', async () => {
    cloudDrive.fileOverrides.set(JAM_FILE, { size: 200_000_000 });

    expect(await phone.drive.list()).toMatchObject([{ status: 'tooLarge' }]);
  });

  it('does not wait for an iCloud placeholder', async () => {
    cloudDrive.listFiles = async () => [{ name: JAM_FILE, modifiedAt: 0, size: 0, isPlaceholder: true }];
    cloudDrive.readFile = () => new Promise(() => {});

    expect(await openDrive(phone, { bookmark: null }).list()).toMatchObject([{ status: 'unavailable', id: 'jam' }]);
  });
});

describe('write', () => {
  it.each([null, '2027-02-01T09:00:00.000Z'])('refuses the stale base %s', async (baseUpdatedAt) => {
    expect(await openDrive(phone).write('jam', buildVersion(), baseUpdatedAt)).toBe('staleBase');
  });

  it('refuses to replace a file that changed since list', async () => {
    writeText(JAM_FILE, buildVersion());

    expect(await phone.drive.write('jam', buildVersion({ versionId: 'pear' }), UPDATED_AT)).toBe('staleBase');
  });

  it('replaces the empty file of an interrupted upload', async () => {
    writeText(JAM_FILE, '');

    await phone.runPass();

    expect(JSON.parse(readText(JAM_FILE)).name).toBe('Jam');
  });

  it('is deferred while the file cannot be downloaded', async () => {
    cloudDrive.readFile = () => Promise.reject(createNativeError('ERR_DRIVE_IO'));
    await phone.updateDocument('jam', { name: 'Fig' });

    expect(await phone.runPass()).toEqual({ failure: null, problems: [], hasDeferredWork: true });
    expect(listNames()).toEqual([JAM_FILE]);
  });
});

describe('siblings', () => {
  it.each([
    'Jam [id=jam] 2.peelpress',
    'Jam [id=jam] (conflicted copy 2027-01-09 101500).peelpress',
    'Jam [id=jam].sync-conflict-20270109-101500-ABCDEFG.peelpress',
    'Jam [id=jam].peelpress (1)',
    'Plum [id=jam].peelpress',
  ])('turns the concurrent version in %s into a conflict copy', async (name) => {
    writeText(name, buildVersion());

    await phone.runPass();

    expect(listNames()).toEqual([JAM_FILE, 'Plum (conflict) [id=plum].peelpress']);
  });

  it('turns an unresolved NSFileVersion into a conflict copy', async () => {
    cloudDrive.conflictVersions.set(JAM_FILE, buildVersion());

    await phone.runPass();

    expect(await phone.listStates()).toEqual(['Jam: synced', 'Plum (conflict): conflict']);
  });

  it('completes an interrupted rename without a conflict', async () => {
    writeText('Plum [id=jam].peelpress', buildVersion({ ancestors: ['phone-1'] }));

    await phone.runPass();

    expect(listNames()).toEqual(['Plum [id=jam].peelpress']);
  });

  it('keeps a sibling until its conflict copy is on the drive', async () => {
    writeText('Plum [id=jam].peelpress', buildVersion());
    const { writeFile } = cloudDrive;
    cloudDrive.writeFile = (bookmark, name, text) =>
      name === JAM_FILE ? writeFile(bookmark, name, text) : Promise.reject(createNativeError('ERR_DRIVE_FULL'));

    await phone.runPass().then(phone.runPass);

    expect(listNames()).toEqual([JAM_FILE, 'Plum [id=jam].peelpress']);
  });
});

describe('failures', () => {
  it.each([
    ['ERR_DRIVE_SIGNED_OUT', 'signedOut'],
    ['ERR_DRIVE_FULL', 'full'],
    ['ERR_DRIVE_IO', 'refused'],
  ])('reports %s as %s', async (nativeCode, code) => {
    cloudDrive.writeFile = () => Promise.reject(createNativeError(nativeCode));

    await expect(phone.drive.write('jam', buildVersion(), UPDATED_AT)).rejects.toMatchObject({ code });
  });

  it('reports a deleted directory as inaccessible', async () => {
    rmSync(directory, { recursive: true });

    await expect(phone.drive.list()).rejects.toMatchObject({ code: 'inaccessible' });
  });

  it('reports offline although the directory is readable', async () => {
    await expect(guardDrive(phone.drive, () => false).list()).rejects.toMatchObject({ code: 'offline' });
  });

  it('returns a document to pending when iCloud has no quota for its upload', async () => {
    cloudDrive.fileOverrides.set(JAM_FILE, { isOverQuota: true });

    expect((await phone.runPass()).failure).toBe('full');
    expect(await phone.listStates()).toEqual(['Jam: pending']);
  });
});
