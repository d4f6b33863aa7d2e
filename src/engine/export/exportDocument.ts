import type { ProFeature } from '../features';
import { createDiagnosticCollector, type DiagnosticGroup } from '../render/diagnosticGroups';
import { getSeverity } from '../render/diagnostics';
import type { DisplayList } from '../render/displayList';
import { prerenderLabel, renderLabel } from '../render/renderLabel';
import type { RenderResources } from '../render/resources';
import { runInSlices, throwIfAborted } from '../timeSlices';
import { FORMAT_DEFINITIONS, getRequiredFeatures } from './exportOptions';
import { planExport, type ExportJob, type ExportPlan, type ExportRefusal } from './exportPlan';
import { createFormatWriter } from './formatWriters';
import type { RunWriter } from './runWriter';

export interface ExportRequest extends ExportJob {
  resources: RenderResources;
  signal?: AbortSignal;
  /** Called about ten times a second. The total is the plan's `labelCount`. */
  onProgress?: (completedLabelCount: number) => void;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type ExportResult =
  /** `diagnostics` holds only warnings. */
  | { status: 'ok'; file: ExportedFile; plan: ExportPlan; diagnostics: DiagnosticGroup[] }
  /** `diagnostics` covers every record of the run, so that the user can skip all that fail. */
  | { status: 'blocked'; diagnostics: DiagnosticGroup[] }
  | { status: 'locked'; feature: ProFeature }
  | { status: 'refused'; refusal: ExportRefusal };

/** Renders and validates each record once. After the first error it only validates. */
async function writeLabels(writer: RunWriter, plan: ExportPlan, request: ExportRequest): Promise<DiagnosticGroup[]> {
  const { records, resources, signal, onProgress } = request;
  const { document, recordIndexes, renderOptions: options } = plan;
  const { copyCount, format } = plan.options;
  // A ZPL printer repeats a label itself. In a PDF every copy takes time, so every copy is a step.
  const copiesPerStep = format === 'zpl' ? copyCount : 1;
  const stepsPerRecord = copyCount / copiesPerStep;
  const collector = createDiagnosticCollector();
  let displayList: DisplayList;
  let hasError = false;

  function renderRecord(recordIndex: number): DisplayList {
    const label = renderLabel(document, records.getRecord(recordIndex), resources, options);
    collector.addRecord(recordIndex, label.diagnostics);
    hasError ||= label.diagnostics.some((diagnostic) => getSeverity(diagnostic) === 'error');
    return label.displayList;
  }

  function runStep(stepIndex: number): void {
    if (stepIndex % stepsPerRecord === 0) displayList = renderRecord(recordIndexes[stepIndex / stepsPerRecord]);
    if (!hasError) writer.addLabel(displayList, copiesPerStep);
  }

  await prerenderLabel({ document, record: records.getRecord(recordIndexes[0]), resources, options }, signal);
  await runInSlices(plan.labelCount / copiesPerStep, runStep, {
    signal,
    onProgress: (stepCount) => onProgress?.(stepCount * copiesPerStep),
  });
  return collector.getGroups();
}

/** Produces the file of any format. Rejects with an AbortError when `request.signal` is aborted. */
export async function exportDocument(request: ExportRequest): Promise<ExportResult> {
  const lockedFeatures = request.isPro ? [] : getRequiredFeatures(request.options);
  if (lockedFeatures.length > 0) return { status: 'locked', feature: lockedFeatures[0] };

  const planResult = planExport(request);
  if (planResult.status === 'refused') return planResult;

  const { plan } = planResult;
  const writer = createFormatWriter(plan, request.resources, request.signal);
  const diagnostics = await writeLabels(writer, plan, request);
  if (diagnostics.some((group) => group.severity === 'error')) return { status: 'blocked', diagnostics };

  const bytes = await writer.finish();
  throwIfAborted(request.signal);
  const { mimeType } = FORMAT_DEFINITIONS[plan.options.format];
  return { status: 'ok', file: { name: plan.fileName, mimeType, bytes }, plan, diagnostics };
}
