import { useMemo, useRef } from 'react';

/** Changes that carry the same `interactionId` come from one drag or burst of typing, and make one undo step. */
export type ChangeHandler<Value> = (value: Value, interactionId?: number) => void;

interface Interaction {
  /** Returns the current interaction's id, or starts a new one if none changed within `maxPauseMs`. */
  getId(maxPauseMs?: number): number;
  end(): void;
}

let lastInteractionId = 0;

export function useInteraction(): Interaction {
  const currentRef = useRef<{ id: number; changedAt: number } | null>(null);
  return useMemo(
    () => ({
      getId(maxPauseMs = Infinity) {
        const changedAt = Date.now();
        const previous = currentRef.current;
        const id = previous && changedAt - previous.changedAt <= maxPauseMs ? previous.id : ++lastInteractionId;
        currentRef.current = { id, changedAt };
        return id;
      },
      end() {
        currentRef.current = null;
      },
    }),
    [],
  );
}
