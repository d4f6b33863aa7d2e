import { getSeverity, type Diagnostic, type DiagnosticCode, type Severity } from './diagnostics';

export interface DiagnosticOccurrence {
  recordIndex: number;
  diagnostic: Diagnostic;
}

/** One kind of problem on one element. A record occurs once for each of its fields that has the problem. */
export interface DiagnosticGroup {
  code: DiagnosticCode;
  elementId: string;
  severity: Severity;
  occurrences: DiagnosticOccurrence[];
}

interface DiagnosticCollector {
  addRecord(recordIndex: number, diagnostics: readonly Diagnostic[]): void;
  /** Returns the errors and then the warnings, each in the order of their first occurrence. */
  getGroups(): DiagnosticGroup[];
}

export function createDiagnosticCollector(): DiagnosticCollector {
  const groups = new Map<string, DiagnosticGroup>();
  return {
    addRecord(recordIndex, diagnostics) {
      for (const diagnostic of diagnostics) {
        const { code, elementId } = diagnostic;
        const key = `${code} ${elementId}`;
        const group = groups.get(key) ?? { code, elementId, severity: getSeverity(diagnostic), occurrences: [] };
        group.occurrences.push({ recordIndex, diagnostic });
        groups.set(key, group);
      }
    },
    getGroups() {
      const allGroups = [...groups.values()];
      return [
        ...allGroups.filter((group) => group.severity === 'error'),
        ...allGroups.filter((group) => group.severity === 'warning'),
      ];
    },
  };
}
