import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDocument } from '../test/support/documents';
import { extractPdfText } from '../test/support/pdf';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'peelpress-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runRender(documentText, flags) {
  writeFileSync(join(directory, 'label.peelpress'), documentText);
  const args = ['--import', 'tsx', join(__dirname, 'render.ts'), 'label.peelpress', '--output', 'out.pdf', ...flags];
  return spawnSync(process.execPath, args, { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } });
}

function renderBatchPdf(rows, flags) {
  const document = buildDocument({
    stockId: 'avery-l7160',
    dataSource: { headers: ['Product'], rows, mapping: { Name: 'Product' } },
    elements: [{ type: 'text', content: '{{Name}}' }],
  });
  const result = runRender(JSON.stringify(document), ['--format', 'batch-pdf', ...flags]);
  expect(result).toMatchObject({ status: 0, stderr: '' });
  return readFileSync(join(directory, 'out.pdf'));
}

it("replaces the rows with --data and keeps the document's mapping", async () => {
  writeFileSync(join(directory, 'rows.csv'), 'Price,Product\n1,Fig\n');
  expect(await extractPdfText(renderBatchPdf([['Old']], ['--data', 'rows.csv']))).toBe('Fig');
});

it('starts in the last of 21 cells with --skip-count 20', async () => {
  const pdf = renderBatchPdf([['Fig'], ['Plum']], ['--skip-count', '20']);
  expect(await extractPdfText(pdf, { pageIndex: 1 })).toBe('Plum');
});

it('reports an error diagnostic, exits with 1 and writes nothing', () => {
  const document = buildDocument({ elements: [{ type: 'barcode', name: 'EAN', payload: '4006381333932' }] });
  const result = runRender(JSON.stringify(document), ['--format', 'pdf']);

  expect(result.status).toBe(1);
  expect(result.stderr).toMatch(
    /error: invalidPayload in element "EAN" \(element-0\)\n {2}record 1: .*"expectedDigit":1/,
  );
  expect(readdirSync(directory)).toEqual(['label.peelpress']);
});

it('names a damaged document', () => {
  expect(runRender('{', ['--format', 'pdf'])).toMatchObject({
    status: 1,
    stderr: `error: ${join(directory, 'label.peelpress')}: the file is damaged or is not a Peelpress document\n`,
  });
});
