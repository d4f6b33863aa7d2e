import { useMemo, useState } from 'react';
import type { RecordScope } from '../../engine/export/exportOptions';
import type { ExportJob } from '../../engine/export/exportPlan';
import { usePrintJob } from '../../hooks/usePrintJob';
import { changeExportSettings, selectExportSettings, type ExportSettings } from '../../store/exportSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface OptionSectionProps {
  job: ExportJob;
  onChange: (changes: Partial<ExportSettings>) => void;
}

interface ExportJobState {
  job: ExportJob;
  changeSettings: OptionSectionProps['onChange'];
  setRecordScope: (recordScope: RecordScope) => void;
}

/** The record scope follows the store until the user chooses one, so buying Pro on this screen selects every record. */
export function useExportJob(): ExportJobState {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectExportSettings);
  const [recordScope, setRecordScope] = useState<RecordScope>();
  const printJob = usePrintJob(recordScope);
  const job = useMemo(() => ({ ...printJob, options: { ...printJob.options, ...settings } }), [printJob, settings]);
  return { job, changeSettings: (changes) => dispatch(changeExportSettings(changes)), setRecordScope };
}
