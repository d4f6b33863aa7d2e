import { loadNodeResources } from '../../scripts/support/nodeResources';
import { createRecordSet } from '../../src/engine/merge/records';
import { renderLabel } from '../../src/engine/render/renderLabel';
import { buildDocument } from './documents';
import { TEST_DATES } from './render';

/** Builds a label with one element of `fields`. `renderEdit` renders an edited version of that element. */
export async function prepareEdit(fields, die = {}) {
  const document = buildDocument({ die, elements: [fields] });
  const record = createRecordSet(null, TEST_DATES).getRecord(0);
  const resources = await loadNodeResources(document);

  function renderEdit(element) {
    const { displayList, diagnostics } = renderLabel({ ...document, elements: [element] }, record, resources);
    return { item: displayList.items[0], codes: diagnostics.map(({ code }) => code) };
  }

  return { element: document.elements[0], context: { document, record, resources, options: {} }, renderEdit };
}

/** Returns `[x, y, w, h]`, rounded to 0.01 mm. */
export function getRoundedBox({ x, y, w, h }) {
  return [x, y, w, h].map((length) => Number(length.toFixed(2)) || 0);
}
