import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './pickers';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android reports CSV and label files under several MIME types, so the picker accepts any.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
    },
  };
}
