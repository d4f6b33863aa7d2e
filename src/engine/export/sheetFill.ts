import { hasExportOption, resolveExportOptions } from './exportOptions';
import { getOutputStock, type ExportJob } from './exportPlan';
import { getCellCount } from './imposition';

/** Returns the copies of a single record that fill the first sheet, or null when the output is anything else. */
export function findFillCopyCount(job: ExportJob): number | null {
  const options = resolveExportOptions(job.options);
  const isSingleRecord = options.recordScope.kind === 'current' || job.records.selectedCount === 1;
  if (!isSingleRecord || !hasExportOption(options, 'skipCount')) return null;
  const freeCellCount = getCellCount(getOutputStock(job, options)) - options.skipCount;
  return freeCellCount > 1 ? freeCellCount : null;
}
