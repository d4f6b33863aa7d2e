import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { ElementDrag } from '../../../engine/canvas/elementDrag';
import type { Handle } from '../../../engine/canvas/handles';
import type { SceneElement } from '../../../engine/canvas/scene';
import { snapTranslation } from '../../../engine/canvas/snapping';
import { convertToScreenBox, isBoxVisible } from '../../../engine/canvas/viewport';
import type { Point } from '../../../engine/geometry/box';
import type { DisplayItem } from '../../../engine/render/displayList';
import { renderLabel, type RenderResult } from '../../../engine/render/renderLabel';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { ArtworkLayer } from './ArtworkLayer';
import type { CanvasView } from './canvasView';
import { DiagnosticMarks, isOutsideSafeArea } from './DiagnosticMarks';
import { DieOverlay } from './DieOverlay';
import { DragFeedback } from './DragFeedback';
import { FrameHandle, FrameOutline } from './FrameOutline';
import type { DragState } from './useElementDrag';

interface CanvasLayersProps {
  view: CanvasView;
  label: RenderedLabel;
  scene: readonly SceneElement[];
  selection: SceneElement | undefined;
  handles: readonly Handle[];
  dragState: DragState | undefined;
  translation: SharedValue<Point>;
}

interface TranslatedLayerProps {
  drag: ElementDrag;
  translation: SharedValue<Point>;
  children: ReactNode;
}

/** Follows the finger on the UI thread, so a move redraws nothing and does not wait for a save on the JS thread. */
function TranslatedLayer({ drag: { scale, snapOffsets }, translation, children }: TranslatedLayerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = snapTranslation({ x: translation.get().x / scale, y: translation.get().y / scale }, snapOffsets);
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

function listItems(sceneElements: readonly (SceneElement | undefined)[]): DisplayItem[] {
  return sceneElements.flatMap((sceneElement) => sceneElement?.item ?? []);
}

/** Renders the dragged element alone, without its shadow, which would be rasterised again for every size. */
function renderDraft({ drag, result }: DragState, { document, resources }: RenderedLabel): RenderResult {
  return renderLabel({ ...document, elements: [{ ...result.element, shadow: null }] }, drag.record, resources);
}

/** A layer holds only what the canvas shows, so an element that reaches beyond the canvas is redrawn as it moves. */
function canTranslateLayer({ handle, target }: ElementDrag, { viewport, size }: CanvasView): boolean {
  return !handle && target.item !== undefined && isBoxVisible(viewport, size, target.item.bounds);
}

/** The selected or dragged element has a layer of its own, so that changing it redraws none of the other artwork. */
export function CanvasLayers(props: CanvasLayersProps): ReactElement {
  const { view, label, scene, selection, handles, dragState, translation } = props;
  const { die, unit } = label.document;
  const active = dragState?.drag.target ?? selection;
  const activeId = active?.element.id;
  const activeIndex = active ? scene.findIndex(({ element }) => element.id === activeId) : scene.length;
  const draft = dragState && renderDraft(dragState, label);
  const translatedDrag = dragState && canTranslateLayer(dragState.drag, view) ? dragState.drag : undefined;

  const activeItems = draft && !translatedDrag ? draft.displayList.items : listItems([active]);
  const activeArtwork = <ArtworkLayer view={view} items={activeItems} />;
  const frame = dragState && !translatedDrag ? dragState.result.frame : active?.frame;
  const screenFrame = frame && convertToScreenBox(view.viewport, frame);
  const accent = activeId && isOutsideSafeArea((draft ?? label).diagnostics, activeId) ? 'warning' : 'selection';
  const outline = screenFrame && <FrameOutline frame={screenFrame} accent={accent} />;

  function followDrag(content: ReactNode): ReactNode {
    return (
      translatedDrag && (
        <TranslatedLayer drag={translatedDrag} translation={translation}>
          {content}
        </TranslatedLayer>
      )
    );
  }

  return (
    <View style={styles.layers}>
      <ArtworkLayer view={view} items={listItems(scene.slice(0, activeIndex))} paper={die} />
      {/* Stays mounted during a move, because an image would load again, and flash, when the move ends. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, translatedDrag && styles.transparent]}>
        {activeArtwork}
      </View>
      {followDrag(activeArtwork)}
      <ArtworkLayer view={view} items={listItems(scene.slice(activeIndex + 1))} />
      <DieOverlay view={view} die={die} unit={unit} />
      {followDrag(outline) ?? outline}
      <DiagnosticMarks
        view={view}
        scene={scene}
        diagnostics={label.diagnostics}
        selectedElementId={activeId}
        draggedElementId={dragState && activeId}
      />
      {dragState ? (
        <DragFeedback view={view} state={dragState} />
      ) : (
        screenFrame && handles.map((handle, index) => <FrameHandle key={index} frame={screenFrame} handle={handle} />)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  transparent: { opacity: 0 },
});
