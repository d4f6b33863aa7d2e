import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWorkbook } from '../test/support/dataFiles';

const inputDirectory = mkdtempSync(join(tmpdir(), 'dump-records-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runDumpRecords(fileName, content, timeZone = 'UTC') {
  const inputPath = join(inputDirectory, fileName);
  writeFileSync(inputPath, content);
  return spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'dumpRecords.ts'), inputPath], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone, LC_ALL: 'en_GB.UTF-8' },
  });
}

it('writes only the JSON to stdout, and notices to stderr', () => {
  expect(runDumpRecords('codes.csv', 'EAN\n2.00123E+12')).toMatchObject({
    status: 0,
    stdout: '{"headers":["EAN"],"rows":[["2.00123E+12"]]}\n',
    stderr: expect.stringContaining('A2: the spreadsheet lost digits'),
  });
});

it('names the cause of a refusal on stderr and exits 1', () => {
  expect(runDumpRecords('empty.csv', '')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('the file is empty'),
  });
});

it.each(['Asia/Tokyo', 'America/Los_Angeles'])('reads the date 46450 as 4 March 2027 in %s', (timeZone) => {
  const bytes = buildWorkbook([{ rows: [['Date'], [{ t: 'n', v: 46450, z: 'm/d/yy' }]] }]);
  expect(JSON.parse(runDumpRecords('dates.xlsx', bytes, timeZone).stdout).rows).toEqual([['04/03/2027']]);
});
