import { findBuiltInStock } from '../../src/catalog/stocks';
import { findGridProblem } from '../../src/engine/document/gridProblem';
import type { LabelFileProblem } from '../../src/engine/document/labelFile';
import { parseJson } from '../../src/engine/document/parseDocument';
import { CUSTOM_STOCK_ID, documentSchema, type LabelDocument } from '../../src/engine/document/schema';
import type { ExportRefusal } from '../../src/engine/export/exportPlan';
import { convertToMegabytes, LIMITS } from '../../src/engine/limits';
import type { QuantityProblem } from '../../src/engine/merge/quantities';
import type { DiagnosticGroup, DiagnosticOccurrence } from '../../src/engine/render/diagnosticGroups';

const MAX_LISTED_COUNT = 10;

export const LABEL_FILE_PROBLEM_TEXTS: Record<LabelFileProblem, string> = {
  damaged: 'the file is damaged or is not a Peelpress document',
  newerVersion: 'the document has a newer schemaVersion than this version of Peelpress reads',
  tooLarge: `the file exceeds the limit of ${convertToMegabytes(LIMITS.documentFileBytes)} MB`,
};

const QUANTITY_PROBLEM_TEXTS: Record<QuantityProblem['code'], string> = {
  invalidQuantity: 'is not an integer of at least 0',
  quantityOverLimit: `takes the run past the limit of ${LIMITS.runLabelCount.toLocaleString('en')} labels`,
};

/** Returns one indented line for each of the first `items`, each after a line feed. */
function formatList<Item>(items: readonly Item[], describeItem: (item: Item) => string): string {
  const lines = items.slice(0, MAX_LISTED_COUNT).map(describeItem);
  if (items.length > lines.length) lines.push(`and ${items.length - lines.length} more`);
  return lines.map((line) => `\n  ${line}`).join('');
}

/** Lists the fields that fail the document schema. Returns an empty string when `text` is not JSON. */
export function describeInvalidFields(text: string): string {
  const issues = documentSchema.safeParse(parseJson(text)).error?.issues ?? [];
  const fieldIssues = issues.filter(({ path }) => path.length > 0);
  return formatList(fieldIssues, ({ path, message }) => `${path.join('.')}: ${message}`);
}

/** Lists the faults of a hand-written stock, which the app's forms would not accept. */
export function listStockWarnings({ stockId, customStock }: LabelDocument): string[] {
  if (findBuiltInStock(stockId)) return [];
  if (!customStock)
    return stockId === CUSTOM_STOCK_ID ? [] : [`stockId "${stockId}" is unknown; using an automatic grid on A4`];
  const problem = findGridProblem(customStock);
  return problem ? [`the cells of customStock do not fit: ${JSON.stringify(problem)}`] : [];
}

function describeQuantityProblem({ code, rowIndex, value }: QuantityProblem): string {
  return `row ${rowIndex + 1}: ${JSON.stringify(value)} ${QUANTITY_PROBLEM_TEXTS[code]}`;
}

export function describeRefusal(refusal: ExportRefusal): string {
  switch (refusal.code) {
    case 'noLabels':
      return 'the run has no labels: every row is deselected or has a quantity of 0';
    case 'invalidRange':
      return `the record range is outside 1 to ${refusal.recordCount}`;
    case 'invalidQuantities':
      return `the quantity column has invalid values${formatList(refusal.problems, describeQuantityProblem)}`;
    case 'tooManyLabels':
      return `the run exceeds the limit of ${refusal.maxCount.toLocaleString('en')} labels`;
    case 'tooManyPixels':
      return `the image exceeds the limit of ${refusal.maxMegapixels} megapixels; use a lower --dpi`;
  }
}

function describeOccurrence({ recordIndex, diagnostic }: DiagnosticOccurrence): string {
  const { code, elementId, ...parameters } = diagnostic;
  const details = Object.keys(parameters).length > 0 ? `: ${JSON.stringify(parameters)}` : '';
  return `record ${recordIndex + 1}${details}`;
}

export function describeDiagnosticGroup(group: DiagnosticGroup, document: LabelDocument): string {
  const { severity, code, elementId, occurrences } = group;
  const name = document.elements.find((element) => element.id === elementId)?.name;
  const element = name ? `${JSON.stringify(name)} (${elementId})` : elementId;
  return `${severity}: ${code} in element ${element}${formatList(occurrences, describeOccurrence)}`;
}
