import type { IncomingFile, IncomingFiles } from '../../src/services/incomingFiles/incomingFiles';
import { browserFilePicker } from './browserPickers';

const listeners = new Set<(file: IncomingFile) => void>();

export const browserIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Acts as the system file browser does when the user opens a file with the app. */
export async function sendIncomingFile(): Promise<void> {
  const file = await browserFilePicker.pickFile();
  if (file) listeners.forEach((listener) => listener(file));
}
