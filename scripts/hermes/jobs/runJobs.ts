import { getDocumentStock } from '../../../src/catalog/stocks';
import { exportDocument } from '../../../src/engine/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../../src/engine/export/exportOptions';
import { checkRecords } from '../../../src/engine/render/checkRecords';
import { mapInSequence, measureMilliseconds, measureSlices } from '../../benchmark/timing';
import { loadLabel, type FontFiles, type LabelInput, type LoadedLabel } from './jobResources';

type RunInput = LabelInput & { fontFiles: FontFiles };
type ExportCase = LabelInput & { options: Partial<ExportOptions> };

/** Exports every record as a Pro user, with validation. */
export async function exportLabel(
  label: Omit<LoadedLabel, 'loader'>,
  options: Partial<ExportOptions>,
): Promise<Uint8Array> {
  const result = await exportDocument({
    ...label,
    stock: getDocumentStock(label.document),
    options: { ...DEFAULT_EXPORT_OPTIONS, recordScope: { kind: 'all' }, ...options },
    isPro: true,
  });
  if (result.status !== 'ok') throw new Error(`The export of ${label.document.name} has the status ${result.status}`);
  return result.file.bytes;
}

/** The whole merge job, from the data file's bytes to a batch PDF. */
export async function exportRun(
  input: RunInput & { includeFile: boolean },
): Promise<{ byteCount: number; longestSliceMs: number; file: Uint8Array | null }> {
  const label = await loadLabel(input, input.fontFiles);
  const { value: file, longestSliceMs } = await measureSlices(() => exportLabel(label, { format: 'batch-pdf' }));
  return { byteCount: file.length, longestSliceMs, file: input.includeFile ? file : null };
}

/** Preview's check of every record. */
export async function checkRun(input: RunInput): Promise<{ longestSliceMs: number }> {
  const label = await loadLabel(input, input.fontFiles);
  const recordIndexes = label.records.getSelectedIndexes();
  const { longestSliceMs } = await measureSlices(() =>
    checkRecords({ ...label, recordIndexes, options: { validateGs1: true } }),
  );
  return { longestSliceMs };
}

/** Returns the median time of three exports of each case, and the longest slice of all three. */
export function timeExports(input: {
  cases: ExportCase[];
  fontFiles: FontFiles;
}): Promise<{ milliseconds: number; longestSliceMs: number }[]> {
  return mapInSequence(input.cases, async (exportCase) => {
    const labels = await mapInSequence([1, 2, 3], () => loadLabel(exportCase, input.fontFiles));
    const { value: milliseconds, longestSliceMs } = await measureSlices(() =>
      measureMilliseconds((sampleIndex) => exportLabel(labels[sampleIndex], exportCase.options), labels.length),
    );
    return { milliseconds, longestSliceMs };
  });
}
