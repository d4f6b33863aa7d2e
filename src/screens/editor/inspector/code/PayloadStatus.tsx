import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, TONES, type NoticeProps } from '../../../../components/Notice';
import type { PayloadProblem, PayloadResult } from '../../../../engine/barcode/payloadProblem';
import type { CodeElement } from '../../../../engine/barcode/symbologies';
import { getPayloadChanges, enlargeCode, findAppendedDigit } from '../../../../engine/editing/codeEdits';
import type { Diagnostic } from '../../../../engine/render/diagnostics';
import { useDiagnosticDescriber } from '../../../../hooks/useDiagnosticDescriber';
import { useLiveRegion } from '../../../../hooks/useLiveRegion';
import { describePayloadProblem } from '../../../../i18n/diagnosticMessages';
import { getAccentTint } from '../../../../theme/colors';
import { RADII } from '../../../../theme/metrics';
import { useElementUpdate, type PanelProps } from '../panel';

interface PayloadStatusProps extends PanelProps<CodeElement> {
  result: PayloadResult;
  diagnostics: readonly Diagnostic[];
  /** The payload field. */
  children: ReactNode;
}

/** Attaches the outcome of validation, with its one-tap fix, to the bottom of the payload field. */
export function PayloadStatus({ element, context, result, diagnostics, children }: PayloadStatusProps): ReactElement {
  const { t } = useTranslation();
  const describeDiagnostic = useDiagnosticDescriber();
  const applyChanges = useElementUpdate(element);

  function describeProblem(problem: PayloadProblem): NoticeProps {
    const { fixedPayload } = problem;
    const message = describePayloadProblem(t, problem);
    if (fixedPayload === undefined) return { tone: 'error', message };
    const onPress = (): void => applyChanges(getPayloadChanges(element, fixedPayload));
    return { tone: 'error', message, action: { title: t('inspector.code.fix'), onPress } };
  }

  function describeSizeError(diagnostic: Diagnostic & { code: 'symbolDoesNotFit' }): NoticeProps {
    const enlarged = enlargeCode(element, diagnostic.minSize, context.document.die);
    if (!enlarged) return { tone: 'error', message: t('inspector.code.exceedsLabel') };
    const action = { title: t('inspector.enlarge'), onPress: () => applyChanges(enlarged) };
    return { tone: 'error', message: t('inspector.diagnostic', { ...describeDiagnostic(diagnostic) }), action };
  }

  function describeResult(): NoticeProps | null {
    if (result.status === 'invalid') return describeProblem(result.problem);
    const sizeError = diagnostics.find((diagnostic) => diagnostic.code === 'symbolDoesNotFit');
    if (sizeError) return describeSizeError(sizeError);
    const digit = findAppendedDigit(element, result);
    if (digit !== null) return { tone: 'success', message: t('inspector.code.checkDigitAdded', { digit }) };
    const isAsTyped = result.text.replace(/ /g, '') === element.payload.replace(/ /g, '');
    return isAsTyped ? null : { tone: 'success', message: t('inspector.code.readsAs', { value: result.text }) };
  }

  const notice = describeResult();
  useLiveRegion(notice?.message);
  return (
    <View style={[styles.frame, notice && { backgroundColor: getAccentTint(TONES[notice.tone].accent) }]}>
      {children}
      {notice && <Notice {...notice} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.input }, notice: { backgroundColor: 'transparent' } });
