import { useMemo, useState } from 'react';
import type { ExportOptions } from '../../engine/export/exportOptions';
import type { ExportJob } from '../../engine/export/exportPlan';
import { usePrintJob } from '../../hooks/usePrintJob';

export interface OptionSectionProps {
  job: ExportJob;
  onChange: (changes: Partial<ExportOptions>) => void;
}

/** An option that the user has not chosen follows the store, so buying Pro on this screen selects every record. */
export function useExportJob(): [ExportJob, OptionSectionProps['onChange']] {
  const printJob = usePrintJob();
  const [chosenOptions, setChosenOptions] = useState<Partial<ExportOptions>>({});
  const job = useMemo(
    () => ({ ...printJob, options: { ...printJob.options, ...chosenOptions } }),
    [printJob, chosenOptions],
  );
  return [job, (changes) => setChosenOptions((previousOptions) => ({ ...previousOptions, ...changes }))];
}
