import { buildDocument } from '../../../test/support/documents';
import { listTemplateFeatures } from './templateFeatures';

const EMPTY_SOURCE = { fileName: '', headers: [], rows: [] };
const RULE = { field: 'Allergens', op: 'notEmpty', value: '', action: 'show' };

it('lists no feature for a label of plain text', () => {
  expect(listTemplateFeatures(buildDocument({ elements: [{ type: 'text' }] }))).toEqual([]);
});

it.each([
  ['data', { dataSource: { ...EMPTY_SOURCE, headers: ['Name'], rows: [['Fig']] } }],
  ['serials', { dataSource: { ...EMPTY_SOURCE, serial: { start: 1, step: 1, pad: 4, prefix: 'A-' } } }],
  ['rules', { elements: [{ type: 'text', rules: [RULE] }] }],
  ['tables', { elements: [{ type: 'table' }] }],
  ['spotLayers', { spotLayers: [{ id: 'foil', kind: 'foil', name: 'Foil' }] }],
])('lists only %s for a label that uses nothing else', (expectedFeature, content) => {
  expect(listTemplateFeatures(buildDocument(content))).toEqual([expectedFeature]);
});
