import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import type { Stock, Unit } from '../../engine/document/schema';
import { getGutters } from '../../engine/export/imposition';
import { convertToUnit } from '../../engine/geometry/units';
import { useFormatters } from '../../hooks/useLocale';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const ICON_SIZE = { width: 44, height: 26 };
const ICON_LABEL_SIZE = { width: 18, height: 14, rx: 2 };

/** `labels` holds the top-left corner of each label in the icon, and `dimension` marks the measured distance. */
const METRIC_ICONS = {
  margins: { labels: [{ x: 16, y: 9 }], dimension: 'M25 2V9M2 16H16' },
  pitch: {
    labels: [
      { x: 1, y: 11 },
      { x: 24, y: 11 },
    ],
    dimension: 'M1 1V7M1 4H24M24 1V7',
  },
  gutter: {
    labels: [
      { x: 0, y: 6 },
      { x: 26, y: 6 },
    ],
    dimension: 'M21 2V24M23 2V24',
  },
};

type Metric = keyof typeof METRIC_ICONS;

interface StockMetricsProps {
  stock: Stock;
  unit: Unit;
}

interface MetricCardProps {
  metric: Metric;
  /** Millimetres: top and left for the margins, otherwise across and down. */
  lengths: readonly [number, number];
  unit: Unit;
}

function MetricIcon({ metric }: { metric: Metric }): ReactElement {
  const { colors } = useTheme();
  const { labels, dimension } = METRIC_ICONS[metric];
  return (
    <Svg {...ICON_SIZE}>
      {metric === 'margins' && <Path d="M1 25V4Q1 1 4 1H43" fill="none" stroke={colors.textSecondary} />}
      {labels.map((origin) => (
        <Rect key={origin.x} {...origin} {...ICON_LABEL_SIZE} fill={colors.text} fillOpacity={0.18} />
      ))}
      <Path d={dimension} stroke={colors.selection} strokeWidth={2} />
    </Svg>
  );
}

function MetricCard({ metric, lengths, unit }: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const names = metric === 'margins' ? (['top', 'left'] as const) : (['across', 'down'] as const);
  return (
    <Card accessible style={styles.card}>
      <Row style={styles.header}>
        <MetricIcon metric={metric} />
        <AppText variant="monoSmall" color="textSecondary">
          {unit}
        </AppText>
      </Row>
      <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
        {t(`layout.metrics.${metric}`)}
      </AppText>
      {names.map((name, index) => (
        <Row key={name} gap="none" style={styles.length}>
          <AppText variant="caption" color="textSecondary">
            {t(`layout.metrics.${name}`)}
          </AppText>
          <AppText variant="mono">{formatNumber(convertToUnit(lengths[index], unit))}</AppText>
        </Row>
      ))}
    </Card>
  );
}

export function SheetMetrics({ stock, unit }: StockMetricsProps): ReactElement {
  const gutters = getGutters(stock);
  return (
    <Row style={styles.cards}>
      <MetricCard metric="margins" lengths={[stock.marginTop, stock.marginLeft]} unit={unit} />
      <MetricCard metric="pitch" lengths={[stock.pitchX, stock.pitchY]} unit={unit} />
      <MetricCard metric="gutter" lengths={[gutters.x, gutters.y]} unit={unit} />
    </Row>
  );
}

/** A roll has no margins or pitch to show, because the printer detects the gap between labels. */
export function RollMetrics({ stock, unit }: StockMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  return (
    <RowGroup>
      <ListRow title={t('newLabel.media.rollWidth')} value={formatLength(stock.labelW, unit)} />
      <ListRow title={t('layout.metrics.labelLength')} value={formatLength(stock.labelH, unit)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1, gap: 2, padding: SPACING.gap },
  header: { alignItems: 'flex-start', justifyContent: 'space-between', marginBottom: SPACING.tiny },
  length: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
