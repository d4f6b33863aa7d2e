import { createDirectoryDrive } from '../../src/services/drive/directoryDrive';
import { guardDrive } from '../../src/services/drive/guardDrive';
import { createNativeError } from './nodeCloudDrive';

const REPLICA_PREFIX = 'replica/';

/**
 * A cloud drive whose per-device replicas exchange files only when `replicate` is called. Of two concurrent writes to
 * one file, the later upload wins; with `keepsConflictCopies`, the other remains as a sibling file.
 */
export function createLaggingDrive({ keepsConflictCopies }) {
  const serverFiles = new Map();
  const modificationTimes = new Map();
  let conflictCount = 0;

  function getModificationTime(text) {
    if (!modificationTimes.has(text)) modificationTimes.set(text, modificationTimes.size + 1);
    return modificationTimes.get(text);
  }

  function uploadFile(name, text, baseText) {
    const serverText = serverFiles.get(name);
    if (keepsConflictCopies && serverText !== undefined && serverText !== baseText) {
      serverFiles.set(name.replace('].', `] (conflicted copy ${++conflictCount}).`), serverText);
    }
    if (text === undefined) serverFiles.delete(name);
    else serverFiles.set(name, text);
  }

  /** The replica is a directory of `files`, so an interruption of the device also interrupts its drive writes. */
  function createReplica(files) {
    let baseFiles = new Map();
    const readText = (name) => files.contents.get(REPLICA_PREFIX + name);
    const listNames = () =>
      [...files.contents.keys()]
        .filter((path) => path.startsWith(REPLICA_PREFIX))
        .map((path) => path.slice(REPLICA_PREFIX.length));

    function getFileInfo(name) {
      const text = readText(name);
      return text === undefined ? null : { name, size: text.length, modifiedAt: getModificationTime(text) };
    }

    const cloudDrive = {
      listFiles: async () => listNames().map(getFileInfo),
      getFileInfo: async (_bookmark, name) => getFileInfo(name),
      async readFile(_bookmark, name) {
        await replica.beforeTransfer();
        return readText(name) ?? Promise.reject(createNativeError('ERR_DRIVE_FILE_NOT_FOUND'));
      },
      async writeFile(_bookmark, name, text) {
        await replica.beforeTransfer();
        if (replica.state === 'refusing') throw createNativeError('ERR_DRIVE_IO');
        await files.writeFile('replica.tmp', text);
        await files.moveFile('replica.tmp', REPLICA_PREFIX + name);
      },
      deleteFile: (_bookmark, name) => files.deletePath(REPLICA_PREFIX + name),
    };

    const replica = {
      /** `online`, `offline` or `refusing`. */
      state: 'online',
      beforeTransfer: async () => {},
      openDrive: () =>
        guardDrive(createDirectoryDrive({ cloudDrive, bookmark: null, files }), () => replica.state !== 'offline'),
      replicate() {
        const names = listNames();
        for (const name of new Set([...names, ...baseFiles.keys()])) {
          if (readText(name) !== baseFiles.get(name)) uploadFile(name, readText(name), baseFiles.get(name));
        }
        for (const name of names) files.contents.delete(REPLICA_PREFIX + name);
        for (const [name, text] of serverFiles) files.contents.set(REPLICA_PREFIX + name, text);
        baseFiles = new Map(serverFiles);
      },
    };
    return replica;
  }

  return { createReplica, getSnapshot: () => JSON.stringify([...serverFiles].sort()) };
}
