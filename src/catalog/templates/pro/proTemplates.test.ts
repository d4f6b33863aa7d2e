import { createEnglishTemplateDocument, createSampleRecords } from '../../../../scripts/support/templateDocuments';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import { exportTestFile } from '../../../../test/support/export';
import { extractPdfText, getPdfPageSizes } from '../../../../test/support/pdf';
import { PRO_TEMPLATE_CASES } from '../../../../test/support/templates';
import { exportZpl, renderZpl } from '../../../../test/support/zpl';
import { doRulesPass } from '../../../engine/merge/rules';
import { listTemplateFeatures } from '../templateFeatures';
import { deliCounter } from './deliCounter';
import { merchandiseShelf } from './merchandiseShelf';
import { ssccPallet } from './ssccPallet';

function filterCases(feature) {
  return PRO_TEMPLATE_CASES.filter(([, document]) => listTemplateFeatures(document).includes(feature));
}

async function exportRecordText(template, recordIndex) {
  return extractPdfText(await exportTestFile(createEnglishTemplateDocument(template), { format: 'pdf', recordIndex }));
}

it.each(PRO_TEMPLATE_CASES)('%s uses a Pro feature', (_path, document) => {
  expect(listTemplateFeatures(document)).not.toEqual([]);
});

it.each(filterCases('rules'))('%s shows each conditional element in some sample record', (_path, document) => {
  const recordSet = createSampleRecords(document);
  const records = recordSet.getSelectedIndexes().map(recordSet.getRecord);
  expect(document.elements.filter(({ rules }) => !records.some((record) => doRulesPass(rules, record)))).toEqual([]);
});

describe.each(filterCases('spotLayers'))('%s', (_path, document) => {
  it('has an element on each spot layer but the automatic die line', () => {
    const emptyLayers = document.spotLayers.filter(({ id }) => !document.elements.some(({ layer }) => layer === id));
    expect(emptyLayers.map(({ kind }) => kind)).toEqual(['dieline']);
  });

  it('exports a separations page for the process art and for each spot layer', async () => {
    const pdf = await exportTestFile(document, { format: 'separations' });
    expect(await getPdfPageSizes(pdf)).toHaveLength(1 + document.spotLayers.length);
  });
});

describe('merchandiseShelf', () => {
  it('repeats each product by its quantity', () => {
    expect(createSampleRecords(createEnglishTemplateDocument(merchandiseShelf)).count).toBe(21);
  });

  it('prints the sale flash only for a product with a former price', async () => {
    expect(await exportRecordText(merchandiseShelf, 0)).toContain('SALE');
    expect(await exportRecordText(merchandiseShelf, 3)).not.toContain('SALE');
  });
});

describe('deliCounter', () => {
  it('prints the allergen line only for a dish with allergens', async () => {
    expect(await exportRecordText(deliCounter, 3)).toContain('Contains SESAME');
    expect(await exportRecordText(deliCounter, 2)).not.toContain('Contains');
  });

  it('prints a use-by date two days after the output date', async () => {
    expect(await exportRecordText(deliCounter, 0)).toContain('2027-03-06');
  });
});

describe('ssccPallet', () => {
  it('encodes consecutive SSCCs with their check digits in ZPL', async () => {
    const labels = await renderZpl(await exportZpl(createEnglishTemplateDocument(ssccPallet)));
    const scans = await Promise.all(labels.map((label) => decodeBarcodes(label)));
    const ssccs = scans
      .flat()
      .map(({ text }) => text)
      .filter((text) => text.startsWith('00'));
    expect(ssccs).toEqual(['00395260040000048012', '00395260040000048029', '00395260040000048036']);
  });
});
