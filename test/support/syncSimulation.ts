import { mergeSerialRanges } from '../../src/engine/merge/serialRanges';
import { StorageError } from '../../src/services/files/storageError';
import { buildDocument, buildElement } from './documents';
import { createLaggingDrive } from './laggingDrive';
import { createSyncDevice } from './syncDevice';

const START_TIME = Date.parse('2027-01-01T09:00:00.000Z');
const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_SETTLING_ROUND_COUNT = 8;

/** One clock is right, one runs backwards, and one has stopped, so that different versions share an `updatedAt`. */
const DEVICE_SETTINGS = [
  { name: 'phone', clockRate: 1, conflictSuffix: 'conflict' },
  { name: 'tablet', clockRate: -MILLISECONDS_PER_DAY, conflictSuffix: 'Konflikt' },
  { name: 'spare', clockRate: 0, conflictSuffix: 'conflit' },
];

/** Each edit leaves a unique marker in the document: a name, an image, a data row or an output serial. */
const EDITS = {
  rename: (_document, marker) => ({ name: marker }),
  addImage: ({ elements }, marker) => ({
    elements: [...elements, buildElement({ type: 'image', assetPath: marker }, elements.length)],
  }),
  addRow: ({ dataSource }, marker) => ({ dataSource: { ...dataSource, rows: [...dataSource.rows, [marker]] } }),
  outputSerial: ({ outputSerials }, marker) => ({
    outputSerials: mergeSerialRanges(outputSerials, [{ prefix: marker, first: 1, last: 1, step: 1 }]),
  }),
};

export const EDIT_KINDS = Object.keys(EDITS);

export function getMarkers(documents) {
  return JSON.stringify(documents).match(/marker-\d+/g) ?? [];
}

/** Three devices that run the production sync code against a lagging drive. */
export function createSyncSimulation(driveOptions) {
  const drive = createLaggingDrive(driveOptions);
  const savedMarkers = new Set();
  /** Markers that a user saw and then deleted, or replaced by renaming. */
  const discardedMarkers = new Set();
  let markerCount = 0;

  const devices = DEVICE_SETTINGS.map(({ name, ...settings }) => {
    const device = createSyncDevice(name, null);
    const onChange = (change) => applyChangeToEditor(device, change);
    return Object.assign(device, settings, { replica: drive.createReplica(device.files), editor: null, onChange });
  });

  function setEditor(device, editor) {
    device.editor = editor;
    device.openDocumentId = editor?.document.id ?? null;
  }

  /** The editor follows its version to a conflict copy, and takes a received one only without unsaved edits. */
  function applyChangeToEditor(device, { kind, originalId, document, summary }) {
    const { editor } = device;
    if (kind === 'movedToCopy' && originalId === device.openDocumentId) {
      const outputSerials = mergeSerialRanges(document.outputSerials, editor.document.outputSerials);
      const name = `${editor.document.name} (${device.conflictSuffix})`;
      const editedCopy = { ...editor.document, id: document.id, name, outputSerials };
      setEditor(device, { ...editor, document: editedCopy, revision: summary.revision });
    } else if (kind === 'received' && document.id === device.openDocumentId && editor.unsavedMarkers.length === 0) {
      setEditor(device, { ...editor, document, revision: summary.revision });
    }
  }

  async function loadDocumentAt(device, documentIndex) {
    const ids = (await device.repository.listSummaries()).map(({ id }) => id).sort();
    return ids.length > 0 ? device.repository.loadDocument(ids[documentIndex % ids.length]) : null;
  }

  async function editWithoutSaving(device, { editKind, documentIndex }) {
    if (!device.editor) {
      const loaded = await loadDocumentAt(device, documentIndex);
      if (!loaded) return;
      setEditor(device, { document: loaded.document, revision: loaded.revision, unsavedMarkers: [] });
    }
    const { editor } = device;
    const marker = `marker-${++markerCount}`;
    if (editKind === 'addImage') await device.repository.writeAsset(editor.document.id, marker, Uint8Array.of(1, 2));
    if (editKind === 'rename') getMarkers(editor.document.name).forEach((name) => discardedMarkers.add(name));
    const updatedAt = new Date(START_TIME + markerCount * device.clockRate).toISOString();
    editor.document = { ...editor.document, ...EDITS[editKind](editor.document, marker), updatedAt };
    editor.unsavedMarkers.push(marker);
  }

  async function saveEditor(device) {
    if (!device.editor?.unsavedMarkers.length) return;
    const { revision } = await device.saveEdit(device.editor.document, device.editor.revision);
    device.editor.unsavedMarkers.forEach((marker) => savedMarkers.add(marker));
    setEditor(device, { ...device.editor, revision, unsavedMarkers: [] });
  }

  async function closeEditor(device) {
    await saveEditor(device);
    if (device.editor) await device.repository.removeUnreferencedAssets(device.openDocumentId);
    setEditor(device, null);
  }

  function runPass(device) {
    device.drive = device.replica.openDrive();
    return device.runPass();
  }

  function replicateDrive({ replica }) {
    if (replica.state !== 'offline') replica.replicate();
  }

  async function runReplicatedPass(device) {
    replicateDrive(device);
    const result = await runPass(device);
    replicateDrive(device);
    return result;
  }

  const actions = {
    editWithoutSaving,
    saveEditor,
    closeEditor,
    runPass,
    replicateDrive,
    runReplicatedPass,
    async createDocument(device) {
      const marker = `marker-${++markerCount}`;
      await device.repository.saveDocument(buildDocument({ id: `label-${markerCount}`, name: marker, dataSource: {} }));
      savedMarkers.add(marker);
    },
    async editAndClose(device, command) {
      await editWithoutSaving(device, command);
      await closeEditor(device);
    },
    async deleteDocument(device, { documentIndex }) {
      await closeEditor(device);
      const loaded = await loadDocumentAt(device, documentIndex);
      if (!loaded) return;
      getMarkers(loaded.document).forEach((marker) => discardedMarkers.add(marker));
      await device.repository.deleteDocument(loaded.document.id);
    },
    /** Before the pass's transfer number `transferIndex`, the drive replicates and the user saves an edit. */
    async editDuringPass(device, command) {
      let transferCount = 0;
      device.replica.beforeTransfer = async () => {
        if (transferCount++ !== command.transferIndex) return;
        replicateDrive(device);
        await actions.editAndClose(device, command);
      };
      await runPass(device);
      device.replica.beforeTransfer = async () => {};
    },
    setDriveState(device, { driveState }) {
      device.replica.state = driveState;
    },
  };

  return {
    devices,
    getExpectedMarkers: () => [...savedMarkers].filter((marker) => !discardedMarkers.has(marker)),

    /** A `crashStepCount` that is not null ends the process after that many file changes, and restarts it. */
    async runCommand({ action, deviceIndex, crashStepCount = null, ...parameters }) {
      const device = devices[deviceIndex];
      if (crashStepCount === null) return actions[action](device, parameters);

      device.files.interruptAfter(crashStepCount);
      try {
        await actions[action](device, parameters);
      } catch (error) {
        if (!(error instanceof StorageError && device.files.isInterrupted)) throw error;
      }
      setEditor(device, null);
      device.restart();
    },

    /** Ends every outage and syncs until the drive stops changing. Returns the result of each device's last pass. */
    async syncUntilStable() {
      for (const device of devices) {
        device.replica.state = 'online';
        await closeEditor(device);
      }
      for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
        const snapshots = new Set([drive.getSnapshot()]);
        const results = [];
        for (const device of devices) {
          results.push(await runReplicatedPass(device));
          snapshots.add(drive.getSnapshot());
        }
        if (snapshots.size === 1) return results;
      }
      throw new Error(`The drive still changes after ${MAX_SETTLING_ROUND_COUNT} rounds`);
    },
  };
}
