import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface ExitGuard {
  /** Whether the user tried to leave with changes, and has to be asked what to do with them. */
  isExitPending: boolean;
  /** Calls `beforeExit` and leaves without asking. Later calls do nothing. */
  exitScreen(beforeExit?: () => void): void;
  cancelExit(): void;
}

/**
 * Keeps a form's screen open while it `hasChanges`. An incoming label file pops to the Library and closes the document
 * without waiting for an answer, so that calls `onForcedExit` instead.
 */
export function useExitGuard(hasChanges: boolean, onForcedExit?: () => void): ExitGuard {
  const navigation = useNavigation();
  const [isExitPending, setIsExitPending] = useState(false);
  const hasExitedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    const isForced = action.type === 'POP_TO';
    if (isForced) onForcedExit?.();
    if (isForced || hasExitedRef.current) navigation.dispatch(action);
    else setIsExitPending(true);
  });

  return {
    isExitPending,
    exitScreen(beforeExit) {
      if (hasExitedRef.current) return;
      hasExitedRef.current = true;
      beforeExit?.();
      navigation.goBack();
    },
    cancelExit: () => setIsExitPending(false),
  };
}
