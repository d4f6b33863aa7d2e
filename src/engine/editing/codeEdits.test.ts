import { buildElement } from '../../../test/support/documents';
import { getRoundedBox, prepareEdit } from '../../../test/support/editing';
import { SYMBOLOGY_IDS } from '../document/elementSchema';
import { changeModuleWidth, changeSymbology, enlargeCode, findReplaceableRange } from './codeEdits';

const EAN13_SAMPLE = '2001234567893';

describe('changeSymbology', () => {
  it.each([
    ['replaces a sample', 'ean13', EAN13_SAMPLE, 'code39', 'ABC123'],
    ['keeps a valid payload', 'ean13', '4006381333931', 'code128', '4006381333931'],
    ['keeps a typed payload that becomes invalid', 'code128', 'BIN-42', 'ean13', 'BIN-42'],
    ['keeps a token', 'ean13', '{{Code}}', 'upca', '{{Code}}'],
    ['pads a GTIN for a longer symbology', 'ean13', '4006381333931', 'itf14', '04006381333931'],
    ['removes that padding again', 'itf14', '04006381333931', 'ean13', '4006381333931'],
    ['keeps a GTIN that is too long', 'ean13', '4006381333931', 'upca', '4006381333931'],
  ])('%s', async (_, symbology, payload, newSymbology, expectedPayload) => {
    const { element, context } = await prepareEdit({ type: 'barcode', symbology, payload });
    expect(changeSymbology(element, newSymbology, context).payload).toBe(expectedPayload);
  });

  it.each(SYMBOLOGY_IDS)('fits the %s sample on a 50 × 30 mm label', async (symbology) => {
    const { element, context, renderEdit } = await prepareEdit({ type: 'barcode', payload: EAN13_SAMPLE, w: 31 });
    expect(renderEdit(changeSymbology(element, symbology, context)).codes).toEqual([]);
  });
});

describe('changeModuleWidth', () => {
  it('fits the box to the 113 modules of an EAN-13', async () => {
    const { element, context } = await prepareEdit({ type: 'barcode' });
    expect(getRoundedBox(changeModuleWidth(element, 0.3, context))).toEqual([8.05, 11, 33.9, 16]);
  });
});

describe('enlargeCode', () => {
  const DIE = { shape: 'rect', w: 50, h: 30, safeInset: 2 };
  const barcode = buildElement({ type: 'barcode', w: 20 });

  it.each([
    ['stays in the safe area when that is enough', 40, [2, 11, 46, 16]],
    ['crosses the safe line when it must', 48, [0, 11, 50, 16]],
  ])('%s', (_, minWidth, expectedBox) => {
    expect(getRoundedBox(enlargeCode(barcode, { w: minWidth, h: 4 }, DIE))).toEqual(expectedBox);
  });

  it('returns null for a symbol that is wider than the label', () => {
    expect(enlargeCode(barcode, { w: 51, h: 4 }, DIE)).toBeNull();
  });
});

describe('findReplaceableRange', () => {
  it.each([
    ['ean13', '4006381333931', { start: 0, end: 13 }],
    ['ean13', '4006381', undefined],
    ['gs1-128', '(01)09521234000013', { start: 4, end: 18 }],
    ['code128', 'BIN-', undefined],
  ])('of the %s payload %s is %j', (symbology, payload, expectedRange) => {
    expect(findReplaceableRange(buildElement({ type: 'barcode', symbology, payload }))).toEqual(expectedRange);
  });
});
