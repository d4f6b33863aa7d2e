import { loadNodeResources } from '../../scripts/support/nodeResources';
import { getDocumentStock } from '../../src/catalog/stocks';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/engine/export/exportOptions';
import { planExport } from '../../src/engine/export/exportPlan';
import { createRecordSet } from '../../src/engine/merge/records';
import { checkRecords } from '../../src/engine/render/checkRecords';
import { listProblems } from '../../src/engine/render/problems';

function createRecords({ dataSource }) {
  return createRecordSet(dataSource, { outputDate: new Date(0), formatDate: String });
}

/** Plans the printing of every record with Pro, unless `options` says otherwise. */
export function buildPlan(document, options = {}) {
  return planExport({
    document,
    stock: getDocumentStock(document),
    records: createRecords(document),
    options: { ...DEFAULT_EXPORT_OPTIONS, recordScope: { kind: 'all' }, ...options },
    isPro: true,
  }).plan;
}

/** Checks the records of `buildPlan(document, options)`. */
export async function findProblems(document, options = {}) {
  const { recordIndexes, renderOptions } = buildPlan(document, options);
  const resources = await loadNodeResources(document);
  const check = { document, records: createRecords(document), recordIndexes, resources, options: renderOptions };
  return listProblems(document, check.records, await checkRecords(check), recordIndexes.length);
}
