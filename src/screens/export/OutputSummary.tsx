import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LabelView } from '../../components/LabelView';
import { TONES } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ExportPlan } from '../../engine/export/exportPlan';
import type { DisplayList } from '../../engine/render/displayList';
import { useFormatters } from '../../hooks/useLocale';
import type { RecordCheck } from '../../hooks/useRecordCheck';
import { summarizeProblems } from '../../i18n/diagnosticMessages';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { isSheetOutput, joinFacts, listSettings } from './outputDescriptions';

const THUMBNAIL_SIZE = { w: 96, h: 72 };

interface OutputSummaryProps {
  plan: ExportPlan;
  /** The first label of the output, or null while its fonts load. */
  displayList: DisplayList | null;
  check: RecordCheck;
}

function CheckStatus({ problems, completedFraction }: RecordCheck): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!problems) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('output.status.checkingProgress', { percentage: Math.round(completedFraction * 100) })}
      </AppText>
    );
  }

  const { icon, accent } = TONES[problems.length > 0 ? problems[0].severity : 'success'];
  return (
    <Row gap="tiny">
      <Icon name={icon} size="small" color={accent} />
      <AppText variant="caption" color={accent} style={styles.status}>
        {problems.length > 0 ? summarizeProblems(t, problems) : t('output.status.ready')}
      </AppText>
      {problems.length > 0 && <Icon name="chevron-forward" size="tiny" color={accent} />}
    </Row>
  );
}

/** Says what the output will be, and opens Preview. */
export function OutputSummary({ plan, displayList, check }: OutputSummaryProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const navigation = useNavigation();
  const { name, die, unit } = plan.document;
  const sheetFacts = isSheetOutput(plan) ? [t('output.summary.sheets', { count: plan.pageCount })] : [];
  return (
    <Touchable
      role="button"
      accessibilityHint={t('output.summary.hint')}
      onPress={() => navigation.navigate('Preview')}
    >
      <Card style={styles.card}>
        <View style={styles.thumbnail}>
          {displayList && <LabelView displayList={displayList} maxSize={THUMBNAIL_SIZE} />}
        </View>
        <Column grow gap="tiny" style={styles.details}>
          <AppText variant="row" numberOfLines={1} ellipsizeMode="middle">
            {plan.options.format === 'print' ? name : plan.fileName}
          </AppText>
          <AppText variant="monoSmall" color="textSecondary">
            {joinFacts([t('output.labelCount', { count: plan.labelCount }), formatSize(die, unit)])}
          </AppText>
          <AppText variant="monoSmall" color="textSecondary">
            {joinFacts([...sheetFacts, ...listSettings(t, plan)])}
          </AppText>
          <CheckStatus {...check} />
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', gap: SPACING.medium, padding: 6 },
  thumbnail: {
    width: THUMBNAIL_SIZE.w + 2 * SPACING.gap,
    minHeight: THUMBNAIL_SIZE.h + 2 * SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - 6,
    backgroundColor: colors.surfaceRaised,
  },
  details: { justifyContent: 'center', paddingVertical: SPACING.tiny },
  status: { flexShrink: 1, fontWeight: '500' },
}));
