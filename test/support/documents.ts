import { elementSchema } from '../../src/engine/document/elementSchema';
import { documentSchema } from '../../src/engine/document/schema';

const ELEMENT_DEFAULTS = {
  text: { x: 3, y: 3, w: 44, h: 8, content: 'Text', size: 12 },
  shape: { x: 5, y: 5, w: 20, h: 10 },
  image: { x: 5, y: 5, w: 20, h: 20, assetPath: 'assets/photo.png' },
  barcode: { x: 3, y: 11, w: 44, h: 16, symbology: 'ean13', payload: '4006381333931' },
  qr: { x: 14, y: 4, w: 22, h: 22, payload: 'https://example.com' },
  table: { x: 3, y: 3, w: 44, h: 24, columns: [{ width: 44, align: 'left' }], rows: [['Cell']] },
};

/** Builds a valid element of `fields.type` that fits the default die of `buildDocument`. */
export function buildElement(fields, index = 0) {
  return elementSchema.parse({ id: `element-${index}`, z: index, ...ELEMENT_DEFAULTS[fields.type], ...fields });
}

/** Builds a valid 50 × 30 mm document. Elements get the ids `element-0`, `element-1`, … from back to front. */
export function buildDocument({ elements = [], die = {}, dataSource = undefined, ...fields } = {}) {
  return documentSchema.parse({
    schemaVersion: 1,
    id: 'document-1',
    name: 'Test label',
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    unit: 'mm',
    stockId: 'custom',
    die: { shape: 'rect', w: 50, h: 30, ...die },
    elements: elements.map(buildElement),
    dataSource: dataSource && { fileName: 'data.csv', headers: [], rows: [], ...dataSource },
    ...fields,
  });
}

export function buildSolidFill(color) {
  return { kind: 'solid', stops: [{ color, pos: 0 }] };
}
