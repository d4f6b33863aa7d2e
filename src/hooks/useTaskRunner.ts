import { useCallback, useRef, useState } from 'react';

interface TaskRunner {
  isRunning: boolean;
  /** Does nothing while an earlier task runs. `task` reports its own errors. */
  runTask(task: () => Promise<unknown>): void;
}

/** Guards asynchronous controls against a double tap. */
export function useTaskRunner(): TaskRunner {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  const runTask = useCallback((task: () => Promise<unknown>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }, []);
  return { isRunning, runTask };
}
