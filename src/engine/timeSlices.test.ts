import { isAbortError, runInSlices } from './timeSlices';

/** Makes each processed index appear to take 10 ms. */
function createSlowProcessor() {
  const indexes = [];
  jest.spyOn(Date, 'now').mockImplementation(() => indexes.length * 10);
  return { indexes, processIndex: (index) => indexes.push(index) };
}

afterEach(() => jest.restoreAllMocks());

it('processes every index in order', async () => {
  const { indexes, processIndex } = createSlowProcessor();
  await runInSlices(7, processIndex);
  expect(indexes).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

it('reports progress every 100 ms and at the end', async () => {
  const onProgress = jest.fn();
  await runInSlices(25, createSlowProcessor().processIndex, { onProgress });
  expect(onProgress.mock.calls).toEqual([[10], [20], [25]]);
});

it('lets a timer abort the run between two slices', async () => {
  const { indexes, processIndex } = createSlowProcessor();
  const controller = new AbortController();
  const run = runInSlices(7, processIndex, { signal: controller.signal });
  setTimeout(() => controller.abort(), 0);
  expect(isAbortError(await run.catch((reason) => reason))).toBe(true);
  expect(indexes).toEqual([0, 1]);
});

it('processes nothing when the signal is already aborted', async () => {
  const processIndex = jest.fn();
  await expect(runInSlices(7, processIndex, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(processIndex).not.toHaveBeenCalled();
});
