import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { planExport } from '../../engine/export/exportPlan';
import { useRecordCheck } from '../../hooks/useRecordCheck';
import { ExportFooter } from './ExportFooter';
import { FileOptions } from './FileOptions';
import { FormatPicker } from './FormatPicker';
import { OutputNotices } from './OutputNotices';
import { OutputOverlays } from './OutputOverlays';
import { OutputSummary } from './OutputSummary';
import { RecordOptions } from './RecordOptions';
import { StationList } from './StationList';
import { StockOptions } from './StockOptions';
import { useExportJob } from './useExportJob';
import { useFirstLabel } from './useFirstLabel';
import { useOutputFlow } from './useOutputFlow';
import { ZplPreview } from './ZplPreview';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { job, changeSettings, setRecordScope } = useExportJob();
  const [isRangeValid, setIsRangeValid] = useState(true);
  const flow = useOutputFlow(job);
  const planResult = useMemo(() => planExport(job), [job]);
  const plan = planResult.status === 'ok' ? planResult.plan : null;
  const label = useFirstLabel(job, plan);
  const check = useRecordCheck(
    {
      document: plan?.document ?? job.document,
      records: job.records,
      recordIndexes: plan?.recordIndexes ?? [],
      options: plan?.renderOptions ?? {},
    },
    flow.step.name !== 'idle',
  );

  return (
    <Screen>
      <ScreenHeader title={t('output.title')} exit="close" />
      <ScreenBody
        footer={
          <ExportFooter
            job={job}
            planResult={planResult}
            problems={check.problems}
            flow={flow}
            isDisabled={!isRangeValid}
          />
        }
      >
        <FormatPicker job={job} onChange={changeSettings} />
        <FileOptions job={job} onChange={changeSettings} />
        <RecordOptions job={job} onChange={setRecordScope} onRangeValidityChange={setIsRangeValid} />
        <StockOptions job={job} />
        {job.options.format === 'separations' && <StationList document={job.document} />}
        {plan && (
          <>
            <OutputSummary plan={plan} displayList={label?.displayList ?? null} check={check} />
            {label && plan.options.format === 'zpl' && <ZplPreview plan={plan} {...label} />}
            <OutputNotices plan={plan} spotLayers={job.document.spotLayers} />
          </>
        )}
      </ScreenBody>
      <OutputOverlays job={job} flow={flow} />
    </Screen>
  );
}
