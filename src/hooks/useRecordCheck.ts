import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { LabelDocument } from '../engine/document/schema';
import type { RecordSet } from '../engine/merge/records';
import { checkRecords } from '../engine/render/checkRecords';
import type { RenderOptions } from '../engine/render/elementRenderer';
import { listProblems, type Problem } from '../engine/render/problems';
import { useRejectionHandler } from './useRejectionHandler';
import { useRenderResources } from './useRenderedLabel';

interface RecordCheckInput {
  document: LabelDocument;
  records: RecordSet;
  recordIndexes: readonly number[];
  options: RenderOptions;
}

export interface RecordCheck {
  /** Null until every record is checked. */
  problems: readonly Problem[] | null;
  completedFraction: number;
}

/** Progress changes this many times at most, because each change renders the screen. */
const PROGRESS_STEP_COUNT = 25;

function isSameInput(first: RecordCheckInput, second: RecordCheckInput): boolean {
  return (
    first.document === second.document &&
    first.records === second.records &&
    shallowEqual(first.options, second.options) &&
    first.recordIndexes.length === second.recordIndexes.length &&
    first.recordIndexes.every((recordIndex, index) => recordIndex === second.recordIndexes[index])
  );
}

/**
 * Checks the records in slices while the screen is focused and not `isPaused`. After a change of `nextInput`, the
 * previous result stays until the first progress report, so that a short check does not flash its progress.
 */
export function useRecordCheck(nextInput: RecordCheckInput, isPaused = false): RecordCheck {
  const [input, setInput] = useState(nextInput);
  if (!isSameInput(input, nextInput)) setInput(nextInput);

  const resources = useRenderResources(input.document);
  const [result, setResult] = useState<{ input: RecordCheckInput; problems: Problem[] } | null>(null);
  const [completedFraction, setCompletedFraction] = useState(0);
  const handleRejection = useRejectionHandler();
  const shouldCheck = useIsFocused() && !isPaused && result?.input !== input;

  useEffect(() => {
    if (!shouldCheck || !resources) return;
    const controller = new AbortController();
    const recordCount = input.recordIndexes.length;

    function reportProgress(completedCount: number): void {
      if (completedCount === recordCount) return;
      setResult(null);
      setCompletedFraction(Math.floor((completedCount / recordCount) * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    }

    checkRecords({ ...input, resources, signal: controller.signal, onProgress: reportProgress }).then(
      (groups) => setResult({ input, problems: listProblems(input.document, input.records, groups, recordCount) }),
      handleRejection,
    );
    return () => controller.abort();
  }, [input, resources, shouldCheck, handleRejection]);

  return { problems: result?.problems ?? null, completedFraction };
}
