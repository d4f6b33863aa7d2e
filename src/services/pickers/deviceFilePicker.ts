import type { File } from 'expo-file-system';
import { LIMITS } from '../../engine/limits';
import { consumeTemporaryFile } from './consumeTemporaryFile';
import { pickDocument } from './pickDocument';
import type { FilePicker, PickedFile } from './pickers';

/** No importer accepts a larger file, so such a file is not read. */
const MAX_FILE_BYTES = Math.max(LIMITS.dataFileBytes, LIMITS.documentFileBytes);

async function readPickedFile(file: File, name: string): Promise<PickedFile> {
  const { size } = file;
  if (size > MAX_FILE_BYTES) {
    return {
      name,
      size,
      readBytes: () => Promise.reject(new RangeError(`File size ${size} exceeds ${MAX_FILE_BYTES} bytes`)),
    };
  }
  const bytes = await file.bytes();
  return { name, size, readBytes: async () => bytes };
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android reports CSV and label files under several MIME types, so the picker accepts any.
      const asset = await pickDocument('*/*');
      if (!asset) return null;
      return consumeTemporaryFile(asset.uri, (file) => readPickedFile(file, asset.name));
    },
  };
}
