import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

const EXPORT_FLAGS = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode', '--no-minify'];
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

function listBundledFiles(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'peelpress-licenses-'));
  try {
    execFileSync('npx', ['expo', 'export', ...EXPORT_FLAGS, '--output-dir', outputDirectory]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/**
 * Returns the directories of the packages in the production bundles, and of the direct dependencies, some of which have
 * only native code. The lockfile cannot tell, because Expo's and React Native's build tools are production dependencies.
 */
export function listShippedPackages(): string[] {
  const bundledDirectories = listBundledFiles().flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...bundledDirectories, ...directDirectories])].sort();
}
