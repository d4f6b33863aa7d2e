import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { BarcodeElement } from '../../engine/document/elementSchema';
import { getOccurrence, type Problem } from '../../engine/render/problems';
import { useDiagnosticDescriber } from '../../hooks/useDiagnosticDescriber';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { useCurrentRecord } from '../../hooks/useRecords';
import { getElementName } from '../../i18n/elementNames';
import { recordSelected } from '../../store/editor/editorSlice';
import { updateElement } from '../../store/editor/edits';
import { useAppDispatch } from '../../store/hooks';
import { MAX_INLINE_CHIP_COUNT, ProblemCard } from './ProblemCard';
import { useRowSelection } from './useRowSelection';

function ShortValueFixes({
  element,
  canAddCheckDigits,
}: {
  element: BarcodeElement;
  canAddCheckDigits: boolean;
}): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fixes = canAddCheckDigits
    ? (['restoreLeadingZeros', 'addCheckDigits'] as const)
    : (['restoreLeadingZeros'] as const);
  return fixes.map((shortValueFix) => (
    <Button
      key={shortValueFix}
      variant="link"
      title={t(`preview.${shortValueFix}`)}
      onPress={() => dispatch(updateElement(element, { shortValueFix }))}
    />
  ));
}

/** Fixes or skips the record in the proof, or skips every record that has `problem`. */
function RecordActions({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const setRowsSelected = useRowSelection();
  const { openRow } = useFixNavigation();
  const { records, record } = useCurrentRecord();
  const { recordIndexes, distinctRecordIndexes } = problem;
  const canSkipAll =
    problem.severity === 'error' && distinctRecordIndexes.length > 1 && recordIndexes.length < records.selectedCount;

  function skipRecords(skippedIndexes: readonly number[]): void {
    const rowIndexes = skippedIndexes.flatMap((index) => records.getRecord(index).rowIndex ?? []);
    setRowsSelected(rowIndexes, false);
  }

  return (
    <>
      {recordIndexes.includes(record.index) && (
        <>
          <Button
            variant="link"
            title={t(records.hasQuantities ? 'preview.editRow' : 'preview.editRecord')}
            onPress={() => openRow(record.rowIndex)}
          />
          <Button
            variant="link"
            title={t(records.hasQuantities ? 'preview.skipRow' : 'preview.skipRecord')}
            onPress={() => skipRecords([record.index])}
          />
        </>
      )}
      {canSkipAll && (
        <Button
          variant="link"
          title={t('preview.skipAll', { total: distinctRecordIndexes.length })}
          onPress={() => skipRecords(distinctRecordIndexes)}
        />
      )}
    </>
  );
}

/** Shows the record at `recordIndex` in the proof. With a quantity column, it stands for all the records of its row. */
function RecordChip({ recordIndex }: { recordIndex: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { records, record } = useCurrentRecord();
  const { rowIndex } = records.getRecord(recordIndex);
  const showRecord = (): void => void dispatch(recordSelected(recordIndex));

  return records.hasQuantities && rowIndex !== null ? (
    <Chip
      label={t('preview.rowChip', { number: rowIndex + 1 })}
      isSelected={rowIndex === record.rowIndex}
      onPress={showRecord}
    />
  ) : (
    <Chip
      label={t('preview.recordChip', { number: recordIndex + 1 })}
      accessibilityLabel={t('preview.recordName', { number: recordIndex + 1 })}
      isSelected={recordIndex === record.index}
      onPress={showRecord}
    />
  );
}

export function DiagnosticCard({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const describeDiagnostic = useDiagnosticDescriber();
  const { openElement } = useFixNavigation();
  const { records, record } = useCurrentRecord();
  const { element, scope, distinctRecordIndexes } = problem;
  const { recordIndex, diagnostic } = getOccurrence(problem, record.index);
  const payloadProblem = diagnostic.code === 'invalidPayload' ? diagnostic.problem : null;
  const name = getElementName(t, element);

  return (
    <ProblemCard
      {...describeDiagnostic(diagnostic)}
      severity={problem.severity}
      source={
        distinctRecordIndexes.length > MAX_INLINE_CHIP_COUNT
          ? t(records.hasQuantities ? 'preview.sourceInRows' : 'preview.sourceInRecords', {
              name,
              total: distinctRecordIndexes.length,
            })
          : name
      }
      accessibilityHint={t('preview.selectElementHint')}
      onPress={() => openElement(element.id, recordIndex)}
      chipIndexes={scope === 'design' || records.count < 2 ? [] : distinctRecordIndexes}
      renderChip={(index) => <RecordChip recordIndex={index} />}
    >
      {element.type === 'barcode' && payloadProblem?.code === 'lostLeadingZeros' ? (
        <ShortValueFixes element={element} canAddCheckDigits={payloadProblem.completedValue !== null} />
      ) : (
        scope === 'row' && <RecordActions problem={problem} />
      )}
    </ProblemCard>
  );
}
