import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { exportProductionBundles } from '../../scripts/support/productionBundles';

const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|test|e2e|scripts)\/|\.test\.|node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;

describe('expo export', () => {
  let modulePaths;

  before(() => {
    // The Hermes compiler ships only for x64 on Linux.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    modulePaths = exportProductionBundles(flags);
  });

  for (const platform of ['ios', 'android']) {
    it(`bundles the device services for ${platform}`, () => {
      assert.ok(modulePaths[platform].includes('/src/services/deviceServices.ts'));
    });

    it(`bundles no development code for ${platform}`, () => {
      const developmentPaths = modulePaths[platform].filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
      assert.deepEqual(developmentPaths, []);
    });
  }
});
