import { parseArgs } from 'node:util';
import { resolveCallerPath } from './support/callerPath';
import { readDataFile } from './support/readDataFile';

async function dumpRecords(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run dump-records -- FILE');

  const { headers, rows } = await readDataFile(resolveCallerPath(positionals[0]));
  console.log(JSON.stringify({ headers, rows }));
}

dumpRecords().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
