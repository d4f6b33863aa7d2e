import fc from 'fast-check';
import { buildDocument } from '../../../test/support/documents';
import { LIMITS } from '../limits';
import { parseLabelFile, serializeLabelFile } from './labelFile';

const imageDocument = buildDocument({ elements: [{ type: 'image', assetPath: 'assets/photo.png' }] });

function parseFields(fields) {
  return parseLabelFile(JSON.stringify({ ...imageDocument, ...fields }));
}

describe('serializeLabelFile', () => {
  it('writes the preview first, and the assets as base64', () => {
    const assets = { 'assets/photo.png': Uint8Array.of(255, 0) };

    const text = serializeLabelFile({ document: imageDocument, assets, preview: Uint8Array.of(1, 2, 3) });

    expect(text).toMatch(/^{"preview":"AQID","schemaVersion":1,.*"assets":{"assets\/photo.png":"\/wA="}}$/);
  });

  it('round-trips random documents, images and previews', () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const text = fc.oneof(fc.string(), fc.string({ unit: codeUnit }));
    // JSON has no negative zero.
    const coordinate = fc.double({ min: -1000, max: 1000, noNaN: true }).filter((value) => !Object.is(value, -0));
    const element = fc.record({
      type: fc.constantFrom('text', 'shape', 'barcode', 'qr', 'table'),
      x: coordinate,
      rotation: coordinate,
      content: text,
      payload: text,
      rows: fc.array(fc.array(text)),
    });
    const fields = fc.record({
      name: text,
      elements: fc.array(element).map((elements) => [...elements, { type: 'image', assetPath: 'a.png' }]),
      dataSource: fc.option(fc.record({ headers: fc.array(text), rows: fc.array(fc.array(text)) })),
    });

    const property = fc.property(fields, fc.uint8Array(), fc.option(fc.uint8Array()), (input, image, preview) => {
      const file = { document: buildDocument(input), assets: { 'a.png': image }, preview };
      expect(parseLabelFile(serializeLabelFile(file))).toEqual({ status: 'ok', ...file });
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('parseLabelFile', () => {
  it('fills in the fields that a minimal file omits', () => {
    const { cjkFont, outputSerials, ...minimalFields } = buildDocument();

    expect(parseLabelFile(JSON.stringify(minimalFields))).toMatchObject({
      status: 'ok',
      document: { cjkFont: 'noto-sans-sc', outputSerials: [] },
      assets: {},
      preview: null,
    });
  });

  it('expands short hex colours', () => {
    const element = {
      ...imageDocument.elements[0],
      stroke: { color: '#F80', width: 1 },
      shadow: { dx: 1, dy: 1, blur: 1, color: '#0008' },
    };

    expect(parseFields({ elements: [element] }).document.elements).toMatchObject([
      { stroke: { color: '#FF8800' }, shadow: { color: '#00000088' } },
    ]);
  });

  it('ignores a byte-order mark', () => {
    expect(parseLabelFile(`\uFEFF${JSON.stringify(imageDocument)}`).status).toBe('ok');
  });

  it.each(['', 'null', '[]', 'Name,Price', '{"schemaVersion":1,"id":"a'])('reports %j as damaged', (text) => {
    expect(parseLabelFile(text)).toEqual({ status: 'damaged' });
  });

  it('reports an unknown element as damage instead of dropping it', () => {
    expect(parseFields({ elements: [{ type: 'video' }] })).toEqual({ status: 'damaged' });
  });

  it('reports an asset that is not base64 as damage', () => {
    expect(parseFields({ assets: { 'assets/photo.png': '%%%' } })).toEqual({ status: 'damaged' });
  });

  it('reports a higher schemaVersion whatever the other fields hold', () => {
    expect(parseLabelFile('{"schemaVersion":2,"pages":[]}')).toEqual({ status: 'newerVersion' });
  });

  it.each(['../a.png', 'assets/../../a.png', '/a.png', '..\\a.png', 'file:///a.png', '%2e%2e/a.png'])(
    'refuses the assetPath %s',
    (assetPath) => {
      expect(parseFields({ elements: [{ ...imageDocument.elements[0], assetPath }] })).toEqual({ status: 'damaged' });
    },
  );

  it('refuses an id that is a path', () => {
    expect(parseFields({ id: '../other' })).toEqual({ status: 'damaged' });
  });

  it('drops an asset that no element references', () => {
    expect(parseFields({ assets: { '../a.png': 'AQID' } }).assets).toEqual({});
  });

  it('measures the size limit in UTF-8 bytes', () => {
    const text = '茶'.repeat(Math.ceil(LIMITS.documentFileBytes / 3));

    expect(parseLabelFile(text)).toEqual({ status: 'tooLarge' });
  });
});
