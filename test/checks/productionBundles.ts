import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';

const OUTPUT_DIRECTORY = 'dist';

/** Returns the path of each bundled module, from the repository root. */
function readModulePaths(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(join(directory, mapName), 'utf8')).sources;
}

describe('expo export', () => {
  before(() => {
    // The Hermes compiler ships only for x64 on Linux.
    const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const flags = ['--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeFlags];
    execFileSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, ...flags], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  });

  for (const platform of ['ios', 'android']) {
    it(`bundles the device services for ${platform}`, () => {
      assert.ok(readModulePaths(platform).includes('/src/services/deviceServices.ts'));
    });

    it(`bundles no development code for ${platform}`, () => {
      const developmentPath =
        /^\/(dev|test|e2e|scripts)\/|\.test\.|node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;
      assert.deepEqual(
        readModulePaths(platform).filter((path) => developmentPath.test(path)),
        [],
      );
    });
  }
});
