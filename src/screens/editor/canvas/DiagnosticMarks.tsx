import type { TFunction } from 'i18next';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { getFrameBounds, type SceneElement } from '../../../engine/canvas/scene';
import { convertToScreenBox, getVisibleBox } from '../../../engine/canvas/viewport';
import { doBoxesOverlap, getBoxCenter } from '../../../engine/geometry/box';
import { formatToken } from '../../../engine/merge/tokens';
import type { Diagnostic, Severity } from '../../../engine/render/diagnostics';
import { ACCENTS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { AnchoredView } from './AnchoredView';
import type { CanvasView } from './canvasView';
import { FrameOutline } from './FrameOutline';

/** From an element's edge to the middle of its safe-area chip. */
const LEADER_LENGTH = 28;
const CHIP_HEIGHT = 22;
const ROTATION_HANDLE_CLEARANCE = 16;

interface DiagnosticMarksProps {
  view: CanvasView;
  scene: readonly SceneElement[];
  diagnostics: readonly Diagnostic[];
  selectedElementId: string | undefined;
  /** Its marks are left out, because they would stay behind. */
  draggedElementId: string | undefined;
}

interface MarkProps {
  view: CanvasView;
  target: SceneElement;
}

export function isOutsideSafeArea(diagnostics: readonly Diagnostic[], elementId: string): boolean {
  return diagnostics.some((diagnostic) => diagnostic.code === 'outsideSafeArea' && diagnostic.elementId === elementId);
}

/** Returns the text of the element's red chip: its error, or else its unknown tokens. */
function getErrorText(t: TFunction, diagnostics: readonly Diagnostic[], elementId: string): string | undefined {
  const tokens: string[] = [];
  for (const diagnostic of diagnostics) {
    if (diagnostic.elementId !== elementId) continue;
    const { code } = diagnostic;
    if (code === 'invalidPayload' || code === 'symbolDoesNotFit' || code === 'imageMissing') {
      return t(`editor.mark.${code}`);
    }
    if (code === 'unknownToken') tokens.push(formatToken(diagnostic.field));
  }
  return tokens.length > 0 ? tokens.join(' ') : undefined;
}

function MarkChip({ severity, text }: { severity: Severity; text: string }): ReactElement {
  return (
    <Row gap="tiny" style={[styles.chip, { backgroundColor: ACCENTS[severity] }]}>
      <Icon name={TONES[severity].icon} size="tiny" color="onAccent" />
      <AppText variant="mono" color="onAccent" numberOfLines={1} style={styles.chipText}>
        {text}
      </AppText>
    </Row>
  );
}

/** After the end of text, which stays readable, and in the middle of anything else. */
function ErrorChip({ view, target, text }: MarkProps & { text: string }): ReactElement {
  const { element, item, frame } = target;
  const hasText = element.type === 'text' && item !== undefined && item.nodes.length > 0;
  const box = convertToScreenBox(view.viewport, hasText ? item.bounds : frame);
  const center = getBoxCenter(box);
  return (
    <AnchoredView
      anchor={hasText ? { x: box.x + box.w + SPACING.tiny, y: center.y } : center}
      alignment={hasText ? 'left' : 'center'}
      limits={view.contentArea}
    >
      <MarkChip severity="error" text={text} />
    </AnchoredView>
  );
}

/** Below the element, or above it when the canvas ends there. */
function SafeAreaCallout({ view, target, isSelected }: MarkProps & { isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const { viewport, size, contentArea } = view;
  const bounds = convertToScreenBox(viewport, getFrameBounds(target.frame));
  const { x } = getBoxCenter(bounds);
  const isBelow = bounds.y + bounds.h + LEADER_LENGTH + CHIP_HEIGHT / 2 <= contentArea.y + contentArea.h;
  const top = isBelow ? bounds.y + bounds.h : bounds.y - LEADER_LENGTH;
  const y = isBelow ? top + LEADER_LENGTH : top;
  const chip = <MarkChip severity="warning" text={t('editor.mark.outsideSafeArea')} />;

  if (isSelected) {
    const isOnLeftHalf = x < size.w / 2;
    const anchor = { x: x + (isOnLeftHalf ? ROTATION_HANDLE_CLEARANCE : -ROTATION_HANDLE_CLEARANCE), y };
    return (
      <AnchoredView anchor={anchor} alignment={isOnLeftHalf ? 'left' : 'right'} limits={contentArea}>
        {chip}
      </AnchoredView>
    );
  }
  return (
    <>
      {top >= contentArea.y && <View style={[styles.leader, { left: x, top }]} />}
      <AnchoredView anchor={{ x, y }} limits={contentArea}>
        {chip}
      </AnchoredView>
    </>
  );
}

/** Every element outside the safe area is outlined, and one of them carries the chip that explains the outline. */
export const DiagnosticMarks = memo(function DiagnosticMarks(props: DiagnosticMarksProps): ReactElement {
  const { view, scene, diagnostics, selectedElementId, draggedElementId } = props;
  const { t } = useTranslation();
  const visibleBox = getVisibleBox(view.viewport, view.size);
  const marks = scene
    .map((target) => {
      const { id } = target.element;
      return { id, target, errorText: getErrorText(t, diagnostics, id), isOutside: isOutsideSafeArea(diagnostics, id) };
    })
    .filter(({ id, errorText, isOutside }) => id !== draggedElementId && (errorText !== undefined || isOutside))
    .filter(({ target }) => doBoxesOverlap(getFrameBounds(target.frame), visibleBox));
  const outsideMarks = marks.filter(({ isOutside }) => isOutside);
  // Another element's chip could cover the selection's error chip.
  const hasSelectionError = marks.some(({ id, errorText }) => id === selectedElementId && errorText !== undefined);
  const defaultCalloutMark = hasSelectionError ? undefined : outsideMarks.at(-1);
  const calloutMark = outsideMarks.find(({ id }) => id === selectedElementId) ?? defaultCalloutMark;
  // The selection's chip lies over its neighbours, so they keep only their outlines.
  const isSelectionOutside = calloutMark !== undefined && calloutMark.id === selectedElementId;

  return (
    <>
      {marks.map(({ id, target, errorText, isOutside }) => (
        <Fragment key={id}>
          {id !== selectedElementId && (
            <FrameOutline
              frame={convertToScreenBox(view.viewport, target.frame)}
              accent={isOutside ? 'warning' : 'error'}
            />
          )}
          {errorText !== undefined && (!isSelectionOutside || id === selectedElementId) && (
            <ErrorChip view={view} target={target} text={errorText} />
          )}
        </Fragment>
      ))}
      {calloutMark && draggedElementId === undefined && (
        <SafeAreaCallout view={view} target={calloutMark.target} isSelected={isSelectionOutside} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chip: { minHeight: CHIP_HEIGHT, paddingHorizontal: SPACING.small, borderRadius: RADII.round },
  chipText: { flexShrink: 1 },
  leader: { position: 'absolute', width: 1.5, height: LEADER_LENGTH, backgroundColor: ACCENTS.warning },
});
