import { resolve } from 'node:path';

/** Resolves `path` against the directory in which `npm run` was typed. npm runs scripts from the package root. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
