import type { ReactElement } from 'react';
import type { ExportJob } from '../../engine/export/exportPlan';
import { CheckDigitDialog } from './CheckDigitDialog';
import { ProgressSheet } from './ProgressSheet';
import { SerialDialog } from './SerialDialog';
import { SkipDialog } from './SkipDialog';
import { useFirstLabel } from './useFirstLabel';
import type { OutputFlow } from './useOutputFlow';

function StepDialog({ flow }: { flow: OutputFlow }): ReactElement | null {
  const { step, cancelOutput } = flow;
  if (step.name === 'confirmingSerials') {
    return <SerialDialog overlap={step.overlap} onConfirm={() => flow.startExport(step.plan)} onClose={cancelOutput} />;
  }
  if (step.name !== 'confirmingOverride') return null;

  const [override, ...otherOverrides] = step.overrides;
  const dialogProps = { override, onConfirm: () => flow.requestOutput(override.options), onClose: cancelOutput };
  if (override.corrections.length > 0) return <CheckDigitDialog {...dialogProps} />;
  return (
    <SkipDialog
      {...dialogProps}
      onCorrect={otherOverrides.length > 0 ? () => flow.offerOverrides(otherOverrides) : undefined}
    />
  );
}

/** The dialog or sheet of the flow's current step. */
export function OutputOverlays({ job, flow }: { job: ExportJob; flow: OutputFlow }): ReactElement {
  const { step, attempt } = flow;
  const label = useFirstLabel(job, attempt?.plan ?? null);
  return (
    <>
      <StepDialog flow={flow} />
      {attempt && (
        <ProgressSheet
          key={attempt.id}
          isOpen={step.name === 'exporting'}
          plan={attempt.plan}
          displayList={label?.displayList ?? null}
          runExport={flow.runExport}
          onCancel={flow.cancelOutput}
        />
      )}
    </>
  );
}
