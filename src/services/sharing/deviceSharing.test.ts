import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const { pathToFileURL } = jest.requireActual('node:url');
  class Directory {
    path: string;
    name: string;
    uri: string;
    constructor(parent: { path: string }, name: string) {
      this.path = `${parent.path}/${name}`;
      this.name = name;
      this.uri = `${pathToFileURL(this.path)}/`;
    }
    create = () => fs.mkdirSync(this.path, { recursive: true });
    list = () => fs.readdirSync(this.path).map((name: string) => new Directory(this, name));
    delete = () => fs.rmSync(this.path, { recursive: true });
  }
  const File = jest.fn((uri) => ({ write: (bytes: Uint8Array) => fs.writeFileSync(new URL(uri), bytes) }));
  return { Directory, File, Paths: { cache: {} } };
});

const HOUR_MS = 60 * 60 * 1000;
let cacheDirectory: string;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockClear();
  cacheDirectory = mkdtempSync(join(tmpdir(), 'peelpress-sharing-'));
  Object.assign(Paths.cache, { path: cacheDirectory });
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(cacheDirectory, { recursive: true });
});

/** Returns the path of the file that the share sheet received. */
async function shareText(name: string, text: string) {
  await createDeviceSharing().shareFile({ name, mimeType: 'application/pdf', bytes: new TextEncoder().encode(text) });
  return fileURLToPath(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('shares a percent-encoded URI with the MIME type', async () => {
  await shareText('Jam [50%] #1.pdf', 'first');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Jam%20%5B50%25%5D%20%231\.pdf$/), {
    mimeType: 'application/pdf',
    dialogTitle: 'Jam [50%] #1.pdf',
  });
});

it('does not treat a slash in the name as a path separator', async () => {
  expect(basename(await shareText('1/2 jar.pdf', 'first'))).toBe('1_2 jar.pdf');
});

it('keeps a recent file that has the same name', async () => {
  const firstPath = await shareText('Jam.pdf', 'first');
  jest.advanceTimersByTime(HOUR_MS);
  const secondPath = await shareText('Jam.pdf', 'second');
  expect([readFileSync(firstPath, 'utf8'), readFileSync(secondPath, 'utf8')]).toEqual(['first', 'second']);
});

it('deletes a file that is more than a day old', async () => {
  const firstPath = await shareText('Jam.pdf', 'first');
  jest.advanceTimersByTime(25 * HOUR_MS);
  await shareText('Honey.pdf', 'second');
  expect(existsSync(firstPath)).toBe(false);
});
