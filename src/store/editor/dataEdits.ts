import type { DataSource } from '../../engine/document/dataSourceSchema';
import { setRowsSelected } from '../../engine/merge/dataSourceEdits';
import { selectIsPro } from '../entitlementSlice';
import type { AppThunk, RootState } from '../store';
import { editDocument } from './edits';
import { selectDocument } from './selectors';

export function selectDataSource(state: RootState): DataSource | null {
  return selectDocument(state).dataSource;
}

/** Does nothing without Pro, which can be refunded while an import or a dialog is pending. */
export function replaceDataSource(dataSource: DataSource | null, interactionId?: number): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsPro(getState()) || dataSource === selectDataSource(getState())) return;
    dispatch(editDocument((document) => ({ ...document, dataSource }), interactionId));
  };
}

/** Applies a pure `edit` to the data source of the open document, if it has one. */
export function editDataSource(edit: (dataSource: DataSource) => DataSource | null, interactionId?: number): AppThunk {
  return (dispatch, getState) => {
    const dataSource = selectDataSource(getState());
    if (dataSource) dispatch(replaceDataSource(edit(dataSource), interactionId));
  };
}

export function changeRowSelection(rowIndexes: readonly number[], isSelected: boolean): AppThunk {
  return editDataSource((dataSource) => setRowsSelected(dataSource, rowIndexes, isSelected));
}
