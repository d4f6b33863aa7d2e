import { shareAsync } from 'expo-sharing';
import type { Sharing } from './sharing';
import { writeTemporaryFile } from './temporaryFile';

export function createDeviceSharing(): Sharing {
  return {
    async shareFile({ name, mimeType, bytes }) {
      // Without `anchor`, the iPad popover points at the bottom centre of the presenting view, where the action button is.
      await shareAsync(writeTemporaryFile(name, bytes), { mimeType, dialogTitle: name });
    },
  };
}
