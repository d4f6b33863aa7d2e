import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProBadge } from '../../components/ProBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProGate } from '../../hooks/useProGate';
import { useCurrentRecord } from '../../hooks/useRecords';
import { useRenderedLabel } from '../../hooks/useRenderedLabel';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { DataSourceBody } from './DataSourceBody';
import { ImportDialog } from './file/ImportDialog';
import { useDataImport } from './file/useDataImport';
import { LockedScreen } from './LockedScreen';
import { NoDataState } from './NoDataState';
import { useSerialToggle } from './run/useSerialToggle';

function UnlockedDataScreen(): ReactElement {
  const { t } = useTranslation();
  const document = useAppSelector(selectDocument);
  const label = useRenderedLabel(document, useCurrentRecord().record);
  const dataImport = useDataImport();
  const toggleSerial = useSerialToggle();
  const { dataSource } = document;
  return (
    <Screen>
      <ScreenHeader title={t('data.title')} exit="back">
        <ProBadge />
      </ScreenHeader>
      {dataSource ? (
        <DataSourceBody dataSource={dataSource} label={label} dataImport={dataImport} onToggleSerial={toggleSerial} />
      ) : (
        <NoDataState label={label} dataImport={dataImport} onEnableSerial={toggleSerial} />
      )}
      <ImportDialog dataImport={dataImport} />
    </Screen>
  );
}

export function DataScreen(): ReactElement {
  return useProGate().isLocked('data') ? <LockedScreen /> : <UnlockedDataScreen />;
}
