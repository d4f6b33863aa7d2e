import { getLabelFilesModule } from '../../../modules/label-files';
import { LIMITS } from '../../engine/limits';
import type { IncomingFiles } from './incomingFiles';

/** One byte past the limit: enough for the parser to refuse an oversized file whose provider reported no size. */
const MAX_READ_BYTE_COUNT = LIMITS.documentFileBytes + 1;

export function createDeviceIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      const labelFiles = getLabelFilesModule();

      async function reportOpenedFiles(): Promise<void> {
        for (const { id, size } of await labelFiles.dequeueOpenedFiles()) {
          listener({ size, readBytes: () => labelFiles.readOpenedFile(id, MAX_READ_BYTE_COUNT) });
        }
      }

      const subscription = labelFiles.addListener('onFileOpen', () => void reportOpenedFiles());
      void reportOpenedFiles();
      return () => subscription.remove();
    },
  };
}
