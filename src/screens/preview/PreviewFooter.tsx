import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SummaryBar } from '../../components/SummaryBar';
import { Touchable } from '../../components/Touchable';
import { planExport } from '../../engine/export/exportPlan';
import { filterErrors, getOccurrence, type Problem } from '../../engine/render/problems';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { usePrintJob } from '../../hooks/usePrintJob';
import { useCurrentRecord } from '../../hooks/useRecords';
import { summarizeProblems } from '../../i18n/diagnosticMessages';
import { recordSelected } from '../../store/editor/editorSlice';
import { selectIsLabelBlank } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';

/** How far the link's touch target extends over the title. */
const TITLE_OVERLAP = SPACING.screen + SPACING.tiny;

/** Leads to an error of the record in the proof, or else to the first of `errors`. */
function FixErrorButton({ errors }: { errors: readonly Problem[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openElement, openRow } = useFixNavigation();
  const { records, record } = useCurrentRecord();
  const error = errors.find(({ recordIndexes }) => recordIndexes.includes(record.index)) ?? errors[0];
  const { recordIndex } = getOccurrence(error, record.index);
  const { rowIndex } = records.getRecord(recordIndex);
  const fixTitle =
    records.hasQuantities && rowIndex !== null
      ? t('preview.fixRow', { number: rowIndex + 1 })
      : t('preview.fixRecord', { number: recordIndex + 1 });

  function openRecord(): void {
    dispatch(recordSelected(recordIndex));
    openRow(rowIndex);
  }

  return error.scope === 'row' ? (
    <Button icon="build" title={fixTitle} onPress={openRecord} />
  ) : (
    <Button icon="build" title={t('preview.fixLabel')} onPress={() => openElement(error.element.id, recordIndex)} />
  );
}

function FixRowButton({ rowIndex }: { rowIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { openRow } = useFixNavigation();
  return (
    <Button icon="build" title={t('preview.fixRow', { number: rowIndex + 1 })} onPress={() => openRow(rowIndex)} />
  );
}

/** `problems` is null while the records are checked. */
export function PreviewFooter({ problems }: { problems: readonly Problem[] | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = usePrintJob();
  const isBlank = useAppSelector(selectIsLabelBlank);
  const planResult = useMemo(() => planExport(job), [job]);
  const labelCount = planResult.status === 'ok' ? planResult.plan.labelCount : job.records.selectedCount;
  const { quantityProblems } = job.records;
  const errors = filterErrors(problems ?? []);
  const summary = problems ? summarizeProblems(t, problems, quantityProblems.length) : t('output.status.checking');
  const openExport = (): void => navigation.navigate('Export', undefined, { pop: true });

  if (errors.length + quantityProblems.length === 0) {
    return (
      <SummaryBar
        title={t('output.labelCount', { count: labelCount })}
        detail={labelCount > 0 && !isBlank ? summary : null}
      >
        <Button icon="print" title={t('output.title')} onPress={openExport} />
      </SummaryBar>
    );
  }

  const continueLink = (
    <Touchable role="button" onPress={openExport} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.linkText}>
        {t('preview.continueAnyway')}
      </AppText>
    </Touchable>
  );
  return (
    <SummaryBar title={summary} detail={continueLink}>
      {errors.length > 0 ? (
        <FixErrorButton errors={errors} />
      ) : (
        <FixRowButton rowIndex={quantityProblems[0].rowIndex} />
      )}
    </SummaryBar>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-end', marginTop: -TITLE_OVERLAP, paddingTop: TITLE_OVERLAP },
  linkText: { textDecorationLine: 'underline' },
});
