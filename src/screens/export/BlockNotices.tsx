import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ExportPlan, ExportRefusal } from '../../engine/export/exportPlan';
import type { Problem } from '../../engine/render/problems';
import { useDiagnosticDescriber } from '../../hooks/useDiagnosticDescriber';
import { useFixNavigation } from '../../hooks/useFixNavigation';
import { describeRefusal } from '../../i18n/diagnosticMessages';
import { getElementName } from '../../i18n/elementNames';
import { recordSelected } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';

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

export function ErrorNotice({ plan, error }: { plan: ExportPlan; error: Problem }): ReactElement {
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

  const elementName = getElementName(t, error.element);
  const name =
    error.scope === 'design'
      ? elementName
      : t('output.blocked.nameInRecord', { name: elementName, number: recordIndex + 1 });
  return (
    <Notice
      tone="error"
      title={name}
      message={isResolutionError ? t('output.blocked.resolutionReason', { detail }) : detail}
      action={{ title: t('output.blocked.fix'), onPress: openFix }}
    />
  );
}
