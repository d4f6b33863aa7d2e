import type { PayloadProblem } from '../barcode/payloadProblem';
import type { Size } from '../geometry/box';

export type Severity = 'error' | 'warning';

export type Diagnostic = { elementId: string } & (
  | { code: 'invalidPayload'; problem: PayloadProblem }
  /** `minSize` is the smallest box, in millimetres, that holds the symbol and its quiet zones. */
  | { code: 'symbolDoesNotFit'; minSize: Size }
  | { code: 'imageMissing' }
  | { code: 'outsideSafeArea' }
  | { code: 'textOverflow' }
  | { code: 'tableOverflow' }
  | { code: 'emptyField'; field: string }
  | { code: 'unknownToken'; field: string }
  | { code: 'missingGlyph'; character: string }
  | { code: 'quietZoneCovered' }
  | { code: 'lowContrast' }
  | { code: 'lowResolution'; dpi: number }
);

export type DiagnosticCode = Diagnostic['code'];

const SEVERITIES: Record<DiagnosticCode, Severity> = {
  invalidPayload: 'error',
  symbolDoesNotFit: 'error',
  imageMissing: 'error',
  outsideSafeArea: 'warning',
  textOverflow: 'warning',
  tableOverflow: 'warning',
  emptyField: 'warning',
  unknownToken: 'warning',
  missingGlyph: 'warning',
  quietZoneCovered: 'warning',
  lowContrast: 'warning',
  lowResolution: 'warning',
};

/** An error blocks print and export; a warning does not. */
export function getSeverity(diagnostic: Diagnostic): Severity {
  return SEVERITIES[diagnostic.code];
}
