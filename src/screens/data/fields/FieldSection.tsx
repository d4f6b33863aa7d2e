import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { hasDataFile } from '../../../engine/merge/dataSourceEdits';
import { getUsedFields } from '../../../engine/merge/tokens';
import { replaceDataSource } from '../../../store/editor/dataEdits';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ColumnEditReport, type ColumnEdit } from '../rows/ColumnEditReport';
import { SPACING } from '../../../theme/metrics';
import { FieldChip } from './FieldChip';
import { FieldSheet } from './FieldSheet';

interface FieldSectionProps {
  dataSource: DataSource;
  onAddField: () => void;
  onEnableSerial: () => void;
}

export function FieldSection({ dataSource, onAddField, onEnableSerial }: FieldSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fields = getUsedFields(useAppSelector(selectDocument).elements);
  // `field` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ field: '', isOpen: false });
  const [columnEdit, setColumnEdit] = useState<ColumnEdit | null>(null);
  const addAction = { title: t('data.addField.title'), onPress: onAddField };

  function applyColumnEdit(edit: ColumnEdit): void {
    setSheet({ ...sheet, isOpen: false });
    setColumnEdit(edit);
    dispatch(replaceDataSource(edit.dataSource));
  }

  if (fields.length === 0) {
    // Without a file, the serial settings offer to add the only field there is.
    if (!hasDataFile(dataSource)) return null;
    return (
      <Section title={t('data.fields.title')}>
        <Notice tone="info" message={t('data.fields.none')} action={addAction} />
      </Section>
    );
  }
  return (
    <Section title={t('data.fields.title')} action={addAction}>
      <Row gap="none" style={styles.chips}>
        {fields.map((field) => (
          <FieldChip
            key={field}
            dataSource={dataSource}
            field={field}
            onPress={() => setSheet({ field, isOpen: true })}
          />
        ))}
      </Row>
      {columnEdit && (
        <ColumnEditReport dataSource={dataSource} edit={columnEdit} onUndone={() => setColumnEdit(null)} />
      )}
      <FieldSheet
        {...sheet}
        dataSource={dataSource}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onEnableSerial={onEnableSerial}
        onEditColumn={applyColumnEdit}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the surrounding gaps.
  chips: { flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACING.tiny },
});
