import type { ExportedFile, ExportRequest, ExportResult } from '../../engine/export/exportDocument';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { findVisibleSerial } from '../../engine/export/plannedSerials';
import { addOutputSerials } from '../../engine/merge/serialRanges';
import { isAbortError, throwIfAborted, yieldToEventLoop } from '../../engine/timeSlices';
import { saveOpenDocument } from '../../store/editor/autosave';
import { outputSerialsChanged } from '../../store/editor/editorSlice';
import { messageShown } from '../../store/messageSlice';
import type { AppThunk } from '../../store/store';

/** Returns null when `request.signal` is aborted, and with a message when the export fails. */
export function createOutputFile(request: Omit<ExportRequest, 'resources'>): AppThunk<Promise<ExportResult | null>> {
  return async (dispatch, _getState, { i18n, loadRenderer }) => {
    try {
      const { exportDocument } = await import('../../engine/export/exportDocument');
      const resources = await (await loadRenderer()).loadResources(request.document);
      const result = await exportDocument({ ...request, resources });
      // A press on Cancel is still queued if an encoder blocked the JavaScript thread.
      await yieldToEventLoop();
      throwIfAborted(request.signal);
      return result;
    } catch (error) {
      if (!isAbortError(error)) dispatch(messageShown({ tone: 'error', text: i18n.t('output.failure.export') }));
      return null;
    }
  };
}

/** Returns false when printing was cancelled, and with a message when the system refused the file. */
function sendFile(file: ExportedFile, { options, pageSize }: ExportPlan): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { i18n, services }) => {
    const isPrint = options.format === 'print';
    try {
      if (isPrint) return (await services.printer.printPdf(file, pageSize)) === 'sent';
      await services.sharing.shareFile(file);
      return true;
    } catch {
      dispatch(messageShown({ tone: 'error', text: i18n.t(`output.failure.${isPrint ? 'print' : 'share'}`) }));
      return false;
    }
  };
}

/**
 * Opens the print dialog or the share sheet. The serials are saved first, because the system may end the app while
 * another one has the file, and are withdrawn when the file was not sent.
 */
export function deliverFile(file: ExportedFile, plan: ExportPlan): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serial = findVisibleSerial(plan.document);
    const previousRanges = getState().editor.outputSerials;
    const ranges = serial && addOutputSerials(previousRanges, serial, plan.recordIndexes);
    if (ranges) {
      dispatch(outputSerialsChanged(ranges));
      await dispatch(saveOpenDocument());
    }

    const isSent = await dispatch(sendFile(file, plan));
    // The ranges differ when sync has merged others in, or another document has opened.
    if (isSent || getState().editor.outputSerials !== ranges) return;
    dispatch(outputSerialsChanged(previousRanges));
    await dispatch(saveOpenDocument());
  };
}
