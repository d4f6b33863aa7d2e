import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import type { LabelDocument } from '../../../engine/document/schema';
import type { RecordSet } from '../../../engine/merge/records';
import { findRowPayloadProblem } from '../../../engine/merge/rowProblems';
import { useRecordSet } from '../../../hooks/useRecords';
import { describePayloadProblem } from '../../../i18n/diagnosticMessages';
import { changeRowSelection } from '../../../store/editor/dataEdits';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { getCellExcerpt, summarizeCells } from '../cellText';
import { useRowOpener } from '../useRowOpener';

interface RowItemProps {
  dataSource: DataSource;
  rowIndex: number;
  isSelected: boolean;
}

function describeRowError(t: TFunction, document: LabelDocument, records: RecordSet, rowIndex: number): string | null {
  const payloadProblem = findRowPayloadProblem(document, records.getRowRecord(rowIndex));
  if (payloadProblem) return describePayloadProblem(t, payloadProblem);
  const hasQuantityProblem = records.quantityProblems.some((problem) => problem.rowIndex === rowIndex);
  return hasQuantityProblem ? t('diagnostics.title.invalidQuantity') : null;
}

export function RowItem({ dataSource, rowIndex, isSelected }: RowItemProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRow = useRowOpener();
  const document = useAppSelector(selectDocument);
  const records = useRecordSet(dataSource);
  const cells = dataSource.rows[rowIndex];
  const [firstCell, ...otherCells] = cells.filter(Boolean);
  const [title, summary] = [getCellExcerpt(firstCell), summarizeCells(otherCells)];
  const error = isSelected ? describeRowError(t, document, records, rowIndex) : null;

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={t('data.rows.include', { number: rowIndex + 1, title })}
        aria-checked={isSelected}
        onPress={() => dispatch(changeRowSelection([rowIndex], !isSelected))}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={isSelected ? 'selection' : 'textSecondary'}
        />
      </Touchable>
      <Touchable
        role="button"
        aria-label={t('data.rows.edit', { number: rowIndex + 1, title })}
        accessibilityHint={error ?? summary}
        onPress={() => openRow(rowIndex)}
        style={styles.content}
      >
        <Column grow gap="none">
          <AppText
            variant="row"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={!isSelected && styles.deselected}
          >
            {title}
          </AppText>
          {summary !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {summary}
            </AppText>
          )}
          {error !== null && (
            <Row gap="tiny">
              <Icon name="alert-circle" size="small" color="error" />
              <AppText variant="caption" color="error" numberOfLines={1} style={styles.error}>
                {error}
              </AppText>
            </Row>
          )}
        </Column>
        <AppText variant="monoSmall" color="textSecondary">
          {rowIndex + 1}
        </AppText>
        <Icon name="chevron-forward" size="small" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, marginBottom: 6, padding: 0 },
  checkbox: { width: 50, alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.small,
    paddingRight: SPACING.gap,
  },
  deselected: { textDecorationLine: 'line-through' },
  error: { flex: 1 },
});
