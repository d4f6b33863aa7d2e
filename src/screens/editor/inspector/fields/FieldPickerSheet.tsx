import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { Column } from '../../../../components/Stack';
import { Stepper } from '../../../../components/Stepper';
import type { DataSource } from '../../../../engine/document/dataSourceSchema';
import { formatDateField, listDataFields } from '../../../../engine/merge/fields';
import { useCurrentRecord } from '../../../../hooks/useRecords';
import { ControlRow } from '../controls/ControlRow';
import { getFieldName } from './fieldNames';

const MAX_DAY_OFFSET = 9999;

interface FieldListProps {
  dataSource: DataSource | null;
  onSelect: (field: string) => void;
}

function DateSection({ dataSource, onSelect }: FieldListProps): ReactElement {
  const { t } = useTranslation();
  const { record } = useCurrentRecord();
  const [dayOffset, setDayOffset] = useState(0);
  const field = formatDateField(dataSource, dayOffset);
  return (
    <Section title={t('inspector.fields.date')}>
      <ControlRow label={t('inspector.fields.dayOffset')}>
        <Stepper
          label={t('inspector.fields.dayOffset')}
          value={dayOffset}
          onChange={(value) => setDayOffset(value)}
          min={-MAX_DAY_OFFSET}
          max={MAX_DAY_OFFSET}
          isInteger
        />
      </ControlRow>
      <ListRow
        isFlush
        icon="calendar-outline"
        title={t('inspector.fields.insertDate')}
        value={record.getValue(field)}
        onPress={() => onSelect(field)}
      />
    </Section>
  );
}

/** Lists the columns, the serial and the date, each with its value in the current record. */
export function FieldPickerSheet({
  isOpen,
  onClose,
  dataSource,
  onSelect,
}: FieldListProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = useCurrentRecord();
  const fields = listDataFields(dataSource);

  function selectField(field: string): void {
    onClose();
    onSelect(field);
  }

  function openData(): void {
    onClose();
    navigation.navigate('Data');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('inspector.fields.insert')}>
      <Section title={t('inspector.fields.data')}>
        <Column gap="none">
          {fields.map((field) => (
            <ListRow
              key={field}
              isFlush
              icon="code-braces"
              title={getFieldName(t, dataSource, field)}
              value={record.getValue(field)}
              onPress={() => selectField(field)}
            />
          ))}
          {fields.length === 0 && (
            <ListRow
              isFlush
              icon="server-outline"
              title={t('inspector.fields.addData')}
              subtitle={t('inspector.fields.addDataDetail')}
              onPress={openData}
            />
          )}
        </Column>
      </Section>
      <DateSection dataSource={dataSource} onSelect={selectField} />
    </Sheet>
  );
}
