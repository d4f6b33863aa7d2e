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
  const { recordIndexes } = problem;

  function skipRecords(skippedIndexes: readonly number[]): void {
    const rowIndexes = skippedIndexes.flatMap((index) => records.getRecord(index).rowIndex ?? []);
    setRowsSelected(rowIndexes, false);
  }

  return (
    <>
      {recordIndexes.includes(record.index) && (
        <>
          <Button variant="link" title={t('preview.editRecord')} onPress={() => openRow(record.rowIndex)} />
          <Button variant="link" title={t('preview.skipRecord')} onPress={() => skipRecords([record.index])} />
        </>
      )}
      {problem.severity === 'error' && recordIndexes.length > 1 && recordIndexes.length < records.selectedCount && (
        <Button
          variant="link"
          title={t('preview.skipAll', { total: recordIndexes.length })}
          onPress={() => skipRecords(recordIndexes)}
        />
      )}
    </>
  );
}

export function DiagnosticCard({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const describeDiagnostic = useDiagnosticDescriber();
  const { openElement } = useFixNavigation();
  const { records, record } = useCurrentRecord();
  const { element, scope, recordIndexes } = problem;
  const { recordIndex, diagnostic } = getOccurrence(problem, record.index);
  const payloadProblem = diagnostic.code === 'invalidPayload' ? diagnostic.problem : null;
  const name = getElementName(t, element);

  return (
    <ProblemCard
      {...describeDiagnostic(diagnostic)}
      severity={problem.severity}
      source={
        recordIndexes.length > MAX_INLINE_CHIP_COUNT
          ? t('preview.sourceInRecords', { name, total: recordIndexes.length })
          : name
      }
      accessibilityHint={t('preview.selectElementHint')}
      onPress={() => openElement(element.id, recordIndex)}
      chipIndexes={scope === 'design' || records.count < 2 ? [] : recordIndexes}
      renderChip={(index) => (
        <Chip
          label={t('preview.recordChip', { number: index + 1 })}
          accessibilityLabel={t('preview.recordName', { number: index + 1 })}
          isSelected={index === record.index}
          onPress={() => dispatch(recordSelected(index))}
        />
      )}
    >
      {element.type === 'barcode' && payloadProblem?.code === 'lostLeadingZeros' ? (
        <ShortValueFixes element={element} canAddCheckDigits={payloadProblem.completedValue !== null} />
      ) : (
        scope === 'row' && <RecordActions problem={problem} />
      )}
    </ProblemCard>
  );
}
