import { useRef, useState } from 'react';
import { applyDrag, type DragResult, type ElementDrag } from '../../../engine/canvas/elementDrag';
import { isAligned } from '../../../engine/canvas/snapping';
import type { Point } from '../../../engine/geometry/box';
import { playHaptic } from '../../../services/haptics';
import { elementSelected } from '../../../store/editor/editorSlice';
import { updateElement } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';
import type { PanHandlers } from './useCanvasGesture';

export interface DragState {
  drag: ElementDrag;
  result: DragResult;
}

interface ElementDragOptions {
  /** Returns undefined when a pan from `origin`, in screen points, drags no element. */
  startDrag(origin: Point): ElementDrag | undefined;
  /** Takes a pan that drags no element. */
  onCanvasPan(change: Point): void;
}

/** Keeps a drag out of the store until it completes, which makes it one undo step and lets a cancelled one vanish. */
export function useElementDrag({ startDrag, onCanvasPan }: ElementDragOptions): [DragState | undefined, PanHandlers] {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<DragState>();
  // Several gesture events can arrive between two renders.
  const latestStateRef = useRef<DragState>(undefined);

  function updateState(nextState: DragState | undefined): void {
    latestStateRef.current = nextState;
    setState(nextState);
  }

  const handlers: PanHandlers = {
    onPanStart(origin) {
      const drag = startDrag(origin);
      updateState(drag && { drag, result: { ...drag.target, guides: [] } });
    },
    onPanUpdate({ translation, change, pointerCount }) {
      if (pointerCount > 1) updateState(undefined);
      if (!latestStateRef.current) return onCanvasPan(change);

      const { drag, result: previousResult } = latestStateRef.current;
      const result = applyDrag(drag, { x: translation.x / drag.scale, y: translation.y / drag.scale });
      if (result.guides.some((guide) => !isAligned(guide, previousResult.guides))) playHaptic('selection');
      updateState({ drag, result });
    },
    onPanEnd(isCompleted) {
      if (isCompleted && latestStateRef.current) {
        const { drag, result } = latestStateRef.current;
        dispatch(updateElement(drag.target.element, result.element));
        dispatch(elementSelected(result.element.id));
      }
      updateState(undefined);
    },
  };
  return [state, handlers];
}
