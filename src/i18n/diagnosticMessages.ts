import type { TFunction } from 'i18next';
import type { PayloadProblem } from '../engine/barcode/payloadProblem';
import type { LabelElement } from '../engine/document/elementSchema';
import type { ExportRefusal } from '../engine/export/exportPlan';
import type { Size } from '../engine/geometry/box';
import { LIMITS } from '../engine/limits';
import type { QuantityProblem } from '../engine/merge/quantities';
import type { Diagnostic } from '../engine/render/diagnostics';
import { countProblems, type Problem } from '../engine/render/problems';

export interface DiagnosticMessage {
  title: string;
  detail: string;
}

function describePayloadValue(t: TFunction, problem: PayloadProblem): string {
  switch (problem.code) {
    case 'wrongLength':
      return t('diagnostics.payload.wrongLength', { length: problem.expectedLength });
    case 'tooLong':
      return t('diagnostics.payload.tooLong', { length: problem.maxLength });
    case 'wrongCheckDigit':
      return t('diagnostics.payload.wrongCheckDigit', { digit: problem.expectedDigit });
    case 'lostDigits':
      return t('diagnostics.payload.lostDigits', { value: problem.value });
    case 'lostLeadingZeros':
      return t('diagnostics.payload.lostLeadingZeros', { value: problem.value, restoredValue: problem.restoredValue });
    case 'missingLeadingZero':
      return t('diagnostics.payload.missingLeadingZero', { value: problem.correctedValue });
    case 'exclusiveAis':
      return t('diagnostics.payload.exclusiveAis', { otherAi: problem.otherAi });
    default:
      return t(`diagnostics.payload.${problem.code}`);
  }
}

export function describePayloadProblem(t: TFunction, problem: PayloadProblem): string {
  const message = describePayloadValue(t, problem);
  return problem.ai === undefined ? message : t('diagnostics.payload.withAi', { ai: problem.ai, message });
}

/** The type of `element` is the i18next context, so that a QR code is not called a barcode. */
export function getDiagnosticTitle(t: TFunction, diagnostic: Diagnostic, element: LabelElement | undefined): string {
  const payloadCode = diagnostic.code === 'invalidPayload' ? diagnostic.problem.code : null;
  const isImportLoss = payloadCode === 'lostDigits' || payloadCode === 'lostLeadingZeros';
  return t(`diagnostics.title.${isImportLoss ? payloadCode : diagnostic.code}`, { context: element?.type });
}

function getDiagnosticDetail(t: TFunction, diagnostic: Diagnostic, formatSize: (size: Size) => string): string {
  switch (diagnostic.code) {
    case 'invalidPayload':
      return describePayloadProblem(t, diagnostic.problem);
    case 'symbolDoesNotFit':
      return t('diagnostics.detail.symbolDoesNotFit', { size: formatSize(diagnostic.minSize) });
    case 'emptyField':
    case 'unknownToken':
      return t(`diagnostics.detail.${diagnostic.code}`, { field: diagnostic.field });
    case 'missingGlyph':
      return t('diagnostics.detail.missingGlyph', { character: diagnostic.character });
    case 'lowResolution':
      return t('diagnostics.detail.lowResolution', { dpi: diagnostic.dpi });
    default:
      return t(`diagnostics.detail.${diagnostic.code}`);
  }
}

/** `formatSize` formats a size in millimetres in the document's unit. */
export function describeDiagnostic(
  t: TFunction,
  diagnostic: Diagnostic,
  element: LabelElement | undefined,
  formatSize: (size: Size) => string,
): DiagnosticMessage {
  return { title: getDiagnosticTitle(t, diagnostic, element), detail: getDiagnosticDetail(t, diagnostic, formatSize) };
}

export function describeQuantityProblem(t: TFunction, { code, rowIndex, value }: QuantityProblem): string {
  const row = rowIndex + 1;
  if (code === 'quantityOverLimit') return t('diagnostics.quantity.overLimit', { row, max: LIMITS.runLabelCount });
  return value.trim() === ''
    ? t('diagnostics.quantity.empty', { row })
    : t('diagnostics.quantity.invalid', { row, value });
}

export function describeRefusal(t: TFunction, refusal: ExportRefusal): string {
  switch (refusal.code) {
    case 'noLabels':
      return t('output.refusal.noLabels');
    case 'invalidRange':
      return t('output.refusal.invalidRange', { max: refusal.recordCount });
    case 'invalidQuantities':
      return describeQuantityProblem(t, refusal.problems[0]);
    case 'tooManyLabels':
      return t('output.refusal.tooManyLabels', { max: refusal.maxCount });
    case 'tooManyPixels':
      return t('output.refusal.tooManyPixels', { max: refusal.maxMegapixels });
  }
}

/** `1 error, 3 warnings` */
export function summarizeProblems(t: TFunction, problems: readonly Problem[], quantityProblemCount = 0): string {
  const errorCount = countProblems(problems, 'error') + quantityProblemCount;
  const warningCount = countProblems(problems, 'warning');
  const errors = t('diagnostics.summary.errors', { count: errorCount });
  const warnings = t('diagnostics.summary.warnings', { count: warningCount });
  if (errorCount === 0) return warningCount === 0 ? t('diagnostics.summary.none') : warnings;
  return warningCount === 0 ? errors : t('diagnostics.summary.both', { errors, warnings });
}
