import type { LabelDocument } from '../../../src/engine/document/schema';
import { doesTextMatchQuery } from '../../../src/i18n/search';
import { createDocumentRepository } from '../../../src/services/documents/documentRepository';
import { createMemoryFileStore } from '../../../test/support/memoryFileStore';
import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { mapInSequence, measureMilliseconds } from '../../benchmark/timing';

type LibraryTimings = Record<'list' | 'search' | 'save' | 'rebuildIndex', number>;

/** The files are in memory, so the timings hold the JavaScript work and no disk access. */
export function timeLibrary(input: { document: LabelDocument; documentCounts: number[] }): Promise<LibraryTimings[]> {
  return mapInSequence(input.documentCounts, async (length) => {
    const files = createMemoryFileStore();
    const keyValueStore = createMemoryKeyValueStore();
    const repository = createDocumentRepository(files, keyValueStore);
    const documents = Array.from({ length }, (_, index) => ({
      ...input.document,
      id: `label-${index}`,
      name: `Crème ${index}`,
    }));
    await mapInSequence(documents, repository.saveDocument);

    return {
      list: await measureMilliseconds(() => createDocumentRepository(files, keyValueStore).listSummaries()),
      search: await measureMilliseconds(() => documents.filter(({ name }) => doesTextMatchQuery(name, 'creme 7'))),
      save: await measureMilliseconds((sampleIndex) => repository.saveDocument(documents[sampleIndex])),
      rebuildIndex: await measureMilliseconds(() =>
        createDocumentRepository(files, createMemoryKeyValueStore()).listSummaries(),
      ),
    };
  });
}
