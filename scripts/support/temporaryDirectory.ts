import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let temporaryDirectory: string | undefined;

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'peelpress-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns one directory per process, which is deleted when the process exits. */
export function getTemporaryDirectory(): string {
  return (temporaryDirectory ??= createTemporaryDirectory());
}
