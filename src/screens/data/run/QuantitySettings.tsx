import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import type { QuantityProblem } from '../../../engine/merge/quantities';
import { suggestQuantityHeaders } from '../../../engine/merge/suggestHeaders';
import { useRecordSet } from '../../../hooks/useRecords';
import { describeQuantityProblem } from '../../../i18n/diagnosticMessages';
import { changeRowSelection, editDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { ColumnList, isColumnListSearchable } from '../ColumnList';
import { RowNotice } from '../RowNotice';

function QuantityProblemNotice({ problems }: { problems: readonly QuantityProblem[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function skipRows(): void {
    const rowIndexes = problems.map((problem) => problem.rowIndex);
    dispatch(changeRowSelection(rowIndexes, false));
  }

  return (
    <View style={styles.notice}>
      <RowNotice
        tone="error"
        message={describeQuantityProblem(t, problems[0])}
        action={{ title: t('data.quantity.skipRows', { count: problems.length }), onPress: skipRows }}
        cells={problems}
        getLabel={({ rowIndex }) => t('data.rows.name', { number: rowIndex + 1 })}
      />
    </View>
  );
}

export function QuantitySettings({ dataSource }: { dataSource: DataSource }): ReactElement {
  const { headers, quantityColumn } = dataSource;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { quantityProblems } = useRecordSet(dataSource);
  const [isOpen, setIsOpen] = useState(false);
  const selectedHeader = headers.find((header) => header === quantityColumn) ?? null;

  function selectColumn(header: string | null): void {
    setIsOpen(false);
    if (header !== quantityColumn) dispatch(editDataSource((source) => ({ ...source, quantityColumn: header })));
  }

  return (
    <>
      <ListRow
        title={t('data.quantity.title')}
        value={selectedHeader ?? t('data.quantity.none')}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="chevron-down" size="small" color="textSecondary" />
      </ListRow>
      {selectedHeader !== quantityColumn && (
        <Notice tone="warning" message={t('data.quantity.missing', { header: quantityColumn })} style={styles.notice} />
      )}
      {quantityProblems.length > 0 && <QuantityProblemNotice problems={quantityProblems} />}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('data.quantity.title')}
        isFullHeight={isColumnListSearchable(dataSource)}
      >
        <AppText variant="caption" color="textSecondary">
          {t('data.quantity.detail')}
        </AppText>
        <ColumnList
          dataSource={dataSource}
          selectedHeader={selectedHeader}
          suggestedHeaders={suggestQuantityHeaders(headers)}
          onSelect={selectColumn}
        >
          <ListRow
            isFlush
            title={t('data.quantity.none')}
            subtitle={t('data.quantity.noneDetail')}
            isSelected={selectedHeader === null}
            onPress={() => selectColumn(null)}
          />
        </ColumnList>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACING.gap, marginTop: 0 } });
