import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ExportPlan, ExportRefusal } from '../../engine/export/exportPlan';
import type { RecordSet } from '../../engine/merge/records';
import type { Problem } from '../../engine/render/problems';
import { useDiagnosticDescriber } from '../../hooks/useDiagnosticDescriber';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { describeRefusal } from '../../i18n/diagnosticMessages';
import { getElementName } from '../../i18n/elementNames';
import { recordSelected } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';

interface ErrorNoticeProps {
  plan: ExportPlan;
  records: RecordSet;
  error: Problem;
}

/** A refusal without an action is solved by the options on this screen. */
export function RefusalNotice({ refusal }: { refusal: ExportRefusal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRow } = useFixNavigation();
  const actions: Partial<Record<ExportRefusal['code'], { title: string; onPress: () => void }>> = {
    noLabels: { title: t('output.blocked.chooseRows'), onPress: () => openRow(null) },
    invalidQuantities: { title: t('output.blocked.fix'), onPress: () => navigation.navigate('Preview') },
  };
  return <Notice tone="error" message={describeRefusal(t, refusal)} action={actions[refusal.code]} />;
}

function describeErrorSource(t: TFunction, error: Problem, records: RecordSet): string {
  const name = getElementName(t, error.element);
  if (error.scope === 'design') return name;
  const { index, rowIndex } = records.getRecord(error.recordIndexes[0]);
  return records.hasQuantities && rowIndex !== null
    ? t('output.blocked.nameInRow', { name, number: rowIndex + 1 })
    : t('output.blocked.nameInRecord', { name, number: index + 1 });
}

export function ErrorNotice({ plan, records, error }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { openElement } = useFixNavigation();
  const [recordIndex] = error.recordIndexes;
  const [diagnostic] = error.diagnostics;
  const { detail } = useDiagnosticDescriber()(diagnostic);
  // Modules of whole dots can need more room than the exact ones that Preview checks.
  const isResolutionError = diagnostic.code === 'symbolDoesNotFit' && plan.renderOptions.dotPitch !== undefined;

  function openFix(): void {
    if (error.scope !== 'row' || isResolutionError) return openElement(error.element.id, recordIndex);
    dispatch(recordSelected(recordIndex));
    navigation.navigate('Preview');
  }

  return (
    <Notice
      tone="error"
      title={describeErrorSource(t, error, records)}
      message={isResolutionError ? t('output.blocked.resolutionReason', { detail }) : detail}
      action={{ title: t('output.blocked.fix'), onPress: openFix }}
    />
  );
}
