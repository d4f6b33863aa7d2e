import { randomUUID } from 'expo-crypto';
import type { LabelFileProblem } from '../../engine/document/labelFile';
import { convertToMegabytes, LIMITS } from '../../engine/limits';
import { exportLabelFile, importLabelFile } from '../../services/documents/labelFileTransfer';
import type { IncomingFile } from '../../services/incomingFiles/incomingFiles';
import { ensureEditsSaved } from '../editor/autosave';
import { messageShown } from '../messageSlice';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { createCopyName } from './documentActions';
import { summaryUpdated } from './librarySlice';
import { loadLatestDocument } from './loading';
import { loadPreview } from './thumbnails';

type LabelFileError = LabelFileProblem | 'readFailed' | 'shareFailed';

function reportFileError(error: LabelFileError): AppThunk {
  return (dispatch, _getState, { i18n }) => {
    const limit = convertToMegabytes(LIMITS.documentFileBytes);
    dispatch(messageShown({ tone: 'error', text: i18n.t(`library.fileErrors.${error}`, { limit }) }));
  };
}

/** Adds the label in `file` to the library. Returns its id, or null with a message. */
export function addLabelFile(file: IncomingFile): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { repository, i18n }) => {
    // The import compares the file with the stored version.
    if (!(await dispatch(ensureEditsSaved()))) return null;
    try {
      const result = await importLabelFile(file, {
        repository,
        createId: randomUUID,
        getCopyName: (name) => dispatch(createCopyName(name)),
      });
      if (!('summary' in result)) {
        dispatch(reportFileError(result.status));
        return null;
      }
      dispatch(summaryUpdated(result.summary));
      if (result.status !== 'imported') {
        dispatch(messageShown({ tone: 'info', text: i18n.t(`library.fileNotices.${result.status}`) }));
      }
      return result.summary.id;
    } catch (error) {
      dispatch(reportStorageError(error));
      return null;
    }
  };
}

/** Like `addLabelFile`, for a file that the user picks. Returns null without a message on cancel. */
export function addPickedLabelFile(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.filePicker.pickFile().catch(() => dispatch(reportFileError('readFailed')));
    return file ? dispatch(addLabelFile(file)) : null;
  };
}

export function shareLabelFile(documentId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, services }) => {
    const document = await dispatch(loadLatestDocument(documentId));
    if (!document) return;
    // A label that fails to render can still be shared.
    const preview = await dispatch(loadPreview(document)).catch(() => null);
    try {
      const result = await exportLabelFile(repository, document, preview);
      if (result.status === 'ok') await services.sharing.shareFile(result.file);
      else dispatch(reportFileError(result.status));
    } catch {
      dispatch(reportFileError('shareFailed'));
    }
  };
}
