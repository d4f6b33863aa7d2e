import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenBody } from '../../components/Screen';
import type { DataSource } from '../../engine/document/dataSourceSchema';
import { hasDataFile } from '../../engine/merge/dataSourceEdits';
import { SERIAL_FIELD } from '../../engine/merge/fields';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import { useTheme } from '../../theme/ThemeProvider';
import { AddFieldSheet } from './fields/AddFieldSheet';
import { FieldSection } from './fields/FieldSection';
import { FileCard } from './file/FileCard';
import { ImportNotices } from './file/ImportNotices';
import type { DataImport } from './file/useDataImport';
import { RecordPreview } from './RecordPreview';
import { QuantitySettings } from './run/QuantitySettings';
import { SerialSettings } from './run/SerialSettings';
import { RunFooter } from './RunFooter';

interface DataSourceBodyProps {
  dataSource: DataSource;
  label: RenderedLabel | null;
  dataImport: DataImport;
  onToggleSerial: () => void;
}

function ImportRow({ dataImport: { step, pickFile } }: Pick<DataSourceBodyProps, 'dataImport'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <RowGroup>
      {step.name === 'reading' ? (
        <ListRow icon="document-text-outline" title={step.file.name} subtitle={t('data.reading.title')}>
          <ActivityIndicator color={colors.selection} />
        </ListRow>
      ) : (
        <ListRow icon="document-text-outline" title={t('data.empty.import')} onPress={pickFile} />
      )}
    </RowGroup>
  );
}

/** The Data screen of a document that has a file, a serial or both. */
export function DataSourceBody({ dataSource, label, dataImport, onToggleSerial }: DataSourceBodyProps): ReactElement {
  const [isAddingField, setIsAddingField] = useState(false);
  const [newField, setNewField] = useState<string | null>(null);
  const hasFile = hasDataFile(dataSource);

  function startAddingField(field: string | null): void {
    setNewField(field);
    setIsAddingField(true);
  }

  return (
    <ScreenBody footer={<RunFooter dataSource={dataSource} isDisabled={dataImport.step.name === 'reading'} />}>
      {hasFile ? <FileCard dataSource={dataSource} dataImport={dataImport} /> : <ImportRow dataImport={dataImport} />}
      <ImportNotices dataSource={dataSource} />
      <RecordPreview dataSource={dataSource} label={label} />
      <FieldSection dataSource={dataSource} onAddField={() => startAddingField(null)} onEnableSerial={onToggleSerial} />
      <RowGroup>
        {hasFile && <QuantitySettings dataSource={dataSource} />}
        <SerialSettings
          dataSource={dataSource}
          onToggle={onToggleSerial}
          onAddField={() => startAddingField(SERIAL_FIELD)}
        />
      </RowGroup>
      {label && (
        <AddFieldSheet
          isOpen={isAddingField}
          onClose={() => setIsAddingField(false)}
          dataSource={dataSource}
          label={label}
          field={newField}
          onFieldChange={setNewField}
        />
      )}
    </ScreenBody>
  );
}
