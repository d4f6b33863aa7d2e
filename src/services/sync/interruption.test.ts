import { createFakeDriveSync } from '../../../test/driveSync.fake';
import { buildDocument } from '../../../test/support/documents';
import { createSyncDevice, runPasses } from '../../../test/support/syncDevice';

/** The name, the row and the image of a version all spell `name`, so a mixture of two versions is visible. */
async function saveVersion({ repository }, name) {
  await repository.writeAsset('jam', name, new TextEncoder().encode(name));
  const elements = [{ type: 'image', assetPath: name }];
  await repository.saveDocument(buildDocument({ id: 'jam', name, elements, dataSource: { rows: [[name]] } }));
}

/** Describes each document as `LISTED_NAME/NAME/ROW/IMAGE`. */
async function describeLibrary({ repository }) {
  const descriptions = [];
  for (const { id, name } of await repository.listSummaries()) {
    const { document } = await repository.loadDocument(id);
    const image = new TextDecoder().decode(await repository.readAsset(id, document.elements[0].assetPath));
    descriptions.push([name, document.name, document.dataSource.rows, image].join('/'));
  }
  return descriptions.sort().join(', ');
}

/** Interrupts `operation` at each step in turn, and returns the distinct libraries that a restart finds. */
async function collectOutcomes(createDevice, operation, recover = async (_device) => {}) {
  const outcomes = new Set();
  for (let stepCount = 0, isInterrupted = true; isInterrupted; stepCount++) {
    const device = await createDevice();
    device.files.interruptAfter(stepCount);
    await operation(device).catch(() => undefined);
    isInterrupted = device.files.isInterrupted;
    device.restart();
    await recover(device);
    outcomes.add(await describeLibrary(device));
  }
  return [...outcomes];
}

const createEmptyDevice = () => createSyncDevice('phone', createFakeDriveSync());
const savePlum = (device) => saveVersion(device, 'Plum');
const deleteJam = (device) => device.repository.deleteDocument('jam');

async function createDeviceWithFig() {
  const device = createEmptyDevice();
  await saveVersion(device, 'Fig');
  return device;
}

async function createDeviceBehindDrive() {
  const device = await createDeviceWithFig();
  const otherDevice = createSyncDevice('tablet', device.drive);
  await runPasses(device, otherDevice);
  await savePlum(otherDevice);
  await otherDevice.runPass();
  return device;
}

async function createDeviceInConflict() {
  const device = await createDeviceBehindDrive();
  await saveVersion(device, 'Pear');
  return device;
}

describe('an interruption at any step', () => {
  it('of a first save leaves nothing or the whole document', async () => {
    expect(await collectOutcomes(createEmptyDevice, savePlum)).toEqual(['', 'Plum/Plum/Plum/Plum']);
  });

  it('of a later save leaves the previous or the new version', async () => {
    expect(await collectOutcomes(createDeviceWithFig, savePlum)).toEqual(['Fig/Fig/Fig/Fig', 'Plum/Plum/Plum/Plum']);
  });

  it('of a save does not affect the next save', async () => {
    const savePear = (device) => saveVersion(device, 'Pear');

    expect(await collectOutcomes(createDeviceWithFig, savePlum, savePear)).toEqual(['Pear/Pear/Pear/Pear']);
  });

  it('of a deletion leaves the whole document or nothing', async () => {
    expect(await collectOutcomes(createDeviceWithFig, deleteJam)).toEqual(['Fig/Fig/Fig/Fig', '']);
  });

  it('of the deletion of a synced document leaves the whole document or nothing', async () => {
    expect(await collectOutcomes(createDeviceBehindDrive, deleteJam)).toEqual(['Fig/Fig/Fig/Fig', '']);
  });

  it('of a download leaves the previous or the new version', async () => {
    expect(await collectOutcomes(createDeviceBehindDrive, runPasses)).toEqual([
      'Fig/Fig/Fig/Fig',
      'Plum/Plum/Plum/Plum',
    ]);
  });

  it('of an upload causes no conflict with the next edit', async () => {
    const editAndSync = (device) => savePlum(device).then(device.runPass);

    expect(await collectOutcomes(createDeviceWithFig, runPasses, editAndSync)).toEqual(['Plum/Plum/Plum/Plum']);
  });

  it('of a conflict resolution ends with exactly one copy after the next pass', async () => {
    expect(await collectOutcomes(createDeviceInConflict, runPasses, runPasses)).toEqual([
      'Pear (conflict)/Pear (conflict)/Pear/Pear, Plum/Plum/Plum/Plum',
    ]);
  });
});
