import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { resolveAutolinking } from './prebuild';

const LOCAL_MODULES = ['cloud-drive', 'label-files', 'store-billing'];

const PRINT_PATCHES = {
  apple: { path: 'ios/ExpoPrintWithPrinter.swift', pattern: /Duplex\.none/ },
  android: { path: 'android/src/main/java/expo/modules/print/PrintModule.kt', pattern: /DUPLEX_MODE_NONE/ },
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

    it(`builds expo-print from its patched source on ${platform}`, () => {
      const { path, pattern } = PRINT_PATCHES[platform];
      assert.deepEqual(resolveAutolinking(projectRoot, platform).configuration.buildFromSource, ['expo-print']);
      assert.match(readFileSync(join(projectRoot, 'node_modules/expo-print', path), 'utf8'), pattern);
    });
  }
}
