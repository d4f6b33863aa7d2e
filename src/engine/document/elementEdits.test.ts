import { buildDocument, buildElement } from '../../../test/support/documents';
import { addElement, changeElement, removeElement, reorderElement, sortElements } from './elementEdits';

const document = buildDocument({
  elements: [
    { type: 'text', id: 'front', z: 9 },
    { type: 'shape', id: 'back', z: 2 },
    { type: 'qr', id: 'middle', z: 5 },
  ],
});
const [text, shape] = document.elements;

function getStackOrder({ elements }) {
  return sortElements(elements).map(({ id }) => id);
}

it('adds an element in front of the others', () => {
  const edited = addElement(document, buildElement({ type: 'shape', id: 'added' }));
  expect(getStackOrder(edited)).toEqual(['back', 'middle', 'front', 'added']);
});

it('removes an element', () => {
  expect(getStackOrder(removeElement(document, 'middle'))).toEqual(['back', 'front']);
});

it('applies changes to the current version of an element', () => {
  const edited = changeElement(changeElement(document, text, { content: 'Fig' }), text, { size: 20 });
  expect(edited.elements[0]).toMatchObject({ content: 'Fig', size: 20 });
});

it('keeps the identity of the elements that a change does not touch', () => {
  expect(changeElement(document, text, { content: 'Fig' }).elements[1]).toBe(shape);
});

it('returns the same document for a change that alters nothing', () => {
  expect(changeElement(document, text, { content: 'Text' })).toBe(document);
});

it('moves an element to an index of the stack', () => {
  expect(getStackOrder(reorderElement(document, 'back', 2))).toEqual(['middle', 'front', 'back']);
});

it.each([-1, 3])('ignores the stack index %i, which is out of range', (targetIndex) => {
  expect(reorderElement(document, 'middle', targetIndex)).toBe(document);
});
