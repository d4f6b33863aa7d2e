import { useCallback, useState } from 'react';
import { isAbortError } from '../engine/timeSlices';

/** Returns a handler that passes a promise's error to the error boundary, unless the task was aborted. */
export function useRejectionHandler(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  if (failure) throw failure.error;
  return useCallback((error: unknown) => {
    if (!isAbortError(error)) setFailure({ error });
  }, []);
}
