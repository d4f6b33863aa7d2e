import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RasterImage } from '../../components/RasterImage';
import { useContentWidth } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { ExportPlan } from '../../engine/export/exportPlan';
import type { SkiaApi } from '../../engine/export/raster/skiaApi';
import { getZplDotPitch } from '../../engine/export/zpl/dotPitch';
import { createZplPreview } from '../../engine/export/zpl/zplPreview';
import { getFitScale } from '../../engine/geometry/box';
import type { DisplayList } from '../../engine/render/displayList';
import { PAPER_COLORS } from '../../theme/colors';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

/** Covers 4 × 12 in at 300 dpi. Dithering a larger label would block the screen for seconds. */
const MAX_DOT_COUNT = 4_500_000;
const MAX_HEIGHT = 330;

interface ZplPreviewProps {
  plan: ExportPlan;
  displayList: DisplayList;
  skia: SkiaApi;
}

/** The first label in one-bit colour at the printer's resolution. */
export function ZplPreview({ plan, displayList, skia }: ZplPreviewProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const { stock, pageSize } = plan;
  const dpi = plan.options.zplDpi;
  const createPng = useCallback(
    () => createZplPreview({ skia, dpi, stock }, displayList),
    [skia, dpi, stock, displayList],
  );

  const [width, height] = [pageSize.w, pageSize.h].map((length) => Math.round(length / getZplDotPitch(dpi)));
  if (width * height > MAX_DOT_COUNT) return null;

  const scale = getFitScale(pageSize, { w: contentWidth - 2 * SPACING.screen, h: MAX_HEIGHT });
  return (
    <Section title={t('output.zpl.preview')}>
      <View style={styles.viewport}>
        <View
          accessible
          role="img"
          aria-label={t('output.zpl.preview')}
          style={[styles.paper, { width: pageSize.w * scale, height: pageSize.h * scale }]}
        >
          <RasterImage createPng={createPng} />
        </View>
        <AppText variant="monoSmall" color="textSecondary" align="center">
          {t('output.zpl.dots', { width, height })}
        </AppText>
      </View>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: {
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.screen,
    paddingBottom: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: colors.canvasBackground,
  },
  paper: { backgroundColor: PAPER_COLORS.sheet, boxShadow: SHADOWS.paper },
}));
