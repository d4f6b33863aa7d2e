import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { QuantityProblem } from '../../engine/merge/quantities';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { describeQuantityProblem } from '../../i18n/diagnosticMessages';
import { ProblemCard } from './ProblemCard';
import { useRowSelection } from './useRowSelection';

/** `problems` is not empty. */
export function QuantityCard({
  column,
  problems,
}: {
  column: string;
  problems: readonly QuantityProblem[];
}): ReactElement {
  const { t } = useTranslation();
  const { openRow } = useFixNavigation();
  const setRowsSelected = useRowSelection();
  const rowIndexes = useMemo(() => problems.map((problem) => problem.rowIndex), [problems]);
  return (
    <ProblemCard
      severity="error"
      title={t('diagnostics.title.invalidQuantity')}
      detail={describeQuantityProblem(t, problems[0])}
      source={column}
      accessibilityHint={t('preview.openRowHint')}
      onPress={() => openRow(rowIndexes[0])}
      chipIndexes={rowIndexes}
      renderChip={(rowIndex) => (
        <Chip label={t('preview.rowChip', { number: rowIndex + 1 })} onPress={() => openRow(rowIndex)} />
      )}
    >
      <Button
        variant="link"
        title={t('preview.skipRows', { count: rowIndexes.length })}
        onPress={() => setRowsSelected(rowIndexes, false)}
      />
    </ProblemCard>
  );
}
