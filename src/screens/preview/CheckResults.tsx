import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import type { RecordSet } from '../../engine/merge/records';
import { getAffectedRecordIndexes, type Problem } from '../../engine/render/problems';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import type { RecordCheck } from '../../hooks/useRecordCheck';
import { useRecordSet } from '../../hooks/useRecords';
import { selectDocument, selectIsLabelBlank } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { ACCENTS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { DiagnosticCard } from './DiagnosticCard';
import { QuantityCard } from './QuantityCard';

function ProgressCard({ recordCount, fraction }: { recordCount: number; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const title = t('preview.checking', { count: recordCount });
  return (
    <Card>
      <AppText variant="row">{title}</AppText>
      <ProgressBar label={title} fraction={fraction} />
    </Card>
  );
}

function NoProblemsState({ recordCount }: { recordCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture={
        <View style={styles.checkmark}>
          <Icon name="check-bold" size="large" color="onAccent" />
        </View>
      }
      title={t('preview.ready.title')}
      message={recordCount > 1 ? t('preview.ready.run', { total: recordCount }) : t('preview.ready.label')}
    />
  );
}

function describeProblemExtent(t: TFunction, problems: readonly Problem[], records: RecordSet): string {
  const recordIndexes = getAffectedRecordIndexes(problems);
  if (!records.hasQuantities) return t('preview.problemsInRecords', { count: recordIndexes.length });
  const affectedRows = [...recordIndexes.map((index) => records.getRecord(index)), ...records.quantityProblems];
  return t('preview.problemsInRows', { count: new Set(affectedRows.map(({ rowIndex }) => rowIndex)).size });
}

export function CheckResults({ problems, completedFraction }: RecordCheck): ReactElement {
  const { t } = useTranslation();
  const { openRow } = useFixNavigation();
  const { dataSource } = useAppSelector(selectDocument);
  const isBlank = useAppSelector(selectIsLabelBlank);
  const records = useRecordSet(dataSource);
  const { selectedCount, quantityProblems } = records;

  if (isBlank) return <Notice tone="warning" message={t('preview.blank')} />;
  if (selectedCount === 0) {
    const action = { title: t('output.blocked.chooseRows'), onPress: () => openRow(null) };
    return <Notice tone="error" message={t('output.refusal.noLabels')} action={action} />;
  }
  if (!problems) return <ProgressCard recordCount={selectedCount} fraction={completedFraction} />;
  if (problems.length + quantityProblems.length === 0) return <NoProblemsState recordCount={selectedCount} />;

  return (
    <Section title={selectedCount > 1 ? describeProblemExtent(t, problems, records) : t('preview.problems')}>
      <Column>
        {quantityProblems.length > 0 && (
          <QuantityCard column={dataSource?.quantityColumn ?? ''} problems={quantityProblems} />
        )}
        {problems.map((problem) => (
          <DiagnosticCard key={problem.key} problem={problem} />
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  checkmark: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.selection,
  },
});
