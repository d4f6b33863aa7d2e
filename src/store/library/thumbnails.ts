import type { LabelDocument } from '../../engine/document/schema';
import { selectIsDocumentOpen } from '../editor/saveSlice';
import type { AppThunk, RootState } from '../store';
import { selectSummary, summaryUpdated } from './librarySlice';

export function selectIsThumbnailStale(state: RootState, documentId: string): boolean {
  const summary = selectSummary(state, documentId);
  return summary?.status === 'ok' && summary.thumbnail?.updatedAt !== summary.updatedAt;
}

/** Returns whether it stored a thumbnail. */
function updateThumbnail(documentId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository, loadRenderer }) => {
    // Rendering blocks the JavaScript thread, which the Editor needs.
    const isCanceled = (): boolean => signal.aborted || selectIsDocumentOpen(getState());
    if (isCanceled()) return false;
    const result = await repository.loadDocument(documentId);
    if (result.status !== 'ok' || isCanceled()) return false;

    const { document } = result;
    const renderer = await loadRenderer();
    await renderer.loadResources(document);
    if (isCanceled()) return false;

    const pngBytes = await renderer.createThumbnail(document);
    dispatch(summaryUpdated(await repository.saveThumbnail(documentId, document.updatedAt, pngBytes)));
    return true;
  };
}

/** Stores the thumbnail of the first document for which that succeeds. After a failure, the old one stays. */
export function updateNextThumbnail(documentIds: readonly string[], signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const documentId of documentIds) {
      if (await dispatch(updateThumbnail(documentId, signal)).catch(() => false)) return;
    }
  };
}

/** Returns the PNG that a label file embeds. It is the stored thumbnail if that shows this version. */
export function loadPreview(document: LabelDocument): AppThunk<Promise<Uint8Array>> {
  return async (_dispatch, getState, { services, loadRenderer }) => {
    const summary = selectSummary(getState(), document.id);
    const thumbnail = summary?.status === 'ok' ? summary.thumbnail : null;
    const pngBytes = thumbnail?.updatedAt === document.updatedAt && (await services.files.readBytes(thumbnail.path));
    return pngBytes || (await loadRenderer()).createThumbnail(document);
  };
}
