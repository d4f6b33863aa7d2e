import { useMemo } from 'react';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../engine/export/exportOptions';
import type { ExportJob } from '../engine/export/exportPlan';
import { findFillCopyCount } from '../engine/export/sheetFill';
import { selectDocument, selectSkipCount, selectStock } from '../store/editor/selectors';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { useCurrentRecord } from './useRecords';

function applyCopyCount(job: ExportJob, requestedCount: number | 'fill'): ExportJob {
  const copyCount = requestedCount === 'fill' ? (findFillCopyCount(job) ?? 1) : requestedCount;
  return { ...job, options: { ...job.options, copyCount } };
}

/** Returns the run that Layout draws and Print / Export starts from: every record with Pro, otherwise one label. */
export function usePrintJob(): ExportJob {
  const document = useAppSelector(selectDocument);
  const stock = useAppSelector(selectStock);
  const skipCount = useAppSelector(selectSkipCount);
  const copyCount = useAppSelector((state) => state.editor.copyCount);
  const isPro = useAppSelector(selectIsPro);
  const calibration = useAppSelector((state) => state.settings.printerCalibration);
  const { records, record } = useCurrentRecord();

  return useMemo(() => {
    const options: ExportOptions = {
      ...DEFAULT_EXPORT_OPTIONS,
      recordScope: { kind: isPro && document.dataSource ? 'all' : 'current' },
      recordIndex: record.index,
      skipCount,
      calibration,
    };
    const job = { document, stock, records, options, isPro };
    return isPro ? applyCopyCount(job, copyCount) : job;
  }, [document, stock, records, record.index, skipCount, copyCount, calibration, isPro]);
}
