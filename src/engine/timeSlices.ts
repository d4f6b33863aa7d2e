/** React Native fires timers once per frame, so a slice that ends just within a frame leaves the least idle time. */
const SLICE_MILLISECONDS = 14;
const PROGRESS_INTERVAL_MILLISECONDS = 100;
const ABORT_ERROR_NAME = 'AbortError';

export interface SliceOptions {
  signal?: AbortSignal;
  /** Called about ten times a second, and always with the full count at the end. */
  onProgress?: (completedCount: number) => void;
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === ABORT_ERROR_NAME;
}

/** React Native's `AbortSignal` has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('The operation was aborted.'), { name: ABORT_ERROR_NAME });
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processIndex` for 0 to `count` − 1 and yields to the event loop before each slice. Rejects with an AbortError. */
export async function runInSlices(
  count: number,
  processIndex: (index: number) => void,
  { signal, onProgress }: SliceOptions = {},
): Promise<void> {
  let index = 0;
  let progressTime = Date.now();
  while (index < count) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    const deadline = Date.now() + SLICE_MILLISECONDS;
    do {
      processIndex(index++);
    } while (index < count && Date.now() < deadline);
    if (index === count || Date.now() - progressTime >= PROGRESS_INTERVAL_MILLISECONDS) {
      progressTime = Date.now();
      onProgress?.(index);
    }
  }
  throwIfAborted(signal);
}
