import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DieShadow } from '../../components/DieShadow';
import { LoadingState } from '../../components/EmptyState';
import { RasterImage } from '../../components/RasterImage';
import { useContentWidth } from '../../components/Screen';
import { encodeLabelImage } from '../../engine/export/raster/encodeLabelImage';
import { getFitScale, type Size } from '../../engine/geometry/box';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useFormatters } from '../../hooks/useLocale';
import { useCurrentRecord } from '../../hooks/useRecords';
import { useRenderedLabel, type RenderedLabel } from '../../hooks/useRenderedLabel';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { ProofMarks } from './ProofMarks';
import { getProofDpi } from './proofResolution';

/** Room for the crop marks and, at the bottom, the size caption. */
const INSETS = { side: 30, top: 30, bottom: 40 };
/** The largest fraction of the window's height. The record stepper takes the difference between the two. */
const MAX_HEIGHT_FRACTIONS = { singleLabel: 0.4, run: 0.32 };
const MIN_HEIGHT = 170;

function ProofContent({ label, viewport }: { label: RenderedLabel; viewport: Size }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { resources, displayList } = label;
  const { die } = displayList;
  const createPng = useCallback(
    () =>
      encodeLabelImage(resources.skia, displayList, {
        format: 'png',
        dpi: getProofDpi(displayList.die),
        includeSpotLayers: true,
      }),
    [resources, displayList],
  );

  const area = { w: viewport.w - 2 * INSETS.side, h: viewport.h - INSETS.top - INSETS.bottom };
  const scale = getFitScale(die, area);
  const [w, h] = [die.w * scale, die.h * scale];
  const frame = { x: (viewport.w - w) / 2, y: INSETS.top + (area.h - h) / 2, w, h };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('preview.proofName')}
        style={[styles.label, { left: frame.x, top: frame.y }]}
      >
        <DieShadow die={die} scale={scale}>
          <RasterImage createPng={createPng} />
        </DieShadow>
      </View>
      <ProofMarks label={label} viewport={viewport} frame={frame} />
      <AppText variant="monoSmall" color="textSecondary" align="center" style={styles.caption}>
        {formatSize(die, label.document.unit)}
      </AppText>
    </>
  );
}

/** The current record, rasterised with its spot layers as tints. */
export const Proof = memo(function Proof(): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const document = useAppSelector(selectDocument);
  const { records, record } = useCurrentRecord();
  const label = useRenderedLabel(document, record);
  const [{ w }, handleLayout] = useLayoutSize({ w: useContentWidth(), h: MIN_HEIGHT });

  const fullHeight = ((w - 2 * INSETS.side) * document.die.h) / document.die.w + INSETS.top + INSETS.bottom;
  const maxHeight = windowHeight * MAX_HEIGHT_FRACTIONS[records.count > 1 ? 'run' : 'singleLabel'];
  const h = Math.round(Math.max(MIN_HEIGHT, Math.min(fullHeight, maxHeight)));
  return (
    <View onLayout={handleLayout} style={[styles.viewport, { height: h }]}>
      {label ? <ProofContent label={label} viewport={{ w, h }} /> : <LoadingState />}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.canvasBackground },
  label: { position: 'absolute' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: SPACING.small },
}));
