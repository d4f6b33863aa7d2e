import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { it } from 'node:test';
import { resolveAutolinking } from './prebuild';

const LOCAL_MODULES = ['cloud-drive', 'label-files', 'store-billing'];

/** A text that only the patched file contains, by its path in node_modules. */
const PATCH_PATTERNS = {
  'expo-network/android/src/main/java/expo/modules/network/NetworkModule.kt': /callbackNetwork/,
  'expo-print/android/src/main/java/expo/modules/print/PrintModule.kt': /DUPLEX_MODE_NONE/,
  'expo-print/ios/ExpoPrintWithPrinter.swift': /Duplex\.none/,
};

const FILE_RECEIVERS = {
  apple: 'LabelFilesAppDelegateSubscriber',
  android: 'app.peelpress.labelfiles.LabelFilesPackage',
};

export function defineAutolinkingChecks(projectRoot: string): void {
  for (const platform of ['apple', 'android'] as const) {
    it(`links the local modules on ${platform}`, () => {
      const packageNames = resolveAutolinking(projectRoot, platform).modules.map(({ packageName }) => packageName);
      assert.deepEqual(packageNames.filter((name) => LOCAL_MODULES.includes(name)).sort(), LOCAL_MODULES);
    });

    it(`registers the receiver of opened files on ${platform}`, () => {
      const { modules } = resolveAutolinking(projectRoot, platform);
      const labelFiles = modules.find(({ packageName }) => packageName === 'label-files');
      const receivers = labelFiles?.appDelegateSubscribers ?? labelFiles?.projects?.[0].packages;
      assert.deepEqual(receivers, [FILE_RECEIVERS[platform]]);
    });

    it(`builds the patched packages from source on ${platform}`, () => {
      const { buildFromSource } = resolveAutolinking(projectRoot, platform).configuration;
      assert.deepEqual(buildFromSource, ['expo-network', 'expo-print']);
    });
  }

  for (const [path, pattern] of Object.entries(PATCH_PATTERNS)) {
    it(`uses the patched ${basename(path)}`, () => {
      assert.match(readFileSync(join(projectRoot, 'node_modules', path), 'utf8'), pattern);
    });
  }
}
