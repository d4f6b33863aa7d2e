import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { LabelElement } from '../../../engine/document/elementSchema';
import type { Point } from '../../../engine/geometry/box';
import { elementSelected } from '../../../store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export const DOUBLE_TAP_TIMEOUT_MS = 280;
/** Screen points. */
const MAX_DOUBLE_TAP_DISTANCE = 32;

interface TapSelection {
  /** The element that the canvas shows as selected. */
  selectedElementId: string | null;
  selectByTap(point: Point, element: LabelElement | undefined): void;
  cancelPendingTap(): void;
}

/**
 * A tap on text outlines it at once, but selects it in the store only when no second tap follows. Otherwise the
 * inspector and the Delete button would open under the finger between the two taps of a double tap.
 */
export function useTapSelection(onEditText: (elementId: string) => void): TapSelection {
  const dispatch = useAppDispatch();
  const storedElementId = useAppSelector((state) => state.editor.selectedElementId);
  const [pendingTap, setPendingTap] = useState<{ point: Point; elementId: string }>();

  useEffect(() => {
    if (!pendingTap) return;
    const timer = setTimeout(() => {
      dispatch(elementSelected(pendingTap.elementId));
      setPendingTap(undefined);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingTap, dispatch]);

  function selectByTap(point: Point, element: LabelElement | undefined): void {
    setPendingTap(undefined);
    if (
      pendingTap &&
      Math.hypot(point.x - pendingTap.point.x, point.y - pendingTap.point.y) < MAX_DOUBLE_TAP_DISTANCE
    ) {
      onEditText(pendingTap.elementId);
      return;
    }
    Keyboard.dismiss();
    if (element?.type === 'text') setPendingTap({ point, elementId: element.id });
    else dispatch(elementSelected(element?.id ?? null));
  }

  return {
    selectedElementId: pendingTap?.elementId ?? storedElementId,
    selectByTap,
    cancelPendingTap: () => setPendingTap(undefined),
  };
}
