import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { extractPdfText, rasterizePdf } from '../support/pdf';
import { attachTable, readBenchmarkDocument } from '../../scripts/benchmark/benchmarkDocuments';
import { createCsvFile, createXlsxFile } from '../../scripts/benchmark/productData';
import { collectFontFiles } from '../../scripts/hermes/collectFontFiles';
import { compileHermesJob } from '../../scripts/hermes/compileHermesJob';

const TABLE = [
  ['name', 'price', 'description', 'ean', 'url'],
  ['Crème brûlée', '€4,50', 'Größe "M"', '400638133393', 'https://example.com/1'],
  ['玉露 Tea', '¥980', '京都宇治産の新茶。', '2001234567893', 'https://example.com/茶'],
];

for (const dataFile of [createCsvFile(TABLE), createXlsxFile(TABLE)]) {
  void test(`the engine on Hermes merges ${dataFile.fileName}`, async (context) => {
    const document = readBenchmarkDocument('ean13-qr');
    const fontFiles = await collectFontFiles([attachTable(document, TABLE)]);
    const runJob = await compileHermesJob('exportRun', { document, dataFile, fontFiles, includeFile: true });
    const { file } = runJob().result;
    assert.ok(file);

    await context.test('its PDF holds the Latin and CJK text', async () => {
      assert.match(await extractPdfText(file), /Crème brûlée.*Größe "M".*玉露 Tea.*京都宇治産の新茶。/s);
    });

    await context.test('its barcodes decode to their rows', async () => {
      const codes = await decodeBarcodes(await rasterizePdf(file, { dpi: 300 }), { tryDownscale: false });
      assert.deepEqual(codes.map(({ text }) => text).sort(), [
        '2001234567893',
        '4006381333931',
        'https://example.com/1',
        'https://example.com/茶',
      ]);
    });
  });
}
