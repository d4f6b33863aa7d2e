import { buildDocument } from '../../../test/support/documents';
import { getDocumentStock } from '../../catalog/stocks';
import { createRecordSet } from '../merge/records';
import { DEFAULT_EXPORT_OPTIONS } from './exportOptions';
import { planExport } from './exportPlan';

const FIVE_ROWS = { headers: ['Name'], rows: [['A'], ['B'], ['C'], ['D'], ['E']] };
const BATCH = { format: 'batch-pdf', recordScope: { kind: 'all' } };

function planTestExport(documentFields, options, isPro = true) {
  const document = buildDocument(documentFields);
  return planExport({
    document,
    stock: getDocumentStock(document),
    records: createRecordSet(document.dataSource, { outputDate: new Date(0), formatDate: String }),
    options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
    isPro,
  });
}

describe('records', () => {
  it('leaves out deselected rows and skipped records', () => {
    const dataSource = { ...FIVE_ROWS, deselectedRows: [1] };
    const { plan } = planTestExport({ dataSource }, { ...BATCH, skippedRecordIndexes: [3] });
    expect(plan.recordIndexes).toEqual([0, 2, 4]);
  });

  it('includes both ends of a range', () => {
    const recordScope = { kind: 'range', firstIndex: 1, lastIndex: 3 };
    expect(planTestExport({ dataSource: FIVE_ROWS }, { ...BATCH, recordScope }).plan.recordIndexes).toEqual([1, 2, 3]);
  });

  it('takes the current record for a format that holds one label', () => {
    const { plan } = planTestExport(
      { dataSource: FIVE_ROWS },
      { ...BATCH, format: 'png', recordIndex: 2, copyCount: 9 },
    );
    expect(plan).toMatchObject({ recordIndexes: [2], labelCount: 1 });
  });
});

describe('pages', () => {
  it('counts the labels and sheets of a run with copies and skipped cells', () => {
    const fields = { stockId: 'avery-l7160', dataSource: FIVE_ROWS };
    const { plan } = planTestExport(fields, { ...BATCH, copyCount: 4, skipCount: 5 });
    expect(plan).toMatchObject({ labelCount: 20, pageCount: 2, pageSize: { w: 210, h: 297 } });
  });

  it('grids a roll design on plain paper with cut lines', () => {
    const { plan } = planTestExport({ stockId: 'dymo-99010', die: { w: 89, h: 28 } }, { plainPaper: 'letter' });
    expect(plan.stock).toMatchObject({ pageW: 215.9, pageH: 279.4, cols: 2, rows: 8, cutLines: true });
  });

  it('keeps a sheet stock when plainPaper is set', () => {
    expect(planTestExport({ stockId: 'avery-l7160' }, { plainPaper: 'letter' }).plan.stock.id).toBe('avery-l7160');
  });

  it('reports a design that is larger than its cell', () => {
    expect(planTestExport({ stockId: 'avery-5167' }, { format: 'print' }).plan.isCropped).toBe(true);
  });
});

describe('render options', () => {
  it.each([
    [{ format: 'png', dpi: 254 }, expect.closeTo(0.1, 9)],
    [{ format: 'zpl', zplDpi: 203 }, 0.125],
    [{ format: 'pdf', dpi: 300 }, undefined],
  ])('uses the dot pitch of %j', (options, expected) => {
    expect(planTestExport({}, options).plan.renderOptions.dotPitch).toEqual(expected);
  });

  it('validates GS1 data only with Pro', () => {
    const plans = [true, false].map((isPro) => planTestExport({}, { format: 'pdf' }, isPro).plan);
    expect(plans.map((plan) => plan.renderOptions.validateGs1)).toEqual([true, false]);
  });
});

describe('refusals', () => {
  it('accepts a run of exactly 100,000 labels', () => {
    expect(planTestExport({ dataSource: FIVE_ROWS }, { ...BATCH, copyCount: 20_000 }).status).toBe('ok');
  });

  it('refuses copies that take the run past 100,000 labels', () => {
    const { refusal } = planTestExport({ dataSource: FIVE_ROWS }, { ...BATCH, copyCount: 20_001 });
    expect(refusal).toEqual({ code: 'tooManyLabels', maxCount: 100_000 });
  });

  it('refuses an image of more than 50 megapixels', () => {
    const { refusal } = planTestExport({ die: { w: 200, h: 150 } }, { format: 'png', dpi: 1200 });
    expect(refusal).toEqual({ code: 'tooManyPixels', maxMegapixels: 50 });
  });

  it.each([
    [3, 1],
    [-1, 2],
    [0, 5],
  ])('refuses the range %i to %i of five records', (firstIndex, lastIndex) => {
    const recordScope = { kind: 'range', firstIndex, lastIndex };
    const { refusal } = planTestExport({ dataSource: FIVE_ROWS }, { ...BATCH, recordScope });
    expect(refusal).toEqual({ code: 'invalidRange', recordCount: 5 });
  });

  it('refuses a run whose rows are all deselected', () => {
    const dataSource = { ...FIVE_ROWS, deselectedRows: [0, 1, 2, 3, 4] };
    expect(planTestExport({ dataSource }, BATCH).refusal).toEqual({ code: 'noLabels' });
  });

  it('refuses a bad quantity and names its row', () => {
    const dataSource = { headers: ['Qty'], rows: [['2'], ['x']], quantityColumn: 'Qty' };
    expect(planTestExport({ dataSource }, BATCH).refusal).toEqual({
      code: 'invalidQuantities',
      problems: [{ code: 'invalidQuantity', rowIndex: 1, value: 'x' }],
    });
  });
});
