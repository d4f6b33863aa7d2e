import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listErrorOverrides, type ErrorOverride } from '../../engine/export/errorOverrides';
import type { ExportOptions } from '../../engine/export/exportOptions';
import { planExport, type ExportJob, type ExportPlan } from '../../engine/export/exportPlan';
import { findRepeatedSerials } from '../../engine/export/plannedSerials';
import type { SerialOverlap } from '../../engine/merge/serialRanges';
import { listProblems } from '../../engine/render/problems';
import type { SliceOptions } from '../../engine/timeSlices';
import { useAppDispatch } from '../../store/hooks';
import { messageShown } from '../../store/messageSlice';
import { createOutputFile, deliverFile } from './outputActions';

type OutputStep =
  | { name: 'idle' | 'exporting' | 'delivering' }
  | { name: 'confirmingOverride'; overrides: readonly ErrorOverride[] }
  | { name: 'confirmingSerials'; plan: ExportPlan; overlap: SerialOverlap };

export interface OutputFlow {
  step: OutputStep;
  /** The latest export. It outlives its step, so that the progress sheet keeps its content while it closes. */
  attempt: { id: number; plan: ExportPlan } | null;
  /** Starts the export, or first asks about serials that were already output. */
  requestOutput(options: ExportOptions): void;
  /** Asks to confirm the first of `overrides`, with a way on to the others. */
  offerOverrides(overrides: readonly ErrorOverride[]): void;
  /** Opens the progress sheet, which calls `runExport` once it is visible. */
  startExport(plan: ExportPlan): void;
  runExport(plan: ExportPlan, sliceOptions: SliceOptions): Promise<void>;
  cancelOutput(): void;
}

const IDLE: OutputStep = { name: 'idle' };

/** The steps from the press of the output button until the system's print dialog or share sheet closes. */
export function useOutputFlow(job: ExportJob): OutputFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<OutputStep>(IDLE);
  const [attempt, setAttempt] = useState<OutputFlow['attempt']>(null);
  // iOS freezes when a screen unmounts under a system sheet.
  usePreventRemove(step.name === 'delivering', () => undefined);

  function startExport(plan: ExportPlan): void {
    setAttempt({ id: (attempt?.id ?? 0) + 1, plan });
    setStep({ name: 'exporting' });
  }

  function requestOutput(options: ExportOptions): void {
    const result = planExport({ ...job, options });
    if (result.status !== 'ok') return;
    const overlap = findRepeatedSerials(result.plan);
    if (overlap) setStep({ name: 'confirmingSerials', plan: result.plan, overlap });
    else startExport(result.plan);
  }

  function offerOverrides(overrides: readonly ErrorOverride[]): void {
    if (overrides.length === 0) dispatch(messageShown({ tone: 'error', text: t('output.override.unavailable') }));
    setStep(overrides.length > 0 ? { name: 'confirmingOverride', overrides } : IDLE);
  }

  async function runExport(plan: ExportPlan, sliceOptions: SliceOptions): Promise<void> {
    const result = await dispatch(createOutputFile({ ...job, ...sliceOptions, options: plan.options }));
    if (sliceOptions.signal?.aborted) return;
    if (result?.status === 'blocked') {
      offerOverrides(
        listErrorOverrides(
          plan,
          listProblems(plan.document, job.records, result.diagnostics, plan.recordIndexes.length),
        ),
      );
      return;
    }
    if (result?.status === 'locked') navigation.navigate('Paywall', { feature: result.feature });
    if (result?.status === 'ok') {
      setStep({ name: 'delivering' });
      await dispatch(deliverFile(result.file, result.plan));
    }
    setStep(IDLE);
  }

  return { step, attempt, requestOutput, offerOverrides, startExport, runExport, cancelOutput: () => setStep(IDLE) };
}
