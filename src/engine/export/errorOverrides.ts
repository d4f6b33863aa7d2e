import type { Diagnostic } from '../render/diagnostics';
import { filterErrors, getAffectedRecordIndexes, type Problem } from '../render/problems';
import type { ExportOptions } from './exportOptions';
import type { ExportPlan } from './exportPlan';

interface CheckDigitCorrection {
  value: string;
  correctedValue: string;
}

/** A way to output a plan that has errors, without changing the document. */
export interface ErrorOverride {
  options: ExportOptions;
  /** The failing records that this override leaves out. */
  skippedRecordCount: number;
  /** The distinct numbers whose check digit this override replaces. */
  corrections: CheckDigitCorrection[];
}

function findCorrection(diagnostic: Diagnostic): CheckDigitCorrection | null {
  if (diagnostic.code !== 'invalidPayload' || diagnostic.problem.code !== 'wrongCheckDigit') return null;
  return { value: diagnostic.problem.value, correctedValue: diagnostic.problem.correctedValue };
}

function listCorrections(errors: readonly Problem[]): CheckDigitCorrection[] {
  const corrections = errors
    .flatMap((error) => error.diagnostics)
    .flatMap((diagnostic) => findCorrection(diagnostic) ?? []);
  return [...new Map(corrections.map((correction) => [correction.value, correction])).values()];
}

function createOverride(
  options: ExportOptions,
  skippedErrors: readonly Problem[],
  corrections: CheckDigitCorrection[],
): ErrorOverride {
  const skippedIndexes = getAffectedRecordIndexes(skippedErrors);
  return {
    options: {
      ...options,
      skippedRecordIndexes: options.skippedRecordIndexes.concat(skippedIndexes),
      correctCheckDigits: options.correctCheckDigits || corrections.length > 0,
    },
    skippedRecordCount: skippedIndexes.length,
    corrections,
  };
}

/**
 * Returns the overrides that leave at least one record: first skipping every failing record, then correcting the check
 * digits and skipping the records that have other errors.
 */
export function listErrorOverrides(
  { options, recordIndexes }: ExportPlan,
  problems: readonly Problem[],
): ErrorOverride[] {
  const errors = filterErrors(problems);
  const overrides = errors.length > 0 ? [createOverride(options, errors, [])] : [];
  const corrections = listCorrections(errors);
  if (corrections.length > 0) {
    const otherErrors = errors.filter((error) => findCorrection(error.diagnostics[0]) === null);
    overrides.push(createOverride(options, otherErrors, corrections));
  }
  return overrides.filter((override) => override.skippedRecordCount < recordIndexes.length);
}
