import type { TFunction } from 'i18next';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { getFrameBounds, type SceneElement } from '../../../engine/canvas/scene';
import { convertToScreenBox } from '../../../engine/canvas/viewport';
import { doBoxesOverlap, getBoxCenter, type Box, type Point } from '../../../engine/geometry/box';
import { formatToken } from '../../../engine/merge/tokens';
import type { Diagnostic, Severity } from '../../../engine/render/diagnostics';
import { ACCENTS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { AnchoredView } from './AnchoredView';
import type { CanvasView } from './CanvasSvg';
import { FrameOutline } from './FrameOutline';

/** From an element's edge to the middle of its safe-area chip. */
const LEADER_LENGTH = 28;
const CHIP_HEIGHT = 22;

interface DiagnosticMarksProps {
  view: CanvasView;
  scene: readonly SceneElement[];
  diagnostics: readonly Diagnostic[];
  selectedElementId: string | undefined;
  /** Its marks are left out, because they would stay behind. */
  draggedElementId: string | undefined;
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

/** The chip sits above text, which stays readable, and in the middle of anything else. */
function getErrorChipCenter(bounds: Box, hasText: boolean): Point {
  const center = getBoxCenter(bounds);
  return hasText ? { x: center.x, y: bounds.y - CHIP_HEIGHT / 2 } : center;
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

/** Below the element, or above it when the canvas ends there. */
function SafeAreaCallout({ bounds, limits }: { bounds: Box; limits: Box }): ReactElement {
  const { t } = useTranslation();
  const { x } = getBoxCenter(bounds);
  const isBelow = bounds.y + bounds.h + LEADER_LENGTH + CHIP_HEIGHT / 2 <= limits.y + limits.h;
  const top = isBelow ? bounds.y + bounds.h : bounds.y - LEADER_LENGTH;
  return (
    <>
      {top >= limits.y && <View style={[styles.leader, { left: x, top }]} />}
      <AnchoredView center={{ x, y: isBelow ? top + LEADER_LENGTH : top }} limits={limits}>
        <MarkChip severity="warning" text={t('editor.mark.outsideSafeArea')} />
      </AnchoredView>
    </>
  );
}

/** Every element outside the safe area is outlined, and one of them carries the chip that explains the outline. */
export const DiagnosticMarks = memo(function DiagnosticMarks(props: DiagnosticMarksProps): ReactElement {
  const { view, scene, diagnostics, selectedElementId, draggedElementId } = props;
  const { t } = useTranslation();
  const marks = scene
    .filter(({ element }) => element.id !== draggedElementId)
    .map(({ element: { id, type }, item, frame }) => ({
      id,
      hasText: type === 'text' && item !== undefined && item.nodes.length > 0,
      frame: convertToScreenBox(view.viewport, frame),
      errorText: getErrorText(t, diagnostics, id),
      isOutside: isOutsideSafeArea(diagnostics, id),
    }))
    .filter(({ errorText, isOutside }) => errorText !== undefined || isOutside);
  const outsideMarks = marks.filter(({ isOutside }) => isOutside);
  const calloutMark = outsideMarks.find(({ id }) => id === selectedElementId) ?? outsideMarks.at(-1);

  return (
    <>
      {marks.map(({ id, frame, hasText, errorText, isOutside }) => (
        <Fragment key={id}>
          {id !== selectedElementId && <FrameOutline frame={frame} accent={isOutside ? 'warning' : 'error'} />}
          {errorText !== undefined && doBoxesOverlap(getFrameBounds(frame), view.contentArea) && (
            <AnchoredView center={getErrorChipCenter(getFrameBounds(frame), hasText)} limits={view.contentArea}>
              <MarkChip severity="error" text={errorText} />
            </AnchoredView>
          )}
        </Fragment>
      ))}
      {calloutMark && draggedElementId === undefined && (
        <SafeAreaCallout bounds={getFrameBounds(calloutMark.frame)} limits={view.contentArea} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chip: { minHeight: CHIP_HEIGHT, paddingHorizontal: SPACING.small, borderRadius: RADII.round },
  chipText: { flexShrink: 1 },
  leader: { position: 'absolute', width: 1.5, height: LEADER_LENGTH, backgroundColor: ACCENTS.warning },
});
