import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../hooks/useLocale';
import { useCurrentRecord } from '../../../hooks/useRecords';
import { ACCENTS } from '../../../theme/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';
import type { CanvasView } from './canvasView';
import type { DragState } from './useElementDrag';

const GUIDE_WIDTH = 1;

function useReadout({ drag: { handle, document }, result: { element } }: DragState): string {
  const { t } = useTranslation();
  const { formatNumber, formatLength, formatSize } = useFormatters();
  const { unit } = document;
  if (!handle) return t('editor.position', { x: formatLength(element.x, unit), y: formatLength(element.y, unit) });
  if (handle.kind === 'rotation') return `${formatNumber(element.rotation)}°`;
  if (handle.kind === 'corner' && element.type === 'text') return `${formatNumber(element.size)} pt`;
  return formatSize({ w: element.w, h: element.h }, unit);
}

/** The snap guides, and the value that the drag changes. */
export function DragFeedback({ view: { viewport }, state }: { view: CanvasView; state: DragState }): ReactElement {
  const styles = useStyles();
  const readout = useReadout(state);
  const hasRecordStepper = useCurrentRecord().records.count > 1;
  return (
    <>
      {state.result.guides.map(({ axis, position }, guideIndex) => {
        const offset = viewport[axis] + position * viewport.scale - GUIDE_WIDTH / 2;
        return (
          <View
            key={guideIndex}
            style={[styles.guide, styles[axis], axis === 'x' ? { left: offset } : { top: offset }]}
          />
        );
      })}
      <View style={[styles.readout, hasRecordStepper && styles.loweredReadout]}>
        <AppText variant="mono" color="background">
          {readout}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  guide: { position: 'absolute', backgroundColor: ACCENTS.primary },
  x: { width: GUIDE_WIDTH, height: '100%' },
  y: { width: '100%', height: GUIDE_WIDTH },
  readout: {
    position: 'absolute',
    top: SPACING.gap,
    left: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
  loweredReadout: { top: TOUCH_TARGET_SIZE + SPACING.medium },
}));
