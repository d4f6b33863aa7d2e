import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, useFontScale } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { ACCENTS, PAPER_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import { FloatingPill } from './FloatingPill';

/** Longer texts fit beside the zoom picker on a phone only with each line sample above its text. */
const MAX_INLINE_CHARACTER_COUNT = 22;

interface LegendEntryProps {
  text: string;
  color: string;
  isDashed?: boolean;
  isStacked: boolean;
}

function LegendEntry({ text, color, isDashed, isStacked }: LegendEntryProps): ReactElement {
  const dash = <View style={[styles.dash, { backgroundColor: color }]} />;
  return (
    <Row gap="tiny" style={isStacked && styles.stackedEntry}>
      <View style={[styles.line, isStacked && styles.stackedLine]}>
        {dash}
        {isDashed && dash}
      </View>
      <AppText variant="monoSmall" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
    </Row>
  );
}

export const Legend = memo(function Legend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = [
    { text: t('editor.legend.die'), color: colors.text },
    { text: t('editor.legend.bleed'), color: ACCENTS.primary },
    { text: t('editor.legend.safe'), color: PAPER_COLORS.safeLine, isDashed: true },
  ];
  const characterCount = entries.map(({ text }) => text).join('').length;
  const isStacked = characterCount * useFontScale('monoSmall') > MAX_INLINE_CHARACTER_COUNT;
  return (
    <FloatingPill
      aria-hidden
      style={[styles.legend, useIsNarrowWindow() && styles.narrowLegend, isStacked && styles.stackedLegend]}
    >
      {entries.map((entry) => (
        <LegendEntry key={entry.text} {...entry} isStacked={isStacked} />
      ))}
    </FloatingPill>
  );
});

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
  stackedLegend: { flexWrap: 'nowrap', columnGap: SPACING.gap },
  stackedEntry: { flexShrink: 1, flexDirection: 'column', paddingTop: SPACING.tiny },
  stackedLine: { width: 22 },
  dash: { flex: 1, height: 2 },
});
