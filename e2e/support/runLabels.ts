import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { shelfEdge } from '../../src/catalog/templates/business/shelfEdge';
import { ssccCarton } from '../../src/catalog/templates/shipping/ssccCarton';
import type { Template } from '../../src/catalog/templates/template';
import { documentSchema, type DocumentInput, type LabelDocument } from '../../src/engine/document/schema';

const PRODUCTS = [
  ['Wildflower Honey', '340 g'],
  ['Sourdough Crisps', '120 g'],
  ['Smoked Paprika', '75 g'],
  ['Green Olives', '200 g'],
  ['Fig Chutney', '210 g'],
  ['Sea Salt Flakes', '250 g'],
  ['Almond Butter', '285 g'],
];

/** Replaces each sample text of `template` that is a key of `tokens`. */
export function mergeTemplate(
  template: Template,
  tokens: Record<string, string>,
  dataSource: DocumentInput['dataSource'],
): LabelDocument {
  const json = Object.entries(tokens).reduce(
    (text, [sample, token]) => text.replaceAll(sample, token),
    JSON.stringify(createEnglishTemplateDocument(template)),
  );
  return documentSchema.parse({ ...JSON.parse(json), dataSource });
}

/** A row is a name, a size and an EAN. `changedRows` replaces the rows at its indexes. */
export function createShelfRun(rowCount: number, changedRows: Record<number, string[]> = {}): LabelDocument {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => changedRows[index] ?? [...PRODUCTS[index % PRODUCTS.length], String(204173501104 + index)],
  );
  return mergeTemplate(
    shelfEdge,
    { 'Wildflower Honey': '{{Name}}', '340 g': '{{Size}}', '2041735011044': '{{EAN}}' },
    { fileName: 'products.csv', headers: ['Name', 'Size', 'EAN'], rows },
  );
}

export function createCartonRun(serialCount: number): LabelDocument {
  const serial = { prefix: '39521234', start: 1, step: 1, pad: 9, checkDigit: true };
  return mergeTemplate(
    ssccCarton,
    { '395212345000018472': '{{serial}}' },
    { fileName: '', headers: [], rows: [], serial, serialCount },
  );
}
