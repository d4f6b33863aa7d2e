import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { FieldRow } from '../../../../components/FieldRow';
import { IconButton } from '../../../../components/IconButton';
import { memoizeControl } from '../../../../components/memoizeControl';
import { Column, Row } from '../../../../components/Stack';
import type { DataSource } from '../../../../engine/document/dataSourceSchema';
import type { TableElement } from '../../../../engine/document/elementSchema';
import { appendColumn, getRowCells, insertRow, removeRow, setCellText } from '../../../../engine/editing/tableEdits';
import type { ChangeHandler } from '../../../../hooks/useInteraction';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { MergeTextField } from '../fields/MergeTextField';
import type { PanelProps } from '../panel';

const MIN_CELL_WIDTH = 132;

interface CellGridProps extends PanelProps<TableElement> {
  onChange: ChangeHandler<TableElement>;
}

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

interface CellProps extends CellPosition {
  value: string;
  onChange: ChangeHandler<string>;
  dataSource: DataSource | null;
  isHeader: boolean;
  isActive: boolean;
  onActivate: (position: CellPosition) => void;
}

const Cell = memoizeControl('onChange', function Cell(props: CellProps): ReactElement {
  const { rowIndex, columnIndex, isHeader, isActive, onActivate, ...fieldProps } = props;
  const { t } = useTranslation();
  return (
    <MergeTextField
      {...fieldProps}
      label={t('inspector.table.cell', { row: rowIndex + 1, column: columnIndex + 1 })}
      onFocus={() => onActivate({ rowIndex, columnIndex })}
      isPickerHidden={!isActive}
      inputStyle={isHeader && styles.headerInput}
      style={styles.cell}
    />
  );
});

/** One field per cell. The cell that was focused last has the field picker, and a new row goes below it. */
export function CellGrid({ element, context, onChange }: CellGridProps): ReactElement {
  const { t } = useTranslation();
  const [activeCell, setActiveCell] = useState<CellPosition | null>(null);
  const [viewportSize, handleLayout] = useLayoutSize({ w: 0, h: 0 });
  const { rows, columns } = element;
  const width = Math.max(viewportSize.w - 2 * SPACING.screen, columns.length * MIN_CELL_WIDTH + TOUCH_TARGET_SIZE);

  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        style={styles.viewport}
        contentContainerStyle={styles.content}
      >
        <Column gap="tiny" style={{ width }}>
          {rows.map((_, rowIndex) => (
            <Row key={rowIndex} gap="tiny" style={styles.row}>
              {getRowCells(element, rowIndex).map((text, columnIndex) => (
                <Cell
                  key={columnIndex}
                  rowIndex={rowIndex}
                  columnIndex={columnIndex}
                  value={text}
                  onChange={(cellText, interactionId) =>
                    onChange(setCellText(element, rowIndex, columnIndex, cellText), interactionId)
                  }
                  dataSource={context.document.dataSource}
                  isHeader={element.headerRow && rowIndex === 0}
                  isActive={activeCell?.rowIndex === rowIndex && activeCell.columnIndex === columnIndex}
                  onActivate={setActiveCell}
                />
              ))}
              <IconButton
                icon="trash-outline"
                variant="plain"
                color="textSecondary"
                label={t('inspector.table.removeRow', { row: rowIndex + 1 })}
                isDisabled={rows.length === 1}
                onPress={() => onChange(removeRow(element, rowIndex))}
              />
            </Row>
          ))}
        </Column>
      </ScrollView>
      <FieldRow>
        <Button
          variant="secondary"
          isCompact
          icon="add"
          title={t('inspector.table.addRow')}
          onPress={() => onChange(insertRow(element, activeCell ? activeCell.rowIndex + 1 : rows.length))}
        />
        <Button
          variant="secondary"
          isCompact
          icon="add"
          title={t('inspector.table.addColumn')}
          onPress={() => onChange(appendColumn(element))}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -SPACING.screen },
  content: { paddingHorizontal: SPACING.screen },
  row: { alignItems: 'flex-start' },
  cell: { flex: 1 },
  headerInput: { fontWeight: '700' },
});
