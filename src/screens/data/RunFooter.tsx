import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SummaryBar } from '../../components/SummaryBar';
import type { DataSource } from '../../engine/document/dataSourceSchema';
import { hasDataFile } from '../../engine/merge/dataSourceEdits';
import { expandRows } from '../../engine/merge/quantities';
import { useRecordSet } from '../../hooks/useRecords';
import { selectStock } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';

function describeSource(t: TFunction, dataSource: DataSource): string {
  if (!hasDataFile(dataSource)) return t('data.footer.fromSerials');
  const count = dataSource.rows.length;
  const selectedCount = expandRows(dataSource).selectedRowIndexes.length;
  return selectedCount === count
    ? t('data.footer.fromRows', { count })
    : t('data.footer.fromSelectedRows', { selectedCount, count });
}

export function RunFooter({ dataSource, isDisabled }: { dataSource: DataSource; isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = useAppSelector(selectStock);
  const { selectedCount } = useRecordSet(dataSource);
  return (
    <SummaryBar title={t('data.footer.labelCount', { count: selectedCount })} detail={describeSource(t, dataSource)}>
      <Button
        icon="apps"
        title={t(`data.footer.layout.${kind}`)}
        isDisabled={isDisabled || selectedCount === 0}
        onPress={() => navigation.navigate('Layout')}
      />
    </SummaryBar>
  );
}
