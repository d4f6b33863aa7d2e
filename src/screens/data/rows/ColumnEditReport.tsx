import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import type { SkippedPrice } from '../../../engine/merge/formatPrices';
import { editUndone } from '../../../store/editor/history';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { RowNotice } from '../RowNotice';

/** The result of a column tool. */
export interface ColumnEdit {
  dataSource: DataSource;
  columnIndex: number;
  changedCount: number;
  skippedCells: readonly SkippedPrice[];
}

interface ColumnEditReportProps {
  /** The current source, which has any edits made after `edit`. */
  dataSource: DataSource;
  edit: ColumnEdit;
  onUndone: () => void;
}

/** Says how many cells a tool changed, and lists those that it skipped until the user has edited them. */
export function ColumnEditReport({ dataSource, edit, onUndone }: ColumnEditReportProps): ReactElement {
  const { columnIndex, changedCount } = edit;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const skippedCells = edit.skippedCells.filter(
    ({ rowIndex }) => dataSource.rows[rowIndex]?.[columnIndex] === edit.dataSource.rows[rowIndex][columnIndex],
  );

  function undoEdit(): void {
    dispatch(editUndone());
    onUndone();
  }

  return (
    <Column gap="small" style={styles.report}>
      {dataSource === edit.dataSource && (
        <Notice
          tone={changedCount > 0 ? 'success' : 'info'}
          message={t('data.tools.changed', { count: changedCount, header: dataSource.headers[columnIndex] })}
          action={changedCount > 0 ? { title: t('editor.undo'), onPress: undoEdit } : undefined}
        />
      )}
      {[...new Set(skippedCells.map((cell) => cell.code))].map((code) => {
        const cells = skippedCells.filter((cell) => cell.code === code);
        return (
          <RowNotice
            key={code}
            tone="warning"
            message={t(`data.tools.skipped.${code}`, { count: cells.length })}
            cells={cells}
            getLabel={({ rowIndex }) => t('data.rows.name', { number: rowIndex + 1 })}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ report: { marginBottom: SPACING.small } });
