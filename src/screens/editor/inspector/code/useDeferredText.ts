import { useEffect, useEffectEvent, useState } from 'react';
import type { ChangeHandler } from '../../../../hooks/useInteraction';

const COMMIT_DELAY_MS = 400;

interface DeferredText {
  /** The text that is not committed yet. */
  text: string | undefined;
  changeText: ChangeHandler<string>;
  commitText(): void;
}

/** While `isDeferred`, holds a text back until typing pauses or the component unmounts. */
export function useDeferredText(onCommit: ChangeHandler<string>, isDeferred: boolean): DeferredText {
  const [draft, setDraft] = useState<{ text: string; interactionId?: number } | null>(null);

  function commitText(): void {
    setDraft(null);
    if (draft) onCommit(draft.text, draft.interactionId);
  }

  function changeText(text: string, interactionId?: number): void {
    setDraft(isDeferred ? { text, interactionId } : null);
    if (!isDeferred) onCommit(text, interactionId);
  }

  const commitLatestText = useEffectEvent(commitText);
  useEffect(() => () => commitLatestText(), []);
  useEffect(() => {
    if (!draft) return;
    const timer = setTimeout(() => commitLatestText(), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return { text: draft?.text, changeText, commitText };
}
