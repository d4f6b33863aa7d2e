import { createScene } from '../../src/engine/canvas/scene';
import { buildDocument } from './documents';
import { renderDocument } from './render';

/** Renders a document of `fields`, and returns it with its elements as the canvas shows them. */
export async function buildScene(fields) {
  const document = buildDocument(fields);
  const { displayList } = await renderDocument(document);
  return { document, scene: createScene(document.elements, displayList.items) };
}

/** Returns a matcher for an object with these numbers, to three decimals. */
export function matchNumbers(numbers) {
  return expect.objectContaining(
    Object.fromEntries(Object.entries(numbers).map(([key, value]) => [key, expect.closeTo(value, 3)])),
  );
}
