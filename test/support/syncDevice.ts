import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { saveEdit } from '../../src/services/sync/saveEdit';
import { runSyncPass } from '../../src/services/sync/syncPass';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** The storage and sync services of one device. Its ids are `DEVICE_NAME-1`, `DEVICE_NAME-2`, … */
export function createSyncDevice(deviceName, drive) {
  const files = createMemoryFileStore();
  const keyValueStore = createMemoryKeyValueStore();
  let idCount = 0;

  const getContext = () => ({
    repository: device.repository,
    drive: device.drive,
    createId: () => `${deviceName}-${++idCount}`,
    getConflictName: (name) => `${name} (${device.conflictSuffix})`,
    createPreview: device.createPreview,
    isDocumentOpen: (id) => id === device.openDocumentId,
    onChange: device.onChange,
  });

  const device = {
    files,
    drive,
    repository: createDocumentRepository(files, keyValueStore),
    conflictSuffix: 'conflict',
    openDocumentId: null,
    changes: [],
    onChange: (change) => device.changes.push(change),
    createPreview: async () => Uint8Array.of(1, 2, 3),
    restart() {
      files.resume();
      device.repository = createDocumentRepository(files, keyValueStore);
    },
    runPass: () => runSyncPass(getContext()),
    saveEdit: (document, baseRevision) =>
      device.repository.runExclusively((storage) => saveEdit(storage, document, baseRevision, getContext())),
    async updateDocument(id, fields) {
      const { document } = await device.repository.loadDocument(id);
      await device.repository.saveDocument({ ...document, ...fields });
    },
    /** Sorted by id. */
    async loadDocuments() {
      const ids = (await device.repository.listSummaries()).map(({ id }) => id).sort();
      return Promise.all(ids.map(async (id) => (await device.repository.loadDocument(id)).document));
    },
    /** Returns the sorted lines `NAME: SYNC_STATE`. */
    async listStates() {
      return (await device.repository.listSummaries()).map(({ name, syncState }) => `${name}: ${syncState}`).sort();
    },
  };
  return device;
}

export async function runPasses(...devices) {
  for (const device of devices) await device.runPass();
}
