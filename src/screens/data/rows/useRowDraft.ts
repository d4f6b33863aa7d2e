import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { getRowCells, setRowCells } from '../../../engine/merge/dataSourceEdits';
import { editDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';

interface RowDraft {
  cells: readonly string[];
  /** The source with `cells` as they were at the last pause in typing, because checking it traverses every row. */
  draftSource: DataSource;
  /** Whether the user tried to leave with unsaved changes. */
  isExitPending: boolean;
  changeCell(columnIndex: number, value: string): void;
  saveAndExit(): void;
  discardAndExit(): void;
  cancelExit(): void;
}

const CHECK_DELAY_MS = 200;

/** Holds the edits of one row until they are saved, as one undo step, and guards the screen against losing them. */
export function useRowDraft(dataSource: DataSource, rowIndex: number): RowDraft {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [initialCells] = useState(() => getRowCells(dataSource, rowIndex));
  const [cells, setCells] = useState(initialCells);
  const [debouncedCells, setDebouncedCells] = useState(initialCells);
  const [isExitPending, setIsExitPending] = useState(false);
  const hasExitedRef = useRef(false);
  const hasChanges = !shallowEqual(cells, initialCells);
  const draftSource = useMemo(
    () => (debouncedCells === initialCells ? dataSource : setRowCells(dataSource, rowIndex, debouncedCells)),
    [dataSource, rowIndex, debouncedCells, initialCells],
  );

  useEffect(() => {
    if (cells === initialCells) return;
    const timer = setTimeout(() => setDebouncedCells(cells), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cells, initialCells]);

  function saveCells(): void {
    if (hasChanges) dispatch(editDataSource((source) => setRowCells(source, rowIndex, cells)));
  }

  function exitScreen(shouldSave: boolean): void {
    if (hasExitedRef.current) return;
    hasExitedRef.current = true;
    if (shouldSave) saveCells();
    navigation.goBack();
  }

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // An incoming label file pops to the Library and then closes this document, so it cannot wait for an answer.
    const isForced = action.type === 'POP_TO';
    if (isForced) saveCells();
    if (isForced || hasExitedRef.current) navigation.dispatch(action);
    else setIsExitPending(true);
  });

  return {
    cells,
    draftSource,
    isExitPending,
    changeCell: (columnIndex, value) =>
      setCells((previousCells) => previousCells.map((cell, index) => (index === columnIndex ? value : cell))),
    saveAndExit: () => exitScreen(true),
    discardAndExit: () => exitScreen(false),
    cancelExit: () => setIsExitPending(false),
  };
}
