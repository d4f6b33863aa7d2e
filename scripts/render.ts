import { writeFile } from 'node:fs/promises';
import { getDocumentStock } from '../src/catalog/stocks';
import type { LabelDocument, Stock } from '../src/engine/document/schema';
import { exportDocument } from '../src/engine/export/exportDocument';
import { resolveExportOptions, type ExportOptions } from '../src/engine/export/exportOptions';
import { getCellCount } from '../src/engine/export/imposition';
import { applyImport } from '../src/engine/merge/dataSourceEdits';
import { createRecordSet } from '../src/engine/merge/records';
import { loadNodeResources } from './support/nodeResources';
import { readDataFile } from './support/readDataFile';
import { readLabelFile } from './support/readLabelFile';
import { parseRenderArguments, RENDER_USAGE, type RenderArguments } from './support/renderArguments';
import { describeDiagnosticGroup, describeRefusal, listStockWarnings } from './support/renderMessages';
import { formatSystemDate } from './support/systemDate';

function readArguments(): RenderArguments {
  try {
    return parseRenderArguments(process.argv.slice(2));
  } catch (error) {
    console.error(RENDER_USAGE);
    throw error;
  }
}

async function replaceRows(document: LabelDocument, dataPath: string): Promise<LabelDocument> {
  const data = await readDataFile(dataPath);
  if (data.rows.length === 0) throw new Error(`${dataPath}: the file has no rows to merge`);
  return { ...document, dataSource: applyImport(document.dataSource, data) };
}

function checkSkipCount(options: ExportOptions, stock: Stock): void {
  const { skipCount } = resolveExportOptions(options);
  const cellCount = getCellCount(stock);
  if (skipCount >= cellCount) {
    throw new Error(`--skip-count must be less than the stock's labels per page, ${cellCount}, received ${skipCount}`);
  }
}

async function renderDocument(): Promise<void> {
  const { documentPath, outputPath, dataPath, options, ignoredFlags } = readArguments();
  for (const flag of ignoredFlags) console.error(`warning: --${flag} has no effect on the format ${options.format}`);

  const labelFile = await readLabelFile(documentPath);
  const document = dataPath === undefined ? labelFile.document : await replaceRows(labelFile.document, dataPath);
  const stock = getDocumentStock(document);
  for (const warning of listStockWarnings(document)) console.error(`warning: ${warning}`);
  checkSkipCount(options, stock);

  const records = createRecordSet(document.dataSource, { outputDate: new Date(), formatDate: formatSystemDate });
  const resources = await loadNodeResources(document, labelFile.assets);
  const result = await exportDocument({ document, stock, records, resources, options, isPro: true });
  if (result.status === 'locked') throw new Error(`the feature ${result.feature} is locked`);
  if (result.status === 'refused') throw new Error(describeRefusal(result.refusal));

  for (const group of result.diagnostics) console.error(describeDiagnosticGroup(group, document));
  if (result.status === 'blocked') throw new Error(`the document has errors, so ${outputPath} was not written`);
  if (result.plan.isCropped) console.error("warning: the die is larger than the stock's label and is cropped");
  await writeFile(outputPath, result.file.bytes);
}

renderDocument().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
