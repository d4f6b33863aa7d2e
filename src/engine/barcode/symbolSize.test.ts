import { buildElement } from '../../../test/support/documents';
import { renderElement } from '../../../test/support/render';
import { SYMBOLOGY_IDS } from '../document/elementSchema';
import { SYMBOLOGIES } from './symbologies';
import { getFillingModuleWidth, getNominalBoxSize } from './symbolSize';

const CONTEXT = {
  document: { dataSource: null },
  record: { index: 0, rowIndex: null, getValue: () => '' },
  options: {},
};

describe('getNominalBoxSize', () => {
  it('gives an EAN-13 its standard width of 37.29 mm', () => {
    expect(getNominalBoxSize(buildElement({ type: 'barcode' }), CONTEXT)).toEqual({ w: expect.closeTo(37.29), h: 26 });
  });

  it('gives a QR a square with its quiet zones', () => {
    expect(getNominalBoxSize(buildElement({ type: 'qr', payload: 'BIN-0042' }), CONTEXT)).toEqual({ w: 14.5, h: 14.5 });
  });

  it('sizes an invalid payload like the sample', () => {
    expect(getNominalBoxSize(buildElement({ type: 'barcode', payload: '?' }), CONTEXT).w).toBeCloseTo(37.29);
  });

  it.each(SYMBOLOGY_IDS)('gives a box in which %s has its nominal module width', async (symbology) => {
    const { samplePayload, nominalModuleWidth } = SYMBOLOGIES[symbology];
    const fields = { type: 'barcode', symbology, payload: samplePayload, moduleWidth: 5 };
    const { item } = await renderElement({ ...fields, ...getNominalBoxSize(buildElement(fields), CONTEXT) });
    expect(item.nodes[0].moduleWidth).toBeCloseTo(nominalModuleWidth, 6);
  });
});

describe('getFillingModuleWidth', () => {
  it.each([
    [45.2, 0.4],
    [10, 0.264],
    [200, 0.66],
  ])('gives an EAN-13 in a %d mm box modules of %d mm', (w, moduleWidth) => {
    expect(getFillingModuleWidth(buildElement({ type: 'barcode', w }), CONTEXT)).toBeCloseTo(moduleWidth, 6);
  });
});
