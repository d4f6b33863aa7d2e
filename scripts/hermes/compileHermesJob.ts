import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { measureProcess, type ProcessUsage } from '../support/measureProcess';
import { getTemporaryDirectory } from '../support/temporaryDirectory';
import type { HERMES_JOBS, HermesJobName } from './jobs/jobs';
import { parseValue, serializeValue } from './transport';

type JobInput<Name extends HermesJobName> = Parameters<(typeof HERMES_JOBS)[Name]>[0];
type JobResult<Name extends HermesJobName> = Awaited<ReturnType<(typeof HERMES_JOBS)[Name]>>;

const HERMES_PATH = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

let bundlePromise: Promise<string> | undefined;

/** Resolves packages as Metro does for a phone, and applies React Native's Babel preset. */
async function createBundle(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'main.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    target: 'es2020',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
    external: ['stream'],
  });
  const transformed = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false }]],
  });
  if (!transformed?.code) throw new Error('Babel returned no code for the Hermes bundle');
  return transformed.code;
}

/** Compiles a job with its input to optimised bytecode. Each call of the result runs it in a new Hermes process. */
export async function compileHermesJob<Name extends HermesJobName>(
  name: Name,
  input: JobInput<Name>,
): Promise<() => ProcessUsage & { result: JobResult<Name> }> {
  const bundle = await (bundlePromise ??= createBundle());
  const sourcePath = join(getTemporaryDirectory(), `${randomUUID()}.js`);
  const bytecodePath = `${sourcePath}.hbc`;
  writeFileSync(sourcePath, `var JOB = ${JSON.stringify({ name, input: serializeValue(input) })};\n${bundle}`);
  execFileSync(HERMES_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, sourcePath]);

  return () => {
    const { stdout, ...usage } = measureProcess(HERMES_PATH, [bytecodePath]);
    const { result, error } = parseValue<{ result: JobResult<Name>; error?: string }>(stdout);
    if (error) throw new Error(`The Hermes job ${name} failed: ${error}`);
    return { ...usage, result };
  };
}
