import { buildDocument } from '../../../test/support/documents';
import { buildPlan, findProblems } from '../../../test/support/plans';
import { listErrorOverrides } from './errorOverrides';

const VALID = '4006381333931';
const WRONG_DIGIT = '4006381333932';
const TOO_SHORT = '4006';

async function listOverrides(values, options = {}) {
  const document = buildDocument({
    elements: [
      { type: 'barcode', payload: '{{Code}}' },
      { type: 'text', x: 0 },
    ],
    dataSource: { headers: ['Code'], rows: values.map((value) => [value]) },
  });
  return listErrorOverrides(buildPlan(document, options), await findProblems(document, options));
}

it('offers nothing for a run that has only warnings', async () => {
  expect(await listOverrides([VALID, VALID])).toEqual([]);
});

it('offers only the correction for one label with a wrong check digit', async () => {
  expect(await listOverrides([WRONG_DIGIT])).toMatchObject([
    {
      options: { correctCheckDigits: true, skippedRecordIndexes: [] },
      corrections: [{ value: WRONG_DIGIT, correctedValue: VALID }],
    },
  ]);
});

it('offers nothing when every record has another error', async () => {
  expect(await listOverrides([TOO_SHORT, TOO_SHORT])).toEqual([]);
});

it('offers skipping before correcting in a run', async () => {
  expect(await listOverrides([VALID, WRONG_DIGIT])).toMatchObject([
    { options: { correctCheckDigits: false, skippedRecordIndexes: [1] } },
    { options: { correctCheckDigits: true, skippedRecordIndexes: [] } },
  ]);
});

it('skips the records that a correction cannot solve', async () => {
  expect(await listOverrides([TOO_SHORT, WRONG_DIGIT])).toMatchObject([
    { options: { correctCheckDigits: true, skippedRecordIndexes: [0] }, skippedRecordCount: 1 },
  ]);
});

it('lists a repeated number once', async () => {
  const [{ corrections }] = await listOverrides([WRONG_DIGIT, WRONG_DIGIT]);
  expect(corrections).toHaveLength(1);
});

it('adds to an earlier override', async () => {
  const options = { skippedRecordIndexes: [0], correctCheckDigits: true };
  expect(await listOverrides([TOO_SHORT, WRONG_DIGIT, TOO_SHORT], options)).toMatchObject([
    { options: { correctCheckDigits: true, skippedRecordIndexes: [0, 2] } },
  ]);
});
