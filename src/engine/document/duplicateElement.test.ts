import { buildDocument, buildElement } from '../../../test/support/documents';
import { duplicateElement, getElementFeature } from './duplicateElement';
import { sortElements } from './elementEdits';

const document = buildDocument({ elements: [{ type: 'text', x: 3, y: 4, locked: true }, { type: 'shape' }] });
const elements = sortElements(duplicateElement(document, document.elements[0], 'copy').elements);

it('puts the copy directly in front of its original', () => {
  expect(elements.map(({ id }) => id)).toEqual(['element-0', 'copy', 'element-1']);
});

it('offsets and unlocks the copy', () => {
  expect(elements[1]).toMatchObject({ type: 'text', x: 4.5, y: 5.5, locked: false });
});

it.each([
  ['singleLabel', { type: 'text' }],
  ['tables', { type: 'table' }],
  ['rules', { type: 'text', rules: [{ field: 'Name', op: 'empty', action: 'hide' }] }],
  ['spotLayers', { type: 'shape', layer: 'foil' }],
])('needs the feature %s for %j', (feature, fields) => {
  expect(getElementFeature(buildElement(fields))).toBe(feature);
});
