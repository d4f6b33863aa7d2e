import type { DataSource } from '../../engine/document/dataSourceSchema';
import { applyImport } from '../../engine/merge/dataSourceEdits';
import type { ImportedData, ImportOverrides, ImportProblem } from '../../engine/merge/importResult';
import { formatDeviceDate } from '../../i18n/formatters';
import type { PickedFile } from '../../services/pickers/pickers';
import type { AppThunk } from '../store';
import { replaceDataSource, selectDataSource } from './dataEdits';
import { recordSelected } from './editorSlice';

export interface ImportedFile {
  bytes: Uint8Array;
  overrides: ImportOverrides;
  data: ImportedData;
}

export type DataFileProblem = ImportProblem | { code: 'headerOnly' | 'readFailed' };
export type DataFileResult = { status: 'ok'; file: ImportedFile } | { status: 'refused'; problem: DataFileProblem };

/**
 * Keyed by `headers`, which keeps its identity through every edit but an import. A file therefore follows undo and
 * redo, and is released with the document's undo history.
 */
const importedFiles = new WeakMap<DataSource['headers'], ImportedFile>();

/** Returns undefined when the rows were imported before the document was last opened. */
export function getImportedFile(dataSource: DataSource): ImportedFile | undefined {
  return importedFiles.get(dataSource.headers);
}

/** Never rejects, and changes no document. */
export async function readDataFile(file: PickedFile, overrides: ImportOverrides): Promise<DataFileResult> {
  try {
    const { checkDataFileSize, importDataFile } = await import('../../engine/merge/importDataFile');
    const sizeProblem = checkDataFileSize(file.size);
    if (sizeProblem) return { status: 'refused', problem: sizeProblem };

    const bytes = await file.readBytes();
    const result = await importDataFile({ bytes, fileName: file.name, overrides, formatDate: formatDeviceDate });
    if (result.status === 'refused') return result;
    if (result.data.rows.length === 0) return { status: 'refused', problem: { code: 'headerOnly' } };
    return { status: 'ok', file: { bytes, overrides, data: result.data } };
  } catch {
    return { status: 'refused', problem: { code: 'readFailed' } };
  }
}

/** Whether `file` has the rows of `dataSource`, read with another delimiter or encoding. */
function hasSameRows(dataSource: DataSource, file: ImportedFile): boolean {
  return getImportedFile(dataSource)?.bytes === file.bytes && dataSource.rows.length === file.data.rows.length;
}

/** Gives the open document the rows of `file`, as one undo step. */
export function attachDataFile(file: ImportedFile): AppThunk {
  return (dispatch, getState) => {
    const previousSource = selectDataSource(getState());
    const dataSource = applyImport(previousSource, file.data);
    const { deselectedRows } = previousSource && hasSameRows(previousSource, file) ? previousSource : dataSource;
    importedFiles.set(dataSource.headers, file);
    dispatch(replaceDataSource({ ...dataSource, deselectedRows }));
    dispatch(recordSelected(0));
  };
}
