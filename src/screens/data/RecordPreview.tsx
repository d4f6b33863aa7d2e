import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RecordStepButton } from '../../components/RecordStepper';
import type { DataSource } from '../../engine/document/dataSourceSchema';
import { assignDiagnosticsToColumns } from '../../engine/merge/rowProblems';
import { getSeverity, type Diagnostic } from '../../engine/render/diagnostics';
import { useDiagnosticDescriber } from '../../hooks/useDiagnosticDescriber';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { useCurrentRecord } from '../../hooks/useRecords';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { LabelStage } from './LabelStage';

function ErrorNotice({ diagnostic }: { diagnostic: Diagnostic }): ReactElement {
  const { t } = useTranslation();
  const document = useAppSelector(selectDocument);
  const { record } = useCurrentRecord();
  const { openElement, openRow } = useFixNavigation();
  const { title, detail } = useDiagnosticDescriber()(diagnostic);
  const isCellError =
    diagnostic.code === 'invalidPayload' && assignDiagnosticsToColumns(document, [diagnostic]).size > 0;
  return (
    <Notice
      tone="error"
      message={t('data.record.problem', { title, detail })}
      action={{
        title: t('data.record.fix'),
        onPress: () => (isCellError ? openRow(record.rowIndex) : openElement(diagnostic.elementId, record.index)),
      }}
    />
  );
}

/** The label with the current record, the buttons that step through the records, and the record's first error. */
export function RecordPreview({
  dataSource,
  label,
}: {
  dataSource: DataSource;
  label: RenderedLabel | null;
}): ReactElement {
  const { t } = useTranslation();
  const { records, record } = useCurrentRecord();
  const position = t('common.record.position', { number: record.index + 1, total: records.count });
  const isDeselected = record.rowIndex !== null && dataSource.deselectedRows.includes(record.rowIndex);
  const error = label?.diagnostics.find((diagnostic) => getSeverity(diagnostic) === 'error');
  if (records.count === 0) return <LabelStage label={label} />;

  return (
    <LabelStage
      label={label}
      leading={<RecordStepButton direction="previous" variant="surface" />}
      trailing={<RecordStepButton direction="next" variant="surface" />}
    >
      <AppText variant="mono" align="center" aria-live="polite">
        {joinDetails([position, isDeselected && t('data.record.skipped')])}
      </AppText>
      {error && !isDeselected && <ErrorNotice diagnostic={error} />}
    </LabelStage>
  );
}
