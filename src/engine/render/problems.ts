import type { LabelElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import { resolveField } from '../merge/fields';
import type { RecordSet } from '../merge/records';
import { getElementFields } from '../merge/tokens';
import type { DiagnosticGroup, DiagnosticOccurrence } from './diagnosticGroups';
import type { Diagnostic, Severity } from './diagnostics';

/** The diagnostics of one element that have the same cause. */
export interface Problem {
  key: string;
  element: LabelElement;
  severity: Severity;
  /** Ascending, and never empty. */
  recordIndexes: number[];
  /** One for each entry of `recordIndexes`. */
  diagnostics: Diagnostic[];
  /** `recordIndexes` without the further records that a quantity column gives a row. */
  distinctRecordIndexes: number[];
  /**
   * `design`: every record has it, whatever its values. `row`: editing a record's row can solve it.
   * `record`: only some records have it, but not because of a cell, as when a serial gains a digit.
   */
  scope: 'design' | 'row' | 'record';
}

type Occurrences = Pick<Problem, 'recordIndexes' | 'diagnostics'>;

function getCauseKey(diagnostic: Diagnostic): string {
  if (diagnostic.code === 'invalidPayload') return diagnostic.problem.code;
  return 'field' in diagnostic ? diagnostic.field : '';
}

function splitByCause({ occurrences }: DiagnosticGroup): Map<string, Occurrences> {
  const causes = new Map<string, Occurrences>();
  for (const { recordIndex, diagnostic } of occurrences) {
    const causeKey = getCauseKey(diagnostic);
    const cause = causes.get(causeKey) ?? { recordIndexes: [], diagnostics: [] };
    causes.set(causeKey, cause);
    if (cause.recordIndexes[cause.recordIndexes.length - 1] === recordIndex) continue;
    cause.recordIndexes.push(recordIndex);
    cause.diagnostics.push(diagnostic);
  }
  return causes;
}

function canCellCause(diagnostic: Diagnostic, isInEveryRecord: boolean): boolean {
  switch (diagnostic.code) {
    case 'invalidPayload':
      return diagnostic.problem.fixedPayload === undefined && diagnostic.problem.characterIndex === undefined;
    case 'emptyField':
      return true;
    case 'symbolDoesNotFit':
    case 'textOverflow':
    case 'tableOverflow':
    case 'missingGlyph':
      return !isInEveryRecord;
    default:
      return false;
  }
}

function getScope(
  document: LabelDocument,
  element: LabelElement,
  cause: Occurrences,
  recordCount: number,
): Problem['scope'] {
  const isInEveryRecord = cause.recordIndexes.length === recordCount;
  const hasColumn = getElementFields(element).some(
    (field) => resolveField(document.dataSource, field)?.kind === 'column',
  );
  if (hasColumn && canCellCause(cause.diagnostics[0], isInEveryRecord)) return 'row';
  return isInEveryRecord ? 'design' : 'record';
}

function omitRowRepeats(records: RecordSet, recordIndexes: number[]): number[] {
  if (!records.hasQuantities) return recordIndexes;
  const rowIndexes = recordIndexes.map((recordIndex) => records.getRecord(recordIndex).rowIndex);
  return recordIndexes.filter((_, index) => rowIndexes[index] !== rowIndexes[index - 1]);
}

/** `groups` is the result of checking `recordCount` of the `records` of `document`. Errors come first. */
export function listProblems(
  document: LabelDocument,
  records: RecordSet,
  groups: readonly DiagnosticGroup[],
  recordCount: number,
): Problem[] {
  return groups.flatMap((group) => {
    const element = document.elements.find(({ id }) => id === group.elementId);
    if (!element) return [];
    return Array.from(splitByCause(group), ([causeKey, cause]) => ({
      ...cause,
      distinctRecordIndexes: omitRowRepeats(records, cause.recordIndexes),
      key: `${group.code} ${element.id} ${causeKey}`,
      element,
      severity: group.severity,
      scope: getScope(document, element, cause, recordCount),
    }));
  });
}

/** A problem of the design counts once, and any other once for each row, or for each record of a run without rows. */
export function countProblems(problems: readonly Problem[], severity: Severity): number {
  return problems
    .filter((problem) => problem.severity === severity)
    .reduce((count, problem) => count + (problem.scope === 'design' ? 1 : problem.distinctRecordIndexes.length), 0);
}

export function filterErrors(problems: readonly Problem[]): Problem[] {
  return problems.filter((problem) => problem.severity === 'error');
}

/** Returns the distinct indexes of the records that have any of `problems`. */
export function getAffectedRecordIndexes(problems: readonly Problem[]): number[] {
  return [...new Set(problems.flatMap((problem) => problem.recordIndexes))];
}

/** Returns the occurrence of `problem` in the record at `preferredRecordIndex`, or else its first one. */
export function getOccurrence(problem: Problem, preferredRecordIndex: number): DiagnosticOccurrence {
  const index = Math.max(0, problem.recordIndexes.indexOf(preferredRecordIndex));
  return { recordIndex: problem.recordIndexes[index], diagnostic: problem.diagnostics[index] };
}
