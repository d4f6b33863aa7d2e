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

it('reports progress after each slice', async () => {
  const onProgress = jest.fn();
  await runInSlices(7, createSlowProcessor().processIndex, { onProgress });
  expect(onProgress.mock.calls).toEqual([[3], [6], [7]]);
});

it('lets a timer abort the run between two slices', async () => {
  const { indexes, processIndex } = createSlowProcessor();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  const error = await runInSlices(7, processIndex, { signal: controller.signal }).catch((reason) => reason);
  expect(isAbortError(error)).toBe(true);
  expect(indexes).toEqual([0, 1, 2]);
});

it('processes nothing when the signal is already aborted', async () => {
  const processIndex = jest.fn();
  await expect(runInSlices(7, processIndex, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(processIndex).not.toHaveBeenCalled();
});
