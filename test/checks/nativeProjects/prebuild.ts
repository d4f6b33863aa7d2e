import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

const REPOSITORY_ROOT = join(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales', 'modules', 'plugins', 'targets'];

interface AutolinkingResult {
  configuration: { buildFromSource: string[] };
  modules: {
    packageName: string;
    appDelegateSubscribers?: string[];
    projects?: { sourceDir: string; packages: string[] }[];
  }[];
}

function runPackageBinary(projectRoot: string, name: string, args: string[]): string {
  return execFileSync(join(projectRoot, 'node_modules/.bin', name), args, {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APPLE_TEAM_ID: 'TEAM123456' },
  });
}

export function generateNativeProjects(projectRoot: string): void {
  for (const path of PREBUILD_INPUTS) cpSync(join(REPOSITORY_ROOT, path), join(projectRoot, path), { recursive: true });
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectRoot, 'node_modules'));
  runPackageBinary(projectRoot, 'expo', ['prebuild', '--no-install']);
}

export function resolveAutolinking(projectRoot: string, platform: 'apple' | 'android'): AutolinkingResult {
  return JSON.parse(runPackageBinary(projectRoot, 'expo-modules-autolinking', ['resolve', '-p', platform, '--json']));
}
