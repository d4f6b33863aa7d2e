import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { convertToScreenBox } from '../../../engine/canvas/viewport';
import type { Die } from '../../../engine/document/schema';
import { getBoxCenter } from '../../../engine/geometry/box';
import { getDieBox } from '../../../engine/geometry/die';
import { PAPER_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { AnchoredView } from './AnchoredView';
import type { CanvasView } from './canvasView';

const TEXT_WIDTH = 140;
/** The smallest label, in screen points, that has room for the text. */
const MIN_PAPER_SIZE = { w: 180, h: 90 };

/** On the blank paper, or below a label that is too small for it. */
export function EmptyLabelHint({ view, die }: { view: CanvasView; die: Die }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paper = convertToScreenBox(view.viewport, getDieBox(die));
  const isOnPaper = paper.w >= MIN_PAPER_SIZE.w && paper.h >= MIN_PAPER_SIZE.h;
  const anchor = getBoxCenter(isOnPaper ? paper : { ...paper, y: paper.y + paper.h, h: MIN_PAPER_SIZE.h });
  return (
    <AnchoredView anchor={anchor} limits={isOnPaper ? paper : view.contentArea}>
      <AppText variant="caption" align="center" style={isOnPaper ? styles.onPaper : styles.onCanvas}>
        {t('editor.canvas.empty')}
      </AppText>
    </AnchoredView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  onPaper: { width: TEXT_WIDTH, color: PAPER_COLORS.caption },
  onCanvas: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    color: colors.textSecondary,
    backgroundColor: colors.surface,
  },
}));
