import type { LabelDocument } from '../document/schema';
import type { RecordSet } from '../merge/records';
import { runInSlices, type SliceOptions } from '../timeSlices';
import { createDiagnosticCollector, type DiagnosticGroup } from './diagnosticGroups';
import type { RenderOptions } from './elementRenderer';
import { prerenderLabel, renderLabel } from './renderLabel';
import type { RenderResources } from './resources';

interface RecordCheck extends SliceOptions {
  document: LabelDocument;
  records: RecordSet;
  recordIndexes: readonly number[];
  resources: RenderResources;
  options?: RenderOptions;
}

/** No diagnostic depends on a shadow, and that of merged text would be rasterised for every record. */
export function removeShadows(document: LabelDocument): LabelDocument {
  const elements = document.elements.map((element) => (element.shadow ? { ...element, shadow: null } : element));
  return { ...document, elements };
}

/** Renders the records in short slices and groups their diagnostics. Rejects with an AbortError when cancelled. */
export async function checkRecords(check: RecordCheck): Promise<DiagnosticGroup[]> {
  const { records, recordIndexes, resources, options = {}, signal, onProgress } = check;
  const document = removeShadows(check.document);
  const collector = createDiagnosticCollector();
  const checkRecord = (index: number): void => {
    const record = records.getRecord(recordIndexes[index]);
    collector.addRecord(record.index, renderLabel(document, record, resources, options).diagnostics);
  };
  await prerenderLabel({ document, record: records.getRecord(recordIndexes[0] ?? 0), resources, options }, signal);
  await runInSlices(recordIndexes.length, checkRecord, { signal, onProgress });
  return collector.getGroups();
}
