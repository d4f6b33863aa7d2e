import { buildDocument } from '../../../test/support/documents';
import { createMemoryFileStore } from '../../../test/support/memoryFileStore';
import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { serializeLabelFile } from '../../engine/document/labelFile';
import { LIMITS } from '../../engine/limits';
import { createDocumentRepository } from './documentRepository';
import { exportLabelFile, importLabelFile } from './labelFileTransfer';

const jam = buildDocument({ id: 'jam', name: 'Jam', elements: [{ type: 'image', assetPath: 'fig.png' }] });

let repository;

function resetRepository() {
  repository = createDocumentRepository(createMemoryFileStore(), createMemoryKeyValueStore());
}

function importFile(file) {
  return importLabelFile(file, { repository, createId: () => 'new-id', getCopyName: (name) => `${name} copy` });
}

function importBytes(bytes) {
  return importFile({ size: bytes.length, readBytes: async () => bytes });
}

function importDocument(document, image = Uint8Array.of(1)) {
  const text = serializeLabelFile({ document, assets: { 'fig.png': image }, preview: null });
  return importBytes(new TextEncoder().encode(text));
}

beforeEach(resetRepository);

describe('exportLabelFile', () => {
  it('names the file after the label', async () => {
    const { file } = await exportLabelFile(repository, { ...jam, name: 'Fig/Plum 茶' }, null);

    expect(file).toMatchObject({ name: 'Fig Plum 茶.peelpress', mimeType: 'application/vnd.peelpress+json' });
  });

  it('carries a label with images and 10,000 rows to another library unchanged', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [`00${index}`, '梅 "Ume"\n4,50 €']);
    const elements = ['fig.png', 'images/plum.jpg'].map((assetPath) => ({ type: 'image', assetPath }));
    const document = buildDocument({ id: 'jam', elements, dataSource: { headers: ['Code', 'Name'], rows } });
    const photo = Uint8Array.from({ length: 10_000 }, (_, index) => index % 256);
    await repository.writeAsset('jam', 'fig.png', Uint8Array.of(1));
    await repository.writeAsset('jam', 'images/plum.jpg', photo);

    const { file } = await exportLabelFile(repository, document, null);
    resetRepository();
    await importBytes(file.bytes);

    expect((await repository.loadDocument('jam')).document).toEqual(document);
    expect(await repository.readAsset('jam', 'fig.png')).toEqual(Uint8Array.of(1));
    expect(await repository.readAsset('jam', 'images/plum.jpg')).toEqual(photo);
  });

  it('refuses a label whose file could not be opened again', async () => {
    await repository.writeAsset('jam', 'fig.png', new Uint8Array(LIMITS.documentFileBytes * 0.75));

    expect(await exportLabelFile(repository, jam, null)).toEqual({ status: 'tooLarge' });
  });
});

describe('importLabelFile', () => {
  it('adds an unknown label under its own id, as a local document', async () => {
    expect(await importDocument({ ...jam, syncState: 'conflict' })).toMatchObject({
      status: 'imported',
      summary: { id: 'jam', name: 'Jam', syncState: 'local' },
    });
  });

  it('recognises a label that the library already holds', async () => {
    await importDocument(jam);

    expect(await importDocument(jam)).toMatchObject({ status: 'alreadyInLibrary', summary: { id: 'jam' } });
  });

  it.each([
    ['unit', { ...jam, unit: 'in' }, Uint8Array.of(1)],
    ['image', jam, Uint8Array.of(2)],
    ['serial history', { ...jam, outputSerials: [{ prefix: '', first: 1, last: 3, step: 1 }] }, Uint8Array.of(1)],
  ])('keeps the local version and adds a copy when the %s differs', async (_difference, document, image) => {
    await importDocument(jam);

    const result = await importDocument(document, image);

    expect(result).toMatchObject({ status: 'importedAsCopy', summary: { id: 'new-id', name: 'Jam copy' } });
    expect((await repository.loadDocument('jam')).document).toEqual(jam);
    expect(await repository.readAsset('jam', 'fig.png')).toEqual(Uint8Array.of(1));
  });

  it('recognises a file that it already imported as a copy', async () => {
    await importDocument(jam);
    await importDocument({ ...jam, unit: 'in' });

    expect(await importDocument({ ...jam, unit: 'in' })).toMatchObject({
      status: 'alreadyInLibrary',
      summary: { id: 'new-id' },
    });
  });

  it('accepts a UTF-8 byte-order mark', async () => {
    const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, ...new TextEncoder().encode(JSON.stringify(jam)));

    expect((await importBytes(bytes)).status).toBe('imported');
  });

  it('reports a file that is not UTF-8 as damaged', async () => {
    expect(await importBytes(Uint8Array.of(0x89, 0x50, 0x4e, 0x47))).toEqual({ status: 'damaged' });
  });

  it('reports a file from a newer version', async () => {
    expect(await importDocument({ ...jam, schemaVersion: 2 })).toEqual({ status: 'newerVersion' });
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();

    expect(await importFile({ size: LIMITS.documentFileBytes + 1, readBytes })).toEqual({ status: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const readBytes = () => Promise.reject(new Error('EACCES'));

    expect(await importFile({ size: 10, readBytes })).toEqual({ status: 'readFailed' });
  });
});
