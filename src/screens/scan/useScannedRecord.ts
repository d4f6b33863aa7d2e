import { useEffect, useState } from 'react';
import type { MergeRecord, RecordSet } from '../../engine/merge/records';
import { getElementFields } from '../../engine/merge/tokens';
import { doesRecordHoldScan } from '../../engine/scan/labelCodes';
import { isAbortError, runInSlices } from '../../engine/timeSlices';
import type { ScanTarget } from './scanTarget';
import type { CompletedScan } from './useScanSession';

/** Returns the first record whose label holds a mismatched scan. A long run is searched in slices. */
export function useScannedRecord({ document, codes, records }: ScanTarget, scan: CompletedScan): MergeRecord | null {
  const [result, setResult] = useState<{ scan: CompletedScan; records: RecordSet; record: MergeRecord } | null>(null);

  useEffect(() => {
    const variableCodes = codes.filter((code) => getElementFields(code).length > 0 || code.rules.length > 0);
    if (scan.comparison.status === 'match' || variableCodes.length === 0) return;
    const search = new AbortController();

    function checkRecord(recordIndex: number): void {
      const record = records.getRecord(recordIndex);
      if (search.signal.aborted || !doesRecordHoldScan(document, variableCodes, record, scan.scannedText)) return;
      setResult({ scan, records, record });
      search.abort();
    }

    runInSlices(records.count, checkRecord, { signal: search.signal }).catch((error: unknown) => {
      if (!isAbortError(error)) throw error;
    });
    return () => search.abort();
  }, [document, codes, records, scan]);

  return result?.scan === scan && result.records === records ? result.record : null;
}
