import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from '../../catalog/fonts';
import type { Graphics } from './graphics';

export function createDeviceGraphics(): Graphics {
  return {
    loadSkia: async () => (await import('@shopify/react-native-skia')).Skia,
    async readFontFile(id) {
      // In a release build this uses no network: it locates or extracts the file inside the app.
      const asset = await Asset.fromModule(FONT_ASSETS[id]).downloadAsync();
      return new File(asset.localUri ?? asset.uri).bytes();
    },
  };
}
