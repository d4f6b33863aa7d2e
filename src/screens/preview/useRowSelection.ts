import { setRowsSelected } from '../../engine/merge/dataSourceEdits';
import { useProGate } from '../../hooks/useProGate';
import { editDataSource } from '../../store/editor/dataEdits';
import { useAppDispatch } from '../../store/hooks';

/** Returns the function that selects or deselects rows of the open document, as one undo step. */
export function useRowSelection(): (rowIndexes: readonly number[], isSelected: boolean) => void {
  const dispatch = useAppDispatch();
  const { runIfUnlocked } = useProGate();
  return (rowIndexes, isSelected) => {
    const edit = editDataSource((dataSource) => setRowsSelected(dataSource, rowIndexes, isSelected));
    runIfUnlocked('data', () => dispatch(edit));
  };
}
