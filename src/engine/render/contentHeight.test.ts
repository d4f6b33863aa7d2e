import { loadNodeResources } from '../../../scripts/support/nodeResources';
import { buildDocument } from '../../../test/support/documents';
import { TEST_DATES } from '../../../test/support/render';
import { createRecordSet } from '../merge/records';
import { measureContentHeight } from './contentHeight';

/** A font size of 10 mm, at which a glyph is 6 mm wide and a line is 12 mm tall. */
const STYLE = { font: 'ibm-plex-mono', size: 720 / 25.4, w: 30, h: 1 };

it.each([
  ['wrapped text at its full size', { type: 'text', content: 'Wild honey jar' }, 36],
  ['empty text as one line', { type: 'text', content: '' }, 12],
  ['arc text without wrapping', { type: 'text', content: 'Wild honey jar', arcRadius: 50 }, 12],
  ['the longest column of vertical text', { type: 'text', content: '茶\n宇治玉露', vertical: true }, 40],
  ['the rows of a table', { type: 'table', cellPadding: 1, rows: [['a'], ['b']] }, 28],
])('measures %s', async (_, fields, expectedHeight) => {
  const document = buildDocument({ elements: [{ ...STYLE, ...fields }] });
  const record = createRecordSet(null, TEST_DATES).getRecord(0);
  const context = { document, record, resources: await loadNodeResources(document) };
  expect(measureContentHeight(document.elements[0], context)).toBeCloseTo(expectedHeight);
});
