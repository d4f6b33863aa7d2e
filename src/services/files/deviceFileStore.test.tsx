import { File, Paths } from 'expo-file-system';
import { createDeviceFileStore } from './deviceFileStore';

// These tests run against the in-memory native module that expo-file-system ships for jest-expo.
const files = createDeviceFileStore();

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deletePath('library');
});

it('writes and reads text and bytes in new directories', async () => {
  await files.writeFile('library/jam/record.json', '梅');
  await files.writeFile('library/jam/assets/fig.png', Uint8Array.of(1, 2));

  expect(await files.readText('library/jam/record.json')).toBe('梅');
  expect([...(await files.readBytes('library/jam/assets/fig.png'))]).toEqual([1, 2]);
  expect((await files.listDirectory('library/jam')).sort()).toEqual(['assets', 'record.json']);
});

it('treats a missing path as empty', async () => {
  expect([await files.readText('library/a'), await files.listDirectory('library')]).toEqual([null, []]);
});

it('moves a file over an existing one', async () => {
  await files.writeFile('library/source', 'new');
  await files.writeFile('library/target', 'old');

  await files.moveFile('library/source', 'library/target');

  expect([await files.readText('library/source'), await files.readText('library/target')]).toEqual([null, 'new']);
});

it('deletes files and directories', async () => {
  for (const path of ['a', 'b/c', 'd']) await files.writeFile(`library/${path}`, 'text');

  await files.deletePath('library/a');
  await files.deletePath('library/b');

  expect(await files.listDirectory('library')).toEqual(['d']);
});

it.each([
  ['diskFull', 4096],
  ['ioFailure', 5_000_000_000],
])('reports a short write as %s when %d bytes are free', async (code, freeByteCount) => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => undefined);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);

  await expect(files.writeFile('library/fig.png', Uint8Array.of(1, 2))).rejects.toMatchObject({ code });
});
