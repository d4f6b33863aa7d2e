import { getLabelFilesModule, type OpenedFile } from '../../../modules/label-files';
import { createDeviceIncomingFiles } from './deviceIncomingFiles';
import type { IncomingFile } from './incomingFiles';

jest.mock('../../../modules/label-files', () => ({ getLabelFilesModule: jest.fn() }));

async function createSubscription(queuedFiles: OpenedFile[]) {
  const listeners = new Set<() => void>();
  const readOpenedFile = jest.fn(async () => new Uint8Array([123, 125]));
  jest.mocked(getLabelFilesModule).mockReturnValue({
    dequeueOpenedFiles: async () => queuedFiles.splice(0),
    readOpenedFile,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  async function openFile(file: OpenedFile) {
    queuedFiles.push(file);
    listeners.forEach((listener) => listener());
    await new Promise(setImmediate);
  }

  const reportedFiles: IncomingFile[] = [];
  const unsubscribe = createDeviceIncomingFiles().subscribe((file) => reportedFiles.push(file));
  await new Promise(setImmediate);
  return { reportedFiles, readOpenedFile, openFile, unsubscribe };
}

it('reports the launch file and a file opened later, once each', async () => {
  const { reportedFiles, openFile } = await createSubscription([{ id: 'launch', size: 10 }]);
  await openFile({ id: 'later', size: 20 });
  expect(reportedFiles.map(({ size }) => size)).toEqual([10, 20]);
});

it('reads a file only on request, up to one byte past the 100 MB limit', async () => {
  const { reportedFiles, readOpenedFile } = await createSubscription([{ id: 'launch', size: 0 }]);
  expect(readOpenedFile).not.toHaveBeenCalled();
  expect(await reportedFiles[0].readBytes()).toEqual(new Uint8Array([123, 125]));
  expect(readOpenedFile).toHaveBeenCalledWith('launch', 104_857_601);
});

it('reports no file that is opened after unsubscribing', async () => {
  const { reportedFiles, openFile, unsubscribe } = await createSubscription([]);
  unsubscribe();
  await openFile({ id: 'later', size: 20 });
  expect(reportedFiles).toEqual([]);
});
