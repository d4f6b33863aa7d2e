import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProGate } from '../../hooks/useProGate';
import type { ScreenProps } from '../../navigation/routes';
import { selectDataSource } from '../../store/editor/dataEdits';
import { useAppSelector } from '../../store/hooks';
import { LockedScreen } from './LockedScreen';
import { RowEditor } from './rows/RowEditor';
import { RowList } from './rows/RowList';

/** The list of rows, or the editor of the route's `rowIndex`. Sync can replace or remove the rows while it is open. */
export function DataRowsScreen({ route: { params } }: ScreenProps<'DataRows'>): ReactElement {
  const { t } = useTranslation();
  const dataSource = useAppSelector(selectDataSource);
  if (useProGate().isLocked('data')) return <LockedScreen />;

  if (dataSource && params && params.rowIndex < dataSource.rows.length) {
    return (
      <Screen>
        <RowEditor key={dataSource.headers.join()} dataSource={dataSource} rowIndex={params.rowIndex} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('data.rows.title')} exit="back" />
      {dataSource && dataSource.rows.length > 0 ? (
        <RowList dataSource={dataSource} />
      ) : (
        <ScreenBody>
          <EmptyState
            picture="document-text-outline"
            title={t('data.rows.noFile.title')}
            message={t('data.rows.noFile.message')}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
