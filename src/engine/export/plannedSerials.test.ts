import { buildDocument } from '../../../test/support/documents';
import { buildPlan } from '../../../test/support/plans';
import { findRepeatedSerials, setSerialStart } from './plannedSerials';

function buildSerialDocument(textFields = {}) {
  return buildDocument({
    elements: [{ type: 'text', content: '{{serial}}', ...textFields }],
    dataSource: { serial: { start: 1, step: 1, pad: 0, prefix: '' }, serialCount: 5 },
    spotLayers: [{ id: 'foil', kind: 'foil', name: 'Foil' }],
    outputSerials: [{ prefix: '', first: 1, last: 3, step: 1 }],
  });
}

it('finds the serials of the planned records that were already output', () => {
  const plan = buildPlan(buildSerialDocument(), { skippedRecordIndexes: [0] });
  expect(findRepeatedSerials(plan)).toMatchObject({ count: 2, firstSerial: '2', lastSerial: '3' });
});

it('finds none once the run continues from the next serial', () => {
  const document = buildSerialDocument();
  const { start } = findRepeatedSerials(buildPlan(document)).continuation;
  expect(findRepeatedSerials(buildPlan(setSerialStart(document, start)))).toBeNull();
});

it.each([
  ['no element uses', { content: 'Text' }],
  ['only a hidden element uses', { hidden: true }],
  ['is on a spot layer that the output leaves out', { layer: 'foil' }],
])('ignores a serial that %s', (_description, textFields) => {
  expect(findRepeatedSerials(buildPlan(buildSerialDocument(textFields)))).toBeNull();
});
