import fc from 'fast-check';
import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { buildDocument } from '../../../test/support/documents';
import { getRunTexts, renderDocument, renderElement } from '../../../test/support/render';
import { getBarcodeRectangles } from '../barcode/barcodePath';
import { SYMBOLOGIES } from '../barcode/symbologies';
import { encodeLabelImage } from '../export/raster/encodeLabelImage';
import { getNodeBounds, getSymbolBox } from './nodeBounds';

const CODE_TYPES = Object.keys(SYMBOLOGIES);
const DOTS_203_DPI = { dotPitch: 0.125 };

function buildCodeFields(codeType, fields = {}) {
  const typeFields = codeType === 'qr' ? { type: 'qr' } : { type: 'barcode', symbology: codeType };
  return { ...typeFields, payload: SYMBOLOGIES[codeType].samplePayload, x: 5, y: 5, w: 60, h: 20, ...fields };
}

async function renderCode(codeType, fields, options = {}) {
  const rendering = await renderElement(buildCodeFields(codeType, fields), options);
  return { ...rendering, symbol: rendering.item.nodes.find(({ kind }) => kind === 'bars' || kind === 'matrix') };
}

describe('module width', () => {
  it('centres the symbol and its quiet zones in the box', async () => {
    const { symbol } = await renderCode('ean13', { w: 43.9, moduleWidth: 0.3 });
    expect(getSymbolBox(symbol)).toMatchObject({ x: expect.closeTo(8.3), w: expect.closeTo(28.5) });
  });

  it('narrows a symbol that is too wide for its box', async () => {
    const { symbol } = await renderCode('ean13', { w: 33.9, moduleWidth: 0.33 });
    expect(symbol.moduleWidth).toBeCloseTo(0.3, 6);
  });

  it("raises a module width below the symbology's minimum", async () => {
    const { symbol } = await renderCode('ean13', { moduleWidth: 0.1 });
    expect(symbol.moduleWidth).toBe(0.264);
  });

  it('reports the smallest box when 30 letters do not fit 25 mm', async () => {
    const { diagnostics } = await renderCode('code128', { payload: 'A'.repeat(30), w: 25 });
    expect(diagnostics).toMatchObject([{ code: 'symbolDoesNotFit', minSize: { w: expect.closeTo(73.15) } }]);
  });

  it('reports a box that leaves the bars no height', async () => {
    expect((await renderCode('code128', { h: 0.5 })).codes).toEqual(['symbolDoesNotFit']);
  });

  it('keeps a GS1-128 with its quiet zones within 165 mm', async () => {
    const { symbol } = await renderCode('gs1-128', { payload: '(00)395212340000000014', w: 190, moduleWidth: 1.016 });
    expect(symbol.moduleWidth).toBe(0.9375);
  });

  it('fills the shorter side of the box with a QR and its quiet zone', async () => {
    const { symbol } = await renderCode('qr', { payload: 'BIN-0042', w: 39, h: 29 });
    expect(getSymbolBox(symbol)).toEqual({ x: 9, y: 4, w: 21, h: 21 });
  });

  it('reports a QR whose modules would be under 0.25 mm', async () => {
    const { diagnostics } = await renderCode('qr', { payload: 'BIN-0042', w: 7, h: 7 });
    expect(diagnostics).toMatchObject([{ code: 'symbolDoesNotFit', minSize: { w: 7.25, h: 7.25 } }]);
  });
});

describe('whole dots', () => {
  it.each([
    [45, 0.375, 35.625],
    [38, 0.25, 23.75],
  ])('gives an EAN-13 of 0.33 mm in a %d mm box modules of %d mm at 203 dpi', async (w, moduleWidth, symbolWidth) => {
    const { symbol } = await renderCode('ean13', { w, moduleWidth: 0.33 }, DOTS_203_DPI);
    expect([symbol.moduleWidth, getSymbolBox(symbol).w]).toEqual([moduleWidth, symbolWidth]);
  });

  it('reports a symbol that fits exactly but not in whole dots', async () => {
    const fields = { payload: 'A1', w: 16 };
    expect((await renderCode('code128', fields)).codes).toEqual([]);
    expect((await renderCode('code128', fields, DOTS_203_DPI)).codes).toEqual(['symbolDoesNotFit']);
  });

  it('steps an ITF-14 down when its rounded wide bars no longer fit', async () => {
    const { symbol } = await renderCode('itf14', { w: 53, moduleWidth: 0.375 }, DOTS_203_DPI);
    expect(symbol.moduleWidth).toBe(0.25);
  });

  it.each(CODE_TYPES)('puts every edge of %s on the dot grid', async (codeType) => {
    const fields = { w: 61.37, h: 19.71, moduleWidth: 0.37, background: '#ffffff' };
    const { symbol } = await renderCode(codeType, fields, DOTS_203_DPI);
    const dotCounts = getBarcodeRectangles(symbol).flatMap(({ x, y, w, h }) => [8 * x, 8 * y, 8 * w, 8 * h]);
    expect(dotCounts.filter((count) => Math.abs(count - Math.round(count)) > 1e-9)).toEqual([]);
  });
});

describe('appearance', () => {
  it.each([
    ['ean13', '400638133393', ['4', '006381', '333931']],
    ['ean8', '96385074', ['9638', '5074']],
    ['upca', '041234567891', ['0', '41234', '56789', '1']],
    ['upce', '01234565', ['0', '123456', '5']],
    ['gs1-128', '(00)39521234000000001', ['(00)395212340000000014']],
    ['code128', 'A\tB', ['A B']],
    ['datamatrix', 'Tea 茶', ['Tea 茶']],
  ])('sets the text of the %s %j as %j', async (codeType, payload, texts) => {
    expect(getRunTexts((await renderCode(codeType, { payload })).item)).toEqual(texts);
  });

  it('shortens Data Matrix text that would be too small to read', async () => {
    const { item } = await renderCode('datamatrix', { payload: 'https://example.com/products/1', w: 10 });
    expect(getRunTexts(item)).toEqual(['https://ex…']);
  });

  it('warns about Data Matrix text that no font has', async () => {
    const { diagnostics } = await renderCode('datamatrix', { payload: 'Tea 🍵' });
    expect(diagnostics).toMatchObject([{ code: 'missingGlyph', character: '🍵' }]);
  });

  it('gives the bars the whole height without text', async () => {
    const { item } = await renderCode('code128', { showText: false });
    expect(item.nodes).toMatchObject([{ kind: 'bars', y: 0, height: 20 }]);
  });

  it('starts a GS1-128 SSCC with FNC1 and encodes it in 156 modules', async () => {
    const { symbol } = await renderCode('gs1-128', { payload: '(00)395212340000000014' });
    expect(symbol.widths.slice(6, 12)).toEqual([4, 1, 1, 1, 3, 1]);
    expect(symbol.widths.reduce((sum, width) => sum + width)).toBe(156);
  });

  it('extends the six guard bars of an EAN-13 by five modules', async () => {
    const { symbol } = await renderCode('ean13', { moduleWidth: 0.5, showText: false });
    const guardBars = getBarcodeRectangles(symbol).filter(({ h }) => h === symbol.height + 2.5);
    expect(guardBars.map(({ x }) => (x - symbol.x) / 0.5)).toEqual([0, 2, 46, 48, 92, 94]);
  });

  it('frames an ITF-14 and its quiet zones with bearer bars of two modules', async () => {
    const { item, symbol } = await renderCode('itf14', { w: 70.25, moduleWidth: 0.5, showText: false });
    expect(getSymbolBox(symbol)).toEqual({ x: 5, y: 1, w: 60.25, h: 18 });
    expect(getNodeBounds(item.nodes)).toEqual({ x: 0, y: 0, w: 70.25, h: 20 });
  });

  it('paints the background over the whole box', async () => {
    const [background] = (await renderCode('ean13', { background: '#fff6e9' })).item.nodes;
    expect([background.fill.color.hex, getNodeBounds([background])]).toEqual(['#fff6e9', { x: 0, y: 0, w: 60, h: 20 }]);
  });

  it('draws the bars in the first colour of a gradient', async () => {
    const stops = [
      { color: '#102030', cmyk: [90, 70, 0, 80], pos: 0 },
      { color: '#ffffff', pos: 1 },
    ];
    const { symbol } = await renderCode('ean13', { fill: { kind: 'linear', stops } });
    expect(symbol.color).toEqual({ hex: '#102030', cmyk: [90, 70, 0, 80] });
  });

  it.each(CODE_TYPES)('keeps %s and its text inside a box that it fills', async (codeType) => {
    const { item } = await renderCode(codeType, { w: 45, h: 12, moduleWidth: 5 });
    const { x, y, w, h } = getNodeBounds(item.nodes);
    expect(Math.min(x, y, 45 - x - w, 12 - y - h)).toBeGreaterThan(-1e-6);
  });

  it('warns about a border 0.5 mm from the bars', async () => {
    const barcode = buildCodeFields('code128', { payload: 'A1', moduleWidth: 0.25, x: 10, y: 10, w: 19.25, h: 10 });
    const border = {
      type: 'shape',
      x: 12,
      y: 8,
      w: 15.25,
      h: 14,
      filled: false,
      stroke: { color: '#000000', width: 0.3 },
    };
    const { diagnostics } = await renderDocument(buildDocument({ elements: [barcode, border] }));
    expect(diagnostics).toEqual([{ elementId: 'element-0', code: 'quietZoneCovered' }]);
  });
});

describe('invalid payloads', () => {
  it('shows the typed digits under a grey placeholder', async () => {
    const { item, diagnostics } = await renderCode('ean13', { payload: '4006381333932' });
    expect(diagnostics).toMatchObject([{ code: 'invalidPayload', problem: { code: 'wrongCheckDigit' } }]);
    expect(item.nodes.map(({ fill }) => fill.color.hex)).toEqual(['#a8a8a8', '#a8a8a8']);
    expect(getRunTexts(item)).toEqual(['4', '006381', '333932']);
  });

  it.each(CODE_TYPES)('draws a placeholder for %s that no scanner reads', async (codeType) => {
    const document = buildDocument({ die: { w: 70 }, elements: [buildCodeFields(codeType, { payload: '' })] });
    const { displayList, resources } = await renderDocument(document);
    expect(await decodeBarcodes(encodeLabelImage(resources.skia, displayList, { format: 'png', dpi: 300 }))).toEqual(
      [],
    );
  });

  it.each(CODE_TYPES)('draws a symbol or reports an error for any %s payload and box', async (codeType) => {
    const unit = fc.constantFrom(...'0019Aa^>()-$ \t\u0000\u001dé茶', '\ud83c', '(01)', '(10)', '(8110)', '{{', '}}');
    const text = fc.oneof(fc.string({ unit, maxLength: 4 }), fc.string({ unit, maxLength: 20 }));
    const payload = fc.tuple(text, fc.constantFrom(1, 1, 1, 125, 20_000)).map(([part, count]) => part.repeat(count));
    const side = fc.constantFrom(0, 0.01, 8, 190);
    const options = fc.constantFrom({}, { ...DOTS_203_DPI, validateGs1: true, correctCheckDigits: true });

    const property = fc.asyncProperty(fc.record({ payload, w: side, h: side }), options, async (fields, options) => {
      const { item, symbol, codes } = await renderCode(codeType, fields, options);
      expect(codes.includes('invalidPayload') || codes.includes('symbolDoesNotFit')).toBe(symbol === undefined);
      expect(Object.values(item.bounds).every(Number.isFinite)).toBe(true);
    });
    await fc.assert(property, { seed: 20270304, numRuns: 40 });
  });
});
