import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../src/catalog/fonts';
import type { Graphics } from '../../src/services/rendering/graphics';
import { readBytes } from './browserFiles';

export const browserGraphics: Graphics = {
  async loadSkia() {
    const { JsiSkApi } = await import('@shopify/react-native-skia/lib/commonjs/skia/web');
    const { default: initializeCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const wasmAsset = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
    return JsiSkApi(await initializeCanvasKit({ locateFile: () => wasmAsset.uri }));
  },
  readFontFile: async (id) => readBytes(await fetch(Asset.fromModule(FONT_ASSETS[id]).uri)),
};
