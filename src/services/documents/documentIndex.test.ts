import fc from 'fast-check';
import { buildDocument } from '../../../test/support/documents';
import { createMemoryFileStore } from '../../../test/support/memoryFileStore';
import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { createDocumentRepository } from './documentRepository';

let files;
let keyValueStore;
let repository;

async function createLibrary(ids) {
  files = createMemoryFileStore();
  keyValueStore = createMemoryKeyValueStore();
  repository = createDocumentRepository(files, keyValueStore);
  for (const id of ids) await repository.saveDocument(buildDocument({ id, name: id }));
}

async function listNamesAfterRestart() {
  const summaries = await createDocumentRepository(files, keyValueStore).listSummaries();
  return summaries.map(({ name }) => name).sort();
}

afterEach(() => jest.restoreAllMocks());

describe('recovery', () => {
  beforeEach(() => createLibrary(['jam', 'tea']));

  it('rebuilds a lost index', async () => {
    keyValueStore.items.clear();

    expect(await listNamesAfterRestart()).toEqual(['jam', 'tea']);
  });

  it('rebuilds a damaged index', async () => {
    for (const key of keyValueStore.items.keys()) keyValueStore.items.set(key, '{"generation":');

    expect(await listNamesAfterRestart()).toEqual(['jam', 'tea']);
  });

  it('rebuilds an index that is older than the files', async () => {
    const earlierItems = [...keyValueStore.items];
    await repository.saveDocument(buildDocument({ id: 'jam', name: 'renamed' }));
    await repository.saveDocument(buildDocument({ id: 'wine', name: 'wine' }));
    await repository.deleteDocument('tea');
    keyValueStore = createMemoryKeyValueStore();
    for (const [key, value] of earlierItems) keyValueStore.items.set(key, value);

    expect(await listNamesAfterRestart()).toEqual(['renamed', 'wine']);
  });

  it('saves and lists while the key-value store rejects every call', async () => {
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('SQLITE_CORRUPT'));
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await repository.saveDocument(buildDocument({ id: 'jam', name: 'renamed' }));

    expect(await listNamesAfterRestart()).toEqual(['renamed', 'tea']);
  });
});

describe('1,000 documents', () => {
  const ids = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: 1, numRuns: 1000 });

  beforeAll(() => createLibrary(ids));

  it('are listed without opening a document directory', async () => {
    const readText = jest.spyOn(files, 'readText');
    const listDirectory = jest.spyOn(files, 'listDirectory');

    expect(await listNamesAfterRestart()).toHaveLength(1000);

    expect(readText.mock.calls.filter(([path]) => path.startsWith('documents/'))).toEqual([]);
    expect(listDirectory.mock.calls).toEqual([['documents']]);
  });

  it('cost a save one key-value item of under 25 kB', async () => {
    const setItem = jest.spyOn(keyValueStore, 'setItem');

    await repository.saveDocument(buildDocument({ id: ids[0] }));

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(25_000);
  });

  it('take under 500 kB of the key-value store', () => {
    expect([...keyValueStore.items.values()].join('').length).toBeLessThan(500_000);
  });
});
