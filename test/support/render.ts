import { loadNodeResources } from '../../scripts/support/nodeResources';
import { createRecordSet } from '../../src/engine/merge/records';
import { renderLabel } from '../../src/engine/render/renderLabel';
import { buildDocument } from './documents';

/** `{{date}}` reads 04/03/2027. */
export const TEST_DATES = {
  outputDate: new Date(2027, 2, 4),
  formatDate: (date) => date.toLocaleDateString('en-GB'),
};

export async function renderDocument(document, { recordIndex = 0, assets = {}, ...options } = {}) {
  const resources = await loadNodeResources(document, assets);
  const record = createRecordSet(document.dataSource, TEST_DATES).getRecord(recordIndex);
  return { ...renderLabel(document, record, resources, options), resources };
}

/** Renders a 200 × 200 mm label that holds one element of `fields`. */
export async function renderElement(fields, options = {}) {
  const document = buildDocument({ die: { w: 200, h: 200 }, elements: [fields] });
  const { displayList, diagnostics } = await renderDocument(document, options);
  const [item] = displayList.items;
  return { item, node: item.nodes.at(-1), diagnostics, codes: diagnostics.map(({ code }) => code) };
}

export function getGlyphs(run) {
  return run.sequences.flatMap((sequence) => sequence.glyphs);
}

/** Returns the text of each glyph run of `item`, without trailing spaces. A line of horizontal text is one run. */
export function getRunTexts(item) {
  const runs = item.nodes.flatMap((node) => (node.kind === 'text' ? node.runs : []));
  return runs.map((run) =>
    getGlyphs(run)
      .map((glyph) => glyph.text)
      .join('')
      .trimEnd(),
  );
}
