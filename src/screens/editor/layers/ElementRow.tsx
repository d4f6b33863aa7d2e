import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TONES } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { LabelElement } from '../../../engine/document/elementSchema';
import type { SpotLayer } from '../../../engine/document/schema';
import { getSeverity, type Diagnostic } from '../../../engine/render/diagnostics';
import { SPOT_TINTS } from '../../../engine/render/spotTints';
import { useFormatters } from '../../../hooks/useLocale';
import { getDiagnosticTitle } from '../../../i18n/diagnosticMessages';
import { getElementName } from '../../../i18n/elementNames';
import { playHaptic } from '../../../services/haptics';
import { updateElement } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';
import { getAccentTint } from '../../../theme/colors';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { describeElement } from './elementDetails';
import { ElementThumbnail } from './ElementThumbnail';

interface ElementSummaryProps {
  element: LabelElement;
  /** False when the element or one of its rules hides it. */
  isVisible: boolean;
  spotLayer: SpotLayer | null;
  /** The element's most severe problem. */
  diagnostic: Diagnostic | undefined;
  isSelected: boolean;
  onPress: (element: LabelElement) => void;
  /** A positive `offset` moves the element towards the front. */
  onMove: (element: LabelElement, offset: number) => void;
}

interface ElementRowProps extends ElementSummaryProps {
  onOpenMenu: (element: LabelElement) => void;
}

/** A drag that began on touch-down could reach the UI thread after a quick tap had ended, and would never finish. */
const HANDLE_DRAG_DELAY_MS = 40;
const HANDLE_HIT_SLOP = { left: TOUCH_TARGET_SIZE - COMPACT_CONTROL_SIZE };

function useDragStart(): () => void {
  const startDrag = useReorderableDrag();
  return () => {
    playHaptic('selection');
    startDrag();
  };
}

function ElementSummary(props: ElementSummaryProps): ReactElement {
  const { element, isVisible, spotLayer, diagnostic, isSelected, onPress, onMove } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const startDrag = useDragStart();
  const name = getElementName(t, element);
  const details = describeElement(t, element, isVisible, useFormatters());
  const severity = diagnostic && getSeverity(diagnostic);
  const problem = diagnostic && getDiagnosticTitle(t, diagnostic, element);

  return (
    <Touchable
      role="button"
      aria-label={[name, details, spotLayer?.name, problem].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? t('layers.row.editHint') : undefined}
      accessibilityActions={[
        { name: 'moveForward', label: t('editor.action.forwardName') },
        { name: 'moveBack', label: t('editor.action.backName') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMove(element, nativeEvent.actionName === 'moveForward' ? 1 : -1)}
      onPress={() => onPress(element)}
      onLongPress={startDrag}
      style={styles.summary}
    >
      <View style={!isVisible && styles.hiddenThumbnail}>
        <ElementThumbnail elementId={element.id} />
      </View>
      <Column grow gap="none">
        <AppText variant="row" color={isVisible ? 'text' : 'textSecondary'} numberOfLines={1}>
          {name}
        </AppText>
        <Row gap="tiny">
          {severity && <Icon name={TONES[severity].icon} size="tiny" color={severity} />}
          <AppText
            variant="monoSmall"
            color={severity ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.details}
          >
            {problem ?? details}
          </AppText>
          {spotLayer && (
            <>
              <View style={[styles.spotMark, { backgroundColor: SPOT_TINTS[spotLayer.kind] }]} />
              <AppText variant="monoSmall" color="textSecondary" numberOfLines={1} style={styles.spotName}>
                {spotLayer.name}
              </AppText>
            </>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

export const ElementRow = memo(function ElementRow({ onOpenMenu, ...summaryProps }: ElementRowProps): ReactElement {
  const { element, isSelected } = summaryProps;
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startDrag = useDragStart();
  const name = getElementName(t, element);
  const buttonProps = { variant: 'plain', color: isSelected ? 'selection' : 'textSecondary' } as const;

  return (
    <View style={styles.cell}>
      <Row gap="none" style={[styles.row, isSelected && styles.selectedRow]}>
        <Pressable
          aria-hidden
          hitSlop={HANDLE_HIT_SLOP}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="textSecondary" />
        </Pressable>
        <ElementSummary {...summaryProps} />
        {isSelected && (
          <IconButton
            {...buttonProps}
            icon="ellipsis-horizontal"
            label={t('layers.row.menu', { name })}
            onPress={() => onOpenMenu(element)}
          />
        )}
        {element.locked && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon="lock-closed"
            label={t('layers.row.unlock', { name })}
            onPress={() => dispatch(updateElement(element, { locked: false }))}
          />
        )}
        <IconButton
          {...buttonProps}
          icon={element.hidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(element.hidden ? 'layers.row.show' : 'layers.row.hide', { name })}
          onPress={() => dispatch(updateElement(element, { hidden: !element.hidden }))}
        />
      </Row>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  // Opaque, because a dragged row passes over the others.
  cell: { marginHorizontal: SPACING.gap, borderRadius: RADII.input, backgroundColor: colors.surface },
  row: { borderRadius: RADII.input, borderWidth: BORDER_WIDTHS.selected, borderColor: colors.surface },
  selectedRow: { borderColor: colors.selection, backgroundColor: getAccentTint('selection') },
  handle: { width: COMPACT_CONTROL_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 6 },
  hiddenThumbnail: { opacity: 0.35 },
  details: { flexShrink: 1 },
  spotMark: { width: SPACING.small, height: SPACING.small, marginLeft: SPACING.tiny, borderRadius: RADII.round },
  spotName: { maxWidth: '55%' },
}));
