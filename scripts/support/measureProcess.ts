import { spawnSync } from 'node:child_process';

export interface ProcessUsage {
  /** User and system time of all threads. */
  cpuSeconds: number;
  peakMebibytes: number;
}

/** Runs a program under GNU time. Throws when the program fails. */
export function measureProcess(
  program: string,
  programArguments: readonly string[],
): ProcessUsage & { stdout: string } {
  const { status, stdout, stderr, error } = spawnSync('time', ['--format', '%U %S %M', program, ...programArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw new Error('GNU time must be on PATH as `time`', { cause: error });
  if (status !== 0) throw new Error(`${program} exited with status ${status}: ${stderr}`);

  const [userSeconds, systemSeconds, peakKibibytes] = stderr.trim().split(/\s/).slice(-3).map(Number);
  return { stdout, cpuSeconds: userSeconds + systemSeconds, peakMebibytes: peakKibibytes / 1024 };
}
