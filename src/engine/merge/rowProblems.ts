import { parseGs1Payload } from '../barcode/gs1Syntax';
import type { PayloadProblem } from '../barcode/payloadProblem';
import { resolvePayload } from '../barcode/resolvePayload';
import type { LabelElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import type { Diagnostic, DiagnosticCode } from '../render/diagnostics';
import { getFieldColumns } from './fields';
import type { MergeRecord } from './records';
import { doRulesPass } from './rules';
import { getElementFields, getTokenNames } from './tokens';

/** The diagnostics that the value of a cell can cause, most important first. */
const CELL_DIAGNOSTIC_CODES: readonly DiagnosticCode[] = [
  'invalidPayload',
  'symbolDoesNotFit',
  'emptyField',
  'missingGlyph',
  'textOverflow',
  'tableOverflow',
];

/** Returns the first problem of a visible code that reads a column. It draws nothing, so a list can call it per row. */
export function findRowPayloadProblem(document: LabelDocument, record: MergeRecord): PayloadProblem | null {
  for (const element of document.elements) {
    if (element.type !== 'barcode' && element.type !== 'qr') continue;
    const readsColumn = getFieldColumns(document.dataSource, getElementFields(element)).length > 0;
    if (!readsColumn || element.hidden || !doRulesPass(element.rules, record)) continue;
    const result = resolvePayload(element, { document, record, options: { validateGs1: true } });
    if (result.status === 'invalid') return result.problem;
  }
  return null;
}

function getAiFields(payload: string, ai: string): readonly string[] {
  const syntax = parseGs1Payload(payload);
  const segments = syntax.status === 'ok' ? syntax.segments.filter((segment) => segment.ai === ai) : [];
  return segments.flatMap((segment) => getTokenNames(segment.source));
}

/** Returns the fields of `element` whose values can be the cause of `diagnostic`. */
function getDiagnosticFields(element: LabelElement, diagnostic: Diagnostic): readonly string[] {
  if (diagnostic.code === 'emptyField') return [diagnostic.field];
  const ai = diagnostic.code === 'invalidPayload' ? diagnostic.problem.ai : undefined;
  return element.type === 'barcode' && ai ? getAiFields(element.payload, ai) : getElementFields(element);
}

/** Maps each column index to the most important of one record's `diagnostics` that its cell can cause. */
export function assignDiagnosticsToColumns(
  { elements, dataSource }: LabelDocument,
  diagnostics: readonly Diagnostic[],
): Map<number, Diagnostic> {
  const columnDiagnostics = new Map<number, Diagnostic>();
  const sortedDiagnostics = CELL_DIAGNOSTIC_CODES.flatMap((code) =>
    diagnostics.filter((diagnostic) => diagnostic.code === code),
  );
  for (const diagnostic of sortedDiagnostics) {
    const element = elements.find(({ id }) => id === diagnostic.elementId);
    for (const columnIndex of getFieldColumns(dataSource, element ? getDiagnosticFields(element, diagnostic) : [])) {
      if (!columnDiagnostics.has(columnIndex)) columnDiagnostics.set(columnIndex, diagnostic);
    }
  }
  return columnDiagnostics;
}
