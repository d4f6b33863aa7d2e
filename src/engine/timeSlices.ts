const SLICE_MILLISECONDS = 25;
const ABORT_ERROR_NAME = 'AbortError';

export interface SliceOptions {
  signal?: AbortSignal;
  /** Called after each slice, and so always with the full count at the end. */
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

/** Calls `processIndex` for 0 to `count` − 1 and yields to the event loop between slices. Rejects with an AbortError. */
export async function runInSlices(
  count: number,
  processIndex: (index: number) => void,
  { signal, onProgress }: SliceOptions = {},
): Promise<void> {
  let index = 0;
  throwIfAborted(signal);
  while (index < count) {
    const deadline = Date.now() + SLICE_MILLISECONDS;
    do {
      processIndex(index++);
    } while (index < count && Date.now() < deadline);
    onProgress?.(index);
    if (index < count) await yieldToEventLoop();
    throwIfAborted(signal);
  }
}
