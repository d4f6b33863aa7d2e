import { decodeBitmap } from '../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { buildDocument } from '../../../test/support/documents';
import { exportTestDocument, exportTestFile } from '../../../test/support/export';
import { extractPdfText } from '../../../test/support/pdf';

const FORMATS = ['print', 'png', 'jpeg', 'pdf', 'batch-pdf', 'separations', 'svg', 'zpl'];
const WRONG_EAN = { type: 'barcode', payload: '4006381333932' };
const SERIAL = { start: 1, step: 1, pad: 4, prefix: 'A-' };

function buildSerialDocument(serialCount) {
  return buildDocument({
    dataSource: { serial: SERIAL, serialCount },
    elements: [{ type: 'text', content: '{{serial}}' }],
  });
}

async function extractWords(pdf) {
  return (await extractPdfText(pdf)).split(/\s+/);
}

describe('files', () => {
  it.each([
    ['print', '玉露 1 2.pdf', 'application/pdf', '%PDF'],
    ['png', '玉露 1 2.png', 'image/png', '\x89PNG'],
    ['jpeg', '玉露 1 2.jpg', 'image/jpeg', 'JFIF'],
    ['pdf', '玉露 1 2.pdf', 'application/pdf', '%PDF'],
    ['batch-pdf', '玉露 1 2.pdf', 'application/pdf', '%PDF'],
    ['separations', '玉露 1 2.pdf', 'application/pdf', '%PDF'],
    ['svg', '玉露 1 2.svg', 'image/svg+xml', '<svg'],
    ['zpl', '玉露 1 2.zpl', 'text/plain', '^XA'],
  ])('%s is named %s and has the type %s', async (format, name, mimeType, signature) => {
    const { file } = await exportTestDocument(buildDocument({ name: '玉露 1/2' }), { format });

    expect(file).toMatchObject({ name, mimeType });
    expect(Buffer.from(file.bytes).toString('latin1', 0, 100)).toContain(signature);
  });

  it('names a CMYK PDF differently from the separations', async () => {
    const { file } = await exportTestDocument(buildDocument({ name: 'Wine' }), { format: 'pdf', colorMode: 'cmyk' });

    expect(file.name).toBe('Wine CMYK.pdf');
  });

  it('gives a 50 × 30 mm label as a 591 × 354 px PNG whose barcode decodes', async () => {
    const document = buildDocument({ elements: [{ type: 'text' }, { type: 'barcode', payload: '400638133393' }] });
    const png = await exportTestFile(document, { format: 'png' }, { isPro: false });

    expect(decodeBitmap(png)).toMatchObject({ width: 591, height: 354 });
    expect(await decodeBarcodes(png)).toEqual([{ format: 'EAN13', text: '4006381333931' }]);
  });

  it.each([
    ['jpeg', 600, 1181],
    ['png', 1200, 2362],
  ])('gives a %s at %i dpi a width of %i px', async (format, dpi, width) => {
    expect(decodeBitmap(await exportTestFile(buildDocument(), { format, dpi })).width).toBe(width);
  });

  it.each(['print', 'png', 'jpeg', 'pdf', 'batch-pdf', 'zpl'])('leaves spot layers out of %s', async (format) => {
    const spotLayers = [
      { id: 'foil', kind: 'foil', name: 'Foil' },
      { id: 'die', kind: 'dieline', name: 'Die line' },
    ];
    const withSpots = buildDocument({ spotLayers, elements: [{ type: 'text' }, { type: 'shape', layer: 'foil' }] });
    const withoutSpots = buildDocument({ elements: [{ type: 'text' }] });
    expect(await exportTestFile(withSpots, { format })).toEqual(await exportTestFile(withoutSpots, { format }));
  });
});

describe('diagnostics', () => {
  const mergedDocument = buildDocument({
    dataSource: {
      headers: ['EAN'],
      rows: [['4006381333931'], ['4006381333932'], ['2001234567893'], ['']],
      serial: SERIAL,
    },
    elements: [
      { type: 'barcode', payload: '{{EAN}}', showText: false },
      { type: 'text', content: '{{serial}}' },
    ],
  });

  it.each(FORMATS)('block %s on a wrong check digit, without a file', async (format) => {
    expect(await exportTestDocument(buildDocument({ elements: [WRONG_EAN] }), { format })).toEqual({
      status: 'blocked',
      diagnostics: [expect.objectContaining({ code: 'invalidPayload', elementId: 'element-0' })],
    });
  });

  it('do not block with the override, which outputs the right check digit', async () => {
    const png = await exportTestFile(buildDocument({ elements: [WRONG_EAN] }), {
      format: 'png',
      correctCheckDigits: true,
    });
    expect(await decodeBarcodes(png)).toEqual([{ format: 'EAN13', text: '4006381333931' }]);
  });

  it('do not block on a warning', async () => {
    const result = await exportTestDocument(buildDocument({ elements: [{ type: 'text', x: 0 }] }), { format: 'pdf' });
    expect(result).toMatchObject({ status: 'ok', diagnostics: [{ code: 'outsideSafeArea' }] });
  });

  it('name every failing record once, whatever the copy count', async () => {
    const { diagnostics } = await exportTestDocument(mergedDocument, { format: 'batch-pdf', copyCount: 3 });
    expect(diagnostics[0].occurrences.map((occurrence) => occurrence.recordIndex)).toEqual([1, 3]);
  });

  it('pass once the failing records are skipped, and the others keep their serials', async () => {
    const pdf = await exportTestFile(mergedDocument, { format: 'batch-pdf', skippedRecordIndexes: [1, 3] });
    expect(await extractWords(pdf)).toEqual(['A-0001', 'A-0003']);
  });

  it.each([
    ['pdf', 'ok'],
    ['png', 'blocked'],
  ])('are those of the output: a 31 mm EAN-13 in a 150 dpi %s is %s', async (format, status) => {
    const document = buildDocument({ elements: [{ type: 'barcode', w: 31 }] });
    expect((await exportTestDocument(document, { format, dpi: 150 })).status).toBe(status);
  });

  it.each([
    ['print', 'ok'],
    ['separations', 'blocked'],
  ])('of a spot layer count only where it is output: %s is %s', async (format, status) => {
    const spotLayers = [{ id: 'foil', kind: 'foil', name: 'Foil' }];
    const document = buildDocument({ spotLayers, elements: [{ ...WRONG_EAN, layer: 'foil' }] });
    expect((await exportTestDocument(document, { format })).status).toBe(status);
  });
});

describe('without Pro', () => {
  it('locks a second copy', async () => {
    const result = await exportTestDocument(buildDocument(), { format: 'print', copyCount: 2 }, { isPro: false });
    expect(result).toEqual({ status: 'locked', feature: 'sheets' });
  });

  it('prints one label of a document with Pro content', async () => {
    const document = buildDocument({
      dataSource: { serial: SERIAL, serialCount: 3 },
      spotLayers: [{ id: 'foil', kind: 'foil', name: 'Foil' }],
      elements: [
        { type: 'table', rows: [['{{serial}}']], rules: [{ field: 'serial', op: 'notEmpty', action: 'show' }] },
      ],
    });
    const pdf = await exportTestFile(document, { format: 'print', recordIndex: 1 }, { isPro: false });
    expect(await extractPdfText(pdf)).toBe('A-0002');
  });
});

describe('runs', () => {
  it('repeat each record before the next', async () => {
    const pdf = await exportTestFile(buildSerialDocument(2), { format: 'batch-pdf', copyCount: 2 });
    expect(await extractWords(pdf)).toEqual(['A-0001', 'A-0001', 'A-0002', 'A-0002']);
  });

  it('report the page size, the counts and the records that were output', async () => {
    const options = { format: 'print', recordScope: { kind: 'range', firstIndex: 1, lastIndex: 3 }, copyCount: 10 };
    expect((await exportTestDocument(buildSerialDocument(9), options)).plan).toMatchObject({
      pageSize: { w: 210, h: 297 },
      labelCount: 30,
      pageCount: 2,
      recordIndexes: [1, 2, 3],
    });
  });

  it('are refused past the label limit', async () => {
    expect(await exportTestDocument(buildSerialDocument(50_001), { format: 'zpl', copyCount: 2 })).toEqual({
      status: 'refused',
      refusal: { code: 'tooManyLabels', maxCount: 100_000 },
    });
  });

  it.each(['batch-pdf', 'zpl'])('count copies in the progress of %s', async (format) => {
    const onProgress = jest.fn();
    await exportTestFile(buildSerialDocument(3), { format, copyCount: 4 }, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(12);
  });

  it.each([
    ['records', 100_000, 1],
    ['copies', 1, 100_000],
  ])('stop among 100,000 %s at the first slice after an abort', async (_description, serialCount, copyCount) => {
    const controller = new AbortController();
    const request = { signal: controller.signal, onProgress: jest.fn(() => controller.abort()) };
    const run = exportTestDocument(buildSerialDocument(serialCount), { format: 'batch-pdf', copyCount }, request);

    await expect(run).rejects.toMatchObject({ name: 'AbortError' });
    expect(request.onProgress).toHaveBeenCalledTimes(1);
  });

  it('give no file after an abort that follows the last label', async () => {
    const controller = new AbortController();
    const request = { signal: controller.signal, onProgress: () => queueMicrotask(() => controller.abort()) };
    const run = exportTestDocument(buildDocument(), { format: 'png' }, request);
    await expect(run).rejects.toMatchObject({ name: 'AbortError' });
  });
});
