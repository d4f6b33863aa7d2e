import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { startElementDrag, type ElementDrag } from '../../../engine/canvas/elementDrag';
import { findHandleAtPoint, isInsideBody, listHandles } from '../../../engine/canvas/handles';
import { findElementAtPoint } from '../../../engine/canvas/hitTest';
import type { SceneElement } from '../../../engine/canvas/scene';
import { convertToLabelPoint } from '../../../engine/canvas/viewport';
import type { Point } from '../../../engine/geometry/box';
import { useCurrentRecord } from '../../../hooks/useRecords';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { CanvasLayers } from './CanvasLayers';
import { getEditableFrame, type CanvasView } from './canvasView';
import { useCanvasGesture } from './useCanvasGesture';
import { useElementDrag } from './useElementDrag';
import { useTapSelection } from './useTapSelection';
import type { ViewportControls } from './useViewport';

interface CanvasStageProps {
  view: CanvasView;
  label: RenderedLabel;
  scene: readonly SceneElement[];
  hasHandles: boolean;
  onPan: ViewportControls['panBy'];
  onZoom: ViewportControls['zoomBy'];
  onEditText: (elementId: string) => void;
}

/** The part of the canvas that takes touches. */
export function CanvasStage({
  view,
  label,
  scene,
  hasHandles,
  onPan,
  onZoom,
  onEditText,
}: CanvasStageProps): ReactElement {
  const { t } = useTranslation();
  const { record } = useCurrentRecord();
  const { viewport } = view;
  const { document } = label;
  const { selectedElementId, selectByTap, cancelPendingTap } = useTapSelection(onEditText);
  const selection = scene.find(({ element }) => element.id === selectedElementId);
  const editableFrame = selection && getEditableFrame(view, selection);
  const handles =
    selection && editableFrame && hasHandles ? listHandles(selection.element, editableFrame, view.contentArea) : [];

  function findElement(point: Point): SceneElement | undefined {
    return findElementAtPoint(scene, document.die, convertToLabelPoint(viewport, point), viewport.scale);
  }

  function handleTap(point: Point): void {
    const isOnHandle = editableFrame && findHandleAtPoint(handles, editableFrame, point);
    selectByTap(point, (findElement(point) ?? (isOnHandle && selection))?.element);
  }

  /** The selected element takes a drag anywhere in its frame, also where another element covers it. */
  function startDrag(origin: Point): ElementDrag | undefined {
    cancelPendingTap();
    const handle = editableFrame && findHandleAtPoint(handles, editableFrame, origin);
    const target = handle || (editableFrame && isInsideBody(editableFrame, origin)) ? selection : findElement(origin);
    return target && startElementDrag({ target, handle, scene, document, record, scale: viewport.scale });
  }

  const [dragState, panHandlers] = useElementDrag({ startDrag, onCanvasPan: onPan });
  const { gesture, translation } = useCanvasGesture({ ...panHandlers, onTap: handleTap, onPinch: onZoom });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('editor.canvas.name')}
        accessibilityHint={t('editor.canvas.hint')}
        style={styles.stage}
      >
        <CanvasLayers
          view={view}
          label={label}
          scene={scene}
          selection={selection}
          handles={handles}
          dragState={dragState}
          translation={translation}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
