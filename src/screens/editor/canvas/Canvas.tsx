import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RecordStepper } from '../../../components/RecordStepper';
import { Row } from '../../../components/Stack';
import { doesBoxCoverHandle, listHandles } from '../../../engine/canvas/handles';
import { createScene, getFrameBounds, type SceneElement } from '../../../engine/canvas/scene';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useCurrentRecord } from '../../../hooks/useRecords';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { selectSelectedElement } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';
import { BORDER_WIDTHS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { CanvasStage } from './CanvasStage';
import { ACTION_BAR_HEIGHT, DOCK_OVERLAP, getContentArea, getEditableFrame, type CanvasView } from './canvasView';
import { ElementActionBar } from './ElementActionBar';
import { EmptyLabelHint } from './EmptyLabelHint';
import { Legend } from './Legend';
import { RULER_THICKNESS, Rulers } from './Rulers';
import { useViewport } from './useViewport';
import { ZoomPicker } from './ZoomPicker';

/** A shorter canvas has no room for controls above the label. */
const MIN_TOP_ROW_HEIGHT = 300;
const ESTIMATED_PICKER_SIZE = { w: 94, h: 36 };

interface CanvasProps {
  label: RenderedLabel;
  /** Shows the whole label without handles or controls, in the space above the keyboard or the layer list. */
  isCompact: boolean;
  onEditText: (elementId: string) => void;
}

/** Whether a control of `width` points at the end of the top row would cover a handle of `selection`. */
function doesTopControlCoverHandle(view: CanvasView, selection: SceneElement, width: number): boolean {
  const frame = getEditableFrame(view, selection);
  if (!frame) return false;
  const controlBox = { x: view.size.w - SPACING.small - width, y: SPACING.tiny, w: width, h: TOUCH_TARGET_SIZE };
  return doesBoxCoverHandle(controlBox, listHandles(selection.element, frame, view.contentArea), frame);
}

export function Canvas({ label, isCompact, onEditText }: CanvasProps): ReactElement {
  const styles = useStyles();
  const { die, unit, elements } = label.document;
  const element = useAppSelector(selectSelectedElement);
  const hasRecordStepper = useCurrentRecord().records.count > 1;
  const scene = useMemo(() => createScene(elements, label.displayList.items), [elements, label.displayList]);
  const selection = scene.find((sceneElement) => sceneElement.element.id === element?.id);

  const { width, height } = useWindowDimensions();
  const [{ w, h }, handleLayout] = useLayoutSize({ w: width - RULER_THICKNESS, h: height * 0.65 });
  const size = useMemo(() => ({ w: Math.ceil(w), h: Math.ceil(h) }), [w, h]);
  const hasTopRow = !isCompact && h >= MIN_TOP_ROW_HEIGHT && (hasRecordStepper || element !== undefined);
  // The zoom picker alone fits in the corner beside a circle.
  const isBelowTopRow = hasTopRow && (hasRecordStepper || die.shape !== 'circle');
  const contentArea = useMemo(() => getContentArea(size, isBelowTopRow, !isCompact), [size, isBelowTopRow, isCompact]);
  const { viewport, preset, selectPreset, panBy, zoomBy } = useViewport({
    die,
    area: contentArea,
    selectionBounds: selection && getFrameBounds(selection.frame),
    isRefitRequired: isCompact,
  });
  const view = useMemo(() => ({ viewport, size, contentArea }), [viewport, size, contentArea]);
  const [pickerSize, handlePickerLayout] = useLayoutSize(ESTIMATED_PICKER_SIZE);
  const zoomPicker = <ZoomPicker value={preset} onChange={selectPreset} onLayout={handlePickerLayout} />;

  /** Where the picker has no room of its own, it shows only while the label is not fitted. */
  function isZoomPickerOnTop(): boolean {
    if (isCompact) return preset === undefined;
    if (!selection || doesTopControlCoverHandle(view, selection, pickerSize.w)) return false;
    return hasTopRow || preset !== 'fit';
  }

  return (
    <View style={styles.canvas}>
      <Rulers view={view} die={die} unit={unit} />
      <View onLayout={handleLayout} style={styles.stage}>
        <CanvasStage
          view={view}
          label={label}
          scene={scene}
          hasHandles={!isCompact}
          onPan={panBy}
          onZoom={zoomBy}
          onEditText={onEditText}
        />
        {elements.length === 0 && !isCompact && <EmptyLabelHint view={view} die={die} />}
        <Row gap="tiny" style={[styles.controls, styles.topRow]}>
          <View style={styles.stepper}>{hasTopRow && <RecordStepper />}</View>
          {isZoomPickerOnTop() && zoomPicker}
        </Row>
        {!isCompact && (
          <Row gap="tiny" style={[styles.controls, styles.bottomRow]}>
            {element ? <ElementActionBar element={element} /> : <Legend />}
            {!element && zoomPicker}
          </Row>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  canvas: {
    flex: 1,
    marginBottom: -DOCK_OVERLAP,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stage: { flex: 1, marginTop: RULER_THICKNESS, marginLeft: RULER_THICKNESS, backgroundColor: colors.canvasBackground },
  controls: { position: 'absolute', left: SPACING.small, right: SPACING.small, pointerEvents: 'box-none' },
  topRow: { top: SPACING.tiny, minHeight: TOUCH_TARGET_SIZE },
  bottomRow: { bottom: DOCK_OVERLAP + SPACING.small, minHeight: ACTION_BAR_HEIGHT, justifyContent: 'center' },
  stepper: { flexShrink: 1 },
}));
