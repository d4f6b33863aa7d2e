import { loadNodeResources } from '../../scripts/support/nodeResources';
import { getDocumentStock } from '../../src/catalog/stocks';
import { exportDocument } from '../../src/engine/export/exportDocument';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/engine/export/exportOptions';
import { createRecordSet } from '../../src/engine/merge/records';

const DATES = { outputDate: new Date('2027-03-04T12:00:00Z'), formatDate: (date) => date.toISOString().slice(0, 10) };

/** Returns the result of `exportDocument`. By default a Pro user exports, and a run holds every record. */
export async function exportTestDocument(document, options, { assets = {}, isPro = true, ...request } = {}) {
  return exportDocument({
    document,
    stock: getDocumentStock(document),
    records: createRecordSet(document.dataSource, DATES),
    resources: await loadNodeResources(document, assets),
    options: { ...DEFAULT_EXPORT_OPTIONS, recordScope: { kind: isPro ? 'all' : 'current' }, ...options },
    isPro,
    ...request,
  });
}

/** Returns the bytes of the exported file, and throws when the export gives none. */
export async function exportTestFile(document, options, request = {}) {
  const result = await exportTestDocument(document, options, request);
  if (result.status !== 'ok') throw new Error(`Expected a file, received ${JSON.stringify(result)}`);
  return result.file.bytes;
}
