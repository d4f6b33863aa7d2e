import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { ACCENTS, PAPER_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import { FloatingPill } from './FloatingPill';

function LegendEntry({ text, color, isDashed }: { text: string; color: string; isDashed?: boolean }): ReactElement {
  const dash = <View style={[styles.dash, { backgroundColor: color }]} />;
  return (
    <Row gap="tiny">
      <View style={styles.line}>
        {dash}
        {isDashed && dash}
      </View>
      <AppText variant="monoSmall" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

export function Legend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FloatingPill aria-hidden style={[styles.legend, useIsNarrowWindow() && styles.narrowLegend]}>
      <LegendEntry text={t('editor.legend.die')} color={colors.text} />
      <LegendEntry text={t('editor.legend.bleed')} color={ACCENTS.primary} />
      <LegendEntry text={t('editor.legend.safe')} color={PAPER_COLORS.safeLine} isDashed />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
  },
  narrowLegend: { columnGap: 6, paddingHorizontal: SPACING.small },
  line: { width: 11, flexDirection: 'row', gap: 2 },
  dash: { flex: 1, height: 2 },
});
