import { useMemo } from 'react';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions, type RecordScope } from '../engine/export/exportOptions';
import { getOutputStock, type ExportJob } from '../engine/export/exportPlan';
import { getCellCount } from '../engine/export/imposition';
import { findFillCopyCount } from '../engine/export/sheetFill';
import { selectDocument, selectStock } from '../store/editor/selectors';
import { selectIsPro } from '../store/entitlementSlice';
import { selectExportSettings } from '../store/exportSettingsSlice';
import { useAppSelector } from '../store/hooks';
import { useCurrentRecord } from './useRecords';

function applyCopyCount(job: ExportJob, requestedCount: number | 'fill'): ExportJob {
  const copyCount = requestedCount === 'fill' ? (findFillCopyCount(job) ?? 1) : requestedCount;
  return { ...job, options: { ...job.options, copyCount } };
}

/**
 * Returns the run that Layout draws and Print / Export starts from. With Pro it has the records of `recordScope`, by
 * default all of them. Without Pro it is one label.
 */
export function usePrintJob(recordScope?: RecordScope): ExportJob {
  const document = useAppSelector(selectDocument);
  const stock = useAppSelector(selectStock);
  const skipCount = useAppSelector((state) => state.editor.skipCount);
  const copyCount = useAppSelector((state) => state.editor.copyCount);
  const plainPaper = useAppSelector((state) => selectExportSettings(state).plainPaper);
  const isPro = useAppSelector(selectIsPro);
  const calibration = useAppSelector((state) => state.settings.printerCalibration);
  const { records, record } = useCurrentRecord();

  return useMemo(() => {
    const defaultScope: RecordScope = { kind: document.dataSource ? 'all' : 'current' };
    const options: ExportOptions = {
      ...DEFAULT_EXPORT_OPTIONS,
      recordScope: isPro ? (recordScope ?? defaultScope) : { kind: 'current' },
      recordIndex: record.index,
      // The sheet can have fewer cells after a change of stock.
      skipCount: Math.min(skipCount, getCellCount(getOutputStock({ document, stock }, { plainPaper })) - 1),
      plainPaper,
      calibration,
    };
    const job = { document, stock, records, options, isPro };
    return isPro ? applyCopyCount(job, copyCount) : job;
  }, [document, stock, records, record.index, recordScope, skipCount, copyCount, plainPaper, calibration, isPro]);
}
