import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Column } from '../../components/Stack';
import { listErrorOverrides } from '../../engine/export/errorOverrides';
import type { ExportJob, PlanResult } from '../../engine/export/exportPlan';
import { filterErrors, type Problem } from '../../engine/render/problems';
import { ErrorNotice, RefusalNotice } from './BlockNotices';
import { getOutputVerb } from './outputDescriptions';
import type { OutputFlow } from './useOutputFlow';

interface ExportFooterProps {
  job: ExportJob;
  planResult: PlanResult;
  /** Null while the records are checked. The button does not wait for that, because the exporter checks them too. */
  problems: readonly Problem[] | null;
  flow: OutputFlow;
  /** Whether a field shows an error, in which case `job` does not hold its value. */
  isDisabled: boolean;
}

/** The output button, with the reason when it is blocked. */
export function ExportFooter({ job, planResult, problems, flow, isDisabled }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { options, records } = job;
  const plan = planResult.status === 'ok' ? planResult.plan : null;
  const errors = filterErrors(problems ?? []);
  const overrides = useMemo(() => (plan && problems ? listErrorOverrides(plan, problems) : []), [plan, problems]);
  const icon = options.format === 'print' ? 'print' : 'share-outline';

  return (
    <Column>
      {planResult.status === 'refused' && <RefusalNotice refusal={planResult.refusal} />}
      {plan && errors.length > 0 && <ErrorNotice plan={plan} records={records} error={errors[0]} />}
      <FieldRow>
        {overrides.length > 0 && (
          <Button
            variant="secondary"
            title={t(`output.override.open.${getOutputVerb(options)}`)}
            isDisabled={isDisabled || flow.step.name === 'delivering'}
            onPress={() => flow.offerOverrides(overrides)}
          />
        )}
        <Button
          title={t(`output.actions.${options.format}`)}
          icon={overrides.length > 0 ? undefined : icon}
          isDisabled={isDisabled || !plan || errors.length > 0}
          isBusy={flow.step.name === 'exporting' || flow.step.name === 'delivering'}
          onPress={() => flow.requestOutput(options)}
        />
      </FieldRow>
    </Column>
  );
}
