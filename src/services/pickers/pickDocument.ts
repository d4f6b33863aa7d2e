import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

/** Returns a temporary copy of the picked file, which the caller deletes, or undefined when the user cancels. */
export async function pickDocument(mimeType: string): Promise<DocumentPickerAsset | undefined> {
  // The iOS picker always makes a copy (`asCopy: true`), which a second copy would leave behind. Without a copy, Android
  // would return the user's own file.
  const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: Platform.OS !== 'ios' });
  return assets?.[0];
}
