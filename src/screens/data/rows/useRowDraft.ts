import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { getRowCells, setRowCells } from '../../../engine/merge/dataSourceEdits';
import { useExitGuard, type ExitGuard } from '../../../hooks/useExitGuard';
import { editDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';

interface RowDraft extends Omit<ExitGuard, 'exitScreen'> {
  cells: readonly string[];
  /** The source with `cells` as they were at the last pause in typing, because checking it traverses every row. */
  draftSource: DataSource;
  changeCell(columnIndex: number, value: string): void;
  saveAndExit(): void;
  discardAndExit(): void;
}

const CHECK_DELAY_MS = 200;

/** Holds the edits of one row until they are saved, as one undo step, and guards the screen against losing them. */
export function useRowDraft(dataSource: DataSource, rowIndex: number): RowDraft {
  const dispatch = useAppDispatch();
  const [initialCells] = useState(() => getRowCells(dataSource, rowIndex));
  const [cells, setCells] = useState(initialCells);
  const [debouncedCells, setDebouncedCells] = useState(initialCells);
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

  const { exitScreen, ...exitGuard } = useExitGuard(hasChanges, saveCells);

  return {
    ...exitGuard,
    cells,
    draftSource,
    changeCell: (columnIndex, value) =>
      setCells((previousCells) => previousCells.map((cell, index) => (index === columnIndex ? value : cell))),
    saveAndExit: () => exitScreen(saveCells),
    discardAndExit: () => exitScreen(),
  };
}
