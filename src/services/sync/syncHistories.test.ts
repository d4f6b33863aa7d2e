import fc from 'fast-check';
import { createSyncSimulation, EDIT_KINDS, getMarkers } from '../../../test/support/syncSimulation';

const ACTION_WEIGHTS = {
  createDocument: 1,
  editAndClose: 8,
  editWithoutSaving: 2,
  saveEditor: 1,
  deleteDocument: 2,
  runPass: 5,
  replicateDrive: 3,
  runReplicatedPass: 4,
  editDuringPass: 2,
  setDriveState: 1,
};

const commandArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  deviceIndex: fc.nat(2),
  documentIndex: fc.nat(5),
  transferIndex: fc.nat(2),
  editKind: fc.constantFrom(...EDIT_KINDS),
  driveState: fc.constantFrom('online', 'online', 'offline', 'refusing'),
  crashStepCount: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: fc.nat(30), weight: 1 }),
});

const COMPLETE_PASS = { failure: null, problems: [], hasDeferredWork: false };

async function findMissingImages(device, documents) {
  const missingPaths = [];
  for (const { id, elements } of documents) {
    for (const { assetPath } of elements) {
      if (!(await device.repository.readAsset(id, assetPath))) missingPaths.push(assetPath);
    }
  }
  return missingPaths;
}

async function checkHistory(commands, keepsConflictCopies) {
  const simulation = createSyncSimulation({ keepsConflictCopies });
  await simulation.runCommand({ action: 'createDocument', deviceIndex: 0 });
  for (const deviceIndex of [0, 1, 2]) await simulation.runCommand({ action: 'runReplicatedPass', deviceIndex });
  for (const command of commands) await simulation.runCommand(command);

  expect(await simulation.syncUntilStable()).toEqual([COMPLETE_PASS, COMPLETE_PASS, COMPLETE_PASS]);

  const documents = await simulation.devices[0].loadDocuments();
  for (const device of simulation.devices) {
    expect(JSON.stringify(await device.loadDocuments())).toBe(JSON.stringify(documents));
    expect(await findMissingImages(device, documents)).toEqual([]);
  }
  expect((await simulation.devices[0].drive.list()).filter((entry) => entry.hasSiblings)).toEqual([]);
  const markers = getMarkers(documents);
  expect(simulation.getExpectedMarkers().filter((marker) => !markers.includes(marker))).toEqual([]);
  expect(documents.filter(({ syncState }) => syncState === 'local' || syncState === 'pending')).toEqual([]);
}

// A tombstone takes its `updatedAt` from the clock, which would make a seed irreproducible.
beforeAll(() => jest.useFakeTimers({ now: Date.parse('2027-01-01T09:00:00.000Z') }));

it('converges on three devices without losing a saved edit, in 1,000 random histories', async () => {
  const historyArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(historyArbitrary, fc.boolean(), checkHistory), { seed: 20270109, numRuns: 1000 });
});
