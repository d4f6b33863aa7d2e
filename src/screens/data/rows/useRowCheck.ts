import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { getQuantityColumnIndex } from '../../../engine/merge/quantities';
import { assignDiagnosticsToColumns } from '../../../engine/merge/rowProblems';
import { getSeverity, type Severity } from '../../../engine/render/diagnostics';
import { useDiagnosticDescriber } from '../../../hooks/useDiagnosticDescriber';
import { useRecordSet } from '../../../hooks/useRecords';
import { useRenderedLabel, type RenderedLabel } from '../../../hooks/useRenderedLabel';
import { describeQuantityProblem } from '../../../i18n/diagnosticMessages';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';

export interface CellProblem {
  severity: Severity;
  message: string;
}

interface RowCheck {
  label: RenderedLabel | null;
  /** By column index. */
  problems: ReadonlyMap<number, CellProblem>;
}

/** Renders the open label with a row of `dataSource`, which may be a draft, and finds the problem of each cell. */
export function useRowCheck(dataSource: DataSource, rowIndex: number): RowCheck {
  const { t } = useTranslation();
  const describeDiagnostic = useDiagnosticDescriber();
  const openDocument = useAppSelector(selectDocument);
  const document = useMemo(() => ({ ...openDocument, dataSource }), [openDocument, dataSource]);
  const records = useRecordSet(dataSource);
  const label = useRenderedLabel(
    document,
    useMemo(() => records.getRowRecord(rowIndex), [records, rowIndex]),
  );

  const problems = new Map<number, CellProblem>();
  for (const [columnIndex, diagnostic] of assignDiagnosticsToColumns(document, label?.diagnostics ?? [])) {
    problems.set(columnIndex, { severity: getSeverity(diagnostic), message: describeDiagnostic(diagnostic).detail });
  }
  const quantityProblem = records.quantityProblems.find((problem) => problem.rowIndex === rowIndex);
  if (quantityProblem) {
    problems.set(getQuantityColumnIndex(dataSource), {
      severity: 'error',
      message: describeQuantityProblem(t, quantityProblem),
    });
  }
  return { label, problems };
}
