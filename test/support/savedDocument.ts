import { waitFor } from '@testing-library/react-native';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';

/** Waits until the stored version of a `buildDocument` label matches `expectedFields`, and returns it. */
export function waitUntilSaved({ files, keyValueStore }, expectedFields) {
  const repository = createDocumentRepository(files, keyValueStore);
  return waitFor(async () => {
    const { document } = await repository.loadDocument('document-1');
    expect(document).toMatchObject(expectedFields);
    return document;
  });
}
