import { buildDocument } from '../../../test/support/documents';
import { createMemoryFileStore } from '../../../test/support/memoryFileStore';
import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { createDocumentRepository } from './documentRepository';

const IMAGE = Uint8Array.of(1, 2, 3);
const RECORD_PATH = 'documents/jam/record.1.json';

const jam = buildDocument({
  id: 'jam',
  name: 'Jam',
  elements: [{ type: 'image', assetPath: 'images/fig.png' }, { type: 'qr' }],
  dataSource: { headers: ['Name'], rows: [['Fig'], ['Plum']] },
});

let files;
let keyValueStore;
let repository;

function restart() {
  repository = createDocumentRepository(files, keyValueStore);
}

function listDocumentPaths() {
  return [...files.contents.keys()].filter((path) => path.startsWith('documents/')).sort();
}

beforeEach(async () => {
  files = createMemoryFileStore();
  keyValueStore = createMemoryKeyValueStore();
  restart();
  await repository.writeAsset('jam', 'images/fig.png', IMAGE);
  await repository.saveDocument(jam);
});

describe('saving', () => {
  it('keeps a document across a restart', async () => {
    restart();

    expect(await repository.loadDocument('jam')).toEqual({ status: 'ok', document: jam, revision: 1 });
  });

  it('returns the summary of the saved version', async () => {
    expect(await repository.saveDocument({ ...jam, name: 'Fig jam' })).toEqual({
      status: 'ok',
      id: 'jam',
      name: 'Fig jam',
      updatedAt: '2027-01-01T09:00:00.000Z',
      die: jam.die,
      unit: 'mm',
      syncState: 'local',
      revision: 2,
      hasBarcode: true,
      thumbnail: null,
    });
  });

  it('rewrites neither the rows nor the images for an edit', async () => {
    restart();
    const { document } = await repository.loadDocument('jam');
    const moveFile = jest.spyOn(files, 'moveFile');

    await repository.saveDocument({ ...document, name: 'Fig jam' });

    expect(moveFile.mock.calls).toEqual([['document-write.tmp', 'documents/jam/record.2.json']]);
    expect(files.contents.get('documents/jam/record.2.json')).not.toContain('Plum');
  });

  it('deletes the previous record and rows', async () => {
    await repository.saveDocument({ ...jam, dataSource: { ...jam.dataSource, rows: [['Pear']] } });

    expect(listDocumentPaths()).toEqual([
      'documents/jam/assets/images~fig.png',
      'documents/jam/record.2.json',
      'documents/jam/rows.2.json',
    ]);
  });

  it('stores the earlier rows again after an undo', async () => {
    await repository.saveDocument({ ...jam, dataSource: null });
    await repository.saveDocument(jam);

    expect((await repository.loadDocument('jam')).document.dataSource.rows).toEqual([['Fig'], ['Plum']]);
  });

  it('applies overlapping calls in call order', async () => {
    const saves = ['A', 'B', 'C'].map((name) => repository.saveDocument({ ...jam, name }));

    const [loaded] = await Promise.all([repository.loadDocument('jam'), ...saves]);

    expect(loaded).toMatchObject({ document: { name: 'C' }, revision: 4 });
  });

  it('refuses a document that could not be loaded again', async () => {
    const invalidDocument = { ...jam, elements: [{ ...jam.elements[0], x: NaN }] };

    await expect(repository.saveDocument(invalidDocument)).rejects.toMatchObject({ code: 'invalidDocument' });
    expect((await repository.loadDocument('jam')).document).toEqual(jam);
  });
});

describe('a full disk', () => {
  beforeEach(() => {
    files.isDiskFull = true;
  });

  it('rejects a save with diskFull and keeps the previous version', async () => {
    await expect(repository.saveDocument({ ...jam, name: 'Fig jam' })).rejects.toMatchObject({ code: 'diskFull' });
    expect((await repository.loadDocument('jam')).document).toEqual(jam);
  });

  it('accepts the save once there is space', async () => {
    await repository.saveDocument({ ...jam, name: 'Fig jam' }).catch(() => undefined);
    files.isDiskFull = false;

    expect(await repository.saveDocument({ ...jam, name: 'Fig jam' })).toMatchObject({ name: 'Fig jam', revision: 2 });
  });

  it('still rebuilds the index', async () => {
    keyValueStore.items.clear();
    restart();

    expect(await repository.listSummaries()).toMatchObject([{ name: 'Jam' }]);
  });

  it('still deletes a document', async () => {
    await repository.deleteDocument('jam');

    expect(listDocumentPaths()).toEqual([]);
  });
});

describe.each([
  ['damaged', null, (text) => text.slice(0, 40)],
  ['damaged', 'Jam', (text) => text.replace('"unit":"mm"', '"unit":7')],
  ['newerVersion', 'Jam', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
])('a record with status %s and name %s', (status, name, changeText) => {
  beforeEach(async () => {
    await repository.saveDocument(buildDocument({ id: 'tea', name: 'Tea' }));
    files.contents.set(RECORD_PATH, changeText(files.contents.get(RECORD_PATH)));
  });

  it('loads with that status', async () => {
    expect(await repository.loadDocument('jam')).toEqual({ status });
  });

  it('is listed beside the other documents', async () => {
    await repository.loadDocument('jam');
    restart();

    expect(await repository.listSummaries()).toEqual(
      expect.arrayContaining([{ status, id: 'jam', name }, expect.objectContaining({ status: 'ok', id: 'tea' })]),
    );
  });

  it('is not overwritten', async () => {
    const text = files.contents.get(RECORD_PATH);

    await expect(repository.saveDocument(jam)).rejects.toMatchObject({ code: 'unreadableDocument' });
    expect(files.contents.get(RECORD_PATH)).toBe(text);
  });

  it('can be deleted', async () => {
    await repository.deleteDocument('jam');

    expect(await repository.listSummaries()).toMatchObject([{ id: 'tea' }]);
  });
});

it('reports a document whose rows file is missing as damaged', async () => {
  files.contents.delete('documents/jam/rows.1.json');
  restart();

  expect(await repository.loadDocument('jam')).toEqual({ status: 'damaged' });
});

describe('assets', () => {
  it('gives a duplicate images and rows that outlive the original', async () => {
    await repository.copyAssets('jam', 'copy');
    await repository.saveDocument({ ...jam, id: 'copy' });
    await repository.deleteDocument('jam');

    expect(await repository.readAsset('copy', 'images/fig.png')).toEqual(IMAGE);
    expect((await repository.loadDocument('copy')).document.dataSource.rows).toEqual([['Fig'], ['Plum']]);
  });

  it('keeps an unreferenced image through a save', async () => {
    await repository.saveDocument({ ...jam, elements: [] });

    expect(await repository.readAsset('jam', 'images/fig.png')).toEqual(IMAGE);
  });

  it('removes only unreferenced images on request', async () => {
    await repository.writeAsset('jam', 'images/plum.png', IMAGE);

    await repository.removeUnreferencedAssets('jam');

    expect(await files.listDirectory('documents/jam/assets')).toEqual(['images~fig.png']);
  });

  it('keeps every assetPath inside the asset directory', async () => {
    await repository.writeAsset('jam', '../record.1.json', IMAGE);

    expect(listDocumentPaths()).toContain('documents/jam/assets/~.~record.1.json');
  });
});

describe('thumbnails', () => {
  const expectedThumbnail = {
    path: 'documents/jam/thumbnail.2027-01-01T09_00_00.000Z.png',
    updatedAt: '2027-01-01T09:00:00.000Z',
  };

  beforeEach(() => repository.saveThumbnail('jam', jam.updatedAt, IMAGE));

  it('keeps the thumbnail of the earlier version after a save', async () => {
    const summary = await repository.saveDocument({ ...jam, updatedAt: '2027-02-01T09:00:00.000Z' });

    expect(summary.thumbnail).toEqual(expectedThumbnail);
  });

  it('recovers the thumbnail when the index is lost', async () => {
    keyValueStore.items.clear();
    restart();

    expect(await repository.listSummaries()).toMatchObject([{ thumbnail: expectedThumbnail }]);
  });

  it('deletes the previous thumbnail', async () => {
    await repository.saveThumbnail('jam', '2027-02-01T09:00:00.000Z', IMAGE);

    expect(files.contents.has(expectedThumbnail.path)).toBe(false);
  });

  it('refuses a thumbnail that arrives after the deletion', async () => {
    await repository.deleteDocument('jam');

    await expect(repository.saveThumbnail('jam', jam.updatedAt, IMAGE)).rejects.toMatchObject({
      code: 'missingDocument',
    });
  });
});
