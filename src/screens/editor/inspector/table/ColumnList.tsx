import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { LengthField } from '../../../../components/NumberField';
import { Row } from '../../../../components/Stack';
import type { TableElement } from '../../../../engine/document/elementSchema';
import { changeColumn, removeColumn } from '../../../../engine/editing/tableEdits';
import { LIMITS } from '../../../../engine/limits';
import type { ChangeHandler } from '../../../../hooks/useInteraction';
import { AlignmentPicker, HORIZONTAL_ALIGNMENTS } from '../controls/AlignmentPicker';
import type { PanelProps } from '../panel';

interface ColumnListProps extends PanelProps<TableElement> {
  onChange: ChangeHandler<TableElement>;
}

export function ColumnList({ element, context, onChange }: ColumnListProps): ReactElement[] {
  const { t } = useTranslation();
  return element.columns.map((column, columnIndex) => (
    <Row key={columnIndex} gap="tiny" style={styles.row}>
      <LengthField
        label={t('inspector.table.columnWidth', { column: columnIndex + 1 })}
        unit={context.document.unit}
        value={column.width}
        onChange={(width, interactionId) => onChange(changeColumn(element, columnIndex, { width }), interactionId)}
        min={1}
        max={LIMITS.maxLabelSide}
        style={styles.widthField}
      />
      <AlignmentPicker
        options={HORIZONTAL_ALIGNMENTS}
        value={column.align}
        onChange={(align) => onChange(changeColumn(element, columnIndex, { align }))}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textSecondary"
        label={t('inspector.table.removeColumn', { column: columnIndex + 1 })}
        isDisabled={element.columns.length === 1}
        onPress={() => onChange(removeColumn(element, columnIndex))}
      />
    </Row>
  ));
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, widthField: { flex: 1 } });
