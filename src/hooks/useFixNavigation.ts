import { StackActions, useNavigation } from '@react-navigation/native';
import { elementSelected, recordSelected } from '../store/editor/editorSlice';
import { useAppDispatch } from '../store/hooks';
import { useProGate } from './useProGate';

interface FixNavigation {
  /** Returns to the Editor with the element selected and the record on the canvas. */
  openElement(elementId: string, recordIndex: number): void;
  /** Opens the row at `rowIndex` for editing, or the list of rows when it is null. */
  openRow(rowIndex: number | null): void;
}

/** Leads from a problem to the screen on which the user can fix it. */
export function useFixNavigation(): FixNavigation {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runIfUnlocked } = useProGate();
  return {
    openElement(elementId, recordIndex) {
      dispatch(recordSelected(recordIndex));
      dispatch(elementSelected(elementId));
      navigation.dispatch(StackActions.popTo('Editor'));
    },
    openRow(rowIndex) {
      runIfUnlocked('data', () => navigation.navigate('DataRows', rowIndex === null ? undefined : { rowIndex }));
    },
  };
}
