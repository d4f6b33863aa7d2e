import { loadNodeResources } from '../../../scripts/support/nodeResources';
import { buildDocument } from '../../../test/support/documents';
import { TEST_DATES } from '../../../test/support/render';
import { createRecordSet } from '../merge/records';
import { checkRecords } from './checkRecords';

const document = buildDocument({
  elements: [
    { type: 'text', content: '{{Name}}' },
    { type: 'barcode', payload: '{{Code}}' },
  ],
  dataSource: {
    headers: ['Name', 'Code'],
    rows: [
      ['', '4006381333931'],
      ['Plum', '4006381333932'],
      ['', '4006381333931'],
    ],
  },
});

async function summarizeCheck(fields) {
  const records = createRecordSet(document.dataSource, TEST_DATES);
  const groups = await checkRecords({ document, records, resources: await loadNodeResources(document), ...fields });
  return groups.map(({ occurrences, ...group }) => ({
    ...group,
    recordIndexes: occurrences.map(({ recordIndex }) => recordIndex),
  }));
}

it('groups the problems by element and kind, errors first', async () => {
  expect(await summarizeCheck({ recordIndexes: [0, 1, 2] })).toEqual([
    { code: 'invalidPayload', elementId: 'element-1', severity: 'error', recordIndexes: [1] },
    { code: 'emptyField', elementId: 'element-0', severity: 'warning', recordIndexes: [0, 2] },
  ]);
});

it('checks only the given records, under their index in the full run', async () => {
  expect(await summarizeCheck({ recordIndexes: [2] })).toMatchObject([{ code: 'emptyField', recordIndexes: [2] }]);
});

it('rejects when it is aborted', async () => {
  await expect(summarizeCheck({ recordIndexes: [0], signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
