import { useProGate } from '../../hooks/useProGate';
import { changeRowSelection } from '../../store/editor/dataEdits';
import { useAppDispatch } from '../../store/hooks';

/** Returns the function that selects or deselects rows of the open document, as one undo step. */
export function useRowSelection(): (rowIndexes: readonly number[], isSelected: boolean) => void {
  const dispatch = useAppDispatch();
  const { runIfUnlocked } = useProGate();
  return (rowIndexes, isSelected) => runIfUnlocked('data', () => dispatch(changeRowSelection(rowIndexes, isSelected)));
}
