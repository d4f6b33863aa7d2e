import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTemporaryDirectory } from './temporaryDirectory';

type Platform = 'ios' | 'android';

function readModulePaths(outputDirectory: string, platform: Platform): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

/** Runs `expo export` with `flags`. Returns the paths of the bundled modules, relative to the repository root. */
export function exportProductionBundles(flags: readonly string[]): Record<Platform, string[]> {
  const outputDirectory = join(getTemporaryDirectory(), 'bundles');
  const commonFlags = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...commonFlags, ...flags], { stdio: ['ignore', 'ignore', 'inherit'] });
  return { ios: readModulePaths(outputDirectory, 'ios'), android: readModulePaths(outputDirectory, 'android') };
}
